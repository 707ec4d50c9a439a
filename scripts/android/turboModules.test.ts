import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  findCaptures,
  listFiles,
  readAppSources,
  readCoreSources,
  readText,
  REPOSITORY_DIRECTORY,
} from './androidProject';

const KOTLIN_TYPE_BY_JAVA_TYPE: Record<string, string> = {
  void: 'Unit',
  boolean: 'Boolean',
  double: 'Double',
  '@Nullable Double': 'Double?',
};

const { codegenConfig } = JSON.parse(
  readText(path.join(REPOSITORY_DIRECTORY, 'package.json')),
);
const { javaPackageName } = codegenConfig.android;

function runScript(modulePath: string, scriptArguments: string[]): void {
  execFileSync(
    process.execPath,
    [path.join('node_modules', modulePath), ...scriptArguments],
    { cwd: REPOSITORY_DIRECTORY },
  );
}

/** Runs the two codegen steps of the Gradle build, and returns each spec's name and Java source. */
function generateSpecs(): [string, string][] {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'codegen-'));
  const schemaPath = path.join(outputDirectory, 'schema.json');
  try {
    runScript(
      '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      ['--platform', 'android', schemaPath, codegenConfig.jsSrcsDir],
    );
    runScript('react-native/scripts/generate-specs-cli.js', [
      '--platform=android',
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}`,
      `--libraryName=${codegenConfig.name}`,
      `--javaPackageName=${javaPackageName}`,
    ]);
    return listFiles(outputDirectory, '.java').map(filePath => [
      path.basename(filePath, '.java'),
      readText(filePath),
    ]);
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

function convertType(javaType: string): string {
  return KOTLIN_TYPE_BY_JAVA_TYPE[javaType] ?? javaType;
}

/** Returns the abstract methods of `javaSource` in Kotlin syntax. */
function getSpecSignatures(javaSource: string): string[] {
  return [...javaSource.matchAll(/public abstract (.+) (\w+)\((.*)\);/g)].map(
    ([, returnType, name, parameterList]) => {
      const parameters = [...parameterList.matchAll(/(\w+) (\w+)/g)].map(
        ([, type, parameterName]) => `${parameterName}: ${convertType(type)}`,
      );
      return `${name}(${parameters.join(', ')}): ${convertType(returnType)}`;
    },
  );
}

function getOverrideSignatures(kotlinSource: string): string[] {
  return [
    ...kotlinSource.matchAll(/^ {4}override fun (\w+\(.*?\))(?:: (\S+))?/gm),
  ]
    .map(([, method, returnType = 'Unit']) => `${method}: ${returnType}`)
    .filter(signature => signature !== 'invalidate(): Unit');
}

const specs = generateSpecs();
const moduleSources = readAppSources('modules');

function getModuleSource(specName: string): string {
  return moduleSources.find(source => source.includes(`: ${specName}(`)) ?? '';
}

describe.each(specs)('%s', (specName, javaSource) => {
  const kotlinSource = getModuleSource(specName);

  test('is imported from the generated package', () => {
    expect(kotlinSource).toContain(`import ${javaPackageName}.${specName}\n`);
  });

  test('is implemented with the generated signatures', () => {
    expect(getOverrideSignatures(kotlinSource).sort()).toEqual(
      getSpecSignatures(javaSource).sort(),
    );
  });

  test('is registered in the package', () => {
    const [className] = findCaptures(kotlinSource, /^class (\w+)/gm);

    expect(moduleSources.join('\n')).toContain(
      `${specName}.NAME to ::${className},`,
    );
  });
});

test('the modules emit exactly the generated events', () => {
  const emitterPattern = /\b(emitOn\w+)\(/g;

  expect(findCaptures(moduleSources.join('\n'), emitterPattern)).toEqual(
    specs.flatMap(([, source]) => findCaptures(source, emitterPattern)),
  );
});

test.each([
  ['backup', 'BackupErrorCode'],
  ['purchase', 'BillingResult'],
])('the %s enum values all appear in %s', (subpackage, typeName) => {
  const [declaration] = findCaptures(
    readText(path.join(REPOSITORY_DIRECTORY, 'src/types/services.ts')),
    new RegExp(`export \\w+ ${typeName} (.*?)\\n\\n`, 'gs'),
  );
  const kotlinValues = findCaptures(
    readCoreSources(subpackage).join('\n'),
    /^ {4}[A-Z_]+\("(\w+)"\),$/gm,
  );

  expect(kotlinValues).not.toEqual([]);
  expect(findCaptures(declaration, /'(\w+)'/g)).toEqual(
    expect.arrayContaining(kotlinValues),
  );
});
