import { screen } from '@testing-library/react-native';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import {
  buildPage,
  buildReportDetail,
  buildReportSummary,
} from '../../support/factories';
import { MODERATOR } from '../../support/moderation';
import { openRoute, renderApp } from '../../support/renderApp';
import { pressButton, pressDialogButton } from '../../support/userActions';

const duplicate = buildReportDetail({ reportNumber: 2 });
const original = buildReportSummary({ reportNumber: 1 });

beforeEach(async () => {
  mockRoute(`GET /reports/${duplicate.id}`, duplicate);
  mockRoute('GET /reports', buildPage([duplicate, original]));
  await renderApp({
    user: MODERATOR,
    route: 'MarkDuplicate',
    params: { reportId: duplicate.id },
  });
});

it('does not suggest the report as its own original', async () => {
  await screen.findByText('Choose report 1');

  expect(screen.queryByText('Choose report 2')).toBeNull();
});

it('stays open if the server refuses the original', async () => {
  mockRoute(
    'POST /moderation/reports/:id/duplicate',
    buildErrorResponse(422, 'invalid_duplicate_target'),
  );

  await pressButton('Choose report 1');
  await pressDialogButton('Duplicate of report 1?', 'Mark duplicate');

  await screen.findByText(/^Choose a different report/);
  expect(screen.getByText('Nearby reports')).toBeOnTheScreen();
});

it('says when the report has been deleted', async () => {
  await openRoute('MarkDuplicate', { reportId: 'deleted-report' });

  expect(
    await screen.findByText('This report is no longer available'),
  ).toBeOnTheScreen();
});
