import type {
  ReportCluster,
  ReportMapResponse,
  ReportPin,
} from '../api/generated';
import { CLUSTER_SIZE, PIN_SIZE } from '../assets/pins/sizes';
import type { Bounds, Coordinates } from '../types/geo';
import { getBoundsAround } from './bbox';
import { getDegreesPerPoint } from './geo';

export type MergedCluster = Coordinates & {
  reportCount: number;
  /** One for each merged marker. A box around them all would hold other reports too. */
  memberBounds: Bounds[];
};

/** Keeps a pin inside a `bbox` whose edges are rounded. */
const PIN_MARGIN_DEGREES = 0.000001;

export function getClusterBounds({ bbox }: ReportCluster): Bounds {
  const [west, south, east, north] = bbox;
  return { west, south, east, north };
}

function convertCluster(cluster: ReportCluster): MergedCluster {
  const { lat, lng, reportCount } = cluster;
  return { lat, lng, reportCount, memberBounds: [getClusterBounds(cluster)] };
}

function convertPins(pins: ReportPin[]): MergedCluster {
  return {
    lat: pins[0].lat,
    lng: pins[0].lng,
    reportCount: pins.length,
    memberBounds: pins.map(pin => getBoundsAround(pin, PIN_MARGIN_DEGREES)),
  };
}

function addCluster(target: MergedCluster, source: MergedCluster): void {
  target.reportCount += source.reportCount;
  target.memberBounds.push(...source.memberBounds);
}

function isNear(
  a: Coordinates,
  b: Coordinates,
  radiusDegrees: number,
): boolean {
  return Math.hypot(a.lat - b.lat, a.lng - b.lng) < radiusDegrees;
}

/** Every pin of a group is within `radiusDegrees` of its first. */
function groupPins(pins: ReportPin[], radiusDegrees: number): ReportPin[][] {
  // The server's order can change between pans, and the groups must not.
  const northFirst = [...pins].sort((a, b) => b.lat - a.lat);
  const groups: ReportPin[][] = [];
  for (const pin of northFirst) {
    const group = groups.find(([first]) => isNear(first, pin, radiusDegrees));
    if (group) {
      group.push(pin);
    } else {
      groups.push([pin]);
    }
  }
  return groups;
}

/** The server groups by tile, so the markers of adjacent tiles can cover each other. */
export function mergeOverlappingMarkers(
  markers: ReportMapResponse,
  zoom: number,
): { pins: ReportPin[]; clusters: MergedCluster[] } {
  const degreesPerPoint = getDegreesPerPoint(zoom);
  const clusterDegrees = CLUSTER_SIZE * degreesPerPoint;
  const pinDegrees = PIN_SIZE * degreesPerPoint;
  const pinGroups = groupPins(markers.pins, pinDegrees);
  const singlePins = pinGroups.filter(group => group.length === 1).flat();
  const largestFirst = [
    ...markers.clusters.map(convertCluster),
    ...pinGroups.filter(group => group.length > 1).map(convertPins),
  ].sort((a, b) => b.reportCount - a.reportCount);

  const clusters: MergedCluster[] = [];
  for (const cluster of largestFirst) {
    const target = clusters.find(other =>
      isNear(other, cluster, clusterDegrees),
    );
    if (target) {
      addCluster(target, cluster);
    } else {
      clusters.push(cluster);
    }
  }

  const pins: ReportPin[] = [];
  for (const pin of singlePins) {
    // A pin's square image stands on its point, and takes taps up to its corners.
    const imageCenter = { lat: pin.lat + pinDegrees / 2, lng: pin.lng };
    const target = clusters.find(cluster =>
      isNear(cluster, imageCenter, (pinDegrees / 2) * Math.SQRT2),
    );
    if (target) {
      addCluster(target, convertPins([pin]));
    } else {
      pins.push(pin);
    }
  }
  return { pins, clusters };
}
