import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getReportMap, type ReportPin } from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { CATEGORY_METADATA } from '../../config/categories';
import { STATUS_METADATA } from '../../config/statuses';
import type { MapCluster, MapPin, MapViewport } from '../../services/mapTypes';
import { useExploreStore } from '../../stores/exploreStore';
import { formatBbox } from '../../utils/bbox';
import { formatCompactCount, formatCount } from '../../utils/formatQuantity';
import { CITY_ZOOM } from '../../utils/geo';
import {
  mergeOverlappingMarkers,
  type MergedCluster,
} from '../../utils/mergeMarkers';
import { markListsStale } from '../activity/reportCache';
import { useIsOffline } from '../device/useIsOffline';
import { reportKeys } from '../reports/reportKeys';
import { useOnNewReports } from './useOnNewReports';

export type ClusterMarker = MapCluster & MergedCluster;

function buildPinMarker({ id, lat, lng, category, status }: ReportPin): MapPin {
  const accessibilityLabel = `${CATEGORY_METADATA[category].label}, ${STATUS_METADATA[status].label}`;
  return { id, lat, lng, category, status, accessibilityLabel };
}

function buildClusterMarker(cluster: MergedCluster): ClusterMarker {
  return {
    ...cluster,
    id: formatBbox(cluster.memberBounds[0]),
    label: formatCompactCount(cluster.reportCount),
    accessibilityLabel: formatCount(cluster.reportCount, 'report'),
  };
}

/** Until the server has answered, `savedReports` are the markers. */
export function useMapMarkers(
  viewport: MapViewport | undefined,
  savedReports: ReportPin[] | undefined,
) {
  const filters = useExploreStore(state => state.filters);
  const isOffline = useIsOffline();
  const zoom = Math.round(viewport?.zoom ?? CITY_ZOOM);
  const params = viewport && {
    ...filters,
    bbox: formatBbox(viewport.bounds),
    zoom,
  };
  const queryKey = reportKeys.map(params ?? {});
  const query = useQuery({
    queryKey,
    // Reading `signal` makes React Query cancel the request when the key changes.
    queryFn: params
      ? async ({ signal }) => {
          const { data } = await getReportMap({ query: params, signal });
          return mergeOverlappingMarkers(data, zoom);
        }
      : skipToken,
    placeholderData: isOffline ? undefined : keepPreviousData,
    staleTime: 0,
  });

  useOnNewReports(() => {
    markListsStale();
    queryClient.refetchQueries({ queryKey, type: 'active' });
  });

  const markers = useMemo(() => {
    const { pins, clusters } =
      query.data ??
      mergeOverlappingMarkers({ pins: savedReports ?? [], clusters: [] }, zoom);
    return {
      pins: pins.map(buildPinMarker),
      clusters: clusters.map(buildClusterMarker),
    };
  }, [query.data, savedReports, zoom]);

  return { query, ...markers };
}
