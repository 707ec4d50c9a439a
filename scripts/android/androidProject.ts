import { XMLParser } from 'fast-xml-parser';
import fs from 'node:fs';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'android/app');
export const RESOURCE_DIRECTORY = path.join(APP_DIRECTORY, 'src/main/res');
export const PACKAGE_NAME = 'app.pegboard.launcher';

export interface XmlElement {
  tag: string;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
}

/** A node of fast-xml-parser's ordered output: one key is the tag, and ":@" holds the attributes. */
type ParsedNode = Record<string, any>;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
});

function convertNodes(nodes: ParsedNode[]): XmlElement[] {
  return nodes
    .filter(node => !('#text' in node))
    .map(({ ':@': attributes = {}, ...content }) => {
      const [[tag, children]] = Object.entries<ParsedNode[]>(content);
      const text = children.map(child => child['#text'] ?? '').join('');
      return { tag, attributes, text, children: convertNodes(children) };
    });
}

export function readText(filePath: string): string {
  return fs.readFileSync(filePath, 'utf8');
}

export function readXml(filePath: string): XmlElement {
  return convertNodes(parser.parse(readText(filePath)))[0];
}

/** Returns `element` and all of its descendants. */
export function flattenElements(element: XmlElement): XmlElement[] {
  return [element, ...element.children.flatMap(flattenElements)];
}

export function listFiles(directory: string, extension: string): string[] {
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(fileName => fileName.endsWith(extension))
    .map(fileName => path.join(directory, fileName));
}

/** Returns the first capture group of every match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Returns the Kotlin sources of the app module, or of one of its subpackages. */
export function readAppSources(subpackage = ''): string[] {
  const directory = path.join(
    APP_DIRECTORY,
    'src/main/java',
    ...PACKAGE_NAME.split('.'),
    subpackage,
  );
  return listFiles(directory, '.kt').map(readText);
}

/** Returns the Kotlin sources of widgetcore, or of one of its subpackages. */
export function readCoreSources(subpackage = ''): string[] {
  const directory = path.join(
    REPOSITORY_DIRECTORY,
    'android/widgetcore/src/main/kotlin/app/pegboard/widgetcore',
    subpackage,
  );
  return listFiles(directory, '.kt').map(readText);
}

export function readResource(relativePath: string): XmlElement {
  return readXml(path.join(RESOURCE_DIRECTORY, `${relativePath}.xml`));
}

export function readManifest(): XmlElement[] {
  return flattenElements(
    readXml(path.join(APP_DIRECTORY, 'src/main/AndroidManifest.xml')),
  );
}

/** Returns the qualified names of the public top-level declarations in `source`. */
export function getDeclaredNames(source: string): string[] {
  const [packageName] = findCaptures(source, /^package (\S+)/gm);
  return findCaptures(
    source,
    /^(?:(?:data|enum|sealed|const|suspend) )?(?:class|interface|val|fun) (?:\w+\.)?(\w+)/gm,
  ).map(name => `${packageName}.${name}`);
}
