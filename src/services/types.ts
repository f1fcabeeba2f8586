import type { ComponentType } from 'react';
import type { Coordinates } from '../types/geo';
import type { MapViewProps } from './mapTypes';
import type {
  AudioPlayerService,
  AudioRecorderService,
  CompressorService,
  FileService,
  MediaPickerService,
  VideoPlayerProps,
} from './mediaTypes';
import type { PushService } from './push/types';

export type Unsubscribe = () => void;

export type PermissionName = 'camera' | 'microphone' | 'location';

/** `denied` can be requested again; `blocked` changes only in Settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export type PermissionService = {
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
};

export type LocationFix = Coordinates & { accuracyM: number };

export type LocationErrorReason = 'denied' | 'unavailable';

export type LocationService = {
  /**
   * Reports each fix until unsubscribed. The caller requests the permission
   * first and applies its own timeout.
   */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onError: (reason: LocationErrorReason) => void,
  ): Unsubscribe;
};

export type ConnectivityService = {
  /** Reports the current state, then each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

type TextFile = { fileName: string; mimeType: string; text: string };

/** Dismissing the share sheet is not an error. */
export type SharingService = {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
  /** Deletes the copies that `shareFile` left for other apps to read. */
  deleteSharedFiles(): Promise<void>;
  copyText(text: string): Promise<void>;
};

/** Every device interface that the app uses. An entry point hands them in. */
export type Services = {
  /** The server's origin, without a trailing slash. */
  apiBaseUrl: string;
  /** The URL prefixes that the OS opens this app for. */
  deepLinkPrefixes: string[];
  /** Null in an Android build that has no Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  mediaPicker: MediaPickerService;
  compressor: CompressorService;
  audioRecorder: AudioRecorderService;
  audioPlayer: AudioPlayerService;
  files: FileService;
  location: LocationService;
  permissions: PermissionService;
  connectivity: ConnectivityService;
  storage: KeyValueStorage;
  /** The keychain. It is empty after a reinstall. */
  secureStorage: KeyValueStorage;
  sharing: SharingService;
  push: PushService;
  /** Keeps the screen on until released. A locked phone suspends the app. */
  acquireWakeLock(): Unsubscribe;
  hideSplash(): Promise<void>;
};
