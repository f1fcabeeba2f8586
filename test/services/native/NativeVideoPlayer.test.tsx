import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import NativeVideoPlayer from '../../../src/services/native/NativeVideoPlayer';

jest.mock('react-native-video', () => 'Video');

it('plays the URI with the platform controls', () => {
  render(<NativeVideoPlayer uri="file:///a.mp4" />);

  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///a.mp4' },
    controls: true,
  });
});

it.each([
  ['onLoad', { duration: 18 }],
  ['onError', { error: { errorString: 'ERROR_CODE_IO_BAD_HTTP_STATUS' } }],
  ['onError', { error: { code: -1100, domain: 'NSURLErrorDomain' } }],
])('calls %s without the platform payload %j', (propName, payload) => {
  const handler = jest.fn();
  render(
    <NativeVideoPlayer uri="file:///a.mp4" {...{ [propName]: handler }} />,
  );

  fireEvent(screen.root, propName, payload);

  expect(handler).toHaveBeenCalledWith();
});

describe('a video that ends in full screen', () => {
  const onEnd = jest.fn();

  beforeEach(() => {
    onEnd.mockClear();
    render(<NativeVideoPlayer uri="file:///a.mp4" onEnd={onEnd} />);
    fireEvent(screen.root, 'fullscreenPlayerDidPresent');
    fireEvent(screen.root, 'end');
  });

  it('is not reported while full screen is open', () => {
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('is not reported once it plays again', () => {
    fireEvent(screen.root, 'playbackStateChanged', { isPlaying: true });
    fireEvent(screen.root, 'fullscreenPlayerDidDismiss');

    expect(onEnd).not.toHaveBeenCalled();
  });

  it('is reported when full screen closes', () => {
    fireEvent(screen.root, 'fullscreenPlayerDidDismiss');

    expect(onEnd).toHaveBeenCalledTimes(1);
  });
});

describe('an interruption', () => {
  let player;

  function enterBackground() {
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;
    act(() => emitAppState('background'));
  }

  beforeEach(() => {
    player = { pause: jest.fn(), setFullScreen: jest.fn() };
    render(<NativeVideoPlayer uri="file:///a.mp4" />, {
      createNodeMock: () => player,
    });
  });

  it.each([
    ['in the background', enterBackground],
    [
      'when earphones are unplugged',
      () => fireEvent(screen.root, 'audioBecomingNoisy'),
    ],
    [
      'when audio focus is lost',
      () =>
        fireEvent(screen.root, 'audioFocusChanged', { hasAudioFocus: false }),
    ],
  ])('pauses %s', (_case, interruptPlayback) => {
    interruptPlayback();

    expect(player.pause).toHaveBeenCalledTimes(1);
  });

  it('asks the player to leave full screen in the background', () => {
    enterBackground();

    expect(player.setFullScreen).toHaveBeenCalledWith(false);
  });
});
