import type { ReportCluster } from '../api/generated';
import { DEGREES_PER_POINT_AT_ZOOM_0 } from './geo';

/** A cluster marker's diameter, in points. */
const MARKER_SIZE = 48;

function addCluster(
  target: ReportCluster,
  { reportCount, bbox }: ReportCluster,
): void {
  const [west, south, east, north] = target.bbox;
  target.reportCount += reportCount;
  target.bbox = [
    Math.min(west, bbox[0]),
    Math.min(south, bbox[1]),
    Math.max(east, bbox[2]),
    Math.max(north, bbox[3]),
  ];
}

/** The server groups by tile, so the clusters of adjacent tiles can overlap. */
export function mergeOverlappingClusters(
  clusters: ReportCluster[],
  zoom: number,
): ReportCluster[] {
  const minDistanceDegrees =
    (MARKER_SIZE * DEGREES_PER_POINT_AT_ZOOM_0) / 2 ** zoom;
  const largestFirst = [...clusters].sort(
    (a, b) => b.reportCount - a.reportCount,
  );
  const mergedClusters: ReportCluster[] = [];
  for (const cluster of largestFirst) {
    const target = mergedClusters.find(
      ({ lat, lng }) =>
        Math.hypot(lat - cluster.lat, lng - cluster.lng) < minDistanceDegrees,
    );
    if (target) {
      addCluster(target, cluster);
    } else {
      mergedClusters.push({ ...cluster });
    }
  }
  return mergedClusters;
}
