import { InfiniteQueryObserver } from '@tanstack/react-query';
import { PAGED_QUERY_OPTIONS } from '../../../src/api/paging';
import { queryClient } from '../../../src/api/queryClient';
import {
  cacheReaction,
  reconcileLists,
} from '../../../src/hooks/activity/reportCache';
import { notificationKeys } from '../../../src/hooks/notifications/notificationKeys';
import { reportKeys } from '../../../src/hooks/reports/reportKeys';
import { statisticsKeys } from '../../../src/hooks/statistics/statisticsKeys';
import { buildPage, buildReportDetail } from '../../support/factories';

const report = buildReportDetail({ confirmCount: 1 });

/** Loads a list that holds `report`, and observes it as a mounted screen does. */
async function observeList(queryKey) {
  const queryFn = jest.fn(async () => buildPage([report]));
  const observer = new InfiniteQueryObserver(queryClient, {
    ...PAGED_QUERY_OPTIONS,
    queryKey,
    queryFn,
    staleTime: Infinity,
  });
  await observer.refetch();
  observer.subscribe(() => {});
  queryFn.mockClear();
  return { observer, queryFn };
}

beforeEach(() => {
  queryClient.setQueryData(reportKeys.detail(report.id), report);
});

it('updates a confirmed report’s row without refetching the list', async () => {
  const { observer, queryFn } = await observeList(reportKeys.list({}));

  await cacheReaction({ ...report, confirmCount: 2 });

  expect(observer.getCurrentResult().data.pages[0].items).toMatchObject([
    { confirmCount: 2 },
  ]);
  expect(queryFn).not.toHaveBeenCalled();
});

it('refetches lists when a confirmation changes the status', async () => {
  const { queryFn } = await observeList(reportKeys.list({}));

  await cacheReaction({ ...report, status: 'acknowledged_by_community' });

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('refetches the Following list after a follow', async () => {
  const { queryFn } = await observeList(reportKeys.following());

  await cacheReaction({ ...report, isFollowing: true });

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('removes a report that is not found from a list that is not shown', async () => {
  const queryKey = reportKeys.list({ sort: 'nearest' });
  await queryClient.infiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey,
    queryFn: () => buildPage([report]),
  });

  reconcileLists(report.id, null);

  expect(queryClient.getQueryData(queryKey).pages[0].items).toEqual([]);
});

it.each([
  ['mostConfirmed', statisticsKeys.area({ days: 7 })],
  ['pins', reportKeys.map({ zoom: 13 })],
])('removes a report that is not found from cached %s', (field, queryKey) => {
  queryClient.setQueryData(queryKey, { [field]: [report] });

  reconcileLists(report.id, null);

  expect(queryClient.getQueryData(queryKey)[field]).toEqual([]);
});

it('refetches notifications when an author hides their name', async () => {
  const { queryFn } = await observeList(notificationKeys.list);

  reconcileLists(report.id, { ...report, anonymous: true });

  expect(queryFn).toHaveBeenCalledTimes(1);
});
