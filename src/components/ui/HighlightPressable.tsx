import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { PRESSED_HIGHLIGHT_COLOR } from '../../constants/theme';
import { useGuardedPress, type GuardedPressableProps } from './useGuardedPress';

/** A row or cell whose background is highlighted while it is pressed. It holds no animation, so long lists use it. */
export function HighlightPressable({
  isRepeatable,
  onPress,
  style,
  ...pressableProps
}: GuardedPressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={useGuardedPress(onPress, isRepeatable)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: PRESSED_HIGHLIGHT_COLOR },
});
