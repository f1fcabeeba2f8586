import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getReportMap, type ReportPin } from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { CATEGORY_METADATA } from '../../config/categories';
import { STATUS_METADATA } from '../../config/statuses';
import type { MapCluster, MapPin, MapViewport } from '../../services/mapTypes';
import { useExploreStore } from '../../stores/exploreStore';
import { formatBbox } from '../../utils/bbox';
import { formatCompactCount, formatCount } from '../../utils/formatQuantity';
import { CITY_ZOOM, isInsideBounds } from '../../utils/geo';
import {
  mergeOverlappingMarkers,
  type MergedCluster,
} from '../../utils/mergeMarkers';
import { markListsStale } from '../activity/reportCache';
import { useIsOffline } from '../device/useIsOffline';
import { reportKeys } from '../reports/reportKeys';
import { useOnNewReports } from './useOnNewReports';

export type ClusterMarker = MapCluster & MergedCluster;

type LoadedMarkers = {
  bounds: MapViewport['bounds'];
  pins: ReportPin[];
  clusters: MergedCluster[];
};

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

/** The server also returns markers just outside the requested `bounds`. */
function isInLoadedArea(
  report: ReportPin,
  { bounds, pins, clusters }: LoadedMarkers,
): boolean {
  const loadedAreas = [
    bounds,
    ...clusters.flatMap(({ memberBounds }) => memberBounds),
  ];
  return (
    pins.some(({ id }) => id === report.id) ||
    loadedAreas.some(area => isInsideBounds(report, area))
  );
}

/**
 * Until the server has answered, `savedReports` are the markers. After an
 * offline pan, they fill the area around the markers that are already loaded.
 */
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
  const filtersAndZoomKey = hashKey([filters, zoom]);
  const query = useQuery({
    queryKey,
    // Reading `signal` makes React Query cancel the request when the key changes.
    queryFn: params
      ? async ({ signal }) => {
          const response = await getReportMap({ query: params, signal });
          const { bounds } = viewport;
          return {
            ...mergeOverlappingMarkers(response.data, zoom),
            bounds,
            filtersAndZoomKey,
          };
        }
      : skipToken,
    placeholderData: previous =>
      !isOffline || previous?.filtersAndZoomKey === filtersAndZoomKey
        ? previous
        : undefined,
    staleTime: 0,
  });

  useOnNewReports(() => {
    markListsStale();
    queryClient.refetchQueries({ queryKey, type: 'active' });
  });

  const { data } = query;
  const isPannedOffline = isOffline && query.isPlaceholderData;
  const markers = useMemo(() => {
    const savedPins = (savedReports ?? []).filter(
      report => !data || (isPannedOffline && !isInLoadedArea(report, data)),
    );
    const saved = mergeOverlappingMarkers(
      { pins: savedPins, clusters: [] },
      zoom,
    );
    return {
      pins: [...(data?.pins ?? []), ...saved.pins].map(buildPinMarker),
      clusters: [...(data?.clusters ?? []), ...saved.clusters].map(
        buildClusterMarker,
      ),
    };
  }, [data, isPannedOffline, savedReports, zoom]);

  return { query, ...markers };
}
