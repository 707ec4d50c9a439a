import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/ui/useTheme';

interface ColorDotProps {
  color: string;
  diameter?: number;
}

export function ColorDot({
  color,
  diameter = 28,
}: ColorDotProps): ReactElement {
  const shape = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
  };
  return (
    <View
      style={[
        styles.dot,
        shape,
        { backgroundColor: color, borderColor: useColors().outlineStrong },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { borderWidth: 1 },
});
