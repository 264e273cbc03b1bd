import { Controller } from 'react-hook-form';

import { useSheetForm } from '@/hooks/sheets/useSheetForm';
import { t } from '@/i18n';
import { AF_MODES, METERING_MODES, type SettingsSheet } from '@/types/sheet';

import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { FieldRow } from '../ui/FieldFrame';
import { FormNumberField } from '../ui/FormNumberField';
import { StackScreen } from '../ui/Screen';
import { FormTextField } from '../ui/TextField';

/** The decimal keypad has neither a slash nor a minus sign. Android shows its full keyboard for this type. */
const FRACTION_INPUT_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** Edits `sheet`, or creates one when it is undefined. Pressing a selected chip clears it. */
export function SheetEditor({ sheet }: { sheet?: SettingsSheet }) {
  const { control, isSaving, save } = useSheetForm(sheet);
  return (
    <StackScreen
      title={t(sheet ? 'sheets.form.editTitle' : 'sheets.form.newTitle')}
      dismissal="close"
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={save} />}
    >
      <FormTextField control={control} name="name" label={t('sheets.form.name')} />
      <FieldRow>
        <FormTextField
          control={control}
          name="shutterS"
          label={t('exposure.setting.shutterS')}
          suffix="s"
          {...FRACTION_INPUT_PROPS}
        />
        <FormNumberField
          control={control}
          name="aperture"
          prefix="f/"
          label={t('exposure.setting.aperture')}
        />
      </FieldRow>
      <FieldRow>
        <FormNumberField
          control={control}
          name="iso"
          label={t('exposure.setting.iso')}
          keyboardType="number-pad"
        />
        <FormTextField
          control={control}
          name="expComp"
          label={t('exposure.setting.expComp')}
          suffix="EV"
          {...FRACTION_INPUT_PROPS}
        />
      </FieldRow>
      <FormNumberField
        control={control}
        name="whiteBalanceK"
        label={t('exposure.setting.whiteBalanceK')}
        suffix="K"
        keyboardType="number-pad"
      />
      <Controller
        control={control}
        name="metering"
        render={({ field }) => (
          <ChipGroup
            label={t('exposure.setting.metering')}
            choices={METERING_MODES.map((value) => ({ value, label: t(`exposure.metering.${value}`) }))}
            value={field.value}
            onChange={(value) => field.onChange(value === field.value ? null : value)}
          />
        )}
      />
      <Controller
        control={control}
        name="afMode"
        render={({ field }) => (
          <ChipGroup
            label={t('exposure.setting.afMode')}
            choices={AF_MODES.map((value) => ({ value, label: t(`exposure.afMode.${value}`) }))}
            value={field.value}
            onChange={(value) => field.onChange(value === field.value ? null : value)}
          />
        )}
      />
    </StackScreen>
  );
}
