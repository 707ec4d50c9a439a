import { MAX_LAYOUT_NAME_LENGTH } from '../../constants/limits';
import type { Result } from '../../types/result';
import { createFailure, createSuccess } from '../../utils/result';
import {
  countCodePoints,
  removeInvisibleMarks,
  sanitizeText,
  truncateText,
} from '../../utils/text';

/** Whitespace of every kind, the Hangul fillers and the blank Braille pattern. */
const BLANK_CHARACTERS = /[\s\u3164\uFFA0\u2800]/g;
const VISIBLE_CHARACTER = /[^\s\u2800\p{Default_Ignorable_Code_Point}]/u;
const LAST_COPY_SUFFIX = / copy( \d+)?$/i;
/** More than two suffixes would leave no room for the rest of the name. */
const DISPLAYED_COPY_SUFFIX = /( copy( \d+)?){1,2}$/i;

/** Returns the key by which stored names are unique. Version 1 accepted names that differ only in the kind of space. */
export function getStoredNameKey(name: string): string {
  return name.toLowerCase().toUpperCase().normalize('NFD');
}

/** Returns a key that is equal for names that differ only in case, normalization form or the kind of space, zero-width ones included. */
export function getNameKey(name: string): string {
  return getStoredNameKey(removeInvisibleMarks(name))
    .replace(BLANK_CHARACTERS, ' ')
    .trim();
}

export function normalizeLayoutName(
  input: string,
  existingNames: readonly string[],
): Result<string> {
  const name = sanitizeText(input);
  if (!VISIBLE_CHARACTER.test(name)) {
    return createFailure('Enter a name.');
  }
  if (countCodePoints(name) > MAX_LAYOUT_NAME_LENGTH) {
    return createFailure(`Use ${MAX_LAYOUT_NAME_LENGTH} characters or fewer.`);
  }
  if (existingNames.map(getNameKey).includes(getNameKey(name))) {
    return createFailure('You already have a layout with this name.');
  }
  return createSuccess(name);
}

function findUnusedCopyName(
  name: string,
  firstCopyNumber: number,
  usedKeys: ReadonlySet<string>,
): string {
  for (let copyNumber = firstCopyNumber; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const maxLength = MAX_LAYOUT_NAME_LENGTH - suffix.length;
    if (countCodePoints(name) > maxLength && LAST_COPY_SUFFIX.test(name)) {
      return findUnusedCopyName(
        name.replace(LAST_COPY_SUFFIX, ''),
        2,
        usedKeys,
      );
    }
    const copyName = (truncateText(name, maxLength) + suffix).trim();
    if (!usedKeys.has(getNameKey(copyName))) {
      return copyName;
    }
  }
}

/**
 * Returns the first unused name of "<name> copy", "<name> copy 2" and so on. Where the suffix does
 * not fit, it numbers the suffix that `name` already has, or else shortens `name`.
 */
export function createCopyName(
  name: string,
  existingNames: readonly string[],
): string {
  return findUnusedCopyName(name, 1, new Set(existingNames.map(getNameKey)));
}

/** Splits "Home copy 2" into "Home" and "copy 2". `suffix` is empty for any other name. */
export function splitCopySuffix(name: string): {
  baseName: string;
  suffix: string;
} {
  const baseName = name.replace(DISPLAYED_COPY_SUFFIX, '');
  return { baseName, suffix: name.slice(baseName.length).trimStart() };
}
