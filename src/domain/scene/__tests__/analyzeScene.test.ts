import { FakeSceneModels } from '../../../../dev/fakes/FakeSceneModels';
import { createSceneAnalysisFixture } from '../../../../test/fixtures/scenes';
import { AnalysisCancelledError, analyzeScene, SCENE_STAGES, type SceneStage } from '../analyzeScene';

const { metadata } = createSceneAnalysisFixture();

describe('analyzeScene', () => {
  it('computes EV100 from the metadata', async () => {
    expect((await analyzeScene(new FakeSceneModels(), 'photo', metadata)).ev100).toBeCloseTo(14, 1);
  });

  it('has no EV100 without an ISO', async () => {
    expect((await analyzeScene(new FakeSceneModels(), 'photo', { ...metadata, iso: null })).ev100).toBeNull();
  });

  it('reports the stages in order', async () => {
    const stages: SceneStage[] = [];
    await analyzeScene(new FakeSceneModels(), 'photo', metadata, {
      onStage: async (stage) => void stages.push(stage),
    });
    expect(stages).toEqual(SCENE_STAGES);
  });

  it('loads no model once it is cancelled', async () => {
    const models = new FakeSceneModels();
    const controller = new AbortController();
    const analysis = analyzeScene(models, 'photo', metadata, {
      signal: controller.signal,
      onStage: async (stage) => {
        if (stage === 'measuringLight') controller.abort();
      },
    });
    await expect(analysis).rejects.toThrow(AnalysisCancelledError);
    expect(models.loadedModelNames).toEqual([]);
  });

  it('keeps the light measurements when a model cannot load', async () => {
    const models = new FakeSceneModels();
    models.loadError = new Error('out of memory');
    expect(await analyzeScene(models, 'photo', metadata)).toMatchObject({
      ev100: expect.closeTo(14, 1),
      light: { contrast: 'low' },
      candidates: [],
      modelError: { cause: models.loadError },
    });
  });

  it('rejects when the image cannot be decoded', async () => {
    const models = new FakeSceneModels();
    models.readError = new Error('unsupported image');
    await expect(analyzeScene(models, 'photo', metadata)).rejects.toBe(models.readError);
  });
});
