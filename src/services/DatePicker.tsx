import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from 'react-native-paper';
import { COLORS_BY_APPEARANCE } from '../constants/theme';
import { formatDate } from '../domain/items/dateFormat';
import { getIsoDate } from '../domain/widgets/liveTiles';
import type { DatePickerProps } from '../types/services';

/** The picker runs in UTC, so that the stored date is the one picked in every time zone. */
export function DatePicker({
  isoDate,
  onChange,
  accessibilityLabel,
  appearance,
}: DatePickerProps): ReactElement {
  const pickerProps = {
    mode: 'date' as const,
    value: new Date(`${isoDate}T12:00:00Z`),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) =>
      onChange(getIsoDate(date.getTime(), 0)),
  };

  if (Platform.OS === 'android') {
    return (
      <Button
        accessibilityLabel={`${accessibilityLabel}, ${formatDate(isoDate)}`}
        hitSlop={4}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      >
        {formatDate(isoDate)}
      </Button>
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={accessibilityLabel}
      accentColor={COLORS_BY_APPEARANCE[appearance].primary}
      themeVariant={appearance}
    />
  );
}
