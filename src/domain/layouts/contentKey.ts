import stringifySorted from 'fast-json-stable-stringify';
import { memoizeByIdentity } from '../../utils/memoize';
import type { Item } from '../items/item';
import type { LayoutRecord } from './layout';

// Both keys name only the fields that they ignore, so a new field is compared without a change here.

/** Returns a key that is equal for items that differ only in `id` and `sourceItemId`. */
export const getItemContentKey = memoizeByIdentity((item: Item): string =>
  stringifySorted({ ...item, id: undefined, sourceItemId: undefined }),
);

/** Returns a key that ignores IDs, the layout's name, timestamps and `sourceItemId`. */
export function getLayoutContentKey({ layout, items }: LayoutRecord): string {
  const settingsKey = stringifySorted({
    ...layout,
    id: undefined,
    name: undefined,
    itemIds: undefined,
    createdAt: undefined,
    updatedAt: undefined,
  });
  return settingsKey + items.map(getItemContentKey).join();
}

/** Compares every field, IDs and timestamps included. */
export function areRecordsEqual(
  first: LayoutRecord,
  second: LayoutRecord,
): boolean {
  return (
    stringifySorted(first.layout) === stringifySorted(second.layout) &&
    first.items.every(
      (item, index) =>
        item === second.items[index] ||
        stringifySorted(item) === stringifySorted(second.items[index]),
    )
  );
}
