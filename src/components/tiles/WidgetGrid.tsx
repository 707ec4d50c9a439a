import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIMENSIONS_BY_SIZE } from '../../constants/widgetSizes';
import {
  getCapacity,
  getCellFrame,
  getGridMetrics,
  scaleGridMetrics,
} from '../../domain/widgets/gridMetrics';
import type { WidgetLayout } from '../../domain/widgets/snapshotFormat';
import type { WidgetSize } from '../../types/geometry';
import { sharedStyles } from '../ui/sharedStyles';
import { GridTile } from './GridTile';
import { WidgetSurface } from './WidgetSurface';

interface WidgetGridProps {
  layout: WidgetLayout;
  size: WidgetSize;
  scale: number;
  showsFreeCells?: boolean;
}

/** A picture of the widget for `layout`. It is not interactive. */
export function WidgetGrid({
  layout,
  size,
  scale,
  showsFreeCells = false,
}: WidgetGridProps): ReactElement {
  const metrics = scaleGridMetrics(
    getGridMetrics(layout, size, DIMENSIONS_BY_SIZE[size]),
    scale,
  );
  const capacity = getCapacity(layout, size);
  const cellCount = showsFreeCells
    ? capacity
    : Math.min(capacity, layout.tiles.length);
  return (
    <WidgetSurface size={size} scale={scale}>
      {Array.from({ length: cellCount }, (_, index) => (
        <View
          key={index}
          style={[
            sharedStyles.center,
            styles.cell,
            getCellFrame(metrics, index, scale),
          ]}
        >
          <GridTile
            tile={layout.tiles[index]}
            metrics={metrics}
            scale={scale}
          />
        </View>
      ))}
    </WidgetSurface>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute' },
});
