import * as v from 'valibot';
import logoDomains from '../../assets/logoDomains.json';
import { CATALOG_APPS } from '../items/catalog';
import { findBrandByHost, findBrandByUrl, getLogoColors } from './brands';
import { getContrastRatio } from './color';
import { iconColorsSchema } from './iconSchema';
import { findLogo, listLogos } from './logos';

const SPOTIFY = CATALOG_APPS.find(app => app.id === 'spotify')!;

describe('findBrandByHost', () => {
  test("a catalog domain gives the app's title, logo and colors", () => {
    expect(findBrandByHost('open.spotify.com')).toEqual({
      title: 'Spotify',
      symbol: 'logo:spotify',
      symbolColor: SPOTIFY.symbolColor,
      background: SPOTIFY.background,
    });
  });

  test("a slug gives the logo's title and colors", () => {
    expect(findBrandByHost('jira.example.org')).toEqual({
      title: 'Jira',
      symbol: 'logo:jira',
      ...getLogoColors(findLogo('jira')!),
    });
  });

  test.each([
    ['youtu.be', 'YouTube'],
    ['t.me', 'Telegram'],
    ['amzn.to', 'Amazon'],
    ['www.amazon.co.uk', 'Amazon'],
    ['twitter.com', 'X'],
    ['www.linkedin.com', 'LinkedIn'],
    ['www.weather.com', 'The Weather Channel'],
    ['blog.google', 'Google'],
  ])('the listed domain of %s gives %s', (host, title) => {
    expect(findBrandByHost(host)?.title).toBe(title);
  });

  test.each([
    ['mail.google.com', 'Gmail'],
    ['www.google.com', 'Google'],
    ['meet.google.com', 'Google Meet'],
    ['music.youtube.com', 'YT Music'],
    ['console.aws.amazon.com', 'AWS'],
  ])('the most specific domain of %s gives %s', (host, title) => {
    expect(findBrandByHost(host)?.title).toBe(title);
  });

  test.each([
    ['https://www.google.com/maps/place/Lisbon', 'Maps'],
    ['https://www.google.com/search?q=maps', 'Google'],
    ['https://www.google.com/mapsearch', 'Google'],
    ['https://docs.google.com/document/d/1', 'Docs'],
    ['https://docs.google.com/spreadsheets/d/1', 'Sheets'],
  ])('the path of %s selects %s on a shared domain', (url, title) => {
    expect(findBrandByUrl(url)?.title).toBe(title);
  });

  test.each([
    ['en.wikipedia.org', 'Wikipedia'],
    ['grafana', 'Grafana'],
    ['www.shell.com', 'Shell'],
    ['homeassistant.local', 'Home Assistant'],
  ])('a whole label of %s gives %s', (host, title) => {
    expect(findBrandByHost(host)?.title).toBe(title);
  });

  test('a catalog domain takes precedence over a slug', () => {
    expect(findBrandByHost('figma.slack.com')?.title).toBe('Slack');
  });

  test("the site's owner takes precedence over a subdomain", () => {
    expect(findBrandByHost('apple.stackexchange.com')?.title).toBe(
      'Stack Exchange',
    );
  });

  test('letter case and a trailing dot are ignored', () => {
    expect(findBrandByHost('YouTu.be.')?.title).toBe('YouTube');
  });

  test.each([
    ['part of a label', 'https://notspotify.example'],
    ['the end of a label', 'https://notyoutu.be'],
    ['a path', 'https://example.org/spotify'],
    ['a slug of three letters', 'https://git.example.org'],
    ['a top-level domain', 'https://example.audi'],
    ['an invalid URL', 'https://[spotify.com'],
    ['a name of an Object property', 'https://constructor'],
  ])('%s matches nothing', (_description, url) => {
    expect(findBrandByUrl(url)).toBeUndefined();
  });

  test.each([
    'mail',
    'blog',
    'news',
    'shop',
    'wiki',
    'docs',
    'files',
    'helpdesk',
    'local',
  ])('the generic subdomain %s matches nothing', label => {
    expect(findBrandByHost(`${label}.example.org`)).toBeUndefined();
  });
});

describe('domain data', () => {
  const domains = [
    ...CATALOG_APPS.flatMap(app => app.domains),
    ...Object.values(logoDomains).flat(),
  ];

  test('no domain is listed twice', () => {
    expect(
      domains.filter((domain, index) => domains.indexOf(domain) !== index),
    ).toEqual([]);
  });

  test('every catalog domain resolves to its own app', () => {
    const misresolvedDomains = CATALOG_APPS.flatMap(app =>
      app.domains.filter(
        domain => findBrandByUrl(`https://${domain}`)?.symbol !== app.symbol,
      ),
    );
    expect(misresolvedDomains).toEqual([]);
  });

  test('every logo domain resolves to its own logo', () => {
    const misresolvedDomains = Object.entries(logoDomains).flatMap(
      ([slug, slugDomains]) =>
        slugDomains.filter(
          domain =>
            findBrandByUrl(`https://${domain}`)?.symbol !== `logo:${slug}`,
        ),
    );
    expect(misresolvedDomains).toEqual([]);
  });
});

describe('getLogoColors', () => {
  test('every logo has a contrast of 3:1 with both background colors', () => {
    const lowContrastLogos = listLogos().filter(logo => {
      const { symbolColor, background } = getLogoColors(logo);
      return background.colors.some(
        color => getContrastRatio(symbolColor, color) < 3,
      );
    });
    expect(lowContrastLogos).toEqual([]);
  });

  test("every logo's colors can be stored in an item", () => {
    expect(
      listLogos().filter(logo => !v.is(iconColorsSchema, getLogoColors(logo))),
    ).toEqual([]);
  });

  test("a catalog app's logo takes that app's colors", () => {
    expect(getLogoColors(findLogo('spotify')!)).toEqual({
      symbolColor: SPOTIFY.symbolColor,
      background: SPOTIFY.background,
    });
  });

  test.each([
    ['white on a dark brand color', 'jira', '#FFFFFF'],
    ['dark on a bright brand color', 'javascript', '#111113'],
  ])('a logo is %s', (_description, slug, symbolColor) => {
    expect(getLogoColors(findLogo(slug)!).symbolColor).toBe(symbolColor);
  });
});
