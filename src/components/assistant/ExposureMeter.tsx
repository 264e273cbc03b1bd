import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { formatCompensation } from '@/domain/exposure/formatExposure';
import { clamp } from '@/domain/math/clamp';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const RANGE_EV = 3;
const STOP_LABELS = ['−3', '−2', '−1', '0', '+1', '+2', '+3'];
const TICK_COUNT = RANGE_EV * 2 * 3 + 1;
const LABEL_WIDTH = 24;
const POINTER_SPRING = { duration: 350, dampingRatio: 0.75 };

function getPointerIcon(errorEv: number) {
  if (Math.abs(errorEv) <= RANGE_EV) return 'caret-down';
  return errorEv > 0 ? 'caret-forward' : 'caret-back';
}

/** A viewfinder's exposure scale. Beyond its range the pointer turns outwards. */
export function ExposureMeter({ errorEv }: { errorEv: number }) {
  const styles = useStyles();
  const positionPct = (clamp(errorEv, -RANGE_EV, RANGE_EV) / RANGE_EV + 1) * 50;
  const pointerPct = useSharedValue(positionPct);
  useEffect(() => pointerPct.set(withSpring(positionPct, POINTER_SPRING)), [pointerPct, positionPct]);
  const pointerStyle = useAnimatedStyle(() => ({ left: `${pointerPct.get()}%` }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('assistant.result.meter', { value: formatCompensation(errorEv) })}
    >
      <View style={styles.pointerTrack}>
        <Animated.View style={[styles.pointer, pointerStyle]}>
          <Icon name={getPointerIcon(errorEv)} size={18} color="accentText" />
        </Animated.View>
      </View>
      <View style={styles.ticks}>
        {Array.from({ length: TICK_COUNT }, (_, index) => (
          <View key={index} style={[styles.tick, index % 3 === 0 && styles.stopTick]} />
        ))}
      </View>
      <View style={styles.labels}>
        {STOP_LABELS.map((label) => (
          <AppText
            key={label}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pointerTrack: { height: 16, marginHorizontal: LABEL_WIDTH / 2 },
  pointer: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, alignItems: 'center' },
  ticks: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginHorizontal: LABEL_WIDTH / 2 - 1,
  },
  tick: { width: 2, height: 5, borderRadius: 1, opacity: 0.45, backgroundColor: colors.textSecondary },
  stopTick: { height: 10, opacity: 1 },
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
  label: { width: LABEL_WIDTH },
}));
