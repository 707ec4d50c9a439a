import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Pressable } from 'react-native';
import { PRESSED_ICON_SCALE, SPRING_CONFIG } from '../../constants/theme';
import { useGuardedPress, type GuardedPressableProps } from './useGuardedPress';

// Unlike Reanimated's hooks, an Animated.Value costs no native work until it is first animated.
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
  const [scale] = useState(() => new Animated.Value(1));

  async function animateScale(toValue: number): Promise<void> {
    if (await AccessibilityInfo.isReduceMotionEnabled()) {
      scale.setValue(toValue);
    } else {
      Animated.spring(scale, {
        ...SPRING_CONFIG,
        toValue,
        useNativeDriver: true,
      }).start();
    }
  }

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
