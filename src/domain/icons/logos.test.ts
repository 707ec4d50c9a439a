import { findLogo, listLogos } from './logos';

describe('findLogo', () => {
  test('returns the title, color and code point of a slug', () => {
    expect(findLogo('whatsapp')).toEqual({
      slug: 'whatsapp',
      title: 'WhatsApp',
      color: '#25D366',
      codePoint: 0xece0,
    });
  });

  test('finds every listed logo', () => {
    const logos = listLogos();
    expect(logos.map(({ slug }) => findLogo(slug))).toEqual(logos);
  });

  test.each(['', '0', 'spotif', 'spotify ', 'Spotify', 'zzzz', 'constructor'])(
    'returns undefined for the unknown slug %p',
    slug => {
      expect(findLogo(slug)).toBeUndefined();
    },
  );
});
