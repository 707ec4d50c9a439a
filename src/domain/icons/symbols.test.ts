import { createInitialSymbol, normalizeTextSymbol } from './symbols';

describe('normalizeTextSymbol', () => {
  test.each([
    'W',
    'hr',
    '42',
    '東京',
    'e\u0301a',
    '🎧',
    '❤️',
    '👍🏽',
    '👨‍👩‍👧‍👦',
    '🇯🇵',
    '1️⃣',
  ])('accepts %p', text => {
    expect(normalizeTextSymbol(` ${text}\n`)).toEqual({
      ok: true,
      value: `text:${text}`,
    });
  });

  test.each([
    [' \u200B', /^Enter one or two/],
    ['ABC', /^Only two/],
    ['A B', /^Only two/],
    [`A${'\u0301'.repeat(60)}`, /^Only two/],
    ['A🎧', /^An emoji/],
    ['❤️❤️', /^An emoji/],
    ['🇯🇵🇩🇪', /^An emoji/],
  ])('refuses %p', (text, expectedReason) => {
    expect(normalizeTextSymbol(text).reason).toMatch(expectedReason);
  });
});

test.each([
  ['wiki', 'text:W'],
  ['e\u0301cole', 'text:E\u0301'],
  ['🇯🇵 trip', 'text:🇯🇵'],
  ['“Notes”', 'text:N'],
  ['• List', 'text:L'],
  ['【重要】', 'text:重'],
  ['…', 'shape'],
])('the title %p starts with the symbol %s', (title, expected) => {
  expect(createInitialSymbol(title)).toBe(expected);
});
