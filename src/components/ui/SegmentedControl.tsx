import { View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { Choice } from '@/store/dialogStore';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  choices,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isNight = useTheme().name === 'night';
  return (
    <View role="tablist" aria-label={accessibilityLabel} style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="tab"
            aria-label={choice.label}
            aria-selected={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.segment}
          >
            {isSelected && <View style={[styles.thumb, isNight && styles.outlinedThumb]} />}
            <AppText
              variant="calloutStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.fill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  thumb: {
    position: 'absolute',
    top: 3,
    right: 3,
    bottom: 3,
    left: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  outlinedThumb: { borderWidth: 1.5, borderColor: colors.accent },
}));
