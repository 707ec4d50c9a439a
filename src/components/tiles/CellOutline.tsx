import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LABEL_HEIGHT } from '../../constants/widgetSizes';
import type { GridMetrics } from '../../domain/widgets/gridMetrics';

/** The alpha digits that are appended to the label color. */
const OUTLINE_ALPHA = '45';

interface CellOutlineProps {
  /** Already multiplied by `scale`. */
  metrics: GridMetrics;
  scale: number;
  labelColor: string;
}

/** The dashed outline of a free cell, where its icon would be. */
export function CellOutline({
  metrics,
  scale,
  labelColor,
}: CellOutlineProps): ReactElement {
  const shape = {
    width: metrics.iconSide,
    height: metrics.iconSide,
    marginBottom: metrics.isLabelVisible ? LABEL_HEIGHT * scale : 0,
    borderRadius: metrics.iconCornerRadius,
    borderColor: labelColor + OUTLINE_ALPHA,
  };
  return <View style={[styles.outline, shape]} />;
}

const styles = StyleSheet.create({
  outline: { borderWidth: 1, borderStyle: 'dashed' },
});
