import path from 'node:path';
import {
  findCaptures,
  getDeclaredNames,
  listFiles,
  PACKAGE_NAME,
  readAppSources,
  readText,
  REPOSITORY_DIRECTORY,
} from './androidProject';

test("every import of the project's own Kotlin code resolves", () => {
  const appSources = readAppSources();
  const coreSources = listFiles(
    path.join(REPOSITORY_DIRECTORY, 'android/widgetcore/src/main'),
    '.kt',
  ).map(readText);
  const declaredNames = [...appSources, ...coreSources].flatMap(
    getDeclaredNames,
  );

  const unresolvedImports = findCaptures(
    appSources.join('\n'),
    /^import (app\.pegboard\.\S+)/gm,
  )
    .filter(name => name !== `${PACKAGE_NAME}.R` && !name.includes('.specs.'))
    .filter(name => !declaredNames.includes(name));

  expect(unresolvedImports).toEqual([]);
});
