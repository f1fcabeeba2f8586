import { getClusterCamera } from '../../src/utils/clusterCamera';
import { ACCRA } from '../../src/utils/geo';
import { createViewport } from '../fakes/map';

const viewport = createViewport({ center: ACCRA, zoom: 12 });

function buildPointsApart(distanceDegrees: number) {
  return [ACCRA, { ...ACCRA, lng: ACCRA.lng + distanceDegrees }];
}

it('zooms in on a cluster that already fills the view', () => {
  const { west, east } = viewport.bounds;

  expect(getClusterCamera(buildPointsApart(east - west), viewport).zoom).toBe(
    13,
  );
});

it('adds padding for the northern pin', () => {
  // At zoom 15 they would span 291 of the viewport's 384 points.
  const points = [ACCRA, { ...ACCRA, lat: ACCRA.lat + 0.0125 }];

  expect(getClusterCamera(points, viewport).zoom).toBe(14);
});

it('stops at street level', () => {
  expect(getClusterCamera(buildPointsApart(0.0006), viewport).zoom).toBe(18);
});

it('does not expand a cluster at street level', () => {
  const streetViewport = createViewport({ center: ACCRA, zoom: 18 });

  expect(getClusterCamera(buildPointsApart(0.0006), streetViewport)).toBeNull();
});

it('does not expand the reports of one point', () => {
  expect(getClusterCamera(buildPointsApart(0), viewport)).toBeNull();
});
