const NON_ASCII_CHARACTER = /[^ -~]/;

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
    ? lowerCaseText
        .normalize('NFD')
        .replace(/[\u0300-\u036F]/g, '')
        .replace(/[ß-œ]/g, letter => ASCII_BY_LETTER[letter] ?? letter)
    : lowerCaseText;
}

/** Keeps the entries whose search text contains every word of `query`. */
export function filterByWords<T>(
  entries: readonly T[],
  query: string,
  getSearchText: (entry: T) => string,
): T[] {
  const words = toSearchText(query).split(/\s+/).filter(Boolean);
  return entries.filter(entry =>
    words.every(word => getSearchText(entry).includes(word)),
  );
}
