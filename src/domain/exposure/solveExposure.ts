import { balanceExposure, type AdjustmentOrder } from './balanceExposure';
import { computeEv100 } from './computeEv100';
import { holdSettings, SCALE_MAX, SCALE_MIN, type ExposurePlan } from './exposurePlans';
import type { Optics } from './resolveOptics';
import { roundToScale } from './scales';
import { EXPOSURE_SETTINGS, type AdviceInput, type Exposure, type ExposureSetting } from './types';

/** Once the user fixes a value, the others may leave the plan's ranges to balance it. */
const UNRESTRICTED_ORDER: AdjustmentOrder = {
  brighten: [
    ['iso', SCALE_MAX],
    ['aperture', SCALE_MIN],
    ['shutterS', SCALE_MAX],
  ],
  darken: [
    ['iso', SCALE_MIN],
    ['shutterS', SCALE_MIN],
    ['aperture', SCALE_MAX],
  ],
};

/** Everything that the rules decided before the light was applied. */
export interface ExposureProblem {
  input: AdviceInput;
  optics: Optics;
  plan: ExposurePlan;
  targetEv100: number;
}

export interface ExposureSolution {
  exposure: Exposure;
  /** Negative is underexposed. */
  errorEv: number;
}

export function getOverriddenSettings({ overrides }: Pick<AdviceInput, 'overrides'>): ExposureSetting[] {
  return EXPOSURE_SETTINGS.filter((setting) => overrides?.[setting] !== undefined);
}

function applyOverrides({ input, plan }: ExposureProblem): ExposurePlan {
  const overriddenSettings = getOverriddenSettings(input);
  if (overriddenSettings.length === 0) return plan;
  const unrestrictedPlan = {
    ...plan,
    brighten: [...plan.brighten, ...UNRESTRICTED_ORDER.brighten],
    darken: [...plan.darken, ...UNRESTRICTED_ORDER.darken],
  };
  return holdSettings(unrestrictedPlan, overriddenSettings);
}

export function solveExposure(problem: ExposureProblem): ExposureSolution {
  const { input, optics, plan, targetEv100 } = problem;
  const getInitialValue = (setting: ExposureSetting) =>
    roundToScale(optics.scales[setting], input.overrides?.[setting] ?? plan.preferred[setting].value);
  const initialExposure = {
    shutterS: getInitialValue('shutterS'),
    aperture: getInitialValue('aperture'),
    iso: getInitialValue('iso'),
  };
  const exposure = balanceExposure(initialExposure, applyOverrides(problem), optics.scales, targetEv100);
  return { exposure, errorEv: targetEv100 - computeEv100(exposure) };
}
