import { UNPRINTABLE_CHARACTER } from '../types/primitives';

// Hermes has no Intl.Segmenter. This matches a flag, or a base character with its combining
// marks, skin tone, tag characters, Hangul vowels and finals, and zero-width-joined parts.
const GRAPHEME =
  /\p{Regional_Indicator}{2}|[^](?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}\u1160-\u11FF]|\u200D[^]?)*/gu;

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Turns typed or pasted text into one trimmed, printable line. */
export function sanitizeText(text: string): string {
  return text.split(UNPRINTABLE_CHARACTER).filter(Boolean).join(' ').trim();
}

/** Shortens `text` to at most `maxLength` code points without splitting a grapheme. */
export function truncateText(text: string, maxLength: number): string {
  let result = '';
  for (const grapheme of text.match(GRAPHEME) ?? []) {
    if (countCodePoints(result + grapheme) > maxLength) {
      break;
    }
    result += grapheme;
  }
  return result.trimEnd();
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036F]/g, '');
}

/** Returns, for example, "1 item" or "3 items". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
