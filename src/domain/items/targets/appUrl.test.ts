import { CATALOG_APPS, getCatalogTarget } from '../catalog';
import { guessSchemes, normalizeAppUrl } from './appUrl';

describe('normalizeAppUrl', () => {
  test.each([
    ['Spotify://', 'spotify://'],
    ['spotify', 'spotify://'],
    ['spotify:', 'spotify://'],
    ['spotify:/', 'spotify://'],
    ['spotify.', 'spotify://'],
    ['“spotify://”', 'spotify://'],
    ['<notes://open>', 'notes://open'],
    ['notes://add?text=Hi!', 'notes://add?text=Hi!'],
    ['viber://chat?number=\u202D555\u202C', 'viber://chat?number=555'],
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
    'day one',
    'spotify:track:1',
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
