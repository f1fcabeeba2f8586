import type { RealtimeEvent, RealtimeMessage } from '../../api/generated';

// Under the 60 s after which a proxy typically drops an idle connection.
export const HEARTBEAT_INTERVAL_MS = 45_000;
export const RESPONSE_TIMEOUT_MS = 15_000;
const MIN_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

type Handlers = {
  /** The server keeps nothing between connections: send the subscriptions here. */
  onOpen(): void;
  onEvent(event: RealtimeEvent): void;
};

/** The jitter spreads out the phones that a server restart disconnected at once. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return delayMs * (1 - Math.random() / 2);
}

/** Stays connected until closed, and emits `resync` each time it has connected. */
export class ReconnectingSocket {
  private socket: WebSocket | undefined;
  /** The next heartbeat, response timeout or reconnection: never two at once. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private hasReceivedPong = false;

  constructor(private url: string, private handlers: Handlers) {
    this.openSocket();
  }

  /** Drops the message while disconnected. */
  sendMessage(message: RealtimeMessage): void {
    if (this.socket?.readyState === WebSocket.OPEN) {
      this.socket.send(JSON.stringify(message));
    }
  }

  scheduleReconnect(): void {
    this.close();
    this.setTimer(
      () => this.openSocket(),
      getReconnectDelayMs(this.failureCount++),
    );
  }

  close(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    if (socket) {
      // Android ignores close() on a socket that is still connecting.
      socket.onopen = () => socket.close();
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      this.socket = undefined;
    }
  }

  private openSocket(): void {
    this.hasReceivedPong = false;
    this.socket = new WebSocket(this.url);
    this.socket.onopen = () => {
      this.handlers.onOpen();
      this.sendPing();
    };
    this.socket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data));
    this.socket.onclose = () => this.scheduleReconnect();
    this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
  }

  private sendPing(): void {
    this.sendMessage({ type: 'ping' });
    this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
  }

  private handleEvent(event: RealtimeEvent): void {
    if (event.type !== 'pong') {
      this.handlers.onEvent(event);
      return;
    }
    this.failureCount = 0;
    this.setTimer(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
    // The first pong follows the subscriptions, so a refetch now misses nothing.
    if (!this.hasReceivedPong) {
      this.hasReceivedPong = true;
      this.handlers.onEvent({ type: 'resync' });
    }
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
