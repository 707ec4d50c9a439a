import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatClockTime, getIsoDate } from '../widgets/liveTiles';

/** Returns, for example, "Jan 12, 2027". */
export function formatDate(isoDate: string): string {
  return format(parseISO(isoDate), 'PP');
}

export function formatDateTime(
  timestamp: number,
  utcOffsetMinutes: number,
  is24HourFormat: boolean,
): string {
  const date = formatDate(getIsoDate(timestamp, utcOffsetMinutes));
  return `${date} at ${formatClockTime(
    { timestamp, is24HourFormat },
    utcOffsetMinutes,
  )}`;
}
