import fc from 'fast-check';

import { drawMoonImage, drawSceneImage, drawStarImage } from '../../../../test/fixtures/scenes';
import { computeLuminance } from '../luminance';
import { measureStructure } from '../measureStructure';
import { MIN_CONFIDENCE, rankLabels, type SceneSignals } from '../rankLabels';
import { SCENE_LABELS, type LabelWeights } from '../sceneLabels';
import type { SceneImage } from '../types';

const measureImage = (image: SceneImage) => measureStructure(computeLuminance(image), image.aspectRatio);
const createShares = (shares: LabelWeights) => ({
  ...Object.fromEntries(SCENE_LABELS.map((label) => [label, 0.07])),
  ...shares,
});
const NO_FACE = { probability: 0.1, centerX: 0.5, centerY: 0.5, width: 0.2, height: 0.2 };
const NEUTRAL_SIGNALS: SceneSignals = {
  classShares: createShares({}),
  indicatorScores: {},
  face: NO_FACE,
  structure: measureImage(drawSceneImage((_x, y) => 80 + 120 * y)),
  ev100: null,
  focal35Mm: null,
};
const getTopCandidate = (signals: Partial<SceneSignals>) => rankLabels({ ...NEUTRAL_SIGNALS, ...signals })[0];

describe('rankLabels', () => {
  it('is not confident without evidence', () => {
    expect(getTopCandidate({})?.confidence).toBeLessThan(MIN_CONFIDENCE);
  });

  it('is more confident with a larger class share', () => {
    const [weakConfidence = NaN, strongConfidence] = [0.25, 0.5].map(
      (food) => getTopCandidate({ classShares: createShares({ food }) })?.confidence,
    );
    expect(strongConfidence).toBeGreaterThan(weakConfidence);
  });

  it('prefers a large face to the scenery behind it', () => {
    const signals = { classShares: createShares({ landscape: 0.3 }), face: { ...NO_FACE, probability: 0.9 } };
    expect(getTopCandidate(signals)?.label).toBe('portrait');
  });

  it('keeps a player with a small face as sport', () => {
    const face = { ...NO_FACE, probability: 0.9, width: 0.05, height: 0.05 };
    expect(getTopCandidate({ classShares: createShares({ sport: 0.3 }), face })?.label).toBe('sport');
  });

  it.each([0.6, 1, 1.8])('finds the Moon in a photo of aspect ratio %f', (aspectRatio) => {
    expect(getTopCandidate({ structure: measureImage(drawMoonImage(aspectRatio)) })?.label).toBe('moon');
  });

  it('finds a Moon that fills the frame', () => {
    const largeMoon = drawSceneImage((x, y) => (Math.hypot(x - 0.5, y - 0.5) < 0.47 ? 170 : 2));
    expect(getTopCandidate({ structure: measureImage(largeMoon) })?.label).toBe('moon');
  });

  it.each([
    [0, 'macro'],
    [3, 'moon'],
  ])('labels a disc on black with a moon indicator score of %i as %s', (moon, expectedLabel) => {
    const disc = drawSceneImage((x, y) => (Math.hypot(x - 0.5, y - 0.5) < 0.4 ? 170 : 2));
    const classShares = createShares({ macro: 0.4 });
    expect(
      getTopCandidate({ classShares, indicatorScores: { moon }, structure: measureImage(disc) })?.label,
    ).toBe(expectedLabel);
  });

  it('finds a crescent Moon', () => {
    const crescent = drawSceneImage((x, y) =>
      Math.hypot(x - 0.5, y - 0.5) < 0.2 && Math.hypot(x - 0.45, y - 0.5) > 0.2 ? 190 : 2,
    );
    expect(getTopCandidate({ structure: measureImage(crescent) })?.label).toBe('moon');
  });

  it('prefers stars to the scenery below them', () => {
    const signals = {
      classShares: createShares({ landscape: 0.5 }),
      structure: measureImage(drawStarImage()),
    };
    expect(getTopCandidate(signals)?.label).toBe('nightSky');
  });

  it('prefers architecture to landscape where edges are vertical', () => {
    const structure = measureImage(drawSceneImage((x) => (Math.floor(x * 20) % 2 ? 200 : 100)));
    const classShares = createShares({ landscape: 0.3, architecture: 0.25 });
    expect(getTopCandidate({ classShares, structure })?.label).toBe('architecture');
  });

  it.each([
    [-5, 'nightSky'],
    [10, 'landscape'],
  ])('labels dim scenery at EV %i as %s', (ev100, expectedLabel) => {
    const structure = measureImage(drawSceneImage((_x, y) => 100 * y));
    const classShares = createShares({ landscape: 0.4 });
    expect(getTopCandidate({ classShares, structure, ev100 })?.label).toBe(expectedLabel);
  });

  it.each([
    [16, 'landscape'],
    [600, 'wildlife'],
  ])('resolves a tie at %i mm as %s', (focal35Mm, expectedLabel) => {
    const classShares = createShares({ landscape: 0.25, wildlife: 0.25 });
    expect(getTopCandidate({ classShares, focal35Mm })?.label).toBe(expectedLabel);
  });

  it('returns confidences that sum to less than 1', () => {
    const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(createRange(0, 1), createRange(-10, 20), createRange(1, 2000), (pet, ev100, focal35Mm) => {
        const candidates = rankLabels({
          ...NEUTRAL_SIGNALS,
          classShares: createShares({ pet }),
          ev100,
          focal35Mm,
        });
        expect(candidates.reduce((sum, { confidence }) => sum + confidence, 0)).toBeLessThan(1);
      }),
    );
  });
});
