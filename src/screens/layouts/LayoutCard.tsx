import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { HighlightPressable } from '../../components/ui/HighlightPressable';
import { IconButton } from '../../components/ui/IconButton';
import { NameText } from '../../components/ui/NameText';
import {
  LONG_PRESS_DURATION_MS,
  MIN_TOUCH_SIZE,
  RADII,
} from '../../constants/theme';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { splitCopySuffix } from '../../domain/layouts/layoutName';
import { countItems } from '../../domain/layouts/layoutRecord';
import { useColors } from '../../hooks/ui/useTheme';
import { useEditorSize } from '../../hooks/useEditorSize';
import { useWidgetCount } from '../../hooks/useWidgetCount';
import { formatCount } from '../../utils/text';
import {
  CARD_BORDER_WIDTH,
  CARD_GAP,
  CARD_PADDING,
  getCardHeight,
  STACKED_CAPTION_HEIGHT,
  type CardColumns,
} from './cardGeometry';
import { CardPreview } from './CardPreview';
import { NewCardHighlight } from './NewCardHighlight';

/** Three lines of the name and one of the summary fit in the lowest card at this scale. */
const CARD_FONT_SCALE = 1.15;

function getSummary(itemCount: number, widgetCount: number | null): string {
  const itemSummary = formatCount(itemCount, 'item');
  return widgetCount
    ? `${itemSummary} · ${formatCount(widgetCount, 'widget')}`
    : itemSummary;
}

interface LayoutCardProps {
  record: LayoutRecord;
  columns: CardColumns;
  isHighlighted: boolean;
  onOpen(layoutId: string): void;
  onOpenMenu(layoutId: string): void;
}

export const LayoutCard = memo(
  ({ record, columns, isHighlighted, onOpen, onOpenMenu }: LayoutCardProps) => {
    const colors = useColors();
    const { id, name } = record.layout;
    const { cardWidth, isStacked } = columns;
    const size = useEditorSize(id);
    const summary = getSummary(countItems(record.items), useWidgetCount(id));
    const isCopy = splitCopySuffix(name).suffix !== '';
    // A copy's suffix can take the third line.
    const nameLineCount = isCopy ? 2 : 3;
    const highlightNote = isCopy ? ', new copy' : ', new';

    // Only a card that has been highlighted mounts the animation's hooks.
    const [wasHighlighted, setWasHighlighted] = useState(isHighlighted);
    if (isHighlighted && !wasHighlighted) {
      setWasHighlighted(true);
    }

    const card = (
      <View
        style={[
          styles.card,
          {
            width: cardWidth,
            height: getCardHeight(columns, size),
            backgroundColor: colors.surface,
          },
        ]}
      >
        <HighlightPressable
          aria-label={`${name}, ${summary}${
            isHighlighted ? highlightNote : ''
          }`}
          delayLongPress={LONG_PRESS_DURATION_MS}
          onPress={() => onOpen(id)}
          onLongPress={() => onOpenMenu(id)}
          style={[
            styles.button,
            !isStacked && styles.sideBySide,
            { borderColor: colors.outline },
          ]}
        >
          <CardPreview record={record} size={size} columns={columns} />
          <View style={[styles.caption, isStacked && styles.stackedCaption]}>
            <NameText
              variant={isStacked ? 'header' : 'button'}
              numberOfLines={isStacked ? 1 : nameLineCount}
              maxFontSizeMultiplier={CARD_FONT_SCALE}
            >
              {name}
            </NameText>
            <AppText
              variant="secondary"
              color="onSurfaceVariant"
              numberOfLines={1}
              maxFontSizeMultiplier={CARD_FONT_SCALE}
            >
              {summary}
            </AppText>
          </View>
        </HighlightPressable>
        <View style={[styles.menu, isStacked && styles.stackedMenu]}>
          <IconButton
            icon="dots-horizontal"
            label={`Actions for ${name}`}
            isFilled={false}
            onPress={() => onOpenMenu(id)}
          />
        </View>
      </View>
    );

    return (
      <View style={styles.cell}>
        {wasHighlighted ? (
          <NewCardHighlight isHighlighted={isHighlighted}>
            {card}
          </NewCardHighlight>
        ) : (
          card
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  cell: { paddingBottom: CARD_GAP },
  card: { justifyContent: 'center', borderRadius: RADII.card },
  button: {
    flex: 1,
    padding: CARD_PADDING,
    borderRadius: RADII.card,
    borderWidth: CARD_BORDER_WIDTH,
  },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  caption: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: 12,
    paddingRight: MIN_TOUCH_SIZE - 2 * CARD_PADDING,
  },
  stackedCaption: { paddingTop: CARD_PADDING, paddingRight: MIN_TOUCH_SIZE },
  menu: { position: 'absolute', right: 0 },
  stackedMenu: {
    right: CARD_PADDING,
    bottom: (STACKED_CAPTION_HEIGHT + CARD_PADDING - MIN_TOUCH_SIZE) / 2,
  },
});
