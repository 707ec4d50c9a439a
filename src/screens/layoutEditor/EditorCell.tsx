import { memo, useState } from 'react';
import {
  Pressable,
  StyleSheet,
  type AccessibilityActionEvent,
} from 'react-native';
import Animated, {
  cubicBezier,
  useReducedMotion,
} from 'react-native-reanimated';
import { getTileProps, Tile } from '../../components/tiles/Tile';
import { useGuardedPress } from '../../components/ui/useGuardedPress';
import { PRESSED_ICON_SCALE } from '../../constants/theme';
import type { Item } from '../../domain/items/item';
import { getItemName } from '../../domain/items/itemDescription';
import type { CellBlock } from '../../domain/layouts/editorGrid';
import { resolveTile } from '../../domain/widgets/tileContent';
import type { WidgetPaint } from '../../hooks/useWidgetPaint';
import type { CellActions } from './cellActions';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const OVERFLOW_OPACITY = 0.65;
/** One transition moves the cell and shrinks it on a press, with a spring's slight overshoot. */
const SPRING_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 220,
  transitionTimingFunction: cubicBezier(0.3, 1.25, 0.6, 1),
} as const;

interface EditorCellProps {
  item: Item;
  index: number;
  isLast: boolean;
  /** The name of the widget size, for a cell that this size does not show. */
  overflowSizeLabel: string | undefined;
  block: CellBlock;
  paint: WidgetPaint;
  actions: CellActions;
  centerX: number;
  centerY: number;
  /** The tile is drawn under the finger instead. */
  isDragged: boolean;
}

/** An item on the board. */
export const EditorCell = memo(
  ({
    item,
    index,
    isLast,
    overflowSizeLabel,
    block,
    paint,
    actions,
    centerX,
    centerY,
    isDragged,
  }: EditorCellProps) => {
    const isMotionReduced = useReducedMotion();
    const [isPressed, setPressed] = useState(false);
    const handlePress = useGuardedPress(() => actions.editItem(item.id));
    const { cellWidth: width, cellHeight: height } = block.metrics;
    const opacity = overflowSizeLabel ? OVERFLOW_OPACITY : 1;
    const frame = {
      width,
      height,
      opacity: isDragged ? 0 : opacity,
      transform: [
        { translateX: centerX - width / 2 },
        { translateY: centerY - height / 2 },
        { scale: isPressed ? PRESSED_ICON_SCALE : 1 },
      ],
    };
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
      <AnimatedPressable
        role="button"
        aria-label={`${getItemName(item)}, item ${index + 1}${overflowNote}`}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={handleAccessibilityAction}
        // Android otherwise applies the opacity to the tile's color and to its gradient separately.
        needsOffscreenAlphaCompositing={overflowSizeLabel !== undefined}
        onPress={handlePress}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        style={[styles.cell, frame, !isMotionReduced && SPRING_TRANSITION]}
      >
        <Tile
          tile={resolveTile(item)}
          {...getTileProps(block.metrics, block.scale, paint)}
          labelWidth={
            block.metrics.isLabelVisible ? block.labelWidth : undefined
          }
        />
      </AnimatedPressable>
    );
  },
);

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
});
