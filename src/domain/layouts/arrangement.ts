import { MAX_CELL_COUNT, MAX_ITEM_COUNT } from '../../constants/limits';
import type { Result } from '../../types/result';
import { createFailure, createSuccess } from '../../utils/result';
import type { Item } from '../items/item';
import { createGapDraft } from '../items/itemDrafts';
import type { LayoutRecord } from './layout';
import { countItems, createItem, isGap, replaceItems } from './layoutRecord';

/** Item IDs in grid order, with null for a gap. */
export type Cells = readonly (string | null)[];

export function getCells(items: readonly Item[]): Cells {
  return items.map(item => (isGap(item) ? null : item.id));
}

/** Returns the cells after a drop. */
export function moveCell(
  cells: Cells,
  fromIndex: number,
  toIndex: number,
): Cells {
  const itemId = cells[fromIndex] ?? null;
  const movedCells = [...cells];
  const isOntoItem = typeof cells[toIndex] === 'string';
  // The first free cell of a layout without gaps means "last", unless the item is last already.
  const isToEnd =
    toIndex === cells.length &&
    fromIndex < cells.length - 1 &&
    !cells.includes(null);
  if (isOntoItem || isToEnd) {
    movedCells.splice(fromIndex, 1);
    movedCells.splice(toIndex, 0, itemId);
    return movedCells;
  }
  while (movedCells.length < toIndex) {
    movedCells.push(null);
  }
  movedCells[fromIndex] = null;
  movedCells[toIndex] = itemId;
  return movedCells;
}

function createGap(): Item {
  return createItem(createGapDraft());
}

function replaceItemsWithinLimits(
  record: LayoutRecord,
  items: readonly Item[],
): Result<LayoutRecord> {
  if (countItems(items) > MAX_ITEM_COUNT) {
    return createFailure(
      `A layout holds up to ${MAX_ITEM_COUNT} items. Delete one to add another.`,
    );
  }
  return items.length > MAX_CELL_COUNT
    ? createFailure('This layout has too many gaps. Close some first.')
    : createSuccess(replaceItems(record, items));
}

export function hasGaps(record: LayoutRecord): boolean {
  return record.items.some(isGap);
}

export function moveItem(
  record: LayoutRecord,
  itemId: string,
  toIndex: number,
): Result<LayoutRecord> {
  const cells = getCells(record.items);
  const fromIndex = cells.indexOf(itemId);
  if (fromIndex === -1) {
    return createSuccess(record);
  }
  const itemsById = new Map(record.items.map(item => [item.id, item]));
  const unusedGaps = record.items.filter(isGap);
  return replaceItemsWithinLimits(
    record,
    moveCell(cells, fromIndex, toIndex).map(
      id =>
        (id === null ? unusedGaps.shift() : itemsById.get(id)) ?? createGap(),
    ),
  );
}

/** Puts `item` into the first gap or free cell from `startIndex` on. No other item moves. */
export function fillFreeCell(
  record: LayoutRecord,
  item: Item,
  startIndex: number,
): Result<LayoutRecord> {
  const items = [...record.items];
  while (items.length < startIndex) {
    items.push(createGap());
  }
  const gapIndex = items.findIndex(
    (cell, index) => index >= startIndex && isGap(cell),
  );
  items[gapIndex === -1 ? items.length : gapIndex] = item;
  return replaceItemsWithinLimits(record, items);
}

function insertAt(
  record: LayoutRecord,
  item: Item,
  index: number,
): Result<LayoutRecord> {
  const items = [...record.items];
  items.splice(index, 0, item);
  return replaceItemsWithinLimits(record, items);
}

/** A layout with gaps keeps its arrangement, so there `item` takes the next free cell. */
export function insertItem(
  record: LayoutRecord,
  item: Item,
  index: number,
): Result<LayoutRecord> {
  return (hasGaps(record) ? fillFreeCell : insertAt)(record, item, index);
}

export function insertGap(
  record: LayoutRecord,
  index: number,
): Result<LayoutRecord> {
  return insertAt(record, createGap(), index);
}

/** Replaces the item with a gap. */
export function clearCell(record: LayoutRecord, itemId: string): LayoutRecord {
  return replaceItems(
    record,
    record.items.map(item => (item.id === itemId ? createGap() : item)),
  );
}

/** Removes an item or a gap; the cells after it move up. */
export function removeCell(record: LayoutRecord, itemId: string): LayoutRecord {
  return replaceItems(
    record,
    record.items.filter(item => item.id !== itemId),
  );
}

/** A layout with gaps keeps its arrangement. */
export function deleteItem(record: LayoutRecord, itemId: string): LayoutRecord {
  return (hasGaps(record) ? clearCell : removeCell)(record, itemId);
}

export function closeGaps(record: LayoutRecord): LayoutRecord {
  return replaceItems(
    record,
    record.items.filter(item => !isGap(item)),
  );
}
