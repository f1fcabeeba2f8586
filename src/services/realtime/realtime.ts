import { focusManager, onlineManager } from '@tanstack/react-query';
import type { RealtimeEvent } from '../../api/generated';
import { refreshAccessToken } from '../../api/tokenRefresh';
import { resolveApiUrl } from '../../api/urls';
import {
  subscribeToUserChange,
  useSessionStore,
} from '../../stores/sessionStore';
import type { Unsubscribe } from '../types';
import { ReconnectingSocket } from './ReconnectingSocket';

const MAX_SUBSCRIBED_REPORTS = 20;

type Listener = (event: RealtimeEvent) => void;
type Topics = { reportId?: string; newReports?: boolean };

const topicsByListener = new Map<Listener, Topics>();
let socket: ReconnectingSocket | undefined;
let sentAccessToken: string | undefined;
let hasRefreshedToken = false;

function sendSubscriptions(): void {
  const topics = [...topicsByListener.values()];
  socket?.sendMessage({
    type: 'subscribe',
    // The newest subscriptions belong to the screens at the top of the stack.
    reportIds: topics
      .flatMap(({ reportId }) => reportId ?? [])
      .slice(-MAX_SUBSCRIBED_REPORTS),
    newReports: topics.some(({ newReports }) => newReports),
  });
}

function getAccessToken(): string | undefined {
  return useSessionStore.getState().session?.accessToken;
}

function sendAccessToken(): void {
  sentAccessToken = getAccessToken();
  if (sentAccessToken) {
    socket?.sendMessage({ type: 'authenticate', accessToken: sentAccessToken });
  }
}

function handleRefusedToken(): void {
  if (getAccessToken() !== sentAccessToken) {
    // An HTTP request has already refreshed it.
    sendAccessToken();
  } else if (!hasRefreshedToken) {
    hasRefreshedToken = true;
    refreshAccessToken().then(sendAccessToken, () =>
      socket?.scheduleReconnect(),
    );
  }
}

function handleOpen(): void {
  hasRefreshedToken = false;
  sendAccessToken();
  sendSubscriptions();
}

function handleEvent(event: RealtimeEvent): void {
  if (event.type === 'unauthenticated') {
    handleRefusedToken();
  }
  [...topicsByListener.keys()].forEach(listener => listener(event));
}

function closeSocket(): void {
  socket?.close();
  socket = undefined;
}

function updateConnection(): void {
  if (focusManager.isFocused() && onlineManager.isOnline()) {
    const url = resolveApiUrl('/realtime').replace(/^http/, 'ws');
    socket ??= new ReconnectingSocket(url, {
      onOpen: handleOpen,
      onEvent: handleEvent,
    });
  } else {
    closeSocket();
  }
}

/** Keeps a connection while the app is in the foreground and online. */
export function startRealtime(): Unsubscribe {
  const subscriptions = [
    focusManager.subscribe(updateConnection),
    onlineManager.subscribe(updateConnection),
    subscribeToUserChange(() => {
      closeSocket();
      updateConnection();
    }),
  ];
  updateConnection();
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    closeSocket();
  };
}

/**
 * Calls `listener` with every event. Notifications and `resync` always arrive;
 * report events arrive only while some listener names them in `topics`.
 */
export function addRealtimeListener(
  listener: Listener,
  topics: Topics = {},
): Unsubscribe {
  topicsByListener.set(listener, topics);
  sendSubscriptions();
  return () => {
    topicsByListener.delete(listener);
    sendSubscriptions();
  };
}
