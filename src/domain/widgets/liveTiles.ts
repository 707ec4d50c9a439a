import { getISOWeek } from 'date-fns/getISOWeek';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { isLiveTile } from '../items/itemKinds';
import type { TileContent } from './snapshotFormat';

// date-fns's format would load its locale and formatters before the first tile can be drawn.
const WEEKDAY_NAMES = 'SUN MON TUE WED THU FRI SAT'.split(' ');
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

export interface TimeContext {
  timestamp: number;
  localUtcOffsetMinutes: number;
  is24HourFormat: boolean;
}

/** The three lines inside a live tile's icon, and the label below it. An unused line is empty. */
export interface LiveTileContent {
  header: string;
  value: string;
  caption: string;
  label: string;
}

/** Returns a Date whose UTC fields hold the wall time at `utcOffsetMinutes`. */
function getWallTime(timestamp: number, utcOffsetMinutes: number): Date {
  return new Date(timestamp + utcOffsetMinutes * MINUTE_MS);
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function getIsoDate(
  timestamp: number,
  utcOffsetMinutes: number,
): string {
  return getWallTime(timestamp, utcOffsetMinutes).toISOString().slice(0, 10);
}

export function getIsoWeekNumber(isoDate: string): number {
  return getISOWeek(parseISO(isoDate));
}

/** Subtracts calendar dates, because a day across a daylight saving change is not 24 hours. */
export function getCountdownDayCount(
  targetDate: string,
  timestamp: number,
  utcOffsetMinutes: number,
): number {
  const currentDate = getIsoDate(timestamp, utcOffsetMinutes);
  return (Date.parse(targetDate) - Date.parse(currentDate)) / DAY_MS;
}

export function formatOffsetFromLocalTime(offsetMinutes: number): string {
  if (offsetMinutes === 0) {
    return '±0 h';
  }
  const sign = offsetMinutes > 0 ? '+' : '−';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `${sign}${hours}${
    minutes === 0 ? '' : `:${padToTwoDigits(minutes)}`
  } h`;
}

export function formatClockTime(
  time: Pick<TimeContext, 'timestamp' | 'is24HourFormat'>,
  utcOffsetMinutes: number,
): string {
  const wallTime = getWallTime(time.timestamp, utcOffsetMinutes);
  const hours = wallTime.getUTCHours();
  const minutes = padToTwoDigits(wallTime.getUTCMinutes());
  return time.is24HourFormat
    ? `${padToTwoDigits(hours)}:${minutes}`
    : `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

function getDateContent(title: string, time: TimeContext): LiveTileContent {
  const isoDate = getIsoDate(time.timestamp, time.localUtcOffsetMinutes);
  const date = parseISO(isoDate);
  return {
    header: WEEKDAY_NAMES[date.getDay()]!,
    value: String(date.getDate()),
    caption: `Week ${getIsoWeekNumber(isoDate)}`,
    label: title || MONTH_NAMES[date.getMonth()]!,
  };
}

function getClockContent(
  title: string,
  time: TimeContext,
  zoneUtcOffsetMinutes: number,
): LiveTileContent {
  return {
    header: '',
    value: formatClockTime(time, zoneUtcOffsetMinutes),
    caption: formatOffsetFromLocalTime(
      zoneUtcOffsetMinutes - time.localUtcOffsetMinutes,
    ),
    label: title,
  };
}

function getCountdownContent(
  title: string,
  time: TimeContext,
  countdownDate: string,
): LiveTileContent {
  const dayCount = getCountdownDayCount(
    countdownDate,
    time.timestamp,
    time.localUtcOffsetMinutes,
  );
  if (dayCount === 0) {
    return { header: '', value: 'Today', caption: '', label: title };
  }
  const unit = Math.abs(dayCount) === 1 ? 'day' : 'days';
  const caption = dayCount > 0 ? unit : `${unit} ago`;
  return {
    header: '',
    value: String(Math.abs(dayCount)),
    caption,
    label: title,
  };
}

/**
 * Returns null for a tile that shows its glyph: a launch tile, or a clock with an unknown zone.
 * Swift and Kotlin implement the same function; fixtures/live-tiles.json tests all three.
 */
export function getLiveTileContent(
  tile: Pick<TileContent, 'kind' | 'title' | 'countdownDate'>,
  time: TimeContext,
  zoneUtcOffsetMinutes: number | null,
): LiveTileContent | null {
  const { kind, title, countdownDate } = tile;
  if (!isLiveTile(kind)) {
    return null;
  }
  switch (kind) {
    case 'dateTile':
      return getDateContent(title, time);
    case 'clockTile':
      return zoneUtcOffsetMinutes === null
        ? null
        : getClockContent(title, time, zoneUtcOffsetMinutes);
    case 'countdownTile':
      return countdownDate === null
        ? null
        : getCountdownContent(title, time, countdownDate);
  }
}
