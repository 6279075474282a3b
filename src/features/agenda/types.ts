import type { Booking, Meeting } from '@quorate/core';

import type { OpenProject } from '@/features/project/types';

/** A meeting on the agenda, with the project that it belongs to. */
export interface Entry extends Booking<Meeting> {
  project: OpenProject;
  mine: boolean;
}

/** Two of my meetings that overlap, the earlier first. */
export type OwnClash = [Entry, Entry];
