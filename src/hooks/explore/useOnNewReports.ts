import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useNewReportsSignal } from '../realtime/useNewReportsSignal';

/** Bounds the data that an open Explore uses during a burst of reports. */
const MIN_INTERVAL_MS = 30_000;

/**
 * Calls `listener` when the server announces reports, from anywhere in Ghana.
 * An announcement waits while another screen is shown.
 */
export function useOnNewReports(listener: () => void): void {
  const isFocused = useIsFocused();
  const announcedAt = useNewReportsSignal();
  const handledAtRef = useRef(0);
  const throttledListener = useThrottledCallback(listener, MIN_INTERVAL_MS);

  useEffect(() => throttledListener.cancel, [throttledListener]);

  useEffect(() => {
    if (isFocused && announcedAt !== handledAtRef.current) {
      handledAtRef.current = announcedAt;
      throttledListener();
    }
  }, [announcedAt, isFocused, throttledListener]);
}
