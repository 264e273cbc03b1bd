import type { Message } from '@/i18n/types';
import type { AssistantInputs } from '@/types/assistant';
import type { GearSpecification } from '@/types/gear';
import type { CameraSettings } from '@/types/sheet';

import type { DistanceUnit } from '../units/units';

export const EXPOSURE_SETTINGS = ['shutterS', 'aperture', 'iso'] as const;

export type ExposureSetting = (typeof EXPOSURE_SETTINGS)[number];
export type Exposure = Pick<CameraSettings, ExposureSetting>;

export interface AdviceInput extends AssistantInputs {
  /** Defaults to a generic full-frame body. */
  body?: GearSpecification;
  /** Defaults to a generic lens. Ignored when `body` has a fixed lens. */
  lens?: GearSpecification;
  /** Strengths of the user's ND filters, which an overexposure remedy prefers. */
  ownedNdStops?: readonly number[];
  /** Unit system of the distances in tips. Defaults to metric. */
  distanceUnit?: DistanceUnit;
}

/** A value with the explanation of what decided it. */
export interface Explained<Value> {
  value: Value;
  reason: Message;
}

export interface Remedy {
  label: Message;
  /** Merge into the inputs to apply the remedy. */
  changes: Partial<AssistantInputs>;
}

export interface AdviceWarning {
  type: 'underexposed' | 'overexposed' | 'tripod' | 'motionBlur' | 'starTrails' | 'clippedHighlights';
  title: Message;
  message: Message;
  remedies: Remedy[];
  /** Magnitude of the exposure error, for `underexposed` and `overexposed`. */
  evDifference?: number;
  /** Total ND strength that corrects `overexposed`. */
  ndStops?: number;
}

export interface AdviceTip {
  type:
    | 'genericGear'
    | 'hyperfocal'
    | 'pinpointStars'
    | 'portraitFocalLength'
    | 'depthOfField'
    | 'flicker'
    | 'tripod'
    | 'inBodyStabilisation'
    | 'lightDirection'
    | 'bracketing'
    | 'weather';
  message: Message;
}

/** The selectable values of each setting, in ascending order. */
export type ExposureScales = Record<ExposureSetting, readonly number[]>;

export interface Advice {
  /** The rule that set the exposure. */
  rule: 'moon' | 'nightSky' | 'blur' | 'sharp';
  settings: CameraSettings;
  reasons: Record<keyof CameraSettings, Message>;
  warnings: AdviceWarning[];
  tips: AdviceTip[];
  /** EV100 of the scene, before filter and compensation. */
  sceneEv100: number;
  /** Where `sceneEv100` came from. */
  lightReason: Message;
  /** Exposure of `settings` relative to the target, in EV. Negative is underexposed. */
  exposureErrorEv: number;
  focalMm: number;
  scales: ExposureScales;
}
