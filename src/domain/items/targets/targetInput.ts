import type { Result } from '../../../types/result';
import { checkInputLength, sanitizeText } from '../../../utils/text';

export type TargetNormalizer = (input: string) => Result<string>;

/** A colon alone, as in "Alarm: 7 am", does not make a link. */
const LINK = /[a-z\d]:\/\/|^(?:tel|sms|mailto|geo):\S/i;
/** "www.example.org" or "maps.example/9K". Capitals, as in "St.Louis/MO", make it a name. */
export const SCHEMELESS_LINK = /^(?:www\.|[a-z\d.-]+\.[a-z]{2,}\/)\S+$/;

/** Returns a normalizer that checks the length of `input`, then calls `parseText` with it as one trimmed line. */
export function createTargetNormalizer(
  parseText: (text: string, input: string) => Result<string>,
): TargetNormalizer {
  return input => {
    const lengthResult = checkInputLength(input);
    return lengthResult.ok
      ? parseText(sanitizeText(input), input)
      : lengthResult;
  };
}

export function containsLink(text: string): boolean {
  return LINK.test(text) || SCHEMELESS_LINK.test(text);
}
