import { openSignIn } from '../navigation/signInFlow';
import {
  endSession,
  startSession,
  useSessionStore,
} from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { getFailureMessage } from './errorMessages';
import { parseApiError } from './errors';
import { refreshSession } from './generated';

let pendingRefresh: Promise<void> | undefined;

function getRefreshToken(): string | undefined {
  return useSessionStore.getState().session?.refreshToken;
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
    }
  } catch (error) {
    const { code } = parseApiError(error);
    const isRefused =
      code === 'invalid_refresh_token' || code === 'account_deleted';
    if (isRefused && getRefreshToken() === refreshToken) {
      endSession();
      showToast(getFailureMessage(code), 'error');
      openSignIn();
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
