import type { NotificationResponse } from '../../api/generated';
import type { Unsubscribe } from '../types';

export type PushMessageHandler = (message: NotificationResponse) => void;

export type PushService = {
  /** Starts receiving the signed-in user's messages under `token`. */
  register(token: string): void;
  /** Stops receiving. The server deletes a token when its session ends. */
  unregister(): void;
  onMessage(handler: PushMessageHandler): Unsubscribe;
};
