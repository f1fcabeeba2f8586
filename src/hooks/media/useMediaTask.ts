import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import {
  MediaError,
  type MediaErrorCode,
} from '../../services/media/mediaError';

/**
 * Runs one capture task at a time and keeps its error. The task's signal
 * aborts on `abortTask`, when the screen loses focus, and on unmount.
 */
export function useMediaTask(onBusyChange?: (isBusy: boolean) => void) {
  const controllerRef = useRef<AbortController | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<MediaErrorCode | null>(null);

  const abortTask = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => abortTask, [abortTask]));

  function setController(controller: AbortController | null) {
    controllerRef.current = controller;
    setIsBusy(controller !== null);
    onBusyChange?.(controller !== null);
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
    try {
      await task(controller.signal);
    } catch (error) {
      setErrorCode(
        error instanceof MediaError ? error.code : fallbackErrorCode,
      );
    } finally {
      setController(null);
    }
  }

  return {
    isBusy,
    errorCode,
    runTask,
    abortTask,
    clearError: () => setErrorCode(null),
  };
}
