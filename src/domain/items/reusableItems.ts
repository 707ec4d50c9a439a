import { memoizeByIdentity } from '../../utils/memoize';
import { getItemContentKey } from '../layouts/contentKey';
import type { LayoutRecord } from '../layouts/layout';
import { isGap } from '../layouts/layoutRecord';
import { filterByWords, toSearchText } from '../search/textFilter';
import type { Item } from './item';
import { getItemDetail, getItemName } from './itemDescription';

const getItemSearchText = memoizeByIdentity((item: Item) =>
  toSearchText(`${getItemName(item)} ${getItemDetail(item)}`),
);

/** Lists the items of every layout, keeping only the first of those that are identical. */
export function listReusableItems(records: readonly LayoutRecord[]): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of records.flatMap(record => record.items)) {
    const key = getItemContentKey(item);
    if (!isGap(item) && !itemsByKey.has(key)) {
      itemsByKey.set(key, item);
    }
  }
  return [...itemsByKey.values()];
}

export function filterItems(items: readonly Item[], query: string): Item[] {
  return filterByWords(items, query, getItemSearchText);
}
