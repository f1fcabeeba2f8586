import { startRealtime } from '../../src/services/realtime/realtime';
import { connectServices } from '../../src/services/startup';
import { endSession } from '../../src/stores/sessionStore';
import { createFakeServices } from '../fakes/services';
import { FakeWebSocket } from '../fakes/webSocket';

/** Gives each test in the file an open guest connection, without the app. */
export function setUpRealtime() {
  let stopRealtime: () => void;
  beforeEach(() => {
    connectServices(createFakeServices());
    endSession();
    stopRealtime = startRealtime();
    FakeWebSocket.latest.acceptConnection();
  });
  afterEach(() => stopRealtime());
}
