import { normalizeEmailAddress } from './emailAddress';

test.each([
  [' Anna@Example.ORG\n', 'Anna@example.org'],
  ['\u202Aanna@\u200Bexample.org\u202C', 'anna@example.org'],
  ['"Lee, Anna" <anna@example.org>', 'anna@example.org'],
  ['anna@example.org;', 'anna@example.org'],
  ['mailto:help%2Bapp@example.org?subject=Hi', 'help+app@example.org'],
  ["o'neil@example.org", "o'neil@example.org"],
  ['o’neil@example.org', "o'neil@example.org"],
  ['zoë@münchen.example', 'zoë@münchen.example'],
])('%j is the address %s', (input, expected) => {
  expect(normalizeEmailAddress(input).value).toBe(expected);
});

test.each([
  '"anna@example.org"',
  '“anna@example.org”',
  '«anna@example.org»',
  '(anna@example.org).',
  'anna@example.org!',
  'anna@example.org。',
  'ａｎｎａ＠ｅｘａｍｐｌｅ．ｏｒｇ',
  'Anna (anna@example.org)',
  'Anna (Work) <anna@example.org>,',
  'Anna [mailto:anna@example.org]',
  '"anna@example.org" <anna@example.org>',
  'anna@example.org<mailto:anna@example.org>',
])('%j gives the address without what surrounds it', input => {
  expect(normalizeEmailAddress(input).value).toBe('anna@example.org');
});

test.each([
  ['', 'Enter an email address'],
  ['anna.example.org', 'Enter an email address'],
  ['anna lee@example.org', 'no spaces'],
  ['anna@example.org, ben@example.org', 'Enter one address'],
  ['anna@example.org, Ben <ben@example.org>', 'Enter one address'],
  ['@example.org', 'before the @'],
  ['anna..lee@example.org', 'before the @'],
  ['anna@example', 'After the @'],
  ['anna@example,org', 'After the @'],
  ['anna@example.org😀', 'After the @'],
  ['anna@example.org。よろしく', 'After the @'],
  ['✉️anna@example.org', 'before the @'],
  ['Anna <anna@example.org>, Ben <ben@example.org>', 'Enter one address'],
  ['anna@example.org?bcc=ben', 'After the @'],
])('%j is refused with %p', (input, cause) => {
  expect(normalizeEmailAddress(input).reason).toMatch(cause);
});
