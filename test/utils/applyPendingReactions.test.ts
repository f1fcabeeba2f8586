import { applyPendingReactions } from '../../src/utils/applyPendingReactions';
import { buildReportDetail } from '../support/factories';
import { buildOutboxItem } from '../support/outbox';

function applyKinds(fields, kinds, itemFields = {}) {
  const report = buildReportDetail(fields);
  const items = kinds.map(kind =>
    buildOutboxItem(
      { kind, reportId: report.id, reportTitle: report.title },
      itemFields,
    ),
  );
  return applyPendingReactions(report, items);
}

it.each([
  ['open', 3, 'open'],
  ['open', 4, 'acknowledged_by_community'],
  ['resolved', 4, 'resolved'],
])(
  'confirming a report that is %s with %i confirmations leaves it %s',
  (status, confirmCount, expectedStatus) => {
    expect(applyKinds({ status, confirmCount }, ['confirm']).status).toBe(
      expectedStatus,
    );
  },
);

it('does not count a reaction that the server already has', () => {
  const fields = {
    hasConfirmed: true,
    confirmCount: 1,
    isFollowing: true,
    followerCount: 1,
  };

  expect(applyKinds(fields, ['confirm', 'follow'])).toMatchObject(fields);
});

it('applies follows and unfollows in order', () => {
  expect(
    applyKinds({ followerCount: 7 }, ['follow', 'unfollow', 'follow']),
  ).toMatchObject({ isFollowing: true, followerCount: 8 });
});

it('ignores a failed item', () => {
  expect(applyKinds({}, ['confirm'], { state: 'failed' }).hasConfirmed).toBe(
    false,
  );
});
