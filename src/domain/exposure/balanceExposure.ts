import { computeEv100 } from './computeEv100';
import type { Exposure, ExposureScales, ExposureSetting } from './types';

/** Moves `setting` in third stops, at most as far as `bound`. */
export type Adjustment = readonly [setting: ExposureSetting, bound: number];

export interface AdjustmentOrder {
  /** Applied in order while the exposure is too dark. */
  brighten: Adjustment[];
  /** Applied in order while the exposure is too bright. */
  darken: Adjustment[];
}

/**
 * Steps from `initialExposure` to the exposure nearest to `targetEv100`. The path does not depend on the
 * target, like a camera's program line, so less light never gives less exposure.
 */
export function balanceExposure(
  initialExposure: Exposure,
  order: AdjustmentOrder,
  scales: ExposureScales,
  targetEv100: number,
): Exposure {
  let exposure = initialExposure;
  let errorEv = targetEv100 - computeEv100(exposure);
  const isTooDark = errorEv < 0;

  for (const [setting, bound] of isTooDark ? order.brighten : order.darken) {
    const scale = scales[setting];
    // A larger value gives more exposure, except for the f-number.
    const direction = isTooDark === (setting === 'aperture') ? -1 : 1;
    for (let index = scale.indexOf(exposure[setting]) + direction; ; index += direction) {
      const value = scale[index];
      if (value === undefined || (value - bound) * direction > 0) break;
      const nextExposure = { ...exposure, [setting]: value };
      const nextErrorEv = targetEv100 - computeEv100(nextExposure);
      if (Math.abs(nextErrorEv) >= Math.abs(errorEv)) return exposure;
      exposure = nextExposure;
      errorEv = nextErrorEv;
    }
  }
  return exposure;
}
