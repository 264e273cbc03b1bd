import { createSceneAnalysisFixture } from '../../../../test/fixtures/scenes';
import { computeAdvice } from '../../exposure/computeAdvice';
import { computeEv100 } from '../../exposure/computeEv100';
import type { SceneAnalysis } from '../analyzeScene';
import { createSceneInputs } from '../createSceneInputs';
import { SCENE_LABELS, type SceneLabel } from '../sceneLabels';

function computeSceneAdvice(analysis: SceneAnalysis, label: SceneLabel) {
  const inputs = createSceneInputs(analysis, label, null);
  if (!inputs) throw new Error(`createSceneInputs returned null for ${label}`);
  return computeAdvice(inputs);
}

describe('createSceneInputs', () => {
  it.each(SCENE_LABELS.filter((label) => label !== 'nightSky'))(
    "keeps the photo's exposure for %s",
    (label) => {
      const { settings } = computeSceneAdvice(createSceneAnalysisFixture({ ev100: 13 }), label);
      expect(Math.abs(computeEv100(settings) - 13)).toBeLessThanOrEqual(1 / 3);
    },
  );

  it("carries the photo's bias as compensation", () => {
    const analysis = createSceneAnalysisFixture({ metadata: { expComp: -1 } });
    expect(computeSceneAdvice(analysis, 'landscape').settings.expComp).toBe(-1);
  });

  it('adds a stop for a backlit portrait', () => {
    const analysis = createSceneAnalysisFixture({ light: { isBacklit: true } });
    expect(computeSceneAdvice(analysis, 'portrait').settings.expComp).toBe(1);
  });

  it('suggests bracketing for a landscape under a bright sky', () => {
    const { tips } = computeSceneAdvice(
      createSceneAnalysisFixture({ light: { hasBrightSky: true } }),
      'landscape',
    );
    expect(tips.map(({ type }) => type)).toContain('bracketing');
  });

  it('warns of clipped highlights', () => {
    const analysis = createSceneAnalysisFixture({ light: { hasClippedHighlights: true } });
    expect(computeSceneAdvice(analysis, 'landscape').warnings).toMatchObject([{ type: 'clippedHighlights' }]);
  });

  it('gives a pet a shorter shutter speed than a posed person', () => {
    const analysis = createSceneAnalysisFixture({ ev100: 6 });
    expect(computeSceneAdvice(analysis, 'pet').settings.shutterS).toBeLessThan(
      computeSceneAdvice(analysis, 'portrait').settings.shutterS,
    );
  });

  it('returns null while the light is unknown', () => {
    expect(createSceneInputs(createSceneAnalysisFixture({ ev100: null }), 'portrait', null)).toBeNull();
  });

  it('needs no light for a night sky', () => {
    expect(computeSceneAdvice(createSceneAnalysisFixture({ ev100: null }), 'nightSky').sceneEv100).toBe(-6.5);
  });

  it('replaces the measured EV with a chosen light', () => {
    const inputs = createSceneInputs(createSceneAnalysisFixture(), 'portrait', { light: 'indoor' });
    expect(inputs && computeAdvice(inputs).sceneEv100).toBe(7);
  });

  it("uses the Moon's own brightness when the photo was exposed for the sky", () => {
    expect(computeSceneAdvice(createSceneAnalysisFixture({ ev100: 1 }), 'moon').sceneEv100).toBe(14);
  });
});
