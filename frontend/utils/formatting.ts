import { differenceInHours } from 'date-fns/differenceInHours';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';

import { MINUTE_MS } from '../constants/timing';
import { getCodeSuffix } from './ticketCodes';

/** An ISO 8601 timestamp, or milliseconds since the Unix epoch. */
type Time = string | number;

const HOURS_PER_DAY = 24;
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;

const countFormat = new Intl.NumberFormat();

export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** Returns, for example, "1 scan" or "1,204 scans". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

export function formatCodeSuffix(code: string): string {
  return `…${getCodeSuffix(code)}`;
}

/** Rounds down, so that 100 means complete. */
export function calculatePercent(value: number, total: number): number {
  return total > 0 ? Math.min(100, Math.floor((100 * value) / total)) : 0;
}

// The date functions keep no formatter, because the device's time zone can change while the app runs.
export function formatTime(time: Time): string {
  return new Date(time).toLocaleTimeString(undefined, TIME_OPTIONS);
}

export function formatTimeWithSeconds(time: Time): string {
  return new Date(time).toLocaleTimeString(undefined, { ...TIME_OPTIONS, second: '2-digit' });
}

export function formatDay(time: Time): string {
  return new Date(time).toLocaleDateString(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'long',
  });
}

/** Returns the time alone on the day of `nowMs`, and with its date on any other day. */
export function formatRecentTime(time: Time, nowMs: number): string {
  if (isSameDay(time, nowMs)) return formatTime(time);
  const date = new Date(time).toLocaleDateString(undefined, { day: 'numeric', month: 'short' });
  return `${date}, ${formatTime(time)}`;
}

/** A range shorter than a day names one date, even across midnight. A longer one takes two lines. */
export function formatTimeRange(start: Time, end: Time): string {
  const startText = `${formatDay(start)} · ${formatTime(start)}`;
  return differenceInHours(end, start) < HOURS_PER_DAY
    ? `${startText} to ${formatTime(end)}`
    : `${startText}\nto ${formatDay(end)} · ${formatTime(end)}`;
}

/** Returns, for example, "12 minutes". The sign of `durationMs` is ignored. */
export function formatDuration(durationMs: number): string {
  return formatDistanceStrict(durationMs, 0);
}

/** A `time` after `nowMs`, which another device's fast clock can produce, is "just now". */
export function formatAge(time: Time, nowMs: number): string {
  const ageMs = nowMs - new Date(time).getTime();
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}

/** Returns, for example, "A, B and C", or "A, B, C and 2 more" past `maxCount` names. */
export function formatNames(names: string[], conjunction: 'and' | 'or', maxCount = 3): string {
  const items =
    names.length > maxCount
      ? [...names.slice(0, maxCount), `${names.length - maxCount} more`]
      : names;
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}
