import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FONTS } from '../../constants/theme';
import { LABEL_FONT_SIZE, LABEL_HEIGHT } from '../../constants/widgetSizes';
import { isLiveTile } from '../../domain/items/itemKinds';
import type { GridMetrics } from '../../domain/widgets/gridMetrics';
import {
  getLiveTileContent,
  type LiveTileContent,
} from '../../domain/widgets/liveTiles';
import type { TileContent } from '../../domain/widgets/snapshotFormat';
import { useColors } from '../../hooks/ui/useTheme';
import { useServices } from '../../hooks/useServices';
import { useTime } from '../../hooks/useTime';
import type { WidgetPaint } from '../../hooks/useWidgetPaint';
import { AppIcon, TileIcon } from './TileIcon';

interface TileProps {
  tile: TileContent;
  side: number;
  cornerRadius?: number;
  /** The label is drawn only when this is given. */
  labelWidth?: number;
  labelScale?: number;
  /** The default is the theme's text color. */
  labelColor?: string;
  hasLabelShadow?: boolean;
}

const DEFAULT_CORNER_RATIO = 0.24;

/** Returns the props that fit a tile into a grid's cell. `metrics` is already multiplied by `scale`. */
export function getTileProps(
  metrics: GridMetrics,
  scale: number,
  paint: WidgetPaint,
): Omit<TileProps, 'tile'> {
  return {
    side: metrics.iconSide,
    cornerRadius: metrics.iconCornerRadius,
    labelWidth: metrics.isLabelVisible ? metrics.cellWidth : undefined,
    labelScale: scale,
    labelColor: paint.labelColor,
    hasLabelShadow: paint.isTransparent,
  };
}

function TileBody({
  tile,
  side,
  cornerRadius = side * DEFAULT_CORNER_RATIO,
  labelWidth,
  labelScale = 1,
  labelColor,
  hasLabelShadow,
  liveContent = null,
}: TileProps & { liveContent?: LiveTileContent | null }): ReactElement {
  const { onSurface } = useColors();
  const color = labelColor ?? onSurface;
  const iconProps = {
    tile,
    liveContent,
    side,
    cornerRadius,
    labelColor: color,
  };
  const icon =
    tile.appIconTarget === null ? (
      <TileIcon {...iconProps} />
    ) : (
      <AppIcon
        key={tile.appIconTarget}
        target={tile.appIconTarget}
        {...iconProps}
      />
    );
  const labelStyle = {
    color,
    width: labelWidth,
    height: LABEL_HEIGHT * labelScale,
    lineHeight: LABEL_HEIGHT * labelScale,
    fontSize: LABEL_FONT_SIZE * labelScale,
  };
  return (
    <>
      {icon}
      {labelWidth !== undefined && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.label, hasLabelShadow && styles.shadow, labelStyle]}
        >
          {liveContent?.label ?? tile.title}
        </Text>
      )}
    </>
  );
}

/** Only this component follows the clock, so a minute tick renders no other tile. */
function LiveTile(props: TileProps): ReactElement {
  const { clock } = useServices();
  const time = useTime();
  const { timeZone } = props.tile;
  const zoneOffset =
    timeZone === null
      ? null
      : clock.getZoneUtcOffsetMinutes(timeZone, time.timestamp);
  return (
    <TileBody
      {...props}
      liveContent={getLiveTileContent(props.tile, time, zoneOffset)}
    />
  );
}

/** An icon and its optional label, as the widgets draw them. With a label, the parent centers the two. */
export const Tile = memo((props: TileProps) =>
  isLiveTile(props.tile.kind) ? (
    <LiveTile {...props} />
  ) : (
    <TileBody {...props} />
  ),
);

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: 2,
    fontFamily: FONTS.regular,
    textAlign: 'center',
    includeFontPadding: false,
  },
  shadow: {
    textShadowColor: 'rgba(0, 0, 0, 0.7)',
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 3,
  },
});
