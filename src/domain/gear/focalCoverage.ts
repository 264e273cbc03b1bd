import type { GearItem } from '@/types/gear';

import { getCropFactor, getFocalRange, isMountCompatible, type FocalRange } from './optics';

const DEFAULT_AXIS = { minMm: 14, maxMm: 600 };
const TICKS_MM = [8, 14, 24, 50, 100, 200, 600, 1200, 2400];
const MAX_LANE_COUNT = 5;
/** Smallest gap between two bars of one lane, as a share of the axis. */
const BAR_GAP = 0.04;

export interface FocalCoverage {
  /** Full-frame equivalent ranges. `start` and `end` are from 0 to 1 on a logarithmic axis. */
  bars: (FocalRange & { start: number; end: number; laneIndex: number })[];
  ticks: { focalMm: number; position: number }[];
  laneCount: number;
}

/** A lens takes the crop factor of the first owned body with its mount, else that of the format it is made for. */
function listEquivalentRanges(items: readonly GearItem[]): FocalRange[] {
  const bodies = items.filter(({ kind, mount }) => kind === 'body' && mount);
  const bodiesByMount = new Map<string, GearItem | undefined>();

  function findBody(item: GearItem): GearItem | undefined {
    if (item.kind !== 'lens' || !item.mount) return undefined;
    if (!bodiesByMount.has(item.mount))
      bodiesByMount.set(
        item.mount,
        bodies.find((body) => isMountCompatible(body, item)),
      );
    return bodiesByMount.get(item.mount);
  }

  const rangesByKey = new Map<string, FocalRange>();
  for (const item of items) {
    const range = getFocalRange(item);
    if (!range) continue;
    const cropFactor = getCropFactor(findBody(item) ?? item);
    const [minMm, maxMm] = [Math.round(range.minMm * cropFactor), Math.round(range.maxMm * cropFactor)];
    if (minMm > 0) rangesByKey.set(`${minMm}-${maxMm}`, { minMm, maxMm });
  }
  return [...rangesByKey.values()].sort((left, right) => left.minMm - right.minMm);
}

/** Lays out the focal ranges of `items`. Bars overlap only once `MAX_LANE_COUNT` lanes are in use. */
export function computeFocalCoverage(items: readonly GearItem[]): FocalCoverage {
  const ranges = listEquivalentRanges(items);
  const axisMinMm = Math.min(DEFAULT_AXIS.minMm, ...ranges.map(({ minMm }) => minMm));
  const axisMaxMm = Math.max(DEFAULT_AXIS.maxMm, ...ranges.map(({ maxMm }) => maxMm));
  const getPosition = (focalMm: number) => Math.log(focalMm / axisMinMm) / Math.log(axisMaxMm / axisMinMm);

  const laneEnds: number[] = [];
  const bars = ranges.map((range) => {
    const [start, end] = [getPosition(range.minMm), getPosition(range.maxMm)];
    const freeLaneIndex = laneEnds.findIndex((laneEnd) => laneEnd + BAR_GAP < start);
    const laneIndex = freeLaneIndex === -1 ? Math.min(laneEnds.length, MAX_LANE_COUNT - 1) : freeLaneIndex;
    laneEnds[laneIndex] = Math.max(end, laneEnds[laneIndex] ?? 0);
    return { ...range, start, end, laneIndex };
  });
  const ticks = TICKS_MM.filter((focalMm) => focalMm >= axisMinMm && focalMm <= axisMaxMm).map((focalMm) => ({
    focalMm,
    position: getPosition(focalMm),
  }));
  return { bars, ticks, laneCount: laneEnds.length };
}
