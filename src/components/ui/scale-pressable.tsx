import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle
} from 'react-native';
import {
  createAnimatedComponent,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring
} from 'react-native-reanimated';
import { DISABLED_OPACITY } from '@/theme/metrics';
import { PRESS_SPRING, PRESSED_OPACITY, PRESSED_SCALE } from '@/theme/motion';

const AnimatedPressable = createAnimatedComponent(Pressable);

interface ScalePressableProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
}

/** A button that shrinks and dims while it is pressed. */
export function ScalePressable({
  style,
  disabled,
  ...props
}: ScalePressableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled
      ? DISABLED_OPACITY
      : interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [
      { scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }
    ]
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
