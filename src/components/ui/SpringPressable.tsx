import type { ReactElement } from 'react';
import { Animated, Pressable } from 'react-native';
import { PRESSED_ICON_SCALE } from '../../constants/theme';
import { useSpringValue } from '../../hooks/ui/useSpringValue';
import { useGuardedPress, type GuardedPressableProps } from './useGuardedPress';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps extends GuardedPressableProps {
  pressedScale?: number;
}

/** A button that shrinks while it is pressed. */
export function SpringPressable({
  pressedScale = PRESSED_ICON_SCALE,
  isRepeatable,
  onPress,
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const [scale, animateScale] = useSpringValue(1);
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[style, { transform: [{ scale }] }]}
      onPress={useGuardedPress(onPress, isRepeatable)}
      onPressIn={() => animateScale(pressedScale)}
      onPressOut={() => animateScale(1)}
    />
  );
}
