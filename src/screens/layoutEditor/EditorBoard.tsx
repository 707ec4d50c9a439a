import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { WidgetSurface } from '../../components/tiles/WidgetSurface';
import { DotBoard } from '../../components/ui/DotBoard';
import { LABEL_BY_SIZE } from '../../constants/widgetSizes';
import { getCells } from '../../domain/layouts/arrangement';
import {
  getEditorGridHeight,
  type EditorGrid,
} from '../../domain/layouts/editorGrid';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { resolveWidgetColors } from '../../domain/widgets/widgetColors';
import { useWidgetPaint } from '../../hooks/useWidgetPaint';
import type { Size, WidgetSize } from '../../types/geometry';
import { BoardCells } from './BoardCells';
import type { CellActions } from './cellActions';
import { DraggedTile } from './DraggedTile';
import { OverflowDivider } from './OverflowDivider';
import { useBoardScroll } from './useBoardScroll';
import { useGridDrag } from './useGridDrag';

interface EditorBoardProps {
  record: LayoutRecord;
  size: WidgetSize;
  grid: EditorGrid;
  boardSize: Size;
  actions: CellActions;
}

/** The widget, the overflow items below it, and dragging between the two. */
export function EditorBoard({
  record: { layout, items },
  size,
  grid,
  boardSize,
  actions,
}: EditorBoardProps): ReactElement {
  const paint = useWidgetPaint(resolveWidgetColors(layout.widgetBackground));
  const cells = useMemo(() => getCells(items), [items]);
  const gridHeight = getEditorGridHeight(grid, items.length);
  const scroll = useBoardScroll(boardSize.height, gridHeight);
  const { gesture, dragStore, translation } = useGridDrag({
    grid,
    cells,
    scroll,
    onMove: actions.moveItem,
    onLongPress: actions.openItemMenu,
  });
  const { scrollToTop } = scroll;

  // A change of size or of the grid's dimensions brings the widget into view.
  useLayoutEffect(scrollToTop, [scrollToTop, size, grid.capacity]);

  return (
    <>
      <DotBoard size={boardSize} style={styles.board}>
        <Animated.ScrollView
          ref={scroll.ref}
          testID="editor-board"
          alwaysBounceVertical={false}
          scrollEnabled={scroll.maxOffset > 0}
          onScroll={scroll.handleScroll}
          scrollEventThrottle={1}
        >
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={{ height: gridHeight }}>
              <WidgetSurface
                size={size}
                scale={grid.visibleBlock.scale}
                paint={paint}
                style={{ left: grid.widgetFrame.x, top: grid.widgetFrame.y }}
              />
              {items.length > grid.capacity && (
                <OverflowDivider grid={grid} sizeLabel={LABEL_BY_SIZE[size]} />
              )}
              <BoardCells
                items={items}
                cells={cells}
                grid={grid}
                sizeLabel={LABEL_BY_SIZE[size]}
                widgetPaint={paint}
                dragStore={dragStore}
                mountedRange={scroll.mountedRange}
                actions={actions}
              />
            </View>
          </GestureDetector>
        </Animated.ScrollView>
      </DotBoard>
      <DraggedTile
        items={items}
        grid={grid}
        labelColor={paint.labelColor}
        dragStore={dragStore}
        translation={translation}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Absolute, so that its fixed size does not affect the measured size of its parent.
  board: { position: 'absolute' },
});
