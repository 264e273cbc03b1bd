import type { AssistantInputs, Light, LightDetail, Style, Subject } from '@/types/assistant';

import { getSolarPhase } from '../sky/solarPhase';
import { estimateLight } from './estimateLight';
import { isMoonShot } from './lightTable';
import { createDefaultInputs, SUBJECT_DEFAULTS } from './subjectDefaults';
import type { ExposureSetting } from './types';

/** With more, no value would be left to balance the exposure. */
const MAX_OVERRIDE_COUNT = 2;

export const ASSISTANT_STEPS = ['subject', 'light', 'motion', 'intent', 'gear', 'expert'] as const;

export type AssistantStep = (typeof ASSISTANT_STEPS)[number];
export type Conditions = Pick<AssistantInputs, 'sunElevationDeg' | 'weather'>;

/** What the user chose. An absent field takes its default, which can depend on the clock and the history. */
export interface AssistantDraft extends Partial<
  Omit<AssistantInputs, 'bodyId' | 'lensId' | 'solarPhase' | keyof Conditions>
> {
  subject: Subject;
  /** Replaces the live sun elevation and weather. */
  conditions?: Conditions;
  /** The light came with a sheet or a suggestion, so it does not describe the user's surroundings. */
  hasPrefilledLight?: boolean;
}

export interface DraftDefaults extends Pick<
  AssistantInputs,
  'bodyId' | 'lensId' | 'support' | 'moonIllumination'
> {
  isPro: boolean;
  liveConditions: Conditions;
  suggestedStyle: Style;
}

/** Inputs that name their light describe a particular moment, so live conditions do not apply to them. */
export function createDraft(inputs: Partial<AssistantInputs> & { subject: Subject }): AssistantDraft {
  const {
    bodyId: _bodyId,
    lensId: _lensId,
    solarPhase: _solarPhase,
    sunElevationDeg,
    weather,
    ...choices
  } = inputs;
  const isSelfContained = inputs.light !== undefined || inputs.measuredEv100 !== undefined;
  return isSelfContained
    ? {
        ...choices,
        conditions: { sunElevationDeg, weather },
        hasPrefilledLight: inputs.measuredEv100 === undefined,
      }
    : choices;
}

/** These subjects imply their light, whatever it is outside. */
function hasOwnLight(subject: Subject): boolean {
  return subject === 'moon' || subject === 'nightSky';
}

/** Resets the choices that belong to the previous subject, and keeps those that describe the light. */
export function selectSubject(draft: AssistantDraft, subject: Subject): AssistantDraft {
  if (subject === draft.subject) return draft;
  const { conditions, light, lightDetail, isOutsideNow, measuredEv100, measuredExpComp, scene } = draft;
  const resetDraft = { subject, expert: draft.expert && {} };
  const isSkyInvolved = hasOwnLight(subject) || hasOwnLight(draft.subject) || light === 'moon';
  if (isSkyInvolved || draft.hasPrefilledLight) return resetDraft;
  return {
    ...resetDraft,
    conditions,
    light,
    lightDetail,
    isOutsideNow,
    measuredEv100,
    measuredExpComp,
    scene,
  };
}

/** A changed question invalidates the values that the user fixed on the previous answer. */
export function changeDraft(draft: AssistantDraft, changes: Partial<AssistantDraft>): AssistantDraft {
  return { ...draft, overrides: undefined, ...changes };
}

/** Returns the changes that replace every earlier description of the light. Without `light`: "Outside now". */
export function createLightChanges(
  light: Light | undefined,
  lightDetail?: LightDetail,
): Partial<AssistantDraft> {
  return {
    light,
    lightDetail,
    isOutsideNow: light === undefined,
    hasPrefilledLight: false,
    measuredEv100: undefined,
    measuredExpComp: undefined,
    scene: undefined,
    highlightShiftEv: undefined,
    ndStops: undefined,
  };
}

/** Fixes `setting` at `value`, or releases it for undefined. The oldest surplus override is released. */
export function setOverride(
  overrides: AssistantInputs['overrides'],
  setting: ExposureSetting,
  value: number | undefined,
): AssistantInputs['overrides'] {
  const entries = Object.entries(overrides ?? {}).filter(([name]) => name !== setting);
  if (value !== undefined) entries.push([setting, value]);
  return entries.length === 0 ? undefined : Object.fromEntries(entries.slice(-MAX_OVERRIDE_COUNT));
}

function resolveProInputs(draft: AssistantDraft, defaults: DraftDefaults): Partial<AssistantInputs> {
  const { sunElevationDeg, weather } = draft.conditions ?? defaults.liveConditions;
  const prefersOutsideNow =
    draft.isOutsideNow ?? (draft.light === undefined && draft.measuredEv100 === undefined);
  return {
    style: draft.style ?? defaults.suggestedStyle,
    expert: draft.expert,
    isOutsideNow: prefersOutsideNow && sunElevationDeg !== undefined && !hasOwnLight(draft.subject),
    sunElevationDeg,
    solarPhase: sunElevationDeg === undefined ? undefined : getSolarPhase(sunElevationDeg),
    weather,
  };
}

/** Completes `draft`. On the free tier it drops the Pro dimensions: style, Expert, weather and solar time. */
export function resolveInputs(draft: AssistantDraft, defaults: DraftDefaults): AssistantInputs {
  const {
    conditions: _conditions,
    hasPrefilledLight: _hasPrefilledLight,
    expert: _expert,
    isOutsideNow: _isOutsideNow,
    style: _style,
    ...choices
  } = draft;
  const subjectDefaults = SUBJECT_DEFAULTS[draft.subject];
  const inputs: AssistantInputs = {
    ...createDefaultInputs(draft.subject),
    ...choices,
    light: draft.light ?? subjectDefaults.light,
    motion: draft.motion ?? subjectDefaults.motion,
    intent: draft.intent ?? subjectDefaults.intent,
    support: draft.support ?? defaults.support,
    bodyId: defaults.bodyId,
    lensId: defaults.lensId,
    ...(defaults.isPro ? resolveProInputs(draft, defaults) : {}),
  };
  const moonIllumination = isMoonShot(inputs)
    ? (draft.moonIllumination ?? defaults.moonIllumination)
    : undefined;
  // Storing the light that applies keeps a request meaningful when it is reopened without Pro.
  const { light, detail } = estimateLight(inputs);
  return { ...inputs, light, lightDetail: detail, moonIllumination };
}
