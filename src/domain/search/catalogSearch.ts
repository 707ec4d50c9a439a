import type { CatalogApp } from '../../types/catalog';
import type { PlatformName } from '../../types/services';
import { CATALOG_APPS } from '../items/catalog';
import { createSearch, type SearchDocument } from './searchIndex';

/** An app with neither a scheme nor a package is an iOS app that opens through an automation. */
function isAvailable(app: CatalogApp, platform: PlatformName): boolean {
  return platform === 'android'
    ? app.androidPackage !== null
    : app.scheme !== null || app.androidPackage === null;
}

export function createCatalogDocuments(
  platform: PlatformName,
): SearchDocument<CatalogApp>[] {
  return CATALOG_APPS.filter(app => isAvailable(app, platform)).map(app => ({
    value: app,
    names: [app.name],
    keywords: [...app.aliases, app.category],
  }));
}

const SEARCH_BY_PLATFORM = {
  ios: createSearch(() => createCatalogDocuments('ios')),
  android: createSearch(() => createCatalogDocuments('android')),
};

/** A blank `query` returns the whole catalog of `platform`, most popular first. */
export function searchCatalog(
  query: string,
  platform: PlatformName,
): CatalogApp[] {
  return SEARCH_BY_PLATFORM[platform](query);
}
