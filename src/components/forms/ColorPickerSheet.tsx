import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, {
  HueSlider,
  Panel1,
  type ColorPickerRef,
} from 'reanimated-color-picker';
import { SWATCHES } from '../../constants/swatches';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { normalizeHexColor } from '../../domain/items/itemInput';
import { useFormValidation } from '../../hooks/useFormValidation';
import { useColors } from '../../hooks/useTheme';
import { useIsCompactHeight, useViewport } from '../../hooks/useViewport';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ScrollColumn } from '../ui/ScrollColumn';
import { sharedStyles } from '../ui/sharedStyles';
import { SpringPressable } from '../ui/SpringPressable';
import { TextField, VERBATIM_INPUT_PROPS } from '../ui/TextField';
import { ColorDot } from './ColorDot';

/** Leaves the item's preview in view above the sheet. */
const MAX_HEIGHT_RATIO = 0.68;

interface ColorPickerSheetProps {
  title: string;
  color: string;
  onChange(color: string): void;
  onClose(): void;
}

export function ColorPickerSheet({
  title,
  color,
  onChange,
  onClose,
}: ColorPickerSheetProps): ReactElement {
  const colors = useColors();
  const viewport = useViewport();
  const isCompact = useIsCompactHeight();
  const validation = useFormValidation();
  const spectrumRef = useRef<ColorPickerRef>(null);
  const [initialColor] = useState(color);
  const [hexInput, setHexInput] = useState(color);
  const typedColor = normalizeHexColor(hexInput);

  /** Takes text from any of the three controls, and applies it once it is a valid color. */
  function applyInput(input: string, movesSpectrum: boolean): void {
    const result = normalizeHexColor(input);
    setHexInput(input);
    if (result.ok) {
      onChange(result.value);
      if (movesSpectrum) {
        spectrumRef.current?.setColor(result.value, 0);
      }
    }
  }

  function finishPicking(): void {
    if (typedColor.ok) {
      onClose();
    } else {
      validation.showErrors();
    }
  }

  return (
    <BottomSheet
      title={title}
      hasScrim={false}
      maxHeight={isCompact ? undefined : viewport.height * MAX_HEIGHT_RATIO}
      onClose={onClose}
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
              error={validation.getError(typedColor)}
              leading={<ColorDot color={color} diameter={22} />}
              onChangeText={input => applyInput(input, true)}
              onSubmitEditing={finishPicking}
            />
          </View>
          <Button label="Done" onPress={finishPicking} style={styles.done} />
        </View>
        <View role="radiogroup" aria-label="Swatches" style={styles.swatches}>
          {SWATCHES.map(swatch => (
            <SpringPressable
              key={swatch.color}
              role="radio"
              aria-label={swatch.name}
              aria-checked={swatch.color === color}
              onPress={() => applyInput(swatch.color, true)}
              style={styles.swatch}
            >
              <View
                style={[
                  styles.ring,
                  swatch.color === color && { borderColor: colors.primary },
                ]}
              >
                <ColorDot color={swatch.color} diameter={34} />
              </View>
            </SpringPressable>
          ))}
        </View>
        <ColorPicker
          ref={spectrumRef}
          value={initialColor}
          thumbSize={26}
          sliderThickness={MIN_TOUCH_SIZE}
          boundedThumb
          onChangeJS={({ hex }) =>
            applyInput(hex.slice(0, 7).toUpperCase(), false)
          }
          style={sharedStyles.stack}
        >
          <Panel1
            accessibilityLabel="Saturation and brightness"
            style={styles.panel}
          />
          <HueSlider accessibilityLabel="Hue" style={styles.hue} />
        </ColorPicker>
      </ScrollColumn>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  hexRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  done: { minHeight: 48, borderRadius: RADII.input },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  swatch: { alignItems: 'center', width: '14.28%', minWidth: MIN_TOUCH_SIZE },
  ring: {
    padding: 3,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  panel: { height: 150, borderRadius: RADII.input },
  hue: { borderRadius: RADII.input },
});
