import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

let stopActivePlayer: (() => void) | null = null;

export function stopActivePlayback(): void {
  stopActivePlayer?.();
  stopActivePlayer = null;
}

/**
 * Returns a function that a player calls before it starts. `stopPlayer` runs
 * when another player starts, the screen loses focus or the player unmounts.
 * It identifies the player, so it must be the same function on every render.
 */
export function useExclusivePlayback(stopPlayer: () => void): () => void {
  useFocusEffect(
    useCallback(
      () => () => {
        if (stopActivePlayer === stopPlayer) {
          stopActivePlayback();
        }
      },
      [stopPlayer],
    ),
  );

  return function claimPlayback() {
    if (stopActivePlayer !== stopPlayer) {
      stopActivePlayback();
      stopActivePlayer = stopPlayer;
    }
  };
}
