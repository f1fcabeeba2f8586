import { AppState } from 'react-native';
import type { Unsubscribe } from './types';

export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Under a permission dialog, iOS is `inactive`, which counts as foreground, and Android `background`. */
export function subscribeToForeground(
  listener: (isForeground: boolean) => void,
): Unsubscribe {
  const subscription = AppState.addEventListener('change', status =>
    listener(status !== 'background'),
  );
  return () => subscription.remove();
}

export function subscribeToBackground(listener: () => void): Unsubscribe {
  return subscribeToForeground(isForeground => {
    if (!isForeground) {
      listener();
    }
  });
}

export async function waitForForeground(): Promise<void> {
  if (!isInForeground()) {
    // The next change can only be to the foreground.
    await new Promise<void>(resolve => {
      const unsubscribe = subscribeToForeground(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}
