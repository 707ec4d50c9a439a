import {
  DIMENSIONS_BY_SIZE,
  LABEL_HEIGHT,
  WIDGET_PADDING,
} from '../../constants/widgetSizes';
import type { Point, Size, WidgetSize } from '../../types/geometry';
import {
  getGridMetrics,
  scaleGridMetrics,
  type GridMetrics,
} from '../widgets/gridMetrics';
import type { GridStyle } from './layout';

const BOARD_PADDING_X = 8;
const BOARD_PADDING_Y = 26;
const MAX_SCALE = 1.4;
/** The gap between the widget and the overflow items. The divider runs through its middle. */
export const DIVIDER_HEIGHT = 56;

/** Equal cells in rows. The first row's top left corner is at `x`, `y`. */
interface CellBlock extends Point {
  columnCount: number;
  cellHeight: number;
}

/** Positions on the editor's board, in points. */
export interface EditorGrid {
  metrics: GridMetrics;
  scale: number;
  capacity: number;
  widgetFrame: Point & Size;
  visibleBlock: CellBlock;
  overflowBlock: CellBlock;
}

export function createEditorGrid(
  style: GridStyle,
  size: WidgetSize,
  boardWidth: number,
): EditorGrid {
  const dimensions = DIMENSIONS_BY_SIZE[size];
  // Small uses the width of Medium for its scale and its overflow rows.
  const referenceWidth = Math.max(
    dimensions.width,
    DIMENSIONS_BY_SIZE.medium.width,
  );
  const scale = Math.min(
    MAX_SCALE,
    (boardWidth - 2 * BOARD_PADDING_X) / referenceWidth,
  );
  const metrics = scaleGridMetrics(
    getGridMetrics(style, size, dimensions),
    scale,
  );
  const { columnCount, rowCount, cellWidth, cellHeight } = metrics;
  const padding = WIDGET_PADDING * scale;
  const width = dimensions.width * scale;
  const height = dimensions.height * scale;
  const widgetFrame = {
    x: (boardWidth - width) / 2,
    y: BOARD_PADDING_Y,
    width,
    height,
  };
  const overflowColumnCount =
    columnCount * Math.floor(referenceWidth / dimensions.width);
  return {
    metrics,
    scale,
    capacity: columnCount * rowCount,
    widgetFrame,
    visibleBlock: {
      x: widgetFrame.x + padding,
      y: widgetFrame.y + padding,
      columnCount,
      cellHeight,
    },
    overflowBlock: {
      x: (boardWidth - overflowColumnCount * cellWidth) / 2,
      y: widgetFrame.y + height + DIVIDER_HEIGHT,
      columnCount: overflowColumnCount,
      cellHeight: Math.min(
        cellHeight,
        cellWidth + (LABEL_HEIGHT + WIDGET_PADDING) * scale,
      ),
    },
  };
}

export function getCellCenter(grid: EditorGrid, index: number): Point {
  'worklet';
  const isOverflow = index >= grid.capacity;
  const block = isOverflow ? grid.overflowBlock : grid.visibleBlock;
  const blockIndex = isOverflow ? index - grid.capacity : index;
  return {
    x:
      block.x +
      ((blockIndex % block.columnCount) + 0.5) * grid.metrics.cellWidth,
    y:
      block.y +
      (Math.floor(blockIndex / block.columnCount) + 0.5) * block.cellHeight,
  };
}

/** Returns the index of the cell nearest to `point`. It can exceed the last item's index. */
export function getNearestCellIndex(grid: EditorGrid, point: Point): number {
  'worklet';
  const isOverflow = point.y > grid.overflowBlock.y - DIVIDER_HEIGHT / 2;
  const block = isOverflow ? grid.overflowBlock : grid.visibleBlock;
  const column = Math.floor((point.x - block.x) / grid.metrics.cellWidth);
  const row = Math.max(0, Math.floor((point.y - block.y) / block.cellHeight));
  const columnIndex = Math.min(block.columnCount - 1, Math.max(0, column));
  const rowIndex = isOverflow ? row : Math.min(grid.metrics.rowCount - 1, row);
  return (
    (isOverflow ? grid.capacity : 0) +
    rowIndex * block.columnCount +
    columnIndex
  );
}

/** Returns the index of the cell that contains `point`, or -1. */
export function findCellIndex(grid: EditorGrid, point: Point): number {
  'worklet';
  const index = getNearestCellIndex(grid, point);
  const center = getCellCenter(grid, index);
  const block = index < grid.capacity ? grid.visibleBlock : grid.overflowBlock;
  const isInside =
    Math.abs(point.x - center.x) <= grid.metrics.cellWidth / 2 &&
    Math.abs(point.y - center.y) <= block.cellHeight / 2;
  return isInside ? index : -1;
}

export function getEditorGridHeight(
  grid: EditorGrid,
  itemCount: number,
): number {
  const { overflowBlock, widgetFrame } = grid;
  const overflowRowCount = Math.ceil(
    (itemCount - grid.capacity) / overflowBlock.columnCount,
  );
  const bottom =
    overflowRowCount > 0
      ? overflowBlock.y + overflowRowCount * overflowBlock.cellHeight
      : widgetFrame.y + widgetFrame.height;
  return bottom + BOARD_PADDING_Y / 2;
}
