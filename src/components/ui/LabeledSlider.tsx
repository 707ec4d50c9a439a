import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { sharedStyles } from './sharedStyles';

interface LabeledSliderProps {
  label: string;
  unit: string;
  range: { min: number; max: number };
  value: number;
  onChange(value: number): void;
  /** Called once, when the finger lifts. */
  onComplete?(value: number): void;
}

export function LabeledSlider({
  label,
  unit,
  range,
  value,
  onChange,
  onComplete,
}: LabeledSliderProps): ReactElement {
  const colors = useColors();
  // iOS applies a new `value` even during a drag, so a late render would pull the thumb back.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);

  function changeValue(nextValue: number): void {
    setDragStartValue(dragStartValue ?? value);
    onChange(Math.round(nextValue));
  }

  function completeDrag(finalValue: number): void {
    setDragStartValue(null);
    onComplete?.(Math.round(finalValue));
  }

  return (
    <View>
      <View aria-hidden style={sharedStyles.row}>
        <AppText style={sharedStyles.fill}>{label}</AppText>
        <AppText color="onSurfaceVariant" style={sharedStyles.tabularDigits}>
          {value}
          {unit}
        </AppText>
      </View>
      <Slider
        accessibilityLabel={label}
        minimumValue={range.min}
        maximumValue={range.max}
        step={1}
        value={dragStartValue ?? value}
        tapToSeek
        onValueChange={changeValue}
        onSlidingComplete={completeDrag}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineStrong}
        thumbTintColor={colors.sliderThumb}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, marginTop: -4, marginBottom: -10 },
});
