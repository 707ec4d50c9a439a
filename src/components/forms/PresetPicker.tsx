import { memo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import type { StylePreset } from '../../types/catalog';
import { PresetOption } from './PresetOption';

const STRIP_OPTION_WIDTH = 64;
const MIN_GRID_OPTION_WIDTH = 56;

interface PresetListProps {
  presets: readonly StylePreset[];
  selectedId: string | undefined;
  onSelect(preset: StylePreset): void;
}

interface PresetPickerProps extends PresetListProps {
  /** The default is one row that scrolls sideways. */
  isGrid?: boolean;
}

const PresetStrip = memo(
  ({ presets, selectedId, onSelect }: PresetListProps) => {
    const [initialIndex] = useState(() =>
      presets.findIndex(preset => preset.id === selectedId),
    );
    return (
      <FlatList
        horizontal
        role="radiogroup"
        aria-label="Preset"
        data={presets}
        getItemLayout={(_, index) => ({
          index,
          length: STRIP_OPTION_WIDTH,
          offset: index * STRIP_OPTION_WIDTH,
        })}
        initialScrollIndex={Math.max(0, initialIndex - 2)}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
        renderItem={({ item: preset }) => (
          <PresetOption
            preset={preset}
            isSelected={preset.id === selectedId}
            width={STRIP_OPTION_WIDTH}
            onSelect={onSelect}
          />
        )}
      />
    );
  },
);

const PresetGrid = memo(
  ({ presets, selectedId, onSelect }: PresetListProps) => {
    const columnCount = Math.floor(useColumnWidth() / MIN_GRID_OPTION_WIDTH);
    return (
      <View role="radiogroup" aria-label="Preset" style={styles.grid}>
        {presets.map(preset => (
          <PresetOption
            key={preset.id}
            preset={preset}
            isSelected={preset.id === selectedId}
            width={`${Math.floor(10000 / columnCount) / 100}%`}
            onSelect={onSelect}
          />
        ))}
      </View>
    );
  },
);

/** The options render again only when `presets` or `selectedId` changes, whatever `onSelect` is. */
export function PresetPicker({
  presets,
  selectedId,
  onSelect,
  isGrid,
}: PresetPickerProps): ReactElement {
  const selectPreset = useLatestCallback(onSelect);
  const PresetList = isGrid ? PresetGrid : PresetStrip;
  return (
    <PresetList
      presets={presets}
      selectedId={selectedId}
      onSelect={selectPreset}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  stripContent: { paddingHorizontal: SCREEN_MARGIN },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
