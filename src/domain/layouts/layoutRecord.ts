import { klona } from 'klona/json';
import { v4 as createId } from 'uuid';
import { DEFAULT_PRESET } from '../../constants/presets';
import type { Item, ItemDraft } from '../items/item';
import type { LayoutRecord, LayoutSettings } from './layout';

export function createDefaultSettings(): LayoutSettings {
  return {
    columnsBySize: { small: 2, medium: 4, large: 4, extraLarge: 8 },
    rowsBySize: { small: 1, medium: 2, large: 4, extraLarge: 6 },
    iconSize: 90,
    cornerRadius: 24,
    showLabels: true,
    widgetBackground: { type: 'system' },
    presetId: DEFAULT_PRESET.id,
    customPreset: null,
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
  return { ...klona(draft), id: createId() };
}

export function isGap(item: Pick<Item, 'kind'>): boolean {
  return item.kind === 'spacer';
}

/** Returns the number of items that are not gaps. */
export function countItems(items: readonly Pick<Item, 'kind'>[]): number {
  return items.filter(item => !isGap(item)).length;
}

/** The only way to change a record's items: it removes trailing gaps and updates `layout.itemIds`. */
export function replaceItems(
  record: LayoutRecord,
  cells: readonly Item[],
): LayoutRecord {
  const items = cells.slice(0, cells.map(isGap).lastIndexOf(false) + 1);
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
    ...klona(source.layout),
    id: createId(),
    name,
    createdAt,
    updatedAt: createdAt,
  };
  return replaceItems({ layout, items: [] }, source.items.map(createItem));
}
