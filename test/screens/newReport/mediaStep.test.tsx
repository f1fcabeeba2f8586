import { act, screen, waitFor } from '@testing-library/react-native';
import { rootNavigation } from '../../../src/navigation/rootNavigation';
import { getDraft } from '../../../src/stores/draftStore';
import { endSession, getCurrentUser } from '../../../src/stores/sessionStore';
import { selectKind } from '../../components/media/support';
import { createDeferred } from '../../support/deferred';
import {
  deferPhotoCompression,
  stubPickedPhotos,
  stubPickedVideo,
} from '../../support/mediaFiles';
import { pressButton, pressDialogButton } from '../../support/userActions';
import { renderStep } from './support';

describe('Close while a video compresses', () => {
  const DIALOG_TITLE = 'Leave before your video is ready?';
  let signal;

  beforeEach(async () => {
    const services = await renderStep('media', { media: [] });
    const { compressVideo } = services.compressor;
    stubPickedVideo(services);
    compressVideo.mockReturnValue(createDeferred().promise);
    await selectKind('Video');
    await pressButton('Record a video');
    signal = compressVideo.mock.lastCall[1].signal;
    await pressButton('Close');
  });

  it('keeps compressing if the user stays', async () => {
    await pressDialogButton(DIALOG_TITLE, 'Keep editing');

    expect(signal.aborted).toBe(false);
    expect(rootNavigation.getCurrentRoute().name).toBe('NewReport');
  });

  it('asks again after the session has ended', async () => {
    await pressDialogButton(DIALOG_TITLE, 'Keep editing');
    await act(async () => endSession());

    await pressButton('Close');
    await pressDialogButton(DIALOG_TITLE, 'Keep editing');

    expect(signal.aborted).toBe(false);
  });

  it('stops compressing if the user discards it', async () => {
    await pressDialogButton(DIALOG_TITLE, 'Discard');

    await waitFor(() => expect(signal.aborted).toBe(true));
  });
});

describe('the confirmation of Close while a photo is prepared', () => {
  const DIALOG_TITLE = 'Leave before your photo is ready?';
  let finishCompression;

  beforeEach(async () => {
    const services = await renderStep('media', { media: [] });
    stubPickedPhotos(services);
    finishCompression = deferPhotoCompression(services);
    await pressButton('From gallery');
    await pressButton('Close');
    await screen.findByText(DIALOG_TITLE);
  });

  it('is dismissed once the photo is ready', async () => {
    finishCompression();

    await waitFor(() =>
      expect(screen.queryByText(DIALOG_TITLE)).not.toBeOnTheScreen(),
    );
  });

  it('is also dismissed after a second attempt to leave', async () => {
    await act(async () => rootNavigation.goBack());

    finishCompression();

    await waitFor(() =>
      expect(screen.queryByText(DIALOG_TITLE)).not.toBeOnTheScreen(),
    );
  });

  it('is dismissed when the steps unmount', async () => {
    await act(async () => endSession());

    finishCompression();

    await waitFor(() =>
      expect(screen.queryByText(DIALOG_TITLE)).not.toBeOnTheScreen(),
    );
  });
});

it('saves a photo that is being prepared when the session ends', async () => {
  const services = await renderStep('media', { media: [] });
  const userId = getCurrentUser().id;
  stubPickedPhotos(services);
  const finishCompression = deferPhotoCompression(services);
  await pressButton('From gallery');

  await act(async () => endSession());
  finishCompression();
  await screen.findByText('Sign in to carry on');

  expect(getDraft(userId).media).toHaveLength(1);
});
