export interface Background {
  /** `none` draws no tile, and keeps `colors` for a change back. */
  type: 'solid' | 'gradient' | 'none';
  /** One or two. */
  colors: string[];
  /** Degrees clockwise: 0 points up and 90 points right. */
  angle: number;
}

export interface IconColors {
  symbolColor: string;
  background: Background;
}

export type WidgetBackground =
  | { type: 'system' | 'transparent' }
  | (Background & { type: 'solid' | 'gradient' });
