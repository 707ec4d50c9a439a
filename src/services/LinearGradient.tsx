import type { ReactElement } from 'react';
import NativeLinearGradient from 'react-native-linear-gradient';
import type { Point } from '../types/geometry';
import type { LinearGradientProps } from '../types/services';

/** The iOS view ignores a point of exactly (0, 0), which it takes for an unset prop. */
function avoidOrigin(point: Point): Point {
  return point.x === 0 && point.y === 0 ? { x: 0.001, y: 0 } : point;
}

export function LinearGradient({
  start,
  end,
  ...viewProps
}: LinearGradientProps): ReactElement {
  return (
    <NativeLinearGradient
      {...viewProps}
      start={avoidOrigin(start)}
      end={avoidOrigin(end)}
    />
  );
}
