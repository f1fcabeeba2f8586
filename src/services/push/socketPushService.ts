import { Platform } from 'react-native';
import { getNotification, savePushToken } from '../../api/generated';
import { addRealtimeListener } from '../realtime/realtime';
import type { Unsubscribe } from '../types';
import type { PushMessageHandler, PushService } from './types';

function receiveMessages(
  token: string,
  handler: PushMessageHandler,
): Unsubscribe {
  const controller = new AbortController();
  const options = { signal: controller.signal, throwOnError: false } as const;
  let isTokenSaved = false;
  let lastDelivery = Promise.resolve();

  async function saveToken() {
    const { error } = await savePushToken({
      body: { token, platform: Platform.OS },
      ...options,
    });
    isTokenSaved = error === undefined;
  }

  // The socket carries only an id. A message that cannot be fetched is dropped
  // here, and is still listed in Notifications.
  async function deliverMessage(id: string) {
    const { data } = await getNotification({ path: { id }, ...options });
    if (data) {
      handler(data);
    }
  }

  saveToken();
  const removeListener = addRealtimeListener(event => {
    if (event.type === 'notification') {
      // In order, so that a slow response cannot replace a newer message's banner.
      lastDelivery = lastDelivery.then(() =>
        deliverMessage(event.notificationId),
      );
    } else if (event.type === 'resync' && !isTokenSaved) {
      saveToken();
    }
  });
  return () => {
    removeListener();
    controller.abort();
  };
}

/** Delivers messages over the app's WebSocket, so only while the app is open. */
export function createSocketPushService(): PushService {
  const handlers = new Set<PushMessageHandler>();
  let stopReceiving: Unsubscribe | undefined;

  return {
    register(token) {
      stopReceiving?.();
      stopReceiving = receiveMessages(token, message =>
        handlers.forEach(handler => handler(message)),
      );
    },
    unregister() {
      stopReceiving?.();
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
