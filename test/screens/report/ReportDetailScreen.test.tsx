import { act, screen, waitFor } from '@testing-library/react-native';
import { enqueueOutboxItem } from '../../../src/services/outbox/outbox';
import { NO_FILTERS, setFilters } from '../../../src/stores/exploreStore';
import { getOutboxItems } from '../../../src/stores/outboxStore';
import { createFakeServices } from '../../fakes/services';
import { FakeWebSocket } from '../../fakes/webSocket';
import { buildTimelineEntry, renderReport } from '../../support/activity';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { buildReportDetail, buildUser } from '../../support/factories';
import { openRoute, restartApp } from '../../support/renderApp';
import { pressButton, pressDialogButton } from '../../support/userActions';
import { mockReports, POTHOLE, renderList } from '../explore/renderExplore';

const ACTION_LABELS = [
  'Still an issue',
  'Follow',
  'Add a comment',
  'Mark resolved',
  'Reopen',
  'Edit',
  'Delete',
  'Share',
];
const SHARE_TEXT = [
  'Deep pothole near the trotro station',
  'Road · Dansoman, Accra · Open',
  'Report 4821 on Dawuro: https://dawuro.example/r/4821',
].join('\n');

describe('content', () => {
  it('shows the area and coordinates in a build without a map', async () => {
    await renderReport(
      {},
      { services: { ...createFakeServices(), MapView: null } },
    );

    expect(screen.getByText('Dansoman, Accra')).toBeOnTheScreen();
    expect(screen.getByText('5.54500, -0.26500')).toBeOnTheScreen();
  });

  it('tells the author that the report is hidden', async () => {
    await renderReport({ status: 'hidden', isAuthor: true });

    expect(screen.getByText('Hidden by moderators')).toBeOnTheScreen();
  });

  it('opens the original of a duplicate', async () => {
    const original = buildReportDetail({
      reportNumber: 12,
      title: 'First report',
    });
    mockRoute(`GET /reports/${original.id}`, original);
    await renderReport({ status: 'duplicate', duplicateOf: original });

    await pressButton('Open report 12');

    expect(await screen.findByText('First report')).toBeOnTheScreen();
  });

  it('asks for one more confirmation of a reopened report', async () => {
    await renderReport({ status: 'open', confirmCount: 9 });

    expect(
      screen.getByText(/^1 more and it is acknowledged/),
    ).toBeOnTheScreen();
  });

  it('replaces a report that is deleted while it is open', async () => {
    const { report } = await renderReport();
    mockRoute(
      `GET /reports/${report.id}`,
      buildErrorResponse(404, 'not_found'),
    );

    FakeWebSocket.latest.emitEvent({
      type: 'report_changed',
      reportId: report.id,
    });

    expect(
      await screen.findByText('This report is no longer available'),
    ).toBeOnTheScreen();
  });

  it('shows the saved report and timeline after an offline start', async () => {
    const entry = buildTimelineEntry();
    const { report, services } = await renderReport({}, { entries: [entry] });
    await waitFor(() =>
      expect(services.storage.valuesByKey.get('dawuro.queryCache')).toContain(
        entry.id,
      ),
    );
    services.connectivity.setOnline(false);

    await restartApp(services);
    await openRoute('ReportDetail', { reportId: report.id });

    expect(await screen.findByText(entry.text)).toBeOnTheScreen();
    expect(
      screen.getByText('Offline, showing saved results'),
    ).toBeOnTheScreen();
  });

  it('shows the newest list row of a report that is first opened offline', async () => {
    const services = createFakeServices();
    mockReports(POTHOLE);
    await renderList(services);
    mockReports({ ...POTHOLE, title: 'Edited title' });
    act(() => setFilters({ ...NO_FILTERS, category: ['road'] }));
    await screen.findByText('Edited title');
    act(() => services.connectivity.setOnline(false));

    await openRoute('ReportDetail', { reportId: POTHOLE.id });

    await screen.findByText('You are offline');
    expect(screen.getByText('Edited title')).toBeOnTheScreen();
  });

  it('shows the list row of a report whose request fails', async () => {
    mockReports(POTHOLE);
    await renderList();
    mockRoute('GET /reports/:id', () => Response.error());

    await openRoute('ReportDetail', { reportId: POTHOLE.id });

    await screen.findByText('Could not load this');
    expect(screen.getByText(POTHOLE.title)).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it.each([
    [{}, ['Still an issue', 'Follow', 'Add a comment', 'Share']],
    [{ status: 'resolved' }, ['Follow', 'Add a comment', 'Share']],
    [{ isAuthor: true }, ['Add a comment', 'Mark resolved', 'Edit', 'Share']],
    [{ isAuthor: true, status: 'hidden' }, ['Delete']],
  ])(
    'offers a report with %j the actions %j',
    async (fields, expectedLabels) => {
      await renderReport(fields);

      expect(
        ACTION_LABELS.filter(label => screen.queryByLabelText(label)),
      ).toEqual(expectedLabels);
    },
  );

  it('lets the author of a hidden report hide their name', async () => {
    const requests = mockRoute('PATCH /reports/:id', buildReportDetail());
    await renderReport({ isAuthor: true, status: 'hidden' });

    await pressButton('More options');
    await pressButton('Hide my name');
    await pressDialogButton('Hide your name?', 'Hide my name');

    await screen.findByText('Your name is hidden on this report.');
    expect(requests).toMatchObject([{ body: { anonymous: true } }]);
  });

  it('offers a moderator Mark resolved', async () => {
    await renderReport({}, { user: buildUser({ isModerator: true }) });

    await pressButton('More options');

    expect(await screen.findByLabelText('Mark resolved')).toBeOnTheScreen();
  });

  it.each([
    ['Still an issue', { confirmCount: 2 }, 'You and 2 others confirmed this'],
    ['Follow', { followerCount: 6 }, '7 following'],
    ['Following', { followerCount: 6, isFollowing: true }, '5 following'],
  ])(
    'shows the result of %s at once while offline',
    async (label, fields, expectedText) => {
      const { services } = await renderReport(fields);
      services.connectivity.setOnline(false);

      await pressButton(label);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('rolls a refused confirmation back with its reason', async () => {
    mockRoute(
      'POST /reports/:id/confirm',
      buildErrorResponse(403, 'account_suspended'),
    );
    await renderReport({ confirmCount: 2 });

    await pressButton('Still an issue');

    expect(await screen.findByText(/suspended your account/)).toBeOnTheScreen();
    expect(screen.getByText('2 neighbours confirmed this')).toBeOnTheScreen();
  });

  it('offers other alert channels after a first follow', async () => {
    mockRoute('GET /config', { alertChannels: { email: true } });
    mockRoute('GET /me/alerts', { push: true });
    const { report } = await renderReport();
    mockRoute('POST /reports/:id/follow', { ...report, isFollowing: true });

    await pressButton('Follow');

    expect(await screen.findByLabelText('Choose alerts')).toBeOnTheScreen();
  });

  it('shares text with the link', async () => {
    const { services } = await renderReport();

    await pressButton('Share');

    expect(services.sharing.shareText).toHaveBeenCalledWith(SHARE_TEXT);
  });

  it('copies text with the link', async () => {
    const { services } = await renderReport();

    await pressButton('More options');
    await pressButton('Copy text and link');

    expect(services.sharing.copyText).toHaveBeenCalledWith(SHARE_TEXT);
  });

  it('reopens a resolved report', async () => {
    const { report } = await renderReport({
      isAuthor: true,
      status: 'resolved',
    });
    mockRoute('POST /reports/:id/reopen', { ...report, status: 'open' });

    await pressButton('Reopen');
    await pressDialogButton('Reopen this report?', 'Reopen');

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });

  it('says that deleting a report needs a connection', async () => {
    mockRoute('DELETE /reports/:id', Response.error());
    await renderReport({ isAuthor: true });

    await pressButton('More options');
    await pressButton('Delete');
    await pressDialogButton('Delete this report?', 'Delete');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  it('drops the unsent items of a deleted report', async () => {
    mockRoute('POST /reports/:id/follow', Response.error());
    mockRoute('DELETE /reports/:id');
    const { report } = await renderReport({ isAuthor: true });
    await enqueueOutboxItem({
      kind: 'follow',
      reportId: report.id,
      reportTitle: report.title,
    });

    await pressButton('More options');
    await pressButton('Delete');
    await pressDialogButton('Delete this report?', 'Delete');

    await screen.findByText('Your report is deleted.');
    expect(getOutboxItems()).toEqual([]);
  });
});
