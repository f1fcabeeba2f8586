import { useCallback, useEffect, useState } from 'react';
import { useIsOffline } from '../device/useIsOffline';

/** A `deferred` photo has not been on screen, so nothing is downloaded. */
export type PhotoLoadState = 'deferred' | 'requested' | 'failed';

/** Tracks the current photo of a pager, and which photos may be downloaded. */
export function usePhotoPaging(photos: { id: string }[], initialIndex = 0) {
  const isOffline = useIsOffline();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const currentId = photos[currentIndex].id;
  const [visitedIds, setVisitedIds] = useState([currentId]);
  const [failedIds, setFailedIds] = useState<string[]>([]);

  if (!visitedIds.includes(currentId)) {
    setVisitedIds([...visitedIds, currentId]);
  }

  useEffect(() => {
    if (!isOffline) {
      setFailedIds([]);
    }
  }, [isOffline]);

  const markFailed = useCallback(
    (photoId: string) => setFailedIds(ids => [...ids, photoId]),
    [],
  );

  function getLoadState(photoId: string): PhotoLoadState {
    if (failedIds.includes(photoId)) {
      return 'failed';
    }
    return visitedIds.includes(photoId) ? 'requested' : 'deferred';
  }

  return {
    currentIndex,
    setCurrentIndex,
    hasCurrentFailed: failedIds.includes(currentId),
    getLoadState,
    markFailed,
    retryCurrent: () => setFailedIds(ids => ids.filter(id => id !== currentId)),
  };
}
