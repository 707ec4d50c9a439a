import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { TOOLBAR_CLEARANCE } from '../../components/screen/FloatingToolbar';
import { SCREEN_MARGIN } from '../../constants/theme';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { useViewport } from '../../hooks/ui/useViewport';
import { useStores } from '../../hooks/useStores';
import type { WidgetSize } from '../../types/geometry';
import { CARD_GAP, getCardColumns, getCardHeight } from './cardGeometry';
import { LayoutCard } from './LayoutCard';
import { ListBanners } from './ListBanners';
import { LIST_HEADER_HEIGHT } from './ListHeader';

const HIGHLIGHT_DURATION_MS = 4000;
/** Lets the list lay out the new card before it scrolls. */
const SCROLL_DELAY_MS = 80;
/** The height of a three-line notice, as with a long layout name. */
const NOTICE_CLEARANCE = 88;

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

interface LayoutListProps {
  onOpen(layoutId: string): void;
  onOpenMenu(layoutId: string): void;
}

interface Library {
  records: readonly LayoutRecord[];
  sizes: readonly WidgetSize[];
  highlightedLayoutId: string | null;
}

const CardList = memo(
  ({ library, onOpen, onOpenMenu }: LayoutListProps & { library: Library }) => {
    const { records, sizes, highlightedLayoutId } = library;
    const { layouts } = useStores();
    const isFocused = useIsFocused();
    const insets = useSafeAreaInsets();
    const viewport = useViewport();
    const listRef = useRef<FlatList<LayoutRecord>>(null);
    const scrollOffsetRef = useRef(0);
    const [bannersSize, handleBannersLayout] = useMeasuredSize();

    const listWidth =
      viewport.width - insets.left - insets.right - 2 * SCREEN_MARGIN;
    const columns = useMemo(() => getCardColumns(listWidth), [listWidth]);
    const { columnCount } = columns;
    // The cards of a row with several columns are equally high.
    const rowHeights = sizes
      .filter((_, index) => index % columnCount === 0)
      .map(size => getCardHeight(columns, size) + CARD_GAP);
    const highlightedRowIndex = Math.floor(
      records.findIndex(record => record.layout.id === highlightedLayoutId) /
        columnCount,
    );

    const listHeight = viewport.height - insets.top - LIST_HEADER_HEIGHT;
    const bottomClearance =
      insets.bottom + TOOLBAR_CLEARANCE + NOTICE_CLEARANCE;

    function getRowOffset(index: number): number {
      return bannersSize.height + sumValues(rowHeights.slice(0, index));
    }

    const revealRow = useLatestCallback((index: number) => {
      const top = scrollOffsetRef.current;
      const isVisible =
        getRowOffset(index) >= top &&
        getRowOffset(index + 1) <= top + listHeight - bottomClearance;
      if (!isVisible) {
        listRef.current?.scrollToIndex({ index, viewPosition: 0.4 });
      }
    });

    useEffect(() => {
      if (highlightedRowIndex < 0 || !isFocused) {
        return;
      }
      const timers = [
        setTimeout(() => revealRow(highlightedRowIndex), SCROLL_DELAY_MS),
        setTimeout(layouts.clearHighlight, HIGHLIGHT_DURATION_MS),
      ];
      return () => timers.forEach(clearTimeout);
    }, [
      highlightedLayoutId,
      highlightedRowIndex,
      isFocused,
      layouts,
      revealRow,
    ]);

    return (
      <FlatList
        key={columnCount}
        ref={listRef}
        data={records}
        numColumns={columnCount}
        keyExtractor={record => record.layout.id}
        getItemLayout={(_, index) => ({
          index,
          length: rowHeights[index] ?? 0,
          offset: getRowOffset(index),
        })}
        initialNumToRender={Math.ceil(
          listHeight / Math.min(viewport.height, ...rowHeights),
        )}
        windowSize={3}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
        ListHeaderComponent={<ListBanners onLayout={handleBannersLayout} />}
        columnWrapperStyle={columnCount > 1 ? styles.columns : undefined}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottomClearance },
        ]}
        renderItem={({ item: record }) => (
          <LayoutCard
            record={record}
            columns={columns}
            isHighlighted={record.layout.id === highlightedLayoutId}
            onOpen={onOpen}
            onOpenMenu={onOpenMenu}
          />
        )}
      />
    );
  },
);

/** Beneath another screen, the list follows the library at a low priority, so that it delays no edit. */
export const LayoutList = memo((props: LayoutListProps) => {
  const { layouts, editorSizes } = useStores();
  const { records, highlightedLayoutId } = useStore(layouts);
  const sizes = useStore(
    editorSizes,
    useShallow(() =>
      records.map(({ layout }) => editorSizes.getSize(layout.id)),
    ),
  );
  const library = useMemo(
    () => ({ records, sizes, highlightedLayoutId }),
    [highlightedLayoutId, records, sizes],
  );
  const deferredLibrary = useDeferredValue(library);
  return (
    <CardList {...props} library={useIsFocused() ? library : deferredLibrary} />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
  columns: { gap: CARD_GAP },
});
