/* eslint-disable no-script-url -- these URLs are inputs that must be refused */
import { findPastedLink, normalizeWebUrl } from './webUrl';

describe('normalizeWebUrl', () => {
  test.each([
    ['example.org/menu', 'https://example.org/menu'],
    [' HTTPS://Example.org/Menu ', 'https://example.org/Menu'],
    ['http://teamwiki/', 'http://teamwiki/'],
    ['http://teamwiki', 'http://teamwiki/'],
    ['teamwiki:8080', 'https://teamwiki:8080/'],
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
    ['example.org/caf%C3%A9', 'https://example.org/caf%C3%A9'],
    ['example.org/@anna', 'https://example.org/@anna'],
    [
      'example.org/?next=https://example.com',
      'https://example.org/?next=https://example.com',
    ],
    ['http://anna:secret@nas.local', 'http://anna:secret@nas.local/'],
    ['[::1]:8080', 'https://[::1]:8080/'],
    ['example.org.', 'https://example.org/'],
    ['https://example.org/https://example.org/', 'https://example.org/'],
  ])('accepts %j as %s', (input, expected) => {
    expect(normalizeWebUrl(input).value).toBe(expected);
  });

  test.each([
    'https://example.org/wiki/Apple_Inc.',
    'https://example.org/wiki/Yahoo!',
    'https://example.org/wiki/Mercury_(planet)',
    'https://example.org/web/2020/https://example.com/',
    'https://example.org/?urls=https://a.example,https://b.example',
    'https://example.org/See%20https://example.com/',
  ])('leaves %s whole', input => {
    expect(normalizeWebUrl(input).value).toBe(input);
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
    'example,org',
    'example.org:99999',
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
    ['tel:5550100', 'tel:'],
    ['obsidian://open?url=https://example.org', 'obsidian:'],
  ])('refuses %j and names its scheme', (input, scheme) => {
    expect(normalizeWebUrl(input).reason).toBe(
      `A website starts with https:// or http://, not ${scheme}`,
    );
  });

  test.each(['wikipedia', 'Wikipedia.', 'wikipedia/wiki'])(
    'refuses the single word %p with a hint',
    input => {
      expect(normalizeWebUrl(input).reason).toMatch(
        /^Add the ending, such as .com/,
      );
    },
  );

  test.each([
    ['a number copied from Contacts', 'wa.me/\u202D15550100123\u202C'],
    ['zero-width spaces', 'wa\u200B.me/1555\u200B0100123'],
  ])('removes the invisible marks of %s', (_, input) => {
    expect(normalizeWebUrl(input).value).toBe('https://wa.me/15550100123');
  });
});

describe('a link in other text', () => {
  test.each([
    ['https://example.org/menu Sent from my phone', 'https://example.org/menu'],
    ['Have a look https://example.org/a', 'https://example.org/a'],
    ['Sale: https://example.org/a.', 'https://example.org/a'],
    ['Link:https://example.org/a', 'https://example.org/a'],
    ['Lunch?\nhttps://example.org/a\nSee you', 'https://example.org/a'],
    ['see (https://example.org/A_(b)) for more', 'https://example.org/A_(b)'],
    ['<https://example.org/a>', 'https://example.org/a'],
    ['"example.org"', 'https://example.org/'],
    ['example.org,', 'https://example.org/'],
    ['try example.org/a today', 'https://example.org/a'],
    ['春のセールhttps://example.org/a', 'https://example.org/a'],
    ['nas.local:5000 at home', 'https://nas.local:5000/'],
    ['Found on Example.com https://example.org/a', 'https://example.org/a'],
    ['https://example.org/a from anna@example.com', 'https://example.org/a'],
    ['https://example.org/a https://example.org/a', 'https://example.org/a'],
  ])('%j gives %s', (input, expected) => {
    expect(normalizeWebUrl(input).value).toBe(expected);
  });

  test.each([
    'https://example.org/a,',
    'https://example.org/a).',
    'https://example.org/a>',
    'https://example.org/a"',
    'https://example.org/a…',
    'https://example.org/a\uFFFC',
    '“https://example.org/a”',
    '‘https://example.org/a’',
    '„https://example.org/a“',
    '«https://example.org/a»',
    '`https://example.org/a`',
    '**https://example.org/a**',
    '_https://example.org/a_',
    '[https://example.org/a](https://example.org/a)',
    'https://example.org/a。よろしく',
    '看 https://example.org/a，很好',
    'Look https://example.org/a😀',
    'Re:lunch https://example.org/a',
  ])('%j gives the link without its punctuation', input => {
    expect(normalizeWebUrl(input).value).toBe('https://example.org/a');
  });

  test.each([
    'https://example.org/a,https://example.com/b',
    'https://example.org/ahttps://example.com/b',
    'https://example.org/a or https://example.com/b',
    'https://example.org/a\nwww.example.com',
    'example.org example.com',
  ])('%j is refused as several links', input => {
    expect(normalizeWebUrl(input).reason).toMatch('several links');
  });

  test.each([
    [
      'https://example.org/Shared Documents/a.pdf',
      'https://example.org/Shared%20Documents/a.pdf',
    ],
    ['Read example.org/My notes.md', 'https://example.org/My%20notes.md'],
    ['example.org/?q=a b#top', 'https://example.org/?q=a%20b#top'],
    ['See “example.org/My notes”.', 'https://example.org/My%20notes'],
    ['example.org/a、b', 'https://example.org/a%E3%80%81b'],
  ])('%p can keep its following words as %s', (input, expected) => {
    expect(findPastedLink(input).extendedUrl).toBe(expected);
  });

  test.each(['Look https://example.org/a.', 'https://example.org is good'])(
    '%p has no words that could continue its path',
    input => {
      expect(findPastedLink(input).extendedUrl).toBeNull();
    },
  );

  test.each(['example.org/menu', ' https://example.org/ ', 'not a url', ''])(
    '%p has no link to point out',
    input => {
      expect(findPastedLink(input)).toBeNull();
    },
  );
});
