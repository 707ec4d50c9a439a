import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { RADII } from '../../constants/theme';
import { resolveSymbolTile } from '../../domain/icons/symbolTile';
import { useColors } from '../../hooks/ui/useTheme';
import type { StylePreset } from '../../types/catalog';
import { Tile } from '../tiles/Tile';
import { AppText } from '../ui/AppText';
import { HighlightPressable } from '../ui/HighlightPressable';
import { Icon } from '../ui/Icon';
import { sharedStyles } from '../ui/sharedStyles';

const TILE_SIDE = 44;
const MAX_FONT_SCALE = 1.1;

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
      <HighlightPressable
        isRepeatable
        role="radio"
        aria-label={preset.name}
        aria-checked={isSelected}
        onPress={() => onSelect(preset)}
        style={[
          styles.option,
          { width },
          isSelected && { borderColor: colors.primary },
        ]}
      >
        <Tile tile={tile} side={TILE_SIDE} />
        <AppText
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {preset.name}
        </AppText>
      </HighlightPressable>
    );
  },
);

interface PresetGridToggleProps {
  isExpanded: boolean;
  width: DimensionValue;
  onPress(): void;
}

/** The last cell of a preset grid. */
export function PresetGridToggle({
  isExpanded,
  width,
  onPress,
}: PresetGridToggleProps): ReactElement {
  const borderColor = useColors().outlineStrong;
  const caption = isExpanded ? 'Fewer' : 'More';
  return (
    <HighlightPressable
      aria-label={`${caption} presets`}
      onPress={onPress}
      style={[styles.option, { width }]}
    >
      <View style={[sharedStyles.center, styles.toggle, { borderColor }]}>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </View>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {caption}
      </AppText>
    </HighlightPressable>
  );
}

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
  toggle: {
    width: TILE_SIDE,
    height: TILE_SIDE,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
