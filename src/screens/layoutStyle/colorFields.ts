import { getBackgroundColorLabel } from '../../components/forms/BackgroundFields';
import {
  replaceBackgroundColor,
  resolveGradient,
} from '../../domain/icons/color';
import type { LayoutSettings } from '../../domain/layouts/layout';
import type { Background, IconColors } from '../../types/icon';

/** One color of a layout's settings, as the color picker edits it. */
export interface ColorField {
  title: string;
  color: string;
  getChanges(color: string): Partial<LayoutSettings>;
}

export function createWidgetColorField(
  background: Background & { type: 'solid' | 'gradient' },
  index: 0 | 1,
): ColorField {
  const { startColor, endColor } = resolveGradient(background);
  return {
    title: getBackgroundColorLabel(background, index),
    color: index === 0 ? startColor : endColor,
    getChanges: color => ({
      widgetBackground: replaceBackgroundColor(background, index, color),
    }),
  };
}

export function createPresetColorFields(preset: IconColors): ColorField[] {
  return [
    {
      title: 'Symbol color',
      color: preset.symbolColor,
      getChanges: symbolColor => ({ customPreset: { ...preset, symbolColor } }),
    },
    {
      title: 'Tile color',
      color: resolveGradient(preset.background).startColor,
      getChanges: color => ({
        customPreset: {
          ...preset,
          background: { ...preset.background, type: 'solid', colors: [color] },
        },
      }),
    },
  ];
}
