import { HOUR_MS, SECOND_MS } from '../time/durations';
import { containsTime, intersectIntervals, type Interval } from '../time/interval';
import type { Track } from './skyPosition';
import type { ElevationBand } from './solarPhase';

const SAMPLE_STEP_MS = HOUR_MS;
const CROSSING_TOLERANCE_MS = SECOND_MS;

interface ElevationSample {
  time: number;
  elevationDeg: number;
}

/** A body's elevation over `range`. Between consecutive `samples` it only rises or only falls. */
export interface ElevationProfile {
  range: Interval;
  samples: ElevationSample[];
  getElevationDeg: (time: number) => number;
}

export interface Crossing {
  time: number;
  isRising: boolean;
}

/** Returns the time of each local extremum: the vertex of the parabola through its three samples. */
function findExtremumTimes(samples: readonly ElevationSample[]): number[] {
  const extremumTimes: number[] = [];
  samples.forEach((sample, index) => {
    const previous = samples[index - 1];
    const next = samples[index + 1];
    if (!previous || !next) return;
    const changeBeforeDeg = sample.elevationDeg - previous.elevationDeg;
    const changeAfterDeg = next.elevationDeg - sample.elevationDeg;
    if (changeBeforeDeg > 0 === changeAfterDeg > 0) return;
    const stepFraction = (changeBeforeDeg + changeAfterDeg) / (2 * (changeBeforeDeg - changeAfterDeg));
    extremumTimes.push(sample.time + stepFraction * SAMPLE_STEP_MS);
  });
  return extremumTimes;
}

/**
 * Samples lie on whole UTC hours, so an event gets the same time from every `range` that contains it.
 * The added extrema reveal a body that rises and sets between two hourly samples.
 */
export function createElevationProfile(getPosition: Track, range: Interval): ElevationProfile {
  const getElevationDeg = (time: number) => getPosition(time).elevationDeg;
  const createSample = (time: number) => ({ time, elevationDeg: getElevationDeg(time) });
  const firstIndex = Math.floor(range.start / SAMPLE_STEP_MS) - 1;
  const lastIndex = Math.ceil(range.end / SAMPLE_STEP_MS) + 1;
  const hourlySamples = Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    createSample((firstIndex + index) * SAMPLE_STEP_MS),
  );
  const samples = [...hourlySamples, ...findExtremumTimes(hourlySamples).map(createSample)];
  return { range, samples: samples.sort((left, right) => left.time - right.time), getElevationDeg };
}

function bisectCrossing(
  { getElevationDeg }: ElevationProfile,
  bracket: Interval,
  thresholdDeg: number,
  isRising: boolean,
): number {
  let { start, end } = bracket;
  while (end - start > CROSSING_TOLERANCE_MS) {
    const midpoint = (start + end) / 2;
    const isAbove = getElevationDeg(midpoint) >= thresholdDeg;
    if (isAbove === isRising) end = midpoint;
    else start = midpoint;
  }
  return Math.round((start + end) / 2);
}

/** Returns every crossing of `thresholdDeg` in the profile's range, in order. */
export function findCrossings(profile: ElevationProfile, thresholdDeg: number): Crossing[] {
  const crossings: Crossing[] = [];
  let previous: ElevationSample | undefined;
  for (const sample of profile.samples) {
    const isAbove = sample.elevationDeg >= thresholdDeg;
    if (previous && previous.elevationDeg >= thresholdDeg !== isAbove) {
      const bracket = { start: previous.time, end: sample.time };
      crossings.push({ time: bisectCrossing(profile, bracket, thresholdDeg, isAbove), isRising: isAbove });
    }
    previous = sample;
  }
  return crossings.filter(({ time }) => containsTime(profile.range, time));
}

function findIntervalsOnSide(profile: ElevationProfile, thresholdDeg: number, isAbove: boolean): Interval[] {
  const { range, getElevationDeg } = profile;
  const crossings = findCrossings(profile, thresholdDeg);
  const startsAbove = crossings[0] ? !crossings[0].isRising : getElevationDeg(range.start) >= thresholdDeg;
  return [{ time: range.start, isRising: startsAbove }, ...crossings].flatMap(({ time, isRising }, index) =>
    isRising === isAbove ? [{ start: time, end: crossings[index]?.time ?? range.end }] : [],
  );
}

export function findIntervalsAbove(profile: ElevationProfile, thresholdDeg: number): Interval[] {
  return findIntervalsOnSide(profile, thresholdDeg, true);
}

export function findIntervalsBelow(profile: ElevationProfile, thresholdDeg: number): Interval[] {
  return findIntervalsOnSide(profile, thresholdDeg, false);
}

export function findIntervalsInBand(profile: ElevationProfile, band: ElevationBand): Interval[] {
  return intersectIntervals(
    findIntervalsAbove(profile, band.minDeg),
    findIntervalsBelow(profile, band.maxDeg),
  );
}
