import type { StyleProp, ViewStyle } from 'react-native';

export type MediaSource = 'camera' | 'gallery';

/** A temporary file, which the OS may purge. The caller deletes it. */
export type PickedAsset = {
  uri: string;
  durationS: number | null;
  /** Such a file crashes the iOS compressor. */
  isUndecodable?: boolean;
};

export type PickResult =
  | { status: 'picked'; assets: PickedAsset[] }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: 'camera_unavailable' | 'permission' | 'other' };

/** Some pickers ignore the limits, so the caller checks the result too. */
export type MediaPickerService = {
  pickPhotos(source: MediaSource, maxCount: number): Promise<PickResult>;
  pickVideo(source: MediaSource, maxDurationS: number): Promise<PickResult>;
};

/** The output may still hold the source's GPS metadata. */
export type CompressorService = {
  /** Resolves the bytes of an upright JPEG, at most 1280 px on its long side. */
  compressPhoto(uri: string): Promise<Uint8Array>;
  /** Resolves the URI of a temporary MP4. Rejects when `signal` aborts. */
  compressVideo(
    uri: string,
    options: { onProgress(fraction: number): void; signal: AbortSignal },
  ): Promise<string>;
  /** Resolves the URI of a temporary JPEG. */
  createVideoPoster(uri: string): Promise<string>;
};

/** `level` is the input loudness, from 0 to 1. */
export type RecordingProgress = { elapsedMs: number; level: number };

export type AudioRecorderService = {
  startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void>;
  /** Resolves the URI of a temporary M4A, or null if nothing was recording. */
  stopRecording(): Promise<string | null>;
};

type PlaybackListeners = {
  onProgress(positionMs: number): void;
  onEnd(): void;
};

/** One player: starting it replaces the current playback. */
export type AudioPlayerService = {
  startPlayback(uri: string, listeners: PlaybackListeners): Promise<void>;
  pausePlayback(): Promise<void>;
  resumePlayback(): Promise<void>;
  seekTo(positionMs: number): Promise<void>;
  stopPlayback(): Promise<void>;
};

/** The player loads and plays on mount, with the platform's own controls. */
export type VideoPlayerProps = {
  uri: string;
  onLoad(): void;
  onEnd(): void;
  onError(): void;
  style?: StyleProp<ViewStyle>;
};

type UploadPart = Blob | { uri: string; name: string; type: string };

/**
 * `fileName` names a file in the app's media directory, which the OS never
 * purges or backs up. `uri` is any local file. Ranges exclude `end`.
 */
export type FileService = {
  getUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** Moves a temporary file into the media directory. */
  moveFile(uri: string, fileName: string): Promise<void>;
  /** Creates the file if it is missing. */
  appendBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Appends a range of `uri` without loading it into JavaScript memory. */
  appendRange(
    fileName: string,
    uri: string,
    start: number,
    end: number,
  ): Promise<void>;
  readRange(uri: string, start: number, end: number): Promise<Uint8Array>;
  getSizeBytes(uri: string): Promise<number>;
  /** Resolves also when the file is missing. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes the temporary files of captures that never finished. */
  deleteTemporaryMedia(): Promise<void>;
  /** Returns the value that the platform's `FormData` takes for a file. */
  createUploadPart(fileName: string, mimeType: string): UploadPart;
};
