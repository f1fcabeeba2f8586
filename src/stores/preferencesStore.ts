import { createPersistedStore } from './createPersistedStore';

type PreferencesState = { disclaimerAcceptedAt: string | null };

export const usePreferencesStore = createPersistedStore<PreferencesState>({
  key: 'dawuro.preferences',
  version: 1,
  initialState: { disclaimerAcceptedAt: null },
});

export function acceptDisclaimer(): void {
  usePreferencesStore.setState({
    disclaimerAcceptedAt: new Date().toISOString(),
  });
}
