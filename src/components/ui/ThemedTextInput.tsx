import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/theme/ThemeContext';
import { MAX_FONT_SCALE, typography } from '@/theme/typography';

export type ThemedTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The bare input of `TextField` and `SearchField`. */
export function ThemedTextInput({ style, ...inputProps }: ThemedTextInputProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE.text}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE + 4,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
