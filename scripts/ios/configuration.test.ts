import { XMLParser } from 'fast-xml-parser';
import path from 'node:path';
import { name as appName } from '../../app.json';
import { dependencies } from '../../package.json';
import { APP_GROUP_ID } from '../../src/constants/appIdentity';
import { QUERIED_APPS } from '../../src/constants/queriedApps';
import {
  APP_TARGET,
  getBuildSetting,
  readEntitlements,
  readInfoPlist,
  readPlist,
  readSwiftConstant,
  readText,
  WIDGET_TARGET,
} from './projectFiles';

const appInfo = readInfoPlist(APP_TARGET);

test("the extension's bundle ID extends the app's", () => {
  expect(
    [APP_TARGET, WIDGET_TARGET].map(targetName =>
      getBuildSetting(targetName, 'PRODUCT_BUNDLE_IDENTIFIER'),
    ),
  ).toEqual(['app.pegboard.launcher', 'app.pegboard.launcher.widget']);
});

test('the extension is a WidgetKit extension', () => {
  expect(readInfoPlist(WIDGET_TARGET).NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

test.each([APP_TARGET, WIDGET_TARGET])(
  '%s is entitled to the app group that JavaScript writes to',
  targetName => {
    expect(
      readEntitlements(targetName)['com.apple.security.application-groups'],
    ).toEqual([APP_GROUP_ID]);
  },
);

test('Swift reads the app group that JavaScript writes to', () => {
  expect(readSwiftConstant('Shared/AppGroup.swift', 'identifier')).toBe(
    APP_GROUP_ID,
  );
});

test('the app registers the URL scheme that widgets link to', () => {
  const scheme = readSwiftConstant(
    'WidgetCore/Sources/WidgetCore/Launch/DeepLink.swift',
    'scheme',
  );
  expect(appInfo.CFBundleURLTypes).toMatchObject([
    { CFBundleURLSchemes: [scheme] },
  ]);
});

test('the query schemes are those of QUERIED_APPS and of a call', () => {
  expect(appInfo.LSApplicationQueriesSchemes).toEqual([
    ...QUERIED_APPS.map(app => app.target.replace('://', '')),
    readSwiftConstant(
      'WidgetCore/Sources/WidgetCore/Launch/OpenOutcome.swift',
      'callScheme',
    ),
  ]);
});

test('at most 25 query schemes are declared', () => {
  expect(appInfo.LSApplicationQueriesSchemes.length).toBeLessThanOrEqual(25);
});

describe('the iCloud container of the backup', () => {
  const containerId = readSwiftConstant(
    'Pegboard/Modules/ICloudBackupFile.swift',
    'containerIdentifier',
  );

  test('is in the entitlements', () => {
    expect(readEntitlements(APP_TARGET)).toMatchObject({
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.icloud-container-identifiers': [containerId],
      'com.apple.developer.ubiquity-container-identifiers': [containerId],
    });
  });

  test('is visible in the Files app', () => {
    expect(appInfo.NSUbiquitousContainers).toMatchObject({
      [containerId]: { NSUbiquitousContainerIsDocumentScopePublic: true },
    });
  });
});

test("the scheme's StoreKit configuration sells the product that the app buys", () => {
  const { Scheme: scheme } = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  }).parse(
    readText('Pegboard.xcodeproj/xcshareddata/xcschemes/Pegboard.xcscheme'),
  );
  const configurationPath = path.join(
    'Pegboard.xcworkspace',
    scheme.LaunchAction.StoreKitConfigurationFileReference.identifier,
  );
  expect(JSON.parse(readText(configurationPath)).products).toMatchObject([
    {
      productID: readSwiftConstant(
        'Shared/UnlockEntitlement.swift',
        'productId',
      ),
      type: 'NonConsumable',
    },
  ]);
});

test('the scene manifest names a class of the app', () => {
  const [{ UISceneDelegateClassName: qualifiedName }] =
    appInfo.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const className = qualifiedName.replace('$(PRODUCT_MODULE_NAME).', '');
  expect(readText(`Pegboard/${className}.swift`)).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});

test('Swift starts the component that JavaScript registers', () => {
  expect(readText('Pegboard/ReactNativeHost.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('an iPhone runs the app in portrait only', () => {
  expect(appInfo.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
});

test('an iPad runs the app in all four orientations', () => {
  expect(new Set(appInfo['UISupportedInterfaceOrientations~ipad']).size).toBe(
    4,
  );
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('Pegboard/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

// After an upgrade, compare DeviceBackup.swift with DatabaseFiles.apple.kt in AsyncStorage's
// repository. With a different directory, a new device would start without layouts.
test("DeviceBackup.swift names the directory of AsyncStorage's installed version", () => {
  const version = dependencies['@react-native-async-storage/async-storage'];
  expect(
    readText('WidgetCore/Sources/BackupCore/DeviceBackup.swift'),
  ).toContain(`AsyncStorage ${version} `);
});
