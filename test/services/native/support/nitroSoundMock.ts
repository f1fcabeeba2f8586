export const sounds = [];

beforeEach(() => {
  sounds.length = 0;
});

/** A start stays pending until the test calls `finishStart` or `failStart`. */
export function createSound() {
  function startSound() {
    return new Promise((resolve, reject) => {
      sound.failStart = reject;
      // As on iOS, a stop that came earlier does not prevent the start.
      sound.finishStart = () => {
        sound.isRunning = true;
        resolve('started');
      };
    });
  }

  const sound = {
    isRunning: false,
    listeners: {},
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(startSound),
    startPlayer: jest.fn(startSound),
    pausePlayer: jest.fn(),
    resumePlayer: jest.fn(),
    seekToPlayer: jest.fn(),
    async stopRecorder() {
      const [path] = sound.startRecorder.mock.lastCall;
      const result = sound.isRunning
        ? `file://${path}`
        : 'recorder already stopped';
      sound.isRunning = false;
      return result;
    },
    async stopPlayer() {
      sound.isRunning = false;
    },
    addRecordBackListener: listener => (sound.listeners.record = listener),
    addPlayBackListener: listener => (sound.listeners.play = listener),
    addPlaybackEndListener: listener => (sound.listeners.end = listener),
    removeRecordBackListener: () => delete sound.listeners.record,
    removePlayBackListener: () => delete sound.listeners.play,
    removePlaybackEndListener: () => delete sound.listeners.end,
  };
  sounds.push(sound);
  return sound;
}
