import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormSheet } from '../../components/ui/overlays/FormSheet';
import {
  SegmentedControl,
  type Segment,
} from '../../components/ui/SegmentedControl';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { parseSymbol } from '../../domain/icons/symbols';
import type { Item } from '../../domain/items/item';
import { SymbolList } from './SymbolList';
import { TextSymbolForm } from './TextSymbolForm';

type Tab = 'symbols' | 'logos' | 'text';

const TABS: Segment<Tab>[] = [
  { value: 'symbols', label: 'Symbols' },
  { value: 'logos', label: 'Logos' },
  { value: 'text', label: 'Text' },
];

interface SymbolPickerSheetProps {
  item: Item;
  onSelect(symbol: string): void;
  onClose(): void;
}

export function SymbolPickerSheet({
  item,
  onSelect,
  onClose,
}: SymbolPickerSheetProps): ReactElement {
  const currentSymbol = parseSymbol(item.symbol);
  const currentText = currentSymbol.type === 'text' ? currentSymbol.text : '';
  // An initial is usually a default that the user came to replace, so it does not open Text.
  const [tab, setTab] = useState<Tab>(
    currentSymbol.type === 'logo' ? 'logos' : 'symbols',
  );
  const [textInput, setTextInput] = useState(currentText);

  return (
    <FormSheet
      title="Symbol"
      isFullHeight
      hasUnsavedInput={textInput !== currentText && textInput.trim() !== ''}
      onClose={onClose}
    >
      {() => (
        <>
          <View style={[sharedStyles.column, styles.tabs]}>
            <SegmentedControl<Tab>
              label="Kind of symbol"
              segments={TABS}
              value={tab}
              onChange={setTab}
            />
          </View>
          {tab === 'text' ? (
            <TextSymbolForm
              item={item}
              input={textInput}
              onInputChange={setTextInput}
              onSelect={onSelect}
            />
          ) : (
            <SymbolList
              key={tab}
              source={tab}
              selectedSymbol={item.symbol}
              onSelect={onSelect}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingBottom: 12 },
});
