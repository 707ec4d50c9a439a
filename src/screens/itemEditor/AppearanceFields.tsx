import { useMemo, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { BackgroundFields } from '../../components/forms/BackgroundFields';
import { ColorDot } from '../../components/forms/ColorDot';
import { PresetHeading } from '../../components/forms/PresetHeading';
import { PresetPicker } from '../../components/forms/PresetPicker';
import { GlyphText } from '../../components/tiles/GlyphText';
import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { listItemPresets } from '../../domain/icons/itemPresets';
import {
  copyIconColors,
  getLayoutPreset,
  haveEqualColors,
} from '../../domain/icons/presets';
import type { Item } from '../../domain/items/item';
import { resetIcon, type ItemEdits } from '../../domain/items/itemEdits';
import { isLiveTile } from '../../domain/items/itemKinds';
import { getItemContentKey } from '../../domain/layouts/contentKey';
import type { Layout } from '../../domain/layouts/layout';
import { resolveTile } from '../../domain/widgets/tileContent';
import { useColors } from '../../hooks/ui/useTheme';
import type { Background } from '../../types/icon';
import { AppIconNote } from './AppIconNote';
import { getSymbolColorLabel, type Picker } from './PickerSheets';

interface AppearanceFieldsProps {
  layout: Layout;
  item: Item;
  onEdit(edits: ItemEdits): void;
  onPreviewBackground(background: Background): void;
  onOpenPicker(picker: Picker): void;
}

export function AppearanceFields({
  layout,
  item,
  onEdit,
  onPreviewBackground,
  onOpenPicker,
}: AppearanceFieldsProps): ReactElement {
  const { onSurface } = useColors();
  const tile = resolveTile(item);
  const presets = useMemo(
    () => listItemPresets(item.symbol, layout.customPreset),
    [item.symbol, layout.customPreset],
  );
  const selectedPreset = presets.find(
    preset => tile.appIconTarget === null && haveEqualColors(preset, item),
  );
  const hasDefaultIcon =
    getItemContentKey(item) ===
    getItemContentKey(resetIcon(item, getLayoutPreset(layout)));
  const requestIconReset = useLatestCallback(() =>
    onEdit({ isIconReset: true, symbol: undefined, colors: undefined }),
  );

  function changeBackground(background: Background): void {
    onEdit({ colors: { symbolColor: item.symbolColor, background } });
  }

  return (
    <>
      <PresetHeading
        title="Icon"
        actionLabel="Reset icon"
        isActionDisabled={hasDefaultIcon}
        onAction={requestIconReset}
      />
      <PresetPicker
        isGrid
        presets={presets}
        selectedId={selectedPreset?.id}
        onSelect={preset => onEdit({ colors: copyIconColors(preset) })}
      />
      {tile.appIconTarget !== null && (
        <AppIconNote target={tile.appIconTarget} />
      )}
      {(!isLiveTile(item.kind) || tile.hasBackground) && (
        <RowGroup>
          {!isLiveTile(item.kind) && (
            <Row
              title="Symbol"
              trailing={<GlyphText glyph={tile} side={40} color={onSurface} />}
              hasChevron
              onPress={() => onOpenPicker('symbol')}
            />
          )}
          {tile.hasBackground && (
            <Row
              title={getSymbolColorLabel(item)}
              trailing={<ColorDot color={item.symbolColor} />}
              hasChevron
              onPress={() => onOpenPicker('symbolColor')}
            />
          )}
        </RowGroup>
      )}

      <SectionLabel>Background</SectionLabel>
      <BackgroundFields
        background={item.background}
        types={['solid', 'gradient', 'none']}
        onChange={changeBackground}
        onPreview={onPreviewBackground}
        onPickColor={index =>
          onOpenPicker(index === 0 ? 'startColor' : 'endColor')
        }
      />
      {!tile.hasBackground && (
        <AppText variant="secondary" color="onSurfaceVariant">
          With no background, the icon takes the color of the widget’s labels.
        </AppText>
      )}
    </>
  );
}
