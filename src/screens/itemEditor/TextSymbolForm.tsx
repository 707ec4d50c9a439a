import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tile } from '../../components/tiles/Tile';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { TextField } from '../../components/ui/TextField';
import { normalizeTextSymbol } from '../../domain/icons/symbols';
import type { Item } from '../../domain/items/item';
import { resolveTile } from '../../domain/widgets/tileContent';
import { useFormValidation } from '../../hooks/ui/useFormValidation';
import { getFailureReason } from '../../utils/result';

/** The height of the field and its label. */
const TILE_SIDE = 74;

interface TextSymbolFormProps {
  item: Item;
  input: string;
  onInputChange(input: string): void;
  onSelect(symbol: string): void;
}

export function TextSymbolForm({
  item,
  input,
  onInputChange,
  onSelect,
}: TextSymbolFormProps): ReactElement {
  const validation = useFormValidation();
  const symbolResult = normalizeTextSymbol(input);
  const previewItem = symbolResult.ok
    ? { ...item, symbol: symbolResult.value, usesAppIcon: false }
    : item;

  function submitText(): void {
    if (symbolResult.ok) {
      onSelect(symbolResult.value);
    } else {
      validation.showErrors();
    }
  }

  return (
    <ScrollColumn>
      <View style={styles.row}>
        <Tile tile={resolveTile(previewItem)} side={TILE_SIDE} />
        <View style={sharedStyles.fill}>
          <TextField
            label="Letters or emoji"
            placeholder="Such as W, 42 or 🎧"
            autoCorrect={false}
            autoCapitalize="characters"
            value={input}
            error={
              input === ''
                ? validation.getError(symbolResult)
                : getFailureReason(symbolResult)
            }
            onChangeText={onInputChange}
            onSubmitEditing={submitText}
          />
        </View>
      </View>
      <Button label="Use text" onPress={submitText} />
      <AppText variant="note" color="onSurfaceVariant">
        One or two characters take the symbol color. An emoji keeps its own
        colors.
      </AppText>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
});
