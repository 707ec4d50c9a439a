import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WidgetGrid } from '../../components/tiles/WidgetGrid';
import { DotBoard } from '../../components/ui/DotBoard';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { DIMENSIONS_BY_SIZE } from '../../constants/widgetSizes';
import {
  ILLUSTRATION_LAYOUT,
  SMALL_ILLUSTRATION_LAYOUTS,
} from '../../domain/widgets/illustrationLayout';
import type { Size } from '../../types/geometry';

const BOARD_PADDING = 16;
const { medium, small } = DIMENSIONS_BY_SIZE;
/** The Home Screen's spacing, at which two small widgets are as wide as a medium one. */
const WIDGET_SPACING = medium.width - 2 * small.width;
const MIN_TWO_ROW_HEIGHT = 240;

/** A medium widget and, if `size` is high enough, two small ones in other styles. */
function renderWidgets(size: Size): ReactElement {
  const hasTwoRows = size.height >= MIN_TWO_ROW_HEIGHT;
  const height =
    medium.height + (hasTwoRows ? WIDGET_SPACING + small.height : 0);
  const scale = Math.min(
    (size.width - 2 * BOARD_PADDING) / medium.width,
    (size.height - 2 * BOARD_PADDING) / height,
  );
  const gap = WIDGET_SPACING * scale;
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, sharedStyles.center, { gap }]}
    >
      <WidgetGrid layout={ILLUSTRATION_LAYOUT} size="medium" scale={scale} />
      {hasTwoRows && (
        <View style={[styles.row, { gap }]}>
          {SMALL_ILLUSTRATION_LAYOUTS.map((layout, index) => (
            <WidgetGrid
              key={index}
              layout={layout}
              size="small"
              scale={scale}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** Takes the height that the banners and the text leave free. */
export function FirstRunPicture(): ReactElement {
  return <DotBoard style={styles.board}>{renderWidgets}</DotBoard>;
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, minHeight: 110, maxHeight: 420 },
  row: { flexDirection: 'row' },
});
