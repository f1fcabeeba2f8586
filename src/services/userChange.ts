import { clearOfflineCache } from '../api/offlineCache';
import { queryClient } from '../api/queryClient';
import { closeScreens, removeScreens } from '../navigation/rootNavigation';
import { cancelPendingAction } from '../navigation/signInFlow';
import type { RootStackParamList } from '../navigation/types';
import { clearPlace } from '../stores/exploreStore';
import { clearRecentPlaces } from '../stores/recentPlacesStore';
import { getCurrentUser, subscribeToUserChange } from '../stores/sessionStore';
import { clearQueuedToasts } from '../stores/toastStore';
import type { Unsubscribe } from './types';

type RouteNames = (keyof RootStackParamList)[];

const ACCOUNT_ROUTE_NAMES: RouteNames = [
  'EditProfile',
  'ChooseArea',
  'VerifyContact',
  'DeleteData',
  'AlertSettings',
  'Notifications',
  'Flag',
  'BlockedPeople',
];

/** These show one user's unsent work, so they close only when another user signs in. */
const FORM_ROUTE_NAMES: RouteNames = [
  'AddUpdate',
  'EditReport',
  'ResolveReport',
  'SendingReport',
];

/** A mutation that waits for an earlier one would be sent as the next user. */
function removeQueuedMutations(): void {
  const cache = queryClient.getMutationCache();
  for (const mutation of cache.getAll()) {
    if (mutation.state.isPaused) {
      cache.remove(mutation);
    }
  }
}

/** Keeps one account's data and screens from the next person on the phone. */
export function startUserChangeCleanup(): Unsubscribe {
  let lastUserId = getCurrentUser()?.id;

  return subscribeToUserChange(() => {
    const userId = getCurrentUser()?.id;
    clearOfflineCache();
    removeQueuedMutations();
    clearQueuedToasts();
    if (!userId) {
      closeScreens(ACCOUNT_ROUTE_NAMES);
      clearRecentPlaces();
      clearPlace();
      return;
    }
    if (userId !== lastUserId && removeScreens(FORM_ROUTE_NAMES)) {
      // The action may be the previous user's Post.
      cancelPendingAction();
    }
    lastUserId = userId;
  });
}
