import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { RADII } from '../../constants/theme';
import { useSpringValue } from '../../hooks/ui/useSpringValue';
import { useColors } from '../../hooks/ui/useTheme';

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
  const [progress, animateProgress] = useSpringValue(0);
  const [outlineOpacity, animateOutline] = useSpringValue(1);
  useEffect(() => {
    animateProgress(1);
    animateOutline(isHighlighted ? 1 : 0);
  }, [animateOutline, animateProgress, isHighlighted]);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [-SLIDE_DISTANCE, 0],
  });
  return (
    <Animated.View style={{ opacity: progress, transform: [{ translateY }] }}>
      {children}
      <Animated.View
        style={[
          styles.outline,
          { borderColor: colors.primary, opacity: outlineOpacity },
        ]}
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
