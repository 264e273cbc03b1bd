import type { AssistantInputs } from '@/types/assistant';

import { createDefaultInputs } from '../exposure/subjectDefaults';
import { getMoonState } from './moonState';
import type { Suggestion } from './suggestion';

/** Returns assistant inputs that need no Pro dimension, so that every user gets the settings on the card. */
export function createSuggestionInputs({
  opportunity,
  skyCondition,
  shootTime,
}: Suggestion): AssistantInputs {
  const isSunHidden = skyCondition === 'overcast' || skyCondition === 'fog' || skyCondition === 'wet';
  switch (opportunity.type) {
    case 'meteorShower':
    case 'milkyWay':
      return { ...createDefaultInputs('nightSky'), support: 'tripod' };
    case 'fullMoonrise':
      return {
        ...createDefaultInputs('moon'),
        support: 'tripod',
        moonIllumination: getMoonState(shootTime).illumination,
      };
    case 'golden':
      return isSunHidden
        ? { ...createDefaultInputs('landscape'), light: 'overcast', lightDetail: 'heavyOvercast' }
        : { ...createDefaultInputs('landscape'), light: 'sun', lightDetail: 'sunset' };
    case 'blue':
      return {
        ...createDefaultInputs('architecture'),
        light: 'sun',
        lightDetail: 'blueHour',
        support: 'tripod',
      };
    case 'day':
      return {
        ...createDefaultInputs(skyCondition === 'overcast' ? 'portrait' : 'street'),
        light: isSunHidden ? 'overcast' : 'sun',
      };
    case 'twilight':
    case 'night':
      return { ...createDefaultInputs('street'), light: 'night', lightDetail: 'litStreet' };
  }
}
