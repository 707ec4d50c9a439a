import {
  COLUMN_COUNT_RANGE,
  ROW_COUNT_RANGE_BY_SIZE,
} from '../../constants/limits';
import type { WidgetSize } from '../../types/geometry';
import { getCapacity } from '../widgets/gridMetrics';
import type { GridStyle } from './layout';

function findExtensibleDimension(
  { rowsBySize, columnsBySize }: GridStyle,
  size: WidgetSize,
): 'rows' | 'columns' | null {
  if (rowsBySize[size] < ROW_COUNT_RANGE_BY_SIZE[size].max) {
    return 'rows';
  }
  return columnsBySize[size] < COLUMN_COUNT_RANGE.max ? 'columns' : null;
}

/** Returns what would give the overflow items of `size` a cell, such as "Try Large or more rows". */
export function getOverflowAdvice(style: GridStyle, size: WidgetSize): string {
  const dimension = findExtensibleDimension(style, size);
  const options = [
    getCapacity(style, 'large') > getCapacity(style, size) && 'Large',
    dimension && `more ${dimension}`,
  ].filter(Boolean);
  return `Try ${options.join(' or ') || 'a second layout'}`;
}
