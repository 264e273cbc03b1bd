import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonthRange, MONTHS_PER_YEAR } from '@/domain/journal/calendarMonth';
import type { MonthCount } from '@/domain/journal/computeStatistics';
import { groupByYear } from '@/domain/journal/groupByYear';
import { formatMonth, formatMonthYear } from '@/domain/time/formatDate';
import { openFilteredSessions } from '@/hooks/journal/sessionRoutes';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { BarChart, type Bar } from './BarChart';
import { MeterRow } from './MeterRow';

/** Up to this many columns have room for a three-letter month. */
const MAX_SHORT_NAME_COUNT = 6;
const YEARS_PER_PAGE = 3;

function formatSessionCount(count: number): string {
  return t('journal.sessionCount', { count });
}

function toBars(months: readonly MonthCount[]): Bar[] {
  return months.map(({ month, sessionCount }) => ({
    axisLabel: formatMonth(month, months.length > MAX_SHORT_NAME_COUNT ? 'narrow' : 'short'),
    description: `${formatMonthYear(month)}: ${formatSessionCount(sessionCount)}`,
    value: sessionCount,
    onPress: () => openFilteredSessions(getMonthRange(month)),
  }));
}

/** A bar is narrower than a fingertip and hidden from screen readers; these rows are its equivalent. */
function MonthRows({ months, maxCount }: { months: readonly MonthCount[]; maxCount: number }) {
  return (
    <View>
      {[...months].reverse().map(({ month, sessionCount }) => (
        <MeterRow
          key={month}
          label={formatMonthYear(month)}
          valueText={formatSessionCount(sessionCount)}
          fraction={sessionCount / maxCount}
          onPress={() => openFilteredSessions(getMonthRange(month))}
        />
      ))}
    </View>
  );
}

/** Up to 12 months are one chart. More become a chart for each year, newest first, on a common scale. */
export function MonthsCard({ months }: { months: readonly MonthCount[] }) {
  const [isList, setIsList] = useState(false);
  const [shownYearCount, setShownYearCount] = useState(YEARS_PER_PAGE);
  const label = t('statistics.months.label');
  const maxCount = months.reduce((max, { sessionCount }) => Math.max(max, sessionCount), 0);
  if (maxCount === 0) {
    return (
      <Card label={label}>
        <AppText color="textSecondary">{t('statistics.months.hint')}</AppText>
      </Card>
    );
  }

  const groups = months.length > MONTHS_PER_YEAR ? groupByYear(months) : [{ year: '', months }];
  const toggle = (
    <View style={styles.toggle}>
      <IconButton
        variant="plain"
        icon={isList ? 'stats-chart-outline' : 'list-outline'}
        label={t(isList ? 'statistics.months.showChart' : 'statistics.months.showList')}
        onPress={() => setIsList(!isList)}
      />
    </View>
  );
  return (
    <Card label={label} accessory={toggle}>
      {groups.slice(0, shownYearCount).map((group) => (
        <View key={group.year} style={styles.group}>
          {group.year !== '' && <AppText variant="calloutStrong">{group.year}</AppText>}
          {isList ? (
            <MonthRows months={group.months} maxCount={maxCount} />
          ) : (
            <BarChart label={label} bars={toBars(group.months)} maxValue={maxCount} />
          )}
        </View>
      ))}
      {groups.length > shownYearCount && (
        <Button
          size="small"
          variant="plain"
          label={t('statistics.months.showEarlier')}
          onPress={() => setShownYearCount(shownYearCount + YEARS_PER_PAGE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ toggle: { margin: -spacing.md }, group: { gap: spacing.xs } });
