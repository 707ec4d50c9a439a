import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ICON_BORDER_COLOR } from '../../constants/theme';
import {
  DIMENSIONS_BY_SIZE,
  WIDGET_CORNER_RADIUS,
} from '../../constants/widgetSizes';
import { useColors } from '../../hooks/useTheme';
import type { WidgetSize } from '../../types/geometry';

interface WidgetSurfaceProps {
  size: WidgetSize;
  scale: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A widget's background, at its real proportions. */
export function WidgetSurface({
  size,
  scale,
  style,
  children,
}: WidgetSurfaceProps): ReactElement {
  const { width, height } = DIMENSIONS_BY_SIZE[size];
  const backgroundStyle = {
    borderRadius: WIDGET_CORNER_RADIUS * scale,
    backgroundColor: useColors().widgetBackground,
  };
  return (
    <View style={[{ width: width * scale, height: height * scale }, style]}>
      <View
        style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: ICON_BORDER_COLOR,
  },
});
