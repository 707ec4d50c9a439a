import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { RADII } from '../../constants/theme';
import { normalizeHexColor } from '../../domain/items/itemInput';
import { useFormValidation } from '../../hooks/useFormValidation';
import type { Size } from '../../types/geometry';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ScrollColumn } from '../ui/ScrollColumn';
import { sharedStyles } from '../ui/sharedStyles';
import { TextField, VERBATIM_INPUT_PROPS } from '../ui/TextField';
import { ColorDot } from './ColorDot';
import { ColorSpectrum } from './ColorSpectrum';
import { SwatchGrid } from './SwatchGrid';

interface ColorPickerSheetProps {
  title: string;
  color: string;
  /** Called for a swatch, at the end of a drag, and for typed text when the sheet closes. */
  onChange(color: string): void;
  onClose(): void;
  /** `color` follows a drag or the typed text, before `onChange` reports it. */
  renderPreview?(size: Size, color: string): ReactNode;
}

export function ColorPickerSheet({
  title,
  color,
  onChange,
  onClose,
  renderPreview,
}: ColorPickerSheetProps): ReactElement {
  const validation = useFormValidation();
  /** The typed or dragged color that `onChange` has not reported yet. */
  const [pendingInput, setPendingInput] = useState<string | null>(null);
  const hexInput = pendingInput ?? color;
  const colorResult = normalizeHexColor(hexInput);
  const displayedColor = colorResult.ok ? colorResult.value : color;

  const applyColor = useLatestCallback((nextColor: string) => {
    setPendingInput(null);
    validation.hideErrors();
    onChange(nextColor);
  });

  /** Incomplete text leaves the color unchanged. */
  function closeSheet(): void {
    if (displayedColor !== color) {
      onChange(displayedColor);
    }
    onClose();
  }

  const submitInput = colorResult.ok ? closeSheet : validation.showErrors;

  return (
    <BottomSheet
      title={title}
      renderPreview={
        renderPreview && (size => renderPreview(size, displayedColor))
      }
      onClose={closeSheet}
    >
      <ScrollColumn>
        <View style={styles.hexRow}>
          <View style={sharedStyles.fill}>
            <TextField
              {...VERBATIM_INPUT_PROPS}
              label="Hex color"
              isLabelHidden
              autoCapitalize="characters"
              value={hexInput}
              error={validation.getError(colorResult)}
              leading={<ColorDot color={displayedColor} diameter={22} />}
              onChangeText={setPendingInput}
              onSubmitEditing={submitInput}
            />
          </View>
          <Button label="Done" onPress={submitInput} style={styles.done} />
        </View>
        <SwatchGrid selectedColor={color} onSelect={applyColor} />
        <ColorSpectrum
          color={displayedColor}
          onPreview={setPendingInput}
          onChange={applyColor}
        />
      </ScrollColumn>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  hexRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  done: { minHeight: 48, borderRadius: RADII.input },
});
