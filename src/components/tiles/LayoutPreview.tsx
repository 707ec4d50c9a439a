import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DIMENSIONS_BY_SIZE } from '../../constants/widgetSizes';
import type { WidgetLayout } from '../../domain/widgets/snapshotFormat';
import type { Size, WidgetSize } from '../../types/geometry';
import { DotBoard } from '../ui/DotBoard';
import { sharedStyles } from '../ui/sharedStyles';
import { WidgetGrid } from './WidgetGrid';

/** The widget's share of the board's width or height, whichever is reached first. */
const WIDTH_RATIO = 0.89;
const HEIGHT_RATIO = 0.8;
/** Labels take room in a widget, and icons that large would crowd a picture without them. */
const UNLABELED_ICON_RATIO = 0.88;

interface LayoutPreviewProps {
  layout: WidgetLayout;
  size?: WidgetSize;
  showsFreeCells?: boolean;
  boardSize?: Size;
  /** Must give the board its size, unless `boardSize` does. */
  style: StyleProp<ViewStyle>;
}

/** A widget on the dotted board, without labels, which would be too small to read. */
export function LayoutPreview({
  layout,
  size = 'medium',
  showsFreeCells = layout.tiles.length === 0,
  boardSize,
  style,
}: LayoutPreviewProps): ReactElement {
  const { width, height } = DIMENSIONS_BY_SIZE[size];
  const unlabeledLayout = {
    ...layout,
    showLabels: false,
    iconSize: layout.iconSize * (layout.showLabels ? UNLABELED_ICON_RATIO : 1),
  };
  return (
    <DotBoard size={boardSize} style={style}>
      {board => (
        <View
          aria-hidden
          style={[StyleSheet.absoluteFill, sharedStyles.center]}
        >
          <WidgetGrid
            layout={unlabeledLayout}
            size={size}
            scale={Math.min(
              (board.width * WIDTH_RATIO) / width,
              (board.height * HEIGHT_RATIO) / height,
            )}
            showsFreeCells={showsFreeCells}
          />
        </View>
      )}
    </DotBoard>
  );
}
