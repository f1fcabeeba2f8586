import { mergeOverlappingMarkers } from '../../src/utils/mergeMarkers';

const CLUSTERS = [
  { lat: 5.6, lng: -0.2, reportCount: 4, bbox: [-0.21, 5.59, -0.2, 5.6] },
  { lat: 5.602, lng: -0.2, reportCount: 10, bbox: [-0.21, 5.6, -0.2, 5.61] },
];

it('adds an overlapped cluster to the larger one', () => {
  expect(
    mergeOverlappingMarkers({ pins: [], clusters: CLUSTERS }, 13).clusters,
  ).toEqual([
    { lat: 5.602, lng: -0.2, reportCount: 14, bbox: [-0.21, 5.59, -0.2, 5.61] },
  ]);
});

it('keeps them apart at a zoom where they do not overlap', () => {
  expect(
    mergeOverlappingMarkers({ pins: [], clusters: CLUSTERS }, 16).clusters,
  ).toHaveLength(2);
});

it('adds a pin to the cluster whose count it covers', () => {
  const pin = { lat: 5.598, lng: -0.202 };

  const { pins, clusters } = mergeOverlappingMarkers(
    { pins: [pin], clusters: [CLUSTERS[1]] },
    13,
  );

  expect(pins).toEqual([]);
  expect(clusters[0].reportCount).toBe(11);
  expect(clusters[0].bbox[1]).toBeLessThan(pin.lat);
});

it('keeps a pin that stands above a cluster', () => {
  const markers = {
    pins: [{ lat: 5.606, lng: -0.202 }],
    clusters: [CLUSTERS[1]],
  };

  expect(mergeOverlappingMarkers(markers, 13)).toEqual(markers);
});
