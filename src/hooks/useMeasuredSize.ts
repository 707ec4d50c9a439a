import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../types/geometry';

/** Returns a view's size and its `onLayout` handler. A hidden view keeps its last size. */
export function useMeasuredSize(
  initialSize: Size = { width: 0, height: 0 },
): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);
  const handleLayout = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (layout.width > 0) {
        setSize({ width: layout.width, height: layout.height });
      }
    },
    [],
  );
  return [size, handleLayout];
}
