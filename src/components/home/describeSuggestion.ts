import { formatExposureSummary } from '@/domain/exposure/formatExposure';
import { formatGearShortName } from '@/domain/gear/gearNames';
import type { Suggestion } from '@/domain/sky/suggestion';
import { formatTime, type TimeFormat } from '@/domain/time/formatTime';
import { containsTime } from '@/domain/time/interval';
import type { ShotPlan } from '@/hooks/home/useSuggestion';
import { t } from '@/i18n';
import type { Subject } from '@/types/assistant';

/** Formats a plan as "With your 24–70: 1/80 · f/8 · ISO 100". */
export function describeShotPlan({ settings: cameraSettings, gear }: ShotPlan): string {
  // No-break spaces keep the three values on one line.
  const settings = formatExposureSummary(cameraSettings).replace(/ /g, '\u00a0');
  return gear
    ? t('home.suggestion.withGear', { gear: formatGearShortName(gear), settings })
    : t('home.suggestion.withoutGear', { settings });
}

/** Formats a suggestion as "Golden hour at 20:41, clear sky: landscape". An unknown sky is left out. */
export function describeSuggestion(
  { opportunity, skyCondition }: Suggestion,
  subject: Subject,
  now: number,
  timeFormat: TimeFormat,
): string {
  const name =
    opportunity.type === 'meteorShower'
      ? t(`home.meteors.name.${opportunity.showerCode}`)
      : t(`home.suggestion.name.${opportunity.type}`);
  const event = containsTime(opportunity, now)
    ? t('home.suggestion.eventNow', { name })
    : t('home.suggestion.eventAt', { name, time: formatTime(opportunity.start, timeFormat) });
  const eventWithSky =
    skyCondition === 'unknown'
      ? event
      : t('home.suggestion.withSky', { event, sky: t(`home.suggestion.sky.${skyCondition}`) });
  // The name of a night-sky event is its subject already.
  if (subject === 'moon' || subject === 'nightSky') return eventWithSky;
  return t('home.suggestion.withSubject', {
    event: eventWithSky,
    subject: t(`exposure.subject.${subject}`).toLowerCase(),
  });
}
