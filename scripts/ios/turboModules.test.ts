import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { listCaptures, readText, ROOT_DIRECTORY } from './projectFiles';

let generatedHeader: string;

beforeAll(() => {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'codegen-'));
  execFileSync(process.execPath, [
    require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
    ...['--path', ROOT_DIRECTORY],
    ...['--targetPlatform', 'ios'],
    ...['--outputPath', outputDirectory],
  ]);
  const { name } = codegenConfig;
  generatedHeader = fs.readFileSync(
    `${outputDirectory}/build/generated/ios/ReactCodegen/${name}/${name}.h`,
    'utf8',
  );
  fs.rmSync(outputDirectory, { recursive: true });
});

/** Returns each instance method's return type, selector and parameters on one line. */
function listMethodSignatures(objectiveC: string): string[] {
  return listCaptures(objectiveC, /^- (\([^;{]+)/gm).map(signature =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

/** Turns "a:(T)x b:(T)y" or "a:x b:y" into "a:b:". A selector without arguments is unchanged. */
function getSelector(message: string): string {
  return message.match(/\w+:/g)?.join('') ?? message;
}

/** Returns the selector of each @objc method. Each has an unlabeled first parameter, or none. */
function listSwiftSelectors(swift: string): string[] {
  const pattern = /@objc public (?:static )?func (\w+)\(([^)]*)/g;
  return [...swift.matchAll(pattern)].map(([, name, parameters]) => {
    const labels = parameters
      .replace(/\[.*?\]/g, '')
      .replace(/^\s*_ \w+:/, `${name}:`);
    return getSelector(labels || name);
  });
}

test('each generated spec has a module provider', () => {
  const specNames = listCaptures(generatedHeader, /@protocol Native(\w+)Spec/g);
  expect(specNames.map(name => `Pegboard${name}`)).toEqual(
    Object.keys(codegenConfig.ios.modulesProvider),
  );
});

describe.each(Object.entries(codegenConfig.ios.modulesProvider))(
  '%s',
  (moduleName, className) => {
    const shortName = moduleName.replace('Pegboard', '');
    const specName = `Native${shortName}Spec`;
    const adapter = readText(`Pegboard/Modules/${className}.mm`);
    const swift = readText(`Pegboard/Modules/${shortName}Module.swift`);

    function listSpecSignatures(): string[] {
      const pattern = new RegExp(`@protocol ${specName} (.*?)@end`, 'gs');
      return listMethodSignatures(listCaptures(generatedHeader, pattern)[0]);
    }

    function listForwardedSelectors(): string[] {
      const pattern = /\[_?\w+Module (?!new\])([^\]^]+)/g;
      return listCaptures(adapter, pattern).map(getSelector);
    }

    test('has the name that JavaScript requests', () => {
      expect(adapter).toContain(`return @"${moduleName}";`);
    });

    test('adopts its generated protocol', () => {
      expect(adapter).toMatch(
        new RegExp(`@interface ${className} : \\w+ <${specName}\\b`),
      );
    });

    test('returns its generated JSI class', () => {
      expect(adapter).toContain(
        `std::make_shared<facebook::react::${specName}JSI>`,
      );
    });

    test('implements each generated signature', () => {
      const specSignatures = listSpecSignatures();
      expect(specSignatures).not.toHaveLength(0);
      expect(listMethodSignatures(adapter)).toEqual(
        expect.arrayContaining(specSignatures),
      );
    });

    test('calls exactly the selectors that its Swift class exposes', () => {
      const forwardedSelectors = new Set(listForwardedSelectors());
      expect(forwardedSelectors.size).toBeGreaterThan(0);
      expect(forwardedSelectors).toEqual(new Set(listSwiftSelectors(swift)));
    });
  },
);

test('the billing module emits the generated transaction event', () => {
  const [selector] = listCaptures(generatedHeader, /- \(void\)(emit\w+:)/g);
  expect(readText('Pegboard/Modules/RCTPegboardBilling.mm')).toContain(
    `[weakSelf ${selector}`,
  );
});
