import { findCity } from './cities';
import { formatDate } from './dateFormat';
import type { ItemDraft, ItemKind } from './item';
import { buildAndroidAppUrl } from './launchTarget';

const LABEL_BY_KIND: Record<ItemKind, string> = {
  app: 'App',
  web: 'Website',
  automation: 'Automation',
  dateTile: 'Date and week',
  clockTile: 'World clock',
  countdownTile: 'Countdown',
};

/** Returns the title, or the kind's label for an item without one. */
export function getItemName(item: Pick<ItemDraft, 'kind' | 'title'>): string {
  return item.title || LABEL_BY_KIND[item.kind];
}

export function getCityLabel(cityId: string | null): string {
  const city = cityId === null ? undefined : findCity(cityId);
  return city ? `${city.name}, ${city.country}` : 'Unknown city';
}

/** Returns what the item opens or shows, in one line. */
export function getItemDetail(item: ItemDraft): string {
  switch (item.kind) {
    case 'app':
      // A package name says little to the user.
      return item.target?.startsWith(buildAndroidAppUrl(''))
        ? LABEL_BY_KIND.app
        : item.target ?? '';
    case 'web':
      return item.target ?? '';
    case 'automation':
      return `Automation · ${item.target}`;
    case 'dateTile':
      return 'Live tile';
    case 'clockTile':
      return `World clock · ${getCityLabel(item.cityId)}`;
    case 'countdownTile':
      return `Countdown · ${formatDate(item.countdownDate ?? '')}`;
  }
}
