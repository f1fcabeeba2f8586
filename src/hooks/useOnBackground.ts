import { useEffect, useEffectEvent } from 'react';
import { subscribeToBackground } from '../services/appState';

/** Calls `onBackground` when the app goes to the background while `isEnabled`. */
export function useOnBackground(
  isEnabled: boolean,
  onBackground: () => void,
): void {
  const handleBackground = useEffectEvent(onBackground);

  useEffect(
    () =>
      isEnabled ? subscribeToBackground(() => handleBackground()) : undefined,
    [isEnabled],
  );
}
