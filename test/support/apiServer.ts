import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';
import type { ErrorCode } from '../../src/api/generated';

export const API_BASE_URL = 'http://127.0.0.1:1';

export const apiServer = setupServer(
  http.all('*', () => buildErrorResponse(404, 'not_found')),
);

type RecordedRequest = {
  query: URLSearchParams;
  headers: Headers;
  body: Record<string, unknown> | undefined;
};

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
  fields = {},
) {
  return HttpResponse.json({ code, message: code, ...fields }, { status });
}

async function readBody(request: Request) {
  const contentType = request.headers.get('Content-Type') ?? '';
  if (contentType.startsWith('multipart/')) {
    return Object.fromEntries(await request.formData());
  }
  const text = await request.text();
  return text ? JSON.parse(text) : undefined;
}

/**
 * Answers `route`, such as "GET /reports/:id", for the rest of the test, and
 * returns the list that its requests are recorded in. `response` is a JSON body,
 * a `Response`, or a function of the request that returns either. Without it the
 * answer is 204. A route that is not mocked answers 404.
 */
export function mockRoute(
  route: string,
  response?: unknown,
): RecordedRequest[] {
  const [method, path] = route.split(' ');
  const requests: RecordedRequest[] = [];
  apiServer.use(
    http[method.toLowerCase()](
      API_BASE_URL + path,
      async ({ request, params }) => {
        // As on the server, "/reports/:id" does not answer "/reports/map".
        if (params.id === 'map') {
          return undefined;
        }
        const recordedRequest = {
          query: new URL(request.url).searchParams,
          headers: request.headers,
          body: await readBody(request),
        };
        requests.push(recordedRequest);
        const result =
          typeof response === 'function'
            ? await response(recordedRequest)
            : response;
        if (result instanceof Response) {
          return result.clone();
        }
        return result
          ? HttpResponse.json(result)
          : new HttpResponse(null, { status: 204 });
      },
    ),
  );
  return requests;
}
