import { act, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../../src/api/queryClient';
import { lightColors } from '../../../src/config/theme';
import { signOut } from '../../../src/services/signOut';
import { getOutboxItems } from '../../../src/stores/outboxStore';
import { setCurrentUser } from '../../../src/stores/sessionStore';
import { useActiveToastStore } from '../../../src/stores/toastStore';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { createDeferred } from '../../support/deferred';
import {
  buildPage,
  buildReportDetail,
  buildReportSummary,
  buildUser,
} from '../../support/factories';
import { mockSubmitRoutes } from '../../support/outbox';
import { pressButton, pressElement } from '../../support/userActions';
import { renderFailedReport } from './support';

async function discardItem() {
  await pressButton('Discard');
  await screen.findByText('Discard this report?');
  await pressButton('Discard');
}

beforeEach(() => {
  mockRoute('GET /me/reports', buildPage([]));
});

it.each([
  ['network_error', 'primary'],
  ['outside_ghana', 'surface'],
])('after %s, fills Retry with the %s colour', async (lastError, colorName) => {
  await renderFailedReport({ lastError });

  expect(screen.getByRole('button', { name: 'Retry' })).toHaveStyle({
    backgroundColor: lightColors[colorName],
  });
});

it('offers no Retry for a report whose file is missing', async () => {
  await renderFailedReport({ lastError: 'file_missing' });

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

describe('Edit of a report that a suspension refused', () => {
  beforeEach(() => renderFailedReport({ lastError: 'account_suspended' }));

  it('keeps the report in the outbox during the suspension', async () => {
    mockRoute('GET /me', buildUser({ isSuspended: true }));

    await pressButton('Edit');

    await screen.findByText(/so you cannot post\.$/);
    expect(getOutboxItems()).toHaveLength(1);
  });

  it.each([
    [/needs a connection/, Response.error()],
    [/busy right now/, buildErrorResponse(503, 'service_unavailable')],
  ])(
    'says %s when the profile request fails',
    async (expectedText, response) => {
      mockRoute('GET /me', response);

      await pressButton('Edit');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it.each([
    ['leaves', () => pressElement(screen.getByLabelText('Explore'))],
    ['signs out', () => act(signOut)],
  ])(
    'shows no toast if the user %s during the profile request',
    async (_case, interruptEdit) => {
      const response = createDeferred();
      mockRoute('GET /me', () => response.promise);
      await pressButton('Edit');
      await interruptEdit();

      response.resolve(Response.error());

      await waitFor(() => expect(queryClient.isMutating()).toBe(0));
      expect(useActiveToastStore.getState().toast).toBeNull();
    },
  );

  it('opens the editor once the suspension is lifted', async () => {
    act(() => setCurrentUser(buildUser({ isSuspended: true })));
    // The editor's own refetch fails, so only Edit's response can clear the suspension.
    mockRoute(
      'GET /me',
      jest.fn(() => Response.error()).mockReturnValueOnce(buildUser()),
    );

    await pressButton('Edit');

    expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  });
});

it('keeps an item in the outbox if the user leaves while Edit asks the server', async () => {
  const response = createDeferred();
  await renderFailedReport({ wasSent: true });
  const [{ action }] = getOutboxItems();
  mockRoute(`GET /reports/${action.reportId}`, () => response.promise);
  await pressButton('Edit');
  await pressButton('New Report');

  response.resolve(buildErrorResponse(404, 'not_found'));

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(getOutboxItems()).toHaveLength(1);
});

it('disables Discard while Edit asks the server', async () => {
  const response = createDeferred();
  mockRoute('GET /reports/:id', () => response.promise);
  await renderFailedReport({ wasSent: true });

  await pressButton('Edit');

  await waitFor(() => expect(screen.getByLabelText('Discard')).toBeDisabled());
  response.resolve(Response.error());
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
});

it('posts an edited report without uploading its files again', async () => {
  const { uploadRequests, reportRequests } = mockSubmitRoutes();
  await renderFailedReport();

  await pressButton('Edit');
  await pressButton('Submit');

  await waitFor(() => expect(reportRequests).toHaveLength(1));
  expect(uploadRequests).toEqual([]);
});

it('deletes the files of a discarded report', async () => {
  const services = await renderFailedReport();

  await discardItem();

  await waitFor(() => expect(services.files.bytesByUri.size).toBe(0));
});

it('offers only Discard after a discard that cannot be stored', async () => {
  const services = await renderFailedReport();
  services.storage.setItem.mockRejectedValue(new Error('disk full'));

  await discardItem();

  await screen.findByText('Not discarded');
  expect(
    screen.getByRole('button', { name: /^(Retry|Edit|Discard)$/ }),
  ).toHaveAccessibleName('Discard');
});

it('says that a report has posted instead of editing it', async () => {
  mockRoute('GET /reports/:id', buildReportDetail());
  await renderFailedReport({ wasSent: true });

  await pressButton('Edit');

  expect(await screen.findByText('Your report is posted.')).toBeOnTheScreen();
});

it('lists a report that Edit finds to be posted', async () => {
  mockRoute('GET /reports/:id', buildReportDetail());
  await renderFailedReport({ wasSent: true });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  mockRoute('GET /me/reports', buildPage([buildReportSummary()]));

  await pressButton('Edit');

  expect(
    await screen.findByRole('button', { name: /Deep pothole/ }),
  ).toBeOnTheScreen();
});

it('keeps a sent report while the server cannot be asked about it', async () => {
  mockRoute('GET /reports/:id', () => Response.error());
  await renderFailedReport({ wasSent: true });

  await discardItem();

  expect(await screen.findByText(/may already be posted/)).toBeOnTheScreen();
  expect(screen.getByText('Could not upload')).toBeOnTheScreen();
});

it('shows no toast if the user signs out while the server is asked', async () => {
  const response = createDeferred();
  mockRoute('GET /reports/:id', () => response.promise);
  await renderFailedReport({ wasSent: true });
  await discardItem();
  await act(signOut);

  response.resolve(Response.error());

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(useActiveToastStore.getState().toast).toBeNull();
});

it.each([
  [/^This may already be posted/, Response.error()],
  [/busy right now/, buildErrorResponse(503, 'service_unavailable')],
])(
  'replaces the error %s once Discard finds the report posted',
  async (errorText, response) => {
    mockRoute('GET /reports/:id', response);
    await renderFailedReport({ wasSent: true });
    await discardItem();
    await screen.findByText(errorText);
    mockRoute('GET /reports/:id', buildReportDetail());

    await discardItem();

    await waitFor(() => expect(getOutboxItems()).toEqual([]));
    expect(screen.queryByText(errorText)).toBeNull();
  },
);
