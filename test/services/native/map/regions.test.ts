import {
  convertCameraToRegion,
  convertRegionToViewport,
} from '../../../../src/services/native/map/regions';

const SIZE = { width: 256, height: 512 };
const ACCRA = { lat: 5.6, lng: -0.19 };

function getViewport(zoom) {
  return convertRegionToViewport(
    convertCameraToRegion({ center: ACCRA, zoom }, SIZE),
    SIZE,
  );
}

it('spans one tile of longitude in 256 points', () => {
  const region = convertCameraToRegion({ center: ACCRA, zoom: 10 }, SIZE);

  expect(region.longitudeDelta).toBe(360 / 1024);
});

it.each([
  [12, 12],
  [12.4, 12],
  [12.6, 13],
])('reports zoom %s as level %s', (zoom, expected) => {
  expect(getViewport(zoom).zoom).toBe(expected);
});

it('keeps the bounds of a world view within valid coordinates', () => {
  expect(getViewport(0).bounds).toMatchObject({
    west: -180,
    south: -90,
    north: 90,
  });
});
