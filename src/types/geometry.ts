export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type WidgetSize = 'small' | 'medium' | 'large' | 'extraLarge';
