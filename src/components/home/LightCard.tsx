import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { Sky } from '@/hooks/useSky';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { getSkyPalette } from '@/theme/skyGradient';
import { useTheme } from '@/theme/ThemeContext';

import {
  describeLightFootnote,
  describeLightRows,
  type LightCell,
  type LightRow,
} from './describeLightTable';

/** Below this window width, divided by the font scale, each row's name moves above its times. */
const MIN_THREE_COLUMN_WIDTHS = { clock24Hour: 350, clock12Hour: 420 };

const DOT_COLORS = { blue: 'blueHour', golden: 'goldenHour', sun: 'sunrise', night: 'darkness' } as const;

function formatCell({ text, notes }: LightCell): string {
  return [text, ...notes].join(', ');
}

function TimeCell({ cell, isUpcoming }: { cell: LightCell; isUpcoming: boolean }) {
  return (
    <View style={styles.cell}>
      <AppText
        variant={isUpcoming ? 'calloutStrong' : 'callout'}
        color={isUpcoming ? 'text' : 'textSecondary'}
        align="right"
      >
        {cell.text}
      </AppText>
      {cell.notes.map((note) => (
        <AppText key={note} variant="caption" align="right">
          {note}
        </AppText>
      ))}
    </View>
  );
}

/** Blue hour, golden hour, sun and darkness, by morning and evening. Today's past times are dimmed. */
export function LightCard({ sky: { location, day, now, isToday } }: { sky: Sky }) {
  const palette = getSkyPalette(useTheme());
  const timeFormat = useTimeFormat(location.timeZone);
  const { width, fontScale } = useWindowDimensions();
  const minWidth = MIN_THREE_COLUMN_WIDTHS[timeFormat.uses24HourClock ? 'clock24Hour' : 'clock12Hour'];
  const nameStyle = width / fontScale < minWidth ? styles.stackedName : styles.inlineName;
  const footnote = describeLightFootnote(day.sun);
  const isUpcoming = ({ endTime }: LightCell) => endTime !== null && (!isToday || endTime > now);

  function renderRow({ type, name, morning, evening }: LightRow) {
    const label = t('home.light.rowLabel', {
      name,
      morning: formatCell(morning),
      evening: formatCell(evening),
    });
    return (
      <View key={type} accessible aria-label={label} style={[styles.row, styles.dataRow]}>
        <View style={[styles.name, nameStyle]}>
          <View style={[styles.dot, { backgroundColor: palette[DOT_COLORS[type]] }]} />
          <AppText variant="calloutStrong">{name}</AppText>
        </View>
        <TimeCell cell={morning} isUpcoming={isUpcoming(morning)} />
        <TimeCell cell={evening} isUpcoming={isUpcoming(evening)} />
      </View>
    );
  }

  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="label" role="heading" style={nameStyle}>
          {t('home.light.title')}
        </AppText>
        <AppText variant="label" align="right" style={styles.cell}>
          {t('home.light.morning')}
        </AppText>
        <AppText variant="label" align="right" style={styles.cell}>
          {t('home.light.evening')}
        </AppText>
      </View>
      {describeLightRows(day.sun, timeFormat).map(renderRow)}
      {footnote !== null && <AppText variant="secondary">{footnote}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  dataRow: { paddingTop: 6 },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inlineName: { width: '34%' },
  stackedName: { width: '100%' },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  cell: { flex: 1 },
});
