import { resolvePreset } from '../icons/presets';
import { resolveSymbolTile } from '../icons/symbolTile';
import { createDateDraft } from '../items/itemDrafts';
import type { LayoutRecord } from '../layouts/layout';
import { countItems, createDefaultSettings } from '../layouts/layoutRecord';
import type { TileContent, WidgetLayout } from './snapshotFormat';
import { resolveTile } from './tileContent';
import { SYSTEM_WIDGET_COLORS } from './widgetColors';
import { resolveWidgetLayout } from './widgetSnapshot';

function createSymbolTile(symbol: string, presetId: string): TileContent {
  return resolveSymbolTile({ ...resolvePreset(presetId), symbol });
}

/** The picture of a layout that illustrates screens before the user has one. It is never stored. */
export const ILLUSTRATION_LAYOUT: WidgetLayout = {
  id: '',
  name: 'Home',
  ...createDefaultSettings(),
  ...SYSTEM_WIDGET_COLORS,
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

/** Returns the layout to draw in an illustration: the one in `records` with the most items, or ILLUSTRATION_LAYOUT if all are empty. */
export function getIllustrationLayout(
  records: readonly LayoutRecord[],
): WidgetLayout {
  const [largestRecord] = [...records].sort(
    (first, second) => countItems(second.items) - countItems(first.items),
  );
  return largestRecord?.items.length
    ? resolveWidgetLayout(largestRecord)
    : ILLUSTRATION_LAYOUT;
}
