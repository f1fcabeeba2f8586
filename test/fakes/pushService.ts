import type { NotificationResponse } from '../../src/api/generated';
import type { PushMessageHandler } from '../../src/services/push/types';

export function createFakePushService() {
  const handlers = new Set<PushMessageHandler>();
  let registeredToken: string | null = null;
  return {
    getToken: () => registeredToken,
    /** Delivers a scripted message, if the device is registered. */
    emitMessage(message: NotificationResponse) {
      if (registeredToken !== null) {
        handlers.forEach(handler => handler(message));
      }
    },
    register(token: string) {
      registeredToken = token;
    },
    unregister() {
      registeredToken = null;
    },
    onMessage(handler: PushMessageHandler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
