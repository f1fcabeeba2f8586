import { screen, waitFor } from '@testing-library/react-native';
import { renderReport } from '../../support/activity';
import {
  deferPhotoCompression,
  stubPickedPhotos,
} from '../../support/mediaFiles';
import { pressButton, pressDialogButton } from '../../support/userActions';

it.each([
  ['Add a comment', 'Discard this update?'],
  ['Mark resolved', 'Leave without marking resolved?'],
])(
  'in %s, Discard deletes a photo that was prepared after Close',
  async (formLabel, dialogTitle) => {
    const { services } = await renderReport({ isAuthor: true });
    await pressButton(formLabel);
    stubPickedPhotos(services);
    const finishCompression = deferPhotoCompression(services);
    await pressButton('From gallery');
    await pressButton('Close');
    finishCompression();
    await screen.findByLabelText(/^Remove photo/, {
      includeHiddenElements: true,
    });

    await pressDialogButton(dialogTitle, 'Discard');

    await waitFor(() => expect(services.files.bytesByUri.size).toBe(0));
  },
);
