import type { LatLng, Region } from 'react-native-maps';
import type { Coordinates } from '../../../types/geo';
import {
  DEGREES_PER_POINT_AT_ZOOM_0,
  getDegreesPerPoint,
} from '../../../utils/geo';
import type { MapCamera, MapViewport } from '../../mapTypes';

/** In points. */
export type MapSize = { width: number; height: number };

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToCoordinates(point: LatLng): Coordinates {
  return { lat: point.latitude, lng: point.longitude };
}

/** Apple Maps has no zoom level, so both platforms are driven by regions. */
export function convertCameraToRegion(
  camera: MapCamera,
  size: MapSize,
): Region {
  const degreesPerPoint = getDegreesPerPoint(camera.zoom);
  const mercatorScale = Math.cos((camera.center.lat * Math.PI) / 180);
  return {
    ...convertToLatLng(camera.center),
    latitudeDelta: size.height * degreesPerPoint * mercatorScale,
    longitudeDelta: size.width * degreesPerPoint,
  };
}

/** `zoom` is rounded, because the span of a region drifts slightly during a pan. */
export function convertRegionToViewport(
  region: Region,
  size: MapSize,
): MapViewport {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const degreesPerPoint = longitudeDelta / size.width;
  return {
    center: convertToCoordinates(region),
    zoom: Math.round(Math.log2(DEGREES_PER_POINT_AT_ZOOM_0 / degreesPerPoint)),
    bounds: {
      west: Math.max(longitude - longitudeDelta / 2, -180),
      south: Math.max(latitude - latitudeDelta / 2, -90),
      east: Math.min(longitude + longitudeDelta / 2, 180),
      north: Math.min(latitude + latitudeDelta / 2, 90),
    },
  };
}
