import {
  formatCalendarDate,
  formatTimestamp,
  formatRelativeTime,
} from '../../src/utils/ghanaTime';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-10T09:00:00Z') });
});

it.each([
  ['2027-03-10T08:59:01Z', 'Just now'],
  ['2027-03-10T08:35:00Z', '25 min ago'],
  ['2027-03-10T06:01:00Z', '2 h ago'],
  ['2027-03-09T09:00:00Z', 'Yesterday'],
  ['2027-03-08T23:59:00Z', '2 days ago'],
  ['2027-02-08T09:00:00Z', '30 days ago'],
  ['2027-02-07T09:00:00Z', '7 Feb'],
])('formats %s as the relative time "%s"', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp)).toBe(expected);
});

it('says "Just now" when the device clock is behind the server', () => {
  expect(formatRelativeTime('2027-03-10T09:05:00Z')).toBe('Just now');
});

it.each([
  ['2027-03-10T07:32:00Z', 'Today, 07:32 GMT'],
  ['2027-03-10T01:30:00+02:00', 'Yesterday, 23:30 GMT'],
  ['2027-01-02T00:05:00.123456Z', '2 Jan, 00:05 GMT'],
])('formats %s in Ghana time as "%s"', (timestamp, expected) => {
  expect(formatTimestamp(timestamp)).toBe(expected);
});

it('adds the year to a date outside the current year', () => {
  expect(formatCalendarDate('2026-12-31T23:59:00Z')).toBe('31 Dec 2026');
});
