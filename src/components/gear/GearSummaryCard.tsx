import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeFocalCoverage } from '@/domain/gear/focalCoverage';
import { computeTotalsByCurrency, getGearValue } from '@/domain/gear/gearValue';
import { useMoneyFormat } from '@/hooks/gear/useGearActions';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import type { GearItem } from '@/types/gear';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FocalCoverageChart } from './FocalCoverageChart';

export const GearSummaryCard = memo(function GearSummaryCard({ items }: { items: readonly GearItem[] }) {
  const formatAmount = useMoneyFormat();
  const totals = computeTotalsByCurrency(items);
  const coverage = computeFocalCoverage(items);
  const unvaluedCount = items.filter((item) => getGearValue(item) === undefined).length;
  const hasLenses = coverage.bars.length > 0;
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.totals}>
          <AppText variant="label">{t('gear.totalValue', { count: items.length })}</AppText>
          {totals.map(({ amount, currency }) => (
            <AppText key={currency} variant={totals.length === 1 ? 'figure' : 'heading'}>
              {formatAmount(amount, currency)}
            </AppText>
          ))}
          {unvaluedCount > 0 && (
            <AppText variant="secondary" style={styles.note}>
              {totals.length === 0 ? t('gear.noValues') : t('gear.unvalued', { count: unvaluedCount })}
            </AppText>
          )}
        </View>
        {hasLenses && (
          <Button
            label={t('gear.finder.open')}
            icon="search"
            size="small"
            variant="tinted"
            onPress={() => router.navigate('/gear/finder')}
          />
        )}
      </View>
      {hasLenses && <FocalCoverageChart coverage={coverage} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  totals: { flexGrow: 1, maxWidth: '100%', gap: spacing.xxs },
  note: { maxWidth: 180 },
});
