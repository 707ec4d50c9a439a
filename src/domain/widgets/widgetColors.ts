import type { WidgetBackground } from '../../types/icon';
import { memoizeByIdentity } from '../../utils/memoize';
import { getReadableColor, resolveGradient } from '../icons/color';
import type { WidgetColors } from './snapshotFormat';

export const resolveWidgetColors = memoizeByIdentity(
  (widgetBackground: WidgetBackground): WidgetColors => {
    if (!('colors' in widgetBackground)) {
      return {
        background: null,
        labelColor: null,
        isTransparent: widgetBackground.type === 'transparent',
      };
    }
    const background = resolveGradient(widgetBackground);
    return {
      background,
      labelColor: getReadableColor([
        background.startColor,
        background.endColor,
      ]),
      isTransparent: false,
    };
  },
);

export const SYSTEM_WIDGET_COLORS = resolveWidgetColors({ type: 'system' });
