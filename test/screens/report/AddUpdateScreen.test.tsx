import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getFailureMessage } from '../../../src/api/errorMessages';
import { getOutboxItems } from '../../../src/stores/outboxStore';
import { endSession } from '../../../src/stores/sessionStore';
import { useActiveToastStore } from '../../../src/stores/toastStore';
import { listUpdateDraftKeys } from '../../../src/stores/updateDraftStore';
import { buildTimelineEntry, renderReport } from '../../support/activity';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { stubPickedPhotos } from '../../support/mediaFiles';
import { openRoute, restartApp } from '../../support/renderApp';
import { rejectOutboxWrites } from '../../support/storedState';
import {
  fillField,
  pressButton,
  pressDialogButton,
} from '../../support/userActions';

async function renderFormWithText(text: string, reportFields = {}) {
  const result = await renderReport(reportFields);
  await pressButton('Add a comment');
  await fillField('Your comment', text);
  return result;
}

async function postRefusedPhoto() {
  mockRoute('POST /media', buildErrorResponse(422, 'validation_failed'));
  const result = await renderFormWithText('Still flooded.');
  stubPickedPhotos(result.services);
  await pressButton('From gallery');
  await screen.findByLabelText(/^Remove photo/);
  await pressButton('Post');
  await screen.findByText('Could not upload');
  return result;
}

async function postRefusedUpdate(reportFields = {}) {
  const refusedRequests = mockRoute(
    'POST /reports/:id/updates',
    buildErrorResponse(422, 'validation_failed'),
  );
  const result = await renderFormWithText('First attempt', reportFields);
  await pressButton('Post');
  return { ...result, refusedRequests };
}

it('posts trimmed text as the chosen kind', async () => {
  const requests = mockRoute('POST /reports/:id/updates', buildTimelineEntry());
  await renderFormWithText(' Work has started.\n');

  fireEvent.press(screen.getByText('Progress'));
  await pressButton('Post');

  await screen.findByText('Your update is posted.');
  expect(requests).toMatchObject([
    { body: { kind: 'progress', text: 'Work has started.' } },
  ]);
});

it.each([
  ['whitespace', 'Write a few words first.', ' \n'],
  ['a zero-width space', 'Write a few words first.', '\u200b'],
  ['501 code points', 'Keep your text to 500 characters.', '🌊'.repeat(501)],
])('refuses %s with "%s"', async (_case, expectedMessage, text) => {
  await renderFormWithText(text);

  await pressButton('Post');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the text if the user declines to discard it', async () => {
  await renderFormWithText('Still flooded.');

  await pressButton('Close');
  await pressDialogButton('Discard this update?', 'Keep editing');

  expect(await screen.findByDisplayValue('Still flooded.')).toBeOnTheScreen();
});

it('does not bring discarded text back', async () => {
  await renderFormWithText('Still flooded.');

  await pressButton('Close');
  await pressDialogButton('Discard this update?', 'Discard');
  await pressButton('Add a comment');

  expect(await screen.findByLabelText('Your comment')).toHaveDisplayValue('');
});

it('deletes the file of a discarded photo', async () => {
  const { services } = await renderFormWithText('');
  stubPickedPhotos(services);
  await pressButton('From gallery');
  await screen.findByLabelText(/^Remove photo/);

  await pressButton('Close');
  await pressDialogButton('Discard this update?', 'Discard');

  await waitFor(() => expect(services.files.bytesByUri.size).toBe(0));
});

it('restores the text after the process ends', async () => {
  const { report, services } = await renderFormWithText('Still flooded.');

  await restartApp(services);
  await openRoute('AddUpdate', { reportId: report.id });

  expect(await screen.findByDisplayValue('Still flooded.')).toBeOnTheScreen();
});

it('keeps the text when the session ends', async () => {
  await renderFormWithText('Still flooded.');

  await act(async () => endSession());

  expect(screen.getByDisplayValue('Still flooded.')).toBeOnTheScreen();
});

it('posts an edited update under the id of the refused one', async () => {
  const { refusedRequests } = await postRefusedUpdate();
  await pressButton('Edit');
  const requests = mockRoute('POST /reports/:id/updates', buildTimelineEntry());

  fireEvent.changeText(
    await screen.findByDisplayValue('First attempt'),
    'Second attempt',
  );
  await pressButton('Post');

  await screen.findByText('Your update is posted.');
  expect(requests).toMatchObject([
    { body: { id: refusedRequests[0].body.id, text: 'Second attempt' } },
  ]);
});

it('shows an anonymous author their notice when they edit a refused update', async () => {
  await postRefusedUpdate({
    isAuthor: true,
    anonymous: true,
  });
  await screen.findByText('Could not upload');
  const [{ action, localId }] = getOutboxItems();

  await openRoute('AddUpdate', {
    reportId: action.reportId,
    outboxItemId: localId,
  });

  await screen.findByText('Edit update');
  expect(screen.getByText(/Your name stays hidden/)).toBeOnTheScreen();
});

it('deletes the edit draft of a discarded update', async () => {
  const { report, services } = await postRefusedUpdate();
  await pressButton('Edit');
  await fillField('Your comment', 'Second attempt');
  await restartApp(services);
  await openRoute('ReportDetail', { reportId: report.id });

  await pressButton('Discard');
  await pressDialogButton('Discard this update?', 'Discard');

  await waitFor(() => expect(getOutboxItems()).toEqual([]));
  expect(listUpdateDraftKeys('user-1')).toEqual([]);
});

it('keeps the edit draft when the edited update cannot be stored', async () => {
  const { services } = await postRefusedUpdate();
  await pressButton('Edit');
  await fillField('Your comment', 'Second attempt');
  rejectOutboxWrites(services);

  await pressButton('Post');

  await screen.findByText(getFailureMessage('storage_error'));
  expect(listUpdateDraftKeys('user-1')).toHaveLength(1);
});

it('says only once that the typed text cannot be stored', async () => {
  const { services } = await postRefusedUpdate();
  await pressButton('Edit');
  services.storage.setItem.mockRejectedValue(new Error('disk full'));
  await fillField('Your comment', 'Second');
  await screen.findByText(getFailureMessage('storage_error'));
  const { toast } = useActiveToastStore.getState();

  await fillField('Your comment', 'Second attempt');
  await screen.findByDisplayValue('Second attempt');

  expect(useActiveToastStore.getState().toast).toBe(toast);
});

it('edits an update without the photo whose file is missing', async () => {
  const { report, services } = await postRefusedPhoto();
  services.files.bytesByUri.clear();
  await restartApp(services);
  await openRoute('ReportDetail', { reportId: report.id });

  await pressButton('Edit');

  await screen.findByDisplayValue('Still flooded.');
  expect(screen.queryByLabelText(/^Remove photo/)).toBeNull();
});

describe('removing the photo of a refused update', () => {
  async function editRefusedUpdateWithPhoto() {
    const { services } = await postRefusedPhoto();
    await pressButton('Edit');
    return services;
  }

  it('is undone by Discard', async () => {
    const services = await editRefusedUpdateWithPhoto();
    await pressButton(/^Remove photo/);

    await pressButton('Close');
    await pressDialogButton('Discard your changes?', 'Discard');

    await screen.findByRole('button', { name: 'Retry' });
    const [{ action }] = getOutboxItems();
    expect(await services.files.listFileNames()).toEqual([
      action.photo.fileName,
    ]);
  });

  it('keeps its file after the session has ended', async () => {
    const services = await editRefusedUpdateWithPhoto();
    await act(async () => endSession());

    await pressButton(/^Remove photo/);

    expect(await services.files.listFileNames()).toHaveLength(1);
  });

  it('deletes its file on Post', async () => {
    const services = await editRefusedUpdateWithPhoto();
    await pressButton(/^Remove photo/);

    await pressButton('Post');

    await waitFor(() => expect(services.files.bytesByUri.size).toBe(0));
  });
});
