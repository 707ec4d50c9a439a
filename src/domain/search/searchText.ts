import { convertFullWidth } from '../../utils/text';

const NON_ASCII_CHARACTER = /[^ -~]/;
const APOSTROPHES = /['`‘’ʻʼ]/g;
const WORDS = /[\p{L}\p{N}]+/gu;

/** Latin letters that have no Unicode decomposition. */
const ASCII_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
};

/** Returns `text` in lower case and without accents. */
export function toSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // Most text is ASCII, and Unicode normalization is a native call in Hermes.
  return NON_ASCII_CHARACTER.test(lowerCaseText)
    ? convertFullWidth(lowerCaseText)
        .normalize('NFD')
        .replace(/[\u0300-\u036F]/g, '')
        .replace(/[ß-œ]/g, letter => ASCII_BY_LETTER[letter] ?? letter)
    : lowerCaseText;
}

/** Returns the lower-case words of `text`, without accents and punctuation, except a suffix "+". */
export function splitWords(text: string): string[] {
  const plainText = toSearchText(text);
  return (
    plainText.replace(APOSTROPHES, '').replace(/\b\+/g, ' plus').match(WORDS) ??
    []
  );
}
