import { memo } from 'react';
import { DIMENSIONS_BY_SIZE } from '../../constants/widgetSizes';
import type { WidgetLayout } from '../../domain/widgets/snapshotFormat';
import type { Size, WidgetSize } from '../../types/geometry';
import { WidgetGrid } from './WidgetGrid';

const MARGIN = 10;
const MAX_SCALE = 1.7;
/** Labels are unreadable below this scale. */
const MIN_LABELED_SCALE = 0.5;

interface WidgetPreviewProps {
  layout: WidgetLayout;
  size: WidgetSize;
  bounds: Size;
  showsFreeCells?: boolean;
}

/** The widget, as large as fits in `bounds`. */
export const WidgetPreview = memo(
  ({
    layout,
    size,
    bounds,
    showsFreeCells = layout.tiles.length === 0,
  }: WidgetPreviewProps) => {
    const { width, height } = DIMENSIONS_BY_SIZE[size];
    const scale = Math.min(
      MAX_SCALE,
      (bounds.width - 2 * MARGIN) / width,
      (bounds.height - 2 * MARGIN) / height,
    );
    return (
      <WidgetGrid
        layout={
          scale < MIN_LABELED_SCALE ? { ...layout, showLabels: false } : layout
        }
        size={size}
        scale={scale}
        showsFreeCells={showsFreeCells}
      />
    );
  },
);
