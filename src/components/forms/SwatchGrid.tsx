import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SWATCHES } from '../../constants/swatches';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { HighlightPressable } from '../ui/HighlightPressable';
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
          <HighlightPressable
            isRepeatable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={color === selectedColor}
            onPress={() => onSelect(color)}
            style={styles.swatch}
          >
            <View
              style={[
                styles.ring,
                color === selectedColor && { borderColor: colors.primary },
              ]}
            >
              <ColorDot color={color} diameter={34} />
            </View>
          </HighlightPressable>
        ))}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  swatch: {
    alignItems: 'center',
    width: '14.28%',
    minWidth: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  ring: {
    padding: 3,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
