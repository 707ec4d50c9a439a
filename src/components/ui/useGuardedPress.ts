import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useTapGuard } from '../../hooks/ui/useTapGuard';

export interface GuardedPressableProps
  extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  /** Accepts every tap of a quick series, as a stepper does. Such a control must not close, open or submit anything. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Returns a press handler that calls `onPress` and, unless `isRepeatable`, blocks the second tap of a double tap. */
export function useGuardedPress(
  onPress: () => void,
  isRepeatable = false,
): () => void {
  const blockSecondTap = useTapGuard();
  return () => {
    if (!isRepeatable) {
      blockSecondTap();
    }
    onPress();
  };
}
