import { screen } from '@testing-library/react-native';
import { setAppState } from '../../support/appState';
import { stubPickedPhotos, stubPickedVideo } from '../../support/mediaFiles';
import { pressButton } from '../../support/userActions';
import { leaveScreen } from '../../support/renderInScreen';
import { renderMediaPicker, selectKind } from './support';

function renderPickerWithPendingCompression() {
  const { services, state } = renderMediaPicker();
  stubPickedVideo(services);
  services.compressor.compressVideo.mockImplementation(
    (_, { onProgress, signal }) => {
      onProgress(0.4);
      return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      );
    },
  );
  return state;
}

async function recordVideo() {
  await selectKind('Video');
  await pressButton('Record a video');
}

describe('photos', () => {
  it('adds a new photo after the existing ones', async () => {
    const { services, state } = renderMediaPicker([{ id: 'first' }]);
    stubPickedPhotos(services);

    await pressButton('Take a photo');

    expect(state.media).toMatchObject([{ id: 'first' }, { kind: 'photo' }]);
  });

  it('asks the gallery for the remaining count', async () => {
    const { services } = renderMediaPicker([{}]);

    await pressButton('From gallery');

    expect(services.mediaPicker.pickPhotos).toHaveBeenCalledWith('gallery', 3);
  });

  it('offers no source once there are four', () => {
    renderMediaPicker([{}, {}, {}, {}]);

    expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
  });

  it('deletes the file of a removed photo', async () => {
    const { services } = renderMediaPicker([
      { fileName: 'a.jpg' },
      { fileName: 'b.jpg' },
    ]);

    await pressButton('Remove photo 1');

    expect(await services.files.listFileNames()).toEqual(['b.jpg']);
  });

  it('says so when the gallery returns more than the limit', async () => {
    const { services } = renderMediaPicker();
    stubPickedPhotos(services, 5);

    await pressButton('From gallery');

    expect(screen.getByText('Too many photos')).toBeOnTheScreen();
  });
});

describe('video', () => {
  it('shows the compression progress', async () => {
    renderPickerWithPendingCompression();

    await recordVideo();

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 40,
    });
  });

  it('reports that it is busy while it compresses', async () => {
    const state = renderPickerWithPendingCompression();

    await recordVideo();

    expect(state.isBusy).toBe(true);
  });

  it('keeps compressing while another screen covers the picker', async () => {
    const state = renderPickerWithPendingCompression();
    await recordVideo();

    await leaveScreen();

    expect(state.isBusy).toBe(true);
  });

  it('cancels the compression without an error message', async () => {
    const state = renderPickerWithPendingCompression();
    await recordVideo();

    await pressButton('Cancel');

    expect(state).toEqual({ media: [], isBusy: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('names the limit when a video is too long', async () => {
    const { services } = renderMediaPicker();
    stubPickedVideo(services, { durationS: 90 });

    await recordVideo();

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 60 seconds/);
  });
});

it.each([
  ['Photos', 'pickPhotos'],
  ['Video', 'pickVideo'],
])(
  'shows the %s gallery as busy until it returns',
  async (kind, methodName) => {
    const { services } = renderMediaPicker();
    services.mediaPicker[methodName].mockReturnValue(new Promise(() => {}));
    await selectKind(kind);

    await pressButton('From gallery');

    expect(screen.getByLabelText('From gallery')).toBeBusy();
  },
);

describe('switching kind', () => {
  it('keeps the media when the user declines', async () => {
    const { state } = renderMediaPicker([{}]);

    await selectKind('Video');
    await pressButton('Keep');

    expect(state.media).toHaveLength(1);
    expect(screen.getByRole('radio', { name: 'Photos' })).toBeChecked();
  });

  it('removes the media when the user agrees', async () => {
    const { state } = renderMediaPicker([{}]);

    await selectKind('Video');
    await pressButton('Remove');

    expect(state.media).toEqual([]);
    expect(screen.getByRole('radio', { name: 'Video' })).toBeChecked();
  });

  it('opens on the kind of a restored draft', () => {
    renderMediaPicker([{ kind: 'audio', durationS: 5 }]);

    expect(screen.getByRole('radio', { name: 'Voice note' })).toBeChecked();
  });
});

describe('permissions', () => {
  it('requests none until the camera or the microphone is used', async () => {
    const { services } = renderMediaPicker();

    await pressButton('From gallery');
    await selectKind('Voice note');

    expect(services.permissions.requestPermission).not.toHaveBeenCalled();
  });

  describe.each([
    ['camera', 'denied', 'Photos', 'Take a photo', 'Camera not allowed'],
    ['camera', 'blocked', 'Photos', 'Take a photo', 'Camera is turned off'],
    [
      'microphone',
      'denied',
      'Voice note',
      'Start recording',
      'Microphone not allowed',
    ],
    [
      'microphone',
      'blocked',
      'Voice note',
      'Start recording',
      'Microphone is turned off',
    ],
  ])('when the %s is %s', (name, status, kind, button, expectedTitle) => {
    async function renderRefusal() {
      const { services, state } = renderMediaPicker();
      services.permissions.statuses[name] = status;
      await selectKind(kind);
      await pressButton(button);
      return { services, state };
    }

    it('removes the notice when the user leaves the app', async () => {
      await renderRefusal();
      await screen.findByText(expectedTitle);

      await setAppState('background');

      expect(screen.queryByText(expectedTitle)).toBeNull();
    });

    it('explains why', async () => {
      await renderRefusal();

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    });

    it('offers Settings', async () => {
      const { services } = await renderRefusal();

      await pressButton('Open Settings');

      expect(services.permissions.openSettings).toHaveBeenCalled();
    });

    it('offers the gallery', async () => {
      const { services, state } = await renderRefusal();
      stubPickedPhotos(services);

      await pressButton('Use gallery');

      expect(state.media).toMatchObject([{ kind: 'photo' }]);
    });
  });
});
