import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tile } from '../../components/tiles/Tile';
import { WidgetPreview } from '../../components/tiles/WidgetPreview';
import { WidgetSurface } from '../../components/tiles/WidgetSurface';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { DIMENSIONS_BY_SIZE } from '../../constants/widgetSizes';
import type { Item } from '../../domain/items/item';
import type { Layout, LayoutRecord } from '../../domain/layouts/layout';
import { replaceItem } from '../../domain/layouts/uniformStyle';
import { resolveTile } from '../../domain/widgets/tileContent';
import { resolveWidgetColors } from '../../domain/widgets/widgetColors';
import { resolveWidgetLayout } from '../../domain/widgets/widgetSnapshot';
import { useHasSidePanel } from '../../hooks/ui/useSidePanel';
import { useEditorSize } from '../../hooks/useEditorSize';
import { useWidgetPaint } from '../../hooks/useWidgetPaint';
import type { Size } from '../../types/geometry';

const MARGIN = 8;
const MAX_SIDE = 240;
/** Fractions of the large tile's side, which includes its label and its backdrop. */
const ICON_RATIO = 0.62;
const LABEL_WIDTH_RATIO = 0.92;
/** The side at which the label has its size in a widget. */
const UNSCALED_LABEL_SIDE = 115;
/** The shares of the height when the widget is shown below the large tile. */
const TILE_HEIGHT_RATIO = 0.36;
const WIDGET_HEIGHT_RATIO = 0.58;

interface LargeTileProps {
  layout: Layout;
  item: Item;
  side: number;
}

/** The tile and its label, on the layout's widget background if that is not the system's. */
function LargeTile({ layout, item, side }: LargeTileProps): ReactElement {
  const paint = useWidgetPaint(resolveWidgetColors(layout.widgetBackground));
  const iconSide = side * ICON_RATIO;
  return (
    <View
      testID="item-preview"
      style={[sharedStyles.center, { width: side, height: side }]}
    >
      {(paint.background !== null || paint.isTransparent) && (
        <WidgetSurface
          size="small"
          scale={side / DIMENSIONS_BY_SIZE.small.width}
          paint={paint}
          style={styles.backdrop}
        />
      )}
      <Tile
        tile={resolveTile(item)}
        side={iconSide}
        cornerRadius={(iconSide * layout.cornerRadius) / 100}
        labelWidth={side * LABEL_WIDTH_RATIO}
        labelScale={Math.max(1, side / UNSCALED_LABEL_SIDE)}
        labelColor={paint.labelColor}
        hasLabelShadow={paint.isTransparent}
      />
    </View>
  );
}

interface EditedItemPreviewProps {
  record: LayoutRecord;
  /** Takes the place of the record's item with the same ID. */
  item: Item;
  bounds: Size;
}

/** The item as it will be saved: large, and beside a side panel also in its widget. */
export function EditedItemPreview({
  record,
  item,
  bounds,
}: EditedItemPreviewProps): ReactElement {
  const { layout } = record;
  const size = useEditorSize(layout.id);
  const showsWidget = useHasSidePanel();
  const tileHeight = bounds.height * (showsWidget ? TILE_HEIGHT_RATIO : 1);
  return (
    <>
      <LargeTile
        layout={layout}
        item={item}
        side={Math.min(MAX_SIDE, tileHeight - 2 * MARGIN)}
      />
      {showsWidget && (
        <View aria-hidden style={styles.widget}>
          <WidgetPreview
            layout={resolveWidgetLayout(replaceItem(record, item))}
            size={size}
            bounds={{ ...bounds, height: bounds.height * WIDGET_HEIGHT_RATIO }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute' },
  widget: { marginTop: 2 * MARGIN },
});
