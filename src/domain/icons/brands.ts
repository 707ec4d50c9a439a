import { URL } from 'whatwg-url-minimum';
import logoDomains from '../../assets/logoDomains.json';
import type { IconColors } from '../../types/icon';
import { CATALOG_APPS, createBrandBackground } from '../items/catalog';
import { getContrastRatio, shadeColor } from './color';
import { findLogo, type Logo } from './logos';
import { copyIconColors } from './presets';
import { createLogoSymbol } from './symbols';

export interface Brand extends IconColors {
  title: string;
  symbol: string;
}

const WHITE = '#FFFFFF';
const NEAR_BLACK = '#111113';
const MIN_ICON_CONTRAST = 3;
/** Below this contrast with white, darkening a brand color for a white logo would change it too much. */
const MIN_WHITE_LOGO_CONTRAST = 2.3;
/** Candidates for a gradient's start color, lightest first, as amounts for `shadeColor`. */
const START_SHADES = [0.14, 0.08, 0, -0.04, -0.08, -0.12];
const DARKEST_START_SHADE = -0.16;
const GRADIENT_SHADE_RANGE = 0.2;

const MIN_SLUG_LENGTH = 4;
const MAX_DOMAIN_PATH_DEPTH = 2;
/** Slugs that, as a subdomain, usually describe the site and do not name the brand. */
const GENERIC_LABELS = new Set(
  `answer chatbot discover files first helpdesk here homepage icon json just livechat local
  mailbox make mini note passport planet progress readme relay render root scan session shell
  shortcut smart socket spring square task telegraph`.split(/\s+/),
);

/** Reversed, so that the most popular app of a shared logo remains. */
const APP_BY_SYMBOL = new Map(
  CATALOG_APPS.map(app => [app.symbol, app] as const).reverse(),
);
const APP_BY_DOMAIN = new Map(
  CATALOG_APPS.flatMap(app =>
    app.domains.map(domain => [domain, app] as const),
  ),
);
const SLUG_BY_DOMAIN = new Map(
  Object.entries(logoDomains).flatMap(([slug, domains]) =>
    domains.map(domain => [domain, slug] as const),
  ),
);

function deriveIconColors(brandColor: string): IconColors {
  const symbolColor =
    getContrastRatio(brandColor, WHITE) >= MIN_WHITE_LOGO_CONTRAST
      ? WHITE
      : NEAR_BLACK;
  const startShade =
    START_SHADES.find(
      shade =>
        getContrastRatio(shadeColor(brandColor, shade), symbolColor) >=
        MIN_ICON_CONTRAST,
    ) ?? DARKEST_START_SHADE;
  return {
    symbolColor,
    background: createBrandBackground([
      shadeColor(brandColor, startShade),
      shadeColor(brandColor, startShade - GRADIENT_SHADE_RANGE),
    ]),
  };
}

/** Returns the colors of the catalog app that has `logo`, or else a tile in the logo's color. */
export function getLogoColors(logo: Logo): IconColors {
  const app = APP_BY_SYMBOL.get(createLogoSymbol(logo.slug));
  return app ? copyIconColors(app) : deriveIconColors(logo.color);
}

function findBrandBySlug(slug: string): Brand | undefined {
  const logo = findLogo(slug);
  return (
    logo && {
      title: logo.title,
      symbol: createLogoSymbol(slug),
      ...getLogoColors(logo),
    }
  );
}

function findBrandByDomain(domain: string): Brand | undefined {
  const app = APP_BY_DOMAIN.get(domain);
  if (app) {
    return { title: app.title, symbol: app.symbol, ...copyIconColors(app) };
  }
  const slug = SLUG_BY_DOMAIN.get(domain);
  return slug === undefined ? undefined : findBrandBySlug(slug);
}

/** Returns each parent domain with each path prefix, most specific first: "a.b/c", "a.b", "b/c", "b". */
function listDomains(labels: string[], pathname: string): string[] {
  const segments = pathname.split('/').slice(1, 1 + MAX_DOMAIN_PATH_DEPTH);
  return labels.flatMap((_label, index) => {
    const parts = [labels.slice(index).join('.'), ...segments];
    return parts.map((_part, depth) =>
      parts.slice(0, parts.length - depth).join('/'),
    );
  });
}

/** Returns the labels that can name a brand. The site's owner, which is rightmost, comes first. */
function listSlugs(labels: string[]): string[] {
  const labelsWithoutTld = labels.length > 1 ? labels.slice(0, -1) : labels;
  return [...labelsWithoutTld]
    .reverse()
    .filter((label, index) => index === 0 || !GENERIC_LABELS.has(label))
    .filter(label => label.length >= MIN_SLUG_LENGTH);
}

/**
 * Returns the brand of the most specific known domain, or else of a label that is a logo's slug.
 * `host` has no port. `pathname` only selects among the products that share a known domain.
 */
export function findBrandByHost(
  host: string,
  pathname = '',
): Brand | undefined {
  const labels = host.toLowerCase().split('.').filter(Boolean);
  return [
    ...listDomains(labels, pathname).map(findBrandByDomain),
    ...listSlugs(labels).map(findBrandBySlug),
  ].find(brand => brand !== undefined);
}

/** A `webUrl` that does not parse has no brand. */
export function findBrandByUrl(webUrl: string): Brand | undefined {
  const url = URL.parse(webUrl);
  return url ? findBrandByHost(url.hostname, url.pathname) : undefined;
}
