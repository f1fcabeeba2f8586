import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { waitForRequests } from '../../support/clock';
import {
  buildMedia,
  buildPage,
  buildReportSummary,
} from '../../support/factories';
import { buildQueueItem, MODERATOR } from '../../support/moderation';
import { renderApp } from '../../support/renderApp';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressElement,
} from '../../support/userActions';

async function openQueue(item = buildQueueItem()) {
  const requests = mockRoute('GET /moderation/flags', buildPage([item]));
  mockRoute('GET /moderation/flags/count', { pendingCount: 1 });
  await renderApp({ user: MODERATOR, route: 'Moderation' });
  await screen.findByText('False information · 3');
  return requests;
}

it('shows the number of waiting items', async () => {
  await openQueue();

  expect(await screen.findByText('Waiting · 1')).toBeOnTheScreen();
});

it('mounts the player only when the preview is opened', async () => {
  const media = [buildMedia({ kind: 'audio', thumbUrl: null, durationS: 42 })];
  await openQueue(buildQueueItem({ preview: { media } }));
  expect(screen.queryByRole('button', { name: /^Play/ })).toBeNull();

  await pressButton('Preview');

  expect(screen.getByRole('button', { name: /^Play/ })).toBeOnTheScreen();
});

it.each([
  ['report', 'POST /moderation/reports/target-1/dismiss'],
  ['update', 'POST /moderation/updates/target-1/dismiss'],
])('removes a dismissed %s from the queue', async (targetType, route) => {
  await openQueue(buildQueueItem({ targetType, targetId: 'target-1' }));
  mockRoute(route, () => {
    mockRoute('GET /moderation/flags', buildPage([]));
  });

  await pressButton('Dismiss');

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

it('hides nothing if the confirmation is cancelled', async () => {
  const requests = mockRoute('POST /moderation/reports/:id/hide');
  await openQueue();

  await pressButton('Hide');
  await pressDialogButton('Hide this report?', 'Cancel');

  await waitForRequests();
  expect(requests).toEqual([]);
});

describe('a refused action', () => {
  beforeEach(async () => {
    await openQueue();
    mockRoute('GET /moderation/flags', buildPage([]));
    mockRoute(
      'POST /moderation/reports/:id/dismiss',
      buildErrorResponse(409, 'invalid_status'),
    );
    await pressButton('Dismiss');
  });

  it('is explained', async () => {
    expect(await screen.findByText(/status has changed/)).toBeOnTheScreen();
  });

  it('refetches the queue', async () => {
    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });
});

it.each(['hidden', 'duplicate'])('restores a %s report', async status => {
  const report = buildReportSummary({ status });
  const preview = { hidden: status === 'hidden' };
  mockRoute(`POST /moderation/reports/${report.id}/restore`);
  await openQueue(buildQueueItem({ state: 'actioned', report, preview }));

  await pressButton('Restore');
  await pressDialogButton('Restore this report?', 'Restore');

  expect(await screen.findByText('The report is restored.')).toBeOnTheScreen();
});

it('suspends an author by the target', async () => {
  const requests = mockRoute('POST /moderation/suspensions');
  await openQueue(buildQueueItem({ targetId: 'report-1' }));
  await pressButton('Preview');

  await pressButton('Suspend author');
  await pressDialogButton('Suspend the author?', 'Suspend');

  await screen.findByText('The author is suspended.');
  expect(requests[0].body).toEqual({
    targetType: 'report',
    targetId: 'report-1',
  });
});

it('searches Handled for the number in pasted text', async () => {
  const requests = await openQueue();
  await pressElement(screen.getByRole('radio', { name: 'Handled' }));

  fireEvent.changeText(screen.getByRole('searchbox'), ' Report #4821');

  await waitFor(() =>
    expect(String(requests.at(-1).query)).toBe(
      'state=actioned&state=dismissed&reportNumber=4821',
    ),
  );
});

it('closes when the server says that the role was revoked', async () => {
  await openQueue();
  mockRoute(
    'POST /moderation/reports/:id/dismiss',
    buildErrorResponse(403, 'forbidden'),
  );
  mockRoute('GET /me', { ...MODERATOR, isModerator: false });

  await pressButton('Dismiss');

  expect(
    await screen.findByRole('heading', { name: 'Explore' }),
  ).toBeOnTheScreen();
});

it('searches for the number in a pasted link', async () => {
  await openQueue();
  await pressElement(screen.getByText('Handled'));

  await fillField(
    'Search by report number',
    'https://dawuro.example:8443/r/4821',
  );

  expect(screen.getByDisplayValue('4821')).toBeOnTheScreen();
});
