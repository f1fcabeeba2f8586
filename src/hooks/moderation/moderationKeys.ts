export const moderationKeys = {
  all: ['moderation'] as const,
  queue: (query: object) => ['moderation', 'queue', query] as const,
  pendingCount: ['moderation', 'pendingCount'] as const,
  suspensions: ['moderation', 'suspensions'] as const,
  actionLog: ['moderation', 'actionLog'] as const,
};
