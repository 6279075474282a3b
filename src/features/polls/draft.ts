import type { Poll, PollInput } from '@quorate/core';
import dayjs from 'dayjs';

import { dayOf } from '@/components/calendarDays';
import { draftOfSlot, type SlotDraft, slotOfDraft } from '@/components/slotDraft';
import type { OpenProject } from '@/features/project/types';
import { newId } from '@/services/ids';

import type { OptionDraft, PollDraft } from './types';
import { slotOf, voterIds } from './utils';

const inDays = (days: number): string => dayOf(dayjs().add(days, 'day'));

function eveningNextWeek(position: number): SlotDraft {
  return { date: inDays(7 + position), start: '18:00', end: '19:00', nextDay: false };
}

/** A further option, at the same times as the one before it and a day later. */
export function optionAfter(previous?: OptionDraft): OptionDraft {
  const slot = previous
    ? { ...previous.slot, date: dayOf(dayjs(previous.slot.date).add(1, 'day')) }
    : eveningNextWeek(0);
  return { optionId: newId(), label: '', slot };
}

export function usualClosing(): PollDraft['closesAt'] {
  return { day: inDays(3), clock: '20:00' };
}

export function blankDraft(): PollDraft {
  const first = optionAfter();
  return {
    question: '',
    kind: 'text',
    multiChoice: false,
    targetAll: true,
    commissionIds: [],
    closesAt: null,
    options: [first, optionAfter(first)],
  };
}

export function draftOfPoll({ commissions }: OpenProject, poll: Poll): PollDraft {
  const { question, kind, multiChoice, targetAll, closesAt } = poll;
  return {
    question,
    kind,
    multiChoice,
    targetAll,
    commissionIds: commissions.map(({ id }) => id).filter((id) => poll.commissionIds.includes(id)),
    closesAt: closesAt ? { day: dayOf(closesAt), clock: dayjs(closesAt).format('HH:mm') } : null,
    options: poll.options.map((option, position) => {
      const slot = slotOf(option);
      return {
        optionId: option.id,
        label: option.label ?? '',
        slot: slot ? draftOfSlot(slot) : eveningNextWeek(position),
      };
    }),
  };
}

/** The parts of a stored poll that its votes no longer let anyone change. */
export function frozenParts(poll?: Poll): Partial<Pick<Poll, 'kind' | 'options' | 'multiChoice'>> {
  if (!poll?.votes.length) return {};
  const someoneChoseSeveral = voterIds(poll).size < poll.votes.length;
  return {
    kind: poll.kind,
    options: poll.options,
    ...(someoneChoseSeveral && { multiChoice: true }),
  };
}

/** What a save would send. A time that cannot be read becomes an empty one, which the schema refuses. */
export function inputOfDraft({ options, closesAt, ...rest }: PollDraft, stored?: Poll): PollInput {
  return {
    ...rest,
    closesAt:
      closesAt && closesAt.clock && dayjs(`${closesAt.day}T${closesAt.clock}`).toISOString(),
    options: options.map(({ optionId: id, label, slot }) => {
      if (rest.kind === 'text') return { id, label };
      const { start = '', end = '' } = slotOfDraft(slot) ?? {};
      return { id, slotStart: start, slotEnd: end };
    }),
    ...frozenParts(stored),
  };
}
