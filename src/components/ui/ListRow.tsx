import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Shown below `subtitle`. */
  children?: ReactNode;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, value, trailing, isDestructive, children, ...touchableProps } =
    props;
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />;
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} size={36} />)}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'} numberOfLines={3}>
          {title}
        </AppText>
        {!!subtitle && <AppText variant="secondary">{subtitle}</AppText>}
        {children}
      </View>
      {!!value && (
        <AppText variant="callout" color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  value: { maxWidth: '45%' },
});
