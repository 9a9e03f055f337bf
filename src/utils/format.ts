import dayjs from 'dayjs';
import durationPlugin from 'dayjs/plugin/duration';

dayjs.extend(durationPlugin);

/** Shown in place of a value that is not available. */
export const MISSING_VALUE = '–';

export function formatNumber(value: number | null | undefined, decimalPlaces = 0): string {
  if (value === null || value === undefined) return MISSING_VALUE;
  // The round trip through Number turns "-0.0" into "0.0".
  return Number(value.toFixed(decimalPlaces)).toFixed(decimalPlaces);
}

export function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : String(value);
}

/** Unlike `toLocaleString`, it loads no locale data on its first call, which would delay a frame. */
export function groupDigits(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "2000–6000", or one number if all `values` are equal. */
export function formatRange(values: number[]): string {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return min === max ? String(min) : `${min}–${max}`;
}

/** "a, b and c". */
export function formatList(items: string[]): string {
  return [...items.slice(0, -2), items.slice(-2).join(' and ')].join(', ');
}

/** `formatCount(1, 'cell')` is "1 cell"; `formatCount(1200, 'cell')` is "1,200 cells". */
export function formatCount(count: number, singularNoun: string): string {
  return `${groupDigits(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** "7 Jan 2027, 14:32", in the phone's time zone. */
export function formatDateTime(dateTime: string | number): string {
  return dayjs(dateTime).format('D MMM YYYY, HH:mm');
}

/** "today", "yesterday", "7 Jan" or, in another year, "7 Jan 2026". */
export function formatRecentDay(dateTime: string, nowMs: number): string {
  const [date, now] = [dayjs(dateTime), dayjs(nowMs)];
  if (date.isSame(now, 'day')) return 'today';
  if (date.isSame(now.subtract(1, 'day'), 'day')) return 'yesterday';
  return date.format(date.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "today, 14:32" or "7 Jan, 14:32". */
export function formatRecentDate(dateTime: string, nowMs: number): string {
  return `${formatRecentDay(dateTime, nowMs)}, ${dayjs(dateTime).format('HH:mm')}`;
}

/** "4:07" below one hour, otherwise "1:04:07". */
export function formatDuration(durationMs: number): string {
  const duration = dayjs.duration(durationMs);
  return duration.format(duration.asHours() < 1 ? 'm:ss' : 'H:mm:ss');
}

/** "4:07.25": fine enough to distinguish two samples at 20 Hz. */
export function formatPreciseDuration(durationMs: number): string {
  const hundredths = Math.floor((durationMs % 1000) / 10);
  return `${formatDuration(durationMs)}.${String(hundredths).padStart(2, '0')}`;
}
