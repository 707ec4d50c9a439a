import { MAX_INPUT_LENGTH } from '../constants/limits';
import type { Result } from '../types/result';
import { createFailure, createSuccess } from './result';
import { UNPRINTABLE_CHARACTER } from './schemas';

// Hermes has no Intl.Segmenter. This matches a flag, or a base character with its combining
// marks, skin tone, tag characters, Hangul vowels and finals, and zero-width-joined parts.
const GRAPHEME =
  /\p{Regional_Indicator}{2}|[^](?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}\u1160-\u11FF]|\u200D[^]?)*/gu;

/** The soft hyphen, zero-width spaces, direction marks and the placeholder of an attachment, which copied text often contains. */
const INVISIBLE_MARK =
  /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF\uFFFC]/;
const INVISIBLE_MARKS = new RegExp(INVISIBLE_MARK, 'g');

/** Every field and every target normalizer calls this before it does any other work on `input`. */
export function checkInputLength(input: string): Result<string> {
  return input.length > MAX_INPUT_LENGTH
    ? createFailure('That text is too long. Paste only the part that you need.')
    : createSuccess(input);
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

export function removeInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARKS, '');
}

/** Returns `text` with the ASCII form of each full-width character, which CJK keyboards type. */
export function convertFullWidth(text: string): string {
  return text.replace(/[\uFF01-\uFF5E]/g, character =>
    character.normalize('NFKC'),
  );
}

function isInvisible(character: string): boolean {
  return /\s/.test(character) || INVISIBLE_MARK.test(character);
}

/** A pattern anchored at the end, such as /\s+$/, would take quadratic time on inner spaces. */
function trimInvisibleCharacters(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && isInvisible(text.charAt(start))) {
    start++;
  }
  while (start < end && isInvisible(text.charAt(end - 1))) {
    end--;
  }
  return text.slice(start, end);
}

/** Turns typed or pasted text into one trimmed, printable line. */
export function sanitizeText(text: string): string {
  // Each code point is tested alone: as compiled by Babel, the pattern for an unpaired surrogate
  // also consumes the UTF-16 unit before it.
  const printableText = [...text]
    .map(character =>
      UNPRINTABLE_CHARACTER.test(character) ? '\n' : character,
    )
    .join('');
  return trimInvisibleCharacters(
    printableText.replace(/[\n\u2028\u2029]+/g, ' '),
  );
}

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}

/** Shortens `text` to at most `maxLength` code points without splitting a grapheme. */
export function truncateText(text: string, maxLength: number): string {
  let truncatedText = '';
  for (const grapheme of splitGraphemes(text)) {
    if (countCodePoints(truncatedText + grapheme) > maxLength) {
      break;
    }
    truncatedText += grapheme;
  }
  return truncatedText.trimEnd();
}

/** Returns, for example, "1 item" or "3 items". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
