import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { TOOLBAR_CLEARANCE } from '../../components/screen/FloatingToolbar';
import { SCREEN_MARGIN } from '../../constants/theme';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useStores } from '../../hooks/useStores';
import { useViewport } from '../../hooks/useViewport';
import { CARD_HEIGHT, LayoutCard } from './LayoutCard';

const CARD_GAP = 10;
const ROW_HEIGHT = CARD_HEIGHT + CARD_GAP;
const MIN_CARD_WIDTH = 340;
const HIGHLIGHT_DURATION_MS = 4000;
/** Lets the list lay out the new card before it scrolls. */
const SCROLL_DELAY_MS = 80;
const NOTICE_CLEARANCE = 56;

interface LayoutListProps {
  records: readonly LayoutRecord[];
  banners: ReactNode;
  onOpen(layoutId: string): void;
  onOpenMenu(layoutId: string): void;
}

export function LayoutList({
  records,
  banners,
  onOpen,
  onOpenMenu,
}: LayoutListProps): ReactElement {
  const { layouts } = useStores();
  const highlightedId = useStore(layouts, state => state.highlightedLayoutId);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<LayoutRecord>>(null);
  const [bannersSize, handleBannersLayout] = useMeasuredSize();

  const rowWidth =
    useViewport().width - insets.left - insets.right - 2 * SCREEN_MARGIN;
  const columnCount = Math.max(1, Math.floor(rowWidth / MIN_CARD_WIDTH));
  const cardWidth = (rowWidth - (columnCount - 1) * CARD_GAP) / columnCount;
  const highlightedRow = Math.floor(
    records.findIndex(record => record.layout.id === highlightedId) /
      columnCount,
  );

  useEffect(() => {
    if (highlightedRow < 0 || !isFocused) {
      return;
    }
    const timers = [
      setTimeout(
        () =>
          listRef.current?.scrollToIndex({
            index: highlightedRow,
            viewPosition: 0.4,
          }),
        SCROLL_DELAY_MS,
      ),
      setTimeout(layouts.clearHighlight, HIGHLIGHT_DURATION_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [highlightedId, highlightedRow, isFocused, layouts]);

  return (
    <FlatList
      key={columnCount}
      ref={listRef}
      data={records}
      extraData={highlightedId}
      numColumns={columnCount}
      keyExtractor={record => record.layout.id}
      getItemLayout={(_, index) => ({
        index,
        length: ROW_HEIGHT,
        offset: bannersSize.height + index * ROW_HEIGHT,
      })}
      initialNumToRender={8}
      windowSize={3}
      ListHeaderComponent={
        <View onLayout={handleBannersLayout}>{banners}</View>
      }
      columnWrapperStyle={columnCount > 1 ? styles.columns : undefined}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + TOOLBAR_CLEARANCE + NOTICE_CLEARANCE },
      ]}
      renderItem={({ item: record }) => (
        <View style={styles.row}>
          <LayoutCard
            record={record}
            width={cardWidth}
            isHighlighted={record.layout.id === highlightedId}
            onOpen={onOpen}
            onOpenMenu={onOpenMenu}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_MARGIN,
  },
  columns: { gap: CARD_GAP },
  row: { height: ROW_HEIGHT },
});
