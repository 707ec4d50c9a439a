import type { Item } from '../domain/items/item';
import { getItemName } from '../domain/items/itemDescription';
import type { Layout } from '../domain/layouts/layout';
import { useStores } from './useStores';
import { useUndoableEdit } from './useUndoableEdit';

/** Returns a function that deletes an item and offers Undo. */
export function useDeleteItem(): (layout: Layout, item: Item) => void {
  const { items } = useStores();
  const runUndoableEdit = useUndoableEdit();
  return (layout, item) => {
    runUndoableEdit(
      layout.id,
      () => items.deleteItem(layout.id, item.id),
      `Deleted “${getItemName(item)}”`,
    );
  };
}
