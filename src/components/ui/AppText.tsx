import { Text, type TextProps } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import type { ThemeColors } from '@/theme/themes';
import { MAX_FONT_SCALE, typography, type TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  align?: 'center' | 'right';
}

const SECONDARY_VARIANTS: readonly TextVariant[] = ['secondary', 'label', 'caption'];

export function AppText({ variant = 'body', color, align, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  const isHeading = typography[variant].fontSize >= typography.heading.fontSize;
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text');
  return (
    <Text
      maxFontSizeMultiplier={isHeading ? MAX_FONT_SCALE.heading : MAX_FONT_SCALE.text}
      style={[typography[variant], { color: colors[colorName], textAlign: align }, style]}
      {...textProps}
    />
  );
}
