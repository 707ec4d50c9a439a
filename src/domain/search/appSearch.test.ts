import { searchApps } from './appSearch';

const INSTALLED_APPS = [
  { name: 'Camera', target: 'android-app://org.example.camera' },
  {
    name: 'Contacts',
    target: 'android-app://com.google.android.contacts/a.People',
  },
  { name: 'Einstellungen', target: 'android-app://com.android.settings' },
  { name: 'F-Droid', target: 'android-app://org.example.fdroid' },
  { name: 'Maps', target: 'android-app://com.google.android.apps.maps' },
  {
    name: 'Phone',
    target: 'android-app://com.google.android.contacts/a.Dialer',
  },
  { name: 'Spotter', target: 'android-app://org.example.spotter' },
];

const searchAndroid = query => searchApps(query, 'android', INSTALLED_APPS);

describe('on Android', () => {
  test.each([
    ['Camera', 'Camera'],
    ['fdroid', 'F-Droid'],
    ['camrea', 'Camera'],
    ['gmaps', 'Google Maps'],
    ['einst', 'Einstellungen'],
    ['settings', 'Einstellungen'],
  ])('%p finds the installed app %s first', (query, name) => {
    expect(searchAndroid(query)[0]).toMatchObject({ name, isInstalled: true });
  });

  test('an installed match precedes a more popular one that is not installed', () => {
    expect(searchAndroid('spot').slice(0, 2)).toMatchObject([
      { name: 'Spotter' },
      { name: 'Spotify' },
    ]);
  });

  test('a blank query starts with every installed app', () => {
    const firstTargets = searchAndroid('')
      .slice(0, INSTALLED_APPS.length)
      .map(app => app.target);
    expect(firstTargets.sort()).toEqual(
      INSTALLED_APPS.map(app => app.target).sort(),
    );
  });

  test('an installed catalog app is listed once', () => {
    const targets = searchAndroid('').map(app => app.target);
    expect(new Set(targets).size).toBe(targets.length);
  });

  test('the activities of a package replace its catalog entry', () => {
    const targets = searchAndroid('').map(app => app.target);
    expect(targets).not.toContain('android-app://com.google.android.contacts');
  });
});

describe('on iOS', () => {
  const installedApps = [{ name: 'Gmail', target: 'googlegmail://' }];

  test('a blank query starts with the installed apps', () => {
    expect(searchApps('', 'ios', installedApps)[0].name).toBe('Gmail');
  });

  test('a better match precedes an installed app', () => {
    expect(searchApps('mail', 'ios', installedApps)[0].name).toBe('Mail');
  });

  test('an app without a scheme has no target', () => {
    expect(searchApps('camera', 'ios', installedApps)[0]).toMatchObject({
      name: 'Camera',
      target: null,
    });
  });
});
