import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Tile } from '../../components/tiles/Tile';
import type { Item } from '../../domain/items/item';
import type { CellBlock } from '../../domain/layouts/editorGrid';
import { resolveTile } from '../../domain/widgets/tileContent';
import type { Point } from '../../types/geometry';

const DRAGGED_SCALE = 1.2;

interface DraggedTileProps {
  item: Item;
  block: CellBlock;
  labelColor: string;
  startCenter: Point;
  translation: SharedValue<Point>;
}

/** The icon under the finger. It lies outside the board, which would clip it. */
export function DraggedTile({
  item,
  block: { metrics },
  labelColor,
  startCenter,
  translation,
}: DraggedTileProps): ReactElement {
  const side = metrics.iconSide * DRAGGED_SCALE;
  const position = {
    left: startCenter.x - side / 2,
    top: startCenter.y - side / 2,
  };
  const movement = useAnimatedStyle(() => ({
    transform: [
      { translateX: translation.get().x },
      { translateY: translation.get().y },
    ],
  }));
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
