import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { PRESSED_ICON_SCALE, SPRING_CONFIG } from '../../constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps
  extends Omit<PressableProps, 'style' | 'children'> {
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SpringPressable({
  pressedScale = PRESSED_ICON_SCALE,
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[style, animatedStyle]}
      onPressIn={() => scale.set(withSpring(pressedScale, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
    />
  );
}
