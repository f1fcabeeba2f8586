import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ConnectivityService } from '../types';

export function createConnectivity(): ConnectivityService {
  // On iOS the library would poll a Google host for `isInternetReachable`, which
  // the app does not read. `configure` discards listeners, so it runs first.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      const unsubscribeFromNetwork = NetInfo.addEventListener(state => {
        // `isConnected` is null while the state is unknown.
        const isOnline = state.isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
      // A change that happens in the background is not always delivered.
      const appStateSubscription = AppState.addEventListener(
        'change',
        state => {
          if (state === 'active') {
            NetInfo.refresh();
          }
        },
      );
      return () => {
        unsubscribeFromNetwork();
        appStateSubscription.remove();
      };
    },
  };
}
