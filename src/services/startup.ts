import { focusManager, onlineManager } from '@tanstack/react-query';
import { configureApiClient } from '../api/client';
import { restoreOfflineCache, startOfflineCache } from '../api/offlineCache';
import { useAlertOfferStore } from '../stores/alertOfferStore';
import { useDraftStore } from '../stores/draftStore';
import { useExploreStore } from '../stores/exploreStore';
import { useOutboxStore } from '../stores/outboxStore';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useRecentPlacesStore } from '../stores/recentPlacesStore';
import { useSessionStore } from '../stores/sessionStore';
import { useUpdateDraftStore } from '../stores/updateDraftStore';
import { isInForeground, subscribeToForeground } from './appState';
import {
  deleteUnreferencedMedia,
  reconcileMissingMedia,
  removeSubmittedDrafts,
} from './deviceCleanup';
import { startOutbox } from './outbox/scheduler';
import { startPush } from './push/startPush';
import { startRealtime } from './realtime/realtime';
import { getServices, setServices } from './registry';
import type { Services, Unsubscribe } from './types';
import { startUserChangeCleanup } from './userChange';

const PERSISTED_STORES = [
  useSessionStore,
  useDraftStore,
  useUpdateDraftStore,
  useOutboxStore,
  usePreferencesStore,
  useRecentPlacesStore,
  useExploreStore,
  useAlertOfferStore,
];

export function connectServices(services: Services): void {
  setServices(services);
  configureApiClient(services.apiBaseUrl);
  onlineManager.setEventListener(services.connectivity.subscribe);
  focusManager.setEventListener(subscribeToForeground);
  // On Android, JavaScript outlives the activity and misses its return while unmounted.
  focusManager.setFocused(isInForeground());
}

/**
 * Loads what the app stored on the phone. Resolves false if drafts or the outbox
 * are unreadable: the app must not run then, because it would overwrite them.
 */
export async function restoreDeviceState(): Promise<boolean> {
  await Promise.all(PERSISTED_STORES.map(store => store.persist.rehydrate()));
  if (
    !useDraftStore.persist.hasHydrated() ||
    !useUpdateDraftStore.persist.hasHydrated() ||
    !useOutboxStore.persist.hasHydrated()
  ) {
    return false;
  }
  // None of these holds the user's work, so a failure does not stop the launch.
  await Promise.allSettled([
    restoreOfflineCache(),
    removeSubmittedDrafts(),
    reconcileMissingMedia(),
    deleteUnreferencedMedia(),
    getServices().files.deleteTemporaryMedia(),
  ]);
  return true;
}

export function startSynchronization(): Unsubscribe {
  const subscriptions = [
    startOfflineCache(),
    startUserChangeCleanup(),
    startOutbox(),
    startRealtime(),
    startPush(),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
