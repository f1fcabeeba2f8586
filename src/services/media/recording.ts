import type { LocalMedia } from '../../types/media';
import { subscribeToBackground } from '../appState';
import type { RecordingProgress } from '../mediaTypes';
import { getServices } from '../registry';
import { MAX_VOICE_NOTE_DURATION_S, MIN_VOICE_NOTE_DURATION_S } from './limits';
import { deleteFiles } from './localMedia';
import { MediaError } from './mediaError';
import { prepareVoiceNote } from './preparation';

/**
 * Records until `stopSignal` aborts, the duration limit is reached or the app
 * goes to the background. The recording is kept in all three cases.
 */
export async function recordVoiceNote(
  stopSignal: AbortSignal,
  onProgress: (progress: RecordingProgress) => void,
): Promise<LocalMedia> {
  const { audioRecorder } = getServices();
  let durationS = 0;
  let requestStop = () => {};
  const stopRequest = new Promise<void>(resolve => {
    requestStop = resolve;
  });
  stopSignal.addEventListener('abort', requestStop);
  const unsubscribeFromBackground = subscribeToBackground(requestStop);

  try {
    await audioRecorder.startRecording(progress => {
      durationS = progress.elapsedMs / 1000;
      onProgress(progress);
      if (durationS >= MAX_VOICE_NOTE_DURATION_S) {
        requestStop();
      }
    });
    await stopRequest;
  } finally {
    unsubscribeFromBackground();
  }

  // Android rejects a stop that comes right after the start.
  const uri = await audioRecorder.stopRecording().catch(() => null);
  if (durationS < MIN_VOICE_NOTE_DURATION_S) {
    await deleteFiles(uri ? [uri] : []);
    throw new MediaError(
      'recording_too_short',
      `durationS ${durationS} is below minimum ${MIN_VOICE_NOTE_DURATION_S}`,
    );
  }
  if (uri === null) {
    throw new MediaError('recording_failed', 'stopRecording produced no file');
  }
  return prepareVoiceNote(uri, durationS);
}
