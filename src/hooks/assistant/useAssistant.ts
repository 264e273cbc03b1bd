import { useMemo } from 'react';

import { resolveInputs } from '@/domain/exposure/assistantDraft';
import { computeAdvice } from '@/domain/exposure/computeAdvice';
import { getMoonState } from '@/domain/sky/moonState';
import { getSunPosition } from '@/domain/sky/skyPosition';
import { findWeatherAt } from '@/domain/weather/findWeatherAt';
import { getAssistantStore } from '@/store/assistantStore';

import { useActiveLocation } from '../locations/useActiveLocation';
import { useForecast } from '../locations/useForecast';
import { useCurrentTime } from '../useCurrentTime';
import { usePreference } from '../usePreferences';
import { useIsPro } from '../usePro';
import { useAppStore } from '../useServices';
import { useSuggestedStyle } from './useAdviceHistory';
import { useAssistantGear } from './useAssistantGear';

/** Returns the sun's elevation, the weather and the Moon's phase at the active location, each minute. */
function useLiveSky(isPro: boolean) {
  const now = useCurrentTime();
  const { location } = useActiveLocation();
  const { hours } = useForecast(isPro ? location : null);
  return useMemo(
    () => ({
      now,
      location,
      moonIllumination: getMoonState(now).illumination,
      conditions: location
        ? {
            sunElevationDeg: getSunPosition(location, now).elevationDeg,
            weather: findWeatherAt(hours, now) ?? undefined,
          }
        : {},
    }),
    [hours, location, now],
  );
}

/** Returns the assistant's draft and actions, the complete inputs that the draft gives now, and their advice. */
export function useAssistant() {
  const state = useAppStore(getAssistantStore, (currentState) => currentState);
  const { draft } = state;
  const isPro = useIsPro();
  const gear = useAssistantGear();
  const liveSky = useLiveSky(isPro);
  const suggestedStyle = useSuggestedStyle(draft.subject);
  const distanceUnit = usePreference('distanceUnit');

  const { inputs, advice } = useMemo(() => {
    const { body, lens, support, ownedNdStops } = gear;
    const resolvedInputs = resolveInputs(draft, {
      isPro,
      support,
      suggestedStyle,
      bodyId: body?.id,
      lensId: lens?.id,
      moonIllumination: liveSky.moonIllumination,
      liveConditions: liveSky.conditions,
    });
    const result = computeAdvice({ ...resolvedInputs, body, lens, ownedNdStops, distanceUnit });
    return { inputs: { ...resolvedInputs, focalMm: result.focalMm }, advice: result };
  }, [distanceUnit, draft, gear, isPro, liveSky, suggestedStyle]);

  return { ...state, inputs, advice, gear, liveSky, suggestedStyle, isPro };
}

export type Assistant = ReturnType<typeof useAssistant>;
