import fc from 'fast-check';
import { createSearch } from './searchIndex';

/** Each entry is a name followed by its keywords, the most popular entry first. */
function createNameSearch(...entries: [string, ...string[]][]) {
  return createSearch(() =>
    entries.map(([name, ...keywords]) => ({
      value: name,
      names: [name],
      keywords,
    })),
  );
}

describe('loading', () => {
  test('creating a search loads no documents', () => {
    const loadDocuments = jest.fn(() => []);
    createSearch(loadDocuments);
    expect(loadDocuments).not.toHaveBeenCalled();
  });

  test('repeated queries load the documents once', () => {
    const loadDocuments = jest.fn(() => []);
    const search = createSearch(loadDocuments);
    search('a');
    search('ab');
    expect(loadDocuments).toHaveBeenCalledTimes(1);
  });
});

describe('indexing in batches', () => {
  const createNumberSearch = () =>
    createNameSearch(
      ...Array.from({ length: 300 }, (_, index) => [`n${index}`]),
    );

  test('the last batch reports a complete index', () => {
    const search = createNumberSearch();
    expect([search.indexNextBatch(), search.indexNextBatch()]).toEqual([
      false,
      true,
    ]);
  });

  test('a query between two batches finds documents of both', () => {
    const search = createNumberSearch();
    search.indexNextBatch();
    expect(search('n')).toHaveLength(300);
  });
});

describe('matching', () => {
  test.each(['', '  '])('the blank query %p returns every value', query => {
    expect(createNameSearch(['B'], ['A'])(query)).toEqual(['B', 'A']);
  });

  test.each([
    ['ZURICH', 'Zürich'],
    ['zürich', 'Zurich'],
    ['tromso', 'Tromsø'],
    ['lodz', 'Łódź'],
    ['giessen', 'Gießen'],
    ['igdir', 'Iğdır'],
    ['izmir', 'İzmir'],
    ['st johns', 'St. John’s'],
    ['newyork', 'New York'],
    ['disney plus', 'Disney+'],
    ['you tube', 'YouTube'],
    ['ｔｏｋｙｏ', 'Tokyo'],
  ])('%p equals the name %p', (query, name) => {
    const search = createNameSearch([`${query} two`], [name]);
    expect(search(query)[0]).toBe(name);
  });

  test('terms match names and keywords in any order', () => {
    const search = createNameSearch(['Paris', 'France'], ['Lyon', 'France']);
    expect(search('fra par')).toEqual(['Paris']);
  });

  test('a keyword in another script matches', () => {
    expect(createNameSearch(['WeChat', '微信'])('微')).toEqual(['WeChat']);
  });

  test.each([
    ['a missing letter', 'spotfy'],
    ['a missing first letter', 'potify'],
    ['an extra letter', 'spottify'],
    ['an extra last letter', 'spotifyy'],
    ['a wrong letter', 'spotefy'],
    ['a wrong first letter', 'zpotify'],
    ['two swapped letters', 'soptify'],
    ['a typo in an unfinished word', 'sopti'],
  ])('%s is tolerated', (_, query) => {
    expect(createNameSearch(['Slack'], ['Spotify'])(query)).toEqual([
      'Spotify',
    ]);
  });

  test('two typos in one word match nothing', () => {
    expect(createNameSearch(['Spotify'])('zpotefy')).toEqual([]);
  });

  test.each([
    ['ring', 'Burger King'],
    ['ring', 'Hinge'],
    ['zara', 'GarageBand'],
    ['zara', 'Zalando'],
  ])('the short word %p is not a typo for %p', (query, name) => {
    expect(createNameSearch([name])(query)).toEqual([]);
  });

  test('a typo in the start of a keyword matches nothing', () => {
    expect(createNameSearch(['Discord', 'gaming'])('garmin')).toEqual([]);
  });

  test.each([
    ['spot', true],
    ['spotfy', false],
    ['otif', false],
    ['', false],
  ])('hasPrefixMatch(%p) is %p', (query, expected) => {
    expect(createNameSearch(['Spotify']).hasPrefixMatch(query)).toBe(expected);
  });

  test('a correctly spelled query lists no similar word', () => {
    expect(createNameSearch(['Nail'], ['Mail'])('mail')).toEqual(['Mail']);
  });
});

describe('ranking', () => {
  test('the order is equal name, name prefix, word prefix, infix', () => {
    const search = createNameSearch(
      ['Gmail'],
      ['Yahoo Mail'],
      ['Mailbox'],
      ['Mail'],
    );
    expect(search('mail')).toEqual(['Mail', 'Mailbox', 'Yahoo Mail', 'Gmail']);
  });

  test('matches of the same kind are ordered by popularity', () => {
    const search = createNameSearch(['Santiago'], ['San Diego'], ['Sanaa']);
    expect(search('san')).toEqual(['Santiago', 'San Diego', 'Sanaa']);
  });

  test('a typo in a whole word ranks above a typo in a prefix', () => {
    const search = createNameSearch(['Romania'], ['Rome']);
    expect(search('romw')).toEqual(['Rome', 'Romania']);
  });

  test('a value that matches in several ways is listed once', () => {
    expect(createNameSearch(['Maps', 'maps'])('maps')).toEqual(['Maps']);
  });
});

describe('unusual input', () => {
  const search = createNameSearch(['Spotify', 'music']);

  test.each([
    ['regular expression syntax', '(.*[\\'],
    ['emoji', '🎧🎶'],
    ['CJK text', '東京タワー'],
    ['an unpaired surrogate', '\uD83D'],
    ['an Object property name', 'constructor'],
    ["uFuzzy's reserved term", 'eexxaacctt'],
    ['a very long word', 'ab'.repeat(50000)],
    ['many words', 'lorem ipsum '.repeat(5000)],
  ])('%s matches nothing', (_, query) => {
    expect(search(query)).toEqual([]);
  });

  test('no text throws', () => {
    const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(textArbitrary, query => {
        expect(() => search(query)).not.toThrow();
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
