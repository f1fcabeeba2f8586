import { act } from '@testing-library/react-native';
import { checkHealth } from '../../src/api/generated';
import { rootNavigation } from '../../src/navigation/rootNavigation';
import { getCurrentUser, startSession } from '../../src/stores/sessionStore';
import { buildErrorResponse, mockRoute } from '../support/apiServer';
import {
  buildSession,
  buildUser,
  createLocalMedia,
} from '../support/factories';
import { renderApp } from '../support/renderApp';

const NEW_SESSION = buildSession({ accessToken: 'new-token' });

function mockExpiredAccessToken() {
  return mockRoute('GET /health', ({ headers }) =>
    headers.get('Authorization') === 'Bearer new-token'
      ? undefined
      : buildErrorResponse(401, 'unauthenticated'),
  );
}

function sendRequest() {
  return act(() => checkHealth({ throwOnError: false }));
}

let services;

beforeEach(async () => {
  services = await renderApp({ user: buildUser() });
});

it('repeats a request with the refreshed token', async () => {
  mockExpiredAccessToken();
  mockRoute('POST /auth/refresh', NEW_SESSION);

  const response = await sendRequest();

  expect(response.status).toBe(204);
});

it('shares one refresh between concurrent requests', async () => {
  mockExpiredAccessToken();
  const refreshRequests = mockRoute('POST /auth/refresh', NEW_SESSION);

  await act(() => Promise.all([checkHealth(), checkHealth(), checkHealth()]));

  expect(refreshRequests).toHaveLength(1);
});

it('repeats a request only once', async () => {
  const requests = mockRoute(
    'GET /health',
    buildErrorResponse(401, 'unauthenticated'),
  );
  mockRoute('POST /auth/refresh', NEW_SESSION);

  await sendRequest();

  expect(requests).toHaveLength(2);
});

it.each([
  ['a network error', () => Response.error()],
  ['a 503', () => buildErrorResponse(503, 'service_unavailable')],
])('keeps the session when the refresh fails with %s', async (_, response) => {
  mockExpiredAccessToken();
  mockRoute('POST /auth/refresh', response);

  await sendRequest();

  expect(getCurrentUser()).toBeDefined();
});

it('returns to sign-in when the refresh token is refused', async () => {
  mockExpiredAccessToken();
  mockRoute(
    'POST /auth/refresh',
    buildErrorResponse(401, 'invalid_refresh_token'),
  );

  await sendRequest();

  expect(getCurrentUser()).toBeUndefined();
  expect(rootNavigation.getCurrentRoute()?.name).toBe('SignIn');
});

it('erases the files of an account that was deleted elsewhere', async () => {
  createLocalMedia(services);
  mockExpiredAccessToken();
  mockRoute('POST /auth/refresh', buildErrorResponse(403, 'account_deleted'));

  await sendRequest();

  expect(await services.files.listFileNames()).toEqual([]);
});

it('does not repeat a request as a different user', async () => {
  const requests = mockRoute('GET /health', () => {
    startSession({ ...NEW_SESSION, user: buildUser({ id: 'user-2' }) });
    return buildErrorResponse(401, 'unauthenticated');
  });

  await sendRequest();

  expect(requests).toHaveLength(1);
});
