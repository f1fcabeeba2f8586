import type { PlaceResult } from '../../api/generated';
import { useDevicePoint } from '../device/useDevicePoint';
import { useReverseGeocode } from './useArea';

/** Rounds to about 110 m, so that a better GPS fix seldom causes new requests. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(3));
}

/** The area around the device. It is undefined without a fix, or if not `isEnabled`. */
export function useDevicePlace(isEnabled: boolean): PlaceResult | undefined {
  const devicePoint = useDevicePoint();
  const point =
    isEnabled && devicePoint
      ? {
          lat: roundDegrees(devicePoint.lat),
          lng: roundDegrees(devicePoint.lng),
        }
      : undefined;
  const { data } = useReverseGeocode(point);

  return point && { areaName: 'My area', region: '', ...data, ...point };
}
