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
import { useColors } from '../../hooks/useTheme';
import { formatCount } from '../../utils/text';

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
    const { name } = record.layout;
    const itemSummary = formatCount(countItems(record.items), 'item');
    const expirySummary = `${formatCount(remainingDayCount, 'day')} left`;
    return (
      <View
        style={[
          styles.card,
          { backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
      >
        <HighlightPressable
          aria-label={`${name}, ${itemSummary}, ${expirySummary}`}
          onPress={() => onPress(entryId)}
          style={[sharedStyles.row, styles.content]}
        >
          <LayoutPreview
            layout={resolveWidgetLayout(record)}
            style={styles.preview}
          />
          <View style={sharedStyles.fill}>
            <AppText variant="header" maxFontSizeMultiplier={MAX_FONT_SCALE}>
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
      </View>
    );
  },
);

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
  content: { padding: 8 },
  preview: {
    width: '44%',
    maxWidth: 170,
    height: 86,
    borderRadius: RADII.card - 8,
  },
});
