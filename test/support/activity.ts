import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import type { ReportDetail, TimelineEntry } from '../../src/api/generated';
import { mockRoute } from './apiServer';
import { buildPage, buildReportDetail, buildUser } from './factories';
import { renderApp } from './renderApp';

export const EDITABLE_FIELDS = {
  isAuthor: true,
  editableUntil: '2999-01-01T00:00:00Z',
};

export function buildTimelineEntry(
  fields: Partial<TimelineEntry> = {},
): TimelineEntry {
  return {
    id: randomUUID(),
    kind: 'comment',
    text: 'A taxi burst its tyre here.',
    media: null,
    previousStatus: null,
    newStatus: null,
    authorName: 'Efua M.',
    isByReporter: false,
    isAuthor: false,
    hidden: false,
    createdAt: '2027-01-09T08:05:00Z',
    ...fields,
  };
}

/**
 * Opens Report Detail, signed in unless `user` is null. The mocked routes serve
 * the returned `report` and the given `entries`, so a test can change either.
 */
export async function renderReport(
  fields: Partial<ReportDetail> = {},
  { entries = [], ...appOptions } = {},
) {
  const report = buildReportDetail(fields);
  mockRoute(`GET /reports/${report.id}`, report);
  mockRoute(`GET /reports/${report.id}/updates`, buildPage(entries));
  const services = await renderApp({
    user: buildUser(),
    route: 'ReportDetail',
    params: { reportId: report.id },
    ...appOptions,
  });
  await screen.findByText(report.title);
  return { report, services };
}
