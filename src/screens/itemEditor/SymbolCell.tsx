import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { GlyphText } from '../../components/tiles/GlyphText';
import { HighlightPressable } from '../../components/ui/HighlightPressable';
import { RADII } from '../../constants/theme';
import { getSymbolLabel, resolveGlyph } from '../../domain/icons/symbols';
import { useColors } from '../../hooks/ui/useTheme';

interface SymbolCellProps {
  symbol: string;
  side: number;
  isSelected: boolean;
  onSelect(symbol: string): void;
}

export const SymbolCell = memo(
  ({ symbol, side, isSelected, onSelect }: SymbolCellProps) => {
    const colors = useColors();
    const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
    return (
      <HighlightPressable
        role="radio"
        aria-label={getSymbolLabel(symbol)}
        aria-checked={isSelected}
        onPress={() => onSelect(symbol)}
        style={[styles.cell, { width: side, height: side, backgroundColor }]}
      >
        <GlyphText
          glyph={resolveGlyph(symbol, '')}
          side={side}
          color={isSelected ? colors.onPrimary : colors.onSurface}
        />
      </HighlightPressable>
    );
  },
);

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
});
