import path from 'node:path';
import {
  flattenElements,
  getDeclaredNames,
  listFiles,
  PACKAGE_NAME,
  readAppSources,
  readManifest,
  readResource,
  readText,
  readXml,
  REPOSITORY_DIRECTORY,
  type XmlElement,
} from './androidProject';

const COMPONENT_TAGS = ['application', 'activity', 'receiver'];

function getNames(elements: XmlElement[], tags: string[]): string[] {
  return elements
    .filter(element => tags.includes(element.tag))
    .map(element => element.attributes['android:name']);
}

function getPermissions(elements: XmlElement[], mergeRule?: string): string[] {
  return getNames(
    elements.filter(element => element.attributes['tools:node'] === mergeRule),
    ['uses-permission'],
  ).map(name => name.replace('android.permission.', ''));
}

const manifest = readManifest();
const componentNames = getNames(manifest, COMPONENT_TAGS).map(
  name => PACKAGE_NAME + name,
);

function getComponent(name: string): XmlElement {
  return manifest.find(element => element.attributes['android:name'] === name)!;
}

describe('components', () => {
  test('the manifest lists exactly the application, activity and receiver classes', () => {
    const componentClassNames = readAppSources()
      .filter(source =>
        /^class \w+ : \w*(Application|Activity|Receiver|Provider)\(\)/m.test(
          source,
        ),
      )
      .flatMap(getDeclaredNames)
      .filter(name => /\.[A-Z]\w+$/.test(name));

    expect([...componentNames].sort()).toEqual(componentClassNames.sort());
  });

  test("the widget's configuration activity is in the manifest", () => {
    const widgetInfo = readResource('xml/grid_widget_info');

    expect(componentNames).toContain(
      widgetInfo.attributes['android:configure'],
    );
  });

  test('only the entry points for other apps are exported', () => {
    const exportedComponents = manifest.filter(
      element => element.attributes['android:exported'] === 'true',
    );

    expect(
      exportedComponents.map(element => element.attributes['android:name']),
    ).toEqual([
      '.MainActivity',
      '.launch.ExternalLink',
      '.configuration.ConfigurationActivity',
    ]);
  });

  test('pegboard links from other apps reach only the link activity', () => {
    const handlers = manifest.filter(element =>
      element.children
        .flatMap(filter => filter.children)
        .some(child => child.attributes['android:scheme'] === 'pegboard'),
    );

    expect(
      handlers.map(handler => handler.attributes['android:targetActivity']),
    ).toEqual(['.launch.LinkActivity']);
  });

  test('the link activity stays out of Recents and of the app task', () => {
    expect(getComponent('.launch.LinkActivity').attributes).toMatchObject({
      'android:excludeFromRecents': 'true',
      'android:noHistory': 'true',
      'android:taskAffinity': '',
    });
  });

  test('the main activity keeps a payment open when the icon is tapped', () => {
    expect(getComponent('.MainActivity').attributes['android:launchMode']).toBe(
      'singleTop',
    );
  });

  test('widgets redraw on reboot, locale, update, time and zone events', () => {
    const receiver = flattenElements(getComponent('.widget.RefreshReceiver'));

    expect(getNames(receiver, ['action'])).toEqual([
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.LOCALE_CHANGED',
      'android.intent.action.MY_PACKAGE_REPLACED',
      'android.intent.action.TIME_SET',
      'android.intent.action.TIMEZONE_CHANGED',
    ]);
  });
});

describe('permissions', () => {
  test('the app requests only network state, internet and boot', () => {
    expect(getPermissions(manifest)).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
    ]);
  });

  test('of the permissions that npm libraries merge in, only VIBRATE remains', () => {
    const { dependencies } = JSON.parse(
      readText(path.join(REPOSITORY_DIRECTORY, 'package.json')),
    );
    const libraryPermissions = Object.keys(dependencies)
      .flatMap(name =>
        listFiles(
          path.join(REPOSITORY_DIRECTORY, 'node_modules', name),
          'android/src/main/AndroidManifest.xml',
        ),
      )
      .flatMap(filePath => getPermissions(flattenElements(readXml(filePath))));
    const removedPermissions = getPermissions(manifest, 'remove');

    expect(
      libraryPermissions.filter(name => !removedPermissions.includes(name)),
    ).toEqual(['VIBRATE']);
  });
});
