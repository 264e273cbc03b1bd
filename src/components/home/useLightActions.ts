import { openNewReminder } from '@/components/reminders/openNewReminder';
import { createLightSuggestion, type PlannedLight } from '@/domain/sky/suggestion';
import { createSuggestionInputs } from '@/domain/sky/suggestionInputs';
import { getWeekday } from '@/domain/time/calendarDate';
import { useDialogs } from '@/hooks/useDialogs';
import { useForecast } from '@/hooks/locations/useForecast';
import { useOpenAssistant } from '@/hooks/assistant/useOpenAssistant';
import { useIsPro } from '@/hooks/usePro';
import type { Sky } from '@/hooks/home/useSky';
import { usePlanShot } from '@/hooks/home/useSuggestion';
import { t } from '@/i18n';

import { describeShotPlan } from './describeSuggestion';

/** Returns a function that offers the settings or a reminder for a golden or blue hour of Home's date. */
export function useLightActions({ location, day, date, isToday }: Sky) {
  const dialogs = useDialogs();
  const { hours } = useForecast(location);
  const planShot = usePlanShot();
  const openAssistant = useOpenAssistant();
  const isPro = useIsPro();

  return async ({ phase, edge }: PlannedLight) => {
    const suggestion = createLightSuggestion({ phase, edge }, day.sun, { location, hours });
    const plan = planShot(createSuggestionInputs(suggestion));
    const action = await dialogs.choose<'settings' | 'reminder'>({
      title: t(`reminders.light.${phase}.${edge}`),
      choices: [
        {
          value: 'settings',
          icon: 'aperture-outline',
          label: t('home.light.getSettings'),
          description: describeShotPlan(plan),
        },
        {
          value: 'reminder',
          icon: isPro ? 'notifications-outline' : 'lock-closed',
          label: t('home.light.remindMe'),
        },
      ],
    });
    if (action === 'settings') openAssistant(plan.inputs, 'result');
    if (action === 'reminder')
      openNewReminder({ phase, edge, weekday: isToday ? undefined : getWeekday(date) });
  };
}
