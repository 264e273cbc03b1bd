import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { getMoonState } from '@/domain/sky/moonState';
import {
  addCalendarDays,
  countCalendarDays,
  getWeekday,
  type CalendarDate,
} from '@/domain/time/calendarDate';
import { formatDate, formatMonthYear, formatWeekday } from '@/domain/time/formatDate';
import { getDayBounds } from '@/domain/time/timeZone';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { MAX_FONT_SCALE } from '@/theme/typography';
import type { GeoLocation } from '@/types/location';

import { MoonPhase } from './MoonPhase';

const WEEK_DAY_COUNT = 7;

interface WeekDayProps {
  location: GeoLocation;
  date: CalendarDate;
  isSelected: boolean;
  onSelect(date: CalendarDate): void;
}

function WeekDay({ location, date, isSelected, onSelect }: WeekDayProps) {
  const { colors } = useTheme();
  const { phaseDeg } = getMoonState(getDayBounds(date, location.timeZone).end);
  return (
    <Touchable
      aria-label={formatDate(date, 'full')}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && { backgroundColor: colors.fill, borderColor: colors.text }]}
    >
      <AppText variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE.heading}>
        {formatWeekday(getWeekday(date))}
      </AppText>
      <AppText variant="subheading">{formatDate(date, 'day')}</AppText>
      <MoonPhase phaseDeg={phaseDeg} lat={location.lat} size={14} />
    </Touchable>
  );
}

interface WeekStripProps {
  location: GeoLocation;
  date: CalendarDate;
  today: CalendarDate;
  onSelect(date: CalendarDate): void;
  onOpenPicker(): void;
}

/** The week that contains `date`, with each night's Moon. Weeks are counted from `today`. */
export const WeekStrip = memo(function WeekStrip({
  location,
  date,
  today,
  onSelect,
  onOpenPicker,
}: WeekStripProps) {
  const weekIndex = Math.floor(countCalendarDays(today, date) / WEEK_DAY_COUNT);
  const dates = Array.from({ length: WEEK_DAY_COUNT }, (_, dayIndex) =>
    addCalendarDays(today, weekIndex * WEEK_DAY_COUNT + dayIndex),
  );
  return (
    <View style={styles.strip}>
      <View style={styles.days}>
        {dates.map((weekDate) => (
          <WeekDay
            key={weekDate}
            location={location}
            date={weekDate}
            isSelected={weekDate === date}
            onSelect={onSelect}
          />
        ))}
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label={t('home.dates.previousWeek')}
          variant="plain"
          onPress={() => onSelect(addCalendarDays(date, -WEEK_DAY_COUNT))}
        />
        <View style={styles.shortcuts}>
          <Button
            label={formatMonthYear(date, 'short')}
            accessibilityLabel={t('home.dates.pickDate')}
            icon="calendar-outline"
            size="small"
            variant="plain"
            onPress={onOpenPicker}
          />
          {date !== today && (
            <Button
              label={t('home.dates.today')}
              size="small"
              variant="plain"
              onPress={() => onSelect(today)}
            />
          )}
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('home.dates.nextWeek')}
          variant="plain"
          onPress={() => onSelect(addCalendarDays(date, WEEK_DAY_COUNT))}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Wider than the screen margin allows, so that seven days are 44 points each on a 320-point screen.
  strip: { marginHorizontal: -10, marginTop: -spacing.xs, marginBottom: -spacing.sm },
  days: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.md,
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
  shortcuts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
