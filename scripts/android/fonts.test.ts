import fs from 'node:fs';
import path from 'node:path';
import {
  APP_DIRECTORY,
  findCaptures,
  readAppSources,
  readText,
  REPOSITORY_DIRECTORY,
} from './androidProject';

const [syncedPath] = findCaptures(
  readText(path.join(APP_DIRECTORY, 'build.gradle')),
  /"syncFonts", Sync\) \{\s+from "(.+)"/g,
);
/** The files in assets/fonts/: those that Gradle copies, and the icon library's font. */
const packagedFileNames = [
  path.join(APP_DIRECTORY, syncedPath),
  path.join(
    REPOSITORY_DIRECTORY,
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  ),
].flatMap(directory => fs.readdirSync(directory));
const loadedFileNames = findCaptures(
  readAppSources().join('\n'),
  /"([\w-]+\.ttf)"/g,
);

test('the widget loads the symbol font and the logo font', () => {
  expect(loadedFileNames).toEqual(
    expect.arrayContaining(['MaterialDesignIcons.ttf', 'PegboardLogos.ttf']),
  );
});

test('every font that Kotlin loads is in the assets', () => {
  expect(packagedFileNames).toEqual(expect.arrayContaining(loadedFileNames));
});

test('the assets contain fonts and their licenses, and no glyph index', () => {
  expect(packagedFileNames.filter(name => !/\.(ttf|txt)$/.test(name))).toEqual(
    [],
  );
});
