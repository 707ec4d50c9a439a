import { MAX_LAYOUT_COUNT } from '../../constants/limits';
import type { Result } from '../../types/result';
import { createFailure, createSuccess } from '../../utils/result';
import type { LayoutRecord } from './layout';
import { createCopyName, getNameKey, getStoredNameKey } from './layoutName';
import { createItem, replaceItems } from './layoutRecord';

export function getLayoutNames(records: readonly LayoutRecord[]): string[] {
  return records.map(record => record.layout.name);
}

export function getLayoutIds(records: readonly LayoutRecord[]): string[] {
  return records.map(record => record.layout.id);
}

export function findRecord(
  records: readonly LayoutRecord[],
  layoutId: string,
): LayoutRecord | undefined {
  return records.find(record => record.layout.id === layoutId);
}

export function findRecordByItemId(
  records: readonly LayoutRecord[],
  itemId: string,
): LayoutRecord | undefined {
  return records.find(record => record.layout.itemIds.includes(itemId));
}

export function insertRecord(
  records: readonly LayoutRecord[],
  record: LayoutRecord,
  index: number,
): Result<LayoutRecord[]> {
  if (records.length >= MAX_LAYOUT_COUNT) {
    return createFailure(
      `You can have up to ${MAX_LAYOUT_COUNT} layouts. Delete one to add another.`,
    );
  }
  return createSuccess([
    ...records.slice(0, index),
    record,
    ...records.slice(index),
  ]);
}

/** Lists of names, each from one stored library or backup. */
type StoredNameLists = readonly (readonly string[])[];

/** Names that differ only in the kind of space can stay together where version 1 stored them together. */
function canCoexist(
  name: string,
  similarName: string,
  storedNameLists: StoredNameLists,
): boolean {
  return (
    getStoredNameKey(name) !== getStoredNameKey(similarName) &&
    storedNameLists.some(
      names => names.includes(name) && names.includes(similarName),
    )
  );
}

/** Gives the copy name to each record whose name an earlier record already has. */
function renameCollisions(
  records: readonly LayoutRecord[],
  storedNameLists: StoredNameLists,
): LayoutRecord[] {
  const names = getLayoutNames(records);
  const keptNamesByKey = new Map<string, string[]>();
  return records.map(record => {
    const { name } = record.layout;
    const key = getNameKey(name);
    const similarNames = keptNamesByKey.get(key) ?? [];
    if (similarNames.every(other => canCoexist(name, other, storedNameLists))) {
      keptNamesByKey.set(key, [...similarNames, name]);
      return record;
    }
    const copyName = createCopyName(name, names);
    names.push(copyName);
    return { ...record, layout: { ...record.layout, name: copyName } };
  });
}

/** Gives a new ID to each item whose ID an earlier record already uses. */
function renewDuplicateItemIds(
  records: readonly LayoutRecord[],
): LayoutRecord[] {
  const usedIds = new Set<string>();
  return records.map(record => {
    const hasDuplicate = record.items.some(item => usedIds.has(item.id));
    const uniqueRecord = hasDuplicate
      ? replaceItems(
          record,
          record.items.map(item =>
            usedIds.has(item.id) ? createItem(item) : item,
          ),
        )
      : record;
    record.items.forEach(item => usedIds.add(item.id));
    return uniqueRecord;
  });
}

/** Makes layout names and item IDs unique, as a backup requires. The earlier record keeps its own. */
export function resolveCollisions(
  records: readonly LayoutRecord[],
  storedNameLists: StoredNameLists,
): LayoutRecord[] {
  return renewDuplicateItemIds(renameCollisions(records, storedNameLists));
}

/** Sorts by `layoutIds`. Records that it omits follow, oldest first. */
export function sortRecords(
  records: readonly LayoutRecord[],
  layoutIds: readonly string[],
): LayoutRecord[] {
  const getRank = ({ layout }: LayoutRecord): number => {
    const index = layoutIds.indexOf(layout.id);
    return index === -1 ? layoutIds.length : index;
  };
  return [...records].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      Date.parse(first.layout.createdAt) - Date.parse(second.layout.createdAt),
  );
}
