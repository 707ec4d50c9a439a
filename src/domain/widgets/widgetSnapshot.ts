import { COLUMN_COUNT_RANGE } from '../../constants/limits';
import { ROW_COUNT_BY_SIZE } from '../../constants/widgetSizes';
import { serializeAsciiJson } from '../../utils/json';
import { memoizeByIdentity } from '../../utils/memoize';
import { getContrastRatio, resolveGradient } from '../icons/color';
import { getGlyphCodePoint } from '../icons/symbols';
import { findCity } from '../items/cities';
import type { Item, ItemDraft } from '../items/item';
import { getLaunchUrl } from '../items/launchTarget';
import type { LayoutRecord } from '../layouts/layout';
import type {
  WidgetLayout,
  WidgetSnapshot,
  WidgetTile,
} from './snapshotFormat';

const MAX_TILE_COUNT = COLUMN_COUNT_RANGE.max * ROW_COUNT_BY_SIZE.extraLarge;
const WEEKDAY_COLOR = '#FF6B6B';

/** A white-on-dark date tile has a red weekday, as on a calendar page. */
function getAccentColor(item: ItemDraft): string {
  const hasRedWeekday =
    item.kind === 'dateTile' &&
    item.symbolColor === '#FFFFFF' &&
    item.background.colors.every(
      color => getContrastRatio(color, WEEKDAY_COLOR) >= 4,
    );
  return hasRedWeekday ? WEEKDAY_COLOR : item.symbolColor;
}

/** Resolves an item, or a draft that has no ID yet, to what the app and the widgets draw. */
export const resolveTile = memoizeByIdentity(
  (item: ItemDraft & Partial<Pick<Item, 'id'>>): WidgetTile => ({
    itemId: item.id ?? '',
    kind: item.kind,
    title: item.title,
    codePoint: getGlyphCodePoint(item.symbol),
    symbolColor: item.symbolColor,
    accentColor: getAccentColor(item),
    ...resolveGradient(item.background),
    launchUrl: getLaunchUrl(item),
    timeZone:
      item.cityId === null ? null : findCity(item.cityId)?.timeZone ?? null,
    countdownDate: item.countdownDate,
  }),
);

export const resolveWidgetLayout = memoizeByIdentity(
  ({ layout, items }: LayoutRecord): WidgetLayout => ({
    id: layout.id,
    name: layout.name,
    columnsBySize: layout.columnsBySize,
    iconSize: layout.iconSize,
    cornerRadius: layout.cornerRadius,
    showLabels: layout.showLabels,
    tiles: items.slice(0, MAX_TILE_COUNT).map(resolveTile),
  }),
);

const serializeWidgetLayout = memoizeByIdentity(
  (record: LayoutRecord): string =>
    serializeAsciiJson(resolveWidgetLayout(record)),
);

/** Returns a `WidgetSnapshot` as ASCII-only JSON. Only the layouts that changed are serialized again. */
export function serializeWidgetSnapshot(
  records: readonly LayoutRecord[],
  trialEndTimestamp: WidgetSnapshot['trialEndTimestamp'],
): string {
  const layoutsJson = records.map(serializeWidgetLayout).join(',');
  return `{"version":1,"trialEndTimestamp":${trialEndTimestamp},"layouts":[${layoutsJson}]}`;
}
