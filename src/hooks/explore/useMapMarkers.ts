import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import {
  getReportMap,
  type ReportMapResponse,
  type ReportPin,
} from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { CATEGORY_METADATA } from '../../config/categories';
import { STATUS_METADATA } from '../../config/statuses';
import type { MapCluster, MapPin, MapViewport } from '../../services/mapTypes';
import { useExploreStore } from '../../stores/exploreStore';
import { formatBbox } from '../../utils/bbox';
import { formatCompactCount, formatCount } from '../../utils/formatQuantity';
import { CITY_ZOOM, isInsideBounds } from '../../utils/geo';
import {
  getClusterBounds,
  mergeOverlappingMarkers,
  type MergedCluster,
} from '../../utils/mergeMarkers';
import { markListsStale } from '../activity/reportCache';
import { useIsOffline } from '../device/useIsOffline';
import { reportKeys } from '../reports/reportKeys';
import { useOnNewReports } from './useOnNewReports';

export type ClusterMarker = MapCluster & MergedCluster;

type LoadedMarkers = ReportMapResponse & Pick<MapViewport, 'bounds' | 'zoom'>;

const NO_REPORTS: ReportPin[] = [];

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
  { bounds, clusters }: LoadedMarkers,
): boolean {
  return [bounds, ...clusters.map(getClusterBounds)].some(area =>
    isInsideBounds(report, area),
  );
}

/** Fills what `loaded` lacks at `zoom` with `savedReports`. */
function addSavedReports(
  loaded: LoadedMarkers,
  savedReports: ReportPin[],
  zoom: number,
): ReportMapResponse {
  // Only the server can split its clusters, so zooming in replaces them.
  const isZoomedIn = zoom > loaded.zoom;
  const savedPins = savedReports.filter(
    report =>
      !loaded.pins.some(({ id }) => id === report.id) &&
      (isZoomedIn || !isInLoadedArea(report, loaded)),
  );
  return {
    pins: [...loaded.pins, ...savedPins],
    clusters: isZoomedIn ? [] : loaded.clusters,
  };
}

/**
 * Until the server has answered, `savedReports` are the markers. If it cannot
 * answer after a pan or zoom, they join the markers that are already loaded.
 */
export function useMapMarkers(
  viewport: MapViewport | undefined,
  savedReports: ReportPin[] = NO_REPORTS,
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
  const filtersKey = hashKey([filters]);
  const query = useQuery({
    queryKey,
    // Reading `signal` makes React Query cancel the request when the key changes.
    queryFn: params
      ? async ({ signal }) => {
          const { data } = await getReportMap({ query: params, signal });
          return { ...data, bounds: viewport.bounds, zoom, filtersKey };
        }
      : skipToken,
    staleTime: 0,
  });

  useOnNewReports(() => {
    markListsStale();
    queryClient.refetchQueries({ queryKey, type: 'active' });
  });

  // Unlike `placeholderData`, this outlasts a failed request.
  const [lastLoaded, setLastLoaded] = useState(query.data);
  if (query.data && query.data !== lastLoaded) {
    setLastLoaded(query.data);
  }
  const isUnavailable = !query.data && (isOffline || query.isError);
  const loaded =
    isUnavailable && lastLoaded?.filtersKey !== filtersKey
      ? undefined
      : lastLoaded;
  // While a request is pending, the previous markers keep their groups.
  const mergeZoom = loaded && !isUnavailable ? loaded.zoom : zoom;
  const markers = useMemo(() => {
    const unmerged =
      loaded && isUnavailable
        ? addSavedReports(loaded, savedReports, mergeZoom)
        : loaded ?? { pins: savedReports, clusters: [] };
    const { pins, clusters } = mergeOverlappingMarkers(unmerged, mergeZoom);
    return {
      pins: pins.map(buildPinMarker),
      clusters: clusters.map(buildClusterMarker),
    };
  }, [loaded, isUnavailable, savedReports, mergeZoom]);

  return { query, ...markers };
}
