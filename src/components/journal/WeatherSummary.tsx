import { StyleSheet, View } from 'react-native';

import { formatDistance, formatSpeed, formatTemperature } from '@/domain/units/formatUnits';
import { getWeatherCondition } from '@/domain/weather/getWeatherCondition';
import { useWeatherUnits } from '@/hooks/journal/useNewSession';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import type { WeatherSnapshot } from '@/types/weather';

import { AppText } from '../ui/AppText';
import { WeatherIcon } from '../weather/WeatherIcon';

/** The content of a card. It leaves out the readings that `weather` lacks. */
export function WeatherSummary({ weather, isSunUp }: { weather: WeatherSnapshot; isSunUp: boolean }) {
  const { temperatureUnit, distanceUnit } = useWeatherUnits();
  const { code, tempC, cloudCoverPct, precipProbPct, windKmh, visibilityKm } = weather;
  const condition = getWeatherCondition(code);
  const headline = [
    tempC !== null && formatTemperature(tempC, temperatureUnit),
    condition && t(`weather.condition.${condition}`),
  ]
    .filter(Boolean)
    .join(' · ');
  const readings = [
    { name: 'cloudCover', text: cloudCoverPct !== null && `${Math.round(cloudCoverPct)}%` },
    { name: 'precipitation', text: precipProbPct !== null && `${Math.round(precipProbPct)}%` },
    { name: 'wind', text: windKmh !== null && formatSpeed(windKmh, distanceUnit) },
    { name: 'visibility', text: visibilityKm !== null && formatDistance(visibilityKm, distanceUnit) },
  ] as const;

  function renderReading({ name, text }: (typeof readings)[number]) {
    if (!text) return null;
    return (
      <View key={name} accessible style={styles.reading}>
        <AppText variant="secondary">{t(`journal.weather.${name}`)}</AppText>
        <AppText variant="bodyStrong">{text}</AppText>
      </View>
    );
  }

  return (
    <>
      {headline !== '' && (
        <View style={styles.headline}>
          {condition && <WeatherIcon code={code} isSunUp={isSunUp} size={28} />}
          <AppText variant="subheading" style={styles.headlineText}>
            {headline}
          </AppText>
        </View>
      )}
      <View style={styles.readings}>{readings.map(renderReading)}</View>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headlineText: { flex: 1 },
  readings: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  reading: { width: '50%' },
});
