import { InfiniteQueryObserver } from '@tanstack/react-query';
import { loadNextPage, PAGED_QUERY_OPTIONS } from '../../src/api/paging';
import { queryClient } from '../../src/api/queryClient';
import { buildPage } from '../support/factories';

it('finishes a running refetch before it loads the next page', async () => {
  let version = 'saved';
  const observer = new InfiniteQueryObserver(queryClient, {
    ...PAGED_QUERY_OPTIONS,
    queryKey: ['list'],
    queryFn: async ({ pageParam }) =>
      buildPage([version], pageParam.page ? null : 2),
  });
  await observer.refetch();
  version = 'current';
  const unsubscribe = observer.subscribe(() => {});
  observer.refetch();

  await loadNextPage(observer.getCurrentResult());

  unsubscribe();
  const { pages } = observer.getCurrentResult().data;
  expect(pages.flatMap(page => page.items)).toEqual(['current', 'current']);
});
