import { reportKeys } from '../reports/reportKeys';

export const statisticsKeys = {
  /** Statistics list reports, so whatever changes a list changes them too. */
  all: [...reportKeys.collections, 'statistics'] as const,
  area: (params: object) => [...statisticsKeys.all, params] as const,
};
