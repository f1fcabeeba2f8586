import type {
  AudioPlayerService,
  AudioRecorderService,
} from '../../../src/services/mediaTypes';
import { copyIllustration } from './blobs';

const PROGRESS_INTERVAL_MS = 100;

/** Returns a loudness from 0 to 1 that rises and falls like speech. */
function simulateLevel(elapsedMs: number): number {
  return Math.abs(Math.sin(elapsedMs / 130) * Math.cos(elapsedMs / 710));
}

/** Every recording is the illustrations' voice note, whatever its length. */
export function createAudioRecorder(): AudioRecorderService {
  let progressTimer: number | null = null;

  return {
    async startRecording(onProgress) {
      const startedAt = Date.now();
      progressTimer = window.setInterval(() => {
        const elapsedMs = Date.now() - startedAt;
        onProgress({ elapsedMs, level: simulateLevel(elapsedMs) });
      }, PROGRESS_INTERVAL_MS);
    },
    async stopRecording() {
      if (progressTimer === null) return null;
      window.clearInterval(progressTimer);
      progressTimer = null;
      return copyIllustration('voice_note.m4a');
    },
  };
}

export function createAudioPlayer(): AudioPlayerService {
  const audio = new Audio();

  return {
    async startPlayback(uri, { onProgress, onEnd }) {
      audio.src = uri;
      audio.ontimeupdate = () => onProgress(audio.currentTime * 1000);
      audio.onended = () => onEnd();
      await audio.play();
    },
    pausePlayback: async () => audio.pause(),
    resumePlayback: () => audio.play(),
    async seekTo(positionMs) {
      audio.currentTime = positionMs / 1000;
    },
    async stopPlayback() {
      audio.ontimeupdate = null;
      audio.onended = null;
      audio.pause();
    },
  };
}
