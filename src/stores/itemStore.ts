import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Item, ItemDraft } from '../domain/items/item';
import { createReusedDraft } from '../domain/items/itemDrafts';
import type { LayoutRecord } from '../domain/layouts/layout';
import {
  createItem,
  insertItem,
  moveItem,
  removeItem,
  replaceItem,
} from '../domain/layouts/layoutRecord';
import { findRecord } from '../domain/layouts/library';
import {
  applyUniformStyle,
  hasUniformStyle,
  revertUniformStyle,
} from '../domain/layouts/uniformStyle';
import type { Result } from '../types/result';
import { createSuccess } from '../utils/result';
import type { LayoutStore } from './layoutStore';

interface ItemState {
  /** By layout ID, the record from before the Uniform Icon Style that can still be undone. */
  uniformUndoRecords: Record<string, LayoutRecord | undefined>;
}

/** Edits to the items of one layout. The items themselves live in the layout store's records. */
export interface ItemStore extends StoreApi<ItemState> {
  addItem(layoutId: string, draft: ItemDraft): Result<Item>;
  duplicateItem(layoutId: string, item: Item): Result<unknown>;
  updateItem(layoutId: string, item: Item): Result<unknown>;
  moveItem(layoutId: string, itemId: string, toIndex: number): Result<unknown>;
  deleteItem(layoutId: string, itemId: string): Result<unknown>;
  /** Undoes `deleteItem`. */
  restoreItem(layoutId: string, item: Item, index: number): Result<unknown>;
  /** The value is whether any item changed. If none did, the previous undo is kept. */
  applyUniformStyle(layoutId: string): Result<boolean>;
  undoUniformStyle(layoutId: string): Result<unknown>;
}

export function createItemStore(layouts: LayoutStore): ItemStore {
  const store = createStore<ItemState>(() => ({ uniformUndoRecords: {} }));

  function updateRecord(
    layoutId: string,
    update: (record: LayoutRecord) => LayoutRecord,
  ): Result<unknown> {
    return layouts.editRecord(layoutId, record =>
      createSuccess(update(record)),
    );
  }

  function setUndoRecord(
    layoutId: string,
    record: LayoutRecord | undefined,
  ): void {
    store.setState(state => ({
      uniformUndoRecords: { ...state.uniformUndoRecords, [layoutId]: record },
    }));
  }

  return {
    ...store,

    addItem(layoutId, draft) {
      const item = createItem(draft);
      const result = layouts.editRecord(layoutId, record =>
        insertItem(record, item, record.items.length),
      );
      return result.ok ? createSuccess(item) : result;
    },

    duplicateItem: (layoutId, item) =>
      layouts.editRecord(layoutId, record =>
        insertItem(
          record,
          createItem(createReusedDraft(item)),
          record.layout.itemIds.indexOf(item.id) + 1,
        ),
      ),

    updateItem: (layoutId, item) =>
      updateRecord(layoutId, record => replaceItem(record, item)),

    moveItem: (layoutId, itemId, toIndex) =>
      updateRecord(layoutId, record => moveItem(record, itemId, toIndex)),

    deleteItem: (layoutId, itemId) =>
      updateRecord(layoutId, record => removeItem(record, itemId)),

    restoreItem: (layoutId, item, index) =>
      layouts.editRecord(layoutId, record =>
        insertItem(removeItem(record, item.id), item, index),
      ),

    applyUniformStyle(layoutId) {
      const original = findRecord(layouts.getState().records, layoutId);
      if (original && hasUniformStyle(original)) {
        return createSuccess(false);
      }
      const result = updateRecord(layoutId, applyUniformStyle);
      if (!result.ok) {
        return result;
      }
      setUndoRecord(layoutId, original);
      return createSuccess(true);
    },

    undoUniformStyle(layoutId) {
      const original = store.getState().uniformUndoRecords[layoutId];
      const result = updateRecord(layoutId, record =>
        original ? revertUniformStyle(record, original) : record,
      );
      if (result.ok) {
        setUndoRecord(layoutId, undefined);
      }
      return result;
    },
  };
}
