import { drawMoonImage, drawSceneImage } from '../../../../test/fixtures/scenes';
import type { FaceDetection } from '../detectFace';
import { computeLuminance } from '../luminance';
import { measureLight } from '../measureLight';
import type { SceneImage } from '../types';

const measureImage = (image: SceneImage, face: FaceDetection | null = null) =>
  measureLight(image, computeLuminance(image), face);
const drawSilhouette = (centerX: number, subjectLuma: number, backgroundLuma: number) =>
  drawSceneImage((x, y) => (Math.abs(x - centerX) < 0.16 && y > 0.3 ? subjectLuma : backgroundLuma));

describe('measureLight', () => {
  it('puts a uniform grey in one histogram bin', () => {
    expect(measureImage(drawSceneImage(() => 128)).histogram.indexOf(1)).toBe(32);
  });

  it('reports the clipped fraction of the frame', () => {
    const light = measureImage(drawSceneImage((x) => (x < 0.1 ? 255 : 120)));
    expect(light).toMatchObject({ hasClippedHighlights: true, clippedFraction: expect.closeTo(0.1, 2) });
  });

  it('ignores a small specular highlight', () => {
    expect(measureImage(drawSceneImage((x) => (x < 0.01 ? 255 : 120))).hasClippedHighlights).toBe(false);
  });

  it('detects a dark subject against a bright background as backlit', () => {
    expect(measureImage(drawSilhouette(0.5, 50, 230)).isBacklit).toBe(true);
  });

  it('does not detect backlight against a dim background', () => {
    expect(measureImage(drawSilhouette(0.5, 10, 90)).isBacklit).toBe(false);
  });

  it('measures backlight on an off-centre face', () => {
    const face = { probability: 0.9, centerX: 0.2, centerY: 0.45, width: 0.2, height: 0.2 };
    expect(measureImage(drawSilhouette(0.2, 50, 230), face).isBacklit).toBe(true);
  });

  it('detects a sky that is far brighter than the ground', () => {
    expect(measureImage(drawSceneImage((_x, y) => (y < 0.5 ? 220 : 40))).hasBrightSky).toBe(true);
  });

  it.each([
    ['warm', [220, 140, 70]],
    ['cool', [70, 120, 200]],
    ['neutral', [80, 160, 40]],
    ['monochrome', [90, 90, 90]],
  ])('measures %s colours in %j', (expectedWarmth, color) => {
    expect(measureImage(drawSceneImage(() => color)).warmth).toBe(expectedWarmth);
  });

  it.each([
    ['low', 80],
    ['moderate', 170],
    ['high', 250],
  ])('measures %s contrast in a gradient over %i levels', (expectedContrast, levelCount) => {
    expect(measureImage(drawSceneImage((x) => x * levelCount)).contrast).toBe(expectedContrast);
  });

  it('does not call a bright disc on black low in contrast', () => {
    expect(measureImage(drawMoonImage(3)).contrast).not.toBe('low');
  });
});
