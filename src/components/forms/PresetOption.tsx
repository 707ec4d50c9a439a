import { memo, useMemo } from 'react';
import { Pressable, StyleSheet, type DimensionValue } from 'react-native';
import { RADII } from '../../constants/theme';
import { resolveSymbolTile } from '../../domain/icons/symbolTile';
import { useColors } from '../../hooks/useTheme';
import type { StylePreset } from '../../types/catalog';
import { Tile } from '../tiles/Tile';
import { AppText } from '../ui/AppText';

const TILE_SIDE = 44;

interface PresetOptionProps {
  preset: StylePreset;
  isSelected: boolean;
  width: DimensionValue;
  onSelect(preset: StylePreset): void;
}

export const PresetOption = memo(
  ({ preset, isSelected, width, onSelect }: PresetOptionProps) => {
    const colors = useColors();
    const tile = useMemo(
      () => resolveSymbolTile({ ...preset, symbol: 'star-four-points' }),
      [preset],
    );
    return (
      <Pressable
        role="radio"
        aria-label={preset.name}
        aria-checked={isSelected}
        onPress={() => onSelect(preset)}
        style={({ pressed }) => [
          styles.option,
          { width },
          isSelected && { borderColor: colors.primary },
          pressed && styles.pressed,
        ]}
      >
        <Tile tile={tile} side={TILE_SIDE} />
        <AppText
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {preset.name}
        </AppText>
      </Pressable>
    );
  },
);

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: 3,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  pressed: { opacity: 0.6 },
});
