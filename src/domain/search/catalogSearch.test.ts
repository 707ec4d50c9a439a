import { getCatalogTarget } from '../items/catalog';
import { searchCatalog } from './catalogSearch';

describe.each(['ios', 'android'] as const)('on %s', platform => {
  const apps = searchCatalog('', platform);

  test('at least 300 apps have a target', () => {
    const targets = apps.flatMap(app => getCatalogTarget(app, platform) ?? []);
    expect(targets.length).toBeGreaterThanOrEqual(300);
  });

  test('every app is the first result for its own name', () => {
    const outrankedApps = apps.filter(
      app => searchCatalog(app.name, platform)[0] !== app,
    );
    expect(outrankedApps).toEqual([]);
  });
});

test('a blank query lists popular apps first', () => {
  const firstApps = searchCatalog('', 'ios').slice(0, 10);
  expect(firstApps.map(app => app.name)).toEqual(
    expect.arrayContaining(['Mail', 'WhatsApp', 'YouTube']),
  );
});

test('Android omits apps without a package', () => {
  const packages = searchCatalog('', 'android').map(app => app.androidPackage);
  expect(packages).not.toContain(null);
});

test('iOS omits Android-only apps', () => {
  const names = searchCatalog('', 'ios').map(app => app.name);
  expect(names).not.toContain('Play Store');
});

test.each(['Camera', 'Clock', 'Calculator', 'Contacts', 'Settings'])(
  '%s is found on iOS, without a scheme',
  name => {
    expect(searchCatalog(name, 'ios')[0]).toMatchObject({ name, scheme: null });
  },
);

test.each([
  ['twitter', 'X'],
  ['apple maps', 'Maps'],
  ['chrome', 'Google Chrome'],
  ['itau', 'Itaú'],
  ['whatsap', 'WhatsApp'],
  ['yuotube', 'YouTube'],
])('%p finds %s first', (query, name) => {
  expect(searchCatalog(query, 'ios')[0]?.name).toBe(name);
});

test('a category name finds the apps in that category', () => {
  const names = searchCatalog('dating', 'ios').map(app => app.name);
  expect(names).toEqual(expect.arrayContaining(['Tinder', 'Hinge']));
});
