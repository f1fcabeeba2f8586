import { act, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../fakes/services';
import { setAppState } from '../../support/appState';
import { stubRecordedVoiceNote } from '../../support/mediaFiles';
import { pressButton } from '../../support/userActions';
import { leaveScreen } from '../../support/renderInScreen';
import { selectKind, renderMediaPicker } from './support';

const OLD_VOICE_NOTE = {
  kind: 'audio',
  fileName: 'old.m4a',
  durationS: 9,
} as const;

async function emitProgress(services: FakeServices, elapsedMs: number) {
  const [onProgress] = services.audioRecorder.startRecording.mock.lastCall;
  await act(async () => onProgress({ elapsedMs, level: 0.5 }));
}

async function renderRecording(elapsedMs: number) {
  const { services, state } = renderMediaPicker();
  stubRecordedVoiceNote(services);
  await selectKind('Voice note');
  await pressButton('Start recording');
  await emitProgress(services, elapsedMs);
  return state;
}

describe('recording a voice note', () => {
  it('shows the elapsed time', async () => {
    await renderRecording(42_300);

    expect(screen.getByRole('timer')).toHaveTextContent('0:42');
  });

  it.each([
    ['the user stops it', () => pressButton('Stop recording')],
    ['the app goes to the background', () => setAppState('background')],
    ['the screen is left', leaveScreen],
  ])('keeps the recording when %s', async (_, endRecording) => {
    const state = await renderRecording(5000);

    await endRecording();

    expect(state).toMatchObject({
      media: [{ kind: 'audio', durationS: 5 }],
      isBusy: false,
    });
  });

  it('is still recording just before 120 s', async () => {
    expect(await renderRecording(119_900)).toEqual({ media: [], isBusy: true });
  });

  it('stops by itself at 120 s', async () => {
    const state = await renderRecording(120_000);

    expect(state.media).toMatchObject([{ durationS: 120 }]);
  });

  it('refuses a recording under one second', async () => {
    await renderRecording(300);

    await pressButton('Stop recording');

    expect(screen.getByText('That was too short')).toBeOnTheScreen();
  });

  it('keeps recording when another kind is pressed', async () => {
    await renderRecording(5000);

    await selectKind('Photos');

    expect(
      screen.getByRole('button', { name: 'Stop recording' }),
    ).toBeOnTheScreen();
  });
});

describe('recording again', () => {
  it('replaces the old file', async () => {
    const { services, state } = renderMediaPicker([OLD_VOICE_NOTE]);
    stubRecordedVoiceNote(services);

    await pressButton('Record again');
    await pressButton('Start recording');
    await emitProgress(services, 3000);
    await pressButton('Stop recording');

    const [fileName] = await services.files.listFileNames();
    expect(state.media).toMatchObject([{ fileName, durationS: 3 }]);
  });

  it('keeps the old voice note when the recorder fails', async () => {
    const { services, state } = renderMediaPicker([OLD_VOICE_NOTE]);
    services.audioRecorder.startRecording.mockRejectedValue(new Error('busy'));

    await pressButton('Record again');
    await pressButton('Start recording');

    expect(screen.getByText('Recording did not work')).toBeOnTheScreen();
    expect(state.media).toMatchObject([OLD_VOICE_NOTE]);
  });
});
