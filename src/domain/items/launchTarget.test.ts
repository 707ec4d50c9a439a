/* eslint-disable no-script-url -- these URLs are inputs that must be refused */
import fc from 'fast-check';
import * as v from 'valibot';
import { inputArbitrary } from '../../../dev/testing/arbitraries';
import { DEFAULT_PRESET } from '../../constants/presets';
import { CATALOG_APPS, getCatalogTarget } from './catalog';
import { itemSchema } from './item';
import { createDateDraft } from './itemDrafts';
import { normalizeTarget } from './itemKinds';
import {
  buildAutomationUrl,
  getOpenFailureMessage,
  guessSchemes,
  normalizeAppUrl,
  normalizeAutomationName,
  normalizeWebUrl,
} from './launchTarget';

describe('normalizeWebUrl', () => {
  test.each([
    ['example.org/menu', 'https://example.org/menu'],
    [' HTTPS://Example.org/Menu ', 'https://example.org/Menu'],
    ['http://teamwiki/', 'http://teamwiki/'],
    ['nas.local:5000', 'https://nas.local:5000/'],
    ['localhost:3000/admin', 'https://localhost:3000/admin'],
    ['192.168.1.1', 'https://192.168.1.1/'],
    ['http://[::1]:8080', 'http://[::1]:8080/'],
    ['Www.Example.org\n', 'https://www.example.org/'],
    ['https:/example.org', 'https://example.org/'],
    ['\u200Bhttps://example.org/menu', 'https://example.org/menu'],
    ['\u202Aexample.org/menu\u202C', 'https://example.org/menu'],
    ['münchen.de/straße', 'https://xn--mnchen-3ya.de/stra%C3%9Fe'],
    ['example。org', 'https://example.org/'],
    [
      'example.org/my menu?q=a b#top',
      'https://example.org/my%20menu?q=a%20b#top',
    ],
    ['example.org/caf%C3%A9', 'https://example.org/caf%C3%A9'],
    ['example.org/@anna', 'https://example.org/@anna'],
    [
      'example.org/?next=https://example.com',
      'https://example.org/?next=https://example.com',
    ],
    ['http://anna:secret@nas.local', 'http://anna:secret@nas.local/'],
  ])('accepts %j as %s', (input, expected) => {
    expect(normalizeWebUrl(input).value).toBe(expected);
  });

  test.each([
    '',
    'not a url',
    'https://',
    'a@example.org',
    '5551234',
    '192.168.1',
    '3.14',
    '.org',
    'example..org',
    'example.org,',
    'example,org',
    '"example.org"',
    'example.org:99999',
    'https//example.org',
    'https://https://example.org',
  ])('refuses %j as not a web address', input => {
    expect(normalizeWebUrl(input).reason).toBe(
      'Enter a web address, such as example.org.',
    );
  });

  test.each([
    ['ftp://example.org', 'ftp:'],
    ['mailto:a@example.org', 'mailto:'],
    ['javascript:alert(1)', 'javascript:'],
    [' JavaScript:alert(1)', 'javascript:'],
    ['file:///notes.txt', 'file:'],
    ['spotify://', 'spotify:'],
  ])('refuses %j and names its scheme', (input, scheme) => {
    expect(normalizeWebUrl(input).reason).toBe(
      `A website starts with https:// or http://, not ${scheme}`,
    );
  });
});

describe('normalizeAppUrl', () => {
  test.each([
    ['Spotify://', 'spotify://'],
    ['  Things:///Add?Title=Milk\n', 'things:///Add?Title=Milk'],
    ['\u200Ems-word://', 'ms-word://'],
    ['com.example+beta://', 'com.example+beta://'],
    ['notes://Café list', 'notes://Caf%C3%A9%20list'],
    ['android-app://com.Slack', 'android-app://com.Slack'],
  ])('accepts %j as %s', (input, expected) => {
    expect(normalizeAppUrl(input).value).toBe(expected);
  });

  test.each([
    '',
    'spotify',
    'spotify:',
    '://',
    '1password://',
    'day one://',
    'café://',
  ])('refuses %j with the form of a scheme', input => {
    expect(normalizeAppUrl(input).reason).toMatch('ends with ://');
  });

  test.each(['pegboard', 'javascript', 'data', 'file', 'content', 'intent'])(
    'refuses the scheme %s in any letter case',
    scheme => {
      expect(normalizeAppUrl(` ${scheme.toUpperCase()}://x`).reason).toBe(
        `${scheme}:// links can’t be used to open an app.`,
      );
    },
  );

  test('leaves every catalog target unchanged, so that a restore does too', () => {
    const targets = CATALOG_APPS.flatMap(app => [
      getCatalogTarget(app, 'ios') ?? [],
      getCatalogTarget(app, 'android') ?? [],
    ]).flat();
    expect(targets.map(target => normalizeAppUrl(target).value)).toEqual(
      targets,
    );
  });
});

test.each([
  [
    'web',
    'https://example.org/?stops=New York|Boston',
    'https://example.org/?stops=New%20York%7CBoston',
  ],
  [
    'web',
    'https://example.org/?filter[name]={a%20b}',
    'https://example.org/?filter%5Bname%5D=%7Ba%20b%7D',
  ],
  ['web', 'https://example.org/a b/100%', 'https://example.org/a%20b/100%25'],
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

describe('automations', () => {
  test.each([
    ['Tea & Toast + 1', 'Tea%20%26%20Toast%20%2B%201'],
    ['100% #1?=', '100%25%20%231%3F%3D'],
    ['Café ☕', 'Caf%C3%A9%20%E2%98%95'],
  ])('the name %p is encoded in the URL', (name, encodedName) => {
    expect(buildAutomationUrl(name)).toBe(
      `shortcuts://run-shortcut?name=${encodedName}`,
    );
  });

  test('a name is trimmed and keeps its case and inner spaces', () => {
    expect(normalizeAutomationName(' Lights  Off\n').value).toBe('Lights  Off');
  });

  test('a blank name is refused', () => {
    expect(normalizeAutomationName(' \n').reason).toBe(
      'Enter the name of the shortcut.',
    );
  });
});

describe.each([
  ['web', 'https://example.org/'],
  ['app', 'notes://'],
  ['automation', ''],
])('a target of kind %s', (kind, prefix) => {
  test('is limited to 2,048 characters', () => {
    expect(normalizeTarget(kind, prefix.padEnd(2048, 'x')).ok).toBe(true);
    expect(normalizeTarget(kind, prefix.padEnd(2049, 'x')).reason).toMatch(
      'The limit is 2048 characters',
    );
  });

  test('once accepted is valid for storage and normalizes to itself', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('', prefix),
        inputArbitrary,
        (start, input) => {
          const target = normalizeTarget(kind, start + input);
          fc.pre(target.ok);
          const item = {
            ...createDateDraft(DEFAULT_PRESET),
            id: 'a',
            kind,
            target: target.value,
          };
          expect(v.is(itemSchema, item)).toBe(true);
          expect(normalizeTarget(kind, target.value)).toEqual(target);
        },
      ),
      { numRuns: 2000 },
    );
  });
});

describe('guessSchemes', () => {
  test.each([
    ['Day One', 'dayone'],
    ['Café Bar', 'cafebar'],
    [' Cafe\u0301\u00A0Bar ', 'cafebar'],
    ['McDonald’s®', 'mcdonalds'],
    ['Booking.com', 'booking.com'],
    ['Føtex', 'fotex'],
    ['Fußball', 'fussball'],
    ['微信 WeChat', 'wechat'],
  ])('derives the candidates for %p from %p', (name, stem) => {
    expect(guessSchemes(name)).toEqual([`${stem}://`, `${stem}app://`]);
  });

  test.each(['', '  ', '微信', '🎵', '1Password'])(
    'has no candidate for %p',
    name => {
      expect(guessSchemes(name)).toEqual([]);
    },
  );

  test('omits a refused scheme', () => {
    expect(guessSchemes('File')).toEqual(['fileapp://']);
  });
});

test.each([
  ['ios', "Couldn't open this app — try Guess scheme or an automation"],
  [
    'android',
    "Couldn't open this app — try Guess scheme or pick an installed app",
  ],
])(
  'the failure message on %s names the routes that exist there',
  (platform, expected) => {
    expect(getOpenFailureMessage(platform)).toBe(expected);
  },
);
