import { StyleSheet, View } from 'react-native';

import { getGearValue, sumAmounts } from '@/domain/gear/gearValue';
import { openGearEditor, useMoneyFormat } from '@/hooks/gear/useGearActions';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import type { GearItem } from '@/types/gear';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';

interface ValueChangeProps {
  purchasePrice: number;
  currentValue: number;
  currency: string;
}

function ValueChange({ purchasePrice, currentValue, currency }: ValueChangeProps) {
  const formatAmount = useMoneyFormat();
  const change = sumAmounts([currentValue, -purchasePrice]);
  const direction = change > 0 ? 'gained' : 'lost';
  const changeText = t(`gear.detail.${change === 0 ? 'unchanged' : direction}`, {
    amount: formatAmount(Math.abs(change), currency),
    percentage: Math.round((Math.abs(change) / purchasePrice) * 100),
  });
  return (
    <>
      <ProgressBar fraction={currentValue / purchasePrice} label={changeText} />
      <View style={styles.comparison}>
        <AppText variant="secondary">
          {t('gear.detail.purchasedFor', { price: formatAmount(purchasePrice, currency) })}
        </AppText>
        <AppText variant="secondaryStrong" color={change > 0 ? 'success' : 'textSecondary'}>
          {changeText}
        </AppText>
      </View>
    </>
  );
}

/** The item's current value against its purchase price. */
export function GearValueCard({ item }: { item: GearItem }) {
  const formatAmount = useMoneyFormat();
  const { purchasePrice, currentValue, currency } = item;
  const value = getGearValue(item);
  if (value === undefined) {
    return (
      <ListGroup>
        <ListRow
          icon="pricetag-outline"
          title={t('gear.detail.addValue')}
          subtitle={t('gear.detail.addValueHint')}
          onPress={() => openGearEditor(item.id)}
        />
      </ListGroup>
    );
  }
  return (
    <Card label={t(currentValue === undefined ? 'gear.field.purchasePrice' : 'gear.field.currentValue')}>
      <AppText variant="figure">{formatAmount(value, currency)}</AppText>
      {!!purchasePrice && currentValue !== undefined && (
        <ValueChange purchasePrice={purchasePrice} currentValue={currentValue} currency={currency} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  comparison: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
