import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SWATCHES } from '../../constants/swatches';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { ColorDot } from './ColorDot';

interface SwatchGridProps {
  selectedColor: string;
  onSelect(color: string): void;
}

export const SwatchGrid = memo(
  ({ selectedColor, onSelect }: SwatchGridProps) => {
    const colors = useColors();
    return (
      <View role="radiogroup" aria-label="Swatches" style={styles.grid}>
        {SWATCHES.map(({ name, color }) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={color === selectedColor}
            onPress={() => onSelect(color)}
            style={({ pressed }) => [styles.swatch, pressed && styles.pressed]}
          >
            <View
              style={[
                styles.ring,
                color === selectedColor && { borderColor: colors.primary },
              ]}
            >
              <ColorDot color={color} diameter={34} />
            </View>
          </Pressable>
        ))}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  swatch: { alignItems: 'center', width: '14.28%', minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  ring: {
    padding: 3,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
