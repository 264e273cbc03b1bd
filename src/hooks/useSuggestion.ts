import { useMemo } from 'react';

import { createDraft, resolveInputs } from '@/domain/exposure/assistantDraft';
import { computeAdvice } from '@/domain/exposure/computeAdvice';
import { rankLenses } from '@/domain/gear/rankLenses';
import { listOpportunities } from '@/domain/sky/opportunities';
import { choosePlannedSuggestion, chooseSuggestion } from '@/domain/sky/suggestion';
import { createSuggestionInputs } from '@/domain/sky/suggestionInputs';

import { useAssistantGear } from './useAssistantGear';
import { useForecast } from './useForecast';
import { useIsPro } from './usePro';
import type { Sky } from './useSky';

/** Returns the best opportunity of the next 24 hours, or of a planned date, with settings for the user's gear. */
export function useSuggestion({ location, day, night, now, isToday }: Sky) {
  const { hours } = useForecast(location);
  const { body, lenses, ownedNdStops } = useAssistantGear();
  const isPro = useIsPro();
  const opportunities = useMemo(() => listOpportunities(day, night), [day, night]);

  return useMemo(() => {
    const suggestion = isToday
      ? chooseSuggestion(opportunities, { location, hours }, now)
      : choosePlannedSuggestion(opportunities, { location, hours }, day.sun);
    if (!suggestion) return null;
    const sceneInputs = createSuggestionInputs(suggestion);
    const { ranking } = rankLenses(lenses, { subject: sceneInputs.subject, framing: 'medium', body });
    // A fixed-lens body ranks as its own lens.
    const lens = ranking.find((entry) => entry.isMountable && entry.lens !== body)?.lens;
    const inputs = { ...sceneInputs, bodyId: body?.id, lensId: lens?.id };
    // The assistant resolves its inputs in the same way, so the card and the result agree.
    const resolvedInputs = resolveInputs(createDraft(inputs), {
      ...inputs,
      isPro,
      liveConditions: {},
      suggestedStyle: inputs.style,
    });
    const { settings } = computeAdvice({ ...resolvedInputs, body, lens, ownedNdStops });
    return { suggestion, inputs, settings, gear: lens ?? body };
  }, [body, day, hours, isPro, isToday, lenses, location, now, opportunities, ownedNdStops]);
}
