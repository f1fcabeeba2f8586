import type {
  LocationErrorReason,
  LocationFix,
} from '../../src/services/types';

type Watcher = {
  onFix(fix: LocationFix): void;
  onError(reason: LocationErrorReason): void;
};

/** Reports `initialFix` to each new watcher. Set it to null for no fix. */
export function createFakeLocation() {
  const watchers = new Set<Watcher>();
  const location = {
    initialFix: {
      lat: 5.566,
      lng: -0.235,
      accuracyM: 12,
    } as LocationFix | null,
    emitFix: (fix: LocationFix) => watchers.forEach(({ onFix }) => onFix(fix)),
    emitError: (reason: LocationErrorReason) =>
      watchers.forEach(({ onError }) => onError(reason)),
    watchPosition(onFix: Watcher['onFix'], onError: Watcher['onError']) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      if (location.initialFix) {
        Promise.resolve(location.initialFix).then(onFix);
      }
      return () => watchers.delete(watcher);
    },
  };
  return location;
}
