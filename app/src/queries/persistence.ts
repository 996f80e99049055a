import { DAY } from '@burger/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedQueryClientSaveOptions,
} from '@tanstack/react-query-persist-client';
import { storage } from '../device/storage';
import { store, type RootState } from '../store';
import { watch } from '../store/watch';
import { queryClient } from './client';

/** Raise this when a persisted answer changes shape. */
const CACHE_VERSION = 1;

const persister = createAsyncStoragePersister({ storage, key: 'queries', throttleTime: 250 });

const ownerOf = ({ session: { user } }: RootState): string => `${CACHE_VERSION}:${user?.id}:${user?.role}`;

const optionsFor = (owner: string): PersistedQueryClientSaveOptions => ({
  queryClient,
  persister,
  buster: owner,
  dehydrateOptions: {
    // A failed refetch keeps its old data, which is just what is wanted offline.
    shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
  },
});

export async function restoreQueries(): Promise<void> {
  await persistQueryClientRestore({
    ...optionsFor(ownerOf(store.getState())),
    maxAge: 90 * DAY,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch(console.warn);
}

/** A save writes out the whole menu, so it waits for a kept answer to arrive or leave. */
const saveOnChange = (owner: string): (() => void) =>
  queryClient.getQueryCache().subscribe((event) => {
    const changed = event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (changed && event.query.meta?.persist) void persistQueryClientSave(optionsFor(owner));
  });

/** Saves the cache under its owner's name, and empties it of private data whenever the owner changes. */
export function persistQueries(): () => void {
  let stopSaving: (() => void) | undefined;
  const stopWatching = watch(ownerOf, (owner) => {
    if (stopSaving) {
      stopSaving();
      queryClient.removeQueries({ predicate: (query) => !query.meta?.shared });
      queryClient.getMutationCache().clear();
      void persistQueryClientSave(optionsFor(owner));
    }
    stopSaving = saveOnChange(owner);
  });
  return () => {
    stopWatching();
    stopSaving?.();
  };
}
