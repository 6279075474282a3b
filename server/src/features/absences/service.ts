import { type Absence, type NewAbsence, type Slot, toMillis, toSlot, toSpan } from '@quorate/core';

import { type Change, type Creation, repeated } from '../../changes';
import { found, Refusal, requireWithinLimit } from '../../errors';
import { memberOf } from '../devices/access';
import { snapshotStart } from '../snapshots/window';

function requireOwn({ caller }: Change, stored: Absence | undefined): Absence {
  const absence = found(stored);
  if (absence.memberId !== caller.memberId)
    throw new Refusal('forbidden', { message: 'This absence belongs to someone else.' });
  return absence;
}

async function saveAbsence(
  { data, caller, now }: Change,
  id: string,
  slot: Slot
): Promise<Absence> {
  const absence = { id, memberId: memberOf(caller), ...toSlot(toSpan(slot)) };
  const since = snapshotStart(now);
  const stored = await data.absences.listEndingAfter(since, absence.memberId);
  const afterSave = [...stored.filter((other) => other.id !== id), absence];
  const countEndingAfter = (time: number): number =>
    afterSave.filter(({ end }) => toMillis(end) > time).length;
  requireWithinLimit('upcomingAbsences', countEndingAfter(now));
  requireWithinLimit('snapshotAbsences', countEndingAfter(since));
  await data.absences.save(absence);
  return absence;
}

export async function addAbsence(change: Change, input: NewAbsence): Promise<Creation<Absence>> {
  const stored = await change.data.absences.get(input.id);
  if (stored) return repeated(change, requireOwn(change, stored));
  return { thing: await saveAbsence(change, input.id, input), isNew: true };
}

export async function moveAbsence(change: Change, id: string, slot: Slot): Promise<Absence> {
  requireOwn(change, await change.data.absences.get(id));
  return saveAbsence(change, id, slot);
}

export async function removeAbsence(change: Change, id: string): Promise<void> {
  requireOwn(change, await change.data.absences.get(id));
  await change.data.absences.remove(id);
}
