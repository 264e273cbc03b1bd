import type { Message } from '@/i18n/types';

import { formatEv } from '../exposure/formatExposure';
import type { SceneAnalysis } from './analyzeScene';
import type { LightMeasurement } from './measureLight';
import type { SceneLabel } from './sceneLabels';

const MIN_LOW_KEY_BLACK_FRACTION = 0.3;

function getLightLevel({ ev100, metadata }: SceneAnalysis) {
  if (metadata.flash) return 'flash';
  if (ev100 === null) return 'unmeasured';
  if (ev100 >= 12.5) return 'bright';
  if (ev100 >= 8.5) return 'moderate';
  if (ev100 >= 3.5) return 'low';
  return ev100 >= -1.5 ? 'veryLow' : 'dark';
}

/** The one finding that matters most for the exposure. */
function describeFinding(light: LightMeasurement): Message | null {
  if (light.isBacklit) return { key: 'scene.narrative.finding.backlit' };
  if (light.hasBrightSky) return { key: 'scene.narrative.finding.brightSky' };
  if (light.hasClippedHighlights) {
    const percent = Math.round(100 * light.clippedFraction);
    return { key: 'scene.narrative.finding.clipped', params: { percent } };
  }
  if (light.blackFraction < MIN_LOW_KEY_BLACK_FRACTION) return null;
  return { key: 'scene.narrative.finding.black', params: { percent: Math.round(100 * light.blackFraction) } };
}

/** Returns two or three sentences, each from a measurement. `label` is null while the subject is undecided. */
export function composeNarrative(
  analysis: SceneAnalysis,
  label: SceneLabel | null,
  translate: (message: Message) => string,
): string {
  const { light, ev100 } = analysis;
  const subject = translate({ key: `scene.narrative.subject.${label ?? 'unknown'}` });
  const contrast = translate({ key: `scene.narrative.contrast.${light.contrast}` });
  const sentences: (Message | null)[] = [
    {
      key: `scene.narrative.light.${getLightLevel(analysis)}`,
      params: { subject, ev: ev100 === null ? '' : formatEv(ev100) },
    },
    { key: `scene.narrative.warmth.${light.warmth}`, params: { contrast } },
    describeFinding(light),
  ];
  return sentences.flatMap((sentence) => (sentence ? [translate(sentence)] : [])).join(' ');
}
