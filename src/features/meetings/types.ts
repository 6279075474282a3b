import type { Meeting, Occurrence, Rhythm, SeriesMove, SeriesPlan, Slot } from '@quorate/core';

import type { CalendarDay } from '@/components/calendarDays';
import type { SlotDraft } from '@/components/slotDraft';

export interface Repeat {
  every: Rhythm | null;
  /** Null until the user chooses: the series then runs for a year from whatever its first date is. */
  until: CalendarDay | null;
}

export interface MeetingValues {
  title: string;
  commissionIds: string[];
  slot: SlotDraft;
  repeat: Repeat;
  location: string;
  notes: string;
}

export type Details = Pick<Meeting, 'title' | 'commissionIds' | 'timezone' | 'location' | 'notes'>;

/** A meeting's time, with the conflicts that the user was shown for it. */
export interface CheckedDate extends Occurrence {
  id: string;
}

/** What one tap on Confirm asks of the server, for one meeting or for the dates of a series. */
export interface Submission {
  /** Null when a meeting is saved alone, even one that belongs to a series. */
  seriesId: string | null;
  details: Details;
  dates: [CheckedDate, ...CheckedDate[]];
  /** For an edit: the meetings as the user saw them, the one in the form first. */
  before: Meeting[];
}

/** The question that gives the dates of a series: a new one, or a stored one that moves. */
export type SeriesRequest = { plan: SeriesPlan } | { seriesId: string; move: SeriesMove };

/** A row of the review of a series. */
export interface ReviewedDate extends CheckedDate {
  commissionIds: string[];
  /** Where the rhythm puts it, unless it is moved. */
  planned: Slot;
  moved: boolean;
  skipped: boolean;
}

/** What the user decided in the review, by meeting id. */
export type DateChoices = Record<string, { skipped?: boolean; move?: { from: Slot; to: Slot } }>;
