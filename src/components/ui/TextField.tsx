import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { FieldFrame, useFieldBoxStyles, type FieldFrameProps } from './FieldFrame';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

type TextFieldProps = FieldFrameProps &
  Omit<ThemedTextInputProps, 'style'> & {
    /** Shown before the text, such as `f/`. */
    prefix?: string;
    /** A unit, shown after the text. */
    suffix?: string;
  };

function TextField({
  label,
  error,
  hint,
  style,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, !!error && boxStyles.invalid]}>
        {!!prefix && <AppText color="textSecondary">{prefix}</AppText>}
        <ThemedTextInput
          aria-label={label}
          style={inputProps.multiline && styles.multiline}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {!!suffix && <AppText color="textSecondary">{suffix}</AppText>}
      </View>
    </FieldFrame>
  );
}

export type FormTextFieldProps<Values extends FieldValues, Output> = Omit<TextFieldProps, 'hint'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** A function receives the current text. */
  hint?: string | ((text: string) => string | undefined);
};

/** A `TextField` bound to a string field of react-hook-form. The first invalid one takes focus on submit. */
export function FormTextField<Values extends FieldValues, Output>(props: FormTextFieldProps<Values, Output>) {
  const { control, name, hint, ...fieldProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      hint={typeof hint === 'function' ? hint(value) : hint}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 104, paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
});
