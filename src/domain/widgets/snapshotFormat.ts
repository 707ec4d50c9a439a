import type { Gradient } from '../icons/color';
import type { Glyph } from '../icons/symbols';
import type { ItemKind } from '../items/item';
import type { GridStyle } from '../layouts/layout';

/** An item resolved to the values that the app and the widgets draw. */
export interface TileContent extends Glyph, Gradient {
  kind: ItemKind;
  title: string;
  symbolColor: string;
  /** The color of a date tile's weekday. */
  accentColor: string;
  /** False draws no tile and no border, and the content takes the label color. */
  hasBackground: boolean;
  /** The Android app whose own icon replaces the tile while that app is installed. */
  appIconTarget: string | null;
  /** Null unless this is a clock tile whose city is known. */
  timeZone: string | null;
  countdownDate: string | null;
}

export interface WidgetTile extends TileContent {
  itemId: string;
  /** Null for a live tile or a gap. */
  launchUrl: string | null;
}

/** A widget's background, resolved. Null colors follow the system's appearance. */
export interface WidgetColors {
  background: Gradient | null;
  labelColor: string | null;
  /** Android draws no background, and white labels with a shadow. iOS ignores it. */
  isTransparent: boolean;
}

export interface WidgetLayout<Tile extends TileContent = TileContent>
  extends GridStyle,
    WidgetColors {
  id: string;
  name: string;
  tiles: Tile[];
}

export interface WidgetSnapshot {
  version: 1;
  /** Milliseconds since the Unix epoch, or null once purchased. */
  trialEndTimestamp: number | null;
  layouts: WidgetLayout<WidgetTile>[];
}
