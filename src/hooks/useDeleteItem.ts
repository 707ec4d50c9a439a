import { getItemName } from '../domain/itemDescription';
import type { Item, Layout } from '../types/library';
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
