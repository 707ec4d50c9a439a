import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createEditorGrid,
  getEditorGridHeight,
} from '../../domain/layouts/editorGrid';
import type { GridStyle, LayoutRecord } from '../../domain/layouts/layout';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import type { WidgetSize } from '../../types/geometry';
import { BoardHint } from './BoardHint';
import type { CellActions } from './cellActions';
import { EditorBoard } from './EditorBoard';

interface BoardSectionProps {
  record: LayoutRecord;
  gridStyle: GridStyle;
  size: WidgetSize;
  actions: CellActions;
}

/** The board, which fills the remaining height, above a fixed hint. */
export const BoardSection = memo(
  ({ record, gridStyle, size, actions }: BoardSectionProps) => {
    const [boardSize, handleLayout] = useMeasuredSize();
    const grid = useMemo(
      () =>
        boardSize.width > 0
          ? createEditorGrid(gridStyle, size, boardSize)
          : null,
      [boardSize, gridStyle, size],
    );
    const canScroll =
      grid !== null &&
      getEditorGridHeight(grid, record.items.length) > boardSize.height;

    return (
      <>
        <View testID="dot-board" onLayout={handleLayout} style={styles.board}>
          {grid && (
            <EditorBoard
              record={record}
              size={size}
              grid={grid}
              boardSize={boardSize}
              actions={actions}
            />
          )}
        </View>
        <BoardHint record={record} size={size} canScroll={canScroll} />
      </>
    );
  },
);

const styles = StyleSheet.create({
  // Above the hint and the toolbar, which a dragged tile can reach.
  board: { flex: 1, zIndex: 1, marginHorizontal: 8 },
});
