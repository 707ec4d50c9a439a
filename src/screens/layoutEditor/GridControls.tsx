import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, CONTROL_FONT_SCALE } from '../../components/ui/AppText';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { sharedStyles } from '../../components/ui/sharedStyles';
import {
  COLUMN_COUNT_RANGE,
  ROW_COUNT_RANGE_BY_SIZE,
} from '../../constants/limits';
import {
  DIMENSIONS_BY_SIZE,
  LABEL_BY_SIZE,
  MIN_LABELED_CELL_WIDTH,
  WIDGET_SIZES,
} from '../../constants/widgetSizes';
import type { GridStyle } from '../../domain/layouts/layout';
import { getGridMetrics } from '../../domain/widgets/gridMetrics';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { WidgetSize } from '../../types/geometry';
import { CountStepper } from './CountStepper';

const TABLET_SEGMENTS = WIDGET_SIZES.map(value => ({
  value,
  label: LABEL_BY_SIZE[value],
}));
const PHONE_SEGMENTS = TABLET_SEGMENTS.filter(
  ({ value }) => value !== 'extraLarge',
);

/** Returns why labels that are switched on are not drawn, or null when they are. */
function describeMissingLabels(
  style: GridStyle,
  size: WidgetSize,
): string | null {
  const { isLabelVisible, cellWidth, columnCount, rowCount } = getGridMetrics(
    style,
    size,
    DIMENSIONS_BY_SIZE[size],
  );
  if (isLabelVisible || !style.showLabels) {
    return null;
  }
  const cause =
    cellWidth < MIN_LABELED_CELL_WIDTH
      ? `${columnCount} columns`
      : `${rowCount} rows`;
  return `Labels don’t fit in ${LABEL_BY_SIZE[size]} with ${cause}.`;
}

interface SizeControlProps {
  layoutId: string;
  size: WidgetSize;
}

const SizeControl = memo(({ layoutId, size }: SizeControlProps) => {
  const { deviceInfo } = useServices();
  const { editorSizes } = useStores();
  return (
    <SegmentedControl
      label="Widget size"
      segments={deviceInfo.isTablet ? TABLET_SEGMENTS : PHONE_SEGMENTS}
      value={size}
      onChange={nextSize => editorSizes.setSize(layoutId, nextSize)}
    />
  );
});

interface GridControlsProps extends SizeControlProps {
  gridStyle: GridStyle;
}

/** The widget size to show, and the number of columns and rows at that size. */
export const GridControls = memo(
  ({ layoutId, gridStyle, size }: GridControlsProps) => {
    const { layouts } = useStores();
    const { columnsBySize, rowsBySize } = gridStyle;
    const missingLabelsMessage = describeMissingLabels(gridStyle, size);
    const saveColumnCount = useCallback(
      (count: number) =>
        layouts.updateSettings(layoutId, {
          columnsBySize: { ...columnsBySize, [size]: count },
        }),
      [columnsBySize, layoutId, layouts, size],
    );
    const saveRowCount = useCallback(
      (count: number) =>
        layouts.updateSettings(layoutId, {
          rowsBySize: { ...rowsBySize, [size]: count },
        }),
      [layoutId, layouts, rowsBySize, size],
    );

    return (
      <View style={[sharedStyles.column, styles.controls]}>
        <SizeControl layoutId={layoutId} size={size} />
        <View style={sharedStyles.row}>
          <CountStepper
            label="Columns"
            noun="column"
            count={columnsBySize[size]}
            range={COLUMN_COUNT_RANGE}
            onChange={saveColumnCount}
          />
          <CountStepper
            label="Rows"
            noun="row"
            count={rowsBySize[size]}
            range={ROW_COUNT_RANGE_BY_SIZE[size]}
            onChange={saveRowCount}
          />
        </View>
        {missingLabelsMessage && (
          <AppText
            variant="secondary"
            color="warning"
            isCentered
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
          >
            {missingLabelsMessage}
          </AppText>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  controls: { gap: 8, paddingBottom: 12 },
});
