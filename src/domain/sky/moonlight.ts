import type { Coordinates } from '@/types/common';

import { MINUTE_MS } from '../time/durations';
import {
  findLongestInterval,
  getDurationMs,
  getMidpoint,
  roundInterval,
  type Interval,
} from '../time/interval';
import { findIntervalsBelow } from './elevationProfile';
import { createMoonLimbProfile, MOONRISE_LIMB_ELEVATION_DEG } from './moonHorizon';
import { getMoonState } from './moonState';

/** A thinner crescent than this does not wash out the Milky Way. */
const MIN_INTERFERING_ILLUMINATION = 0.15;
const MIN_MOONLESS_DURATION_MS = 30 * MINUTE_MS;

/** How the Moon affects an observing window. `moonlessWindow` is the longest part that it does not spoil. */
export type Moonlight = { illumination: number } & (
  | { interference: 'faint' | 'belowHorizon' | 'untilMoonset' | 'fromMoonrise'; moonlessWindow: Interval }
  | { interference: 'throughout'; moonlessWindow: null }
);

/** The bounds of `window` are whole minutes. */
export function assessMoonlight(coordinates: Coordinates, window: Interval): Moonlight {
  const { illumination } = getMoonState(getMidpoint(window));
  if (illumination < MIN_INTERFERING_ILLUMINATION) {
    return { illumination, interference: 'faint', moonlessWindow: window };
  }
  const profile = createMoonLimbProfile(coordinates, window);
  const moonlessWindow = findLongestInterval(
    findIntervalsBelow(profile, MOONRISE_LIMB_ELEVATION_DEG).map(roundInterval),
  );
  if (moonlessWindow && getDurationMs(moonlessWindow) === getDurationMs(window)) {
    return { illumination, interference: 'belowHorizon', moonlessWindow };
  }
  if (!moonlessWindow || getDurationMs(moonlessWindow) < MIN_MOONLESS_DURATION_MS) {
    return { illumination, interference: 'throughout', moonlessWindow: null };
  }
  const interference = moonlessWindow.start > window.start ? 'untilMoonset' : 'fromMoonrise';
  return { illumination, interference, moonlessWindow };
}
