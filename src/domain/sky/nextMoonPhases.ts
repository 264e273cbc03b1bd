import { SearchMoonPhase } from 'astronomy-engine';

/** Longer than the longest synodic month. */
const SEARCH_DAY_COUNT = 32;

export interface NextMoonPhases {
  fullTime: number;
  newTime: number;
}

function findPhaseTime(phaseDeg: number, startTime: number): number {
  const phaseTime = SearchMoonPhase(phaseDeg, new Date(startTime), SEARCH_DAY_COUNT);
  if (!phaseTime) throw new Error(`No Moon phase of phaseDeg ${phaseDeg} follows startTime ${startTime}`);
  return phaseTime.date.getTime();
}

export function findNextMoonPhases(startTime: number): NextMoonPhases {
  return { fullTime: findPhaseTime(180, startTime), newTime: findPhaseTime(0, startTime) };
}
