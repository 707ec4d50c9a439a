import type { Size, WidgetSize } from '../../types/geometry';

export const CARD_GAP = 10;
export const CARD_PADDING = 8;
export const CARD_BORDER_WIDTH = 1;
/** The height of the name and the summary below a stacked card's preview. */
export const STACKED_CAPTION_HEIGHT = 64;

const MIN_COLUMN_WIDTH = 340;
const MAX_PREVIEW_WIDTH = 170;
const PREVIEW_WIDTH_RATIO = 0.42;
/** Fits "10 items · 1 widget" on one line, with the padding and the menu button. */
const MIN_CAPTION_WIDTH = 162;
const STACKED_PREVIEW_ASPECT_RATIO = 1.4;
const PREVIEW_HEIGHT_BY_SIZE: Record<WidgetSize, number> = {
  small: 86,
  medium: 86,
  large: 134,
  extraLarge: 134,
};
const INSET = 2 * (CARD_PADDING + CARD_BORDER_WIDTH);

/** How the list's width is divided. With several columns, a card's preview is stacked above its name. */
export interface CardColumns {
  columnCount: number;
  cardWidth: number;
  isStacked: boolean;
}

export function getCardColumns(listWidth: number): CardColumns {
  const columnCount = Math.max(1, Math.floor(listWidth / MIN_COLUMN_WIDTH));
  return {
    columnCount,
    cardWidth: (listWidth - (columnCount - 1) * CARD_GAP) / columnCount,
    isStacked: columnCount > 1,
  };
}

export function getPreviewSize(
  { cardWidth, isStacked }: CardColumns,
  size: WidgetSize,
): Size {
  return isStacked
    ? {
        width: cardWidth - INSET,
        height: Math.round(cardWidth / STACKED_PREVIEW_ASPECT_RATIO),
      }
    : {
        width: Math.min(
          MAX_PREVIEW_WIDTH,
          cardWidth * PREVIEW_WIDTH_RATIO,
          cardWidth - INSET - MIN_CAPTION_WIDTH,
        ),
        height: PREVIEW_HEIGHT_BY_SIZE[size],
      };
}

/** The height needs no measuring, so that the list can scroll to a card that is not mounted. */
export function getCardHeight(columns: CardColumns, size: WidgetSize): number {
  return (
    getPreviewSize(columns, size).height +
    INSET +
    (columns.isStacked ? STACKED_CAPTION_HEIGHT : 0)
  );
}
