import {
  useDeferredValue,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { WidgetSurface } from '../../components/tiles/WidgetSurface';
import { LABEL_BY_SIZE } from '../../constants/widgetSizes';
import type { Item } from '../../domain/items/item';
import {
  createEditorGrid,
  getEditorGridHeight,
} from '../../domain/layouts/editorGrid';
import type { GridStyle } from '../../domain/layouts/layout';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { Size, WidgetSize } from '../../types/geometry';
import { EditorCell } from './EditorCell';
import { FreeCells } from './FreeCells';
import { OverflowDivider } from './OverflowDivider';
import { useGridDrag } from './useGridDrag';

const URGENT_OVERFLOW_ROW_COUNT = 3;

interface EditorBoardProps {
  items: readonly Item[];
  gridStyle: GridStyle;
  size: WidgetSize;
  boardSize: Size;
  isScrolledToTop: boolean;
  onAdd(): void;
  onEdit(itemId: string): void;
  onOpenMenu(itemId: string): void;
  onMove(itemId: string, toIndex: number): boolean;
  /** Shown below the grid. */
  children: ReactNode;
}

/** The widget, the overflow items below it, and dragging between the two. */
export function EditorBoard({
  items,
  gridStyle: { columnsBySize, rowsBySize, iconSize, cornerRadius, showLabels },
  size,
  boardSize,
  isScrolledToTop,
  onAdd,
  onEdit,
  onOpenMenu,
  onMove,
  children,
}: EditorBoardProps): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });
  const [footerSize, handleFooterLayout] = useMeasuredSize();
  const grid = useMemo(
    () =>
      createEditorGrid(
        { columnsBySize, rowsBySize, iconSize, cornerRadius, showLabels },
        size,
        boardSize.width,
      ),
    [
      boardSize.width,
      columnsBySize,
      rowsBySize,
      cornerRadius,
      iconSize,
      showLabels,
      size,
    ],
  );
  // Cells far below the divider follow a style change later, so that a slider stays responsive.
  const deferredGrid = useDeferredValue(grid);
  const urgentCellCount =
    grid.capacity + URGENT_OVERFLOW_ROW_COUNT * grid.overflowBlock.columnCount;
  const itemIds = useMemo(() => items.map(item => item.id), [items]);
  const gridHeight = getEditorGridHeight(grid, items.length);
  const sizeLabel = LABEL_BY_SIZE[size];
  const { gesture, dragState } = useGridDrag({
    grid,
    itemIds,
    scrollRef,
    scrollOffset,
    viewportHeight: boardSize.height,
    maxScrollOffset: Math.max(
      0,
      gridHeight + footerSize.height - boardSize.height,
    ),
    onMove,
    onLongPress: onOpenMenu,
  });

  useEffect(() => {
    if (isScrolledToTop) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [isScrolledToTop, scrollRef]);

  return (
    <Animated.ScrollView
      ref={scrollRef}
      testID="editor-board"
      alwaysBounceVertical={false}
      onScroll={handleScroll}
      scrollEventThrottle={1}
      contentContainerStyle={styles.content}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.grid, { height: gridHeight }]}>
          <WidgetSurface
            size={size}
            scale={grid.scale}
            style={{ left: grid.widgetFrame.x, top: grid.widgetFrame.y }}
          />
          {items.length > grid.capacity && (
            <OverflowDivider grid={grid} sizeLabel={sizeLabel} />
          )}
          {items.map((item, index) => (
            <EditorCell
              key={item.id}
              item={item}
              index={index}
              isLast={index === items.length - 1}
              grid={index < urgentCellCount ? grid : deferredGrid}
              sizeLabel={sizeLabel}
              dragState={dragState}
              onEdit={onEdit}
              onOpenMenu={onOpenMenu}
              onMove={onMove}
            />
          ))}
          <FreeCells grid={grid} itemCount={items.length} onAdd={onAdd} />
        </View>
      </GestureDetector>
      <View onLayout={handleFooterLayout}>{children}</View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-between' },
  grid: { zIndex: 1 },
});
