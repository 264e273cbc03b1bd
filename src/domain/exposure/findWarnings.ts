import type { Message } from '@/i18n/types';

import {
  AUTOMATIC_REMEDY,
  findNdStops,
  findOverexposureRemedies,
  findUnderexposureRemedies,
  MAX_EXPOSURE_ERROR_EV,
  TRIPOD_REMEDY,
} from './findRemedies';
import { formatEv, formatNdFilter, formatShutterDuration } from './formatExposure';
import { RELATIVE_TOLERANCE, roundDownToScale, THIRD_STOP_SCALES } from './scales';
import type { ShutterLimit } from './shutterLimits';
import { getOverriddenSettings, type ExposureProblem, type ExposureSolution } from './solveExposure';
import type { AdviceWarning } from './types';

const MAX_REMEDY_COUNT = 2;
const HIGHLIGHT_PROTECTION_EV = -2 / 3;
/** A raw file can be brightened by this much with little visible noise. */
const MAX_RECOVERABLE_EV = 1.5;
/** Panning is done by hand at shutter speeds up to this duration. */
const MAX_PANNING_SHUTTER_S = 1 / 15;

function explainUnderexposure({ plan }: ExposureProblem, evDifference: number): Message {
  if (evDifference <= MAX_RECOVERABLE_EV) return { key: 'exposure.warning.underexposed.recoverable' };
  return { key: `exposure.warning.underexposed.${plan.rule === 'nightSky' ? 'stars' : 'severe'}` };
}

function findExposureWarnings(problem: ExposureProblem, solution: ExposureSolution): AdviceWarning[] {
  const evDifference = Math.abs(solution.errorEv);
  if (evDifference <= MAX_EXPOSURE_ERROR_EV) return [];
  const params = { ev: formatEv(evDifference) };
  if (solution.errorEv < 0) {
    return [
      {
        type: 'underexposed',
        evDifference,
        title: { key: 'exposure.warning.underexposed.title', params },
        message: explainUnderexposure(problem, evDifference),
        remedies: findUnderexposureRemedies(problem, solution).slice(0, MAX_REMEDY_COUNT),
      },
    ];
  }
  const ndStops = findNdStops(problem, solution);
  return [
    {
      type: 'overexposed',
      evDifference,
      ndStops,
      title: { key: 'exposure.warning.overexposed.title', params },
      message:
        ndStops === undefined
          ? { key: 'exposure.warning.overexposed.withoutFilter' }
          : {
              key: 'exposure.warning.overexposed.withFilter',
              params: { stops: ndStops, filter: formatNdFilter(ndStops) },
            },
      remedies: findOverexposureRemedies(problem, solution).slice(0, MAX_REMEDY_COUNT),
    },
  ];
}

function createShutterWarning(
  { input, plan }: ExposureProblem,
  shutterS: number,
  { risk, value }: ShutterLimit,
): AdviceWarning {
  const params = { limit: formatShutterDuration(roundDownToScale(THIRD_STOP_SCALES.shutterS, value)) };
  const isPanning = risk === 'tripod' && plan.rule === 'blur' && shutterS <= MAX_PANNING_SHUTTER_S;
  const textKey = isPanning ? 'panning' : risk;
  const resetRemedies = getOverriddenSettings(input).length > 0 ? [AUTOMATIC_REMEDY] : [];
  return {
    type: risk,
    title: { key: `exposure.warning.${textKey}.title` },
    message: { key: `exposure.warning.${textKey}.message`, params },
    remedies: risk === 'tripod' ? [TRIPOD_REMEDY] : resetRemedies,
  };
}

/** Returns one warning per risk, for the strictest limit that `shutterS` exceeds. */
function findShutterWarnings(problem: ExposureProblem, shutterS: number): AdviceWarning[] {
  const exceededLimits = problem.plan.shutterLimits
    .filter(({ value }) => shutterS > value * (1 + RELATIVE_TOLERANCE))
    .sort((left, right) => left.value - right.value);
  return exceededLimits
    .filter((limit, index) => exceededLimits.findIndex(({ risk }) => risk === limit.risk) === index)
    .map((limit) => createShutterWarning(problem, shutterS, limit));
}

function findHighlightWarnings({ input }: ExposureProblem): AdviceWarning[] {
  if (!input.scene?.hasClippedHighlights || input.highlightShiftEv) return [];
  return [
    {
      type: 'clippedHighlights',
      title: { key: 'exposure.warning.clippedHighlights.title' },
      message: { key: 'exposure.warning.clippedHighlights.message' },
      remedies: [
        {
          label: { key: 'exposure.remedy.protectHighlights' },
          changes: { highlightShiftEv: HIGHLIGHT_PROTECTION_EV },
        },
      ],
    },
  ];
}

export function findWarnings(problem: ExposureProblem, solution: ExposureSolution): AdviceWarning[] {
  return [
    ...findExposureWarnings(problem, solution),
    ...findShutterWarnings(problem, solution.exposure.shutterS),
    ...findHighlightWarnings(problem),
  ];
}
