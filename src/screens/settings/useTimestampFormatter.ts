import { formatDateTime } from '../../domain/items/dateFormat';
import { useServices } from '../../hooks/useServices';

/** Returns a function that shows an ISO timestamp as a local date and time. */
export function useTimestampFormatter(): (isoTimestamp: string) => string {
  const { clock, deviceInfo } = useServices();
  return isoTimestamp => {
    const timestamp = Date.parse(isoTimestamp);
    return formatDateTime(
      timestamp,
      clock.getLocalUtcOffsetMinutes(timestamp),
      deviceInfo.is24HourFormat(),
    );
  };
}
