import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Gradient } from '../../domain/icons/color';
import { useServices } from '../../hooks/useServices';

interface GradientFillProps {
  gradient: Gradient;
}

/** Fills its parent, which must clip it. */
export const GradientFill = memo(({ gradient }: GradientFillProps) => {
  const { LinearGradient } = useServices();
  return (
    <LinearGradient
      colors={[gradient.startColor, gradient.endColor]}
      start={gradient.gradientStart}
      end={gradient.gradientEnd}
      style={StyleSheet.absoluteFill}
    />
  );
});
