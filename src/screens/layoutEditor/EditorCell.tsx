import { memo } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { GridTile } from '../../components/tiles/GridTile';
import { SpringPressable } from '../../components/ui/SpringPressable';
import type { Item } from '../../domain/items/item';
import { getItemName } from '../../domain/items/itemDescription';
import type { CellBlock } from '../../domain/layouts/editorGrid';
import { resolveTile } from '../../domain/widgets/tileContent';
import type { WidgetPaint } from '../../hooks/useWidgetPaint';
import type { CellActions } from './cellActions';

const OVERFLOW_OPACITY = 0.65;
const MOVE_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 180,
  transitionTimingFunction: 'ease-out',
} as const;

interface CellButtonProps {
  item: Item;
  index: number;
  isLast: boolean;
  /** The name of the widget size, for a cell that this size does not show. */
  overflowSizeLabel: string | undefined;
  block: CellBlock;
  paint: WidgetPaint;
  actions: CellActions;
}

const CellButton = memo(
  ({
    item,
    index,
    isLast,
    overflowSizeLabel,
    block,
    paint,
    actions,
  }: CellButtonProps) => {
    const accessibilityActions = [
      ...(index > 0 ? [{ name: 'moveEarlier', label: 'Move earlier' }] : []),
      ...(isLast ? [] : [{ name: 'moveLater', label: 'Move later' }]),
      { name: 'insertGap', label: 'Insert gap before' },
      { name: 'openMenu', label: 'More actions' },
    ];

    function handleAccessibilityAction({
      nativeEvent,
    }: AccessibilityActionEvent): void {
      switch (nativeEvent.actionName) {
        case 'moveEarlier':
          return actions.moveItem(item.id, index - 1);
        case 'moveLater':
          return actions.moveItem(item.id, index + 1);
        case 'insertGap':
          return actions.insertGap(index);
        case 'openMenu':
          return actions.openItemMenu(item.id);
      }
    }

    const overflowNote = overflowSizeLabel
      ? `, not shown in ${overflowSizeLabel}`
      : '';
    return (
      <SpringPressable
        aria-label={`${getItemName(item)}, item ${index + 1}${overflowNote}`}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => actions.editItem(item.id)}
        style={styles.button}
      >
        <GridTile
          tile={resolveTile(item)}
          metrics={block.metrics}
          scale={block.scale}
          paint={paint}
        />
      </SpringPressable>
    );
  },
);

interface EditorCellProps extends CellButtonProps {
  centerX: number;
  centerY: number;
  /** The tile is drawn under the finger instead. */
  isDragged: boolean;
}

/** An item on the board. A change of position moves it without rendering its tile again. */
export const EditorCell = memo(
  ({ centerX, centerY, isDragged, ...buttonProps }: EditorCellProps) => {
    const isMotionReduced = useReducedMotion();
    const { cellWidth: width, cellHeight: height } = buttonProps.block.metrics;
    const opacity = buttonProps.overflowSizeLabel ? OVERFLOW_OPACITY : 1;
    const frame = {
      width,
      height,
      opacity: isDragged ? 0 : opacity,
      transform: [
        { translateX: centerX - width / 2 },
        { translateY: centerY - height / 2 },
      ],
    };
    return (
      <Animated.View
        style={[styles.cell, frame, !isMotionReduced && MOVE_TRANSITION]}
      >
        <CellButton {...buttonProps} />
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  cell: { position: 'absolute', top: 0, left: 0 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
});
