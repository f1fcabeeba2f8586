import { describeStatusChange } from '../../../src/components/activity/describeStatusChange';
import { buildTimelineEntry } from '../../support/activity';
import { buildReportDetail } from '../../support/factories';

it.each([
  ['open', 'acknowledged_by_community', false, 'Acknowledged by community'],
  ['open', 'resolved', true, 'Marked resolved by the reporter'],
  ['open', 'resolved', false, 'Marked resolved by a moderator'],
  ['resolved', 'open', true, 'Reopened by the reporter'],
  ['open', 'hidden', false, 'Moderators hid this report'],
  ['open', 'duplicate', false, 'Marked as a duplicate'],
  ['hidden', 'duplicate', false, 'Report restored'],
  ['hidden', 'resolved', false, 'Report restored'],
  ['duplicate', 'open', false, 'Report restored'],
] as const)(
  'describes %s to %s (by the reporter: %s) as "%s"',
  (previousStatus, newStatus, isByReporter, expectedTitle) => {
    const entry = buildTimelineEntry({ previousStatus, isByReporter });

    expect(
      describeStatusChange(newStatus, entry, buildReportDetail()).title,
    ).toBe(expectedTitle);
  },
);

it('says how long a resolution took', () => {
  const report = buildReportDetail({ createdAt: '2027-01-02T07:32:00Z' });
  const entry = buildTimelineEntry({ createdAt: '2027-01-09T08:05:00Z' });

  expect(describeStatusChange('resolved', entry, report).caption).toMatch(
    /after 7 days$/,
  );
});
