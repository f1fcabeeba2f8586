import type { RealtimeEvent, RealtimeMessage } from '../../src/api/generated';

/** Jest's global `WebSocket`. It stays connecting until a test calls `acceptConnection`. */
export class FakeWebSocket {
  static CONNECTING = 0;
  static OPEN = 1;
  static CLOSED = 3;
  static latest: FakeWebSocket;

  readyState = FakeWebSocket.CONNECTING;
  sentMessages: RealtimeMessage[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;

  constructor(public url: string) {
    FakeWebSocket.latest = this;
  }

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.readyState = FakeWebSocket.CLOSED;
    this.onclose?.();
  }

  acceptConnection() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen?.();
  }

  emitEvent(event: RealtimeEvent) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}
