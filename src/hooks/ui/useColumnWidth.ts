import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../constants/theme';
import { useViewport } from './useViewport';

/** Returns the width inside `sharedStyles.column`. */
export function useColumnWidth(): number {
  return Math.min(useViewport().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
}
