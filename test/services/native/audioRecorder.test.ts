import { createAudioRecorder } from '../../../src/services/native/audioRecorder';
import { sounds } from './support/nitroSoundMock';

jest.mock('react-native-blob-util', () => require('./support/blobUtilMock'));
jest.mock('react-native-nitro-sound', () => ({
  createSound: require('./support/nitroSoundMock').createSound,
}));

beforeEach(() => jest.clearAllMocks());

async function startRecorder(onProgress = jest.fn()) {
  const recorder = createAudioRecorder();
  const start = recorder.startRecording(onProgress);
  sounds[0].finishStart();
  await start;
  return recorder;
}

it('records an M4A into the cache directory', async () => {
  const recorder = await startRecorder();

  expect(await recorder.stopRecording()).toMatch(/^file:\/\/\/cache\/.+\.m4a$/);
});

it('uses the low preset with metering and no numeric setting', async () => {
  await startRecorder();

  expect(sounds[0].startRecorder).toHaveBeenCalledWith(
    expect.any(String),
    { AudioQuality: 'low' },
    true,
  );
});

it('sets the progress interval in seconds', async () => {
  await startRecorder();

  expect(sounds[0].setSubscriptionDuration).toHaveBeenCalledWith(0.1);
});

it.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
  [undefined, 0],
])('reports %s dBFS as level %s', async (currentMetering, level) => {
  const onProgress = jest.fn();
  await startRecorder(onProgress);

  sounds[0].listeners.record({ currentPosition: 1500, currentMetering });

  expect(onProgress).toHaveBeenCalledWith({ elapsedMs: 1500, level });
});

it('resolves null for a second stop', async () => {
  const recorder = await startRecorder();
  await recorder.stopRecording();

  expect(await recorder.stopRecording()).toBeNull();
});

it('has nothing to stop after a failed start', async () => {
  const recorder = createAudioRecorder();
  const start = recorder.startRecording(jest.fn());

  sounds[0].failStart(new Error('microphone is busy'));

  await expect(start).rejects.toThrow('microphone is busy');
  expect(await recorder.stopRecording()).toBeNull();
});

it('releases the microphone when stopped during the start', async () => {
  const recorder = createAudioRecorder();
  recorder.startRecording(jest.fn());

  const stop = recorder.stopRecording();
  sounds[0].finishStart();
  await stop;

  expect(sounds[0].isRunning).toBe(false);
});

it('stops again after a rejected stop', async () => {
  const recorder = await startRecorder();
  jest
    .spyOn(sounds[0], 'stopRecorder')
    .mockRejectedValueOnce(new Error('stop failed'));

  await expect(recorder.stopRecording()).rejects.toThrow('stop failed');
  expect(sounds[0].isRunning).toBe(false);
});
