import axios, {
  CanceledError,
  type AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { accountKeys } from '../hooks/account/accountKeys';
import {
  getCurrentUser,
  setCurrentUser,
  useSessionStore,
} from '../stores/sessionStore';
import { hasErrorCode } from './errors';
import { getProfile } from './generated';
import { client } from './generated/client.gen';
import { queryClient } from './queryClient';
import { refreshAccessToken } from './tokenRefresh';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The user whose access token the request carries. */
    userId?: string;
    isRetry?: boolean;
  }
}

const REQUEST_TIMEOUT_MS = 15_000;

const axiosInstance = axios.create({ timeout: REQUEST_TIMEOUT_MS });

function getAuthorizationHeader(): string | undefined {
  const { session } = useSessionStore.getState();
  return session ? `Bearer ${session.accessToken}` : undefined;
}

function addAccessToken(
  request: InternalAxiosRequestConfig,
): InternalAxiosRequestConfig {
  request.headers.Authorization = getAuthorizationHeader();
  request.userId = getCurrentUser()?.id;
  return request;
}

/** A late response must not store one user's data or session under the next. */
function rejectResponseIfUserChanged(response: AxiosResponse): AxiosResponse {
  const { userId } = response.config;
  if (userId !== getCurrentUser()?.id) {
    throw new CanceledError(`userId changed from ${userId} during the request`);
  }
  return response;
}

async function retryRequestWithNewToken(error: AxiosError): Promise<unknown> {
  const request = error.config;
  if (
    !request?.userId ||
    request.isRetry ||
    !hasErrorCode(error, 'unauthenticated')
  ) {
    throw error;
  }
  // A different header means that another request has already refreshed it.
  if (request.headers.Authorization === getAuthorizationHeader()) {
    await refreshAccessToken();
  }
  if (getCurrentUser()?.id !== request.userId) {
    throw error;
  }
  return axiosInstance.request({ ...request, isRetry: true });
}

/** No event announces a revoked moderator role or a suspension. */
async function refreshProfileIfOutdated(error: AxiosError): Promise<never> {
  if (getCurrentUser()?.isModerator && hasErrorCode(error, 'forbidden')) {
    setCurrentUser((await getProfile()).data);
  } else if (hasErrorCode(error, 'account_suspended')) {
    // The next screen refetches it. Doing so now would unmount an open form.
    queryClient.invalidateQueries({
      queryKey: accountKeys.profile,
      refetchType: 'none',
    });
  }
  throw error;
}

axiosInstance.interceptors.request.use(addAccessToken);
axiosInstance.interceptors.response.use(
  rejectResponseIfUserChanged,
  retryRequestWithNewToken,
);
axiosInstance.interceptors.response.use(null, refreshProfileIfOutdated);

export function configureApiClient(baseUrl: string): void {
  client.setConfig({ axios: axiosInstance, baseURL: baseUrl });
}
