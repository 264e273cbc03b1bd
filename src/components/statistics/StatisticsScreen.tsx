import { router } from 'expo-router';
import { useState } from 'react';

import {
  STATISTICS_PERIODS,
  type Statistics,
  type StatisticsPeriod,
} from '@/domain/journal/computeStatistics';
import { openSessionEditor } from '@/hooks/journal/sessionRoutes';
import { useIsPro } from '@/hooks/usePro';
import { useRecordState } from '@/hooks/useRecords';
import { useStatistics } from '@/hooks/journal/useStatistics';
import { t } from '@/i18n';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { RecordGate } from '../ui/RecordGate';
import { StackScreen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { DistributionCard, FocalLengthCard } from './DistributionCards';
import { HeadlineFigures } from './HeadlineFigures';
import { LensKeepersCard, LensPhotosCard } from './LensCards';
import { LockedStatistics } from './LockedStatistics';
import { MonthsCard } from './MonthsCard';

const COLLECTIONS = ['sessions', 'photos', 'gear'] as const;

function openImport(): void {
  router.navigate('/import');
}

function PhotoCharts({ statistics }: { statistics: Statistics }) {
  if (statistics.photoCount === 0) {
    return (
      <EmptyState
        isCompact
        icon="images-outline"
        title={t('statistics.empty.photosTitle')}
        message={t('statistics.empty.photosMessage')}
      >
        <Button label={t('journal.photos.import')} onPress={openImport} />
      </EmptyState>
    );
  }
  return (
    <>
      <DistributionCard name="iso" bins={statistics.isoBins} />
      <LensPhotosCard statistics={statistics} />
      <FocalLengthCard statistics={statistics} />
      <LensKeepersCard statistics={statistics} />
    </>
  );
}

function StatisticsContent() {
  const [period, setPeriod] = useState<StatisticsPeriod>('twelveMonths');
  const statistics = useStatistics(period);
  const hasRecords = useRecordState(
    'sessions',
    ({ sessions, photos }) => sessions.items.length + photos.items.length > 0,
  );
  if (!hasRecords) {
    return (
      <EmptyState
        icon="stats-chart"
        title={t('statistics.empty.title')}
        message={t('statistics.empty.message')}
      >
        <Button label={t('journal.empty.create')} onPress={() => openSessionEditor()} />
        <Button variant="secondary" label={t('journal.photos.import')} onPress={openImport} />
      </EmptyState>
    );
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('statistics.period.label')}
        choices={STATISTICS_PERIODS.map((value) => ({ value, label: t(`statistics.period.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {statistics.sessionCount + statistics.photoCount === 0 ? (
        <EmptyState
          icon="calendar-outline"
          title={t('statistics.empty.periodTitle')}
          message={t('statistics.empty.periodMessage')}
        >
          <Button label={t('statistics.empty.showAllTime')} onPress={() => setPeriod('allTime')} />
        </EmptyState>
      ) : (
        <>
          <HeadlineFigures statistics={statistics} />
          <MonthsCard months={statistics.months} />
          <PhotoCharts statistics={statistics} />
        </>
      )}
    </>
  );
}

export function StatisticsScreen() {
  const isPro = useIsPro();
  return (
    <StackScreen title={t('statistics.title')}>
      {isPro ? (
        <RecordGate collections={COLLECTIONS}>
          <StatisticsContent />
        </RecordGate>
      ) : (
        <LockedStatistics />
      )}
    </StackScreen>
  );
}
