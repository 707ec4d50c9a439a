import fc from 'fast-check';
import { inputArbitrary } from '../../dev/testing/arbitraries';
import { UNPRINTABLE_CHARACTER } from './schemas';
import { formatCount, sanitizeText, truncateText } from './text';

test.each([
  ['a\uDC00b', 'a b'],
  ['a\uD83Db', 'a b'],
  ['😀\uDC00', '😀'],
  ['one\u2028two', 'one two'],
  ['\uFEFF\u200E Mail \u200B', 'Mail'],
  ['👨‍👩‍👧', '👨‍👩‍👧'],
  ['two  spaces', 'two  spaces'],
])('sanitizeText turns %j into %j', (input, expected) => {
  expect(sanitizeText(input)).toBe(expected);
});

test('sanitized text has no control character or unpaired surrogate', () => {
  fc.assert(
    fc.property(inputArbitrary, input => {
      expect(sanitizeText(input)).not.toMatch(UNPRINTABLE_CHARACTER);
    }),
    { numRuns: 2000 },
  );
});

test('truncateText cuts generated text only where Intl.Segmenter does', () => {
  const graphemeArbitrary = fc.constantFrom(
    'a',
    'e\u0301',
    '👍🏽',
    '🇯🇵',
    '🇩🇪',
    '👨‍👩‍👧',
    '🏳️‍🌈',
    '休',
  );
  fc.assert(
    fc.property(
      fc.array(graphemeArbitrary),
      fc.nat(30),
      (graphemes, maxLength) => {
        const text = graphemes.join('');
        const boundaries = [...new Intl.Segmenter().segment(text)].map(
          segment => segment.index,
        );
        expect([...boundaries, text.length]).toContain(
          truncateText(text, maxLength).length,
        );
      },
    ),
  );
});

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [2, '2 items'],
])('formatCount formats %i as %p', (count, expected) => {
  expect(formatCount(count, 'item')).toBe(expected);
});
