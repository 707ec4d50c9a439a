import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { FONTS, ICON_BORDER_COLOR } from '../../constants/theme';
import type { LiveTileContent } from '../../domain/widgets/liveTiles';
import type { TileContent } from '../../domain/widgets/snapshotFormat';
import { useAppIconUri } from '../../hooks/useAppIconUri';
import { useServices } from '../../hooks/useServices';
import { GlyphText } from './GlyphText';

// Fractions of the icon's side; docs/widgets.md gives the same values for the native widgets.
const SMALL_TEXT_SIZE = 0.17;
const VALUE_SIZE = 0.38;
const CLOCK_VALUE_SIZE = 0.28;
const MAX_TEXT_WIDTH = 0.84;
/** The mean advance of an Inter Bold character in a live tile, in ems. */
const CHARACTER_WIDTH = 0.6;

interface TileIconProps {
  tile: TileContent;
  liveContent: LiveTileContent | null;
  side: number;
  cornerRadius: number;
  /** Colors the content of a tile that has no background. */
  labelColor: string;
}

export function TileIcon({
  tile,
  liveContent,
  side,
  cornerRadius,
  labelColor,
}: TileIconProps): ReactElement {
  const { LinearGradient } = useServices();
  const { hasBackground } = tile;
  const symbolColor = hasBackground ? tile.symbolColor : labelColor;
  const accentColor = hasBackground ? tile.accentColor : labelColor;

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
        hasBackground && [styles.border, { backgroundColor: tile.startColor }],
        { width: side, height: side, borderRadius: cornerRadius },
      ]}
    >
      {hasBackground && tile.startColor !== tile.endColor && (
        <LinearGradient
          colors={[tile.startColor, tile.endColor]}
          start={tile.gradientStart}
          end={tile.gradientEnd}
          style={StyleSheet.absoluteFill}
        />
      )}
      {liveContent ? (
        <>
          {renderLine(liveContent.header, SMALL_TEXT_SIZE, accentColor)}
          {renderLine(
            liveContent.value,
            tile.kind === 'clockTile' ? CLOCK_VALUE_SIZE : VALUE_SIZE,
            symbolColor,
          )}
          {renderLine(liveContent.caption, SMALL_TEXT_SIZE, symbolColor)}
        </>
      ) : (
        <GlyphText glyph={tile} side={side} color={symbolColor} />
      )}
    </View>
  );
}

/** An installed app's own icon, or the tile's symbol and colors when the app is missing. */
export function AppIcon({
  target,
  ...iconProps
}: TileIconProps & { target: string }): ReactElement {
  const uri = useAppIconUri(target);
  const { side, cornerRadius } = iconProps;
  const shape = { width: side, height: side, borderRadius: cornerRadius };
  if (uri === null) {
    return <TileIcon {...iconProps} />;
  }
  return uri === undefined ? (
    <View style={shape} />
  ) : (
    <Image testID="app-icon" source={{ uri }} fadeDuration={0} style={shape} />
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  border: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: ICON_BORDER_COLOR,
  },
  line: {
    fontFamily: FONTS.bold,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
});
