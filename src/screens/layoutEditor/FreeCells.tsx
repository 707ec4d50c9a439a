import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GridTile } from '../../components/tiles/GridTile';
import { Icon } from '../../components/ui/Icon';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { LABEL_HEIGHT } from '../../constants/widgetSizes';
import {
  getCellCenter,
  type EditorGrid,
} from '../../domain/layouts/editorGrid';
import { resolveWidgetColors } from '../../domain/widgets/widgetColors';
import { useWidgetPaint } from '../../hooks/useWidgetPaint';

interface FreeCellsProps {
  grid: EditorGrid;
  itemCount: number;
  onAdd(): void;
}

/** Outlines the cells that are still free. The first one adds an item. */
export function FreeCells({
  grid,
  itemCount,
  onAdd,
}: FreeCellsProps): ReactElement[] {
  const { metrics, scale, capacity } = grid;
  const { cellWidth: width, cellHeight: height } = metrics;
  const paint = useWidgetPaint(resolveWidgetColors({ type: 'system' }));
  const outline = (
    <GridTile tile={undefined} metrics={metrics} scale={scale} paint={paint} />
  );
  const iconInset = {
    bottom: metrics.isLabelVisible ? LABEL_HEIGHT * scale : 0,
  };

  return Array.from(
    { length: Math.max(0, capacity - itemCount) },
    (_, offset) => {
      const center = getCellCenter(grid, itemCount + offset);
      const style = [
        sharedStyles.center,
        styles.cell,
        {
          left: center.x - width / 2,
          top: center.y - height / 2,
          width,
          height,
        },
      ];
      return offset === 0 ? (
        <SpringPressable
          key={offset}
          aria-label="Fill the next free cell"
          onPress={onAdd}
          style={style}
        >
          {outline}
          <View
            style={[StyleSheet.absoluteFill, sharedStyles.center, iconInset]}
          >
            <Icon name="plus" size={metrics.iconSide / 2} color="primary" />
          </View>
        </SpringPressable>
      ) : (
        <View key={offset} style={style}>
          {outline}
        </View>
      );
    },
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute' },
});
