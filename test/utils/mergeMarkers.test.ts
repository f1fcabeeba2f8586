import { CLUSTER_SIZE, PIN_SIZE } from '../../src/assets/pins/sizes';
import { ACCRA, getDegreesPerPoint } from '../../src/utils/geo';
import { mergeOverlappingMarkers } from '../../src/utils/mergeMarkers';

const CLUSTERS = [
  { lat: 5.6, lng: -0.2, reportCount: 4, bbox: [-0.21, 5.59, -0.2, 5.6] },
  { lat: 5.602, lng: -0.2, reportCount: 10, bbox: [-0.21, 5.6, -0.2, 5.61] },
];

/** Returns a copy of `marker` that is `offsetPoints` further east at zoom 13. */
function offsetMarker(marker, offsetPoints: number) {
  const degreesPerPoint = getDegreesPerPoint(13);
  return { ...marker, lng: marker.lng + offsetPoints * degreesPerPoint };
}

it('adds an overlapped cluster to the larger one', () => {
  expect(
    mergeOverlappingMarkers({ pins: [], clusters: CLUSTERS }, 13).clusters,
  ).toMatchObject([{ lat: 5.602, lng: -0.2, reportCount: 14 }]);
});

it('keeps them apart at a zoom where they do not overlap', () => {
  expect(
    mergeOverlappingMarkers({ pins: [], clusters: CLUSTERS }, 16).clusters,
  ).toHaveLength(2);
});

it.each([
  [CLUSTER_SIZE - 1, 1],
  [CLUSTER_SIZE + 1, 2],
])(
  'draws two clusters %d points apart as %d',
  (offsetPoints, expectedCount) => {
    const clusters = [CLUSTERS[0], offsetMarker(CLUSTERS[0], offsetPoints)];

    expect(
      mergeOverlappingMarkers({ pins: [], clusters }, 13).clusters,
    ).toHaveLength(expectedCount);
  },
);

it('adds a pin to the cluster whose count it covers', () => {
  const pin = { lat: 5.598, lng: -0.202 };

  const { pins, clusters } = mergeOverlappingMarkers(
    { pins: [pin], clusters: [CLUSTERS[1]] },
    13,
  );

  expect(pins).toEqual([]);
  expect(clusters[0].reportCount).toBe(11);
  expect(clusters[0].memberBounds[1].south).toBeLessThan(pin.lat);
});

it('keeps a pin that stands above a cluster', () => {
  const markers = {
    pins: [{ lat: 5.606, lng: -0.202 }],
    clusters: [CLUSTERS[1]],
  };

  expect(mergeOverlappingMarkers(markers, 13).pins).toEqual(markers.pins);
});

it('draws two overlapping pins as a cluster', () => {
  const pins = [ACCRA, offsetMarker(ACCRA, PIN_SIZE - 1)];

  expect(mergeOverlappingMarkers({ pins, clusters: [] }, 13)).toMatchObject({
    pins: [],
    clusters: [{ reportCount: 2 }],
  });
});

it('keeps two pins that stand side by side', () => {
  const pins = [ACCRA, offsetMarker(ACCRA, PIN_SIZE + 1)];

  expect(mergeOverlappingMarkers({ pins, clusters: [] }, 13).pins).toEqual(
    pins,
  );
});
