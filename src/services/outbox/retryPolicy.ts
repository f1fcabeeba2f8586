import type { ApiFailure } from '../../api/errors';
import type { OutboxItem } from './types';

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

/** Errors after which a manual retry can succeed without a change to the item or account. */
export const MANUAL_RETRY_ERRORS: OutboxItem['lastError'][] = [
  'network_error',
  'internal_error',
  'service_unavailable',
  'media_not_found',
  'storage_error',
  'unexpected_error',
];

/** True if the failure is never retried automatically. */
export function isPermanentFailure({
  code,
  isTransient,
  retryAfterS,
}: ApiFailure): boolean {
  return !isTransient && !retryAfterS && code !== 'media_not_found';
}

/** Returns the changes that record a failed attempt and schedule the next. */
export function planNextAttempt(
  item: OutboxItem,
  failure: ApiFailure,
): Partial<OutboxItem> {
  const lastError = failure.code;
  if (failure.retryAfterS) {
    const nextAttemptAt = Date.now() + failure.retryAfterS * 1000;
    return { state: 'queued', lastError, nextAttemptAt, isRateLimited: true };
  }

  // An expedited attempt leaves `attempts` and `nextAttemptAt` unchanged.
  if (failure.isTransient && Date.now() < item.nextAttemptAt) {
    return { state: 'queued', lastError };
  }

  const attempts = item.attempts + 1;
  if (isPermanentFailure(failure) || attempts > RETRY_DELAYS_MS.length) {
    return { state: 'failed', lastError, attempts };
  }

  // Expired uploads are sent again at once: the connection is known to work.
  const delayMs =
    lastError === 'media_not_found' ? 0 : RETRY_DELAYS_MS[attempts - 1];
  return {
    state: 'queued',
    lastError,
    attempts,
    nextAttemptAt: Date.now() + delayMs,
  };
}

/** Returns the changes that schedule the next attempt without counting this one. */
export function planUncountedRetry(item: OutboxItem): Partial<OutboxItem> {
  return {
    state: 'queued',
    nextAttemptAt: Math.max(
      item.nextAttemptAt,
      Date.now() + RETRY_DELAYS_MS[0],
    ),
  };
}
