import { resolveGradient } from '../domain/icons/color';
import { LinearGradient } from './LinearGradient';

test.each([
  [135, { start: { x: 0.001, y: 0 }, end: { x: 1, y: 1 } }],
  [315, { start: { x: 1, y: 1 }, end: { x: 0.001, y: 0 } }],
  [90, { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } }],
])(
  'at %i degrees the native view receives no point at the origin',
  (angle, expectedPoints) => {
    const colors = ['#000000', '#FFFFFF'];
    const { gradientStart, gradientEnd } = resolveGradient({
      type: 'gradient',
      colors,
      angle,
    });
    expect(
      LinearGradient({ colors, start: gradientStart, end: gradientEnd }).props,
    ).toMatchObject(expectedPoints);
  },
);
