import { findCity } from './cities';
import { formatDate } from './dateFormat';
import type { ItemDraft } from './item';
import { RULES_BY_KIND } from './itemKinds';
import { isAndroidAppUrl } from './targets/appUrl';

/** Returns the title, or the kind's label for an item without one. */
export function getItemName(item: Pick<ItemDraft, 'kind' | 'title'>): string {
  return item.title || RULES_BY_KIND[item.kind].name;
}

export function getCityLabel(cityId: string): string {
  const city = findCity(cityId);
  return city ? `${city.name}, ${city.country}` : 'Unknown city';
}

/** Returns what the item opens or shows, in one line. */
export function getItemDetail(item: ItemDraft): string {
  switch (item.kind) {
    case 'app':
      // A package name says little to the user.
      return isAndroidAppUrl(item.target)
        ? RULES_BY_KIND.app.name
        : item.target;
    case 'web':
      return item.target;
    case 'automation':
    case 'call':
    case 'message':
    case 'email':
    case 'directions':
      return `${RULES_BY_KIND[item.kind].name} · ${item.target}`;
    case 'dateTile':
      return 'Live tile';
    case 'clockTile':
      return `World clock · ${getCityLabel(item.cityId)}`;
    case 'countdownTile':
      return `Countdown · ${formatDate(item.countdownDate)}`;
    case 'spacer':
      return RULES_BY_KIND.spacer.name;
  }
}
