import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText, CONTROL_FONT_SCALE } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { COLUMN_COUNT_RANGE } from '../../constants/limits';
import { LABEL_BY_SIZE } from '../../constants/widgetSizes';
import type { Layout, LayoutSettings } from '../../domain/layouts/layout';
import { getCapacity } from '../../domain/widgets/gridMetrics';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../hooks/useTheme';
import type { WidgetSize } from '../../types/geometry';
import { formatCount } from '../../utils/text';

const PHONE_SIZES: WidgetSize[] = ['small', 'medium', 'large'];
const TABLET_SIZES: WidgetSize[] = [...PHONE_SIZES, 'extraLarge'];

function describeCapacity(itemCount: number, capacity: number): string {
  if (itemCount === 0) {
    return `Room for ${capacity} items`;
  }
  return `Shows ${Math.min(itemCount, capacity)} of ${formatCount(
    itemCount,
    'item',
  )}`;
}

interface GridControlsProps {
  layout: Layout;
  size: WidgetSize;
  onSizeChange(size: WidgetSize): void;
  onSave(settings: Partial<LayoutSettings>): void;
}

/** The widget size to preview, and the number of columns at that size. */
export function GridControls({
  layout,
  size,
  onSizeChange,
  onSave,
}: GridControlsProps): ReactElement {
  const colors = useColors();
  const { deviceInfo, haptics } = useServices();
  const sizes = deviceInfo.isTablet ? TABLET_SIZES : PHONE_SIZES;
  const columnCount = layout.columnsBySize[size];

  function saveColumnCount(nextCount: number): void {
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(`${nextCount} columns`);
    onSave({ columnsBySize: { ...layout.columnsBySize, [size]: nextCount } });
  }

  return (
    <View style={[sharedStyles.column, styles.controls]}>
      <SegmentedControl
        label="Widget size"
        segments={sizes.map(value => ({ value, label: LABEL_BY_SIZE[value] }))}
        value={size}
        onChange={onSizeChange}
      />
      <View style={sharedStyles.row}>
        <View style={sharedStyles.fill}>
          <AppText variant="label" maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
            Columns
          </AppText>
          <AppText
            variant="secondary"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
          >
            {describeCapacity(layout.itemIds.length, getCapacity(layout, size))}
          </AppText>
        </View>
        <View
          style={[styles.stepper, { backgroundColor: colors.surfaceVariant }]}
        >
          <IconButton
            icon="minus"
            isRepeatable
            label="Fewer columns"
            isDisabled={columnCount <= COLUMN_COUNT_RANGE.min}
            onPress={() => saveColumnCount(columnCount - 1)}
          />
          <AppText
            aria-label={`${columnCount} columns`}
            variant="header"
            isCentered
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
            style={styles.count}
          >
            {columnCount}
          </AppText>
          <IconButton
            icon="plus"
            isRepeatable
            label="More columns"
            isDisabled={columnCount >= COLUMN_COUNT_RANGE.max}
            onPress={() => saveColumnCount(columnCount + 1)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 12, paddingBottom: 12 },
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: 22 },
  count: { minWidth: 30 },
});
