import { getItemContentKey } from '../layouts/contentKey';
import type { Layout, LayoutRecord } from '../layouts/layout';
import { isGap } from '../layouts/layoutRecord';
import { createSearch, type Search } from '../search/searchIndex';
import type { Item } from './item';
import { getItemDetail, getItemName } from './itemDescription';

export interface ReusableItem {
  item: Item;
  /** The first layout that has the item. */
  layout: Layout;
}

/** Lists the items of every layout, keeping only the first of those that are identical. */
export function listReusableItems(
  records: readonly LayoutRecord[],
): ReusableItem[] {
  const entryByKey = new Map<string, ReusableItem>();
  for (const { layout, items } of records) {
    for (const item of items) {
      const key = getItemContentKey(item);
      if (!isGap(item) && !entryByKey.has(key)) {
        entryByKey.set(key, { item, layout });
      }
    }
  }
  return [...entryByKey.values()];
}

export function createItemSearch(
  entries: readonly ReusableItem[],
): Search<ReusableItem> {
  return createSearch(() =>
    entries.map(entry => ({
      value: entry,
      names: [getItemName(entry.item)],
      keywords: [getItemDetail(entry.item), entry.layout.name],
    })),
  );
}

/** Returns `entries` with those of each layout adjacent. The layouts follow the order of their first entries. */
export function groupByLayout(
  entries: readonly ReusableItem[],
): ReusableItem[] {
  const groupByLayoutId = new Map<string, ReusableItem[]>();
  for (const entry of entries) {
    const group = groupByLayoutId.get(entry.layout.id) ?? [];
    group.push(entry);
    groupByLayoutId.set(entry.layout.id, group);
  }
  return [...groupByLayoutId.values()].flat();
}
