import { v4 as createUuid } from 'uuid';
import { queryClient } from '../../api/queryClient';
import { notificationKeys } from '../../hooks/notifications/notificationKeys';
import { hidePushBanner, showPushBanner } from '../../stores/pushBannerStore';
import {
  getCurrentUser,
  subscribeToUserChange,
} from '../../stores/sessionStore';
import { addRealtimeListener } from '../realtime/realtime';
import { getServices } from '../registry';
import type { Unsubscribe } from '../types';

function refreshNotifications(): void {
  queryClient.invalidateQueries({ queryKey: notificationKeys.all });
}

/** Keeps the device registered for whoever is signed in, and shows their messages. */
export function startPush(): Unsubscribe {
  const { push } = getServices();

  function updateRegistration() {
    hidePushBanner();
    if (getCurrentUser()) {
      push.register(createUuid());
    } else {
      push.unregister();
    }
  }

  updateRegistration();
  const subscriptions = [
    subscribeToUserChange(updateRegistration),
    push.onMessage(message => {
      showPushBanner(message);
      refreshNotifications();
    }),
    addRealtimeListener(event => {
      if (event.type === 'resync') {
        refreshNotifications();
      }
    }),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    push.unregister();
  };
}
