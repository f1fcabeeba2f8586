import { View } from 'react-native';
import { API_BASE_URL } from '../support/apiServer';
import { createFakeConnectivity } from './connectivity';
import { createFakeFiles } from './files';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import { createFakePermissions } from './permissions';
import { createFakePushService } from './pushService';
import { createFakeStorage } from './storage';

function createAsyncMock(result?: unknown) {
  return jest.fn().mockResolvedValue(result);
}

function VideoPlayer() {
  return <View testID="video-player" />;
}

export function createFakeServices() {
  return {
    apiBaseUrl: API_BASE_URL,
    deepLinkPrefixes: [] as string[],
    ...createFakeMap(),
    VideoPlayer,
    mediaPicker: {
      pickPhotos: createAsyncMock({ status: 'cancelled' }),
      pickVideo: createAsyncMock({ status: 'cancelled' }),
    },
    compressor: {
      compressPhoto: createAsyncMock(),
      compressVideo: createAsyncMock(),
      createVideoPoster: createAsyncMock(),
    },
    audioRecorder: {
      startRecording: createAsyncMock(),
      stopRecording: createAsyncMock(null),
    },
    audioPlayer: {
      startPlayback: createAsyncMock(),
      pausePlayback: createAsyncMock(),
      resumePlayback: createAsyncMock(),
      seekTo: createAsyncMock(),
      stopPlayback: createAsyncMock(),
    },
    files: createFakeFiles(),
    location: createFakeLocation(),
    permissions: createFakePermissions(),
    connectivity: createFakeConnectivity(),
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    sharing: {
      shareText: createAsyncMock(),
      shareFile: createAsyncMock(),
      deleteSharedFiles: createAsyncMock(),
      copyText: createAsyncMock(),
    },
    push: createFakePushService(),
    acquireWakeLock: jest.fn(() => jest.fn()),
    hideSplash: createAsyncMock(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
