import type { Membership } from '@quorate/core';
import { notifyManager, type QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { failedWith } from '@/services/api/ApiError';
import type { ProjectApi, TaggedSnapshot } from '@/services/api/types';
import { cacheKeys } from '@/services/cache/keys';
import { refreshProject } from '@/services/cache/snapshot';

import { applyChanges, nextBatch, subjectOf, ticksOn } from './changes';
import type { PendingChange, RosterChange } from './types';

export interface PendingChanges {
  changes: PendingChange[];
  add(changes: readonly RosterChange[]): void;
  retry(): void;
  discard(): void;
}

function send(api: ProjectApi, batch: readonly RosterChange[]): Promise<unknown> {
  const [first] = batch;
  if (first?.kind === 'commission') return api.addCommission(first.commission);
  if (first?.kind === 'member')
    return api.addMember({ id: first.member.id, firstName: first.member.firstName });
  const seats = (seated: boolean): Membership[] =>
    batch.flatMap((one) => (one.kind === 'seat' && one.seated === seated ? [one.seat] : []));
  return api.changeSeats({ add: seats(true), remove: seats(false) });
}

/**
 * Sends names and ticks in the order in which they were made, however slow the line. This is no
 * offline queue: what fails waits for the user, who retries or discards it.
 */
export function createPendingChanges(
  api: ProjectApi,
  cache: QueryClient,
  projectId: string
): StoreApi<PendingChanges> {
  const snapshotKey = cacheKeys.snapshot(projectId);
  let serial = 0;
  let sending = false;

  return createStore<PendingChanges>((set, get) => {
    const inState = (state: PendingChange['state']): PendingChange[] =>
      get().changes.filter((change) => change.state === state);

    /** Null drops the changes. */
    function mark(which: PendingChange[], as: Pick<PendingChange, 'state' | 'error'> | null): void {
      const serials = new Set(which.map((change) => change.serial));
      const changes = get().changes.flatMap((change) => {
        if (!serials.has(change.serial)) return [change];
        return as ? [{ ...change, ...as }] : [];
      });
      set({ changes });
    }

    async function mergeIntoSnapshot(batch: PendingChange[]): Promise<void> {
      mark(batch, { state: 'saved' });
      await refreshProject(cache, projectId);
      // If the refetch failed, apply the saved `batch` locally so that it does not appear lost.
      if (cache.getQueryState(snapshotKey)?.status === 'error')
        cache.setQueryData<TaggedSnapshot>(
          snapshotKey,
          (old) => old && { ...old, ...applyChanges(old, batch), etag: null }
        );
      // Components receive the new snapshot on a later tick. Removing `batch` before that would
      // unmount its rows for one render and cancel a press in progress.
      notifyManager.schedule(() => mark(batch, null));
    }

    async function handleFailure(batch: PendingChange[], error: unknown): Promise<void> {
      const failed = { state: 'failed', error } as const;
      if (failedWith(error, 'unreachable', 'unavailable')) return mark(inState('waiting'), failed);

      await refreshProject(cache, projectId);
      const { members = [], commissions = [] } =
        cache.getQueryData<TaggedSnapshot>(snapshotKey) ?? {};
      const stored = new Set([...members, ...commissions].map(({ id }) => id));
      // One tick on a name that was refused, or deleted meanwhile, must not sink the others.
      const strays = ticksOn(batch, (id) => !stored.has(id));
      if (strays.length === 0) return mark(batch, failed);
      const refused = new Set(inState('failed').map(subjectOf));
      const held = ticksOn(strays, (id) => refused.has(id));
      const pointless = strays.filter((tick) => !held.includes(tick));
      mark(held, failed);
      mark(pointless, null);
    }

    async function sendWaiting(): Promise<void> {
      if (sending) return;
      sending = true;
      while (inState('waiting').length > 0) {
        const batch = nextBatch(inState('waiting'));
        await send(api, batch).then(
          () => void mergeIntoSnapshot(batch),
          (error: unknown) => handleFailure(batch, error)
        );
      }
      sending = false;
    }

    return {
      changes: [],
      add(added) {
        const subjects = new Set(added.map(subjectOf));
        const kept = get().changes.filter((change) => !subjects.has(subjectOf(change)));
        const fresh = added.map((one) => ({ ...one, serial: serial++, state: 'waiting' as const }));
        set({ changes: [...kept, ...fresh] });
        void sendWaiting();
      },
      retry() {
        mark(inState('failed'), { state: 'waiting' });
        void sendWaiting();
      },
      discard: () => mark(inState('failed'), null),
    };
  });
}
