import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FONTS } from '../../constants/theme';
import type { Glyph } from '../../domain/icons/symbols';

// Fractions of the icon's side; docs/widgets.md gives the same values for the native widgets.
const SIZE_BY_FONT = { symbols: 0.58, logos: 0.52 };
const TEXT_SIZE = 0.46;
/** Two characters of about one em each would exceed 84% of the side. */
const WIDE_TEXT_SIZE = 0.41;
const WIDE_PAIR = /^[MWmw@%\u2E80-\uD7AF]{2}$/;

function getTextSize(text: string): number {
  return WIDE_PAIR.test(text) ? WIDE_TEXT_SIZE : TEXT_SIZE;
}

interface GlyphTextProps {
  glyph: Glyph;
  /** The side of the icon that holds the glyph. */
  side: number;
  color: string;
}

/** A symbol, a logo or a letter. Decorative: the control around it carries the accessible name. */
export function GlyphText({
  glyph: { glyphFont, codePoint, text },
  side,
  color,
}: GlyphTextProps): ReactElement {
  const fontSize =
    side * (text === null ? SIZE_BY_FONT[glyphFont] : getTextSize(text));
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles[text === null ? glyphFont : 'text'], { color, fontSize }]}
    >
      {text ?? String.fromCodePoint(codePoint)}
    </Text>
  );
}

const styles = StyleSheet.create({
  symbols: { fontFamily: 'MaterialDesignIcons', includeFontPadding: false },
  logos: { fontFamily: 'PegboardLogos', includeFontPadding: false },
  text: { fontFamily: FONTS.bold, includeFontPadding: false },
});
