import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, getBottomMargin, SCREEN_MARGIN } from '@/constants/layout';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ANIMATION_DURATION_MS = 220;

interface BottomSheetProps {
  isOpen: boolean;
  title: string;
  /** Shown above the title. */
  eyebrow?: string;
  onClose(): void;
  footer?: ReactNode;
  /** Fills the screen height, and leaves scrolling to `children`. */
  isFullHeight?: boolean;
  /**
   * False draws the sheet inside its parent instead of in a native window. iOS cannot present a picker
   * while a native window closes, so the root dialog host uses false.
   */
  usesNativeWindow?: boolean;
  children?: ReactNode;
}

/** The only user of react-native-modal. */
export function BottomSheet(props: BottomSheetProps) {
  const { isOpen, title, eyebrow, onClose, footer, isFullHeight, usesNativeWindow = true, children } = props;
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      isVisible={isOpen}
      coverScreen={usesNativeWindow}
      statusBarTranslucent
      customBackdrop={<View style={styles.backdrop} />}
      // Without it, the backdrop keeps its first width when the window is resized.
      deviceWidth={width}
      backdropOpacity={1}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropTransitionInTiming={ANIMATION_DURATION_MS}
      backdropTransitionOutTiming={ANIMATION_DURATION_MS}
      useNativeDriver
      useNativeDriverForBackdrop
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.filled,
            { paddingBottom: getBottomMargin(insets.bottom) },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.filled}>
              {!!eyebrow && (
                <AppText variant="calloutStrong" color="accentText">
                  {eyebrow}
                </AppText>
              )}
              <AppText variant="heading" role="heading" numberOfLines={3}>
                {title}
              </AppText>
            </View>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {isFullHeight ? (
            <View style={styles.filled}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  filled: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: SCREEN_MARGIN,
    paddingLeft: SCREEN_MARGIN + spacing.xs,
    paddingBottom: spacing.md,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: CARD_GAP },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.lg, gap: spacing.sm },
}));
