import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  capturePhotos,
  captureVideo,
  captureVoiceNote,
} from '../../services/media/capture';
import type { MediaSource, RecordingProgress } from '../../services/mediaTypes';
import { deleteUnqueuedMedia } from '../../services/outbox/outbox';
import type { LocalMedia } from '../../types/media';
import { stopActivePlayback } from './useExclusivePlayback';
import { useMediaTask } from './useMediaTask';

type Options = {
  media: LocalMedia[];
  maxPhotoCount: number;
  onChange(media: LocalMedia[]): void;
  onBusyChange(isBusy: boolean): void;
};

/** `levels` holds the most recent loudness samples, oldest first. */
export type RecordingState = { elapsedMs: number; levels: number[] };

type CaptureProgress = {
  /** Set until the picker returns, which includes its copy or download of the file. */
  pendingSource?: MediaSource;
  pendingPhotoCount?: number;
  compressedFraction?: number;
  recording?: RecordingState;
};

export type MediaCapture = ReturnType<typeof useMediaCapture>;

export const LEVEL_SAMPLE_COUNT = 40;

/** Adds to and removes from `media`, and deletes the files of removed items. */
export function useMediaCapture({
  media,
  maxPhotoCount,
  onChange,
  onBusyChange,
}: Options) {
  const [progress, setProgress] = useState<CaptureProgress>({});
  const { runTask, ...task } = useMediaTask(isBusy => {
    setProgress({});
    onBusyChange(isBusy);
  });
  const { abortTask } = task;
  // Other tasks continue under another screen, because aborting discards their file.
  const isRecordingUnfocused =
    !useIsFocused() && progress.recording !== undefined;

  useEffect(() => {
    if (isRecordingUnfocused) {
      abortTask();
    }
  }, [isRecordingUnfocused, abortTask]);

  function replaceMedia(nextMedia: LocalMedia[]) {
    task.clearError();
    setProgress({});
    onChange(nextMedia);
    deleteUnqueuedMedia(media.filter(item => !nextMedia.includes(item)));
  }

  function addPhotos(source: MediaSource) {
    const photos = media.filter(item => item.kind === 'photo');
    runTask('photo_failed', signal => {
      setProgress({ pendingSource: source });
      return capturePhotos(source, maxPhotoCount - photos.length, {
        signal,
        onProgress: pendingPhotoCount => setProgress({ pendingPhotoCount }),
        onCaptured: newPhotos => replaceMedia([...photos, ...newPhotos]),
      });
    });
  }

  function addVideo(source: MediaSource) {
    runTask('video_failed', signal => {
      setProgress({ pendingSource: source });
      return captureVideo(source, {
        signal,
        onProgress: compressedFraction => setProgress({ compressedFraction }),
        onCaptured: replaceMedia,
      });
    });
  }

  function addLevelSample({ elapsedMs, level }: RecordingProgress) {
    setProgress(({ recording }) => {
      const levels = [...(recording?.levels ?? []), level];
      return {
        recording: { elapsedMs, levels: levels.slice(-LEVEL_SAMPLE_COUNT) },
      };
    });
  }

  function addVoiceNote() {
    // On iOS, a player and the recorder share one audio session.
    stopActivePlayback();
    runTask('recording_failed', signal =>
      captureVoiceNote({
        signal,
        onProgress: addLevelSample,
        onCaptured: replaceMedia,
      }),
    );
  }

  return {
    ...task,
    media,
    maxPhotoCount,
    // A native progress event can arrive after its task has ended.
    progress: task.isBusy ? progress : {},
    addPhotos,
    addVideo,
    addVoiceNote,
    replaceMedia,
  };
}
