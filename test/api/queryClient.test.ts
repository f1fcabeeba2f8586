import { QueryObserver } from '@tanstack/react-query';
import { queryClient, refreshQueries } from '../../src/api/queryClient';
import { createDeferred } from '../support/deferred';

const queryKey = ['notifications'];
let unsubscribe;

function observeQuery(options) {
  const observer = new QueryObserver(queryClient, { queryKey, ...options });
  unsubscribe = observer.subscribe(jest.fn());
}

afterEach(() => unsubscribe());

it('repeats a first request that was in flight during a refresh', async () => {
  const firstResponse = createDeferred();
  observeQuery({
    queryFn: jest.fn(() => 'new').mockReturnValueOnce(firstResponse.promise),
  });

  const refresh = refreshQueries(queryKey);
  firstResponse.resolve('old');
  await refresh;

  expect(queryClient.getQueryData(queryKey)).toBe('new');
});

it('refreshes a loaded query with one request', async () => {
  const queryFn = jest.fn(() => 'new');
  observeQuery({ queryFn, initialData: 'old' });

  await refreshQueries(queryKey);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
