import { normalizeTarget } from '../itemKinds';

test.each([
  [
    'web',
    'https://example.org/?stops=New%20York|Boston',
    'https://example.org/?stops=New%20York%7CBoston',
  ],
  [
    'web',
    'https://example.org/?filter[name]={a%20b}',
    'https://example.org/?filter%5Bname%5D=%7Ba%20b%7D',
  ],
  ['web', 'https://example.org/a%20b/100%', 'https://example.org/a%20b/100%25'],
  [
    'web',
    'https://example.org/#/room/#tea',
    'https://example.org/#/room/%23tea',
  ],
  ['web', 'http://a%20b@[::1]/[x]', 'http://a%20b@[::1]/%5Bx%5D'],
  ['app', 'notes://add?text=<a|b>', 'notes://add?text=%3Ca%7Cb%3E'],
])(
  'the %s target %s is stored as a valid RFC 3986 URL',
  (kind, input, expected) => {
    expect(normalizeTarget(kind, input).value).toBe(expected);
  },
);
