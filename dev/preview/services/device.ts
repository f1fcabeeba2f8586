import type {
  ConnectivityService,
  LocationService,
  PermissionService,
  SharingService,
} from '../../../src/services/types';
import { deviceStore } from '../deviceStore';

export const permissions: PermissionService = {
  async requestPermission(name) {
    const state = deviceStore.getState()[`${name}Permission`];
    const status = state === 'undetermined' ? 'granted' : state;
    deviceStore.setState({ [`${name}Permission`]: status });
    return status;
  },
  // The preview has no settings screen; `previewDevice` changes its permissions.
  async openSettings() {},
};

export const location: LocationService = {
  watchPosition(onFix, onError) {
    function reportPosition(): void {
      const state = deviceStore.getState();
      if (state.locationPermission !== 'granted') onError('denied');
      else if (state.location === 'unavailable') onError('unavailable');
      else if (state.location !== 'searching') onFix(state.location);
    }

    // A phone never reports before watchPosition has returned.
    const firstFixTimer = setTimeout(reportPosition);
    const unsubscribe = deviceStore.subscribe(
      state => state.location,
      reportPosition,
    );
    return () => {
      clearTimeout(firstFixTimer);
      unsubscribe();
    };
  },
};

export const connectivity: ConnectivityService = {
  subscribe: listener =>
    deviceStore.subscribe(
      state => state.isOnline,
      isOnline => listener(isOnline),
      { fireImmediately: true },
    ),
};

/** Desktop Chromium has no share sheet, so it copies text and downloads files. */
export const sharing: SharingService = {
  async shareText(text) {
    deviceStore.setState({ sharedText: text });
    await navigator.clipboard.writeText(text);
  },
  async shareFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
  // A download leaves no copy in the app.
  async deleteSharedFiles() {},
  async copyText(text) {
    await navigator.clipboard.writeText(text);
  },
};
