import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LayoutPreview } from '../../components/tiles/LayoutPreview';
import { AppText } from '../../components/ui/AppText';
import { HighlightPressable } from '../../components/ui/HighlightPressable';
import { Icon } from '../../components/ui/Icon';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { RADII } from '../../constants/theme';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { countItems } from '../../domain/layouts/layoutRecord';
import { resolveWidgetLayout } from '../../domain/widgets/widgetSnapshot';
import { useColumnWidth } from '../../hooks/ui/useColumnWidth';
import { useColors } from '../../hooks/ui/useTheme';
import { formatCount } from '../../utils/text';
import { CARD_PADDING, getPreviewSize } from '../layouts/cardGeometry';

const WARNING_DAY_COUNT = 3;
const MAX_FONT_SCALE = 1.4;

interface DeletedLayoutCardProps {
  entryId: string;
  record: LayoutRecord;
  remainingDayCount: number;
  onPress(entryId: string): void;
}

export const DeletedLayoutCard = memo(
  ({ entryId, record, remainingDayCount, onPress }: DeletedLayoutCardProps) => {
    const colors = useColors();
    const boardSize = getPreviewSize(
      { columnCount: 1, cardWidth: useColumnWidth(), isStacked: false },
      'medium',
    );
    const { name } = record.layout;
    const itemSummary = formatCount(countItems(record.items), 'item');
    const expirySummary = `${formatCount(remainingDayCount, 'day')} left`;
    return (
      <HighlightPressable
        aria-label={`${name}, ${itemSummary}, ${expirySummary}`}
        onPress={() => onPress(entryId)}
        style={[
          sharedStyles.row,
          styles.card,
          { backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
      >
        <LayoutPreview
          layout={resolveWidgetLayout(record)}
          boardSize={boardSize}
          style={styles.preview}
        />
        <View style={sharedStyles.fill}>
          <AppText variant="button" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {name}
          </AppText>
          <AppText
            variant="secondary"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {itemSummary}
          </AppText>
          <AppText
            variant="secondary"
            color={
              remainingDayCount <= WARNING_DAY_COUNT
                ? 'warning'
                : 'onSurfaceVariant'
            }
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {expirySummary}
          </AppText>
        </View>
        <Icon name="chevron-right" color="onSurfaceVariant" />
      </HighlightPressable>
    );
  },
);

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, padding: CARD_PADDING },
  preview: { borderRadius: RADII.card - CARD_PADDING },
});
