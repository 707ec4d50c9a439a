import { memo } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { GridTile } from '../../components/tiles/GridTile';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { SPRING_CONFIG } from '../../constants/theme';
import type { Item } from '../../domain/items/item';
import { getItemName } from '../../domain/items/itemDescription';
import {
  getCellCenter,
  type EditorGrid,
} from '../../domain/layouts/editorGrid';
import { resolveTile } from '../../domain/widgets/tileContent';
import { resolveWidgetColors } from '../../domain/widgets/widgetColors';
import { useWidgetPaint } from '../../hooks/useWidgetPaint';
import type { DragState } from './useGridDrag';

const DRAGGED_SCALE = 1.15;
const OVERFLOW_OPACITY = 0.65;

interface EditorCellProps {
  item: Item;
  index: number;
  isLast: boolean;
  grid: EditorGrid;
  sizeLabel: string;
  dragState: DragState;
  onEdit(itemId: string): void;
  onOpenMenu(itemId: string): void;
  onMove(itemId: string, toIndex: number): void;
}

export const EditorCell = memo(
  ({
    item,
    index,
    isLast,
    grid,
    sizeLabel,
    dragState,
    onEdit,
    onOpenMenu,
    onMove,
  }: EditorCellProps) => {
    const { itemIds, draggedTile } = dragState;
    const itemId = item.id;
    const paint = useWidgetPaint(resolveWidgetColors({ type: 'system' }));
    const width = grid.metrics.cellWidth;
    const height = grid.overflowBlock.cellHeight;

    // These two change only for the cells that a drag affects, so the others do no work per frame.
    const displayedIndex = useDerivedValue(() => {
      const position = itemIds.get().indexOf(itemId);
      return position === -1 ? index : position;
    });
    const dragCenter = useDerivedValue(() => {
      const dragged = draggedTile.get();
      return dragged?.itemId === itemId ? dragged.center : null;
    });

    const animatedStyle = useAnimatedStyle(() => {
      const isDragged = dragCenter.get() !== null;
      const center =
        dragCenter.get() ?? getCellCenter(grid, displayedIndex.get());
      const x = center.x - width / 2;
      const y = center.y - height / 2;
      return {
        zIndex: isDragged ? 1 : 0,
        opacity: withTiming(
          !isDragged && displayedIndex.get() >= grid.capacity
            ? OVERFLOW_OPACITY
            : 1,
        ),
        transform: [
          { translateX: isDragged ? x : withSpring(x, SPRING_CONFIG) },
          { translateY: isDragged ? y : withSpring(y, SPRING_CONFIG) },
          { scale: withSpring(isDragged ? DRAGGED_SCALE : 1, SPRING_CONFIG) },
        ],
      };
    });

    const accessibilityActions = [
      ...(index > 0 ? [{ name: 'moveEarlier', label: 'Move earlier' }] : []),
      ...(isLast ? [] : [{ name: 'moveLater', label: 'Move later' }]),
      { name: 'openMenu', label: 'More actions' },
    ];

    function handleAccessibilityAction({
      nativeEvent: { actionName },
    }: AccessibilityActionEvent): void {
      if (actionName === 'openMenu') {
        onOpenMenu(itemId);
      } else {
        onMove(itemId, actionName === 'moveEarlier' ? index - 1 : index + 1);
      }
    }

    const overflowNote =
      index >= grid.capacity ? `, not shown in ${sizeLabel}` : '';
    return (
      <Animated.View style={[styles.cell, { width, height }, animatedStyle]}>
        <SpringPressable
          aria-label={`${getItemName(item)}, item ${index + 1}${overflowNote}`}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => onEdit(itemId)}
          style={[sharedStyles.fill, sharedStyles.center]}
        >
          <View style={styles.content}>
            <GridTile
              tile={resolveTile(item)}
              metrics={grid.metrics}
              scale={grid.scale}
              paint={paint}
            />
          </View>
        </SpringPressable>
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  cell: { position: 'absolute', top: 0, left: 0 },
  content: { pointerEvents: 'none' },
});
