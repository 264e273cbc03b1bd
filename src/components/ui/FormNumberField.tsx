import type { FieldValues } from 'react-hook-form';

import { formatDecimalInput, isAmbiguousDecimal, parseDecimal } from '@/domain/input/parseTypedNumber';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';

import { FormTextField, type FormTextFieldProps } from './TextField';

/** A form field with the decimal keypad. It shows how an ambiguous number, such as `1,299`, was read. */
export function FormNumberField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { decimalSeparator } = useServices().locale;

  function getHint(text: string): string | undefined {
    if (!isAmbiguousDecimal(text)) return typeof props.hint === 'function' ? props.hint(text) : props.hint;
    const value = formatDecimalInput(parseDecimal(text, decimalSeparator), decimalSeparator);
    return t('common.field.readAs', { value });
  }

  return <FormTextField keyboardType="decimal-pad" {...props} hint={getHint} />;
}
