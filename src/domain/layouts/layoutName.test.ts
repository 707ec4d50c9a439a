import fc from 'fast-check';
import { inputArbitrary } from '../../../dev/testing/arbitraries';
import {
  createCopyName,
  normalizeLayoutName,
  splitCopySuffix,
} from './layoutName';

describe('createCopyName', () => {
  test.each([
    ['Home', [], 'Home copy'],
    ['Home', ['home COPY'], 'Home copy 2'],
    ['Home', ['Home copy', 'Home copy 3'], 'Home copy 2'],
    ['Home copy', [], 'Home copy copy'],
    ['Café', ['Cafe\u0301 copy'], 'Café copy 2'],
    ['Weekend errands and groceries', [], 'Weekend errands and groce copy'],
    [
      'Weekend errands and groceries',
      ['Weekend errands and groce copy'],
      'Weekend errands and gro copy 2',
    ],
    ['Morning routine at home copy', [], 'Morning routine at home copy 2'],
    [
      'Morning routine at home copy 2',
      ['Morning routine at home copy'],
      'Morning routine at home copy 3',
    ],
    ['Weekend errands and groce copy', [], 'Weekend errands and gro copy 2'],
    ['Weekend errands and gro copy 2', [], 'Weekend errands and gro copy 3'],
    ['Weekday morning commu copy', [], 'Weekday morning commu copy 2'],
    [
      'Weekday morning bus copy',
      ['Weekday morning bus copy copy'],
      'Weekday morning bus copy 2',
    ],
    ['My home', ['My\u00A0home copy'], 'My home copy 2'],
    ['Weekend errands and shop list', [], 'Weekend errands and shop copy'],
    ['😀'.repeat(30), [], `${'😀'.repeat(25)} copy`],
  ])('copies %p, with %j existing, as %p', (name, otherNames, expected) => {
    expect(createCopyName(name, [name, ...otherNames])).toBe(expected);
  });

  test.each([
    ['a joined emoji', '👨‍👩‍👧'],
    ['a flag', '🇯🇵'],
    ['an emoji with a skin tone', '👍🏽'],
    ['an emoji with a variation selector', '❤️'],
    ['a keycap', '1️⃣'],
    ['a letter with a combining mark', 'e\u0301'],
    ['a Devanagari syllable', 'कि'],
    ['a decomposed Hangul syllable', '한'.normalize('NFD')],
  ])('does not split %s', (_description, grapheme) => {
    const prefix = 'x'.repeat(24);
    expect(createCopyName(prefix + grapheme, [])).toBe(`${prefix} copy`);
  });

  test('does not split a flag made of tag characters', () => {
    const prefix = 'x'.repeat(22);
    const scotlandFlag =
      '\u{1F3F4}\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}';
    expect(createCopyName(prefix + scotlandFlag, [])).toBe(`${prefix} copy`);
  });

  test('always returns a name that could be typed', () => {
    fc.assert(
      fc.property(inputArbitrary, inputArbitrary, (start, end) => {
        const nameResult = normalizeLayoutName(start + end, []);
        fc.pre(nameResult.ok);
        const names = [nameResult.value];
        while (names.length < 12) {
          const copyName = createCopyName(nameResult.value, names);
          expect(normalizeLayoutName(copyName, names).value).toBe(copyName);
          names.push(copyName);
        }
      }),
    );
  });
});

describe('normalizeLayoutName', () => {
  test.each([
    ['  Home\u00A0', 'Home'],
    ['Home\r\noffice\n', 'Home office'],
    ['\u202AHome\u202C', 'Home'],
    ['😀'.repeat(30), '😀'.repeat(30)],
  ])('accepts %j as %j', (input, expected) => {
    expect(normalizeLayoutName(input, []).value).toBe(expected);
  });

  test.each([
    '',
    '   ',
    '\n',
    '\u200B',
    '\u3000',
    '\u3164',
    '\u2800 \uFFA0',
    '\u00AD\uFE0F',
  ])('refuses the blank name %j', input => {
    expect(normalizeLayoutName(input, []).reason).toBe('Enter a name.');
  });

  test('refuses 31 code points', () => {
    expect(normalizeLayoutName('x'.repeat(31), []).reason).toBe(
      'Use 30 characters or fewer.',
    );
  });

  test.each([
    [' hOME ', 'Home'],
    ['Cafe\u0301', 'CAFÉ'],
    ['STRASSE', 'Straße'],
    ['οδος', 'ΟΔΟΣ'],
    ['работа', 'Работа'],
    ['My\u00A0home', 'My home'],
    ['My home', 'My\u3000home'],
    ['Home\u3164', 'Home'],
    ['Ho\u200Bme', 'Home'],
    ['My \u200Ehome', 'My home'],
  ])('refuses %p when %p exists', (input, existingName) => {
    expect(normalizeLayoutName(input, [existingName]).reason).toBe(
      'You already have a layout with this name.',
    );
  });

  test('accepts a name that differs by an accent', () => {
    expect(normalizeLayoutName('Cafe', ['Café']).ok).toBe(true);
  });
});

test.each([
  ['Home', 'Home', ''],
  ['Home copy 12', 'Home', 'copy 12'],
  ['Home copy copy copy 2', 'Home copy', 'copy copy 2'],
  ['Photocopy', 'Photocopy', ''],
  ['copy', 'copy', ''],
])('splitCopySuffix splits %p into %p and %p', (name, baseName, suffix) => {
  expect(splitCopySuffix(name)).toEqual({ baseName, suffix });
});
