import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ACTIONS = [
  { name: 'edit', icon: 'create-outline', color: 'text' },
  { name: 'delete', icon: 'trash-outline', color: 'onDanger' },
] as const;

interface SwipeableRowProps {
  /** The row closes when a virtualised list recycles it for another id. */
  recordId: string;
  onEdit(): void;
  onDelete(): void;
  /** Spread the props onto the row's control, so that screen readers offer the same actions. */
  children(accessibilityProps: AccessibilityProps): ReactNode;
}

/** Reveals Edit and Delete on a swipe to the left. */
export function SwipeableRow({ recordId, onEdit, onDelete, children }: SwipeableRowProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => swipeableRef.current?.reset(), [recordId]);

  function runAction(name: string) {
    if (name === 'edit') onEdit();
    if (name === 'delete') onDelete();
  }

  function renderActions(_progress: unknown, _translation: unknown, swipeable: SwipeableMethods) {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        {ACTIONS.map(({ name, icon, color }) => (
          <Touchable
            key={name}
            aria-label={t(`common.${name}`)}
            onPress={() => {
              swipeable.close();
              runAction(name);
            }}
            style={[styles.action, styles[name]]}
          >
            <Icon name={icon} color={color} />
            <AppText variant="secondaryStrong" color={color} maxFontSizeMultiplier={1.2}>
              {t(`common.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      friction={1.5}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={styles.row}
    >
      {children({
        accessibilityActions: ACTIONS.map(({ name }) => ({ name, label: t(`common.${name}`) })),
        onAccessibilityAction: ({ nativeEvent }) => runAction(nativeEvent.actionName),
      })}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row' },
  action: { width: 72, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  edit: { backgroundColor: colors.fill },
  delete: { backgroundColor: colors.danger },
}));
