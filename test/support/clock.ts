/** Enough for a chain of mocked requests to finish. */
const EVENT_LOOP_TURN_COUNT = 20;

export function installFakeClock() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

/** Lets the requests that are due finish. */
export async function waitForRequests() {
  for (let turnIndex = 0; turnIndex < EVENT_LOOP_TURN_COUNT; turnIndex++) {
    await new Promise(setImmediate);
  }
}

export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await waitForRequests();
}
