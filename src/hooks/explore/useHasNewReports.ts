import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { listReports } from '../../api/generated';
import { useNewReportsSignal } from '../realtime/useNewReportsSignal';
import { useExploreParams } from './useExploreParams';

const MIN_CHECK_INTERVAL_MS = 30_000;

/**
 * The server announces reports from anywhere in Ghana. This checks that one of
 * them matches the filters and is newer than `listedAt`, the list's snapshot.
 */
export function useHasNewReports(listedAt: string | undefined): boolean {
  const { params } = useExploreParams();
  const isFocused = useIsFocused();
  const announcedAt = useNewReportsSignal();
  const { data: newestAt, refetch } = useQuery({
    queryKey: ['newestReportTime', params],
    queryFn: async ({ signal }) => {
      const { data } = await listReports({ query: params, signal });
      return data.items.length > 0 ? Date.parse(data.items[0].createdAt) : 0;
    },
    enabled: false,
  });
  const hasNewReports = Boolean(
    listedAt && newestAt && newestAt > Date.parse(listedAt),
  );

  const fetchNewestTime = useThrottledCallback(refetch, MIN_CHECK_INTERVAL_MS);
  const handleAnnouncement = useEffectEvent(() => {
    if (params.sort === 'newest' && !hasNewReports) {
      fetchNewestTime();
    }
  });
  useEffect(() => {
    if (announcedAt > 0 && isFocused) {
      handleAnnouncement();
    }
  }, [announcedAt, isFocused]);

  return hasNewReports;
}
