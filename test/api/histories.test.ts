import {
  buildSeating,
  buildTimeline,
  checkConflicts,
  DAY,
  MINUTE,
  suggestSlots,
  toSlot,
} from '@quorate/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { useApi } from './support/api';
import { Model, pairsOf, type Planned } from './support/model';
import { MOVES, type Turn } from './support/moves';
import { TODAY } from './support/town';

const api = useApi();
const HALF_HOUR = 30 * MINUTE;
const NAMES = ['Lea', 'Marc', 'Inès', 'Zoé', 'Hugo', 'Nadia', 'Karim'];
const WEIGHTS = { save: 6, move: 3, saveSeries: 2, moveSeries: 2, toggleSeat: 3 };

const seatings = fc.array(fc.subarray(NAMES, { minLength: 1 }), { minLength: 5, maxLength: 5 });
const steps = fc.record({
  move: fc.constantFrom(
    ...Object.keys(MOVES).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name))
  ),
  choice: fc.nat(1000),
  commissions: fc.array(fc.nat(4), { minLength: 1, maxLength: 3 }),
  // Few days, on a grid of half hours, so that slots often overlap or just touch.
  day: fc.constantFrom(1, 2, 8, 0, -6),
  start: fc.nat(30),
  length: fc.constantFrom(3, 1, 2, 4, 6, 8, 48),
});

async function begin(seating: string[][]) {
  const commissions = Object.fromEntries(seating.map((names, n) => [`Commission ${n}`, names]));
  const council = await api.council({ members: NAMES, commissions });
  const model = new Model();
  model.members = NAMES.map(council.memberId);
  model.commissions = Object.keys(commissions).map(council.commissionId);
  for (const [n, names] of seating.entries())
    for (const name of names) model.seats.add(`${council.memberId(name)} ${model.commissions[n]}`);
  // The other suites hold answers to their schemas; here that would take most of the time.
  return { device: council.creator.via({ inspect: undefined }), model };
}

function turnOf(device, model: Model, { choice, commissions, day, start, length }): Turn {
  const from = TODAY + day * DAY + start * HALF_HOUR;
  const ids = new Set(commissions.map((n) => model.commissions[n % model.commissions.length]));
  const candidate = { commissionIds: [...ids], ...toSlot({ from, to: from + length * HALF_HOUR }) };
  return { device, model, candidate, pick: (items) => items[choice % items.length] };
}

const essentials = (meetings: Planned[]) =>
  meetings
    .map((one) => [one.id, one.start, one.end, one.status, one.version, one.commissionIds].join())
    .sort();

/** Returns how many conflicts, and how many slots offered as free, it has put to the test. */
async function expectAgreement({ device, model, candidate }: Turn) {
  const snapshot = await device.snapshot();
  const schedule = { seating: buildSeating(snapshot), timeline: buildTimeline(snapshot.meetings) };
  const ask = (slot) => device.call('POST', '/meetings/conflicts', { ...candidate, ...slot });
  expect(essentials(snapshot.meetings)).toEqual(essentials(model.meetings));

  const onDevice = checkConflicts(schedule, candidate);
  expect(await ask(candidate)).toEqual(onDevice);
  expect(pairsOf(onDevice.conflicts)).toEqual(model.conflicts(candidate));
  for (const meeting of model.scheduled()) {
    const stored = { ...meeting, replaces: [meeting.id] };
    expect(pairsOf(checkConflicts(schedule, stored).conflicts)).toEqual(model.conflicts(stored));
  }

  const free = suggestSlots(schedule, candidate, { now: TODAY }).filter(
    ({ booked }) => booked === 0
  );
  for (const slot of free) {
    expect(model.conflicts({ ...candidate, ...slot })).toEqual([]);
    expect((await ask(slot)).conflicts).toEqual([]);
  }
  return { conflicts: onDevice.conflicts.length, freeSlots: free.length };
}

test('through random histories the device, the server and brute force agree, and free slots are free', async () => {
  const seen = { conflicts: 0, freeSlots: 0 };
  const histories = fc.array(steps, { maxLength: 50, size: 'max' });

  await fc.assert(
    fc.asyncProperty(seatings, histories, async (seating, history) => {
      const { device, model } = await begin(seating);
      for (const step of history) {
        await MOVES[step.move](turnOf(device, model, step));
        const { conflicts, freeSlots } = await expectAgreement(turnOf(device, model, step));
        seen.conflicts += conflicts;
        seen.freeSlots += freeSlots;
      }
    }),
    { seed: 2027, numRuns: 20, unbiased: true, endOnFailure: true }
  );

  expect(Math.min(seen.conflicts, seen.freeSlots)).toBeGreaterThan(500);
}, 300_000);
