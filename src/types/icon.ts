export interface Background {
  type: 'solid' | 'gradient';
  /** One or two. */
  colors: string[];
  /** Degrees clockwise: 0 points up and 90 points right. */
  angle: number;
}

export interface IconColors {
  symbolColor: string;
  background: Background;
}
