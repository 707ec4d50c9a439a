import type { IconColors } from '../../types/icon';
import {
  copyIconColors,
  getLayoutPreset,
  haveEqualColors,
} from '../icons/presets';
import type { Item } from '../items/item';
import type { LayoutRecord, LayoutSettings } from './layout';
import { isGap, replaceItems } from './layoutRecord';

function hasUniformColors(item: Item, preset: IconColors): boolean {
  return item.colorsBeforeUniform !== null && haveEqualColors(item, preset);
}

function applyPreset(item: Item, preset: IconColors): Item {
  return isGap(item) || hasUniformColors(item, preset)
    ? item
    : {
        ...item,
        ...copyIconColors(preset),
        colorsBeforeUniform: item.colorsBeforeUniform ?? copyIconColors(item),
      };
}

/** Returns whether the layout has items, and Uniform Icon Style gave each the preset's colors. */
export function hasUniformStyle({ layout, items }: LayoutRecord): boolean {
  const preset = getLayoutPreset(layout);
  return (
    items.length > 0 &&
    items.every(item => isGap(item) || hasUniformColors(item, preset))
  );
}

export function applyUniformStyle(record: LayoutRecord): LayoutRecord {
  const preset = getLayoutPreset(record.layout);
  return replaceItems(
    record,
    record.items.map(item => applyPreset(item, preset)),
  );
}

/** Returns `newItem` as it joins `record`: in a uniform layout, it takes the preset's colors too. */
export function matchUniformStyle(record: LayoutRecord, newItem: Item): Item {
  return hasUniformStyle(record)
    ? applyPreset(newItem, getLayoutPreset(record.layout))
    : newItem;
}

/** Applies `changes`. A uniform layout stays uniform, so its items follow a new preset. */
export function applyStyleSettings(
  record: LayoutRecord,
  changes: Partial<LayoutSettings>,
): LayoutRecord {
  const changedRecord = { ...record, layout: { ...record.layout, ...changes } };
  const hasNewPreset =
    getLayoutPreset(changedRecord.layout) !== getLayoutPreset(record.layout);
  return hasNewPreset && hasUniformStyle(record)
    ? applyUniformStyle(changedRecord)
    : changedRecord;
}

export function canUndoUniformStyle(record: LayoutRecord): boolean {
  return record.items.some(item => item.colorsBeforeUniform !== null);
}

/** Restores the colors from before the first Uniform Icon Style, and keeps every other edit. */
export function undoUniformStyle(record: LayoutRecord): LayoutRecord {
  return replaceItems(
    record,
    record.items.map(item =>
      item.colorsBeforeUniform === null
        ? item
        : { ...item, ...item.colorsBeforeUniform, colorsBeforeUniform: null },
    ),
  );
}

/** Colors that the user changed by hand become the item's own, which no undo of Uniform reverts. */
export function replaceItem(record: LayoutRecord, item: Item): LayoutRecord {
  return replaceItems(
    record,
    record.items.map(current => {
      if (current.id !== item.id) {
        return current;
      }
      return haveEqualColors(current, item)
        ? item
        : { ...item, colorsBeforeUniform: null };
    }),
  );
}
