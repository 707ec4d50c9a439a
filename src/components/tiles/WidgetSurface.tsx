import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ICON_BORDER_COLOR, SAMPLE_WALLPAPER } from '../../constants/theme';
import {
  DIMENSIONS_BY_SIZE,
  WIDGET_CORNER_RADIUS,
} from '../../constants/widgetSizes';
import { useColors } from '../../hooks/ui/useTheme';
import type { WidgetPaint } from '../../hooks/useWidgetPaint';
import type { WidgetSize } from '../../types/geometry';
import { GradientFill } from './GradientFill';

interface WidgetSurfaceProps {
  size: WidgetSize;
  scale: number;
  /** The default is the system's look. */
  paint?: WidgetPaint;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A widget's background, at its real proportions. A transparent one shows a sample wallpaper. */
export function WidgetSurface({
  size,
  scale,
  paint,
  style,
  children,
}: WidgetSurfaceProps): ReactElement {
  const { width, height } = DIMENSIONS_BY_SIZE[size];
  const borderRadius = WIDGET_CORNER_RADIUS * scale;
  const gradient = paint?.isTransparent ? SAMPLE_WALLPAPER : paint?.background;
  const surfaceStyle = {
    width: width * scale,
    height: height * scale,
    borderRadius,
    backgroundColor: useColors().widgetBackground,
  };
  return (
    <View testID="widget-surface" style={[styles.surface, surfaceStyle, style]}>
      {gradient && <GradientFill gradient={gradient} />}
      <View
        style={[StyleSheet.absoluteFill, styles.border, { borderRadius }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  border: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: ICON_BORDER_COLOR,
  },
});
