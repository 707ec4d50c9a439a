import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIMENSIONS_BY_SIZE } from '../../constants/widgetSizes';
import { isGap } from '../../domain/layouts/layoutRecord';
import {
  getCapacity,
  getCellFrame,
  getGridMetrics,
  scaleGridMetrics,
} from '../../domain/widgets/gridMetrics';
import type { WidgetLayout } from '../../domain/widgets/snapshotFormat';
import { useWidgetPaint } from '../../hooks/useWidgetPaint';
import type { WidgetSize } from '../../types/geometry';
import { CellOutline } from './CellOutline';
import { getTileProps, Tile } from './Tile';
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
  const paint = useWidgetPaint(layout);
  const tileProps = getTileProps(metrics, scale, paint);
  return (
    <WidgetSurface size={size} scale={scale} paint={paint}>
      {Array.from({ length: getCapacity(layout, size) }, (_, index) => {
        const tile = layout.tiles[index];
        return (
          (tile ? !isGap(tile) : showsFreeCells) && (
            <View
              key={index}
              style={[styles.cell, getCellFrame(metrics, index, scale)]}
            >
              {tile ? (
                <Tile tile={tile} {...tileProps} />
              ) : (
                <CellOutline
                  metrics={metrics}
                  scale={scale}
                  labelColor={paint.labelColor}
                />
              )}
            </View>
          )
        );
      })}
    </WidgetSurface>
  );
}

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
