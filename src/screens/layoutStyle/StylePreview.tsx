import {
  useContext,
  useDeferredValue,
  useMemo,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { WidgetGrid } from '../../components/tiles/WidgetGrid';
import { WidgetPreview } from '../../components/tiles/WidgetPreview';
import { createEditorGrid } from '../../domain/layouts/editorGrid';
import type { LayoutRecord, LayoutSettings } from '../../domain/layouts/layout';
import { applyStyleSettings } from '../../domain/layouts/uniformStyle';
import { resolveWidgetLayout } from '../../domain/widgets/widgetSnapshot';
import { SidePanelContext } from '../../hooks/ui/useSidePanel';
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
  // Deferred, so that a large grid skips steps and never blocks the slider.
  const changes = useDeferredValue(useStore(pendingChanges));
  const layout = useMemo(
    () => resolveWidgetLayout(applyStyleSettings(record, changes)),
    [changes, record],
  );
  const isInPanel = useContext(SidePanelContext);
  if (!isInPanel) {
    return <WidgetPreview layout={layout} size={size} bounds={bounds} />;
  }
  // This board covers the editor's, so the widget keeps the position that it has there.
  const { widgetFrame, visibleBlock } = createEditorGrid(
    record.layout,
    size,
    bounds,
  );
  return (
    <View style={[styles.widget, { left: widgetFrame.x, top: widgetFrame.y }]}>
      <WidgetGrid
        layout={layout}
        size={size}
        scale={visibleBlock.scale}
        showsFreeCells={layout.tiles.length === 0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { position: 'absolute' },
});
