import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { RADII, SPRING_CONFIG } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

const SLIDE_DISTANCE = 52;

interface NewCardHighlightProps {
  isHighlighted: boolean;
  children: ReactNode;
}

/** Slides a new card out from under the card before it, and outlines it while `isHighlighted`. */
export function NewCardHighlight({
  isHighlighted,
  children,
}: NewCardHighlightProps): ReactElement {
  const colors = useColors();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, SPRING_CONFIG)), [progress]);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE }],
  }));
  const outlineStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isHighlighted ? 1 : 0),
  }));
  return (
    <Animated.View style={slideStyle}>
      {children}
      <Animated.View
        style={[styles.outline, { borderColor: colors.primary }, outlineStyle]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    pointerEvents: 'none',
  },
});
