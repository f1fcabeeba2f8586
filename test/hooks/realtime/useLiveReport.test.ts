import { renderHook } from '@testing-library/react-native';
import { queryClient } from '../../../src/api/queryClient';
import { useLiveReport } from '../../../src/hooks/realtime/useLiveReport';
import { reportKeys } from '../../../src/hooks/reports/reportKeys';
import { FakeWebSocket } from '../../fakes/webSocket';
import { setUpRealtime } from '../../support/setUpRealtime';

const QUERY_KEYS = [reportKeys.detail('r1'), reportKeys.updates('r1')];

function renderLiveReport() {
  QUERY_KEYS.forEach(key => queryClient.setQueryData(key, {}));
  return renderHook(() => useLiveReport('r1'));
}

function getInvalidatedKeys() {
  return QUERY_KEYS.filter(key => queryClient.getQueryState(key).isInvalidated);
}

setUpRealtime();

it.each([{ type: 'report_changed', reportId: 'r1' }, { type: 'resync' }])(
  'invalidates the report and its timeline on $type',
  event => {
    renderLiveReport();

    FakeWebSocket.latest.emitEvent(event);

    expect(getInvalidatedKeys()).toEqual(QUERY_KEYS);
  },
);

it('ignores a change to another report', () => {
  renderLiveReport();

  FakeWebSocket.latest.emitEvent({ type: 'report_changed', reportId: 'r2' });

  expect(getInvalidatedKeys()).toEqual([]);
});

it('subscribes only while mounted', () => {
  renderLiveReport().unmount();

  expect(FakeWebSocket.latest.sentMessages.slice(-2)).toMatchObject([
    { reportIds: ['r1'] },
    { reportIds: [] },
  ]);
});

it('marks the report stale on unmount', () => {
  renderLiveReport().unmount();

  expect(getInvalidatedKeys()).toEqual(QUERY_KEYS);
});
