import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, getBottomMargin, SCREEN_MARGIN } from '@/constants/layout';
import { useFinishIntroduction } from '@/hooks/useFinishIntroduction';
import { useFooterHeight } from '@/hooks/useFooterHeight';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Button } from '../ui/Button';

const STEP_INDEXES = [0, 1, 2];

interface StepFrameProps {
  stepIndex: number;
  footer: ReactNode;
  children: ReactNode;
}

/** One page of the introduction, with its progress and Skip. */
export function StepFrame({ stepIndex, footer, children }: StepFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const finishIntroduction = useFinishIntroduction();
  const bottomMargin = getBottomMargin(insets.bottom);
  const [, setFooterHeight] = useFooterHeight(true, bottomMargin);
  const progressLabel = t('onboarding.progress', { number: stepIndex + 1, total: STEP_INDEXES.length });
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomMargin }]}>
      <View style={styles.header}>
        <View accessible role="img" aria-label={progressLabel} style={styles.progress}>
          {STEP_INDEXES.map((index) => (
            <View key={index} style={[styles.dot, index === stepIndex && styles.currentDot]} />
          ))}
        </View>
        <Button
          label={t('onboarding.skip')}
          variant="plain"
          size="small"
          onPress={() => finishIntroduction('/')}
        />
      </View>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)} style={styles.footer}>
        {footer}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
  progress: { flexDirection: 'row', gap: 6, padding: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.border },
  currentDot: { width: 28, backgroundColor: colors.accent },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, gap: CARD_GAP },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, gap: spacing.xs },
}));
