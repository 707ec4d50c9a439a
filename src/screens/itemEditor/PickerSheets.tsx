import type { ReactElement } from 'react';
import { getBackgroundColorLabel } from '../../components/forms/BackgroundFields';
import { CityList } from '../../components/forms/CityList';
import { ColorPickerSheet } from '../../components/forms/ColorPickerSheet';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import {
  replaceBackgroundColor,
  resolveGradient,
} from '../../domain/icons/color';
import { copyIconColors } from '../../domain/icons/presets';
import type { Item } from '../../domain/items/item';
import type { ItemEdits } from '../../domain/items/itemEdits';
import { isLiveTile } from '../../domain/items/itemKinds';
import type { LayoutRecord } from '../../domain/layouts/layout';
import type { Size } from '../../types/geometry';
import type { IconColors } from '../../types/icon';
import { EditedItemPreview } from './EditedItemPreview';
import { SymbolPickerSheet } from './SymbolPickerSheet';

export type Picker =
  | 'symbol'
  | 'city'
  | 'symbolColor'
  | 'startColor'
  | 'endColor';

interface PickerSheetsProps {
  picker: Picker;
  record: LayoutRecord;
  item: Item;
  onEdit(edits: ItemEdits): void;
  onClose(): void;
}

export function getSymbolColorLabel(item: Item): string {
  return isLiveTile(item.kind) ? 'Text color' : 'Symbol color';
}

/** Shows the sheet for `picker`, and maps its choice to an edit of the item. */
export function PickerSheets({
  picker,
  record,
  item,
  onEdit,
  onClose,
}: PickerSheetsProps): ReactElement {
  const { symbolColor, background } = item;

  function applyChoice(edits: ItemEdits): void {
    onEdit(edits);
    onClose();
  }

  function renderColorPicker(
    title: string,
    currentColor: string,
    replaceColor: (color: string) => IconColors,
  ): ReactElement {
    const renderPreview = (bounds: Size, color: string): ReactElement => (
      <EditedItemPreview
        record={record}
        item={
          color === currentColor
            ? item
            : { ...item, ...replaceColor(color), usesAppIcon: false }
        }
        bounds={bounds}
      />
    );
    return (
      <ColorPickerSheet
        title={title}
        color={currentColor}
        renderPreview={renderPreview}
        onChange={color => onEdit({ colors: replaceColor(color) })}
        onClose={onClose}
      />
    );
  }

  switch (picker) {
    case 'symbol':
      return (
        <SymbolPickerSheet
          item={item}
          // The colors on screen stay with a chosen symbol, whatever the target becomes.
          onSelect={symbol =>
            applyChoice({ symbol, colors: copyIconColors(item) })
          }
          onClose={onClose}
        />
      );
    case 'city':
      return (
        <BottomSheet title="City" isFullHeight onClose={onClose}>
          <CityList onSelect={city => applyChoice({ cityId: city.id })} />
        </BottomSheet>
      );
    case 'symbolColor':
      return renderColorPicker(
        getSymbolColorLabel(item),
        symbolColor,
        color => ({ symbolColor: color, background }),
      );
    case 'startColor':
    case 'endColor': {
      const index = picker === 'startColor' ? 0 : 1;
      return renderColorPicker(
        getBackgroundColorLabel(background, index),
        resolveGradient(background)[picker],
        color => ({
          symbolColor,
          background: replaceBackgroundColor(background, index, color),
        }),
      );
    }
  }
}
