import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, CONTROL_FONT_SCALE } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { countItems } from '../../domain/layouts/layoutRecord';
import { getOverflowAdvice } from '../../domain/layouts/overflowAdvice';
import { getCapacity } from '../../domain/widgets/gridMetrics';
import { useIsShortScreen } from '../../hooks/ui/useViewport';
import { usePinWidget } from '../../hooks/usePinWidget';
import { useStores } from '../../hooks/useStores';
import { useWidgetCount } from '../../hooks/useWidgetCount';
import type { WidgetSize } from '../../types/geometry';
import type { AppNavigation } from '../../types/navigation';
import { formatCount } from '../../utils/text';

function describeCapacity(
  { layout, items }: LayoutRecord,
  size: WidgetSize,
): string {
  const capacity = getCapacity(layout, size);
  if (items.length === 0) {
    return `Room for ${capacity} items`;
  }
  const shownCount = countItems(items.slice(0, capacity));
  const usage = `Shows ${shownCount} of ${formatCount(
    countItems(items),
    'item',
  )}`;
  return items.length > capacity
    ? `${usage} · ${getOverflowAdvice(layout, size)}`
    : usage;
}

interface PlacementButtonProps {
  layoutId: string;
}

/** Leads to the first widget: Android can place one for each layout, and iOS only explains how. */
const PlacementButton = memo(({ layoutId }: PlacementButtonProps) => {
  const navigation = useNavigation<AppNavigation>();
  const pinWidget = usePinWidget();
  const hasAnyWidget = useStore(useStores().widgets, state =>
    Boolean(state.widgetLayoutIds?.length),
  );
  const hasOwnWidget = Boolean(useWidgetCount(layoutId));
  if (pinWidget ? hasOwnWidget : hasAnyWidget) {
    return null;
  }
  return (
    <Button
      label={pinWidget ? 'Add to Home Screen' : 'Put it on your Home Screen'}
      icon="view-grid-plus-outline"
      variant="tonal"
      isSmall
      onPress={() =>
        pinWidget
          ? pinWidget(layoutId)
          : navigation.navigate('WidgetsHelp', { layoutId })
      }
      style={styles.button}
    />
  );
});

interface BoardHintProps {
  record: LayoutRecord;
  size: WidgetSize;
  canScroll: boolean;
}

/** How full the widget is, and what to do next. */
export function BoardHint({
  record,
  size,
  canScroll,
}: BoardHintProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  const hasItems = record.items.length > 0;
  const dragHint = canScroll
    ? 'Touch and hold an item, then drag it.'
    : 'Drag to any cell. Touch and hold for more.';
  return (
    <View style={styles.hint}>
      <AppText
        variant="secondary"
        isCentered
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
      >
        {describeCapacity(record, size)}
      </AppText>
      <AppText
        variant="secondary"
        color="onSurfaceVariant"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {hasItems ? dragHint : 'Tap + to add apps, websites and more.'}
      </AppText>
      {hasItems && !isShortScreen && (
        <PlacementButton layoutId={record.layout.id} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', gap: 1, paddingTop: 8, paddingHorizontal: 8 },
  button: { marginTop: 6 },
});
