import { Switch, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { useTheme } from '@/theme/ThemeContext';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the control. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator value={value} />}
    />
  );
}

/** A switch that only displays `value`, for use inside a control with role `switch`. */
export function SwitchIndicator({ value }: { value: boolean }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={value}
        trackColor={{ false: colors.border, true: colors.accent }}
        thumbColor={colors.switchThumb}
        ios_backgroundColor={colors.border}
        // react-native-web reads this prop for the on state.
        {...{ activeThumbColor: colors.switchThumb }}
      />
    </View>
  );
}
