import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { LocationService } from '../types';

const PERMISSION_DENIED_CODE = 1;
const POSITION_UNAVAILABLE_CODE = 2;
const MAX_FIX_AGE_MS = 30_000;
/** Android refreshes an approximate location this often. */
const APPROXIMATE_FIX_INTERVAL_MS = 600_000;
const NETWORK_FIX_TIMEOUT_MS = 15_000;

// The default `distanceFilter` of 100 m would drop a better fix of the same position.
const GPS_OPTIONS = { enableHighAccuracy: true, distanceFilter: 0 };
const NETWORK_OPTIONS = {
  enableHighAccuracy: false,
  distanceFilter: 0,
  timeout: NETWORK_FIX_TIMEOUT_MS,
};

type Provider = 'gps' | 'network';

type GpsListener = {
  onPosition(position: GeolocationResponse): void;
  onError(error: GeolocationError): void;
};

/**
 * iOS starts with its cached fix, of any age. Android does not, and its GPS
 * timestamps are not comparable with a wrongly set device clock.
 */
function isStalePosition({ timestamp }: GeolocationResponse): boolean {
  return Platform.OS === 'ios' && Date.now() - timestamp > MAX_FIX_AGE_MS;
}

export function createLocation(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // 'playServices' ignores `timeout` and crashes on overlapping requests.
    locationProvider: 'android',
  });

  // Listeners share one watch, because the library reuses the ids of live watches.
  const gpsListeners = new Set<GpsListener>();
  let watchId: number | null = null;

  /** A restart applies location settings that changed since the last start. */
  function restartGpsWatch(): void {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
    if (gpsListeners.size > 0) {
      watchId = Geolocation.watchPosition(
        position =>
          gpsListeners.forEach(({ onPosition }) => onPosition(position)),
        error => gpsListeners.forEach(({ onError }) => onError(error)),
        GPS_OPTIONS,
      );
    }
  }

  return {
    watchPosition(onFix, onError) {
      const failedProviders = new Set<Provider>();
      const listener: GpsListener = {
        onPosition: handlePosition,
        onError: handleGpsError,
      };

      function handlePosition(position: GeolocationResponse): void {
        if (gpsListeners.has(listener) && !isStalePosition(position)) {
          const { latitude, longitude, accuracy } = position.coords;
          onFix({ lat: latitude, lng: longitude, accuracyM: accuracy });
        }
      }

      function handleError(provider: Provider, error: GeolocationError): void {
        if (!gpsListeners.has(listener)) {
          return;
        }
        failedProviders.add(provider);
        if (error.code === PERMISSION_DENIED_CODE) {
          onError('denied');
        } else if (
          // iOS reports a transient error to both, and keeps searching.
          Platform.OS === 'android' &&
          failedProviders.has('gps') &&
          failedProviders.has('network')
        ) {
          onError('unavailable');
        }
      }

      function handleGpsError(error: GeolocationError): void {
        handleError('gps', error);
        if (
          Platform.OS === 'android' &&
          error.code === POSITION_UNAVAILABLE_CODE
        ) {
          // Only approximate location may be granted, whose latest fix can be older.
          requestNetworkFix(APPROXIMATE_FIX_INTERVAL_MS);
        }
      }

      function requestNetworkFix(maximumAge: number): void {
        Geolocation.getCurrentPosition(
          handlePosition,
          error => handleError('network', error),
          { ...NETWORK_OPTIONS, maximumAge },
        );
      }

      gpsListeners.add(listener);
      // On Android the watch uses GPS alone, which yields nothing indoors and
      // fails when only approximate location is granted.
      requestNetworkFix(MAX_FIX_AGE_MS);
      // Last, because on iOS `getCurrentPosition` ends a running watch.
      restartGpsWatch();

      return () => {
        gpsListeners.delete(listener);
        restartGpsWatch();
      };
    },
  };
}
