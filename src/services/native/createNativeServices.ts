import AsyncStorage from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import { createSocketPushService } from '../push/socketPushService';
import type { Services } from '../types';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { getApiBaseUrl, isMapAvailable } from './buildConfiguration';
import { compressor } from './compressor';
import { createConnectivity } from './connectivity';
import { files } from './files';
import { createLocation } from './location';
import NativeMapView from './map/NativeMapView';
import { mediaPicker } from './mediaPicker';
import NativeVideoPlayer from './NativeVideoPlayer';
import { permissions } from './permissions';
import { secureStorage } from './secureStorage';
import { serializeWrites } from './serializeWrites';
import { sharing } from './sharing';
import { acquireWakeLock } from './wakeLock';

export function createNativeServices(): Services {
  return {
    apiBaseUrl: getApiBaseUrl(),
    // The scheme is also declared in AndroidManifest.xml and Info.plist.
    deepLinkPrefixes: ['dawuro://'],
    MapView: isMapAvailable() ? NativeMapView : null,
    VideoPlayer: NativeVideoPlayer,
    mediaPicker,
    compressor,
    audioRecorder: createAudioRecorder(),
    audioPlayer: createAudioPlayer(),
    files,
    location: createLocation(),
    permissions,
    connectivity: createConnectivity(),
    storage: serializeWrites(AsyncStorage),
    secureStorage: serializeWrites(secureStorage),
    sharing,
    push: createSocketPushService(),
    acquireWakeLock,
    hideSplash: () => BootSplash.hide({ fade: true }),
  };
}
