import { useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { BackgroundFields } from '../../components/forms/BackgroundFields';
import { SectionLabel } from '../../components/ui/SectionLabel';
import {
  INITIAL_CUSTOM_BACKGROUND,
  type BackgroundSwatch,
} from '../../constants/widgetBackgrounds';
import type { LayoutSettings } from '../../domain/layouts/layout';
import { useServices } from '../../hooks/useServices';
import type { Background, WidgetBackground } from '../../types/icon';
import { BackgroundPicker, findSwatch } from './BackgroundPicker';
import { createWidgetColorField, type ColorField } from './colorFields';

const FILL_TYPES = ['solid', 'gradient'] as const;

function getChanges(background: Background): Partial<LayoutSettings> {
  const type = background.type === 'gradient' ? 'gradient' : 'solid';
  return { widgetBackground: { ...background, type } };
}

interface BackgroundSectionProps {
  background: WidgetBackground;
  onPreview(changes: Partial<LayoutSettings>): void;
  onSave(changes: Partial<LayoutSettings>): void;
  onPickColor(field: ColorField): void;
}

export function BackgroundSection({
  background,
  onPreview,
  onSave,
  onPickColor,
}: BackgroundSectionProps): ReactElement {
  const { platform } = useServices().deviceInfo;
  /** Custom starts from the current colors, which can still equal a swatch. */
  const [isCustomChosen, setCustomChosen] = useState(false);
  const swatch = isCustomChosen ? undefined : findSwatch(background, platform);

  const selectSwatch = useLatestCallback(
    (nextSwatch: BackgroundSwatch | undefined) => {
      const customBackground =
        'colors' in background ? background : INITIAL_CUSTOM_BACKGROUND;
      setCustomChosen(nextSwatch === undefined);
      onSave({ widgetBackground: nextSwatch?.background ?? customBackground });
    },
  );

  return (
    <>
      <SectionLabel>{`Widget background · ${
        swatch?.name ?? 'Custom'
      }`}</SectionLabel>
      <BackgroundPicker selectedSwatch={swatch} onSelect={selectSwatch} />
      {swatch === undefined && 'colors' in background && (
        <BackgroundFields
          background={background}
          types={FILL_TYPES}
          onPreview={next => onPreview(getChanges(next))}
          onChange={next => onSave(getChanges(next))}
          onPickColor={index =>
            onPickColor(createWidgetColorField(background, index))
          }
        />
      )}
    </>
  );
}
