import { mergeOverlappingClusters } from '../../src/utils/mergeClusters';

const CLUSTERS = [
  { lat: 5.6, lng: -0.2, reportCount: 4, bbox: [-0.21, 5.59, -0.2, 5.6] },
  { lat: 5.602, lng: -0.2, reportCount: 10, bbox: [-0.21, 5.6, -0.2, 5.61] },
];

it('adds an overlapped cluster to the larger one', () => {
  expect(mergeOverlappingClusters(CLUSTERS, 13)).toEqual([
    { lat: 5.602, lng: -0.2, reportCount: 14, bbox: [-0.21, 5.59, -0.2, 5.61] },
  ]);
});

it('keeps them apart at a zoom where they do not overlap', () => {
  expect(mergeOverlappingClusters(CLUSTERS, 16)).toHaveLength(2);
});
