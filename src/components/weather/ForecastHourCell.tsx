import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { formatDegrees } from '@/domain/units/formatUnits';
import type { ForecastStripHour } from '@/domain/weather/createForecastStrip';
import { getWeatherCondition } from '@/domain/weather/getWeatherCondition';
import { usePreference } from '@/hooks/usePreferences';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { WeatherIcon } from './WeatherIcon';

interface ForecastHourCellProps {
  hour: ForecastStripHour;
  timeLabel: string;
  isSelected: boolean;
  onPress(time: number): void;
}

/** A plain `Pressable`, because 24 animated ones would slow Home's first render. */
export const ForecastHourCell = memo(function ForecastHourCell({
  hour,
  timeLabel,
  isSelected,
  onPress,
}: ForecastHourCellProps) {
  const styles = useStyles();
  const temperatureUnit = usePreference('temperatureUnit');
  const { time, tempC, cloudCoverPct, code } = hour.snapshot;
  const condition = getWeatherCondition(code);
  const temperature = tempC === null ? null : formatDegrees(tempC, temperatureUnit);
  const cloudCover = cloudCoverPct === null ? null : `${Math.round(cloudCoverPct)}%`;
  const accessibilityLabel = [
    timeLabel,
    condition && t(`weather.condition.${condition}`),
    temperature,
    cloudCover && t('weather.hourCloud', { cloudCover }),
    hour.hasGoldenLight && t('weather.goldenLight'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-expanded={isSelected}
      onPress={() => onPress(time)}
      style={({ pressed }) => [
        styles.cell,
        hour.hasGoldenLight && styles.golden,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <AppText variant="secondary">{timeLabel}</AppText>
      <WeatherIcon code={code} isSunUp={hour.isSunUp} />
      <AppText variant="bodyStrong">{temperature ?? t('common.missingValue')}</AppText>
      <View style={styles.cloudCover}>
        <Icon name="cloud" size={10} color="textSecondary" />
        <AppText variant="caption">{cloudCover ?? t('common.missingValue')}</AppText>
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: {
    minWidth: 50,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  golden: { backgroundColor: colors.accentSurface },
  selected: { borderColor: colors.accentText },
  pressed: { opacity: 0.7 },
  cloudCover: { flexDirection: 'row', alignItems: 'center', gap: 3 },
}));
