import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { PlannedLight } from '@/domain/sky/suggestion';
import type { Sky } from '@/hooks/home/useSky';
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
import { useLightActions } from './useLightActions';

/** Below this window width, divided by the font scale, each row's name moves above its times. */
const MIN_THREE_COLUMN_WIDTH = 350;
const DOT_SIZE = 10;

const DOT_COLORS = { blue: 'blueHour', golden: 'goldenHour', sun: 'sunrise', night: 'darkness' } as const;

function formatCell({ text, notes }: LightCell): string {
  return [text, ...notes].join(', ');
}

/** Blue hour, golden hour, sun and darkness, by morning and evening. Today's past times are dimmed. */
export function LightCard({ sky }: { sky: Sky }) {
  const { location, day, now, isToday } = sky;
  const showLightActions = useLightActions(sky);
  const palette = getSkyPalette(useTheme());
  const timeFormat = useTimeFormat(location.timeZone);
  const { width, fontScale } = useWindowDimensions();
  const layout = width / fontScale < MIN_THREE_COLUMN_WIDTH ? stackedLayout : columnLayout;
  const footnote = describeLightFootnote(day.sun);

  function renderTimes({ text, notes, endTime }: LightCell, upcomingColor: 'text' | 'accentText') {
    const isUpcoming = endTime !== null && (!isToday || endTime > now);
    return (
      <>
        <AppText
          variant={isUpcoming ? 'calloutStrong' : 'callout'}
          color={isUpcoming ? upcomingColor : 'textSecondary'}
          style={layout.cellText}
        >
          {text}
        </AppText>
        {notes.map((note) => (
          <AppText key={note} variant="caption" style={layout.cellText}>
            {note}
          </AppText>
        ))}
      </>
    );
  }

  function renderCell(row: LightRow, edge: PlannedLight['edge']) {
    const { type, name, [edge]: cell } = row;
    const label = t('home.light.cellLabel', { name, edge: t(`home.light.${edge}`), times: formatCell(cell) });
    const isPlannable = (type === 'golden' || type === 'blue') && cell.endTime !== null;
    return isPlannable ? (
      <Touchable
        aria-label={label}
        onPress={() => showLightActions({ phase: type, edge })}
        style={layout.timesCell}
      >
        {renderTimes(cell, 'accentText')}
      </Touchable>
    ) : (
      <View accessible aria-label={label} style={layout.timesCell}>
        {renderTimes(cell, 'text')}
      </View>
    );
  }

  function renderRow(row: LightRow) {
    const { type, name } = row;
    return (
      <View key={type} style={layout.row}>
        <View style={[styles.name, layout.name]}>
          <View style={[styles.dot, { backgroundColor: palette[DOT_COLORS[type]] }]} />
          <AppText variant="calloutStrong" style={styles.cell}>
            {name}
          </AppText>
        </View>
        <View style={layout.cells}>
          {renderCell(row, 'morning')}
          {renderCell(row, 'evening')}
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
      <View>{describeLightRows(day.sun, timeFormat).map(renderRow)}</View>
      {footnote !== null && <AppText variant="secondary">{footnote}</AppText>}
      <AppText variant="secondary">{t('home.light.hint')}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
  cell: { flex: 1 },
});

const columnLayout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { width: '35%' },
  cells: { flex: 1, flexDirection: 'row' },
  timesCell: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  cellText: { textAlign: 'right' },
});

const stackedLayout = StyleSheet.create({
  row: { gap: spacing.xs },
  name: { width: '100%' },
  cells: { flexDirection: 'row', gap: spacing.sm, paddingLeft: DOT_SIZE + spacing.sm },
  timesCell: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingBottom: spacing.md },
  cellText: { textAlign: 'left' },
});
