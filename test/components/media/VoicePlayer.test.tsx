import { act, fireEvent, screen } from '@testing-library/react-native';
import MediaCarousel from '../../../src/components/media/MediaCarousel';
import { getServices } from '../../../src/services/registry';
import { setAppState } from '../../support/appState';
import { advanceTime, installFakeClock } from '../../support/clock';
import { createDeferred } from '../../support/deferred';
import { buildMedia } from '../../support/factories';
import { pressButton } from '../../support/userActions';
import {
  leaveScreen,
  renderInScreen,
  setOnline,
} from '../../support/renderInScreen';
import { renderMediaPicker } from './support';

const VOICE_NOTE = buildMedia({ kind: 'audio', durationS: 42, thumbUrl: null });
const VIDEO = buildMedia({ kind: 'video', durationS: 12 });

function renderPlayers() {
  return renderInScreen(
    <>
      <MediaCarousel media={[VOICE_NOTE]} />
      <MediaCarousel media={[VIDEO]} />
    </>,
  ).audioPlayer;
}

async function renderPlayingVoiceNote() {
  const audioPlayer = renderPlayers();
  await pressButton('Play voice note');
  const [, listeners] = audioPlayer.startPlayback.mock.lastCall;
  return { audioPlayer, listeners };
}

function incrementSeekPosition() {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

describe('voice player', () => {
  it('keeps the screen on while it plays', async () => {
    await renderPlayingVoiceNote();

    expect(getServices().acquireWakeLock).toHaveBeenCalledTimes(1);
  });

  it('lets the screen time out once it is paused', async () => {
    await renderPlayingVoiceNote();

    await pressButton('Pause voice note');

    const [{ value: releaseWakeLock }] =
      getServices().acquireWakeLock.mock.results;
    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });

  it('offers Retry after 30 s without progress', async () => {
    const { listeners } = await renderPlayingVoiceNote();
    installFakeClock();
    act(() => listeners.onProgress(7000));

    await act(() => advanceTime(30_000));

    expect(screen.getByLabelText('Retry voice note')).toBeOnTheScreen();
  });

  it('shows the position and the duration', async () => {
    const { listeners } = await renderPlayingVoiceNote();

    act(() => listeners.onProgress(7000));

    expect(screen.getByText('0:07 / 0:42')).toBeOnTheScreen();
  });

  it('returns to the start at the end', async () => {
    const { listeners } = await renderPlayingVoiceNote();
    act(() => listeners.onProgress(42_000));

    act(() => listeners.onEnd());

    expect(screen.getByText('0:00 / 0:42')).toBeOnTheScreen();
  });

  it('resumes after a pause without downloading again', async () => {
    const { audioPlayer } = await renderPlayingVoiceNote();

    await pressButton('Pause voice note');
    await pressButton('Play voice note');

    expect(audioPlayer.resumePlayback).toHaveBeenCalled();
    expect(audioPlayer.startPlayback).toHaveBeenCalledTimes(1);
  });

  it('seeks during playback', async () => {
    const { audioPlayer } = await renderPlayingVoiceNote();

    incrementSeekPosition();

    expect(audioPlayer.seekTo).toHaveBeenCalledWith(5000);
  });

  it('seeks to where a drag ends', async () => {
    const { audioPlayer } = await renderPlayingVoiceNote();
    const seekBar = screen.getByRole('adjustable');
    fireEvent(seekBar, 'layout', { nativeEvent: { layout: { width: 200 } } });

    fireEvent(seekBar, 'responderGrant', {
      nativeEvent: { pageX: 70, locationX: 10 },
    });
    // Android measures this locationX from the bar under the finger.
    fireEvent(seekBar, 'responderRelease', {
      nativeEvent: { pageX: 160, locationX: 2 },
    });

    expect(audioPlayer.seekTo).toHaveBeenCalledWith(21_000);
  });

  it('starts from a position chosen beforehand', async () => {
    const audioPlayer = renderPlayers();
    incrementSeekPosition();

    await pressButton('Play voice note');

    expect(audioPlayer.seekTo.mock.calls).toEqual([[5000]]);
  });

  it('pauses when the app goes to the background', async () => {
    const { audioPlayer } = await renderPlayingVoiceNote();

    await setAppState('background');

    expect(audioPlayer.pausePlayback).toHaveBeenCalled();
  });

  it('stops when its screen is left', async () => {
    const { audioPlayer } = await renderPlayingVoiceNote();

    await leaveScreen();

    expect(audioPlayer.stopPlayback).toHaveBeenCalled();
  });

  it('stops when a video starts', async () => {
    const { audioPlayer } = await renderPlayingVoiceNote();

    await pressButton(/Play video/);

    expect(audioPlayer.stopPlayback).toHaveBeenCalled();
  });

  it('stops a video when it starts', async () => {
    renderPlayers();
    await pressButton(/Play video/);

    await pressButton('Play voice note');

    expect(screen.queryByTestId('video-player')).toBeNull();
  });

  it('stays stopped when a cancelled download completes', async () => {
    const download = createDeferred();
    renderPlayers().startPlayback.mockReturnValue(download.promise);
    await pressButton('Play voice note');

    await pressButton('Stop loading voice note');
    await act(async () => download.resolve());

    expect(
      screen.getByRole('button', { name: 'Play voice note' }),
    ).toBeOnTheScreen();
  });

  it('offers Retry when the download fails', async () => {
    renderPlayers().startPlayback.mockRejectedValue(new Error('status 404'));

    await pressButton('Play voice note');

    expect(
      screen.getByRole('button', { name: 'Retry voice note' }),
    ).toBeOnTheScreen();
  });

  it('says that a remote voice note needs a connection when offline', async () => {
    renderPlayers();

    await setOnline(false);

    expect(
      screen.getByText('This voice note needs a connection'),
    ).toBeOnTheScreen();
  });

  it("plays a draft's voice note offline", async () => {
    const { services } = renderMediaPicker([{ kind: 'audio', durationS: 5 }]);
    await setOnline(false);

    await pressButton('Play voice note');

    expect(services.audioPlayer.startPlayback).toHaveBeenCalled();
  });
});
