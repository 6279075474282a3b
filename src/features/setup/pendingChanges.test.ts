import { setTimeout as delay } from 'node:timers/promises';

import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { ApiError } from '@/services/api/ApiError';
import { cacheKeys } from '@/services/cache/keys';

import { applyChanges, seatKey } from './changes';
import { createPendingChanges } from './pendingChanges';

const tick = (memberId, seated = true) => ({
  kind: 'seat',
  seat: { memberId, commissionId: 'c' },
  seated,
});
const member = (id) => ({ kind: 'member', member: { id, firstName: id, claimed: false } });
/** The first tick settles the requests; the second runs the query cache's notifications. */
async function flushUpdates() {
  await delay(0);
  await delay(0);
}
const seatedIn = ({ memberships }) => memberships.map(({ memberId }) => memberId).sort();

async function start() {
  const stored = {
    members: [{ id: 'lea' }, { id: 'marc' }],
    commissions: [{ id: 'c' }],
    memberships: [],
  };
  const api = {
    snapshot: vi.fn(async () => structuredClone(stored)),
    addMember: vi.fn(async (one) => void stored.members.push(one)),
    changeSeats: vi.fn(async ({ add, remove }) => {
      const touched = [...add, ...remove];
      if (touched.some(({ memberId }) => !stored.members.some(({ id }) => id === memberId)))
        throw new ApiError('not_found');
      const keys = touched.map(seatKey);
      if (new Set(keys).size < keys.length) throw new ApiError('invalid');
      stored.memberships = [
        ...stored.memberships.filter((seat) => !keys.includes(seatKey(seat))),
        ...add,
      ];
    }),
  };
  const cache = new QueryClient();
  const queryKey = cacheKeys.snapshot('p');
  await cache.fetchQuery({ queryKey, queryFn: api.snapshot, gcTime: Infinity });
  const store = createPendingChanges(api, cache, 'p');
  const pending = () => store.getState().changes;
  const shown = () => applyChanges(cache.getQueryData(queryKey), pending());
  return { ...store.getState(), api, stored, pending, shown };
}

it('sends the ticks made during a request together, after the name that they need', async () => {
  const { add, api, stored, pending } = await start();
  for (const change of [member('zoe'), tick('zoe'), tick('lea'), tick('marc')]) add([change]);
  await flushUpdates();
  expect(api.changeSeats).toHaveBeenCalledOnce();
  expect(seatedIn(stored)).toEqual(['lea', 'marc', 'zoe']);
  expect(pending()).toEqual([]);
});

it('keeps the other ticks when one is on a member who was deleted meanwhile', async () => {
  const { add, stored, pending } = await start();
  stored.members.pop();
  add([tick('lea'), tick('marc')]);
  await flushUpdates();
  expect(seatedIn(stored)).toEqual(['lea']);
  expect(pending()).toEqual([]);
});

it('holds back the ticks of a refused name, and sends them with its retry', async () => {
  const { add, retry, api, stored, shown } = await start();
  api.addMember.mockRejectedValueOnce(new ApiError('limit_reached'));
  add([member('zoe'), tick('zoe'), tick('lea')]);
  await flushUpdates();
  expect(seatedIn(stored)).toEqual(['lea']);
  expect(seatedIn(shown())).toEqual(['lea', 'zoe']);
  retry();
  await flushUpdates();
  expect(seatedIn(stored)).toEqual(['lea', 'zoe']);
});

it('goes on showing what was saved when the fetch after it fails', async () => {
  const { add, api, shown, pending } = await start();
  api.snapshot.mockRejectedValue(new ApiError('unreachable'));
  add([member('zoe'), tick('zoe')]);
  await flushUpdates();
  expect(pending()).toEqual([]);
  expect(seatedIn(shown())).toEqual(['zoe']);
});

it('shows and finally stores the last tick of each seat, whatever fails on the way', async () => {
  const step = fc.record({
    who: fc.constantFrom('lea', 'marc'),
    seated: fc.boolean(),
    failure: fc.constantFrom(null, null, 'unreachable', 'internal'),
    pause: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
      const { add, retry, api, stored, shown, pending } = await start();
      const last = {};
      const wanted = () =>
        Object.keys(last)
          .filter((who) => last[who])
          .sort();
      for (const { who, seated, failure, pause } of steps) {
        if (failure) api.changeSeats.mockRejectedValueOnce(new ApiError(failure));
        add([tick(who, seated)]);
        last[who] = seated;
        if (pause) await flushUpdates();
        expect(seatedIn(shown())).toEqual(wanted());
      }
      while (pending().length > 0) await flushUpdates().then(retry);
      expect(seatedIn(stored)).toEqual(wanted());
    }),
    { seed: 3 }
  );
});
