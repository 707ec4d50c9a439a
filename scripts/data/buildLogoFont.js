const cubic2quad = require('cubic2quad');
const { createFont } = require('fonteditor-core');
const { svgPathBbox } = require('svg-path-bbox');
const svgpath = require('svgpath');

const FONT_NAME = 'PegboardLogos';
/** Fixed, so that equal logos give an identical file. */
const FONT_TIMESTAMP = Date.UTC(2026, 0, 1);
const UNITS_PER_EM = 1024;
/** The proportions of Material Design Icons, so that both fonts share a baseline. */
const ASCENT = 896;
const DESCENT = UNITS_PER_EM - ASCENT;
const CURVE_TOLERANCE = 0.5;
/** Limits a square to 0.9 em, at which it looks as large as a circle of 1 em. */
const MAX_RADIUS = 0.9 * Math.SQRT1_2;

/** Returns `svgPath` in absolute commands, without arcs, centered on the origin and 1 wide or high. */
function normalizePath(svgPath) {
  const [left, top, right, bottom] = svgPathBbox(svgPath);
  return svgpath(svgPath)
    .abs()
    .unshort()
    .unarc()
    .translate(-(left + right) / 2, -(top + bottom) / 2)
    .scale(1 / Math.max(right - left, bottom - top));
}

/** Returns the largest distance from the origin at which a segment of `path` starts. */
function getRadius(path) {
  let radius = 0;
  path.iterate((_segment, _index, x, y) => {
    radius = Math.max(radius, Math.hypot(x, y));
  });
  return radius;
}

/** Returns `svgPath` centered in the em square, in font coordinates, whose y axis points up. */
function fitPath(svgPath) {
  const path = normalizePath(svgPath);
  const scale = UNITS_PER_EM * Math.min(1, MAX_RADIUS / getRadius(path));
  return path
    .scale(scale, -scale)
    .translate(UNITS_PER_EM / 2, ASCENT - UNITS_PER_EM / 2);
}

function createPoint(x, y, onCurve) {
  return { x: Math.round(x), y: Math.round(y), onCurve };
}

/** `coordinates` holds the x and y of a control point and an end point for each quadratic curve. */
function createCurvePoints(coordinates) {
  return Array.from({ length: coordinates.length / 2 }, (_, index) =>
    createPoint(
      coordinates[2 * index],
      coordinates[2 * index + 1],
      index % 2 === 1,
    ),
  );
}

/** Returns the TrueType points of one segment that starts at (`x`, `y`). */
function convertSegment([command, ...values], x, y) {
  switch (command) {
    case 'L':
      return [createPoint(values[0], values[1], true)];
    case 'H':
      return [createPoint(values[0], y, true)];
    case 'V':
      return [createPoint(x, values[0], true)];
    case 'Q':
      return createCurvePoints(values);
    case 'C':
      return createCurvePoints(
        cubic2quad(x, y, ...values, CURVE_TOLERANCE).slice(2),
      );
    default:
      throw new Error(`Unsupported path command ${command}`);
  }
}

/** SVG and TrueType both fill by the nonzero rule, so each subpath keeps its direction. */
function createContours(path) {
  const contours = [];
  let contour = null;
  path.iterate((segment, _index, x, y) => {
    if (segment[0] === 'M' || segment[0] === 'Z') {
      contour = null;
      return;
    }
    if (contour === null) {
      contour = [createPoint(x, y, true)];
      contours.push(contour);
    }
    contour.push(...convertSegment(segment, x, y));
  });
  return contours;
}

function createGlyph({ svgPath, codePoint }) {
  const contours = createContours(fitPath(svgPath));
  const xValues = contours.flat().map(({ x }) => x);
  const yValues = contours.flat().map(({ y }) => y);
  const xMin = Math.min(...xValues);
  return {
    unicode: [codePoint],
    contours,
    xMin,
    xMax: Math.max(...xValues),
    yMin: Math.min(...yValues),
    yMax: Math.max(...yValues),
    leftSideBearing: xMin,
    advanceWidth: UNITS_PER_EM,
  };
}

/** Returns a TrueType file in which each logo's advance and line box are its em square. */
function buildLogoFont(logos) {
  const font = createFont();
  const tables = font.get();
  // A widget that still holds the code point of a removed logo draws this glyph.
  const missingGlyph = { ...tables.glyf[0], advanceWidth: UNITS_PER_EM };
  font.set({
    ...tables,
    glyf: [missingGlyph, ...logos.map(createGlyph)],
    name: {
      copyright:
        'Logos from Simple Icons (simpleicons.org) and Font Awesome Free (fontawesome.com, Copyright Fonticons, Inc., CC BY 4.0). See PegboardLogos-LICENSE.txt.',
      fontFamily: FONT_NAME,
      fontSubFamily: 'Regular',
      uniqueSubFamily: FONT_NAME,
      fullName: FONT_NAME,
      version: 'Version 1.0',
      postScriptName: FONT_NAME,
    },
    head: {
      ...tables.head,
      unitsPerEm: UNITS_PER_EM,
      created: FONT_TIMESTAMP,
      modified: FONT_TIMESTAMP,
    },
    maxp: { ...tables.maxp, maxZones: 1 },
    hhea: { ...tables.hhea, ascent: ASCENT, descent: -DESCENT, lineGap: 0 },
    'OS/2': {
      ...tables['OS/2'],
      sTypoAscender: ASCENT,
      sTypoDescender: -DESCENT,
      sTypoLineGap: 0,
      usWinAscent: ASCENT,
      usWinDescent: DESCENT,
    },
    // Format 3 stores no glyph names.
    post: { ...tables.post, format: 3 },
  });
  return font.write({ type: 'ttf', toBuffer: true });
}

module.exports = { buildLogoFont };
