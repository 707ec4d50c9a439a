import { CATALOG_APPS } from './catalog';
import type { Item, LaunchTarget } from './item';
import { guessSchemes, isAndroidAppUrl } from './targets/appUrl';

/** Returns `item` with another target, and the same title and icon. A live tile is unchanged. */
export function replaceTarget(
  item: Item,
  { kind, target }: LaunchTarget,
): Item {
  const usesAppIcon =
    item.usesAppIcon && kind === 'app' && isAndroidAppUrl(target);
  return item.target === null ? item : { ...item, kind, target, usesAppIcon };
}

/**
 * Returns the iOS scheme of the catalog app that has the item's title, unless the item already
 * has that scheme or Guess scheme proposes it.
 */
export function suggestCatalogScheme(item: Item): string | null {
  const apps = CATALOG_APPS.filter(
    app => app.title === item.title || app.name === item.title,
  );
  // Several apps share a short title, such as "Maps".
  const app = apps.find(({ symbol }) => symbol === item.symbol) ?? apps[0];
  const knownSchemes = [item.target, ...guessSchemes(item.title)];
  return app && !knownSchemes.includes(app.scheme) ? app.scheme : null;
}
