import {
  changeBackgroundType,
  getContrastRatio,
  resolveGradient,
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
