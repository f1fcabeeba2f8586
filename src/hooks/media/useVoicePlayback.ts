import { useCallback, useEffect, useRef, useState } from 'react';
import { getServices } from '../../services/registry';
import { useOnBackground } from '../useOnBackground';
import { useExclusivePlayback } from './useExclusivePlayback';

type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'failed';

const STALL_TIMEOUT_MS = 30_000;

export function useVoicePlayback(uri: string) {
  const { audioPlayer } = getServices();
  const [status, setStatus] = useState<PlaybackStatus>('idle');
  const [positionMs, setPositionMs] = useState(0);
  const loadControllerRef = useRef<AbortController | null>(null);

  const stopPlayback = useCallback(() => {
    loadControllerRef.current?.abort();
    setStatus('idle');
    setPositionMs(0);
    audioPlayer.stopPlayback().catch(() => setStatus('failed'));
  }, [audioPlayer]);

  const pausePlayback = useCallback(() => {
    setStatus('paused');
    audioPlayer.pausePlayback().catch(() => setStatus('failed'));
  }, [audioPlayer]);

  const claimPlayback = useExclusivePlayback(stopPlayback);

  useOnBackground(status === 'playing', pausePlayback);
  useOnBackground(status === 'loading', stopPlayback);

  // A screen that times out sends the app to the background, which pauses playback.
  useEffect(() => {
    if (status === 'playing') {
      return getServices().acquireWakeLock();
    }
  }, [status]);

  // Android reports no error once playback has started.
  useEffect(() => {
    if (status === 'playing') {
      const timer = setTimeout(() => {
        pausePlayback();
        setStatus('failed');
      }, STALL_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [status, positionMs, pausePlayback]);

  async function startPlayback() {
    claimPlayback();
    loadControllerRef.current = new AbortController();
    const { signal } = loadControllerRef.current;
    setStatus('loading');
    let nextStatus: PlaybackStatus = 'playing';
    try {
      await audioPlayer.startPlayback(uri, {
        onProgress: setPositionMs,
        onEnd: stopPlayback,
      });
      if (positionMs > 0 && !signal.aborted) {
        await audioPlayer.seekTo(positionMs);
      }
    } catch {
      nextStatus = 'failed';
    }
    if (!signal.aborted) {
      setStatus(nextStatus);
    }
  }

  function resumePlayback() {
    setStatus('playing');
    audioPlayer.resumePlayback().catch(() => setStatus('failed'));
  }

  /** Before playback starts, this sets the position that it will start from. */
  function seekTo(nextPositionMs: number) {
    setPositionMs(nextPositionMs);
    if (status === 'playing' || status === 'paused') {
      audioPlayer.seekTo(nextPositionMs).catch(() => setStatus('failed'));
    }
  }

  const togglePlayback = {
    idle: startPlayback,
    failed: startPlayback,
    loading: stopPlayback,
    playing: pausePlayback,
    paused: resumePlayback,
  }[status];

  return { status, positionMs, togglePlayback, seekTo };
}
