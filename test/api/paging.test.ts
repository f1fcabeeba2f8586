import { InfiniteQueryObserver } from '@tanstack/react-query';
import { loadNextPage, PAGED_QUERY_OPTIONS } from '../../src/api/paging';
import { queryClient } from '../../src/api/queryClient';
import { buildPage } from '../support/factories';

let observer, queryFn;

beforeEach(async () => {
  queryFn = jest.fn(async () => buildPage(['current'], 2));
  queryFn.mockResolvedValueOnce(buildPage(['saved'], 2));
  observer = new InfiniteQueryObserver(queryClient, {
    ...PAGED_QUERY_OPTIONS,
    queryKey: ['list'],
    queryFn,
  });
  await observer.refetch();
  observer.subscribe(() => {});
});
afterEach(() => observer.destroy());

function getItems() {
  return observer.getCurrentResult().data.pages.flatMap(page => page.items);
}

it('finishes a running refetch before it loads the next page', async () => {
  observer.refetch();

  await loadNextPage(observer.getCurrentResult());

  expect(getItems()).toEqual(['current', 'current']);
});

it('repeats a failed refetch before it loads the next page', async () => {
  queryFn.mockRejectedValueOnce(new Error('no response'));
  await observer.refetch();

  await loadNextPage(observer.getCurrentResult());

  expect(getItems()).toEqual(['current', 'current']);
});

it('loads no page of a disabled query', async () => {
  observer.setOptions({ ...observer.options, enabled: false });

  await loadNextPage(observer.getCurrentResult());

  expect(getItems()).toEqual(['saved']);
});
