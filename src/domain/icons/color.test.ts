import fc from 'fast-check';
import {
  changeBackgroundType,
  getContrastRatio,
  replaceBackgroundColor,
  resolveGradient,
  toHexColor,
  toHsvColor,
} from './color';

const colors = ['#FF0000', '#0000FF'];

test.each([
  [0, 'up', { x: 0.5, y: 1 }, { x: 0.5, y: 0 }],
  [45, 'to the top right', { x: 0, y: 1 }, { x: 1, y: 0 }],
  [90, 'right', { x: 0, y: 0.5 }, { x: 1, y: 0.5 }],
  [180, 'down', { x: 0.5, y: 0 }, { x: 0.5, y: 1 }],
  [270, 'left', { x: 1, y: 0.5 }, { x: 0, y: 0.5 }],
  [360, 'up', { x: 0.5, y: 1 }, { x: 0.5, y: 0 }],
])(
  'a gradient at %i degrees points %s',
  (angle, _direction, gradientStart, gradientEnd) => {
    expect(resolveGradient({ type: 'gradient', colors, angle })).toEqual({
      startColor: '#FF0000',
      endColor: '#0000FF',
      gradientStart,
      gradientEnd,
    });
  },
);

test.each([
  { type: 'solid', colors, angle: 0 },
  { type: 'gradient', colors: ['#FF0000'], angle: 0 },
])('the background %j resolves to one color', background => {
  expect(resolveGradient(background).endColor).toBe('#FF0000');
});

test('switching to solid and back restores the gradient', () => {
  const gradient = { type: 'gradient', colors, angle: 45 };
  expect(
    changeBackgroundType(changeBackgroundType(gradient, 'solid'), 'gradient'),
  ).toEqual(gradient);
});

test.each([
  ['#FFFFFF', '#B3B3B3'],
  ['#000000', '#4D4D4D'],
])('a solid %s becomes a gradient to %s', (color, expected) => {
  const solid = { type: 'solid', colors: [color], angle: 0 };
  expect(changeBackgroundType(solid, 'gradient').colors).toEqual([
    color,
    expected,
  ]);
});

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
  ['#FFFFFF', 1],
])('the WCAG contrast of %s on white is %p', (color, expected) => {
  expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expected);
});

test.each([
  [0, ['#00FF00', '#0000FF']],
  [1, ['#FF0000', '#00FF00']],
])('replacing the color at index %i keeps the other', (index, expected) => {
  const gradient = { type: 'gradient', colors, angle: 45 };
  expect(replaceBackgroundColor(gradient, index, '#00FF00')).toEqual({
    ...gradient,
    colors: expected,
  });
});

test('any color is unchanged by a conversion to HSV and back', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9A-F]{6}$/), color => {
      expect(toHexColor(toHsvColor(color))).toBe(color);
    }),
    { numRuns: 2000 },
  );
});
