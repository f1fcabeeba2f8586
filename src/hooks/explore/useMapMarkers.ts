import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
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
import { useLastResult } from '../useLastResult';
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

function buildMarkers(response: ReportMapResponse, zoom: number) {
  const { pins, clusters } = mergeOverlappingMarkers(response, zoom);
  return {
    pins: pins.map(buildPinMarker),
    clusters: clusters.map(buildClusterMarker),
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

  const { data: loaded, error: lastError } = useLastResult(query, queryKey);
  const isUnavailable = !query.data && (isOffline || lastError !== null);
  const markers = useMemo(() => {
    if (loaded && !isUnavailable) {
      return buildMarkers(loaded, loaded.zoom);
    }
    if (loaded?.filtersKey === filtersKey) {
      return buildMarkers(addSavedReports(loaded, savedReports, zoom), zoom);
    }
    return buildMarkers({ pins: savedReports, clusters: [] }, zoom);
  }, [loaded, isUnavailable, filtersKey, savedReports, zoom]);

  return { query, lastError, ...markers };
}
