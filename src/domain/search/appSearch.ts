import type { CatalogApp } from '../../types/catalog';
import type { InstalledApp, PlatformName } from '../../types/services';
import { memoizeByIdentity } from '../../utils/memoize';
import { getCatalogTarget } from '../items/catalog';
import { removeActivityName } from '../items/targets/appUrl';
import { createCatalogDocuments } from './catalogSearch';
import { createSearch, type Search, type SearchDocument } from './searchIndex';

/** An app of the catalog, of the device, or of both. */
export type AppResult = {
  /** The full name, for lists. */
  name: string;
  /** The short name, for a tile's label. */
  title: string;
  isInstalled: boolean;
} & (
  | { target: string; catalogApp: CatalogApp | null }
  /** An iOS app that has no public scheme. */
  | { target: null; catalogApp: CatalogApp }
);

function createCatalogDocument(
  { value: catalogApp, names, keywords }: SearchDocument<CatalogApp>,
  target: string | null,
  installedName: string | undefined,
): SearchDocument<AppResult> {
  const isInstalled = installedName !== undefined;
  const { name, title } = catalogApp;
  const value = { name, title, target, isInstalled, catalogApp };
  if (!isInstalled || installedName === name || installedName === title) {
    return { value, names, keywords };
  }
  // The device has another name for the app, usually in the user's language.
  return {
    value: { ...value, name: installedName, title: installedName },
    names: [installedName, ...names],
    keywords,
  };
}

function createUnlistedDocument({
  name,
  target,
}: InstalledApp): SearchDocument<AppResult> {
  return {
    value: { name, title: name, target, isInstalled: true, catalogApp: null },
    names: [name],
    keywords: [],
  };
}

function sortInstalledFirst<Entry>(
  entries: Entry[],
  isInstalled: (entry: Entry) => boolean,
): Entry[] {
  return [
    ...entries.filter(isInstalled),
    ...entries.filter(entry => !isInstalled(entry)),
  ];
}

/** Returns the installed catalog apps by popularity, the other installed apps, and the rest of the catalog. */
export function createAppDocuments(
  platform: PlatformName,
  installedApps: readonly InstalledApp[],
): SearchDocument<AppResult>[] {
  const nameByTarget = new Map<string | null, string>(
    installedApps.map(({ target, name }) => [target, name]),
  );
  const installedPackages = new Set<string | null>(
    installedApps.map(({ target }) => removeActivityName(target)),
  );
  const catalogDocuments = createCatalogDocuments(platform)
    .map(document => {
      const target = getCatalogTarget(document.value, platform);
      return createCatalogDocument(document, target, nameByTarget.get(target));
    })
    // A package with several launcher activities is listed once for each, as installed apps.
    .filter(
      ({ value }) => value.isInstalled || !installedPackages.has(value.target),
    );
  const catalogTargets = new Set(
    catalogDocuments.map(({ value }) => value.target),
  );
  const unlistedDocuments = installedApps
    .filter(({ target }) => !catalogTargets.has(target))
    .map(createUnlistedDocument);
  return sortInstalledFirst(
    [...catalogDocuments, ...unlistedDocuments],
    ({ value }) => value.isInstalled,
  );
}

const getSearchByPlatform = memoizeByIdentity(
  (installedApps: readonly InstalledApp[]) => ({
    ios: createSearch(() => createAppDocuments('ios', installedApps)),
    android: createSearch(() => createAppDocuments('android', installedApps)),
  }),
);

/** Returns the same search, with its index, for as long as `installedApps` is the same array. */
export function getAppSearch(
  platform: PlatformName,
  installedApps: readonly InstalledApp[],
): Search<AppResult> {
  return getSearchByPlatform(installedApps)[platform];
}

/**
 * Searches the catalog and the installed apps. Android lists every installed match first. iOS
 * reports only a few of its apps, so there they come first only among equally good matches.
 */
export function searchApps(
  query: string,
  platform: PlatformName,
  installedApps: readonly InstalledApp[],
): AppResult[] {
  const results = getAppSearch(platform, installedApps)(query);
  return platform === 'android'
    ? sortInstalledFirst(results, result => result.isInstalled)
    : results;
}
