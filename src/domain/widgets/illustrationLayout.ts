import type { IconColors } from '../../types/icon';
import { resolvePreset } from '../icons/presets';
import { resolveSymbolTile } from '../icons/symbolTile';
import { createDateDraft } from '../items/itemDrafts';
import type { LayoutRecord } from '../layouts/layout';
import { countItems, createDefaultSettings } from '../layouts/layoutRecord';
import type { TileContent, WidgetColors, WidgetLayout } from './snapshotFormat';
import { resolveTile } from './tileContent';
import { resolveWidgetColors, SYSTEM_WIDGET_COLORS } from './widgetColors';
import { resolveWidgetLayout } from './widgetSnapshot';

function createSymbolTile(symbol: string, colors: IconColors): TileContent {
  return resolveSymbolTile({ ...colors, symbol });
}

function createGradientColors(...colors: [string, string]): WidgetColors {
  return resolveWidgetColors({ type: 'gradient', colors, angle: 150 });
}

/** Draws only the outlines of its free cells. */
export const EMPTY_WIDGET_LAYOUT: WidgetLayout = {
  id: '',
  name: 'Home',
  ...createDefaultSettings(),
  ...SYSTEM_WIDGET_COLORS,
  tiles: [],
};

const UNLABELED_LAYOUT: WidgetLayout = {
  ...EMPTY_WIDGET_LAYOUT,
  rowsBySize: { ...EMPTY_WIDGET_LAYOUT.rowsBySize, small: 2 },
  iconSize: 80,
  showLabels: false,
};

/** The picture of a layout that illustrates screens before the user has one. It is never stored. */
export const ILLUSTRATION_LAYOUT: WidgetLayout = {
  ...UNLABELED_LAYOUT,
  ...createGradientColors('#27346F', '#0E1330'),
  tiles: [
    resolveTile(createDateDraft(resolvePreset('graphite'))),
    createSymbolTile('phone', resolvePreset('forest')),
    createSymbolTile('email', resolvePreset('ocean')),
    createSymbolTile('music', resolvePreset('berry')),
    createSymbolTile('navigation-variant', resolvePreset('lagoon')),
    createSymbolTile('image-multiple', resolvePreset('sunset')),
    createSymbolTile('text:W', resolvePreset('violet')),
    createSymbolTile('lightbulb-on', resolvePreset('honey')),
  ],
};

/** A pastel layout with round icons, and one with plain symbols. */
export const SMALL_ILLUSTRATION_LAYOUTS: readonly WidgetLayout[] = [
  {
    ...UNLABELED_LAYOUT,
    ...createGradientColors('#FFE0CF', '#F9C2D2'),
    cornerRadius: 50,
    tiles: ['heart', 'message', 'camera', 'shopping'].map(symbol =>
      createSymbolTile(symbol, {
        ...resolvePreset('snow'),
        symbolColor: '#B44E2C',
      }),
    ),
  },
  {
    ...UNLABELED_LAYOUT,
    tiles: ['airplane', 'map-marker', 'wallet', 'translate'].map(symbol =>
      createSymbolTile(symbol, resolvePreset('plain')),
    ),
  },
];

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
