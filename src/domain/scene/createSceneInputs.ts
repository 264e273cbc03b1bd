import type { AssistantInputs, Subject } from '@/types/assistant';

import { includesSky } from '../exposure/daylight';
import { createDefaultInputs } from '../exposure/subjectDefaults';
import type { SceneAnalysis } from './analyzeScene';
import type { SceneLabel } from './sceneLabels';

export type LightChoice = Pick<AssistantInputs, 'light' | 'lightDetail'>;

/** Fields that are absent take the subject's defaults. */
export const LABEL_INPUTS: Record<SceneLabel, Partial<AssistantInputs> & { subject: Subject }> = {
  portrait: { subject: 'portrait' },
  wildlife: { subject: 'wildlife' },
  pet: { subject: 'portrait', motion: 'slow' },
  sport: { subject: 'sport' },
  vehicle: { subject: 'street', motion: 'fast' },
  landscape: { subject: 'landscape' },
  architecture: { subject: 'architecture' },
  macro: { subject: 'macro' },
  food: { subject: 'food' },
  nightSky: { subject: 'nightSky', support: 'tripod' },
  moon: { subject: 'moon' },
};

/** A Moon photo below this EV100 was exposed for the sky: the disc itself measures 12 to 15. */
const MIN_MOON_EV100 = 9;

/** These subjects have a known brightness, so a chosen light does not apply to them. */
export function hasImpliedLight(label: SceneLabel): boolean {
  return label === 'moon' || label === 'nightSky';
}

export function isExposedForSky({ ev100 }: SceneAnalysis, label: SceneLabel): boolean {
  return label === 'moon' && ev100 !== null && ev100 < MIN_MOON_EV100;
}

/** The most common light at `ev100`. Beside a measured EV, it decides only the white balance and the tips. */
function inferLight(ev100: number, subject: Subject, isWarm: boolean): LightChoice {
  if (subject === 'moon') return { light: 'moon' };
  if (subject === 'nightSky' || ev100 < 3) return { light: 'night' };
  if (ev100 >= 13.5) return { light: 'sun' };
  if (includesSky(subject) && isWarm && ev100 >= 9) return { light: 'sun', lightDetail: 'sunset' };
  if (ev100 >= 12.5) return { light: 'overcast' };
  if (ev100 >= 9) return { light: 'shade' };
  return subject === 'landscape' ? { light: 'sun', lightDetail: 'blueHour' } : { light: 'indoor' };
}

/**
 * Maps an analysis to assistant inputs. `chosenLight` replaces the measured EV. Returns null while the light
 * is neither measured, chosen nor implied by `label`.
 */
export function createSceneInputs(
  analysis: SceneAnalysis,
  label: SceneLabel,
  chosenLight: LightChoice | null,
): AssistantInputs | null {
  const { ev100, metadata, light } = analysis;
  const { subject } = LABEL_INPUTS[label];
  const inputs: AssistantInputs = {
    ...createDefaultInputs(subject),
    ...LABEL_INPUTS[label],
    scene: {
      isBacklit: light.isBacklit || (light.hasBrightSky && includesSky(subject)),
      hasClippedHighlights: light.hasClippedHighlights,
    },
  };
  if (chosenLight && !hasImpliedLight(label)) return { ...inputs, ...chosenLight };
  if (ev100 === null || isExposedForSky(analysis, label)) {
    return hasImpliedLight(label) ? inputs : null;
  }
  return {
    ...inputs,
    ...inferLight(ev100, subject, light.warmth === 'warm'),
    measuredEv100: ev100,
    measuredExpComp: metadata.expComp ?? undefined,
  };
}
