import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey, type QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { storedAs } from '@/stores/keys';

import type { TaggedSnapshot } from '../api/types';
import { readChunkedItem, removeChunks, writeChunkedItem } from './chunkedStorage';
import { cacheKeys } from './keys';
import { indexOf } from './snapshotIndex';

/** Above this length, history queries are dropped, so that several projects fit in the storage. */
const ROOM_IN_CHARACTERS = 1_700_000;
/** Serializing a large snapshot blocks the thread, so it waits until the new data is rendered. */
const SAVE_DELAY_MS = 200;

/** Query data that was read from storage, or whose write has been scheduled. */
const persistedData = new WeakSet<object>();

/** The copy without its least recently fetched query, or nothing once only the snapshot is left. */
function lightened(copy: PersistedClient): PersistedClient | undefined {
  const { queries } = copy.clientState;
  const [oldest] = queries
    .filter(({ queryKey }) => !partialMatchKey(queryKey, cacheKeys.snapshot(String(queryKey[0]))))
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt);
  const clientState = { ...copy.clientState, queries: queries.filter((query) => query !== oldest) };
  return oldest && { ...copy, clientState };
}

function serialize(copy: PersistedClient): string {
  const text = JSON.stringify(copy);
  const lighter = text.length > ROOM_IN_CHARACTERS && lightened(copy);
  return lighter ? serialize(lighter) : text;
}

/** `isActive` prevents a throttled write from recreating a copy that was deleted in the meantime. */
function createPersister(projectId: string, isActive = (): boolean => true): Persister {
  return createAsyncStoragePersister({
    key: storedAs.copy(projectId),
    serialize,
    retry: ({ persistedClient }) => lightened(persistedClient),
    storage: {
      getItem: readChunkedItem,
      removeItem: removeChunks,
      setItem: (key, value) => isActive() && writeChunkedItem(key, value),
    },
  });
}

/** Loads a project's offline copy, however old. One that cannot be read is dropped. */
export async function restoreCopy(cache: QueryClient, projectId: string): Promise<void> {
  try {
    await persistQueryClientRestore({
      queryClient: cache,
      persister: createPersister(projectId),
      maxAge: Infinity,
    });
    // Clearing the ETag forces one full fetch, which also repairs undetected corruption.
    const restored = cache.setQueryData<TaggedSnapshot>(
      cacheKeys.snapshot(projectId),
      (saved) => saved && { ...saved, etag: null }
    );
    if (!restored) return;
    // Indexing throws if the snapshot is malformed.
    indexOf(restored);
    persistedData.add(restored);
  } catch {
    cache.removeQueries({ queryKey: cacheKeys.project(projectId) });
  }
}

/** Persists a project's `meta.saved` queries whenever their data changes. Returns an unsubscribe. */
export function persistProjectQueries(cache: QueryClient, projectId: string): () => void {
  let isActive = true;
  const persister = createPersister(projectId, () => isActive);

  function saveQueries(): void {
    void persistQueryClientSave({
      queryClient: cache,
      persister,
      dehydrateOptions: {
        // The default omits a query whose last fetch failed, which is the normal state offline.
        shouldDehydrateQuery: ({ queryKey, meta, state }) =>
          queryKey[0] === projectId && meta?.saved === true && state.data !== undefined,
      },
    });
  }

  const unsubscribe = cache.getQueryCache().subscribe(({ type, query }) => {
    const data: unknown = query.state.data;
    if (type !== 'updated' || query.queryKey[0] !== projectId || !query.meta?.saved) return;
    if (!(data instanceof Object) || persistedData.has(data)) return;
    persistedData.add(data);
    setTimeout(saveQueries, SAVE_DELAY_MS);
  });

  return () => {
    isActive = false;
    unsubscribe();
  };
}
