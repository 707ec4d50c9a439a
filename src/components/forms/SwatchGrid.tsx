import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SWATCHES } from '../../constants/swatches';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../constants/theme';
import { useColumnWidth } from '../../hooks/ui/useColumnWidth';
import { useColors } from '../../hooks/ui/useTheme';
import { HighlightPressable } from '../ui/HighlightPressable';
import { ColorDot } from './ColorDot';

const COLUMN_COUNT = 7;

interface SwatchGridProps {
  selectedColor: string;
  onSelect(color: string): void;
}

/** Two rows of swatches, or one that scrolls sideways where the screen is too narrow for them. */
export const SwatchGrid = memo(
  ({ selectedColor, onSelect }: SwatchGridProps) => {
    const colors = useColors();
    const isNarrow = useColumnWidth() < COLUMN_COUNT * MIN_TOUCH_SIZE;
    const swatches = (
      <View
        role="radiogroup"
        aria-label="Swatches"
        style={[styles.row, !isNarrow && styles.grid]}
      >
        {SWATCHES.map(({ name, color }) => (
          <HighlightPressable
            key={color}
            isRepeatable
            role="radio"
            aria-label={name}
            aria-checked={color === selectedColor}
            onPress={() => onSelect(color)}
            style={[styles.swatch, !isNarrow && styles.gridSwatch]}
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
    return isNarrow ? (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {swatches}
      </ScrollView>
    ) : (
      swatches
    );
  },
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grid: { flexWrap: 'wrap', rowGap: 4 },
  strip: { marginHorizontal: -SCREEN_MARGIN },
  stripContent: { paddingHorizontal: SCREEN_MARGIN },
  swatch: { alignItems: 'center', borderRadius: MIN_TOUCH_SIZE / 2 },
  gridSwatch: { width: '14.28%' },
  ring: {
    padding: 3,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
