import type { Candidate, ConflictReport } from '@quorate/core';

export interface LiveCheck {
  /** The same object for as long as its values are the same. */
  candidate: Candidate | null;
  report: ConflictReport;
  /** Shows and returns the report of a `conflicts_changed` refusal. Null for any other error. */
  adopt(error: unknown): ConflictReport | null;
}

export type Whose = 'mine' | 'everyone';
