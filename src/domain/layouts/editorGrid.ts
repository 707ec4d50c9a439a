import {
  DIMENSIONS_BY_SIZE,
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
const BOARD_PADDING_Y = 16;
const MAX_SCALE = 1.7;
/** A widget shrinks by up to this factor if it then fits the board's height. */
const MIN_FIT_RATIO = 0.8;
/** Overflow cells stay large enough to hold, however small the widget's cells are. */
const OVERFLOW_CELL = { minWidth: 66, height: 76 };
/** The gap between the widget and the overflow items. The divider runs through its middle. */
export const DIVIDER_HEIGHT = 56;

/** Equal cells in rows. The first row's top left corner is at `x`, `y`. */
export interface CellBlock extends Point {
  metrics: GridMetrics;
  scale: number;
  /** Constant for overflow cells, whose tiles then need no render when the column count changes. */
  labelWidth: number;
}

/** Positions on the editor's board, in points. */
export interface EditorGrid {
  capacity: number;
  widgetFrame: Point & Size;
  visibleBlock: CellBlock;
  overflowBlock: CellBlock;
}

/** Small uses the width of Medium for its scale and its overflow rows. */
function getReferenceWidth(size: WidgetSize): number {
  return Math.max(
    DIMENSIONS_BY_SIZE[size].width,
    DIMENSIONS_BY_SIZE.medium.width,
  );
}

function getScale(size: WidgetSize, board: Size): number {
  const widthScale = Math.min(
    MAX_SCALE,
    (board.width - 2 * BOARD_PADDING_X) / getReferenceWidth(size),
  );
  const heightScale =
    (board.height - 2 * BOARD_PADDING_Y) / DIMENSIONS_BY_SIZE[size].height;
  return heightScale >= widthScale * MIN_FIT_RATIO
    ? Math.min(widthScale, heightScale)
    : widthScale;
}

function getOverflowMetrics(
  style: GridStyle,
  size: WidgetSize,
  rowWidth: number,
): GridMetrics {
  const widgetCount = Math.floor(
    getReferenceWidth(size) / DIMENSIONS_BY_SIZE[size].width,
  );
  const columnCount = Math.min(
    style.columnsBySize[size] * widgetCount,
    Math.floor(rowWidth / OVERFLOW_CELL.minWidth),
  );
  return getGridMetrics(
    {
      ...style,
      columnsBySize: { ...style.columnsBySize, [size]: columnCount },
      rowsBySize: { ...style.rowsBySize, [size]: 1 },
    },
    size,
    {
      width: rowWidth + 2 * WIDGET_PADDING,
      height: OVERFLOW_CELL.height + 2 * WIDGET_PADDING,
    },
  );
}

export function createEditorGrid(
  style: GridStyle,
  size: WidgetSize,
  board: Size,
): EditorGrid {
  const dimensions = DIMENSIONS_BY_SIZE[size];
  const scale = getScale(size, board);
  const metrics = scaleGridMetrics(
    getGridMetrics(style, size, dimensions),
    scale,
  );
  const padding = WIDGET_PADDING * scale;
  const width = dimensions.width * scale;
  const height = dimensions.height * scale;
  const x = (board.width - width) / 2;
  const rowWidth = getReferenceWidth(size) * scale - 2 * padding;
  return {
    capacity: metrics.columnCount * metrics.rowCount,
    widgetFrame: { x, y: BOARD_PADDING_Y, width, height },
    visibleBlock: {
      x: x + padding,
      y: BOARD_PADDING_Y + padding,
      metrics,
      scale,
      labelWidth: metrics.cellWidth,
    },
    overflowBlock: {
      x: (board.width - rowWidth) / 2,
      y: BOARD_PADDING_Y + height + DIVIDER_HEIGHT,
      metrics: getOverflowMetrics(style, size, rowWidth),
      scale: 1,
      labelWidth: OVERFLOW_CELL.minWidth,
    },
  };
}

export function getCellBlock(grid: EditorGrid, index: number): CellBlock {
  'worklet';
  return index < grid.capacity ? grid.visibleBlock : grid.overflowBlock;
}

export function getCellCenter(grid: EditorGrid, index: number): Point {
  'worklet';
  const { x, y, metrics } = getCellBlock(grid, index);
  const { columnCount, cellWidth, cellHeight } = metrics;
  const blockIndex = index < grid.capacity ? index : index - grid.capacity;
  return {
    x: x + ((blockIndex % columnCount) + 0.5) * cellWidth,
    y: y + (Math.floor(blockIndex / columnCount) + 0.5) * cellHeight,
  };
}

/** Returns the cell of `block` nearest to `point`, counted from the block's first cell. */
function getNearestBlockIndex(
  { x, y, metrics }: CellBlock,
  point: Point,
  rowCount: number,
): number {
  'worklet';
  const column = Math.floor((point.x - x) / metrics.cellWidth);
  const row = Math.floor((point.y - y) / metrics.cellHeight);
  return (
    Math.max(0, Math.min(rowCount - 1, row)) * metrics.columnCount +
    Math.max(0, Math.min(metrics.columnCount - 1, column))
  );
}

/** Returns where a drop at `point` lands: on any cell of the widget, or among the overflow cells. */
export function getDropIndex(
  grid: EditorGrid,
  point: Point,
  cellCount: number,
): number {
  'worklet';
  const { capacity, visibleBlock, overflowBlock } = grid;
  const isOverflow =
    cellCount > capacity && point.y > overflowBlock.y - DIVIDER_HEIGHT / 2;
  return isOverflow
    ? Math.min(
        cellCount - 1,
        capacity + getNearestBlockIndex(overflowBlock, point, Infinity),
      )
    : getNearestBlockIndex(visibleBlock, point, visibleBlock.metrics.rowCount);
}

/** Returns the index of the cell that contains `point`, or -1. */
export function findCellIndex(grid: EditorGrid, point: Point): number {
  'worklet';
  const index = getDropIndex(grid, point, Infinity);
  const center = getCellCenter(grid, index);
  const { cellWidth, cellHeight } = getCellBlock(grid, index).metrics;
  const isInside =
    Math.abs(point.x - center.x) <= cellWidth / 2 &&
    Math.abs(point.y - center.y) <= cellHeight / 2;
  return isInside ? index : -1;
}

export function getEditorGridHeight(
  { capacity, overflowBlock, widgetFrame }: EditorGrid,
  cellCount: number,
): number {
  const { columnCount, cellHeight } = overflowBlock.metrics;
  const overflowRowCount = Math.ceil((cellCount - capacity) / columnCount);
  const bottom =
    overflowRowCount > 0
      ? overflowBlock.y + overflowRowCount * cellHeight
      : widgetFrame.y + widgetFrame.height;
  // Rounded down, so that a widget which was scaled to fit does not scroll by a fraction.
  return Math.floor(bottom + BOARD_PADDING_Y);
}
