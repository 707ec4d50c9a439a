import type { Item } from '../domain/items/item';
import { getItemName } from '../domain/items/itemDescription';
import type { Layout } from '../domain/layouts/layout';
import { useStores } from './useStores';

/** Returns a function that deletes an item and offers Undo. */
export function useDeleteItem(): (layout: Layout, item: Item) => void {
  const { items, notices } = useStores();
  return (layout, item) => {
    const index = layout.itemIds.indexOf(item.id);
    if (notices.reportResult(items.deleteItem(layout.id, item.id))) {
      notices.showNotice(`Deleted “${getItemName(item)}”`, {
        label: 'Undo',
        onPress: () =>
          notices.reportResult(items.restoreItem(layout.id, item, index)),
      });
    }
  };
}
