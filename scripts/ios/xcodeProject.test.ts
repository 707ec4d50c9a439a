import fs from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import {
  APP_TARGET,
  getBuildSetting,
  listCaptures,
  listFiles,
  listPhaseInputs,
  listTargetDependencies,
  readInfoPlist,
  readText,
  resolvePath,
  WIDGET_TARGET,
} from './projectFiles';

const SOURCE_PATTERN = /\.(swift|mm?)$/;
const SYMBOL_FONT = 'MaterialDesignIcons.ttf';
const LOGO_FONT = 'PegboardLogos.ttf';

function listBundledFonts(targetName: string): string[] {
  return listPhaseInputs(targetName, 'Resources').filter(filePath =>
    filePath.endsWith('.ttf'),
  );
}

function listMissingFiles(filePaths: string[]): string[] {
  return filePaths.filter(filePath => !fs.existsSync(resolvePath(filePath)));
}

function listBaseNames(filePaths: string[]): string[] {
  return filePaths.map(filePath => path.basename(filePath)).sort();
}

describe.each([APP_TARGET, WIDGET_TARGET])('the %s target', targetName => {
  test('compiles exactly its own and the shared sources', () => {
    expect(listPhaseInputs(targetName, 'Sources')).toEqual([
      ...listFiles(targetName, SOURCE_PATTERN),
      ...listFiles('Shared', SOURCE_PATTERN),
    ]);
  });

  test('links each package library that its sources import', () => {
    const sources = listPhaseInputs(targetName, 'Sources').map(readText);
    const libraries = listCaptures(sources.join('\n'), /^import (\w+Core)$/gm);
    expect(
      listPhaseInputs(targetName, 'Frameworks').filter(name =>
        name.endsWith('Core'),
      ),
    ).toEqual([...new Set(libraries)].sort());
  });

  test('bundles only resources that exist', () => {
    const resources = listPhaseInputs(targetName, 'Resources');
    expect(listMissingFiles(resources)).toEqual([]);
  });

  test('bundles the theme colors', () => {
    expect(listPhaseInputs(targetName, 'Resources')).toContain(
      'Shared/Theme.xcassets',
    );
  });

  test('bundles the logo font', () => {
    expect(listBundledFonts(targetName)).toContain(
      `../src/assets/fonts/${LOGO_FONT}`,
    );
  });

  test('registers the logo font', () => {
    expect(readInfoPlist(targetName).UIAppFonts).toContain(LOGO_FONT);
  });

  test('requires iOS 18', () => {
    expect(getBuildSetting(targetName, 'IPHONEOS_DEPLOYMENT_TARGET')).toBe(
      '18.0',
    );
  });

  test('has the version in package.json', () => {
    expect(getBuildSetting(targetName, 'MARKETING_VERSION')).toBe(version);
  });
});

test('the app builds the widget extension first', () => {
  expect(listTargetDependencies(APP_TARGET)).toEqual([WIDGET_TARGET]);
});

test('the app embeds the widget extension', () => {
  expect(listPhaseInputs(APP_TARGET, 'CopyFiles')).toEqual([
    'PegboardWidget.appex',
  ]);
});

test('the app bundles its privacy manifest', () => {
  expect(listPhaseInputs(APP_TARGET, 'Resources')).toContain(
    'Pegboard/PrivacyInfo.xcprivacy',
  );
});

test('the app bundles every font in src/assets', () => {
  expect(listBundledFonts(APP_TARGET)).toEqual(
    listFiles('../src/assets/fonts', /\.ttf$/),
  );
});

test('the app registers its own fonts and the symbol font from its pod', () => {
  expect(readInfoPlist(APP_TARGET).UIAppFonts).toEqual(
    listBaseNames([...listBundledFonts(APP_TARGET), SYMBOL_FONT]),
  );
});

test('the widget bundles exactly the fonts that it draws with', () => {
  const fontNames = listCaptures(
    readText('PegboardWidget/Theme.swift'),
    /FontName = "(.*)"/g,
  );
  expect(listBaseNames(listBundledFonts(WIDGET_TARGET))).toEqual(
    fontNames.map(name => `${name}.ttf`).sort(),
  );
});

test('the widget registers every font that it bundles', () => {
  expect(readInfoPlist(WIDGET_TARGET).UIAppFonts).toEqual(
    listBaseNames(listBundledFonts(WIDGET_TARGET)),
  );
});

test('the StoreKit test project refers only to files that exist', () => {
  const filePaths = listCaptures(
    readText('StoreKitTests/generate_project.rb'),
    /([\w/]+\.(?:swift|storekit))/g,
  );
  expect(listMissingFiles(filePaths)).toEqual([]);
});
