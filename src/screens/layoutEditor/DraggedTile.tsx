import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useStore, type StoreApi } from 'zustand';
import { Tile } from '../../components/tiles/Tile';
import type { Item } from '../../domain/items/item';
import { getCellBlock, type EditorGrid } from '../../domain/layouts/editorGrid';
import { resolveTile } from '../../domain/widgets/tileContent';
import type { Point } from '../../types/geometry';
import type { Drag } from './useGridDrag';

const DRAGGED_SCALE = 1.2;

interface DraggedTileProps {
  items: readonly Item[];
  grid: EditorGrid;
  labelColor: string;
  dragStore: StoreApi<Drag | null>;
  translation: SharedValue<Point>;
}

/** The icon under the finger. It lies outside the board, which would clip it. */
export function DraggedTile({
  items,
  grid,
  labelColor,
  dragStore,
  translation,
}: DraggedTileProps): ReactElement | null {
  const drag = useStore(dragStore);
  const movement = useAnimatedStyle(() => ({
    transform: [
      { translateX: translation.get().x },
      { translateY: translation.get().y },
    ],
  }));
  const item = drag && items[drag.fromIndex];
  if (!item) {
    return null;
  }
  const { metrics } = getCellBlock(grid, drag.fromIndex);
  const side = metrics.iconSide * DRAGGED_SCALE;
  const position = {
    left: drag.startCenter.x - side / 2,
    top: drag.startCenter.y - side / 2,
  };
  return (
    <Animated.View
      aria-hidden
      testID="dragged-tile"
      style={[styles.tile, position, movement]}
    >
      <Tile
        tile={resolveTile(item)}
        side={side}
        cornerRadius={metrics.iconCornerRadius * DRAGGED_SCALE}
        labelColor={labelColor}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', pointerEvents: 'none' },
});
