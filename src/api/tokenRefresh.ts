import { openSignIn } from '../navigation/signInFlow';
import { signOut } from '../services/signOut';
import {
  endSession,
  startSession,
  useSessionStore,
} from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { getFailureMessage } from './errorMessages';
import { parseApiError, type FailureCode } from './errors';
import { refreshSession } from './generated';

const FRESH_TOKEN_MAX_AGE_MS = 60_000;

let pendingRefresh: Promise<void> | undefined;
let refreshedAtMs = 0;

function getRefreshToken(): string | undefined {
  return useSessionStore.getState().session?.refreshToken;
}

async function handleRefusal(code: FailureCode): Promise<void> {
  if (code === 'account_deleted') {
    showToast(getFailureMessage(code), 'error');
    await signOut();
  } else if (code === 'invalid_refresh_token') {
    // The user's drafts and unsent items wait for their next sign-in.
    showToast(getFailureMessage(code), 'error');
    endSession();
    openSignIn();
  }
}

async function exchangeRefreshToken(): Promise<void> {
  const refreshToken = getRefreshToken();
  if (!refreshToken) {
    return;
  }
  try {
    const { data } = await refreshSession({ body: { refreshToken } });
    if (getRefreshToken() === refreshToken) {
      startSession(data);
      refreshedAtMs = Date.now();
    }
  } catch (error) {
    if (getRefreshToken() === refreshToken) {
      await handleRefusal(parseApiError(error).code);
    }
    throw error;
  }
}

/**
 * Renews the access token. Concurrent callers share one request. Only the
 * server's refusal ends the session; a network error never does.
 */
export function refreshAccessToken(): Promise<void> {
  pendingRefresh ??= exchangeRefreshToken().finally(() => {
    pendingRefresh = undefined;
  });
  return pendingRefresh;
}

/** Gives a long request nearly the whole lifetime of an access token. */
export async function ensureFreshAccessToken(): Promise<void> {
  if (Math.abs(Date.now() - refreshedAtMs) > FRESH_TOKEN_MAX_AGE_MS) {
    await refreshAccessToken();
  }
}
