import { useCallback, useEffect, useRef, useState } from 'react';
import {
  MediaError,
  type MediaErrorCode,
} from '../../services/media/mediaError';
import { getServices } from '../../services/registry';
import { useOnBackground } from '../useOnBackground';

const PERMISSION_ERROR_PATTERN = /_(denied|blocked)$/;

/**
 * Runs one capture task at a time, with the screen on, and keeps its error. Its
 * signal aborts on `abortTask` and on unmount.
 */
export function useMediaTask(onBusyChange: (isBusy: boolean) => void) {
  const controllerRef = useRef<AbortController | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<MediaErrorCode | null>(null);

  const abortTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => abortTask, [abortTask]);

  const clearError = () => setErrorCode(null);
  // The user may grant the permission in Settings, which would make its notice false.
  useOnBackground(PERMISSION_ERROR_PATTERN.test(errorCode ?? ''), clearError);

  function setController(controller: AbortController | null) {
    controllerRef.current = controller;
    setIsBusy(controller !== null);
    onBusyChange(controller !== null);
  }

  async function runTask(
    fallbackErrorCode: MediaErrorCode,
    task: (signal: AbortSignal) => Promise<void>,
  ) {
    if (controllerRef.current) {
      return;
    }
    const controller = new AbortController();
    setController(controller);
    setErrorCode(null);
    const releaseWakeLock = getServices().acquireWakeLock();
    try {
      await task(controller.signal);
    } catch (error) {
      setErrorCode(
        error instanceof MediaError ? error.code : fallbackErrorCode,
      );
    } finally {
      releaseWakeLock();
      setController(null);
    }
  }

  return {
    isBusy,
    errorCode,
    runTask,
    abortTask,
    clearError,
  };
}
