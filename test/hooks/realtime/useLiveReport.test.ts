import { randomUUID } from 'node:crypto';
import { renderHook } from '@testing-library/react-native';
import { queryClient } from '../../../src/api/queryClient';
import { useLiveReport } from '../../../src/hooks/realtime/useLiveReport';
import { reportKeys } from '../../../src/hooks/reports/reportKeys';
import { FakeWebSocket } from '../../fakes/webSocket';
import { setUpRealtime } from '../../support/setUpRealtime';

const REPORT_ID = randomUUID();
const QUERY_KEYS = [
  reportKeys.detail(REPORT_ID),
  reportKeys.updates(REPORT_ID),
];

function renderLiveReport() {
  QUERY_KEYS.forEach(key => queryClient.setQueryData(key, {}));
  return renderHook(() => useLiveReport(REPORT_ID));
}

function getInvalidatedKeys() {
  return QUERY_KEYS.filter(key => queryClient.getQueryState(key).isInvalidated);
}

setUpRealtime();

it.each([{ type: 'report_changed', reportId: REPORT_ID }, { type: 'resync' }])(
  'invalidates the report and its timeline on $type',
  event => {
    renderLiveReport();

    FakeWebSocket.latest.emitEvent(event);

    expect(getInvalidatedKeys()).toEqual(QUERY_KEYS);
  },
);

it('ignores a change to another report', () => {
  renderLiveReport();

  FakeWebSocket.latest.emitEvent({
    type: 'report_changed',
    reportId: randomUUID(),
  });

  expect(getInvalidatedKeys()).toEqual([]);
});

it('subscribes only while mounted', () => {
  renderLiveReport().unmount();

  expect(FakeWebSocket.latest.sentMessages.slice(-2)).toMatchObject([
    { reportIds: [REPORT_ID] },
    { reportIds: [] },
  ]);
});

it('does not subscribe to a malformed id', () => {
  renderHook(() => useLiveReport('4821'));

  expect(FakeWebSocket.latest.sentMessages).not.toContainEqual(
    expect.objectContaining({ reportIds: ['4821'] }),
  );
});

it('marks the report stale on unmount', () => {
  renderLiveReport().unmount();

  expect(getInvalidatedKeys()).toEqual(QUERY_KEYS);
});
