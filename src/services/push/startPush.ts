import { v4 as createUuid } from 'uuid';
import type { EventKind } from '../../api/generated';
import { refreshQueries } from '../../api/queryClient';
import { notificationKeys } from '../../hooks/notifications/notificationKeys';
import { reportKeys } from '../../hooks/reports/reportKeys';
import { hidePushBanner, showPushBanner } from '../../stores/pushBannerStore';
import {
  getCurrentUser,
  subscribeToUserChange,
} from '../../stores/sessionStore';
import { addRealtimeListener } from '../realtime/realtime';
import { getServices } from '../registry';
import type { Unsubscribe } from '../types';

const EVENTS_WITHOUT_STATUS_CHANGE: EventKind[] = [
  'new_report',
  'comment',
  'progress',
];

function refreshNotifications(): void {
  refreshQueries(notificationKeys.all);
}

function refreshOwnLists(kind: EventKind): void {
  if (!EVENTS_WITHOUT_STATUS_CHANGE.includes(kind)) {
    refreshQueries(reportKeys.mine());
    refreshQueries(reportKeys.following());
  }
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
      refreshOwnLists(message.kind);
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
