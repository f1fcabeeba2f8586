import type {
  ReportCluster,
  ReportMapResponse,
  ReportPin,
} from '../api/generated';
import { CLUSTER_SIZE, PIN_SIZE } from '../assets/pins/sizes';
import type { Coordinates } from '../types/geo';
import { getBoundsAround } from './bbox';
import { DEGREES_PER_POINT_AT_ZOOM_0 } from './geo';

/** Keeps a pin inside a `bbox` whose edges are rounded. */
const PIN_MARGIN_DEGREES = 0.000001;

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

function convertToCluster(pin: ReportPin): ReportCluster {
  const { west, south, east, north } = getBoundsAround(pin, PIN_MARGIN_DEGREES);
  return {
    lat: pin.lat,
    lng: pin.lng,
    reportCount: 1,
    bbox: [west, south, east, north],
  };
}

function findClusterNear(
  clusters: ReportCluster[],
  point: Coordinates,
  radiusDegrees: number,
): ReportCluster | undefined {
  return clusters.find(
    ({ lat, lng }) =>
      Math.hypot(lat - point.lat, lng - point.lng) < radiusDegrees,
  );
}

/** The server groups by tile, so a marker of an adjacent tile can cover a cluster. */
export function mergeOverlappingMarkers(
  markers: ReportMapResponse,
  zoom: number,
): ReportMapResponse {
  const degreesPerPoint = DEGREES_PER_POINT_AT_ZOOM_0 / 2 ** zoom;
  const markerDegrees = CLUSTER_SIZE * degreesPerPoint;
  const largestFirst = [...markers.clusters].sort(
    (a, b) => b.reportCount - a.reportCount,
  );

  const clusters: ReportCluster[] = [];
  for (const cluster of largestFirst) {
    const target = findClusterNear(clusters, cluster, markerDegrees);
    if (target) {
      addCluster(target, cluster);
    } else {
      clusters.push({ ...cluster });
    }
  }

  const pins: ReportPin[] = [];
  const pinRadiusDegrees = (PIN_SIZE / 2) * degreesPerPoint;
  for (const pin of markers.pins) {
    // A pin's square image stands on its point, and takes taps up to its corners.
    const imageCenter = { lat: pin.lat + pinRadiusDegrees, lng: pin.lng };
    const target = findClusterNear(
      clusters,
      imageCenter,
      pinRadiusDegrees * Math.SQRT2,
    );
    if (target) {
      addCluster(target, convertToCluster(pin));
    } else {
      pins.push(pin);
    }
  }
  return { pins, clusters };
}
