import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useColors } from '../../hooks/ui/useTheme';
import { AppText } from './AppText';
import { sharedStyles } from './sharedStyles';

interface Drag {
  startValue: number;
  value: number;
}

interface LabeledSliderProps {
  label: string;
  unit: string;
  range: { min: number; max: number };
  value: number;
  onChange?(value: number): void;
  /** Called when the finger lifts, and after each change by a screen reader. The thumb then shows `value`. */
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
  // iOS reports a touch and its pan as two overlapping drags.
  const dragCountRef = useRef(0);
  // iOS applies a new `value` even during a pan, so the native slider keeps `startValue`.
  const [drag, setDrag] = useState<Drag | null>(null);
  const [completedValue, setCompletedValue] = useState<number | null>(null);
  const [resetCount, setResetCount] = useState(0);

  // A refused change leaves `value` as it was, so only a new native slider moves the thumb back.
  if (completedValue !== null) {
    setCompletedValue(null);
    if (completedValue !== value) {
      setResetCount(resetCount + 1);
    }
  }

  function completeChange(finalValue: number): void {
    setDrag(null);
    setCompletedValue(finalValue);
    onComplete?.(finalValue);
  }

  function changeValue(sliderValue: number): void {
    const nextValue = Math.round(sliderValue);
    onChange?.(nextValue);
    if (dragCountRef.current > 0) {
      setDrag({ startValue: drag?.startValue ?? value, value: nextValue });
    } else {
      completeChange(nextValue);
    }
  }

  function completeDrag(sliderValue: number): void {
    dragCountRef.current = Math.max(0, dragCountRef.current - 1);
    completeChange(Math.round(sliderValue));
  }

  return (
    <View>
      <View aria-hidden style={sharedStyles.row}>
        <AppText style={sharedStyles.fill}>{label}</AppText>
        <AppText color="onSurfaceVariant" style={sharedStyles.tabularDigits}>
          {drag?.value ?? value}
          {unit}
        </AppText>
      </View>
      <Slider
        key={resetCount}
        accessibilityLabel={label}
        minimumValue={range.min}
        maximumValue={range.max}
        step={1}
        value={drag?.startValue ?? value}
        tapToSeek
        onValueChange={changeValue}
        onSlidingStart={() => dragCountRef.current++}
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
