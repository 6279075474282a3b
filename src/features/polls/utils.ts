import {
  findConflicts,
  type Poll,
  pollAudience,
  type PollOption,
  pollWinners,
  type Slot,
  votersFor,
} from '@quorate/core';

import type { OpenProject } from '@/features/project/types';
import { capitalised, formatShortDay, formatSlot, formatTime } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

import type { Tally } from './types';

export function slotOf({ slotStart, slotEnd }: PollOption): Slot | null {
  return slotStart && slotEnd ? { start: slotStart, end: slotEnd } : null;
}

export function labelOf(option: PollOption): string {
  const slot = slotOf(option);
  return slot ? capitalised(formatSlot(slot)) : (option.label ?? '');
}

export function voterIds(poll: Poll): Set<string> {
  return new Set(poll.votes.map(({ memberId }) => memberId));
}

/** The poll as it will be once a member's choice is saved. */
export function withChoice(poll: Poll, memberId: string, optionIds: readonly string[]): Poll {
  const others = poll.votes.filter((vote) => vote.memberId !== memberId);
  return { ...poll, votes: [...others, ...optionIds.map((optionId) => ({ optionId, memberId }))] };
}

export function talliesOf({ schedule, membersIn, me }: OpenProject, poll: Poll): Tally[] {
  const leaders = pollWinners(poll);
  // Whoever sits on no commission has no meeting, so all the commissions stand for all members.
  const commissionIds = poll.targetAll
    ? [...schedule.seating.membersOf.keys()]
    : poll.commissionIds;

  return poll.options.map((option) => {
    const slot = slotOf(option);
    const voters = votersFor(poll, option.id);
    return {
      id: option.id,
      label: labelOf(option),
      slot,
      voters: membersIn(voters).map(({ firstName }) => firstName),
      mine: voters.includes(me.id),
      leads: leaders.includes(option),
      booked: slot ? findConflicts(schedule, { ...slot, commissionIds }).length : 0,
    };
  });
}

/** "3 of 9 voted". Someone who voted and then left the commission still counts among the nine. */
export function describeTurnout({ schedule }: OpenProject, poll: Poll): string {
  const voters = voterIds(poll);
  const total = new Set([...pollAudience(schedule.seating, poll), ...voters]).size;
  return i18n.t('polls.turnout', { count: voters.size, total });
}

export function describeClosing(closesAt: string): string {
  return i18n.t('polls.closes', { day: formatShortDay(closesAt), time: formatTime(closesAt) });
}

export function describeBookings(count: number): string {
  return count > 0 ? i18n.t('polls.booked', { count }) : i18n.t('polls.noneBooked');
}
