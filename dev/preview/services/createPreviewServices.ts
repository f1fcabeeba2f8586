import { createSocketPushService } from '../../../src/services/push/socketPushService';
import type { Services } from '../../../src/services/types';
import { SECURE_KEY_PREFIX } from '../deviceState';
import { deviceStore } from '../deviceStore';
import LeafletMapView from '../map/LeafletMapView';
import { createAudioPlayer, createAudioRecorder } from './audio';
import BrowserVideoPlayer from './BrowserVideoPlayer';
import { compressor } from './compressor';
import { connectivity, location, permissions, sharing } from './device';
import { loadFileService } from './files';
import { createMediaPicker } from './mediaPicker';
import { createStorage } from './storage';

export async function createPreviewServices(): Promise<Services> {
  const { apiPort, hasMap } = deviceStore.getState();
  const query = new URLSearchParams(window.parent.location.search);
  return {
    apiBaseUrl: `http://localhost:${Number(query.get('apiPort') ?? apiPort)}`,
    deepLinkPrefixes: [],
    MapView: hasMap ? LeafletMapView : null,
    VideoPlayer: BrowserVideoPlayer,
    mediaPicker: createMediaPicker(),
    compressor,
    audioRecorder: createAudioRecorder(),
    audioPlayer: createAudioPlayer(),
    files: await loadFileService(),
    location,
    permissions,
    connectivity,
    storage: createStorage(''),
    secureStorage: createStorage(SECURE_KEY_PREFIX),
    sharing,
    push: createSocketPushService(),
    // A browser tab keeps running while the screen is off.
    acquireWakeLock: () => () => {},
    hideSplash: async () => document.getElementById('splash')?.remove(),
  };
}
