import uFuzzy from '@leeoniya/ufuzzy';
import { removeAccents } from './text';

export interface SearchDocument<Value> {
  value: Value;
  names: readonly string[];
  /** Aliases and context, such as a country. They rank below an equal name. */
  keywords: readonly string[];
}

/** Document indexes, in ascending order, for each key. */
type Postings = Map<string, number[]>;

/** Names and keywords are stored without spaces, so that "newyork" and "you tube" match. */
interface SearchIndex {
  names: string[];
  namePostings: Postings;
  keywordPostings: Postings;
  words: string[];
  wordPostings: Postings;
}

const MAX_QUERY_LENGTH = 64;
const MIN_INEXACT_TERM_LENGTH = 3;
const NON_ASCII_CHARACTER = /[^ -~]/;
const APOSTROPHES = /['`‘’ʻʼ]/g;
const WORDS = /[\p{L}\p{N}]+/gu;
const ASCII_WORD = /^[a-z\d]+$/;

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

function removeDiacritics(text: string): string {
  // Most indexed text is ASCII, and Unicode normalization is a native call in Hermes.
  return NON_ASCII_CHARACTER.test(text)
    ? removeAccents(text).replace(
        /[ß-œ]/g,
        letter => ASCII_BY_LETTER[letter] ?? letter,
      )
    : text;
}

/** Returns the lower-case words of `text`, without accents and punctuation. */
export function splitWords(text: string): string[] {
  const plainText = removeDiacritics(text.toLowerCase());
  return plainText.replace(APOSTROPHES, '').match(WORDS) ?? [];
}

function addPosting(postings: Postings, key: string, index: number): void {
  const indexes = postings.get(key);
  if (indexes === undefined) {
    postings.set(key, [index]);
  } else {
    indexes.push(index);
  }
}

function buildIndex(documents: SearchDocument<unknown>[]): SearchIndex {
  const namePostings: Postings = new Map();
  const keywordPostings: Postings = new Map();
  const wordPostings: Postings = new Map();
  const addText = (postings: Postings, text: string, index: number): void => {
    const words = splitWords(text);
    addPosting(postings, words.join(''), index);
    words.forEach(word => addPosting(wordPostings, word, index));
  };
  documents.forEach(({ names, keywords }, index) => {
    names.forEach(name => addText(namePostings, name, index));
    keywords.forEach(keyword => addText(keywordPostings, keyword, index));
  });
  return {
    names: [...namePostings.keys()],
    namePostings,
    keywordPostings,
    words: [...wordPostings.keys()],
    wordPostings,
  };
}

function createTypoMatcher(isWholeWord: boolean): uFuzzy {
  return new uFuzzy({
    intraMode: 1,
    interLft: 2,
    interRgt: isWholeWord ? 2 : 0,
    // Deleting or substituting one of three letters would match most of the index.
    intraRules: ({ length }) => ({
      intraSlice: [0, Infinity],
      intraIns: length >= MIN_INEXACT_TERM_LENGTH ? 1 : 0,
      intraTrn: length >= MIN_INEXACT_TERM_LENGTH ? 1 : 0,
      intraDel: length > MIN_INEXACT_TERM_LENGTH ? 1 : 0,
      intraSub: length > MIN_INEXACT_TERM_LENGTH ? 1 : 0,
    }),
    // uFuzzy throws on one reserved lower-case term, and matches case-insensitively.
    toLower: term => term.toUpperCase(),
  });
}

function findWordsWithTypo(
  words: string[],
  term: string,
  isWholeWord: boolean,
): string[] {
  const indexes = ASCII_WORD.test(term)
    ? createTypoMatcher(isWholeWord).filter(words, term)
    : null;
  return (indexes ?? []).flatMap(index => words[index] ?? []);
}

function getDocumentIndexes(postings: Postings, keys: string[]): number[] {
  return keys.flatMap(key => postings.get(key) ?? []);
}

/** Returns the indexes of the documents that have a matching word for every term. */
function matchAllTerms(
  { wordPostings }: SearchIndex,
  terms: string[],
  findWords: (term: string) => string[],
): number[] {
  const [firstTerm = '', ...otherTerms] = terms;
  let matches = getDocumentIndexes(wordPostings, findWords(firstTerm));
  for (const term of otherTerms) {
    if (matches.length === 0) {
      break;
    }
    const termMatches = new Set(
      getDocumentIndexes(wordPostings, findWords(term)),
    );
    matches = matches.filter(index => termMatches.has(index));
  }
  return matches;
}

/** Returns groups of document indexes, the best kind of match first. */
function findMatchGroups(index: SearchIndex, terms: string[]): number[][] {
  const { names, namePostings, keywordPostings, words } = index;
  const phrase = terms.join('');
  const prefixedNames = names.filter(name => name.startsWith(phrase));
  const literalGroups = [
    namePostings.get(phrase) ?? [],
    getDocumentIndexes(namePostings, prefixedNames).concat(
      keywordPostings.get(phrase) ?? [],
    ),
    matchAllTerms(index, terms, term =>
      words.filter(word => word.startsWith(term)),
    ),
  ];
  const infixGroup =
    phrase.length < MIN_INEXACT_TERM_LENGTH
      ? []
      : matchAllTerms(index, [phrase], term =>
          words.filter(word => word.includes(term)),
        );
  if (literalGroups.some(group => group.length > 0)) {
    return [...literalGroups, infixGroup];
  }
  return [
    matchAllTerms(index, terms, term => findWordsWithTypo(words, term, true)),
    infixGroup,
    matchAllTerms(index, terms, term => findWordsWithTypo(words, term, false)),
  ];
}

function rankMatches(groups: number[][]): number[] {
  // A typed array sorts numerically without a comparison callback.
  const sortedGroups = groups.map(group => [...Uint32Array.from(group).sort()]);
  return [...new Set(sortedGroups.flat())];
}

/**
 * Returns a search function. `loadDocuments` returns the most popular document first, and is
 * called on the first query. A blank query returns every value and builds no index.
 */
export function createSearch<Value>(
  loadDocuments: () => SearchDocument<Value>[],
): (query: string) => Value[] {
  let documents: SearchDocument<Value>[] | undefined;
  let index: SearchIndex | undefined;
  return query => {
    documents ??= loadDocuments();
    const trimmedQuery = query.trim();
    if (trimmedQuery === '') {
      return documents.map(({ value }) => value);
    }
    const terms = splitWords(trimmedQuery.slice(0, MAX_QUERY_LENGTH));
    if (terms.length === 0) {
      return [];
    }
    index ??= buildIndex(documents);
    return rankMatches(findMatchGroups(index, terms)).flatMap(
      documentIndex => documents?.[documentIndex]?.value ?? [],
    );
  };
}
