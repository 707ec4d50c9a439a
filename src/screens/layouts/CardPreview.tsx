import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LayoutPreview } from '../../components/tiles/LayoutPreview';
import { RADII } from '../../constants/theme';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { resolveWidgetLayout } from '../../domain/widgets/widgetSnapshot';
import { useColors } from '../../hooks/ui/useTheme';
import type { WidgetSize } from '../../types/geometry';
import { CARD_PADDING, getPreviewSize, type CardColumns } from './cardGeometry';

interface CardPreviewProps {
  record: LayoutRecord;
  size: WidgetSize;
  columns: CardColumns;
}

const Grid = memo(({ record, size, columns }: CardPreviewProps) => (
  <LayoutPreview
    layout={resolveWidgetLayout(record)}
    size={size}
    boardSize={getPreviewSize(columns, size)}
    style={styles.board}
  />
));

/** The grid has most of a card's views, so it renders at a low priority, on mount and after an edit. */
export function CardPreview({
  record,
  size,
  columns,
}: CardPreviewProps): ReactElement {
  const colors = useColors();
  const deferredRecord = useDeferredValue<LayoutRecord | null>(record, null);
  const deferredSize = useDeferredValue(size);
  return deferredRecord ? (
    <Grid record={deferredRecord} size={deferredSize} columns={columns} />
  ) : (
    <View
      style={[
        styles.board,
        getPreviewSize(columns, size),
        { backgroundColor: colors.board },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  board: { borderRadius: RADII.card - CARD_PADDING },
});
