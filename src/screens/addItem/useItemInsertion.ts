import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import type { Item, ItemDraft } from '../../domain/items/item';
import { getItemName } from '../../domain/items/itemDescription';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { findRecord } from '../../domain/layouts/library';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { Result, Success } from '../../types/result';

export interface Feedback {
  tone: 'success' | 'error';
  message: string;
}

/** Edits the layout at once. The object stays the same while the sheet is open, so rows can be memoized. */
export interface ItemInsertion {
  layoutId: string;
  /** Adds an item from a form, and returns whether that succeeded. */
  submitItem(draft: ItemDraft): boolean;
  /** Adds an item from a list row, which shows the result itself. */
  addItem(draft: ItemDraft): void;
  removeItem(itemId: string): void;
  /** Returns whether `item` was added since the sheet opened. */
  isNewItem(item: Item): boolean;
}

export function useItemInsertion(
  { layout }: LayoutRecord,
  startIndex: number | undefined,
  setFeedback: (feedback: Feedback | null) => void,
): ItemInsertion {
  const { items, notices } = useStores();
  const { haptics } = useServices();
  const [initialItemIds] = useState(() => new Set(layout.itemIds));
  const layoutId = layout.id;

  return useMemo(() => {
    function reportEdit<Value>(
      editResult: Result<Value>,
    ): editResult is Success<Value> {
      setFeedback(
        editResult.ok ? null : { tone: 'error', message: editResult.reason },
      );
      if (editResult.ok) {
        haptics.playSelection();
      }
      return editResult.ok;
    }

    return {
      layoutId,
      isNewItem: item => !initialItemIds.has(item.id),
      addItem: draft => reportEdit(items.addItem(layoutId, draft, startIndex)),

      submitItem(draft) {
        const addResult = items.addItem(layoutId, draft, startIndex);
        // The grid and the message need the keyboard's space.
        Keyboard.dismiss();
        return (
          reportEdit(addResult) &&
          notices.reportSaved(addResult, item =>
            setFeedback({
              tone: 'success',
              message: `Added “${getItemName(item)}”`,
            }),
          )
        );
      },

      // An item that filled a chosen cell leaves that cell free again.
      removeItem: itemId =>
        reportEdit(
          startIndex === undefined
            ? items.deleteItem(layoutId, itemId)
            : items.clearCell(layoutId, itemId),
        ),
    };
  }, [
    haptics,
    initialItemIds,
    items,
    layoutId,
    notices,
    setFeedback,
    startIndex,
  ]);
}

/** Returns the layout's first item that `isMatch` accepts. Only a change of that item renders the caller again. */
export function useLayoutItem(
  layoutId: string,
  isMatch: (item: Item) => boolean,
): Item | undefined {
  return useStore(useStores().layouts, ({ records }) =>
    findRecord(records, layoutId)?.items.find(isMatch),
  );
}
