import { act, screen } from '@testing-library/react-native';
import { openSignIn } from '../../../src/navigation/signInFlow';
import { renderReport } from '../../support/activity';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { waitForRequests } from '../../support/clock';
import { buildUser } from '../../support/factories';
import { fillField, pressButton } from '../../support/userActions';

async function renderFormWithNote(note: string) {
  const { report } = await renderReport({ isAuthor: true });
  await pressButton('Mark resolved');
  await fillField('Note', note);
  return report;
}

it.each([/Everyone can read this/, /Your name stays hidden/])(
  'tells an anonymous author %s',
  async expectedText => {
    await renderReport({ isAuthor: true, anonymous: true });

    await pressButton('Mark resolved');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('sends the trimmed note', async () => {
  const report = await renderFormWithNote('Patched. ');
  const requests = mockRoute('POST /reports/:id/resolve', report);

  await pressButton('Mark resolved');

  await screen.findByText('Marked resolved. Thank you!');
  expect(requests[0].body).toEqual({ text: 'Patched.' });
});

it('returns to the resolved report', async () => {
  const report = await renderFormWithNote('Patched.');
  mockRoute('POST /reports/:id/resolve', {
    ...report,
    status: 'resolved',
  });

  await pressButton('Mark resolved');

  expect(await screen.findByText('Resolved')).toBeOnTheScreen();
});

it('keeps the note when the account turns out to be suspended', async () => {
  mockRoute(
    'POST /reports/:id/resolve',
    buildErrorResponse(403, 'account_suspended'),
  );
  await renderFormWithNote('Patched.');
  mockRoute('GET /me', buildUser({ isSuspended: true }));

  await pressButton('Mark resolved');

  await screen.findByText(/suspended your account/);
  await act(waitForRequests);
  expect(screen.getByDisplayValue('Patched.')).toBeOnTheScreen();
});

it('keeps the note when there is no connection', async () => {
  mockRoute('POST /reports/:id/resolve', Response.error());
  await renderFormWithNote('Patched.');

  await pressButton('Mark resolved');

  await screen.findByText(/needs a connection/);
  expect(screen.getByDisplayValue('Patched.')).toBeOnTheScreen();
});

it.each([
  ['finishes if the note is the same', 'Patched.', /^Marked resolved/],
  ['says that a changed note was not accepted', 'Tarred.', /was not accepted/],
])('after a lost response, a repeat %s', async (_, note, expectedMessage) => {
  mockRoute('POST /reports/:id/resolve', Response.error());
  const report = await renderFormWithNote('Patched.');
  await pressButton('Mark resolved');
  await screen.findByText(/needs a connection/);
  report.status = 'resolved';
  mockRoute(
    'POST /reports/:id/resolve',
    buildErrorResponse(409, 'invalid_status'),
  );

  await fillField('Note', note);
  await pressButton('Mark resolved');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('asks before closing with a note', async () => {
  await renderFormWithNote('Patched.');

  await pressButton('Close');

  expect(
    await screen.findByText('Leave without marking resolved?'),
  ).toBeOnTheScreen();
});

it('warns that the note may be saved or lost after a failed request', async () => {
  mockRoute('POST /reports/:id/resolve', Response.error());
  await renderFormWithNote('Patched.');
  await pressButton('Mark resolved');
  await screen.findByText(/needs a connection/);

  await pressButton('Close');

  expect(
    await screen.findByText(/may have been saved.*will be lost/),
  ).toBeOnTheScreen();
});

it('dismisses the confirmation when another screen opens', async () => {
  await renderFormWithNote('Patched.');
  await pressButton('Close');
  await screen.findByText('Leave without marking resolved?');

  await act(async () => openSignIn());

  expect(screen.queryByText('Leave without marking resolved?')).toBeNull();
});

it('shows a suspended author no form', async () => {
  await renderReport(
    { isAuthor: true },
    { user: buildUser({ isSuspended: true }) },
  );

  await pressButton('Mark resolved');

  await screen.findByText('You cannot post');
  expect(screen.queryByLabelText('Note')).toBeNull();
});
