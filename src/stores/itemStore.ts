import type { Item, ItemDraft } from '../domain/items/item';
import { createReusedDraft } from '../domain/items/itemDrafts';
import {
  clearCell,
  closeGaps,
  deleteItem,
  fillFreeCell,
  insertGap,
  insertItem,
  moveItem,
  removeCell,
} from '../domain/layouts/arrangement';
import type { LayoutRecord, LayoutSettings } from '../domain/layouts/layout';
import { createItem } from '../domain/layouts/layoutRecord';
import { findRecord } from '../domain/layouts/library';
import {
  applyStyleSettings,
  applyUniformStyle,
  hasUniformStyle,
  matchUniformStyle,
  replaceItem,
  undoUniformStyle,
} from '../domain/layouts/uniformStyle';
import type { Result } from '../types/result';
import { createSuccess } from '../utils/result';
import type { LayoutStore } from './layoutStore';

/** Edits to the items of one layout. The items themselves live in the layout store's records. */
export interface ItemStore {
  /** The item is last, or with `startIndex` takes the first gap or free cell from there on. */
  addItem(
    layoutId: string,
    draft: ItemDraft,
    startIndex?: number,
  ): Result<Item>;
  duplicateItem(layoutId: string, item: Item): Result<unknown>;
  updateItem(layoutId: string, item: Item): Result<unknown>;
  moveItem(layoutId: string, itemId: string, toIndex: number): Result<unknown>;
  deleteItem(layoutId: string, itemId: string): Result<unknown>;
  /** Puts a deleted item back at `index`, and keeps the edits made since. */
  restoreItem(layoutId: string, item: Item, index: number): Result<unknown>;
  /** Replaces the item with a gap, also in a layout that has none. */
  clearCell(layoutId: string, itemId: string): Result<unknown>;
  insertGap(layoutId: string, index: number): Result<unknown>;
  removeGap(layoutId: string, gapId: string): Result<unknown>;
  closeGaps(layoutId: string): Result<unknown>;
  /** The value is whether any item changed. */
  applyUniformStyle(layoutId: string): Result<boolean>;
  undoUniformStyle(layoutId: string): Result<unknown>;
  /** Changes the layout's settings. The items of a uniform layout follow a new preset. */
  updateStyle(
    layoutId: string,
    changes: Partial<LayoutSettings>,
  ): Result<unknown>;
}

export function createItemStore(layouts: LayoutStore): ItemStore {
  function updateRecord(
    layoutId: string,
    update: (record: LayoutRecord) => LayoutRecord,
  ): Result<unknown> {
    return layouts.editRecord(layoutId, record =>
      createSuccess(update(record)),
    );
  }

  return {
    addItem(layoutId, draft, startIndex) {
      let item = createItem(draft);
      const editResult = layouts.editRecord(layoutId, record => {
        item = matchUniformStyle(record, item);
        return fillFreeCell(record, item, startIndex ?? record.items.length);
      });
      return editResult.ok ? createSuccess(item) : editResult;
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
      layouts.editRecord(layoutId, record => moveItem(record, itemId, toIndex)),

    deleteItem: (layoutId, itemId) =>
      updateRecord(layoutId, record => deleteItem(record, itemId)),

    restoreItem: (layoutId, item, index) =>
      layouts.editRecord(layoutId, record =>
        insertItem(deleteItem(record, item.id), item, index),
      ),

    clearCell: (layoutId, itemId) =>
      updateRecord(layoutId, record => clearCell(record, itemId)),

    insertGap: (layoutId, index) =>
      layouts.editRecord(layoutId, record => insertGap(record, index)),

    removeGap: (layoutId, gapId) =>
      updateRecord(layoutId, record => removeCell(record, gapId)),

    closeGaps: layoutId => updateRecord(layoutId, closeGaps),

    applyUniformStyle(layoutId) {
      const record = findRecord(layouts.getState().records, layoutId);
      const wasUniform = record !== undefined && hasUniformStyle(record);
      const editResult = updateRecord(layoutId, applyUniformStyle);
      return editResult.ok ? createSuccess(!wasUniform) : editResult;
    },

    undoUniformStyle: layoutId => updateRecord(layoutId, undoUniformStyle),

    updateStyle: (layoutId, changes) =>
      updateRecord(layoutId, record => applyStyleSettings(record, changes)),
  };
}
