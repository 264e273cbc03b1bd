import { translateMessage } from '@/i18n';

import { createSceneAnalysisFixture } from '../../../../test/fixtures/scenes';
import { composeNarrative } from '../composeNarrative';
import type { SceneLabel } from '../sceneLabels';

const composeText = (overrides: Parameters<typeof createSceneAnalysisFixture>[0], label: SceneLabel | null) =>
  composeNarrative(createSceneAnalysisFixture(overrides), label, translateMessage);

describe('composeNarrative', () => {
  it('states the subject, light level, warmth and contrast', () => {
    expect(composeText({ ev100: 6, light: { warmth: 'warm', contrast: 'high' } }, 'landscape')).toBe(
      'A landscape in low light, at EV 6.0. The colours are warm and contrast is high.',
    );
  });

  it('adds only the most important finding', () => {
    const text = composeText({ light: { isBacklit: true, hasClippedHighlights: true } }, 'portrait');
    expect(text.split('. ').slice(2)).toEqual(['The background is far brighter than the subject.']);
  });

  it('states the clipped share of the frame', () => {
    const light = { hasClippedHighlights: true, clippedFraction: 0.124 };
    expect(composeText({ light }, 'food')).toContain('clipped in 12% of the frame');
  });

  it('names no subject while it is undecided', () => {
    expect(composeText({}, null)).toMatch(/^A scene in bright light/);
  });

  it('states no light level without an EV', () => {
    expect(composeText({ ev100: null }, 'pet')).toMatch(/^A pet, in light that could not be measured\./);
  });

  it('states no light level for a flash photo', () => {
    expect(composeText({ metadata: { flash: true } }, 'portrait')).toMatch(/^A portrait, taken with flash\./);
  });
});
