import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import path from 'node:path';
import { MAX_BACKUP_BYTE_COUNT } from '../../src/constants/limits';
import {
  COLORS_BY_APPEARANCE,
  type ColorToken,
} from '../../src/constants/theme';
import {
  APP_TARGET,
  listCaptures,
  listFiles,
  readInfoPlist,
  readText,
} from './projectFiles';

const colorTokens = listFiles('Shared/Theme.xcassets', /\.colorset$/).map(
  directory => path.basename(directory, '.colorset') as ColorToken,
);

function readAssetColors(token: ColorToken): Record<string, string> {
  const { colors } = JSON.parse(
    readText(`Shared/Theme.xcassets/${token}.colorset/Contents.json`),
  );
  return Object.fromEntries(
    colors.map(({ appearances, color: { components } }: any) => [
      appearances?.[0].value ?? 'light',
      `#${components.red}${components.green}${components.blue}`.replace(
        /0x/g,
        '',
      ),
    ]),
  );
}

/** Returns the string literals of the union that follows `declaration` in src/types/services.ts. */
function listUnionMembers(declaration: string): string[] {
  const [, followingText] = readText('../src/types/services.ts').split(
    declaration,
  );
  return listCaptures(followingText.split(';')[0], /'(\w+)'/g);
}

test.each(colorTokens)('the %s color asset equals its theme token', token => {
  expect(readAssetColors(token)).toEqual({
    light: COLORS_BY_APPEARANCE.light[token],
    dark: COLORS_BY_APPEARANCE.dark[token],
  });
});

test('the asset catalog holds exactly the colors that are used by name', () => {
  const widgetColorNames = listCaptures(
    readText('PegboardWidget/Theme.swift'),
    /Color\("(\w+)"\)/g,
  );
  const launchColorName = readInfoPlist(APP_TARGET).UILaunchScreen.UIColorName;
  expect(new Set(colorTokens)).toEqual(
    new Set([...widgetColorNames, launchColorName]),
  );
});

test.each(
  listCaptures(
    readText('WidgetCore/Sources/WidgetCore/Drawing/Symbol.swift'),
    /case (\w+ = 0x\w+)/g,
  ),
)('Symbol.%s matches the symbol font', declaration => {
  const [caseName, codePoint] = declaration.split(' = ');
  const glyphName = caseName.replace(/[A-Z]/g, '-$&').toLowerCase();
  expect(glyphMap).toHaveProperty([glyphName], Number(codePoint));
});

test('the backup errors are the BackupErrorCode values that apply to iOS', () => {
  const androidCodes = ['document_not_chosen', 'access_lost'];
  const swiftCodes = listCaptures(
    readText('WidgetCore/Sources/BackupCore/BackupError.swift'),
    /case \w+ = "(\w+)"/g,
  );
  expect(new Set([...swiftCodes, ...androidCodes])).toEqual(
    new Set(listUnionMembers('type BackupErrorCode =')),
  );
});

test('the backup size limit equals MAX_BACKUP_BYTE_COUNT', () => {
  expect(readText('WidgetCore/Sources/BackupCore/BackupStore.swift')).toContain(
    `maxByteCount = ${MAX_BACKUP_BYTE_COUNT / 1024 / 1024} * 1024 * 1024`,
  );
});

test('the billing statuses equal those of BillingResult', () => {
  const [cases] = listCaptures(
    readText('WidgetCore/Sources/WidgetCore/Purchase/BillingResult.swift'),
    /enum Status: String, Sendable {\s+case (.*)/g,
  );
  expect(cases.split(', ')).toEqual(listUnionMembers('  status:'));
});
