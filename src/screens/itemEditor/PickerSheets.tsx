import type { ReactElement } from 'react';
import { getBackgroundColorLabel } from '../../components/forms/BackgroundFields';
import { CityList } from '../../components/forms/CityList';
import { ColorPickerSheet } from '../../components/forms/ColorPickerSheet';
import { BottomSheet } from '../../components/ui/BottomSheet';
import {
  replaceBackgroundColor,
  resolveGradient,
} from '../../domain/icons/color';
import { findCity } from '../../domain/items/cities';
import { deriveTitle } from '../../domain/items/defaultTitle';
import type { Item } from '../../domain/items/item';
import { isLiveTile } from '../../domain/items/itemKinds';
import type { City } from '../../types/catalog';
import { SymbolPickerSheet } from './SymbolPickerSheet';

export type Picker =
  | 'symbol'
  | 'city'
  | 'symbolColor'
  | 'startColor'
  | 'endColor';

interface PickerSheetsProps {
  picker: Picker;
  draft: Item;
  onChange(changes: Partial<Item>): void;
  onClose(): void;
}

/** Shows the sheet for `picker`, and maps its choice to a change of the draft. */
export function PickerSheets({
  picker,
  draft,
  onChange,
  onClose,
}: PickerSheetsProps): ReactElement {
  const { background } = draft;

  function applyChoice(changes: Partial<Item>): void {
    onChange(changes);
    onClose();
  }

  function chooseCity(city: City): void {
    const previousName = findCity(draft.cityId ?? '')?.name ?? '';
    const hasOwnTitle = draft.title !== deriveTitle(previousName);
    applyChoice({
      cityId: city.id,
      title: hasOwnTitle ? draft.title : deriveTitle(city.name),
    });
  }

  switch (picker) {
    case 'symbol':
      return (
        <SymbolPickerSheet
          selectedSymbol={draft.symbol}
          onSelect={symbol => applyChoice({ symbol })}
          onClose={onClose}
        />
      );
    case 'city':
      return (
        <BottomSheet title="City" isFullHeight onClose={onClose}>
          <CityList onSelect={chooseCity} />
        </BottomSheet>
      );
    case 'symbolColor':
      return (
        <ColorPickerSheet
          title={isLiveTile(draft.kind) ? 'Text color' : 'Symbol color'}
          color={draft.symbolColor}
          onChange={symbolColor => onChange({ symbolColor })}
          onClose={onClose}
        />
      );
    case 'startColor':
    case 'endColor': {
      const index = picker === 'startColor' ? 0 : 1;
      return (
        <ColorPickerSheet
          title={getBackgroundColorLabel(background, index)}
          color={resolveGradient(background)[picker]}
          onChange={color =>
            onChange({
              background: replaceBackgroundColor(background, index, color),
            })
          }
          onClose={onClose}
        />
      );
    }
  }
}
