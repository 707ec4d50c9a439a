import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Item } from '../../domain/items/item';
import { moveCell, type Cells } from '../../domain/layouts/arrangement';
import {
  getCellBlock,
  getCellCenter,
  type EditorGrid,
} from '../../domain/layouts/editorGrid';
import { isGap } from '../../domain/layouts/layoutRecord';
import { SYSTEM_WIDGET_COLORS } from '../../domain/widgets/widgetColors';
import { useWidgetPaint, type WidgetPaint } from '../../hooks/useWidgetPaint';
import type { CellActions } from './cellActions';
import { EditorCell } from './EditorCell';
import { FreeCell } from './FreeCell';
import type { BoardScroll } from './useBoardScroll';
import type { Drag } from './useGridDrag';

interface BoardCellsProps {
  items: readonly Item[];
  cells: Cells;
  grid: EditorGrid;
  sizeLabel: string;
  widgetPaint: WidgetPaint;
  dragStore: StoreApi<Drag | null>;
  mountedRange: BoardScroll['mountedRange'];
  actions: CellActions;
}

/** The cells near the viewport, in reading order. During a drag, they are drawn as a drop would leave them. */
export function BoardCells({
  items,
  cells,
  grid,
  sizeLabel,
  widgetPaint,
  dragStore,
  mountedRange,
  actions,
}: BoardCellsProps): ReactElement[] {
  const drag = useStore(dragStore);
  const boardPaint = useWidgetPaint(SYSTEM_WIDGET_COLORS);
  const displayedCells = drag
    ? moveCell(cells, drag.fromIndex, drag.toIndex)
    : cells;
  const getPaint = (index: number): WidgetPaint =>
    index < grid.capacity ? widgetPaint : boardPaint;

  function isMounted(index: number): boolean {
    const { y } = getCellCenter(grid, index);
    return (
      index < grid.capacity || (y > mountedRange.top && y < mountedRange.bottom)
    );
  }

  function renderItem(index: number): ReactElement | null {
    const item = items[index];
    if (!item || isGap(item)) {
      return null;
    }
    const displayedIndex = drag ? displayedCells.indexOf(item.id) : index;
    const isDragged = item.id === drag?.itemId;
    if (!isDragged && !isMounted(displayedIndex)) {
      return null;
    }
    const center = getCellCenter(grid, displayedIndex);
    return (
      <EditorCell
        key={item.id}
        item={item}
        index={index}
        isLast={index === items.length - 1}
        overflowSizeLabel={
          displayedIndex < grid.capacity ? undefined : sizeLabel
        }
        block={getCellBlock(grid, displayedIndex)}
        paint={getPaint(displayedIndex)}
        actions={actions}
        centerX={center.x}
        centerY={center.y}
        isDragged={isDragged}
      />
    );
  }

  function renderFreeCell(index: number): ReactElement | null {
    const isFree = !displayedCells[index] || index === drag?.toIndex;
    if (!isFree || !isMounted(index)) {
      return null;
    }
    return (
      <FreeCell
        key={`free:${index}`}
        grid={grid}
        index={index}
        gapId={cells[index] === null ? items[index]?.id : undefined}
        isNext={drag === null && index === items.length}
        paint={getPaint(index)}
        actions={actions}
      />
    );
  }

  return Array.from(
    { length: Math.max(grid.capacity, items.length) },
    (_, index) => [renderFreeCell(index), renderItem(index)],
  )
    .flat()
    .filter(cell => cell !== null);
}
