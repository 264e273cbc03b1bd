import { chooseAutofocus, chooseMetering } from './cameraModes';
import { computeCompensation } from './computeCompensation';
import { estimateLight } from './estimateLight';
import { explainExposure } from './explainExposure';
import { createExposurePlan } from './exposurePlans';
import { findTips } from './findTips';
import { findWarnings } from './findWarnings';
import { resolveOptics } from './resolveOptics';
import { solveExposure } from './solveExposure';
import type { Advice, AdviceInput } from './types';
import { validateAdviceInput } from './validateAdviceInput';

/** Returns the seven camera settings for `input`, with reasons. Throws a `RangeError` for an invalid field. */
export function computeAdvice(input: AdviceInput): Advice {
  validateAdviceInput(input);
  const optics = resolveOptics(input);
  const light = estimateLight(input);
  const compensation = computeCompensation(input);
  const plan = createExposurePlan(input, optics, light);
  const targetEv100 = light.ev100.value - (input.ndStops ?? 0) - compensation.exposureShiftEv;

  const problem = { input, optics, plan, targetEv100 };
  const solution = solveExposure(problem);
  const { exposure } = solution;
  const metering = chooseMetering(input, plan, light);
  const afMode = chooseAutofocus(input, plan, light);

  return {
    rule: plan.rule,
    settings: {
      ...exposure,
      metering: metering.value,
      afMode: afMode.value,
      whiteBalanceK: light.whiteBalanceK.value,
      expComp: compensation.expComp.value,
    },
    reasons: {
      ...explainExposure(problem, exposure),
      metering: metering.reason,
      afMode: afMode.reason,
      whiteBalanceK: light.whiteBalanceK.reason,
      expComp: compensation.expComp.reason,
    },
    warnings: findWarnings(problem, solution),
    tips: findTips({ ...problem, light, exposure }),
    sceneEv100: light.ev100.value,
    lightReason: light.ev100.reason,
    exposureErrorEv: solution.errorEv,
    focalMm: optics.focalMm,
    scales: optics.scales,
  };
}
