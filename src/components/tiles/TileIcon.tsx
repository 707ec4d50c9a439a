import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONTS, ICON_BORDER_COLOR } from '../../constants/theme';
import type { LiveTileContent } from '../../domain/widgets/liveTiles';
import type { WidgetTile } from '../../domain/widgets/snapshotFormat';
import { useServices } from '../../hooks/useServices';
import { sharedStyles } from '../ui/sharedStyles';

// Fractions of the icon's side; docs/widgets.md gives the same values for the native widgets.
const GLYPH_SIZE = 0.58;
const SMALL_TEXT_SIZE = 0.17;
const VALUE_SIZE = 0.38;
const CLOCK_VALUE_SIZE = 0.28;
const MAX_TEXT_WIDTH = 0.84;
/** The mean advance of an Inter Bold character in a live tile, in ems. */
const CHARACTER_WIDTH = 0.6;

interface TileIconProps {
  tile: WidgetTile;
  liveContent: LiveTileContent | null;
  side: number;
  cornerRadius: number;
}

export function TileIcon({
  tile,
  liveContent,
  side,
  cornerRadius,
}: TileIconProps): ReactElement {
  const { LinearGradient } = useServices();

  function renderLine(
    text: string,
    relativeSize: number,
    color: string,
  ): ReactNode {
    const fontSize =
      side *
      Math.min(relativeSize, MAX_TEXT_WIDTH / (text.length * CHARACTER_WIDTH));
    return (
      text !== '' && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.line,
            { color, fontSize, lineHeight: fontSize * 1.15 },
          ]}
        >
          {text}
        </Text>
      )
    );
  }

  return (
    <View
      testID="tile-icon"
      style={[
        styles.icon,
        { width: side, height: side, borderRadius: cornerRadius },
      ]}
    >
      <LinearGradient
        colors={[tile.startColor, tile.endColor]}
        start={tile.gradientStart}
        end={tile.gradientEnd}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[
          StyleSheet.absoluteFill,
          sharedStyles.center,
          styles.border,
          { borderRadius: cornerRadius },
        ]}
      >
        {liveContent ? (
          <>
            {renderLine(liveContent.header, SMALL_TEXT_SIZE, tile.accentColor)}
            {renderLine(
              liveContent.value,
              tile.kind === 'clockTile' ? CLOCK_VALUE_SIZE : VALUE_SIZE,
              tile.symbolColor,
            )}
            {renderLine(liveContent.caption, SMALL_TEXT_SIZE, tile.symbolColor)}
          </>
        ) : (
          <Text
            aria-hidden
            allowFontScaling={false}
            style={[
              styles.glyph,
              { color: tile.symbolColor, fontSize: side * GLYPH_SIZE },
            ]}
          >
            {String.fromCodePoint(tile.codePoint)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { overflow: 'hidden' },
  border: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: ICON_BORDER_COLOR,
  },
  glyph: { fontFamily: 'MaterialDesignIcons', includeFontPadding: false },
  line: {
    fontFamily: FONTS.bold,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
});
