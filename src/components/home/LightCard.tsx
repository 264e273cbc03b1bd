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
const MIN_THREE_COLUMN_WIDTH = 350;
const DOT_SIZE = 10;

const DOT_COLORS = { blue: 'blueHour', golden: 'goldenHour', sun: 'sunrise', night: 'darkness' } as const;

function formatCell({ text, notes }: LightCell): string {
  return [text, ...notes].join(', ');
}

/** Blue hour, golden hour, sun and darkness, by morning and evening. Today's past times are dimmed. */
export function LightCard({ sky: { location, day, now, isToday } }: { sky: Sky }) {
  const palette = getSkyPalette(useTheme());
  const timeFormat = useTimeFormat(location.timeZone);
  const { width, fontScale } = useWindowDimensions();
  const layout = width / fontScale < MIN_THREE_COLUMN_WIDTH ? stackedLayout : columnLayout;
  const footnote = describeLightFootnote(day.sun);

  function renderCell({ text, notes, endTime }: LightCell) {
    const isUpcoming = endTime !== null && (!isToday || endTime > now);
    return (
      <View style={styles.cell}>
        <AppText
          variant={isUpcoming ? 'calloutStrong' : 'callout'}
          color={isUpcoming ? 'text' : 'textSecondary'}
          style={layout.cellText}
        >
          {text}
        </AppText>
        {notes.map((note) => (
          <AppText key={note} variant="caption" style={layout.cellText}>
            {note}
          </AppText>
        ))}
      </View>
    );
  }

  function renderRow({ type, name, morning, evening }: LightRow) {
    const label = t('home.light.rowLabel', {
      name,
      morning: formatCell(morning),
      evening: formatCell(evening),
    });
    return (
      <View key={type} accessible aria-label={label} style={[layout.row, styles.dataRow]}>
        <View style={[styles.name, layout.name]}>
          <View style={[styles.dot, { backgroundColor: palette[DOT_COLORS[type]] }]} />
          <AppText variant="calloutStrong" style={styles.cell}>
            {name}
          </AppText>
        </View>
        <View style={layout.cells}>
          {renderCell(morning)}
          {renderCell(evening)}
        </View>
      </View>
    );
  }

  return (
    <Card>
      <View style={layout.row}>
        <AppText variant="label" role="heading" style={layout.name}>
          {t('home.light.title')}
        </AppText>
        <View style={layout.cells}>
          <AppText variant="label" style={[styles.cell, layout.cellText]}>
            {t('home.light.morning')}
          </AppText>
          <AppText variant="label" style={[styles.cell, layout.cellText]}>
            {t('home.light.evening')}
          </AppText>
        </View>
      </View>
      {describeLightRows(day.sun, timeFormat).map(renderRow)}
      {footnote !== null && <AppText variant="secondary">{footnote}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  dataRow: { paddingTop: 6 },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
  cell: { flex: 1 },
});

const columnLayout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  name: { width: '35%' },
  cells: { flex: 1, flexDirection: 'row' },
  cellText: { textAlign: 'right' },
});

const stackedLayout = StyleSheet.create({
  row: { gap: spacing.xs },
  name: { width: '100%' },
  cells: { flexDirection: 'row', gap: spacing.sm, paddingLeft: DOT_SIZE + spacing.sm },
  cellText: { textAlign: 'left' },
});
