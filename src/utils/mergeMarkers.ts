import type {
  ReportCluster,
  ReportMapResponse,
  ReportPin,
} from '../api/generated';
import { CLUSTER_SIZE, PIN_SIZE } from '../assets/pins/sizes';
import type { Bounds, Coordinates } from '../types/geo';
import { getBoundsAround } from './bbox';
import { DEGREES_PER_POINT_AT_ZOOM_0 } from './geo';

export type MergedCluster = Coordinates & {
  reportCount: number;
  /** One for each merged marker. A box around them all would hold other reports too. */
  memberBounds: Bounds[];
};

/** Keeps a pin inside a `bbox` whose edges are rounded. */
const PIN_MARGIN_DEGREES = 0.000001;

function convertCluster({ bbox, ...cluster }: ReportCluster): MergedCluster {
  const [west, south, east, north] = bbox;
  return { ...cluster, memberBounds: [{ west, south, east, north }] };
}

function convertPin(pin: ReportPin): MergedCluster {
  return {
    lat: pin.lat,
    lng: pin.lng,
    reportCount: 1,
    memberBounds: [getBoundsAround(pin, PIN_MARGIN_DEGREES)],
  };
}

function addCluster(target: MergedCluster, source: MergedCluster): void {
  target.reportCount += source.reportCount;
  target.memberBounds.push(...source.memberBounds);
}

function findClusterNear(
  clusters: MergedCluster[],
  point: Coordinates,
  radiusDegrees: number,
): MergedCluster | undefined {
  return clusters.find(
    ({ lat, lng }) =>
      Math.hypot(lat - point.lat, lng - point.lng) < radiusDegrees,
  );
}

/** The server groups by tile, so a marker of an adjacent tile can cover a cluster. */
export function mergeOverlappingMarkers(
  markers: ReportMapResponse,
  zoom: number,
): { pins: ReportPin[]; clusters: MergedCluster[] } {
  const degreesPerPoint = DEGREES_PER_POINT_AT_ZOOM_0 / 2 ** zoom;
  const markerDegrees = CLUSTER_SIZE * degreesPerPoint;
  const largestFirst = markers.clusters
    .map(convertCluster)
    .sort((a, b) => b.reportCount - a.reportCount);

  const clusters: MergedCluster[] = [];
  for (const cluster of largestFirst) {
    const target = findClusterNear(clusters, cluster, markerDegrees);
    if (target) {
      addCluster(target, cluster);
    } else {
      clusters.push(cluster);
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
      addCluster(target, convertPin(pin));
    } else {
      pins.push(pin);
    }
  }
  return { pins, clusters };
}
