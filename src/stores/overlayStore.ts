import { create } from 'zustand';

const useOverlayStore = create(() => ({ openCount: 0 }));

export function useHasOpenOverlay(): boolean {
  return useOverlayStore(state => state.openCount > 0);
}

/** Counts a sheet or dialog as open until the returned function is called. */
export function registerOverlay(): () => void {
  useOverlayStore.setState(state => ({ openCount: state.openCount + 1 }));
  return () =>
    useOverlayStore.setState(state => ({ openCount: state.openCount - 1 }));
}
