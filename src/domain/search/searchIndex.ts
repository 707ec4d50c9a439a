import { splitWords } from './searchText';
import { filterPrefixesWithTypo, filterWordsWithTypo } from './typoMatching';

export interface SearchDocument<Value> {
  value: Value;
  names: readonly string[];
  /** Aliases and context, such as a country. They rank below an equal name. */
  keywords: readonly string[];
}

export interface Search<Value> {
  /** Returns the matches, best first. A blank `query` returns every value and builds no index. */
  (query: string): Value[];
  /** Returns false when `query` finds nothing, or only typos and the inside of words. */
  hasPrefixMatch(query: string): boolean;
  /** Indexes as many documents as fit in a frame, and returns whether the index is complete. */
  indexNextBatch(): boolean;
}

/** Document indexes, in ascending order, for each key. */
class Postings {
  readonly keys: string[] = [];
  private readonly indexesByKey = new Map<string, number[]>();

  add(key: string, documentIndex: number): void {
    const indexes = this.indexesByKey.get(key);
    if (indexes === undefined) {
      this.indexesByKey.set(key, [documentIndex]);
      this.keys.push(key);
    } else {
      indexes.push(documentIndex);
    }
  }

  get(keys: string[]): number[] {
    return keys.flatMap(key => this.indexesByKey.get(key) ?? []);
  }

  getByPrefix(prefix: string): number[] {
    return this.get(this.keys.filter(key => key.startsWith(prefix)));
  }
}

/** Names and keywords are stored without spaces, so that "newyork" and "you tube" match. */
interface SearchIndex {
  names: Postings;
  keywords: Postings;
  nameWords: Postings;
  /** The words of names and of keywords. */
  words: Postings;
}

const MAX_QUERY_LENGTH = 64;
const MIN_INFIX_LENGTH = 3;
const BATCH_DOCUMENT_COUNT = 200;

function addDocument(
  index: SearchIndex,
  { names, keywords }: SearchDocument<unknown>,
  documentIndex: number,
): void {
  for (const words of names.map(splitWords)) {
    index.names.add(words.join(''), documentIndex);
    for (const word of words) {
      index.nameWords.add(word, documentIndex);
      index.words.add(word, documentIndex);
    }
  }
  for (const words of keywords.map(splitWords)) {
    index.keywords.add(words.join(''), documentIndex);
    words.forEach(word => index.words.add(word, documentIndex));
  }
}

/** Returns the indexes of the documents that `findMatches` returns for every term. */
function matchAllTerms(
  terms: string[],
  findMatches: (term: string) => number[],
): number[] {
  return terms.map(findMatches).reduce((matches, termMatches) => {
    const termMatchSet = new Set(termMatches);
    return matches.filter(index => termMatchSet.has(index));
  });
}

/** Returns, best first: an equal name; a name's prefix or an equal keyword; a word's prefix for every term. */
function findPrefixGroups(
  { names, keywords, words }: SearchIndex,
  terms: string[],
): number[][] {
  const phrase = terms.join('');
  return [
    names.get([phrase]),
    names.getByPrefix(phrase).concat(keywords.get([phrase])),
    matchAllTerms(terms, term => words.getByPrefix(term)),
  ];
}

function findInfixGroup({ words }: SearchIndex, phrase: string): number[] {
  return phrase.length < MIN_INFIX_LENGTH
    ? []
    : words.get(words.keys.filter(word => word.includes(phrase)));
}

/**
 * Returns the matches with one typo per term: in whole words, then in the prefixes of name words.
 * A keyword's prefix is excluded: "garmin" would find the apps for "gaming".
 */
function findTypoGroups(
  { words, nameWords }: SearchIndex,
  terms: string[],
): number[][] {
  return [
    matchAllTerms(terms, term =>
      words.get(filterWordsWithTypo(words.keys, term)),
    ),
    matchAllTerms(terms, term =>
      nameWords.get(filterPrefixesWithTypo(nameWords.keys, term)),
    ),
  ];
}

function hasMatch(groups: number[][]): boolean {
  return groups.some(group => group.length > 0);
}

/** Returns the indexes of the matching documents, best first. */
function rankMatches(index: SearchIndex, terms: string[]): number[] {
  const prefixGroups = findPrefixGroups(index, terms);
  const infixGroup = findInfixGroup(index, terms.join(''));
  // Typos are a fallback, so that "mail" does not also list "nail".
  const groups = hasMatch(prefixGroups)
    ? [...prefixGroups, infixGroup]
    : [infixGroup, ...findTypoGroups(index, terms)];
  // A typed array sorts numerically without a comparison callback.
  const sortedGroups = groups.map(group => [...Uint32Array.from(group).sort()]);
  return [...new Set(sortedGroups.flat())];
}

function splitTerms(query: string): string[] {
  return splitWords(query.trim().slice(0, MAX_QUERY_LENGTH));
}

/** `loadDocuments` returns the most popular document first, and is called on first use. */
export function createSearch<Value>(
  loadDocuments: () => SearchDocument<Value>[],
): Search<Value> {
  const index: SearchIndex = {
    names: new Postings(),
    keywords: new Postings(),
    nameWords: new Postings(),
    words: new Postings(),
  };
  let loadedDocuments: SearchDocument<Value>[] | undefined;
  let indexedCount = 0;

  function getDocuments(): SearchDocument<Value>[] {
    return (loadedDocuments ??= loadDocuments());
  }

  function indexDocuments(maxCount: number): boolean {
    const documents = getDocuments();
    for (const document of documents.slice(
      indexedCount,
      indexedCount + maxCount,
    )) {
      addDocument(index, document, indexedCount++);
    }
    return indexedCount === documents.length;
  }

  function getCompleteIndex(): SearchIndex {
    indexDocuments(Infinity);
    return index;
  }

  function findMatches(query: string): Value[] {
    const documents = getDocuments();
    if (query.trim() === '') {
      return documents.map(({ value }) => value);
    }
    const terms = splitTerms(query);
    return terms.length === 0
      ? []
      : rankMatches(getCompleteIndex(), terms).flatMap(
          documentIndex => documents[documentIndex]?.value ?? [],
        );
  }

  function hasPrefixMatch(query: string): boolean {
    const terms = splitTerms(query);
    return (
      terms.length > 0 && hasMatch(findPrefixGroups(getCompleteIndex(), terms))
    );
  }

  return Object.assign(findMatches, {
    hasPrefixMatch,
    indexNextBatch: () => indexDocuments(BATCH_DOCUMENT_COUNT),
  });
}
