import { useController, type Control } from 'react-hook-form';

import type { GearFields, GearFormValues, GearNumberField } from '@/domain/gear/gearForm';
import { t } from '@/i18n';
import type { Choice } from '@/store/dialogStore';

import { ChipGroup } from '../ui/ChipGroup';
import { FormNumberField } from '../ui/FormNumberField';
import type { FormTextFieldProps } from '../ui/TextField';

export type GearControl = Control<GearFormValues, unknown, GearFields>;

type NumberInputProps = Omit<FormTextFieldProps<GearFormValues, GearFields>, 'label'> & {
  name: GearNumberField;
};

export function GearNumberInput(props: NumberInputProps) {
  return <FormNumberField label={t(`gear.field.${props.name}`)} {...props} />;
}

interface OptionalChoiceProps<Name extends 'sensorFormat' | 'stabilised' | 'condition'> {
  control: GearControl;
  name: Name;
  label?: string;
  choices: readonly Choice<GearFormValues[Name]>[];
  onSelect?(value: GearFormValues[Name] | null): void;
}

/** Chips for an optional field. Pressing the selected chip clears it. */
export function OptionalChoiceInput<Name extends 'sensorFormat' | 'stabilised' | 'condition'>(
  props: OptionalChoiceProps<Name>,
) {
  const { control, name, label = t(`gear.field.${name}`), choices, onSelect } = props;
  const { field } = useController({ control, name });
  return (
    <ChipGroup
      label={label}
      choices={choices}
      value={field.value as GearFormValues[Name]}
      onChange={(pressedValue) => {
        const value = pressedValue === field.value ? null : pressedValue;
        field.onChange(value);
        onSelect?.(value);
      }}
    />
  );
}
