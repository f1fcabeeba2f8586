import { createPersistedStore } from './createPersistedStore';

type AlertOfferState = { offeredUserIds: string[] };

export const useAlertOfferStore = createPersistedStore<AlertOfferState>({
  key: 'dawuro.alertOffer',
  version: 1,
  initialState: { offeredUserIds: [] },
});

export function hasSeenAlertOffer(userId: string): boolean {
  return useAlertOfferStore.getState().offeredUserIds.includes(userId);
}

export function recordAlertOffer(userId: string): void {
  useAlertOfferStore.setState(({ offeredUserIds }) => ({
    offeredUserIds: [...offeredUserIds, userId],
  }));
}
