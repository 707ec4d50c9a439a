import * as v from 'valibot';
import { QUERIED_APPS } from '../../constants/queriedApps';
import type { CatalogApp } from '../../types/catalog';
import {
  CATALOG_APPS,
  findCatalogAppByTarget,
  getCatalogTarget,
} from './catalog';
import { itemSchema } from './item';
import { normalizeAppUrl } from './targets/appUrl';

const TARGETS = CATALOG_APPS.flatMap(app => [
  getCatalogTarget(app, 'ios'),
  getCatalogTarget(app, 'android'),
]).filter(target => target !== null);

function getApp(id: string): CatalogApp {
  return CATALOG_APPS.find(app => app.id === id)!;
}

describe('catalog data', () => {
  test('every target is a valid app URL in normal form', () => {
    expect(TARGETS.map(normalizeAppUrl)).toEqual(
      TARGETS.map(value => ({ ok: true, value })),
    );
  });

  test('no target is a private scheme or one that needs a parameter', () => {
    const unusableScheme = /^(app-prefs|prefs|tel|sms|facetime|x-web-search):/;
    expect(TARGETS.filter(target => unusableScheme.test(target))).toEqual([]);
  });

  test('IDs are unique', () => {
    const ids = new Set(CATALOG_APPS.map(app => app.id));
    expect(ids.size).toBe(CATALOG_APPS.length);
  });

  test('targets are unique', () => {
    expect(new Set(TARGETS).size).toBe(TARGETS.length);
  });

  test('every title and color can be stored in an item', () => {
    const { title, symbolColor, background } = itemSchema.options[0].entries;
    const appSchema = v.object({ title, symbolColor, background });
    expect(CATALOG_APPS.filter(app => !v.is(appSchema, app))).toEqual([]);
  });

  test('every queried app is listed with the same name and target', () => {
    expect(
      QUERIED_APPS.map(({ target }) => findCatalogAppByTarget(target)?.name),
    ).toEqual(QUERIED_APPS.map(({ name }) => name));
  });
});

describe('getCatalogTarget', () => {
  test('returns the scheme on iOS', () => {
    expect(getCatalogTarget(getApp('spotify'), 'ios')).toBe('spotify://');
  });

  test('returns the package URL on Android', () => {
    expect(getCatalogTarget(getApp('spotify'), 'android')).toBe(
      'android-app://com.spotify.music',
    );
  });

  test('returns null on iOS for an app without a scheme', () => {
    expect(getCatalogTarget(getApp('camera'), 'ios')).toBeNull();
  });

  test('returns null on Android for an app without a package', () => {
    expect(getCatalogTarget(getApp('mail'), 'android')).toBeNull();
  });
});

describe('findCatalogAppByTarget', () => {
  test.each(['spotify://', 'android-app://com.spotify.music'])(
    'finds the app that %s opens',
    target => {
      expect(findCatalogAppByTarget(target)?.name).toBe('Spotify');
    },
  );

  test('returns undefined for an unlisted target', () => {
    expect(findCatalogAppByTarget('unlisted://')).toBeUndefined();
  });
});
