import { Controller, useController } from 'react-hook-form';

import { useCurrencyChoice } from '@/hooks/useCurrencyChoice';
import { t } from '@/i18n';
import { GEAR_CONDITIONS } from '@/types/gear';

import { DateTimeField } from '../ui/DateTimeField';
import { FieldRow } from '../ui/FieldFrame';
import { PickerField } from '../ui/PickerField';
import { FormTextField } from '../ui/TextField';
import { GearNumberInput, OptionalChoiceInput, type GearControl } from './gearFormFields';

export function OwnershipFields({ control }: { control: GearControl }) {
  const chooseCurrency = useCurrencyChoice();
  const { value: currency, onChange: setCurrency } = useController({ control, name: 'currency' }).field;
  return (
    <>
      <FieldRow>
        <GearNumberInput control={control} name="purchasePrice" />
        <GearNumberInput control={control} name="currentValue" />
      </FieldRow>
      <FieldRow>
        <PickerField
          label={t('common.currency')}
          valueText={currency}
          onPress={async () => setCurrency((await chooseCurrency(currency)) ?? currency)}
        />
        <Controller
          control={control}
          name="purchaseDate"
          render={({ field }) => (
            <DateTimeField
              mode="date"
              label={t('gear.field.purchaseDate')}
              value={field.value ?? undefined}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="serial"
        label={t('gear.field.serial')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField control={control} name="seller" label={t('gear.field.seller')} />
      <OptionalChoiceInput
        control={control}
        name="condition"
        choices={GEAR_CONDITIONS.map((value) => ({ value, label: t(`gear.condition.${value}`) }))}
      />
    </>
  );
}
