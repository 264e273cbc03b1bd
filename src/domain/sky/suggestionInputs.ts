import type { AssistantInputs } from '@/types/assistant';

import { createDefaultInputs } from '../exposure/subjectDefaults';
import { getMoonState } from './moonState';
import type { Suggestion } from './suggestion';

/** Halfway between the light table's entries for a low sun and for sunset. */
const MIN_LOW_SUN_ELEVATION_DEG = 3;

export const NIGHT_SKY_INPUTS: AssistantInputs = { ...createDefaultInputs('nightSky'), support: 'tripod' };

/**
 * Returns the assistant inputs for `suggestion`. Under the sun they hold both the conditions, which Pro uses, and
 * the nearest entry of the light table, which the free tier uses.
 */
export function createSuggestionInputs(suggestion: Suggestion): AssistantInputs {
  const { opportunity, skyCondition, shootTime, sunElevationDeg, weather } = suggestion;
  const conditions = { isOutsideNow: true, sunElevationDeg, weather: weather ?? undefined };
  const goldenDetail = sunElevationDeg >= MIN_LOW_SUN_ELEVATION_DEG ? 'lowSun' : 'sunset';
  const isSunHidden = skyCondition === 'overcast' || skyCondition === 'fog' || skyCondition === 'wet';

  switch (opportunity.type) {
    case 'meteorShower':
    case 'milkyWay':
      return NIGHT_SKY_INPUTS;
    case 'fullMoonrise':
      return {
        ...createDefaultInputs('moon'),
        support: 'tripod',
        moonIllumination: getMoonState(shootTime).illumination,
      };
    case 'golden':
      return {
        ...createDefaultInputs('landscape'),
        ...conditions,
        lightDetail: goldenDetail,
        support: 'tripod',
      };
    case 'blue':
      return {
        ...createDefaultInputs('architecture'),
        ...conditions,
        lightDetail: 'blueHour',
        support: 'tripod',
      };
    case 'day':
      return {
        ...createDefaultInputs(skyCondition === 'overcast' ? 'portrait' : 'street'),
        ...conditions,
        light: isSunHidden ? 'overcast' : 'sun',
      };
    case 'twilight':
    case 'night':
      return { ...createDefaultInputs('street'), light: 'night', lightDetail: 'litStreet' };
  }
}
