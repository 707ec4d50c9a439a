import { memo, useDeferredValue } from 'react';
import { WidgetPreview } from '../../components/tiles/WidgetPreview';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { resolveWidgetLayout } from '../../domain/widgets/widgetSnapshot';
import type { Size, WidgetSize } from '../../types/geometry';

/** The size is that of the board. */
interface GridPreviewProps extends Size {
  record: LayoutRecord;
  size: WidgetSize;
}

/** Its board is still transparent in the sheet's first frame, so the grid mounts after that frame. */
export const GridPreview = memo(
  ({ record, size, ...bounds }: GridPreviewProps) => {
    const isMounted = useDeferredValue(true, false);
    return (
      isMounted && (
        <WidgetPreview
          layout={resolveWidgetLayout(record)}
          size={size}
          bounds={bounds}
        />
      )
    );
  },
);
