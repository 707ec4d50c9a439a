import { parseAppLink } from './appLink';

test.each([
  ['pegboard://layout/aB-1', { type: 'layout', layoutId: 'aB-1' }],
  ['PEGBOARD://Layout/aB-1/', { type: 'layout', layoutId: 'aB-1' }],
  [
    'pegboard://item/aB-1',
    { type: 'item', itemId: 'aB-1', hasOpenFailed: false },
  ],
  [
    'pegboard://item/aB-1?failed=1',
    { type: 'item', itemId: 'aB-1', hasOpenFailed: true },
  ],
  [
    'pegboard://item/aB-1?from=widget&failed=1#top',
    { type: 'item', itemId: 'aB-1', hasOpenFailed: true },
  ],
  [
    'pegboard://item/aB-1?failed=10',
    { type: 'item', itemId: 'aB-1', hasOpenFailed: false },
  ],
  ['pegboard://paywall', { type: 'paywall' }],
])('%s is recognized', (url, expected) => {
  expect(parseAppLink(url)).toEqual(expected);
});

test.each([
  '',
  'pegboard://',
  'pegboard://layouts',
  'pegboard://layout',
  'pegboard://item/',
  'pegboard://item/a/b',
  'pegboard://launch/aB-1?url=https://example.org',
  'https://layout/aB-1',
])('%p leads to the layouts list', url => {
  expect(parseAppLink(url)).toEqual({ type: 'layouts' });
});
