import { memo } from 'react';
import { WidgetPreview } from '../../components/tiles/WidgetPreview';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { resolveWidgetLayout } from '../../domain/widgets/widgetSnapshot';
import type { Size, WidgetSize } from '../../types/geometry';

/** The size is that of the board. */
interface GridPreviewProps extends Size {
  record: LayoutRecord;
  size: WidgetSize;
}

/** Memoized, so that typing in the sheet does not draw the grid again. */
export const GridPreview = memo(
  ({ record, size, ...bounds }: GridPreviewProps) => (
    <WidgetPreview
      layout={resolveWidgetLayout(record)}
      size={size}
      bounds={bounds}
    />
  ),
);
