import { useMemo } from 'react';

import { HOUR_MS } from '@/domain/time/durations';
import { createForecastStrip } from '@/domain/weather/createForecastStrip';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useForecast } from '@/hooks/locations/useForecast';
import { t } from '@/i18n';
import type { GeoLocation } from '@/types/location';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ForecastNotice } from './ForecastNotice';
import { ForecastStrip } from './ForecastStrip';

interface ForecastCardProps {
  location: GeoLocation;
  /** The start of a day other than today. Without it, the card shows the next 24 hours. */
  startTime?: number;
}

/** 24 hours of forecast, or the reason why there are none. */
export function ForecastCard({ location, startTime }: ForecastCardProps) {
  const forecast = useForecast(location);
  const now = useCurrentTime();
  const stripStartTime = startTime ?? Math.floor(now / HOUR_MS) * HOUR_MS;
  const hours = useMemo(
    () => createForecastStrip(forecast.hours, location, stripStartTime),
    [forecast.hours, location, stripStartTime],
  );
  const label = t(startTime === undefined ? 'weather.next24Hours' : 'weather.dayForecast');

  if (hours.length === 0) {
    return (
      <Card label={label}>
        <ForecastNotice forecast={forecast} isPast={startTime !== undefined && startTime < now} />
      </Card>
    );
  }

  const age = forecast.ageHours !== null && (
    <AppText
      variant={forecast.isStale ? 'secondaryStrong' : 'secondary'}
      color={forecast.isStale ? 'accentText' : undefined}
    >
      {t('weather.age', { count: forecast.ageHours })}
    </AppText>
  );
  const warnings = [
    forecast.isOnline && forecast.failure && t(`weather.failure.${forecast.failure}`),
    forecast.isStale && t('weather.stale'),
  ].filter(Boolean);
  return (
    <Card label={label} accessory={age}>
      <ForecastStrip key={startTime} hours={hours} timeZone={location.timeZone} now={now} />
      {warnings.length > 0 && <AppText variant="secondary">{warnings.join(' ')}</AppText>}
      <AppText variant="caption">{t('weather.credit')}</AppText>
    </Card>
  );
}
