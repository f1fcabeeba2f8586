import { useMemo } from 'react';
import { parseApiError } from '../../api/errors';
import { useCountdown } from '../useCountdown';

function getLockEndMs(error: Error | null): number | undefined {
  const { code, retryAfterS } = parseApiError(error);
  const isLock = code === 'code_locked' || code === 'sign_in_locked';
  return isLock && retryAfterS ? Date.now() + retryAfterS * 1000 : undefined;
}

/** Counts down the lock that `error` reports after wrong codes or passwords. */
export function useLockout(error: Error | null) {
  const endsAtMs = useMemo(() => getLockEndMs(error), [error]);
  const remainingS = useCountdown(endsAtMs ?? 0);

  return {
    remainingS,
    isLocked: remainingS > 0,
    hasExpired: endsAtMs !== undefined && remainingS === 0,
  };
}
