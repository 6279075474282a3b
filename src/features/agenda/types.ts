import type { Booking, Commission, Meeting } from '@quorate/core';

import type { OpenProject } from '@/features/project/types';

/** A meeting on the agenda, with the project that it belongs to. */
export interface Entry extends Booking<Meeting> {
  project: OpenProject;
  mine: boolean;
}

/** Two of my meetings that overlap, the earlier first. */
export type OwnClash = [Entry, Entry];

/** What the list and the week are drawn from. */
export interface Agenda {
  now: number;
  projects: OpenProject[];
  /** True for "All my projects". */
  across: boolean;
  /** Everyone's meetings in the snapshots, by time. */
  entries: Entry[];
  /** Those that involve a meeting of these projects. */
  clashes: OwnClash[];
  /** What each of my meetings clashes with. */
  rivals: ReadonlyMap<Entry, Entry[]>;
  filter: Commission[];
  setFilter(commissionIds: string[]): void;
  select(entries: readonly Entry[]): Selection;
}

export interface Selection {
  /** What the filter and "Mine" let through. */
  shown: Entry[];
  /** How many more "Everyone" would show. */
  others: number;
}

/** What a tap on the agenda can open, besides a meeting. */
export interface AgendaActions {
  showClash(entry: Entry): void;
  showConflicts(): void;
  showFilter(): void;
  newMeeting(start?: number): void;
}
