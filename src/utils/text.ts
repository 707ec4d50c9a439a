import { UNPRINTABLE_CHARACTER } from './schemas';

// Hermes has no Intl.Segmenter. This matches a flag, or a base character with its combining
// marks, skin tone, tag characters, Hangul vowels and finals, and zero-width-joined parts.
const GRAPHEME =
  /\p{Regional_Indicator}{2}|[^](?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}\u1160-\u11FF]|\u200D[^]?)*/gu;

/** Whitespace, and the zero-width and direction marks that surround text copied from other apps. */
const INVISIBLE_EDGES =
  /^[\s\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]+|[\s\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]+$/g;

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Turns typed or pasted text into one trimmed, printable line. */
export function sanitizeText(text: string): string {
  // Each code point is tested alone: as compiled by Babel, the pattern for an unpaired surrogate
  // also consumes the UTF-16 unit before it.
  return [...text]
    .map(character =>
      UNPRINTABLE_CHARACTER.test(character) ? '\n' : character,
    )
    .join('')
    .replace(/[\n\u2028\u2029]+/g, ' ')
    .replace(INVISIBLE_EDGES, '');
}

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}

/** Shortens `text` to at most `maxLength` code points without splitting a grapheme. */
export function truncateText(text: string, maxLength: number): string {
  let result = '';
  for (const grapheme of splitGraphemes(text)) {
    if (countCodePoints(result + grapheme) > maxLength) {
      break;
    }
    result += grapheme;
  }
  return result.trimEnd();
}

/** Returns, for example, "1 item" or "3 items". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
