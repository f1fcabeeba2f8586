import { screen, waitFor } from '@testing-library/react-native';
import { rootNavigation } from '../../../src/navigation/rootNavigation';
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

  it('stops compressing if the user discards it', async () => {
    await pressDialogButton(DIALOG_TITLE, 'Discard');

    await waitFor(() => expect(signal.aborted).toBe(true));
  });
});

it('dismisses the confirmation of Close once the photo is ready', async () => {
  const services = await renderStep('media', { media: [] });
  stubPickedPhotos(services);
  const finishCompression = deferPhotoCompression(services);
  await pressButton('From gallery');
  await pressButton('Close');
  const title = await screen.findByText('Leave before your photo is ready?');

  finishCompression();

  await waitFor(() => expect(title).not.toBeOnTheScreen());
});
