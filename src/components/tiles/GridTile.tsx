import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LABEL_HEIGHT } from '../../constants/widgetSizes';
import type { GridMetrics } from '../../domain/widgets/gridMetrics';
import type { TileContent } from '../../domain/widgets/snapshotFormat';
import type { WidgetPaint } from '../../hooks/useWidgetPaint';
import { Tile } from './Tile';

/** The alpha digits of a free cell's outline, which takes the label color. */
const OUTLINE_ALPHA = '45';

interface GridTileProps {
  /** Undefined draws the dashed outline of a free cell. */
  tile: TileContent | undefined;
  metrics: GridMetrics;
  scale: number;
  paint: WidgetPaint;
}

/** The content of one grid cell. `metrics` is already multiplied by `scale`. */
export function GridTile({
  tile,
  metrics,
  scale,
  paint,
}: GridTileProps): ReactElement {
  const { iconSide, iconCornerRadius, isLabelVisible, cellWidth } = metrics;
  if (tile) {
    return (
      <Tile
        tile={tile}
        side={iconSide}
        cornerRadius={iconCornerRadius}
        labelWidth={isLabelVisible ? cellWidth : undefined}
        labelScale={scale}
        labelColor={paint.labelColor}
        hasLabelShadow={paint.isTransparent}
      />
    );
  }
  const outlineStyle = {
    width: iconSide,
    height: iconSide,
    marginBottom: isLabelVisible ? LABEL_HEIGHT * scale : 0,
    borderRadius: iconCornerRadius,
    borderColor: paint.labelColor + OUTLINE_ALPHA,
  };
  return <View style={[styles.outline, outlineStyle]} />;
}

const styles = StyleSheet.create({
  outline: { borderWidth: 1, borderStyle: 'dashed' },
});
