import { memo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useColumnWidth } from '../../hooks/ui/useColumnWidth';
import type { StylePreset } from '../../types/catalog';
import { PresetGridToggle, PresetOption } from './PresetOption';

const MIN_STRIP_OPTION_WIDTH = 60;
const MIN_GRID_OPTION_WIDTH = 56;
const COLLAPSED_ROW_COUNT = 2;

interface PresetListProps {
  presets: readonly StylePreset[];
  selectedId: string | undefined;
  onSelect(preset: StylePreset): void;
}

interface PresetPickerProps extends PresetListProps {
  /** Two rows that expand to all presets. The default is one row that scrolls sideways. */
  isGrid?: boolean;
}

const PresetStrip = memo(
  ({ presets, selectedId, onSelect }: PresetListProps) => {
    const [initialIndex] = useState(() =>
      presets.findIndex(preset => preset.id === selectedId),
    );
    // Half an option at the screen's edge shows that the strip scrolls.
    const visibleWidth = useColumnWidth() + SCREEN_MARGIN;
    const fullOptionCount = Math.floor(
      visibleWidth / MIN_STRIP_OPTION_WIDTH - 0.5,
    );
    const optionWidth = Math.round(visibleWidth / (fullOptionCount + 0.5));
    return (
      <FlatList
        horizontal
        role="radiogroup"
        aria-label="Preset"
        data={presets}
        getItemLayout={(_, index) => ({
          index,
          length: optionWidth,
          offset: index * optionWidth,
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
            width={optionWidth}
            onSelect={onSelect}
          />
        )}
      />
    );
  },
);

/** Returns the first `count` presets. A selected one from further on replaces the last. */
function takeFirstPresets(
  presets: readonly StylePreset[],
  count: number,
  selectedId: string | undefined,
): StylePreset[] {
  const selectedIndex = presets.findIndex(preset => preset.id === selectedId);
  const lastIndex = Math.max(count - 1, selectedIndex);
  return presets.filter((_, index) => index < count - 1 || index === lastIndex);
}

const PresetGrid = memo(
  ({ presets, selectedId, onSelect }: PresetListProps) => {
    const [isExpanded, setExpanded] = useState(false);
    const columnCount = Math.floor(useColumnWidth() / MIN_GRID_OPTION_WIDTH);
    // Rounded down, so that a rounding error cannot wrap a row's last option.
    const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
    const visiblePresets = isExpanded
      ? presets
      : takeFirstPresets(
          presets,
          COLLAPSED_ROW_COUNT * columnCount - 1,
          selectedId,
        );
    return (
      <View role="radiogroup" aria-label="Preset" style={styles.grid}>
        {visiblePresets.map(preset => (
          <PresetOption
            key={preset.id}
            preset={preset}
            isSelected={preset.id === selectedId}
            width={width}
            onSelect={onSelect}
          />
        ))}
        <PresetGridToggle
          isExpanded={isExpanded}
          width={width}
          onPress={() => setExpanded(!isExpanded)}
        />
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
