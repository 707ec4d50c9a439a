import type { Result } from '../../../types/result';
import { checkInputLength, sanitizeText } from '../../../utils/text';

export type TargetNormalizer = (input: string) => Result<string>;

/** A colon alone, as in "Alarm: 7 am", does not make a link. */
const LINK = /[a-z\d]:\/\/|^(?:tel|sms|mailto|geo):\S/i;

/** Returns a normalizer that calls `parseText` with one trimmed line, once the input's length is checked. */
export function createTargetNormalizer(
  parseText: (text: string) => Result<string>,
): TargetNormalizer {
  return input => {
    const lengthResult = checkInputLength(input);
    return lengthResult.ok ? parseText(sanitizeText(input)) : lengthResult;
  };
}

export function containsLink(text: string): boolean {
  return LINK.test(text);
}
