import { roundToMinute } from './durations';

/** The timestamps from `start` (inclusive) to `end` (exclusive). */
export interface Interval {
  start: number;
  end: number;
}

export function getDurationMs({ start, end }: Interval): number {
  return end - start;
}

export function getMidpoint({ start, end }: Interval): number {
  return (start + end) / 2;
}

export function containsTime({ start, end }: Interval, time: number): boolean {
  return start <= time && time < end;
}

/** Rounds both bounds to the minute. */
export function roundInterval({ start, end }: Interval): Interval {
  return { start: roundToMinute(start), end: roundToMinute(end) };
}

/** Returns the overlaps of two sorted lists of disjoint intervals, sorted. */
export function intersectIntervals(
  leftIntervals: readonly Interval[],
  rightIntervals: readonly Interval[],
): Interval[] {
  return leftIntervals
    .flatMap((left) =>
      rightIntervals.map((right) => ({
        start: Math.max(left.start, right.start),
        end: Math.min(left.end, right.end),
      })),
    )
    .filter(({ start, end }) => start < end);
}

export function findLongestInterval(intervals: readonly Interval[]): Interval | null {
  return [...intervals].sort((left, right) => getDurationMs(right) - getDurationMs(left))[0] ?? null;
}
