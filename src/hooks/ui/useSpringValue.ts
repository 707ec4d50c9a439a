import { useCallback, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { SPRING_CONFIG } from '../../constants/theme';

/**
 * Returns an animated value and a function that springs it to a target, or sets it under Reduce
 * Motion. Unlike Reanimated's hooks, it does no native work until it is first animated.
 */
export function useSpringValue(
  initialValue: number,
): [Animated.Value, (toValue: number) => void] {
  const [value] = useState(() => new Animated.Value(initialValue));
  const startSpring = useCallback(
    async (toValue: number) => {
      if (await AccessibilityInfo.isReduceMotionEnabled()) {
        value.setValue(toValue);
      } else {
        Animated.spring(value, {
          ...SPRING_CONFIG,
          toValue,
          useNativeDriver: true,
        }).start();
      }
    },
    [value],
  );
  return [value, startSpring];
}
