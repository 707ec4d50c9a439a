import { MAX_LAYOUT_NAME_LENGTH } from '../../constants/limits';
import type { Result } from '../../types/result';
import { createFailure, createSuccess } from '../../utils/result';
import { countCodePoints, sanitizeText, truncateText } from '../../utils/text';

/** Returns a key that is equal for names that differ only in case or normalization form. */
export function getNameKey(name: string): string {
  return name.toLowerCase().toUpperCase().normalize('NFD');
}

export function normalizeLayoutName(
  input: string,
  existingNames: readonly string[],
): Result<string> {
  const name = sanitizeText(input);
  if (name === '') {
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

/** Returns the first unused name of "<name> copy", "<name> copy 2" and so on. */
export function createCopyName(
  name: string,
  existingNames: readonly string[],
): string {
  const existingKeys = new Set(existingNames.map(getNameKey));
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const prefix = truncateText(name, MAX_LAYOUT_NAME_LENGTH - suffix.length);
    const copyName = (prefix + suffix).trim();
    if (!existingKeys.has(getNameKey(copyName))) {
      return copyName;
    }
  }
}
