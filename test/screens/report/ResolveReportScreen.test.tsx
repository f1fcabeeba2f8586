import { fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { renderReport } from '../../support/activity';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { pressButton } from '../../support/userActions';

async function renderFormWithNote(note: string) {
  const { report } = await renderReport({ isAuthor: true });
  await pressButton('Mark resolved');
  fireEvent.changeText(await screen.findByLabelText('Note'), note);
  return report;
}

it('sends the note and returns to the resolved report', async () => {
  const report = await renderFormWithNote('Patched. ');
  const requests = mockRoute('POST /reports/:id/resolve', {
    ...report,
    status: 'resolved',
  });

  await pressButton('Mark resolved');

  expect(await screen.findByText('Resolved')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ text: 'Patched.' });
});

it('keeps the note when there is no connection', async () => {
  mockRoute('POST /reports/:id/resolve', HttpResponse.error());
  await renderFormWithNote('Patched.');

  await pressButton('Mark resolved');

  await screen.findByText(/needs a connection/);
  expect(screen.getByDisplayValue('Patched.')).toBeOnTheScreen();
});

it('finishes when a request whose response was lost is repeated', async () => {
  mockRoute('POST /reports/:id/resolve', HttpResponse.error());
  const report = await renderFormWithNote('Patched.');
  await pressButton('Mark resolved');
  await screen.findByText(/needs a connection/);
  report.status = 'resolved';
  mockRoute(
    'POST /reports/:id/resolve',
    buildErrorResponse(409, 'invalid_status'),
  );

  await pressButton('Mark resolved');

  expect(
    await screen.findByText('Marked resolved. Thank you!'),
  ).toBeOnTheScreen();
});

it('asks before closing with a note', async () => {
  await renderFormWithNote('Patched.');

  await pressButton('Close');

  expect(
    await screen.findByText('Leave without marking resolved?'),
  ).toBeOnTheScreen();
});
