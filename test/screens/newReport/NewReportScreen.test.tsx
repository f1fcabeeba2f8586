import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { queryClient } from '../../../src/api/queryClient';
import { rootNavigation } from '../../../src/navigation/rootNavigation';
import { getDraft } from '../../../src/stores/draftStore';
import { endSession } from '../../../src/stores/sessionStore';
import { showToast } from '../../../src/stores/toastStore';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { createDeferred } from '../../support/deferred';
import { buildReportSummary, buildUser } from '../../support/factories';
import { mockSubmitRoutes } from '../../support/outbox';
import { renderApp, restartApp } from '../../support/renderApp';
import { pressButton, pressElement } from '../../support/userActions';
import { renderStep, user } from './support';

describe('details step', () => {
  it.each([
    ['  Road  ', 'Enter a title of at least 5 characters.'],
    ['🌊'.repeat(81), 'Keep your title to 80 characters.'],
    ['🌊'.repeat(80), 'Check and send'],
  ])(
    'measures title %# in trimmed code points',
    async (title, expectedText) => {
      await renderStep('details');

      fireEvent.changeText(screen.getByLabelText('Title'), title);
      await pressButton('Review');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('requires a category', async () => {
    await renderStep('details', { details: { title: 'Road flood' } });

    await pressButton('Review');

    expect(
      await screen.findByRole('alert', { name: /Choose a category/ }),
    ).toBeOnTheScreen();
  });

  it('repeats the category error in a toast', async () => {
    await renderStep('details', { details: { title: 'Road flood' } });

    await pressButton('Review');

    await waitFor(() =>
      expect(screen.getAllByText(/Choose a category/)).toHaveLength(2),
    );
  });

  it('removes the category error once a category is chosen', async () => {
    await renderStep('details', { details: { title: 'Road flood' } });
    await pressButton('Review');
    await screen.findByRole('alert', { name: /Choose a category/ });

    await pressElement(screen.getByRole('radio', { name: 'Road' }));

    expect(screen.queryAllByText(/Choose a category/)).toHaveLength(0);
  });

  it('keeps an unrelated toast when a category is chosen', async () => {
    await renderStep('details', { details: { title: 'Road flood' } });
    await pressButton('Review');
    await screen.findByRole('alert', { name: /Choose a category/ });
    act(() => showToast('Your update is posted.'));

    await pressElement(screen.getByRole('radio', { name: 'Road' }));

    expect(screen.getByText('Your update is posted.')).toBeOnTheScreen();
  });

  it('restores half-typed text after the process ends', async () => {
    const services = await renderStep('details');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Ɛkw');
    await screen.findByDisplayValue('Ɛkw');

    await restartApp(services);
    await pressButton('New Report');

    expect(await screen.findByDisplayValue('Ɛkw')).toBeOnTheScreen();
  });

  it('says when the draft could not be saved', async () => {
    const services = await renderStep('details');
    services.storage.setItem.mockRejectedValue(new Error('disk full'));

    fireEvent.changeText(screen.getByLabelText('Title'), 'Road flood');

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  });
});

describe('review step', () => {
  it('shows the upload size', async () => {
    await renderStep('review');

    expect(screen.getByText('120 KB to upload')).toBeOnTheScreen();
  });

  it('dials 112', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderStep('review');

    await pressButton('Call 112');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
  });

  it('submits although the duplicate search fails', async () => {
    const { reportRequests } = mockSubmitRoutes();
    mockRoute(
      'GET /reports/duplicate-candidates',
      buildErrorResponse(503, 'service_unavailable'),
    );
    await renderStep('review');

    await pressButton('Submit');

    await waitFor(() => expect(reportRequests).toHaveLength(1));
  });

  it('submits past the duplicate hint', async () => {
    mockSubmitRoutes();
    mockRoute('GET /reports/duplicate-candidates', {
      items: [buildReportSummary()],
    });
    await renderStep('review');

    await pressButton('Submit');
    await pressButton('Mine is different, submit it');

    expect(await screen.findByText('Your report is posted.')).toBeOnTheScreen();
  });

  it("says that the duplicate is the user's own report", async () => {
    mockRoute('GET /reports/duplicate-candidates', {
      items: [{ ...buildReportSummary(), isAuthor: true }],
    });
    await renderStep('review');

    await pressButton('Submit');

    expect(
      await screen.findByText(/You already reported this/),
    ).toBeOnTheScreen();
  });

  it('clears the draft of a submitted report', async () => {
    mockSubmitRoutes();
    await renderStep('review');

    await pressButton('Submit');

    await screen.findByText('Your report is posted.');
    expect(getDraft(user.id)).toBeUndefined();
  });

  it('keeps the draft if the report to follow has been deleted', async () => {
    mockRoute('GET /reports/duplicate-candidates', {
      items: [buildReportSummary()],
    });
    await renderStep('review');

    await pressButton('Submit');
    await pressButton('Follow this report');

    await screen.findByText('That report is no longer available.');
    expect(getDraft(user.id)).toBeDefined();
  });

  it('keeps the draft if the hint is closed while Follow is pending', async () => {
    const report = buildReportSummary();
    const response = createDeferred();
    mockRoute(`GET /reports/${report.id}`, () => response.promise);
    mockRoute('GET /reports/duplicate-candidates', { items: [report] });
    await renderStep('review');
    await pressButton('Submit');
    await pressButton('Follow this report');

    await pressButton('Close dialog');
    response.resolve(report);

    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(getDraft(user.id)).toBeDefined();
  });

  it('opens the existing report from the duplicate hint', async () => {
    const report = buildReportSummary();
    mockRoute('GET /reports/duplicate-candidates', { items: [report] });
    await renderStep('review');

    await pressButton('Submit');
    await pressButton(/Deep pothole/);

    expect(rootNavigation.getCurrentRoute()?.params).toEqual({
      reportId: report.id,
    });
  });
});

it('tells a suspended user why they cannot post', async () => {
  await renderApp({
    user: buildUser({ isSuspended: true }),
    route: 'NewReport',
  });

  expect(screen.getByText(/suspended your account/)).toBeOnTheScreen();
});

it.each([
  ['media', true],
  ['details', false],
])("on the %s step, sets iOS's back swipe to %s", async (step, isEnabled) => {
  await renderStep(step);

  expect(rootNavigation.getCurrentOptions()).toMatchObject({
    gestureEnabled: isEnabled,
  });
});

it("enables iOS's back swipe when the session ends on a later step", async () => {
  await renderStep('details');

  await act(async () => endSession());

  expect(rootNavigation.getCurrentOptions().gestureEnabled).toBe(true);
});
