const fs = require('node:fs');
const path = require('node:path');
const { XMLParser } = require('fast-xml-parser');
const simpleIcons = require('simple-icons');
const { acceptedLicenses, fontAwesomeLogos } = require('./logoSources.json');

const FONT_AWESOME_DIRECTORY = path.join(
  require.resolve('@fortawesome/fontawesome-free/package.json'),
  '../svgs/brands',
);
/** The private use area of the Basic Multilingual Plane, without its last code point, Apple's logo. */
const FIRST_CODE_POINT = 0xe000;
const LAST_CODE_POINT = 0xf8fe;

function readSimpleIcons() {
  return Object.values(simpleIcons)
    .map(({ slug, title, hex, path: svgPath, license, source }) => ({
      slug,
      title,
      color: `#${hex}`,
      svgPath,
      license: license?.type ?? 'CC0-1.0',
      source,
    }))
    .filter(({ license }) => acceptedLicenses.includes(license));
}

/** Reads the SVG files, which are CC BY 4.0. A derivative of the font files would have to be OFL. */
function readFontAwesomeLogos() {
  const parser = new XMLParser({ ignoreAttributes: false });
  return Object.entries(fontAwesomeLogos).map(
    ([slug, { iconName, title, color }]) => {
      const filePath = path.join(FONT_AWESOME_DIRECTORY, `${iconName}.svg`);
      const { svg } = parser.parse(fs.readFileSync(filePath));
      return {
        slug,
        title,
        color,
        svgPath: svg.path['@_d'],
        license: 'CC-BY-4.0',
        source: `https://fontawesome.com/icons/brands/solid/${iconName}`,
      };
    },
  );
}

/** Returns every logo, sorted by slug. A Font Awesome logo replaces a Simple Icon of the same slug. */
function collectLogos() {
  const logos = [...readSimpleIcons(), ...readFontAwesomeLogos()];
  const logoBySlug = new Map(logos.map(logo => [logo.slug, logo]));
  return [...logoBySlug.keys()].sort().map(slug => logoBySlug.get(slug));
}

/**
 * Returns `releasedCodePoints` plus an unused code point for each new slug. Widgets draw from old
 * snapshots, so a released code point is neither changed nor, after its logo's removal, reused.
 */
function assignCodePoints(slugs, releasedCodePoints) {
  const codePointBySlug = new Map(Object.entries(releasedCodePoints));
  let codePoint = Math.max(FIRST_CODE_POINT - 1, ...codePointBySlug.values());
  for (const slug of slugs) {
    if (!codePointBySlug.has(slug)) {
      codePoint += 1;
      if (codePoint > LAST_CODE_POINT) {
        throw new RangeError(`No private use code point is left for ${slug}`);
      }
      codePointBySlug.set(slug, codePoint);
    }
  }
  return Object.fromEntries(codePointBySlug);
}

module.exports = { assignCodePoints, collectLogos };
