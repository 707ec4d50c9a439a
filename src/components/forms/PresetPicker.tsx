import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { STYLE_PRESETS } from '../../constants/presets';
import { RADII, SCREEN_MARGIN } from '../../constants/theme';
import { resolveSymbolTile } from '../../domain/icons/symbolTile';
import { useColors } from '../../hooks/useTheme';
import type { StylePreset } from '../../types/catalog';
import { Tile } from '../tiles/Tile';
import { AppText } from '../ui/AppText';
import { SpringPressable } from '../ui/SpringPressable';

const OPTION_WIDTH = 70;
const OPTIONS = STYLE_PRESETS.map(preset => ({
  preset,
  tile: resolveSymbolTile({ ...preset, symbol: 'star-four-points' }),
}));

interface PresetPickerProps {
  selectedId: string | undefined;
  onSelect(preset: StylePreset): void;
}

export function PresetPicker({
  selectedId,
  onSelect,
}: PresetPickerProps): ReactElement {
  const colors = useColors();
  const [initialIndex] = useState(() =>
    STYLE_PRESETS.findIndex(preset => preset.id === selectedId),
  );
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Preset"
      data={OPTIONS}
      extraData={selectedId}
      keyExtractor={option => option.preset.id}
      getItemLayout={(_, index) => ({
        index,
        length: OPTION_WIDTH,
        offset: index * OPTION_WIDTH,
      })}
      initialScrollIndex={Math.max(0, initialIndex - 2)}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: { preset, tile } }) => (
        <SpringPressable
          role="radio"
          aria-label={preset.name}
          aria-checked={preset.id === selectedId}
          onPress={() => onSelect(preset)}
          style={[
            styles.option,
            preset.id === selectedId && { borderColor: colors.primary },
          ]}
        >
          <Tile tile={tile} side={48} />
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {preset.name}
          </AppText>
        </SpringPressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN },
  option: {
    alignItems: 'center',
    gap: 3,
    width: OPTION_WIDTH,
    paddingTop: 8,
    paddingBottom: 4,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
