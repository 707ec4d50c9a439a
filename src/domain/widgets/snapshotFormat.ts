import type { Point } from '../../types/geometry';
import type { ItemKind } from '../items/item';
import type { GridStyle } from '../layouts/layout';

/** An item resolved to the values that a widget draws and opens. */
export interface WidgetTile {
  itemId: string;
  kind: ItemKind;
  title: string;
  /** The glyph in MaterialDesignIcons.ttf. */
  codePoint: number;
  symbolColor: string;
  /** The color of a date tile's weekday. */
  accentColor: string;
  /** Equal to `endColor` for a solid background. */
  startColor: string;
  endColor: string;
  /** Fractions of the icon's side, with the origin at the top left. May lie outside 0 to 1. */
  gradientStart: Point;
  gradientEnd: Point;
  /** Null for a live tile. */
  launchUrl: string | null;
  /** Null unless this is a clock tile whose city is known. */
  timeZone: string | null;
  countdownDate: string | null;
}

export interface WidgetLayout extends GridStyle {
  id: string;
  name: string;
  tiles: WidgetTile[];
}

export interface WidgetSnapshot {
  version: 1;
  /** Milliseconds since the Unix epoch, or null once purchased. */
  trialEndTimestamp: number | null;
  layouts: WidgetLayout[];
}
