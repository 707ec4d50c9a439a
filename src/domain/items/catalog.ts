import catalogEntries from '../../assets/catalog.json';
import type { CatalogApp } from '../../types/catalog';
import type { Background } from '../../types/icon';
import type { PlatformName } from '../../types/services';
import { buildAndroidAppUrl } from './targets/appUrl';

const GRADIENT_ANGLE = 160;

export function createBrandBackground(colors: string[]): Background {
  return { type: 'gradient', colors, angle: GRADIENT_ANGLE };
}

/** Every app of both platforms, most popular first. */
export const CATALOG_APPS: readonly CatalogApp[] = catalogEntries.map(
  ({ colors, ...app }) => ({
    ...app,
    title: app.title ?? app.name,
    background: createBrandBackground(colors),
  }),
);

/** Returns the URL that opens `app`, or null when `platform` has none for it. */
export function getCatalogTarget(
  app: CatalogApp,
  platform: PlatformName,
): string | null {
  if (platform === 'ios') {
    return app.scheme;
  }
  return app.androidPackage === null
    ? null
    : buildAndroidAppUrl(app.androidPackage);
}

const APP_BY_TARGET = new Map(
  CATALOG_APPS.flatMap(app => [
    [getCatalogTarget(app, 'ios'), app] as const,
    [getCatalogTarget(app, 'android'), app] as const,
  ]),
);

export function findCatalogAppByTarget(target: string): CatalogApp | undefined {
  return APP_BY_TARGET.get(target);
}
