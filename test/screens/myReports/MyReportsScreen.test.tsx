import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../../src/api/queryClient';
import { enqueueOutboxItem } from '../../../src/services/outbox/outbox';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { buildPage, buildReportSummary } from '../../support/factories';
import { createReportAction, mockSubmitRoutes } from '../../support/outbox';
import { pressButton, pressElement } from '../../support/userActions';
import { renderFailedReport, renderSegment } from './support';

beforeEach(() => {
  mockRoute('GET /me/reports', buildPage([]));
});

it('shows the empty state', async () => {
  await renderSegment();

  expect(
    await screen.findByText("You haven't reported anything yet."),
  ).toBeOnTheScreen();
});

it('lists followed reports', async () => {
  mockRoute('GET /me/following', buildPage([buildReportSummary()]));

  await renderSegment('following');

  expect(
    await screen.findByRole('button', { name: /Deep pothole/ }),
  ).toBeOnTheScreen();
});

it('lists a queued follow under Following', async () => {
  mockRoute('GET /me/following', buildPage([]));
  const { connectivity } = await renderSegment('following');
  connectivity.setOnline(false);

  await act(() =>
    enqueueOutboxItem({
      kind: 'follow',
      reportId: 'report-1',
      reportTitle: 'Burst pipe',
    }),
  );

  expect(await screen.findByText('Follow “Burst pipe”')).toBeOnTheScreen();
});

it('counts unsent items on the tab', async () => {
  await renderFailedReport();

  expect(screen.getByLabelText('My Reports, 1 not sent')).toBeOnTheScreen();
});

describe('a posted report that a lost response keeps in the outbox', () => {
  beforeEach(async () => {
    const services = await renderSegment('following');
    const action = createReportAction(services);
    mockSubmitRoutes();
    mockRoute('POST /reports', Response.error());
    mockRoute(
      'GET /me/reports',
      buildPage([buildReportSummary({ id: action.reportId })]),
    );
    await enqueueOutboxItem(action);

    fireEvent.press(screen.getByText('Mine'));

    await screen.findByRole('button', { name: /Deep pothole/ });
  });

  it('is listed once', () => {
    expect(screen.queryByText('Not sent yet')).toBeNull();
  });

  it('is not counted on the tab', () => {
    expect(screen.queryByLabelText(/1 not sent/)).toBeNull();
  });

  it('needs no confirmation at sign-out', async () => {
    await pressElement(screen.getByLabelText('Account'));

    await pressButton('Sign out');

    expect(await screen.findByText('You have signed out.')).toBeOnTheScreen();
  });
});

it.each([
  [[], 0],
  [[buildReportSummary()], 1],
])(
  'labels the posted section only if it has reports (%#)',
  async (reports, expectedLabelCount) => {
    mockRoute('GET /me/reports', buildPage(reports));

    await renderFailedReport();

    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await waitFor(() =>
      expect(screen.queryAllByText('Posted')).toHaveLength(expectedLabelCount),
    );
  },
);

it('says that an unsent flag is on a comment', async () => {
  const services = await renderSegment();
  services.connectivity.setOnline(false);

  await act(() =>
    enqueueOutboxItem({
      kind: 'flag',
      reportId: 'report-1',
      reportTitle: 'Burst pipe',
      updateId: 'update-1',
      reason: 'spam',
    }),
  );

  expect(
    screen.getByText('Flag on a comment under “Burst pipe”'),
  ).toBeOnTheScreen();
});

it('says that an item waits for an earlier one', async () => {
  const report = { reportId: 'report-1', reportTitle: 'Burst pipe' };
  mockRoute(
    'POST /reports/:id/flag',
    buildErrorResponse(429, 'flag_limit_reached', { retryAfterS: 3600 }),
  );
  await renderSegment();

  await act(async () => {
    await enqueueOutboxItem({
      ...report,
      kind: 'flag',
      updateId: null,
      reason: 'spam',
    });
    await enqueueOutboxItem({ ...report, kind: 'confirm' });
  });

  await screen.findByText(/Next try/);
  expect(screen.getByText(/^Sends after/)).toBeOnTheScreen();
});

it('gives the reason for a refusal', async () => {
  await renderFailedReport();

  expect(
    await screen.findByText(/Some details are not right/),
  ).toBeOnTheScreen();
});
