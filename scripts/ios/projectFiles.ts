import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const APP_TARGET = 'Pegboard';
export const WIDGET_TARGET = 'PegboardWidget';

const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios');

interface Reference {
  value: string;
}

/** Every path in this module is relative to ios/. */
export function resolvePath(filePath: string): string {
  return path.resolve(IOS_DIRECTORY, filePath);
}

export function readText(filePath: string): string {
  return fs.readFileSync(resolvePath(filePath), 'utf8');
}

export function readPlist(filePath: string): any {
  return plist.parse(readText(filePath));
}

export function listFiles(directory: string, pattern: RegExp): string[] {
  return fs
    .readdirSync(resolvePath(directory), { recursive: true, encoding: 'utf8' })
    .filter(name => pattern.test(name))
    .map(name => path.join(directory, name))
    .sort();
}

/** Returns the first capture group of each match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

export function readSwiftConstant(filePath: string, name: string): string {
  const pattern = new RegExp(`static let ${name} = "(.*)"`, 'g');
  const [value] = listCaptures(readText(filePath), pattern);
  if (value === undefined) {
    throw new Error(`${filePath} declares no string constant named ${name}`);
  }
  return value;
}

const { project: pbxproj } = xcode
  .project(resolvePath('Pegboard.xcodeproj/project.pbxproj'))
  .parseSync().hash;
const objectsById: Record<string, any> = Object.assign(
  {},
  ...Object.values(pbxproj.objects),
);
const project = objectsById[pbxproj.rootObject];

function resolveObjects(references: Reference[]): any[] {
  return references.map(reference => objectsById[reference.value]);
}

function removeQuotes(value: string | number = ''): string {
  return String(value).replace(/^"|"$/g, '');
}

/** Returns an [ID, path] entry for each file below the group or file `id`. */
function listPathEntries(id: string, directory: string): [string, string][] {
  const object = objectsById[id];
  const parentDirectory = object.sourceTree === '"<group>"' ? directory : '';
  const objectPath = path.join(parentDirectory, removeQuotes(object.path));
  return object.children
    ? object.children.flatMap((child: Reference) =>
        listPathEntries(child.value, objectPath),
      )
    : [[id, objectPath]];
}

const pathsById = new Map(listPathEntries(project.mainGroup, ''));

function getTarget(targetName: string): any {
  return resolveObjects(project.targets).find(
    target => target.name === targetName,
  );
}

/** Returns the file paths and package product names in a build phase. */
export function listPhaseInputs(
  targetName: string,
  phaseName: 'Sources' | 'Resources' | 'Frameworks' | 'CopyFiles',
): string[] {
  const phase = resolveObjects(getTarget(targetName).buildPhases).find(
    candidate => candidate.isa === `PBX${phaseName}BuildPhase`,
  );
  return resolveObjects(phase.files)
    .map(
      file =>
        pathsById.get(file.fileRef) ?? objectsById[file.productRef].productName,
    )
    .sort();
}

export function listTargetDependencies(targetName: string): string[] {
  return resolveObjects(getTarget(targetName).dependencies).map(
    dependency => objectsById[dependency.target].name,
  );
}

/** Returns a setting that the target, or else the project, defines equally for Debug and Release. */
export function getBuildSetting(targetName: string, key: string): string {
  const [debugValue, releaseValue] = ['Debug', 'Release'].map(name => {
    const [targetSettings, projectSettings] = [
      getTarget(targetName),
      project,
    ].map(
      owner =>
        resolveObjects(
          objectsById[owner.buildConfigurationList].buildConfigurations,
        ).find(configuration => configuration.name === name).buildSettings,
    );
    return removeQuotes(targetSettings[key] ?? projectSettings[key]);
  });
  if (debugValue !== releaseValue) {
    throw new Error(
      `${key} of ${targetName} is ${debugValue} in Debug and ${releaseValue} in Release`,
    );
  }
  return debugValue;
}

export function readInfoPlist(targetName: string): any {
  return readPlist(getBuildSetting(targetName, 'INFOPLIST_FILE'));
}

export function readEntitlements(targetName: string): any {
  return readPlist(getBuildSetting(targetName, 'CODE_SIGN_ENTITLEMENTS'));
}
