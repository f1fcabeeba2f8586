import {
  formatBytes,
  formatCompactCount,
  formatCount,
  formatDistance,
  formatDuration,
  formatTimeSpan,
} from '../../src/utils/formatQuantity';

it.each([
  [0, '0 reports'],
  [1, '1 report'],
  [1200, '1,200 reports'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'report')).toBe(expected);
});

it.each([
  [999, '999'],
  [1000, '1k'],
  [9999, '9.9k'],
  [48_900, '48k'],
  [999_999, '999k'],
  [1_100_000, '1.1M'],
])('shortens a count of %d to "%s"', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});

it.each([
  [14.6, '15\u00a0m'],
  [404, '400\u00a0m'],
  [996, '1\u00a0km'],
  [2140, '2.1\u00a0km'],
  [198_400, '198\u00a0km'],
])('formats %d metres as "%s"', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

it.each([
  [1, '1 KB'],
  [286_720, '280 KB'],
  [1_468_006, '1.4 MB'],
  [26_214_400, '25 MB'],
])('formats %d bytes as "%s"', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [120, '2:00'],
])('formats a duration of %d seconds as "%s"', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it.each([
  [10, '1 min'],
  [1500, '25 min'],
  [3590, '1 hour'],
  [18_000, '5 hours'],
  [86_000, '1 day'],
  [777_600, '9 days'],
])('formats a time span of %d seconds as "%s"', (spanS, expected) => {
  expect(formatTimeSpan(spanS)).toBe(expected);
});
