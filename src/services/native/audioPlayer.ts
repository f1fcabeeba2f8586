import { createSound } from 'react-native-nitro-sound';
import type { AudioPlayerService } from '../mediaTypes';

const PROGRESS_INTERVAL_S = 0.2;

type Sound = ReturnType<typeof createSound>;

export function createAudioPlayer(): AudioPlayerService {
  let activeSound: Sound | null = null;

  async function replaceActiveSound(nextSound: Sound | null): Promise<void> {
    const previousSound = activeSound;
    activeSound = nextSound;
    previousSound?.removePlayBackListener();
    previousSound?.removePlaybackEndListener();
    await previousSound?.stopPlayer();
  }

  return {
    async startPlayback(uri, { onProgress, onEnd }) {
      const sound = createSound();
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_S);
      sound.addPlayBackListener(event => onProgress(event.currentPosition));
      sound.addPlaybackEndListener(() => onEnd());
      try {
        await Promise.all([replaceActiveSound(sound), sound.startPlayer(uri)]);
      } catch (error) {
        // Android rejects a start that was stopped while it loaded.
        if (sound === activeSound) {
          throw error;
        }
      }
      // iOS plays a download when it completes, even after `stopPlayer`.
      if (sound !== activeSound) {
        await sound.stopPlayer();
      }
    },

    async pausePlayback() {
      await activeSound?.pausePlayer();
    },

    async resumePlayback() {
      await activeSound?.resumePlayer();
    },

    async seekTo(positionMs) {
      await activeSound?.seekToPlayer(positionMs);
    },

    stopPlayback: () => replaceActiveSound(null),
  };
}
