import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { selectStorage } from '../services/registry';
import type { Unsubscribe } from '../services/types';
import { hasErrorCode } from './errors';
import { keepFirstPage } from './paging';
import { queryClient } from './queryClient';

type SavedQuery = PersistedClient['clientState']['queries'][number];

/** Change it when a saved response's shape changes; the old cache is dropped. */
const CACHE_VERSION = '1';
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Keeps the stored value well below the 2 MB that Android can read. */
const MAX_SAVED_QUERY_COUNT = 60;

/** Spread into a query's options to keep its first page for offline use. */
export const SAVED_QUERY_OPTIONS = {
  meta: { isSaved: true },
  gcTime: Infinity,
};

function shouldSaveQuery({ meta, state }: Query): boolean {
  return (
    meta?.isSaved === true &&
    state.data !== undefined &&
    !hasErrorCode(state.error, 'not_found')
  );
}

/** A query whose refetch failed is saved as its last successful result. */
function trimQuery(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data:
        query.queryType === 'infinite'
          ? keepFirstPage(data as InfiniteData<unknown>)
          : data,
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function serializeNewestQueries(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_SAVED_QUERY_COUNT)
    .map(trimQuery);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** The library's `maxAge` applies to the whole cache, which each save renews. */
function deserializeRecentQueries(json: string): PersistedClient {
  const client: PersistedClient = JSON.parse(json);
  const queries = client.clientState.queries.filter(
    ({ state }) => Date.now() - state.dataUpdatedAt <= MAX_CACHE_AGE_MS,
  );
  return { ...client, clientState: { mutations: [], queries } };
}

const persister = createAsyncStoragePersister({
  key: 'dawuro.queryCache',
  storage: selectStorage('storage'),
  serialize: serializeNewestQueries,
  deserialize: deserializeRecentQueries,
});

export function restoreOfflineCache(): Promise<void> {
  return persistQueryClientRestore({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: SAVED_QUERY_OPTIONS } },
  });
}

export function startOfflineCache(): Unsubscribe {
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    dehydrateOptions: { shouldDehydrateQuery: shouldSaveQuery },
  });
}

/** Drops every response, in memory and in storage, and refetches those in use. */
export async function clearOfflineCache(): Promise<void> {
  await Promise.all([persister.removeClient(), queryClient.resetQueries()]);
}
