import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { CalendarDate } from '@/domain/time/calendarDate';
import { formatDate } from '@/domain/time/formatDate';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { MAX_FONT_SCALE } from '@/theme/typography';

interface SkyHeaderProps {
  locationLabel: string;
  isDeviceLocation: boolean;
  date: CalendarDate;
  isWeekStripOpen: boolean;
  onToggleWeekStrip(): void;
}

export function SkyHeader({
  locationLabel,
  isDeviceLocation,
  date,
  isWeekStripOpen,
  onToggleWeekStrip,
}: SkyHeaderProps) {
  const fillStyle = { backgroundColor: useTheme().colors.fill };
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('home.changeLocation', { label: locationLabel })}
        onPress={() => router.navigate('/locations')}
        style={[styles.pill, styles.shrinkable, fillStyle]}
      >
        <Icon name={isDeviceLocation ? 'navigate' : 'location'} size={15} />
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.shrinkable}>
          {locationLabel}
        </AppText>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      <Touchable
        aria-label={t('home.changeDate', { date: formatDate(date, 'full') })}
        aria-expanded={isWeekStripOpen}
        onPress={onToggleWeekStrip}
        style={[styles.pill, fillStyle]}
      >
        <Icon name={isWeekStripOpen ? 'chevron-up' : 'calendar-outline'} size={16} />
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE.heading}>
          {formatDate(date, 'weekdayDayMonth')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  shrinkable: { flexShrink: 1 },
});
