import {
  conflictQuerySchema,
  HOUR,
  type Meeting,
  type Slot,
  type Snapshot,
  tidyLine,
  tidyLines,
  toMillis,
  toSlot,
} from '@quorate/core';
import dayjs from 'dayjs';

import type { Routes } from '@/app/routes';
import { draftOfSlot, slotOfDraft } from '@/components/slotDraft';

import type { Details, MeetingValues } from './types';
import { changedDetails, sameSlot } from './utils';
import { getDeviceZone } from './zones';

export type Prefill = NonNullable<Routes['MeetingEditor']>;

const USUAL_HOUR = 18;
const NO_REPEAT = { every: null, until: null };
const startSchema = conflictQuerySchema.pick(['start']);
const slotSchema = conflictQuerySchema.pick(['start', 'end']);

/** The next weekday evening that is at least an hour away. */
function usualSlot(now: number): Slot {
  let start = dayjs(now).hour(USUAL_HOUR).startOf('hour');
  while (start.valueOf() < now + HOUR || [0, 6].includes(start.day())) start = start.add(1, 'day');
  return toSlot({ from: start.valueOf(), to: start.valueOf() + HOUR });
}

/** The slot that an address asks for, as far as it can be read. `otherwise` supplies the rest. */
export function prefilledSlot({ start, end }: Prefill, otherwise: Slot): Slot {
  if (!start || !startSchema.isValidSync({ start })) return otherwise;
  if (end && slotSchema.isValidSync({ start, end })) return { start, end };
  const from = toMillis(start);
  return toSlot({ from, to: from + toMillis(otherwise.end) - toMillis(otherwise.start) });
}

export function valuesOfNew(
  prefill: Prefill,
  { commissions, polls }: Pick<Snapshot, 'commissions' | 'polls'>,
  myCommissionIds: readonly string[],
  now: number
): MeetingValues {
  const poll = polls.find(({ id }) => id === prefill.pollId);
  function isInvited(id: string): boolean {
    if (poll) return poll.targetAll || poll.commissionIds.includes(id);
    if (prefill.commissionId) return id === prefill.commissionId;
    return commissions.length === 1 || (myCommissionIds.length === 1 && myCommissionIds[0] === id);
  }
  return {
    title: poll?.question ?? '',
    commissionIds: commissions.map(({ id }) => id).filter(isInvited),
    slot: draftOfSlot(prefilledSlot(prefill, usualSlot(now))),
    repeat: NO_REPEAT,
    location: '',
    notes: '',
  };
}

export function valuesOf(meeting: Meeting): MeetingValues {
  return {
    title: meeting.title,
    commissionIds: meeting.commissionIds,
    slot: draftOfSlot(meeting),
    repeat: NO_REPEAT,
    location: meeting.location ?? '',
    notes: meeting.notes ?? '',
  };
}

/** The details as they will be stored. A series keeps its zone, in which its dates move alike. */
export function detailsOf(values: MeetingValues, slot: Slot, before?: Meeting): Details {
  const keepsZone = before && (before.seriesId !== null || sameSlot(before, slot));
  return {
    title: tidyLine(values.title),
    commissionIds: values.commissionIds,
    timezone: keepsZone ? before.timezone : getDeviceZone(),
    location: tidyLine(values.location) || null,
    notes: tidyLines(values.notes) || null,
  };
}

export type OwnChanges = Partial<Omit<MeetingValues, 'repeat'>>;

/** The fields that the user changed, so that putting them back undoes no one else's work. */
export function ownChanges(values: MeetingValues, before: Meeting): OwnChanges {
  const slot = slotOfDraft(values.slot) ?? before;
  const changed = changedDetails(before, detailsOf(values, slot, before));
  return {
    ...('title' in changed && { title: values.title }),
    ...('commissionIds' in changed && { commissionIds: values.commissionIds }),
    ...(!sameSlot(slot, before) && { slot: values.slot }),
    ...('location' in changed && { location: values.location }),
    ...('notes' in changed && { notes: values.notes }),
  };
}
