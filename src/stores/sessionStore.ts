import type { SessionResponse, UserResponse } from '../api/generated';
import { createPersistedStore } from './createPersistedStore';

type SessionState = { session: SessionResponse | null };

export const useSessionStore = createPersistedStore<SessionState>({
  key: 'dawuro.session',
  version: 1,
  initialState: { session: null },
  storageName: 'secureStorage',
});

export function useCurrentUser(): UserResponse | undefined {
  return useSessionStore(state => state.session?.user);
}

export function getCurrentUser(): UserResponse | undefined {
  return useSessionStore.getState().session?.user;
}

export function startSession({
  accessToken,
  refreshToken,
  user,
}: SessionResponse): void {
  useSessionStore.setState({ session: { accessToken, refreshToken, user } });
}

export function endSession(): void {
  useSessionStore.setState({ session: null });
}

export function setCurrentUser(user: UserResponse): void {
  const { session } = useSessionStore.getState();
  if (session) {
    useSessionStore.setState({ session: { ...session, user } });
  }
}

/** Calls `listener` on each sign-in and sign-out. */
export function subscribeToUserChange(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (state.session?.user.id !== previousState.session?.user.id) {
      listener();
    }
  });
}
