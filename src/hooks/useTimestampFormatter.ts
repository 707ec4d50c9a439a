import { formatDateTime } from '../domain/items/dateFormat';
import { useServices } from './useServices';

/** A line never breaks before AM or PM. */
const DAY_PERIOD_SPACE = / (?=[AP]M$)/;

/** Returns a function that shows an ISO or a Unix timestamp as a local date and time. */
export function useTimestampFormatter(): (time: string | number) => string {
  const { clock, deviceInfo } = useServices();
  return time => {
    const timestamp = new Date(time).getTime();
    return formatDateTime(
      timestamp,
      clock.getLocalUtcOffsetMinutes(timestamp),
      deviceInfo.is24HourFormat(),
    ).replace(DAY_PERIOD_SPACE, '\u00A0');
  };
}
