import uFuzzy from '@leeoniya/ufuzzy';

/** Deleting or substituting one of three letters would match most of the index. */
const MIN_SUBSTITUTION_LENGTH = 4;
/** One edit anywhere turns a shorter term into many other words: "ring" into "king" or "hing(e)". */
const MIN_UNRESTRICTED_LENGTH = 5;
const ASCII_WORD = /^[a-z\d]+$/;

/** A short term's typo is after its first letter in a whole word, and at its last letter in a prefix. */
function getFirstTypoIndex(termLength: number, isWholeWord: boolean): number {
  if (termLength >= MIN_UNRESTRICTED_LENGTH) {
    return 0;
  }
  return isWholeWord ? 1 : termLength - 1;
}

function createTypoFilter(
  isWholeWord: boolean,
): (words: string[], term: string) => string[] {
  const matcher = new uFuzzy({
    intraMode: 1,
    interLft: 2,
    interRgt: isWholeWord ? 2 : 0,
    intraRules: ({ length }) => ({
      intraSlice: [getFirstTypoIndex(length, isWholeWord), Infinity],
      intraIns: 1,
      intraTrn: 1,
      intraDel: length >= MIN_SUBSTITUTION_LENGTH ? 1 : 0,
      intraSub: length >= MIN_SUBSTITUTION_LENGTH ? 1 : 0,
    }),
    // uFuzzy throws on one reserved lower-case term, and matches case-insensitively.
    toLower: term => term.toUpperCase(),
    // uFuzzy only filters here. Its default comparison would construct an Intl.Collator.
    compare: () => 0,
  });
  return (words, term) => {
    const indexes = ASCII_WORD.test(term) ? matcher.filter(words, term) : null;
    return (indexes ?? []).flatMap(index => words[index] ?? []);
  };
}

/** Returns the `words` that equal `term` but for one typo. */
export const filterWordsWithTypo = createTypoFilter(true);
/** Returns the `words` that start with `term` but for one typo. */
export const filterPrefixesWithTypo = createTypoFilter(false);
