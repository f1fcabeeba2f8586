import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getFailureMessage } from '../../../src/api/errorMessages';
import { EDITABLE_FIELDS, renderReport } from '../../support/activity';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { buildUser } from '../../support/factories';
import { openRoute, restartApp } from '../../support/renderApp';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressElement,
} from '../../support/userActions';

async function renderEditScreen(fields = {}) {
  const { report } = await renderReport({ ...EDITABLE_FIELDS, ...fields });
  await pressButton('Edit');
  return mockRoute('PATCH /reports/:id', ({ body }) => ({
    ...report,
    ...body,
  }));
}

async function movePin(point) {
  await pressButton('Change location');
  await screen.findByLabelText('Use this location');
  fireEvent(screen.getByTestId('map'), 'mapPress', point);
}

it('sends only the changed fields', async () => {
  const requests = await renderEditScreen();

  await fillField('Title', ' Two potholes ');
  await pressButton('Save changes');

  await screen.findByText('Two potholes');
  expect(requests[0].body).toEqual({ title: 'Two potholes' });
});

it('sends a moved pin as a manual location', async () => {
  const requests = await renderEditScreen();

  await movePin({ lat: 5.6, lng: -0.2 });
  await pressButton('Use this location');
  await pressButton('Save changes');

  await screen.findByText('Your changes are saved.');
  expect(requests[0].body).toEqual({
    lat: 5.6,
    lng: -0.2,
    accuracyM: null,
    locationSource: 'manual',
  });
});

it('does not accept a pin outside Ghana', async () => {
  await renderEditScreen();

  await movePin({ lat: 51.5, lng: 0 });

  await screen.findByText('Reports must be located in Ghana');
  expect(screen.getByLabelText('Use this location')).toBeDisabled();
});

it.each([
  [/needs a connection/, Response.error()],
  [/for 24 hours only/, buildErrorResponse(403, 'edit_window_closed')],
])(
  'keeps the typed text beside the error %s',
  async (expectedMessage, response) => {
    await renderEditScreen();
    mockRoute('PATCH /reports/:id', response);

    await fillField('Title', 'Two potholes');
    await pressButton('Save changes');

    await screen.findByText(expectedMessage);
    expect(screen.getByDisplayValue('Two potholes')).toBeOnTheScreen();
  },
);

it('sends a field that is changed back after a lost response', async () => {
  await renderEditScreen({ anonymous: true });
  const requests = mockRoute('PATCH /reports/:id', Response.error());
  fireEvent.press(await screen.findByText('Hide my name'));
  await pressButton('Save changes');
  await screen.findByText(/needs a connection/);

  fireEvent.press(screen.getByText('Hide my name'));
  await pressButton('Save changes');

  await waitFor(() => expect(requests[1]?.body).toEqual({ anonymous: true }));
});

it('asks before closing with changes', async () => {
  await renderEditScreen();

  await fillField('Title', 'Two potholes');
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('restores the changes after the process ends', async () => {
  const { report, services } = await renderReport(EDITABLE_FIELDS);
  await pressButton('Edit');
  await fillField('Title', 'Two potholes');
  await pressElement(screen.getByText('Hide my name'));

  await restartApp(services);
  await openRoute('EditReport', { reportId: report.id });

  expect(await screen.findByDisplayValue('Two potholes')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();
});

it('restores a field that was changed back after a lost response', async () => {
  const { report, services } = await renderReport({
    ...EDITABLE_FIELDS,
    anonymous: true,
  });
  mockRoute('PATCH /reports/:id', Response.error());
  await pressButton('Edit');
  await pressElement(screen.getByRole('switch'));
  await pressButton('Save changes');
  await screen.findByText(/needs a connection/);
  await pressElement(screen.getByRole('switch'));

  await restartApp(services);
  await openRoute('EditReport', { reportId: report.id });

  expect(await screen.findByLabelText('Save changes')).toBeEnabled();
});

it('hides the author’s name after editing has closed', async () => {
  const requests = await renderEditScreen({
    editableUntil: '2020-01-01T00:00:00Z',
  });
  await screen.findByText('Editing has closed');

  await pressButton('Hide my name');
  await pressDialogButton('Hide your name?', 'Hide my name');

  await screen.findByText('Your name is hidden on this report.');
  expect(requests[0].body).toEqual({ anonymous: true });
});

it.each([
  ['omits', 'edit_window_closed', { anonymous: true }],
  ['resends', 'validation_failed', { title: 'One pothole', anonymous: true }],
])('%s an unconfirmed field after %s', async (_, code, expectedBody) => {
  await renderEditScreen({ title: 'One pothole' });
  mockRoute('PATCH /reports/:id', Response.error());
  await fillField('Title', 'Two potholes');
  await pressButton('Save changes');
  await screen.findByText(/needs a connection/);
  const requests = mockRoute(
    'PATCH /reports/:id',
    buildErrorResponse(400, code),
  );
  await pressElement(screen.getByRole('switch'));
  await pressButton('Save changes');
  await screen.findByText(getFailureMessage(code));

  await fillField('Title', 'One pothole');
  await pressButton('Save changes');

  await waitFor(() => expect(requests[1]?.body).toEqual(expectedBody));
});

it('offers a suspended author only to hide their name', async () => {
  await renderReport(EDITABLE_FIELDS, {
    user: buildUser({ isSuspended: true }),
  });

  await pressButton('Edit');

  await screen.findByRole('button', { name: 'Hide my name' });
  expect(screen.queryByLabelText('Title')).toBeNull();
});
