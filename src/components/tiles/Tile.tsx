import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONTS } from '../../constants/theme';
import { LABEL_FONT_SIZE, LABEL_HEIGHT } from '../../constants/widgetSizes';
import {
  getLiveTileContent,
  isLiveTile,
  type LiveTileContent,
} from '../../domain/widgets/liveTiles';
import type { WidgetTile } from '../../domain/widgets/snapshotFormat';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../hooks/useTheme';
import { useTime } from '../../hooks/useTime';
import { TileIcon } from './TileIcon';

interface TileProps {
  tile: WidgetTile;
  side: number;
  cornerRadius?: number;
  /** The label is drawn only when this is given. */
  labelWidth?: number;
  labelScale?: number;
}

const DEFAULT_CORNER_RATIO = 0.24;

function TileBody({
  tile,
  side,
  cornerRadius = side * DEFAULT_CORNER_RATIO,
  labelWidth,
  labelScale = 1,
  liveContent,
}: TileProps & { liveContent: LiveTileContent | null }): ReactElement {
  const colors = useColors();
  const labelStyle = {
    color: colors.onSurface,
    width: labelWidth,
    height: LABEL_HEIGHT * labelScale,
    lineHeight: LABEL_HEIGHT * labelScale,
    fontSize: LABEL_FONT_SIZE * labelScale,
  };
  return (
    <View style={styles.tile}>
      <TileIcon
        tile={tile}
        liveContent={liveContent}
        side={side}
        cornerRadius={cornerRadius}
      />
      {labelWidth !== undefined && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.label, labelStyle]}
        >
          {liveContent?.label ?? tile.title}
        </Text>
      )}
    </View>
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

/** An icon and its optional label, as the widgets draw them. */
export const Tile = memo((props: TileProps) =>
  isLiveTile(props.tile.kind) ? (
    <LiveTile {...props} />
  ) : (
    <TileBody {...props} liveContent={null} />
  ),
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center' },
  label: {
    paddingHorizontal: 2,
    fontFamily: FONTS.regular,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
