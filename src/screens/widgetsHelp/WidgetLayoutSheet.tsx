import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { SCREEN_MARGIN } from '../../constants/theme';
import type { Layout } from '../../domain/layouts/layout';
import { countItems } from '../../domain/layouts/layoutRecord';
import { useStores } from '../../hooks/useStores';
import type { PlacedWidget } from '../../types/services';
import { formatCount } from '../../utils/text';
import { WidgetRow } from './WidgetRow';

interface WidgetLayoutSheetProps {
  widget: PlacedWidget;
  onSelect(layout: Layout): void;
  onClose(): void;
}

export function WidgetLayoutSheet({
  widget,
  onSelect,
  onClose,
}: WidgetLayoutSheetProps): ReactElement {
  const records = useStore(useStores().layouts, state => state.records);
  const paddingBottom = useSafeAreaInsets().bottom + 12;
  return (
    <BottomSheet title="Layout for this widget" onClose={onClose}>
      <FlatList
        data={records}
        keyExtractor={record => record.layout.id}
        windowSize={3}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        renderItem={({ item: record }) => (
          <WidgetRow
            record={record}
            size={widget.size}
            subtitle={formatCount(countItems(record.items), 'item')}
            isSelected={record.layout.id === widget.layoutId}
            onPress={() => onSelect(record.layout)}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN - 8 },
});
