import { getIconColorsKey } from '../icons/presets';
import type { Item } from '../items/item';
import type { LayoutRecord } from './layout';

/** Returns a key that is equal for items that differ only in `id` and `sourceItemId`. */
export function getItemContentKey(item: Item): string {
  const { kind, title, target, symbol, cityId, countdownDate } = item;
  return JSON.stringify([
    kind,
    title,
    target,
    symbol,
    cityId,
    countdownDate,
    getIconColorsKey(item),
  ]);
}

/** Returns a key that ignores IDs, the layout's name, timestamps and `sourceItemId`. */
export function getLayoutContentKey({ layout, items }: LayoutRecord): string {
  const { small, medium, large, extraLarge } = layout.columnsBySize;
  const { iconSize, cornerRadius, showLabels, presetId } = layout;
  const settings = [
    small,
    medium,
    large,
    extraLarge,
    iconSize,
    cornerRadius,
    showLabels,
    presetId,
  ];
  return JSON.stringify(settings) + items.map(getItemContentKey).join();
}
