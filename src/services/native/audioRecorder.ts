import { createSound } from 'react-native-nitro-sound';
import { clamp } from 'react-native-reanimated';
import type { AudioRecorderService } from '../mediaTypes';
import { createTemporaryPath } from './filePaths';

const PROGRESS_INTERVAL_S = 0.1;
const SILENCE_DBFS = -60;
const IS_METERING_ENABLED = true;

type Recording = {
  sound: ReturnType<typeof createSound>;
  startPromise: Promise<string>;
};

function convertDecibelsToLevel(decibels = SILENCE_DBFS): number {
  return clamp(1 - decibels / SILENCE_DBFS, 0, 1);
}

export function createAudioRecorder(): AudioRecorderService {
  let activeRecording: Recording | null = null;

  return {
    async startRecording(onProgress) {
      const sound = createSound();
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_S);
      sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
        onProgress({
          elapsedMs: currentPosition,
          level: convertDecibelsToLevel(currentMetering),
        }),
      );
      // The preset is mono AAC at 64 kbit/s: 960,000 bytes for 120 s. Numeric
      // settings can arrive corrupted in iOS release builds.
      const startPromise = sound.startRecorder(
        createTemporaryPath('m4a'),
        { AudioQuality: 'low' },
        IS_METERING_ENABLED,
      );
      activeRecording = { sound, startPromise };
      await startPromise;
    },

    async stopRecording() {
      // An idle `stopRecorder` resolves a stale URI or a message.
      if (!activeRecording) {
        return null;
      }
      const { sound, startPromise } = activeRecording;
      activeRecording = null;
      sound.removeRecordBackListener();
      // A stop that overtakes the start would leave the microphone on.
      const [startResult] = await Promise.allSettled([startPromise]);
      if (startResult.status === 'rejected') {
        return null;
      }
      try {
        return await sound.stopRecorder();
      } catch (error) {
        // On Android, a rejected stop leaves the progress timer running until the next stop.
        await sound.stopRecorder();
        throw error;
      }
    },
  };
}
