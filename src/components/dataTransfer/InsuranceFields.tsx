import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '@/constants/layout';
import type { InsuranceForm } from '@/hooks/dataTransfer/useInsuranceForm';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/FieldFrame';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FormTextField } from '../ui/TextField';

const PAPER_CHOICES = (['a4', 'letter'] as const).map((value) => ({
  value,
  label: t(`dataTransfer.insurance.paperSize.${value}`),
}));

/** Everything above the item list. */
export function InsuranceFields({ form }: { form: InsuranceForm }) {
  const { control, items, selectedItems, areAllSelected, toggleAll } = form;
  const { field: paperSizeField } = useController({ control, name: 'paperSize' });
  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="ownerName"
        label={t('dataTransfer.insurance.ownerName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="reference"
        label={t('dataTransfer.insurance.reference')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FieldFrame label={t('dataTransfer.insurance.paper')}>
        <SegmentedControl
          accessibilityLabel={t('dataTransfer.insurance.paper')}
          choices={PAPER_CHOICES}
          value={paperSizeField.value}
          onChange={paperSizeField.onChange}
        />
      </FieldFrame>
      <View style={styles.selectionHeader}>
        <AppText variant="label" role="heading" style={styles.selectionCount}>
          {t('dataTransfer.insurance.selection', { selected: selectedItems.length, total: items.length })}
        </AppText>
        <Button
          variant="plain"
          size="small"
          label={t(areAllSelected ? 'dataTransfer.insurance.selectNone' : 'dataTransfer.insurance.selectAll')}
          onPress={toggleAll}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: CARD_GAP },
  selectionHeader: { flexDirection: 'row', alignItems: 'center', marginLeft: spacing.xs },
  selectionCount: { flex: 1 },
});
