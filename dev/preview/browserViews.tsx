import { View } from 'react-native';
import type {
  DatePickerProps,
  LinearGradientProps,
} from '../../src/types/services';
import type { ServiceViews } from '../fakes/createFakeServices';

function LinearGradient({
  colors,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
}: LinearGradientProps) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const gradientStyle = {
    flex: 1,
    background: `linear-gradient(${angle}rad, ${colors.join()})`,
  };
  return (
    <View style={style}>
      <div style={gradientStyle} />
    </View>
  );
}

function DatePicker({
  isoDate,
  onChange,
  accessibilityLabel,
  appearance,
}: DatePickerProps) {
  return (
    <input
      type="date"
      className="date-input"
      aria-label={accessibilityLabel}
      max="9999-12-31"
      defaultValue={isoDate}
      style={{ colorScheme: appearance }}
      onChange={event => event.target.value && onChange(event.target.value)}
    />
  );
}

export const BROWSER_VIEWS: ServiceViews = { LinearGradient, DatePicker };
