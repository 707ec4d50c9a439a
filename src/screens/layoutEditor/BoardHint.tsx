import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { DIMENSIONS_BY_SIZE, LABEL_BY_SIZE } from '../../constants/widgetSizes';
import type { Layout } from '../../domain/layouts/layout';
import { getGridMetrics } from '../../domain/widgets/gridMetrics';
import { usePinWidget } from '../../hooks/usePinWidget';
import { useStores } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { useWidgetCount } from '../../hooks/useWidgetCount';
import type { WidgetSize } from '../../types/geometry';
import type { AppNavigation } from '../../types/navigation';

interface BoardHintProps {
  layout: Layout;
  size: WidgetSize;
}

/** What to do next, at the bottom of the editor's board. */
export function BoardHint({ layout, size }: BoardHintProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const pinWidget = usePinWidget();
  const textStyle = [styles.text, { backgroundColor: useColors().board }];
  const hasNoWidget = useStore(
    useStores().widgets,
    state => !state.widgetLayoutIds?.length,
  );
  const isLayoutUnplaced = useWidgetCount(layout.id) === 0;
  const hasItems = layout.itemIds.length > 0;
  const areLabelsOmitted =
    layout.showLabels &&
    !getGridMetrics(layout, size, DIMENSIONS_BY_SIZE[size]).isLabelVisible;

  return (
    <View style={styles.hint}>
      {areLabelsOmitted && (
        <AppText
          variant="secondary"
          color="warning"
          isCentered
          style={textStyle}
        >
          {`Labels don’t fit in ${LABEL_BY_SIZE[size]} with ${layout.columnsBySize[size]} columns.`}
        </AppText>
      )}
      {hasItems && pinWidget && isLayoutUnplaced && (
        <Button
          label="Add to Home Screen"
          icon="view-grid-plus-outline"
          variant="tonal"
          isSmall
          onPress={() => pinWidget(layout.id)}
        />
      )}
      {hasItems && !pinWidget && hasNoWidget && (
        <Button
          label="Put it on your Home Screen"
          icon="view-grid-plus-outline"
          variant="tonal"
          isSmall
          onPress={() =>
            navigation.navigate('WidgetsHelp', { layoutId: layout.id })
          }
        />
      )}
      <AppText
        variant="secondary"
        color="onSurfaceVariant"
        isCentered
        style={textStyle}
      >
        {hasItems
          ? 'Drag to reorder. Touch and hold for more.'
          : 'Tap + to add apps, websites and more.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', gap: 10, padding: 16 },
  text: { paddingHorizontal: 6 },
});
