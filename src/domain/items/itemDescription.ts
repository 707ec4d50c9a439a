import { findCity } from './cities';
import { formatDate } from './dateFormat';
import type { ItemDraft } from './item';
import { RULES_BY_KIND } from './itemKinds';
import { findTargetBrand } from './targetBrand';
import { getDisplayUrl } from './targets/webUrl';

/** Returns the title, or the kind's label for an item without one. */
export function getItemName(item: Pick<ItemDraft, 'kind' | 'title'>): string {
  return item.title || RULES_BY_KIND[item.kind].name;
}

export function getCityLabel(cityId: string): string {
  const city = findCity(cityId);
  return city ? `${city.name}, ${city.country}` : 'Unknown city';
}

/** Returns what the item opens or shows, or null where the kind's name is sufficient. */
function getContentLabel(item: ItemDraft): string | null {
  switch (item.kind) {
    case 'app':
      // A scheme or a package name says little to the user.
      return findTargetBrand(item.kind, item.target)?.title ?? null;
    case 'web':
      return getDisplayUrl(item.target);
    case 'automation':
    case 'call':
    case 'message':
    case 'email':
    case 'directions':
      return item.target;
    case 'clockTile':
      return getCityLabel(item.cityId);
    case 'countdownTile':
      return formatDate(item.countdownDate);
    case 'dateTile':
    case 'spacer':
      return null;
  }
}

/** Returns one line that adds to the item's name: "Website · example.org/menu". */
export function getItemDetail(item: ItemDraft): string {
  const kindName =
    item.kind === 'dateTile' ? 'Live tile' : RULES_BY_KIND[item.kind].name;
  const label = getContentLabel(item);
  return label === null || label === item.title
    ? kindName
    : `${kindName} · ${label}`;
}
