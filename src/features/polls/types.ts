import type { PollInput, Slot } from '@quorate/core';

import type { CalendarDay } from '@/components/calendarDays';
import type { Clock } from '@/components/clock';
import type { SlotDraft } from '@/components/slotDraft';

/** It holds both a text and a slot, so that switching the poll's kind loses neither. */
export interface OptionDraft {
  optionId: string;
  label: string;
  slot: SlotDraft;
}

/** A poll as the editor holds it. */
export interface PollDraft extends Omit<PollInput, 'options' | 'closesAt'> {
  options: OptionDraft[];
  closesAt: { day: CalendarDay; clock: Clock } | null;
}

/** An option with all that Poll Detail says of it. */
export interface Tally {
  id: string;
  label: string;
  slot: Slot | null;
  voters: string[];
  mine: boolean;
  leads: boolean;
  /** How many of those asked already have a meeting during the slot. */
  booked: number;
}
