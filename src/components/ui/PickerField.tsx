import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { t } from '@/i18n';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { FieldFrame, useFieldBoxStyles, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldFrameProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
  /** Adds a clear button while there is a value. */
  onClear?(): void;
}

/** A form field whose value is picked elsewhere. Its accessibility label is `label: value`. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  ...frameProps
}: PickerFieldProps) {
  const boxStyles = useFieldBoxStyles();
  const { label, error } = frameProps;
  const text = valueText ?? placeholder ?? t('common.notSet');
  const canClear = onClear && valueText !== undefined;
  return (
    <FieldFrame {...frameProps}>
      <View style={[boxStyles.box, canClear && styles.clearable, !!error && boxStyles.invalid]}>
        <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.button}>
          <AppText
            color={valueText === undefined ? 'textSecondary' : 'text'}
            numberOfLines={2}
            style={styles.text}
          >
            {text}
          </AppText>
          {!canClear && <Icon name={icon ?? 'chevron-down'} size={18} color="textSecondary" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  clearable: { paddingRight: 0 },
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
