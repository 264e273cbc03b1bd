import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { clamp } from '@/domain/math/clamp';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

const THUMB_SIZE = 26;
/** A drag must move this far sideways before it takes over from vertical scrolling. */
const DRAG_ACTIVATION_DISTANCE = 6;

interface ValueSliderProps {
  label: string;
  /** In ascending order. */
  values: readonly number[];
  value: number;
  valueText: string;
  onChange(value: number): void;
  /** Captions of the two ends. They replace the header, for a value that is shown elsewhere. */
  endLabels?: readonly [lower: string, higher: string];
}

function findNearestIndex(values: readonly number[], value: number): number {
  const distances = values.map((candidate) => Math.abs(candidate - value));
  return distances.indexOf(Math.min(...distances));
}

/** Selects one of `values` by drag, tap or step buttons, with a haptic tick for each change. */
export function ValueSlider({ label, values, value, valueText, onChange, endLabels }: ValueSliderProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const [width, setWidth] = useState(0);
  const lastIndex = values.length - 1;
  const index = findNearestIndex(values, value);
  const travel = Math.max(width - THUMB_SIZE, 1);
  const thumbOffset = lastIndex === 0 ? 0 : (index / lastIndex) * travel;

  // `value` can lie between two of `values`.
  const lowerValue = values.filter((candidate) => candidate < value).at(-1);
  const higherValue = values.find((candidate) => candidate > value);

  function selectValue(nextValue: number | undefined) {
    if (nextValue === undefined || nextValue === value) return;
    haptics.playTick();
    onChange(nextValue);
  }

  function selectPosition({ x }: { x: number }) {
    selectValue(values[Math.round(clamp((x - THUMB_SIZE / 2) / travel, 0, 1) * lastIndex)]);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .onUpdate(selectPosition),
    Gesture.Tap().runOnJS(true).onStart(selectPosition),
  );

  return (
    <View>
      {!endLabels && (
        <View style={styles.header}>
          <AppText variant="secondaryStrong" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="bodyStrong">{valueText}</AppText>
        </View>
      )}
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label={t('assistant.slider.decrease', { label })}
          disabled={lowerValue === undefined}
          onPress={() => selectValue(lowerValue)}
        />
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="slider"
            aria-label={label}
            aria-valuetext={valueText}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) =>
              selectValue(nativeEvent.actionName === 'increment' ? higherValue : lowerValue)
            }
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={styles.slider}
          >
            <View style={styles.track}>
              <View style={[styles.progress, { width: thumbOffset + THUMB_SIZE / 2 }]} />
            </View>
            <View style={[styles.thumb, { left: thumbOffset }]} />
          </View>
        </GestureDetector>
        <IconButton
          icon="add"
          label={t('assistant.slider.increase', { label })}
          disabled={higherValue === undefined}
          onPress={() => selectValue(higherValue)}
        />
      </View>
      {endLabels && (
        <View style={styles.endLabels}>
          {endLabels.map((endLabel) => (
            <AppText key={endLabel} variant="caption" align="center" style={styles.endLabel}>
              {endLabel}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: 6,
  },
  endLabels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
  endLabel: { minWidth: MIN_TOUCH_SIZE },
  controls: { flexDirection: 'row', gap: spacing.sm },
  slider: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border, overflow: 'hidden' },
  progress: { height: 6, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
