import { act, renderHook } from '@testing-library/react-native';
import { useNewReportsSignal } from '../../../src/hooks/realtime/useNewReportsSignal';
import { FakeWebSocket } from '../../fakes/webSocket';
import { setUpRealtime } from '../../support/setUpRealtime';

const NOW_MS = 1_800_000_000_000;

setUpRealtime();

it.each([
  ['reports_created', NOW_MS],
  ['resync', 0],
])('after %s, returns %d', (type, expected) => {
  jest.useFakeTimers({ now: NOW_MS });
  const { result } = renderHook(useNewReportsSignal);

  act(() => FakeWebSocket.latest.emitEvent({ type }));

  expect(result.current).toBe(expected);
});
