import type { Absence } from '@quorate/core';

export interface AbsenceRepository {
  get(id: string): Promise<Absence | undefined>;
  /** One member's absences, by start. */
  listEndingAfter(time: number, memberId: string): Promise<Absence[]>;
  /** Adds or replaces. */
  save(absence: Absence): Promise<void>;
  remove(id: string): Promise<void>;
  removeAllOf(memberId: string): Promise<void>;
}

export interface AbsenceDirectory {
  /** Deletes, in every project, the absences that end at or before `instant`. */
  deleteEndedBy(instant: string): Promise<void>;
}
