import { View } from 'react-native';

import { formatDistance, formatSpeed } from '@/domain/units/formatUnits';
import { getWeatherCondition } from '@/domain/weather/getWeatherCondition';
import { usePreference } from '@/hooks/usePreferences';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';
import type { WeatherSnapshot } from '@/types/weather';

import { AppText } from '../ui/AppText';

export function ForecastHourDetails({ snapshot, timeText }: { snapshot: WeatherSnapshot; timeText: string }) {
  const styles = useStyles();
  const distanceUnit = usePreference('distanceUnit');
  const { code, precipProbPct, windKmh, visibilityKm } = snapshot;
  const condition = getWeatherCondition(code);
  const details = [
    { name: 'precipitation', text: precipProbPct === null ? null : `${Math.round(precipProbPct)}%` },
    { name: 'wind', text: windKmh === null ? null : formatSpeed(windKmh, distanceUnit) },
    { name: 'visibility', text: visibilityKm === null ? null : formatDistance(visibilityKm, distanceUnit) },
  ] as const;

  return (
    <View style={styles.panel}>
      <AppText variant="calloutStrong">
        {condition ? `${timeText} · ${t(`weather.condition.${condition}`)}` : timeText}
      </AppText>
      <View style={styles.row}>
        {details.map(({ name, text }) => (
          <View key={name} accessible style={styles.detail}>
            <AppText variant="secondary">{t(`weather.detail.${name}`)}</AppText>
            <AppText variant="bodyStrong">{text ?? t('common.missingValue')}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.fill },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, columnGap: spacing.lg },
  detail: { flexGrow: 1 },
}));
