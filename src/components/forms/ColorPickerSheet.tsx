import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { createStore } from 'zustand';
import { RADII } from '../../constants/theme';
import { normalizeHexColor } from '../../domain/items/itemInput';
import { useFormValidation } from '../../hooks/ui/useFormValidation';
import type { Size } from '../../types/geometry';
import { Button } from '../ui/Button';
import { BottomSheet } from '../ui/overlays/BottomSheet';
import { ScrollColumn } from '../ui/ScrollColumn';
import { sharedStyles } from '../ui/sharedStyles';
import { StoreConsumer } from '../ui/StoreConsumer';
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
  const [inputStore] = useState(() => createStore<string | null>(() => null));

  /** Incomplete text leaves the color unchanged. */
  function resolveColor(input: string | null): string {
    const colorResult = normalizeHexColor(input ?? color);
    return colorResult.ok ? colorResult.value : color;
  }

  const applyColor = useLatestCallback((nextColor: string) => {
    inputStore.setState(null);
    validation.hideErrors();
    onChange(nextColor);
  });

  function closeSheet(): void {
    const finalColor = resolveColor(inputStore.getState());
    if (finalColor !== color) {
      onChange(finalColor);
    }
    onClose();
  }

  function submitInput(): void {
    if (normalizeHexColor(inputStore.getState() ?? color).ok) {
      closeSheet();
    } else {
      validation.showErrors();
    }
  }

  const renderPendingPreview = (size: Size): ReactElement => (
    <StoreConsumer store={inputStore}>
      {input => renderPreview?.(size, resolveColor(input))}
    </StoreConsumer>
  );
  const renderHexField = (input: string | null): ReactElement => (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      label="Hex color"
      isLabelHidden
      autoCapitalize="characters"
      value={input ?? color}
      error={validation.getError(normalizeHexColor(input ?? color))}
      leading={<ColorDot color={resolveColor(input)} diameter={22} />}
      onChangeText={inputStore.setState}
      onSubmitEditing={submitInput}
    />
  );
  const renderSpectrum = (input: string | null): ReactElement => (
    <ColorSpectrum
      color={resolveColor(input)}
      onPreview={inputStore.setState}
      onChange={applyColor}
    />
  );

  return (
    <BottomSheet
      title={title}
      renderPreview={renderPreview && renderPendingPreview}
      onClose={closeSheet}
    >
      <ScrollColumn>
        <View style={styles.hexRow}>
          <View style={sharedStyles.fill}>
            <StoreConsumer store={inputStore}>{renderHexField}</StoreConsumer>
          </View>
          <Button label="Done" onPress={submitInput} style={styles.done} />
        </View>
        <SwatchGrid selectedColor={color} onSelect={applyColor} />
        <StoreConsumer store={inputStore}>{renderSpectrum}</StoreConsumer>
      </ScrollColumn>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  hexRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  done: { minHeight: 48, borderRadius: RADII.input },
});
