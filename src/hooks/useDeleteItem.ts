import type { Item } from '../domain/items/item';
import { getItemName } from '../domain/items/itemDescription';
import type { Layout } from '../domain/layouts/layout';
import { useStores } from './useStores';

/** Returns a function that deletes an item and offers Undo. */
export function useDeleteItem(): (layout: Layout, item: Item) => void {
  const { layouts, items, notices } = useStores();
  return (layout, item) => {
    if (notices.reportResult(items.deleteItem(layout.id, item.id))) {
      notices.showNotice(`Deleted “${getItemName(item)}”`, {
        label: 'Undo',
        onPress: () => notices.reportResult(layouts.undoEdit(layout.id)),
      });
    }
  };
}
