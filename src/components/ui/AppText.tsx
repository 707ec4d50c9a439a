import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text, type TextProps } from 'react-native';
import { FONTS, type ColorToken } from '../../constants/theme';
import { useColors } from '../../hooks/ui/useTheme';
import { useServices } from '../../hooks/useServices';

const MAX_FONT_SCALE = 2;
/** The font scale limit for text in bars and controls that cannot grow or scroll. */
export const CONTROL_FONT_SCALE = 1.3;

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorToken;
  isCentered?: boolean;
  maxFontSizeMultiplier?: number;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  // Android applies `maxFontSizeMultiplier` to `fontSize` only, and scales `lineHeight` without a limit.
  const usesFontLineHeight =
    useServices().deviceInfo.platform === 'android' &&
    PixelRatio.getFontScale() > maxFontSizeMultiplier;
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[
        variants[variant],
        { color: colors[color] },
        usesFontLineHeight && styles.fontLineHeight,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create({
  display: { fontFamily: FONTS.display, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 28 },
  header: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  note: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 16 },
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  fontLineHeight: { lineHeight: undefined },
});
