import { normalizeHexColor, normalizeTitle } from './itemInput';

test.each([
  ['', ''],
  [' Mail\n', 'Mail'],
  ['😀'.repeat(24), '😀'.repeat(24)],
])('the title %j is accepted as %j', (input, expected) => {
  expect(normalizeTitle(input).value).toBe(expected);
});

test('a title of 25 characters is refused', () => {
  expect(normalizeTitle('x'.repeat(25)).reason).toBe(
    'Use 24 characters or fewer.',
  );
});

test.each([
  ['#2ED373', '#2ED373'],
  [' 2ed373\n', '#2ED373'],
  ['#0af', '#00AAFF'],
])('the color %j is accepted as %s', (input, expected) => {
  expect(normalizeHexColor(input).value).toBe(expected);
});

test.each(['', '#12', '#12345', '#2ED37380', 'green', '#GGGGGG'])(
  'the color %p is refused',
  input => {
    expect(normalizeHexColor(input).ok).toBe(false);
  },
);
