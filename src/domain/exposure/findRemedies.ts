import { formatAperture, formatShutterDuration } from './formatExposure';
import { roundToScale } from './scales';
import { getOverriddenSettings, type ExposureProblem, type ExposureSolution } from './solveExposure';
import type { ExposureSetting, Remedy } from './types';

/** An owned filter may be this much stronger than needed, since the aperture can open to match. */
const MAX_ND_SURPLUS_STOPS = 3;
export const MAX_EXPOSURE_ERROR_EV = 1 / 3;

export const TRIPOD_REMEDY: Remedy = {
  label: { key: 'exposure.remedy.tripod' },
  changes: { support: 'tripod' },
};
export const AUTOMATIC_REMEDY: Remedy = {
  label: { key: 'exposure.remedy.automatic' },
  changes: { overrides: undefined },
};

/** Offers the value of `setting` that alone comes nearest to the right exposure. */
function findSettingRemedies(
  { input, optics }: ExposureProblem,
  { exposure, errorEv }: ExposureSolution,
  setting: ExposureSetting,
): Remedy[] {
  const idealValue = exposure[setting] * 2 ** (setting === 'aperture' ? errorEv / 2 : -errorEv);
  const value = roundToScale(optics.scales[setting], idealValue);
  if (value === exposure[setting]) return [];
  const valueText = { shutterS: formatShutterDuration, aperture: formatAperture, iso: String }[setting](
    value,
  );
  return [
    {
      label: { key: `exposure.remedy.${setting}`, params: { value: valueText } },
      changes: { overrides: { ...input.overrides, [setting]: value } },
    },
  ];
}

function findResetRemedies({ input, plan }: ExposureProblem): Remedy[] {
  if (getOverriddenSettings(input).length > 0) return [AUTOMATIC_REMEDY];
  // A camera's automatic exposure of the Moon mostly measures the black sky around it.
  if (plan.rule === 'moon' && input.measuredEv100 !== undefined) {
    return [{ label: { key: 'exposure.remedy.moonBrightness' }, changes: { measuredEv100: undefined } }];
  }
  return [];
}

function findSupportRemedies({ plan }: ExposureProblem, { exposure }: ExposureSolution): Remedy[] {
  if (plan.rule !== 'sharp') return [];
  const isLimitedByShake = plan.shutterLimits.some(({ risk }) => risk === 'tripod');
  const allowsLongerShutter = plan.shutterLimits.every(
    ({ risk, value }) => risk === 'tripod' || value >= exposure.shutterS * 1.5,
  );
  return isLimitedByShake && allowsLongerShutter ? [TRIPOD_REMEDY] : [];
}

function findZoomRemedies({ optics, plan }: ExposureProblem): Remedy[] {
  const focalMm = optics.focalRange?.minMm ?? optics.focalMm;
  if (plan.rule !== 'nightSky' || focalMm >= optics.focalMm) return [];
  return [{ label: { key: 'exposure.remedy.zoomOut', params: { focalMm } }, changes: { focalMm } }];
}

/** In order of preference. */
export function findUnderexposureRemedies(problem: ExposureProblem, solution: ExposureSolution): Remedy[] {
  const filterRemedies: Remedy[] = problem.input.ndStops
    ? [{ label: { key: 'exposure.remedy.removeFilter' }, changes: { ndStops: undefined } }]
    : [];
  return [
    ...filterRemedies,
    ...findResetRemedies(problem),
    ...findSupportRemedies(problem, solution),
    ...findZoomRemedies(problem),
    ...findSettingRemedies(problem, solution, 'iso'),
    ...findSettingRemedies(problem, solution, 'aperture'),
    ...findSettingRemedies(problem, solution, 'shutterS'),
  ];
}

/** Returns the total filter strength that removes the overexposure, or undefined for a night sky. */
export function findNdStops(
  { input, plan }: ExposureProblem,
  { errorEv }: ExposureSolution,
): number | undefined {
  if (plan.rule === 'nightSky') return undefined;
  return Math.ceil((input.ndStops ?? 0) + errorEv - MAX_EXPOSURE_ERROR_EV);
}

function findFilterRemedies(problem: ExposureProblem, solution: ExposureSolution): Remedy[] {
  const neededStops = findNdStops(problem, solution);
  if (neededStops === undefined) return [];
  const ownedStops = (problem.input.ownedNdStops ?? []).filter(
    (stops) => stops >= neededStops && stops <= neededStops + MAX_ND_SURPLUS_STOPS,
  );
  const isOwned = ownedStops.length > 0;
  const ndStops = isOwned ? Math.min(...ownedStops) : neededStops;
  return [
    {
      label: { key: `exposure.remedy.${isOwned ? 'ownedFilter' : 'filter'}`, params: { stops: ndStops } },
      changes: { ndStops },
    },
  ];
}

/** In order of preference. */
export function findOverexposureRemedies(problem: ExposureProblem, solution: ExposureSolution): Remedy[] {
  return [
    ...findFilterRemedies(problem, solution),
    ...findResetRemedies(problem),
    ...findSettingRemedies(problem, solution, 'shutterS'),
    ...findSettingRemedies(problem, solution, 'aperture'),
    ...findSettingRemedies(problem, solution, 'iso'),
  ];
}
