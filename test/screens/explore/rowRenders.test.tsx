import { screen, userEvent } from '@testing-library/react-native';
import ReportCardContent from '../../../src/components/reports/ReportCardContent';
import { enqueueOutboxItem } from '../../../src/services/outbox/outbox';
import { mockRoute } from '../../support/apiServer';
import { buildReportDetail, buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { GUTTER, mockReports, POTHOLE, selectOption } from './renderExplore';

jest.mock('../../../src/components/reports/ReportCardContent', () =>
  jest.fn(
    jest.requireActual('../../../src/components/reports/ReportCardContent')
      .default,
  ),
);

function getRenderedTitles() {
  return ReportCardContent.mock.calls.map(([props]) => props.report.title);
}

it('re-renders no row while the user types', async () => {
  mockReports(POTHOLE, GUTTER);
  await renderApp();
  const field = screen.getByLabelText('Search reports or places');
  await userEvent.type(field, 'Ac');
  await screen.findByText(GUTTER.title);
  ReportCardContent.mockClear();

  await userEvent.type(field, 'cra');

  expect(getRenderedTitles()).toEqual([]);
});

it('re-renders only the row of a confirmed report', async () => {
  mockReports(POTHOLE, GUTTER);
  await renderApp({ user: buildUser() });
  await selectOption('List');
  await screen.findByText(GUTTER.title);
  const confirmedReport = { ...POTHOLE, confirmCount: 1 };
  mockRoute('POST /reports/:id/confirm', buildReportDetail(confirmedReport));
  mockReports(confirmedReport, GUTTER);
  ReportCardContent.mockClear();

  await enqueueOutboxItem({
    kind: 'confirm',
    reportId: POTHOLE.id,
    reportTitle: POTHOLE.title,
  });

  await screen.findByLabelText(/1 confirmation$/);
  expect(getRenderedTitles()).toEqual([POTHOLE.title]);
});
