import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { WidgetPreview } from '../../components/tiles/WidgetPreview';
import type { LayoutRecord, LayoutSettings } from '../../domain/layouts/layout';
import { applyStyleSettings } from '../../domain/layouts/uniformStyle';
import { resolveWidgetLayout } from '../../domain/widgets/widgetSnapshot';
import type { Size, WidgetSize } from '../../types/geometry';

interface StylePreviewProps {
  record: LayoutRecord;
  size: WidgetSize;
  bounds: Size;
  /** The values under the finger, which are drawn and not saved yet. */
  pendingChanges: StoreApi<Partial<LayoutSettings>>;
}

/** The only component that renders for each step of a slider. */
export function StylePreview({
  record,
  size,
  bounds,
  pendingChanges,
}: StylePreviewProps): ReactElement {
  // Deferred, so that a large grid skips steps and never holds up the slider.
  const changes = useDeferredValue(useStore(pendingChanges));
  const layout = useMemo(
    () => resolveWidgetLayout(applyStyleSettings(record, changes)),
    [changes, record],
  );
  return <WidgetPreview layout={layout} size={size} bounds={bounds} />;
}
