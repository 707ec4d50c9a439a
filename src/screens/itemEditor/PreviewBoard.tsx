import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StoreApi } from 'zustand';
import { DotBoard } from '../../components/ui/DotBoard';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { StoreConsumer } from '../../components/ui/StoreConsumer';
import type { Item } from '../../domain/items/item';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { useColumnWidth } from '../../hooks/ui/useColumnWidth';
import { useHasSidePanel } from '../../hooks/ui/useSidePanel';
import { useIsShortScreen } from '../../hooks/ui/useViewport';
import type { Size } from '../../types/geometry';
import type { Background } from '../../types/icon';
import { EditedItemPreview } from './EditedItemPreview';

const BOARD_HEIGHT = 146;
const SHORT_BOARD_HEIGHT = 108;
const PANEL_BOARD_MARGIN = 8;

interface PreviewBoardProps {
  record: LayoutRecord;
  item: Item;
  /** While it holds a background, that replaces the item's. */
  draggedBackgroundStore: StoreApi<Background | null>;
  /** Shown in the board's lower corner. */
  action: ReactNode;
}

/** The board above the item editor's fields, or beside its side panel. */
export function PreviewBoard({
  record,
  item,
  draggedBackgroundStore,
  action,
}: PreviewBoardProps): ReactElement {
  const hasSidePanel = useHasSidePanel();
  const marginBottom = useSafeAreaInsets().bottom + PANEL_BOARD_MARGIN;
  const width = useColumnWidth();
  const height = useIsShortScreen() ? SHORT_BOARD_HEIGHT : BOARD_HEIGHT;
  const renderContent = (bounds: Size): ReactElement => (
    <>
      <StoreConsumer store={draggedBackgroundStore}>
        {background => (
          <EditedItemPreview
            record={record}
            item={background ? { ...item, background } : item}
            bounds={bounds}
          />
        )}
      </StoreConsumer>
      <View style={styles.action}>{action}</View>
    </>
  );
  return hasSidePanel ? (
    <DotBoard
      style={[sharedStyles.center, styles.panelBoard, { marginBottom }]}
    >
      {renderContent}
    </DotBoard>
  ) : (
    <DotBoard
      size={{ width, height }}
      style={[sharedStyles.center, styles.board]}
    >
      {renderContent}
    </DotBoard>
  );
}

const styles = StyleSheet.create({
  board: { alignSelf: 'center', marginBottom: 14 },
  panelBoard: { flex: 1, marginHorizontal: PANEL_BOARD_MARGIN },
  action: { position: 'absolute', right: 8, bottom: 8 },
});
