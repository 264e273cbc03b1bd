import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { HOUR_MS } from '@/domain/time/durations';
import { formatHour, formatTime } from '@/domain/time/formatTime';
import { containsTime } from '@/domain/time/interval';
import { getLocalDateTime } from '@/domain/time/timeZone';
import type { ForecastStripHour } from '@/domain/weather/createForecastStrip';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { ForecastHourCell } from './ForecastHourCell';
import { ForecastHourDetails } from './ForecastHourDetails';

interface ForecastStripProps {
  hours: readonly ForecastStripHour[];
  timeZone: string;
  now: number;
}

/** The scrolling hours. Tapping one shows its rain, wind and visibility. */
export function ForecastStrip({ hours, timeZone, now }: ForecastStripProps) {
  const timeFormat = useTimeFormat(timeZone);
  const [selectedTime, setSelectedTime] = useState<number | null>(null);
  const toggleHour = useCallback(
    (time: number) => setSelectedTime((current) => (current === time ? null : time)),
    [],
  );
  const selectedSnapshot = hours.find(({ snapshot }) => snapshot.time === selectedTime)?.snapshot;

  function formatTimeLabel(time: number): string {
    if (containsTime({ start: time, end: time + HOUR_MS }, now)) return t('weather.now');
    // Snapshots are on UTC hours, which are not whole local hours in a zone such as Asia/Kathmandu.
    return getLocalDateTime(time, timeZone).minute === 0
      ? formatHour(time, timeFormat)
      : formatTime(time, timeFormat);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.hours}
      >
        {hours.map((hour) => (
          <ForecastHourCell
            key={hour.snapshot.time}
            hour={hour}
            timeLabel={formatTimeLabel(hour.snapshot.time)}
            isSelected={hour.snapshot.time === selectedTime}
            onPress={toggleHour}
          />
        ))}
      </ScrollView>
      {selectedSnapshot && (
        <ForecastHourDetails
          snapshot={selectedSnapshot}
          timeText={formatTime(selectedSnapshot.time, timeFormat)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  hours: { paddingHorizontal: spacing.md, gap: spacing.xxs },
});
