import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LABEL_HEIGHT } from '../../constants/widgetSizes';
import type { GridMetrics } from '../../domain/widgets/gridMetrics';
import type { WidgetTile } from '../../domain/widgets/snapshotFormat';
import { useColors } from '../../hooks/useTheme';
import { Tile } from './Tile';

interface GridTileProps {
  /** Undefined draws the dashed outline of a free cell. */
  tile: WidgetTile | undefined;
  metrics: GridMetrics;
  scale: number;
}

/** The content of one grid cell. `metrics` is already multiplied by `scale`. */
export function GridTile({
  tile,
  metrics,
  scale,
}: GridTileProps): ReactElement {
  const colors = useColors();
  const { iconSide, iconCornerRadius, isLabelVisible, cellWidth } = metrics;
  if (tile) {
    return (
      <Tile
        tile={tile}
        side={iconSide}
        cornerRadius={iconCornerRadius}
        labelWidth={isLabelVisible ? cellWidth : undefined}
        labelScale={scale}
      />
    );
  }
  const placeholderStyle = {
    width: iconSide,
    height: iconSide,
    marginBottom: isLabelVisible ? LABEL_HEIGHT * scale : 0,
    borderRadius: iconCornerRadius,
    borderColor: colors.outlineStrong,
  };
  return <View style={[styles.placeholder, placeholderStyle]} />;
}

const styles = StyleSheet.create({
  placeholder: { borderWidth: 1, borderStyle: 'dashed' },
});
