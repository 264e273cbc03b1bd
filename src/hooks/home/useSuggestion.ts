import { useCallback, useMemo } from 'react';

import { createDraft, resolveInputs } from '@/domain/exposure/assistantDraft';
import { computeAdvice } from '@/domain/exposure/computeAdvice';
import { findBestGear } from '@/domain/gear/findBestGear';
import { listOpportunities } from '@/domain/sky/opportunities';
import { choosePlannedSuggestion, chooseSuggestion } from '@/domain/sky/suggestion';
import { createSuggestionInputs } from '@/domain/sky/suggestionInputs';
import type { AssistantInputs } from '@/types/assistant';
import type { GearItem } from '@/types/gear';
import type { CameraSettings } from '@/types/sheet';

import { useAssistantGear } from '../assistant/useAssistantGear';
import { useForecast } from '../locations/useForecast';
import { useIsPro } from '../usePro';
import type { Sky } from './useSky';

export interface ShotPlan {
  /** Includes the ids of the chosen body and lens. */
  inputs: AssistantInputs;
  settings: CameraSettings;
  /** The lens, else the body. */
  gear: GearItem | undefined;
}

/** Returns a function that completes `sceneInputs` with the best owned gear, and computes its settings. */
export function usePlanShot(): (sceneInputs: AssistantInputs) => ShotPlan {
  const assistantGear = useAssistantGear();
  const isPro = useIsPro();
  return useCallback(
    (sceneInputs) => {
      const { body, lens } = findBestGear(assistantGear, sceneInputs.subject);
      const inputs = { ...sceneInputs, bodyId: body?.id, lensId: lens?.id };
      // The assistant resolves its inputs in the same way, so Home and the result agree.
      const resolvedInputs = resolveInputs(createDraft(inputs), {
        ...inputs,
        isPro,
        liveConditions: {},
        suggestedStyle: inputs.style,
      });
      const { ownedNdStops } = assistantGear;
      const { settings } = computeAdvice({ ...resolvedInputs, body, lens, ownedNdStops });
      return { inputs, settings, gear: lens ?? body };
    },
    [assistantGear, isPro],
  );
}

/** Returns the best opportunity of the next 24 hours, or of a planned date, with settings for the user's gear. */
export function useSuggestion({ location, day, night, now, isToday }: Sky) {
  const { hours } = useForecast(location);
  const planShot = usePlanShot();
  const opportunities = useMemo(() => listOpportunities(day, night), [day, night]);

  return useMemo(() => {
    const suggestion = isToday
      ? chooseSuggestion(opportunities, { location, hours }, now)
      : choosePlannedSuggestion(opportunities, { location, hours }, day.sun);
    return suggestion && { suggestion, ...planShot(createSuggestionInputs(suggestion)) };
  }, [day, hours, isToday, location, now, opportunities, planShot]);
}
