import { createAudioPlayer } from '../../../src/services/native/audioPlayer';
import { sounds } from './support/nitroSoundMock';

jest.mock('react-native-nitro-sound', () => ({
  createSound: require('./support/nitroSoundMock').createSound,
}));

let player;
let listeners;

beforeEach(() => {
  player = createAudioPlayer();
  listeners = { onProgress: jest.fn(), onEnd: jest.fn() };
});

function requestPlayback() {
  return player.startPlayback('file:///cache/a.m4a', listeners);
}

async function startPlayback() {
  const start = requestPlayback();
  sounds.at(-1).finishStart();
  await start;
  return sounds.at(-1);
}

it('reports the position in milliseconds', async () => {
  const sound = await startPlayback();

  sound.listeners.play({ currentPosition: 1500, duration: 9000 });

  expect(listeners.onProgress).toHaveBeenCalledWith(1500);
});

it('reports the end of the playback', async () => {
  const sound = await startPlayback();

  sound.listeners.end({ currentPosition: 9000, duration: 9000 });

  expect(listeners.onEnd).toHaveBeenCalledWith();
});

it.each([
  ['pausePlayback', 'pausePlayer', []],
  ['resumePlayback', 'resumePlayer', []],
  ['seekTo', 'seekToPlayer', [4000]],
])('forwards %s to %s', async (method, libraryMethod, parameters) => {
  const sound = await startPlayback();

  await player[method](...parameters);

  expect(sound[libraryMethod]).toHaveBeenCalledWith(...parameters);
});

it('stops the current playback when another starts', async () => {
  await startPlayback();

  await startPlayback();

  expect(sounds.map(sound => sound.isRunning)).toEqual([false, true]);
});

it('removes its listeners on stop', async () => {
  const sound = await startPlayback();

  await player.stopPlayback();

  expect(sound.listeners).toEqual({});
});

it('stops a download that completes after the stop', async () => {
  const start = requestPlayback();
  await player.stopPlayback();

  sounds[0].finishStart();
  await start;

  expect(sounds[0].isRunning).toBe(false);
});

it('ignores the rejection of a start that was stopped', async () => {
  const start = requestPlayback();
  await player.stopPlayback();

  sounds[0].failStart(new Error('Player start was superseded'));

  await expect(start).resolves.toBeUndefined();
});

it('rejects when the audio cannot be loaded', async () => {
  const start = requestPlayback();

  sounds[0].failStart(new Error('MediaPlayer error'));

  await expect(start).rejects.toThrow('MediaPlayer error');
});
