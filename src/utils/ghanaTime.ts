import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';

// Ghana time is UTC all year. date-fns formats in the device's time zone, so
// these functions read the UTC fields directly.

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);
const MAX_RELATIVE_DAYS = 30;

/** Counts the midnights in Ghana since `timestamp`: 0 is today. */
export function countCalendarDaysSince(timestamp: string): number {
  return (
    Math.floor(Date.now() / millisecondsInDay) -
    Math.floor(Date.parse(timestamp) / millisecondsInDay)
  );
}

/** "2 Jan". */
export function formatDayAndMonth(timestamp: string): string {
  const date = new Date(timestamp);
  return `${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()]}`;
}

/** "2 Jan", or "2 Jan 2024" outside the current year. */
export function formatCalendarDate(timestamp: string): string {
  const year = new Date(timestamp).getUTCFullYear();
  return year === new Date().getUTCFullYear()
    ? formatDayAndMonth(timestamp)
    : `${formatDayAndMonth(timestamp)} ${year}`;
}

/** "Today", "Yesterday" or the date. */
export function formatDay(timestamp: string): string {
  return (
    ['Today', 'Yesterday'][countCalendarDaysSince(timestamp)] ??
    formatCalendarDate(timestamp)
  );
}

/** "Today, 07:32 GMT" or "2 Jan, 07:32 GMT". */
export function formatTimestamp(timestamp: string): string {
  const time = new Date(timestamp).toISOString().slice(11, 16);
  return `${formatDay(timestamp)}, ${time} GMT`;
}

/** "Just now", "25 min ago", "2 h ago", "Yesterday", "3 days ago" or the date. */
export function formatRelativeTime(timestamp: string): string {
  const elapsedMs = Date.now() - Date.parse(timestamp);
  if (elapsedMs < millisecondsInMinute) {
    return 'Just now';
  }
  if (elapsedMs < millisecondsInHour) {
    return `${Math.floor(elapsedMs / millisecondsInMinute)} min ago`;
  }
  if (elapsedMs < millisecondsInDay) {
    return `${Math.floor(elapsedMs / millisecondsInHour)} h ago`;
  }
  const dayCount = countCalendarDaysSince(timestamp);
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return dayCount <= MAX_RELATIVE_DAYS
    ? `${dayCount} days ago`
    : formatCalendarDate(timestamp);
}
