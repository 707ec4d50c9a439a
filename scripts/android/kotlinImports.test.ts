import path from 'node:path';
import {
  APP_DIRECTORY,
  findCaptures,
  getDeclaredNames,
  listFiles,
  PACKAGE_NAME,
  readAppSources,
  readCoreSources,
  readText,
} from './androidProject';

test("every import of the project's own Kotlin code resolves", () => {
  const declaredNames = [...readAppSources(), ...readCoreSources()].flatMap(
    getDeclaredNames,
  );
  const sources = listFiles(path.join(APP_DIRECTORY, 'src'), '.kt').map(
    readText,
  );

  const unresolvedImports = findCaptures(
    sources.join('\n'),
    /^import (app\.pegboard\.\S+)/gm,
  )
    .filter(name => name !== `${PACKAGE_NAME}.R` && !name.includes('.specs.'))
    .filter(name => !declaredNames.includes(name));

  expect(unresolvedImports).toEqual([]);
});
