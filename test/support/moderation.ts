import type { QueueItem } from '../../src/api/generated';
import { buildMedia, buildReportSummary, buildUser } from './factories';

export const MODERATOR = buildUser({ isModerator: true });

export function buildQueueItem({
  report = buildReportSummary(),
  preview = {},
  ...fields
} = {}): QueueItem {
  return {
    targetType: 'report',
    targetId: report.id,
    state: 'pending',
    flagCount: 3,
    reasons: [{ reason: 'false_info', flagCount: 3 }],
    report,
    preview: {
      authorName: 'Kofi A.',
      isAuthor: false,
      text: 'It takes up the whole lane.',
      media: [buildMedia()],
      hidden: false,
      createdAt: report.createdAt,
      ...preview,
    },
    lastAction: null,
    ...fields,
  };
}
