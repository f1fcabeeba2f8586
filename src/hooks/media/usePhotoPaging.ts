import { useCallback, useEffect, useState } from 'react';
import { useIsOffline } from '../device/useIsOffline';

/** A `deferred` photo has not been on screen, so nothing is downloaded. */
export type PhotoLoadState = 'deferred' | 'requested' | 'failed';

type Photo = { id: string; uri: string };

/** Tracks the current photo of a pager, and which photos may be downloaded. */
export function usePhotoPaging(photos: Photo[], initialIndex = 0) {
  const isOffline = useIsOffline();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const { id: currentId, uri: currentUri } = photos[currentIndex];
  const [visitedIds, setVisitedIds] = useState([currentId]);
  const [failedUris, setFailedUris] = useState<string[]>([]);
  // Hiding or restoring a report changes its photos' URIs.
  const urisKey = photos.map(photo => photo.uri).join();

  if (!visitedIds.includes(currentId)) {
    setVisitedIds([...visitedIds, currentId]);
  }

  useEffect(() => {
    if (!isOffline) {
      setFailedUris([]);
    }
  }, [isOffline, urisKey]);

  const markUriFailed = useCallback(
    (uri: string) => setFailedUris(uris => [...uris, uri]),
    [],
  );

  function getLoadState({ id, uri }: Photo): PhotoLoadState {
    if (failedUris.includes(uri)) {
      return 'failed';
    }
    return visitedIds.includes(id) ? 'requested' : 'deferred';
  }

  return {
    currentIndex,
    setCurrentIndex,
    hasCurrentFailed: failedUris.includes(currentUri),
    getLoadState,
    markUriFailed,
    retryCurrentPhoto: () =>
      setFailedUris(uris => uris.filter(uri => uri !== currentUri)),
  };
}
