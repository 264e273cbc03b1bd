import Ionicons from '@expo/vector-icons/Ionicons';

import type { IconName } from '@/theme/icons';
import { useTheme } from '@/theme/ThemeContext';
import type { ThemeColors } from '@/theme/themes';

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
}

/** Decorative: the surrounding control carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
