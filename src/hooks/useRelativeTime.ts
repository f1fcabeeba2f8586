import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { formatRelativeTime } from '../utils/ghanaTime';

const UPDATE_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, UPDATE_INTERVAL_MS);
  // Timers do not run while the app is in the background.
  const unsubscribeFromFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}

/** Keeps "25 min ago" current. It re-renders only when that text changes. */
export function useRelativeTime(timestamp: string): string {
  return useSyncExternalStore(subscribeToClock, () =>
    formatRelativeTime(timestamp),
  );
}
