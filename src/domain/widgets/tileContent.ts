import { memoizeByIdentity } from '../../utils/memoize';
import { getContrastRatio, resolveGradient } from '../icons/color';
import { resolveGlyph } from '../icons/symbols';
import { findCity } from '../items/cities';
import type { ItemDraft } from '../items/item';
import type { TileContent } from './snapshotFormat';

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
  (item: ItemDraft): TileContent => ({
    kind: item.kind,
    title: item.title,
    ...resolveGlyph(item.symbol, item.title),
    symbolColor: item.symbolColor,
    accentColor: getAccentColor(item),
    ...resolveGradient(item.background),
    hasBackground: item.background.type !== 'none',
    // Uniform Icon Style hides an app's own icon until it is undone.
    appIconTarget:
      item.usesAppIcon && item.colorsBeforeUniform === null
        ? item.target
        : null,
    timeZone:
      item.cityId === null ? null : findCity(item.cityId)?.timeZone ?? null,
    countdownDate: item.countdownDate,
  }),
);
