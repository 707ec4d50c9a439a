import { useState } from 'react';
import { resolvePreset } from '../../domain/icons/presets';
import type { ItemDraft } from '../../domain/items/item';
import { getItemName } from '../../domain/items/itemDescription';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { IconColors } from '../../types/icon';

export interface ItemAdder {
  /** The colors of a new item that has none of its own. */
  preset: IconColors;
  cornerRadius: number;
  addedCount: number;
  feedback: { tone: 'success' | 'error'; message: string } | null;
  clearFeedback(): void;
  /** Adds an item from a form, and returns whether that succeeded. */
  addItem(draft: ItemDraft): boolean;
  /** Adds an item from a list row, or removes it if this sheet added it under the same `rowKey`. */
  toggleItem(rowKey: string, draft: ItemDraft): void;
  isToggledOn(rowKey: string): boolean;
}

/** Adds items to the layout at once, and remembers them while the sheet stays open. */
export function useItemAdder({ layout }: LayoutRecord): ItemAdder {
  const { items } = useStores();
  const { haptics } = useServices();
  const [initialCount] = useState(layout.itemIds.length);
  const [itemIdsByRowKey, setItemIdsByRowKey] = useState<
    Record<string, string | undefined>
  >({});
  const [feedback, setFeedback] = useState<ItemAdder['feedback']>(null);

  /** Returns the new item's ID, or undefined after showing why it was refused. */
  function insertItem(draft: ItemDraft): string | undefined {
    const item = items.addItem(layout.id, draft);
    if (!item.ok) {
      setFeedback({ tone: 'error', message: item.reason });
      return undefined;
    }
    haptics.playSelection();
    return item.value.id;
  }

  return {
    preset: resolvePreset(layout.presetId),
    cornerRadius: layout.cornerRadius,
    addedCount: layout.itemIds.length - initialCount,
    feedback,
    clearFeedback: () => setFeedback(null),
    isToggledOn: rowKey => itemIdsByRowKey[rowKey] !== undefined,

    addItem(draft) {
      const isAdded = insertItem(draft) !== undefined;
      if (isAdded) {
        setFeedback({
          tone: 'success',
          message: `Added “${getItemName(draft)}”`,
        });
      }
      return isAdded;
    },

    toggleItem(rowKey, draft) {
      const addedId = itemIdsByRowKey[rowKey];
      setFeedback(null);
      if (addedId === undefined) {
        setItemIdsByRowKey({ ...itemIdsByRowKey, [rowKey]: insertItem(draft) });
      } else if (items.deleteItem(layout.id, addedId).ok) {
        setItemIdsByRowKey({ ...itemIdsByRowKey, [rowKey]: undefined });
      }
    },
  };
}
