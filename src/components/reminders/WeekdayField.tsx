import { useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/constants/layout';
import { WEEKDAYS_FROM_MONDAY } from '@/domain/reminders/describeReminder';
import { formatWeekday } from '@/domain/time/formatDate';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';
import { FieldFrame } from '../ui/FieldFrame';
import { Touchable } from '../ui/Touchable';

const SINGLE_LINE_MIN_WIDTH = 7 * MIN_TOUCH_SIZE + 6 * spacing.xs + 2 * SCREEN_MARGIN;

interface WeekdayFieldProps {
  /** 0 is Sunday. */
  value: readonly number[];
  onChange(weekdays: number[]): void;
  error?: string;
}

export function WeekdayField({ value, onChange, error }: WeekdayFieldProps) {
  const styles = useStyles();
  const fitsOneLine = useWindowDimensions().width >= SINGLE_LINE_MIN_WIDTH;
  return (
    <FieldFrame label={t('reminders.weekdays.label')} error={error}>
      <View style={styles.row}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'long')}
              aria-checked={isSelected}
              onPress={() =>
                onChange(isSelected ? value.filter((other) => other !== weekday) : [...value, weekday].sort())
              }
              style={[
                styles.day,
                fitsOneLine ? styles.seventhWidth : styles.quarterWidth,
                isSelected && styles.selectedDay,
              ]}
            >
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'background' : 'text'}
                maxFontSizeMultiplier={1.2}
              >
                {formatWeekday(weekday)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  day: {
    height: MIN_TOUCH_SIZE + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  seventhWidth: { flex: 1 },
  quarterWidth: { width: '23.8%' },
  selectedDay: { backgroundColor: colors.text },
}));
