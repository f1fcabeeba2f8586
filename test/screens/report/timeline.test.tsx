import { screen, waitFor } from '@testing-library/react-native';
import { enqueueOutboxItem } from '../../../src/services/outbox/outbox';
import { getOutboxItems } from '../../../src/stores/outboxStore';
import { buildTimelineEntry, renderReport } from '../../support/activity';
import { mockRoute } from '../../support/apiServer';
import { buildPage, buildReportDetail } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { pressButton, pressDialogButton } from '../../support/userActions';

function buildComments(...texts: string[]) {
  return texts.map(text => buildTimelineEntry({ text }));
}

function getCommentTexts() {
  return screen.getAllByText(/^Comment \d$/).map(text => text.props.children);
}

async function confirmDeletion() {
  await pressButton('Your update, options');
  await pressButton('Delete');
  await pressDialogButton('Delete this update?', 'Delete');
}

async function deleteOwnUpdate() {
  await confirmDeletion();
  await screen.findByText('Your update is deleted.');
}

describe('with several pages', () => {
  let requests;

  beforeEach(async () => {
    const report = buildReportDetail();
    mockRoute(`GET /reports/${report.id}`, report);
    requests = mockRoute('GET /reports/:id/updates', ({ query }) =>
      query.get('page') === '2'
        ? buildPage(buildComments('Comment 1'))
        : buildPage(buildComments('Comment 3', 'Comment 2'), 2),
    );
    await renderApp({ route: 'ReportDetail', params: { reportId: report.id } });
    await screen.findByText('Comment 3');
  });

  it('requests the newest entries first', () => {
    expect(requests[0].query.get('sort')).toBe('newest');
  });

  it('lists the entries in posting order', () => {
    expect(getCommentTexts()).toEqual(['Comment 2', 'Comment 3']);
  });

  it('adds earlier entries above the loaded ones', async () => {
    await pressButton('Show more earlier activity');

    await screen.findByText('Comment 1');
    expect(getCommentTexts()).toEqual(['Comment 1', 'Comment 2', 'Comment 3']);
  });
});

it('tells its author that a comment is hidden', async () => {
  await renderReport(
    {},
    { entries: [buildTimelineEntry({ isAuthor: true, hidden: true })] },
  );

  expect(await screen.findByText(/^Moderators hid this\./)).toBeOnTheScreen();
});

it('deletes the user’s own comment', async () => {
  const entries = [buildTimelineEntry({ isAuthor: true, text: 'Mine' })];
  mockRoute('DELETE /updates/:id', () => {
    entries.pop();
  });
  await renderReport({}, { entries });

  await deleteOwnUpdate();

  await waitFor(() => expect(screen.queryByText('Mine')).not.toBeOnTheScreen());
});

it('refuses to delete a comment while the outbox cannot be stored', async () => {
  const requests = mockRoute('DELETE /updates/:id');
  const entries = [buildTimelineEntry({ isAuthor: true })];
  const { services } = await renderReport({}, { entries });
  services.storage.setItem.mockRejectedValue(new Error('disk full'));

  await confirmDeletion();

  await screen.findByText(/^Could not save to your phone/);
  expect(requests).toEqual([]);
});

it('does not post a deleted comment again after a lost response', async () => {
  const entry = buildTimelineEntry({ isAuthor: true });
  mockRoute('POST /reports/:id/updates', Response.error());
  mockRoute('DELETE /updates/:id');
  const { report } = await renderReport({}, { entries: [entry] });
  await enqueueOutboxItem({
    kind: 'update',
    reportId: report.id,
    reportTitle: report.title,
    updateId: entry.id,
    updateKind: 'comment',
    text: entry.text,
    photo: null,
  });

  await deleteOwnUpdate();

  expect(getOutboxItems()).toEqual([]);
});

it.each([
  [true, 1],
  [false, 0],
])(
  'given isByReporter %s, shows %i Reporter badges',
  async (isByReporter, expectedCount) => {
    const entries = [buildTimelineEntry({ text: 'Comment 1', isByReporter })];

    await renderReport({}, { entries });

    await screen.findByText('Comment 1');
    expect(screen.queryAllByText('Reporter')).toHaveLength(expectedCount);
  },
);
