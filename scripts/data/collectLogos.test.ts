import { listLogos } from '../../src/domain/icons/logos';
import { assignCodePoints, collectLogos } from './collectLogos';
import releasedCodePoints from './logoCodePoints.json';

describe('collectLogos', () => {
  const logos = collectLogos();

  test('the index has the slug, title, color and released code point of each source logo', () => {
    const codePointBySlug: Record<string, number> = releasedCodePoints;
    expect(listLogos()).toEqual(
      logos.map(({ slug, title, color }) => ({
        slug,
        title,
        color,
        codePoint: codePointBySlug[slug],
      })),
    );
  });

  test.each([
    ['forbids commercial use', 'cocoapods'],
    ['forbids modification', 'jpeg'],
    ['is the GPL', 'weblate'],
    ['has custom terms', 'fedora'],
  ])('a logo whose licence %s is excluded', (_condition, slug) => {
    expect(logos.map(logo => logo.slug)).not.toContain(slug);
  });
});

describe('assignCodePoints', () => {
  test('a new slug that sorts first leaves a released code point unchanged', () => {
    expect(assignCodePoints(['alpha', 'beta'], { beta: 0xe000 })).toEqual({
      alpha: 0xe001,
      beta: 0xe000,
    });
  });

  test('the code point of a removed slug is not reused', () => {
    expect(assignCodePoints(['alpha'], { beta: 0xe000 })).toEqual({
      alpha: 0xe001,
      beta: 0xe000,
    });
  });

  test('a full private use area stops the generator', () => {
    expect(() => assignCodePoints(['alpha'], { beta: 0xf8fe })).toThrow(
      'alpha',
    );
  });
});
