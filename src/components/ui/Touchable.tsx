import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

// Reanimated skips the spring when the system's Reduce Motion is on.
const PRESS_SPRING = { duration: 160, dampingRatio: 0.8 };
const DISABLED_OPACITY = 0.45;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role, and a spring while pressed. `onPress` receives no event. */
export function Touchable({ style, disabled, onPress, ...pressableProps }: TouchableProps) {
  const pressAmount = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - 0.25 * pressAmount.get(),
    transform: [{ scale: 1 - 0.025 * pressAmount.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={() => onPress?.()}
      onPressIn={() => pressAmount.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressAmount.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
