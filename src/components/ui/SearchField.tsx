import { View } from 'react-native';

import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ThemedTextInput } from './ThemedTextInput';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
  maxLength?: number;
}

export function SearchField(props: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name="search-outline" size={19} color="textSecondary" />
      <ThemedTextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={200}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon="close" label={t('common.clear')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
}));
