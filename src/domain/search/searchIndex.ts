import uFuzzy from '@leeoniya/ufuzzy';
import { toSearchText } from './textFilter';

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
const MIN_INFIX_LENGTH = 3;
const MIN_SUBSTITUTION_LENGTH = 4;
const APOSTROPHES = /['`‘’ʻʼ]/g;
const WORDS = /[\p{L}\p{N}]+/gu;
const ASCII_WORD = /^[a-z\d]+$/;

/** Returns the lower-case words of `text`, without accents and punctuation, except a suffix "+". */
function splitWords(text: string): string[] {
  const plainText = toSearchText(text);
  return (
    plainText.replace(APOSTROPHES, '').replace(/\b\+/g, ' plus').match(WORDS) ??
    []
  );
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
}

const WORD_TYPO_MATCHER = createTypoMatcher(true);
const PREFIX_TYPO_MATCHER = createTypoMatcher(false);

function findWordsWithTypo(
  words: string[],
  term: string,
  matcher: uFuzzy,
): string[] {
  const indexes = ASCII_WORD.test(term) ? matcher.filter(words, term) : null;
  return (indexes ?? []).flatMap(index => words[index] ?? []);
}

function getDocumentIndexes(postings: Postings, keys: string[]): number[] {
  return keys.flatMap(key => postings.get(key) ?? []);
}

/** Returns the indexes of the documents that contain one of the words of every term. */
function matchAllTerms(
  { wordPostings }: SearchIndex,
  wordsByTerm: string[][],
): number[] {
  return wordsByTerm
    .map(words => getDocumentIndexes(wordPostings, words))
    .reduce((matches, termMatches) => {
      const termMatchSet = new Set(termMatches);
      return matches.filter(index => termMatchSet.has(index));
    });
}

/** Returns the matches with one typo per term: in whole words, then in word prefixes. */
function findTypoGroups(index: SearchIndex, terms: string[]): number[][] {
  const candidates = terms.map(term => {
    const prefixedWords = findWordsWithTypo(
      index.words,
      term,
      PREFIX_TYPO_MATCHER,
    );
    const wholeWords = findWordsWithTypo(
      prefixedWords,
      term,
      WORD_TYPO_MATCHER,
    );
    return { prefixedWords, wholeWords };
  });
  return [
    matchAllTerms(
      index,
      candidates.map(({ wholeWords }) => wholeWords),
    ),
    matchAllTerms(
      index,
      candidates.map(({ prefixedWords }) => prefixedWords),
    ),
  ];
}

/**
 * Returns groups of document indexes, best first: an equal name; a name's prefix or an equal
 * keyword; a word's prefix for every term; the inside of a word; one typo per term.
 */
function findMatchGroups(index: SearchIndex, terms: string[]): number[][] {
  const { names, namePostings, keywordPostings, words, wordPostings } = index;
  const phrase = terms.join('');
  const prefixedNames = names.filter(name => name.startsWith(phrase));
  const prefixGroups = [
    namePostings.get(phrase) ?? [],
    getDocumentIndexes(namePostings, prefixedNames).concat(
      keywordPostings.get(phrase) ?? [],
    ),
    matchAllTerms(
      index,
      terms.map(term => words.filter(word => word.startsWith(term))),
    ),
  ];
  const infixWords =
    phrase.length < MIN_INFIX_LENGTH
      ? []
      : words.filter(word => word.includes(phrase));
  const infixGroup = getDocumentIndexes(wordPostings, infixWords);
  // Typos are a fallback, so that "mail" does not also list "nail".
  return prefixGroups.some(group => group.length > 0)
    ? [...prefixGroups, infixGroup]
    : [infixGroup, ...findTypoGroups(index, terms)];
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
