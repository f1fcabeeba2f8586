import { createContext, useContext, useEffect, useId } from 'react';
import { create } from 'zustand';

/** The ids of the open overlays, lowest first. */
const useOverlayStore = create<{ ids: string[] }>(() => ({ ids: [] }));

/** The id of the enclosing overlay; undefined in a route's own screen. */
export const OverlayContext = createContext<string | undefined>(undefined);

/** Puts an overlay on top of the stack while `isOpen`, and returns its id. */
export function useOverlayId(isOpen: boolean): string {
  const id = useId();

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    useOverlayStore.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOverlayStore.setState(({ ids }) => ({
        ids: ids.filter(openId => openId !== id),
      }));
  }, [id, isOpen]);

  return id;
}

/** Covered content must hide itself, or screen readers would still reach it. */
export function useIsCovered(): boolean {
  const enclosingId = useContext(OverlayContext);
  return useOverlayStore(({ ids }) => ids.at(-1) !== enclosingId);
}
