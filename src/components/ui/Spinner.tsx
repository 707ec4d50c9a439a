import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useColors } from '../../hooks/ui/useTheme';

interface SpinnerProps {
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ style }: SpinnerProps): ReactElement {
  // ActivityIndicator passes its props to the native view, which has no `aria-label`.
  return (
    <ActivityIndicator
      accessibilityLabel="Loading"
      color={useColors().primary}
      style={style}
    />
  );
}
