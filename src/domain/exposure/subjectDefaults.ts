import type { AssistantInputs, Intent, Light, Motion, Subject } from '@/types/assistant';

interface SubjectDefaults {
  light: Light;
  motion: Motion;
  intent: Intent;
  /** Full-frame equivalent. */
  focalMm: number;
}

export const SUBJECT_DEFAULTS: Record<Subject, SubjectDefaults> = {
  portrait: { light: 'shade', motion: 'static', intent: 'shallowDoF', focalMm: 85 },
  landscape: { light: 'sun', motion: 'static', intent: 'deepDoF', focalMm: 24 },
  wildlife: { light: 'sun', motion: 'fast', intent: 'freeze', focalMm: 600 },
  sport: { light: 'sun', motion: 'fast', intent: 'freeze', focalMm: 200 },
  street: { light: 'sun', motion: 'slow', intent: 'freeze', focalMm: 35 },
  architecture: { light: 'sun', motion: 'static', intent: 'deepDoF', focalMm: 24 },
  macro: { light: 'overcast', motion: 'static', intent: 'deepDoF', focalMm: 100 },
  event: { light: 'indoor', motion: 'slow', intent: 'freeze', focalMm: 35 },
  food: { light: 'indoor', motion: 'static', intent: 'shallowDoF', focalMm: 50 },
  water: { light: 'shade', motion: 'fast', intent: 'blur', focalMm: 24 },
  nightSky: { light: 'night', motion: 'static', intent: 'deepDoF', focalMm: 20 },
  moon: { light: 'moon', motion: 'static', intent: 'freeze', focalMm: 600 },
};

/** Complete inputs from `subject` alone. */
export function createDefaultInputs(subject: Subject): AssistantInputs {
  const { light, motion, intent } = SUBJECT_DEFAULTS[subject];
  return { subject, light, motion, intent, style: 'neutral', support: 'handheld' };
}
