import { useState } from 'react';
import { View } from 'react-native';

import { formatGearName } from '@/domain/gear/gearNames';
import { getKeeperRate, type LensUsage, type Statistics } from '@/domain/journal/computeStatistics';
import { useOpenLensUsage } from '@/hooks/journal/useStatistics';
import { t } from '@/i18n';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { formatPercentage } from './formatPercentage';
import { MeterRow } from './MeterRow';

const COLLAPSED_ROW_COUNT = 5;

interface LensCardProps {
  name: 'lensPhotos' | 'lensKeepers';
  statistics: Statistics;
  rows: { usage: LensUsage; fraction: number; valueText: string }[];
}

function LensCard({ name, statistics, rows }: LensCardProps) {
  const openLensUsage = useOpenLensUsage(statistics.dateRange);
  const [isExpanded, setIsExpanded] = useState(false);
  const sortedRows = [...rows].sort((left, right) => right.fraction - left.fraction);
  const shownRows = isExpanded ? sortedRows : sortedRows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card label={t(`statistics.${name}.label`)}>
      <View>
        {rows.length === 0 && <AppText color="textSecondary">{t(`statistics.${name}.hint`)}</AppText>}
        {shownRows.map(({ usage, ...meterProps }) => (
          <MeterRow
            key={usage.lens.id}
            label={formatGearName(usage.lens)}
            onPress={() => openLensUsage(usage)}
            {...meterProps}
          />
        ))}
      </View>
      {shownRows.length < rows.length && (
        <Button
          size="small"
          variant="plain"
          label={t('statistics.showAllLenses', { count: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

export function LensPhotosCard({ statistics }: { statistics: Statistics }) {
  const usages = statistics.lenses.filter(({ photoCount }) => photoCount > 0);
  const maxCount = Math.max(...usages.map(({ photoCount }) => photoCount));
  const rows = usages.map((usage) => ({
    usage,
    fraction: usage.photoCount / maxCount,
    valueText: t('journal.photoCount', { count: usage.photoCount }),
  }));
  return <LensCard name="lensPhotos" statistics={statistics} rows={rows} />;
}

export function LensKeepersCard({ statistics }: { statistics: Statistics }) {
  const rows = statistics.lenses.flatMap((usage) => {
    const fraction = getKeeperRate(usage);
    if (fraction === null) return [];
    const valueText = t('statistics.lensKeepers.value', {
      rate: formatPercentage(fraction),
      ratedCount: usage.ratedCount,
    });
    return [{ usage, fraction, valueText }];
  });
  return <LensCard name="lensKeepers" statistics={statistics} rows={rows} />;
}
