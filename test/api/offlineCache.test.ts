import { noop } from '@tanstack/react-query';
import { getReport, listReports } from '../../src/api/generated';
import {
  restoreOfflineCache,
  SAVED_QUERY_OPTIONS,
  startOfflineCache,
} from '../../src/api/offlineCache';
import { PAGED_QUERY_OPTIONS } from '../../src/api/paging';
import { queryClient } from '../../src/api/queryClient';
import { connectServices } from '../../src/services/startup';
import { createFakeServices } from '../fakes/services';
import { buildErrorResponse, mockRoute } from '../support/apiServer';
import {
  buildPage,
  buildReportDetail,
  buildReportSummary,
} from '../support/factories';
import { advanceTime, installFakeClock } from '../support/clock';

const OPTIONS = {
  ...SAVED_QUERY_OPTIONS,
  queryKey: ['saved'],
  staleTime: 0,
  retry: false,
};
const report = buildReportDetail();

let stopOfflineCache;

beforeEach(() => {
  installFakeClock();
  connectServices(createFakeServices());
  stopOfflineCache = startOfflineCache();
});

function fetchDetail(response) {
  mockRoute('GET /reports/:id', response);
  return queryClient
    .query({
      ...OPTIONS,
      queryFn: async () => (await getReport({ path: { id: report.id } })).data,
    })
    .catch(noop);
}

function fetchList(page) {
  mockRoute('GET /reports', page);
  return queryClient.infiniteQuery({
    ...OPTIONS,
    ...PAGED_QUERY_OPTIONS,
    pages: 3,
    queryFn: async () => (await listReports()).data,
  });
}

async function readCacheAfterRestart() {
  await advanceTime(600_000);
  stopOfflineCache();
  queryClient.clear();
  await restoreOfflineCache();
  return queryClient.getQueryData(OPTIONS.queryKey);
}

it('saves only the first page of a list', async () => {
  await fetchList(buildPage([buildReportSummary()], 2));

  expect((await readCacheAfterRestart()).pages).toHaveLength(1);
});

it('replaces a saved page with an empty result', async () => {
  await fetchList(buildPage([buildReportSummary()]));

  await fetchList(buildPage([]));

  expect((await readCacheAfterRestart()).pages[0].items).toEqual([]);
});

it('drops a response after 30 days, even if the cache was saved since', async () => {
  await fetchDetail(report);

  queryClient.setQueryData(OPTIONS.queryKey, report, {
    updatedAt: Date.now() - 31 * 24 * 3_600_000,
  });

  expect(await readCacheAfterRestart()).toBeUndefined();
});

it('keeps a report whose refetch failed', async () => {
  await fetchDetail(report);

  await fetchDetail(buildErrorResponse(503, 'service_unavailable'));

  expect(await readCacheAfterRestart()).toEqual(report);
});

it('drops a report that is not found', async () => {
  await fetchDetail(report);

  await fetchDetail(buildErrorResponse(404, 'not_found'));

  expect(await readCacheAfterRestart()).toBeUndefined();
});
