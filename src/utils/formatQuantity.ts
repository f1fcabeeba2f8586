const BYTES_PER_KB = 1024;
export const BYTES_PER_MB = 1024 * 1024;

const numberFormat = new Intl.NumberFormat('en-GB', {
  maximumFractionDigits: 1,
});

/** "1,000" or "2.5". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 report" or "1,200 reports". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** At most four characters, rounded down: "999", "1.2k", "48k" or "1.1M". */
export function formatCompactCount(count: number): string {
  if (count < 1000) {
    return String(count);
  }
  const [unit, suffix] = count < 1_000_000 ? [1000, 'k'] : [1_000_000, 'M'];
  const tenths = Math.floor((count * 10) / unit);
  return `${tenths < 100 ? tenths / 10 : Math.floor(tenths / 10)}${suffix}`;
}

/** "15 m", "400 m", "2.1 km" or "198 km", with a no-break space. */
export function formatDistance(distanceM: number): string {
  const stepM = distanceM < 100 ? 1 : 10;
  const roundedM = Math.round(distanceM / stepM) * stepM;
  if (roundedM < 1000) {
    return `${roundedM}\u00a0m`;
  }
  const distanceKm = distanceM / 1000;
  return `${formatNumber(
    distanceKm < 10 ? distanceKm : Math.round(distanceKm),
  )}\u00a0km`;
}

/** "280 KB" or "1.4 MB". */
export function formatBytes(byteCount: number): string {
  return byteCount < BYTES_PER_MB
    ? `${Math.ceil(byteCount / BYTES_PER_KB)} KB`
    : `${formatNumber(byteCount / BYTES_PER_MB)} MB`;
}

/** "0:42" or "2:00", rounded down. */
export function formatDuration(durationS: number): string {
  const minutes = Math.floor(durationS / 60);
  const seconds = Math.floor(durationS % 60);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

/** "25 min", "5 hours" or "9 days", rounded to the nearest. */
export function formatTimeSpan(spanS: number): string {
  const minutes = Math.max(Math.round(spanS / 60), 1);
  if (minutes < 60) {
    return `${minutes} min`;
  }
  const hours = Math.round(minutes / 60);
  return hours < 24
    ? formatCount(hours, 'hour')
    : formatCount(Math.round(minutes / 60 / 24), 'day');
}
