import { act, renderHook } from '@testing-library/react-native';
import { useRelativeTime } from '../../src/hooks/useRelativeTime';

it('follows the clock without a change of props', () => {
  const timestamp = '2027-03-10T09:00:00Z';
  jest.useFakeTimers({ now: new Date(timestamp) });
  const { result } = renderHook(() => useRelativeTime(timestamp));

  act(() => jest.advanceTimersByTime(5 * 60_000));

  expect(result.current).toBe('5 min ago');
});
