export const reportKeys = {
  all: ['reports'] as const,
  /** The prefix of every query that returns several reports. */
  collections: ['reports', 'collections'] as const,
  list: (query: object) => [...reportKeys.collections, 'list', query] as const,
  map: (query: object) => [...reportKeys.collections, 'map', query] as const,
  mine: () => [...reportKeys.collections, 'mine'] as const,
  following: () => [...reportKeys.collections, 'following'] as const,
  /** The prefix of one report's detail and timeline. */
  report: (reportId: string) => [...reportKeys.all, reportId] as const,
  detail: (reportId: string) =>
    [...reportKeys.report(reportId), 'detail'] as const,
  updates: (reportId: string) =>
    [...reportKeys.report(reportId), 'updates'] as const,
};
