import { useMemo } from 'react';

import { computeAdvice } from '@/domain/exposure/computeAdvice';
import { chooseSuggestionLens } from '@/domain/sky/chooseSuggestionLens';
import { listOpportunities } from '@/domain/sky/opportunities';
import { choosePlannedSuggestion, chooseSuggestion } from '@/domain/sky/suggestion';
import { createSuggestionInputs } from '@/domain/sky/suggestionInputs';

import { useAssistantGear } from './useAssistantGear';
import { useForecast } from './useForecast';
import type { Sky } from './useSky';

/** Returns the best opportunity of the next 24 hours, or of a planned date, with settings for the user's gear. */
export function useSuggestion({ location, day, night, now, isToday }: Sky) {
  const { hours } = useForecast(location);
  const { body, lenses, ownedNdStops } = useAssistantGear();
  const opportunities = useMemo(() => listOpportunities(day, night), [day, night]);

  return useMemo(() => {
    const suggestion = isToday
      ? chooseSuggestion(opportunities, hours, now)
      : choosePlannedSuggestion(opportunities, hours, day.sun);
    if (!suggestion) return null;
    const sceneInputs = createSuggestionInputs(suggestion);
    const lens = chooseSuggestionLens(lenses, body, sceneInputs.subject);
    const inputs = { ...sceneInputs, bodyId: body?.id, lensId: lens?.id };
    const { settings } = computeAdvice({ ...inputs, body, lens, ownedNdStops });
    return { suggestion, inputs, settings, gear: lens ?? body };
  }, [body, day, hours, isToday, lenses, now, opportunities, ownedNdStops]);
}
