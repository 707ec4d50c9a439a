import { v4 as createId } from 'uuid';
import { MAX_ITEM_COUNT } from '../../constants/limits';
import { DEFAULT_PRESET } from '../../constants/presets';
import type { Result } from '../../types/result';
import { createFailure, createSuccess } from '../../utils/result';
import { copyIconColors } from '../icons/presets';
import type { Item, ItemDraft } from '../items/item';
import type { LayoutRecord, LayoutSettings } from './layout';

export function createDefaultSettings(): LayoutSettings {
  return {
    columnsBySize: { small: 2, medium: 4, large: 4, extraLarge: 8 },
    iconSize: 90,
    cornerRadius: 24,
    showLabels: true,
    presetId: DEFAULT_PRESET.id,
  };
}

export function createLayoutRecord(
  name: string,
  createdAt: string,
): LayoutRecord {
  return {
    layout: {
      id: createId(),
      name,
      itemIds: [],
      ...createDefaultSettings(),
      createdAt,
      updatedAt: createdAt,
    },
    items: [],
  };
}

/** Returns an item with a new ID that shares no object with `draft`. */
export function createItem(draft: ItemDraft): Item {
  return { ...draft, ...copyIconColors(draft), id: createId() };
}

/** The only way to change a record's items, so that `layout.itemIds` always matches them. */
export function replaceItems(
  record: LayoutRecord,
  items: Item[],
): LayoutRecord {
  return {
    layout: { ...record.layout, itemIds: items.map(item => item.id) },
    items,
  };
}

/** Returns a copy with new IDs and timestamps that shares no object with `source`. */
export function copyLayoutRecord(
  source: LayoutRecord,
  name: string,
  createdAt: string,
): LayoutRecord {
  const layout = {
    ...source.layout,
    id: createId(),
    name,
    columnsBySize: { ...source.layout.columnsBySize },
    createdAt,
    updatedAt: createdAt,
  };
  return replaceItems({ layout, items: [] }, source.items.map(createItem));
}

export function insertItem(
  record: LayoutRecord,
  item: Item,
  index: number,
): Result<LayoutRecord> {
  if (record.items.length >= MAX_ITEM_COUNT) {
    return createFailure(
      `A layout holds up to ${MAX_ITEM_COUNT} items. Delete one to add another.`,
    );
  }
  const items = [...record.items];
  items.splice(index, 0, item);
  return createSuccess(replaceItems(record, items));
}

export function removeItem(record: LayoutRecord, itemId: string): LayoutRecord {
  return replaceItems(
    record,
    record.items.filter(item => item.id !== itemId),
  );
}

export function replaceItem(record: LayoutRecord, item: Item): LayoutRecord {
  return replaceItems(
    record,
    record.items.map(current => (current.id === item.id ? item : current)),
  );
}

export function moveItem(
  record: LayoutRecord,
  itemId: string,
  toIndex: number,
): LayoutRecord {
  const items = record.items.filter(item => item.id !== itemId);
  items.splice(toIndex, 0, ...record.items.filter(item => item.id === itemId));
  return replaceItems(record, items);
}
