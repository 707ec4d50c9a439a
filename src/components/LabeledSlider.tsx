import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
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
        value={value}
        tapToSeek
        onValueChange={next => onChange(Math.round(next))}
        onSlidingComplete={next => onComplete?.(Math.round(next))}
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
