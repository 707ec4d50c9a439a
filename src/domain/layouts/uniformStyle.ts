import type { IconColors } from '../../types/icon';
import {
  copyIconColors,
  haveEqualColors,
  resolvePreset,
} from '../icons/presets';
import type { LayoutRecord } from './layout';
import { replaceItems } from './layoutRecord';

export function hasUniformStyle(record: LayoutRecord): boolean {
  const preset = resolvePreset(record.layout.presetId);
  return record.items.every(item => haveEqualColors(item, preset));
}

export function applyUniformStyle(record: LayoutRecord): LayoutRecord {
  const preset = resolvePreset(record.layout.presetId);
  return replaceItems(
    record,
    record.items.map(item => ({ ...item, ...copyIconColors(preset) })),
  );
}

/**
 * Restores the colors that the items had in `original`, the record before Uniform Icon Style.
 * Every other edit survives, including a color that the user changed since.
 */
export function revertUniformStyle(
  record: LayoutRecord,
  original: LayoutRecord,
): LayoutRecord {
  const appliedColors = resolvePreset(original.layout.presetId);
  const originalColors = new Map<string, IconColors>(
    original.items.map(item => [item.id, item]),
  );
  const items = record.items.map(item => {
    const colors = originalColors.get(item.id);
    return colors && haveEqualColors(item, appliedColors)
      ? { ...item, ...copyIconColors(colors) }
      : item;
  });
  return replaceItems(record, items);
}
