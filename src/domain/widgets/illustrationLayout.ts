import { resolvePreset } from '../icons/presets';
import { resolveSymbolTile } from '../icons/symbolTile';
import { createDateDraft } from '../items/itemDrafts';
import type { LayoutRecord } from '../layouts/layout';
import { createDefaultSettings } from '../layouts/layoutRecord';
import type { WidgetLayout, WidgetTile } from './snapshotFormat';
import { resolveTile, resolveWidgetLayout } from './widgetSnapshot';

function createSymbolTile(symbol: string, presetId: string): WidgetTile {
  return resolveSymbolTile({ ...resolvePreset(presetId), symbol });
}

/** The picture of a layout that illustrates screens before the user has one. It is never stored. */
export const ILLUSTRATION_LAYOUT: WidgetLayout = {
  id: '',
  name: 'Home',
  ...createDefaultSettings(),
  tiles: [
    createSymbolTile('email', 'ocean'),
    createSymbolTile('music', 'berry'),
    resolveTile(createDateDraft(resolvePreset('graphite'))),
    createSymbolTile('map-marker', 'forest'),
    createSymbolTile('web', 'violet'),
    createSymbolTile('image-multiple', 'sunset'),
    createSymbolTile('note-text', 'honey'),
    createSymbolTile('lightning-bolt', 'carbon'),
  ],
};

/** Returns the layout to draw in an illustration: the user's fullest one, if it has items. */
export function getShowcaseLayout(
  records: readonly LayoutRecord[],
): WidgetLayout {
  const [fullestRecord] = [...records].sort(
    (first, second) => second.items.length - first.items.length,
  );
  return fullestRecord?.items.length
    ? resolveWidgetLayout(fullestRecord)
    : ILLUSTRATION_LAYOUT;
}
