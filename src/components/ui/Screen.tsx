import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CARD_GAP,
  getBottomMargin,
  getTabContentInset,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
} from '@/constants/layout';
import { goBack } from '@/hooks/navigation';
import { useFooterHeight } from '@/hooks/useFooterHeight';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Space between the caret and the keyboard or footer, so that the field's error stays visible. */
const CARET_CLEARANCE = 56;

interface ScreenProps {
  title: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False leaves scrolling and padding to `children`; a list takes them from `useListProps`. */
  isScrollable?: boolean;
  children: ReactNode;
}

interface ScreenFrameProps extends Pick<ScreenProps, 'footer' | 'isScrollable' | 'children'> {
  header: ReactNode;
  bottomPadding: number;
}

function ScreenFrame({ header, footer, isScrollable = true, bottomPadding, children }: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useFooterHeight(!!footer, bottomPadding);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>{header}</View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + CARET_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.lg : bottomPadding + spacing.sm },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: bottomPadding - spacing.sm }}
          style={[styles.footer, { paddingBottom: bottomPadding }]}
        >
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={styles.footerContent}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** The root screen of a tab: a large title, with content that clears the floating tab bar. */
export function TabScreen({ title, actions, ...frameProps }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const header = (
    <>
      <AppText
        variant="title"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.largeTitle}
      >
        {title}
      </AppText>
      {actions}
    </>
  );
  return <ScreenFrame header={header} bottomPadding={getTabContentInset(insets.bottom)} {...frameProps} />;
}

interface StackScreenProps extends ScreenProps {
  /** `close` suits a task, such as a form; `back` suits a detail. */
  dismissal?: 'back' | 'close';
}

/** A screen above the tabs, with a back or close button. */
export function StackScreen({ title, actions, dismissal = 'back', ...frameProps }: StackScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The start of the header mirrors the width of the actions, which centres a title that has room.
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_SIZE);
  const header = (
    <>
      <View style={[styles.headerStart, { flexBasis: actionsWidth }]}>
        <IconButton
          icon={dismissal === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${dismissal}`)}
          onPress={goBack}
        />
      </View>
      {title !== '' && (
        <AppText variant="subheading" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.headerEnd}>
        <View
          onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
          style={styles.actions}
        >
          {actions}
        </View>
      </View>
    </>
  );
  return <ScreenFrame header={header} bottomPadding={getBottomMargin(insets.bottom)} {...frameProps} />;
}

/** Returns the props of a FlashList or ScrollView that is the body of a screen with `isScrollable` false. */
export function useListProps(screenType: 'tab' | 'stack') {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = screenType === 'tab' ? getTabContentInset(bottom) : getBottomMargin(bottom);
  return {
    contentContainerStyle: { paddingHorizontal: SCREEN_MARGIN, paddingBottom },
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  } as const;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
  largeTitle: { flex: 1 },
  title: { flexShrink: 1 },
  headerStart: { flexGrow: 1, flexShrink: 1000, minWidth: MIN_TOUCH_SIZE },
  headerEnd: { flexGrow: 1, alignItems: 'flex-end' },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: spacing.sm },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, gap: CARD_GAP },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, backgroundColor: colors.background },
  footerContent: { gap: spacing.sm },
}));
