import type { Absence, Commission, Meeting, Membership, Poll, Slot } from '@quorate/core';

import type { Device } from '../../../server/src/features/devices/repository';
import type { Signal } from '../../../server/src/features/events/repository';
import type { Notification } from '../../../server/src/features/notifications/repository';
import type { ProjectRecord } from '../../../server/src/features/projects/repository';

/** One project. Lists and their items are replaced, never changed, so a shallow copy is a snapshot. */
export interface Rows {
  project?: ProjectRecord;
  devices: Device[];
  members: { id: string; firstName: string; deleted: boolean }[];
  commissions: (Commission & { deleted: boolean })[];
  memberships: Membership[];
  meetings: Meeting[];
  absences: Absence[];
  polls: Poll[];
  notifications: Notification[];
  /** What goes out when the transaction commits. */
  signals: Signal[];
}

export const NO_ROWS: Readonly<Rows> = {
  devices: [],
  members: [],
  commissions: [],
  memberships: [],
  meetings: [],
  absences: [],
  polls: [],
  notifications: [],
  signals: [],
};

type Keyed = { id: string };

export function upserted<T extends Keyed>(rows: T[], given: readonly T[]): T[] {
  return [...new Map([...rows, ...given].map((row) => [row.id, row])).values()];
}

export function patched<T extends Keyed>(rows: T[], id: string, patch: NoInfer<Partial<T>>): T[] {
  return rows.map((row) => (row.id === id ? { ...row, ...patch } : row));
}

export function byStart<T extends Keyed & Slot>(rows: T[]): T[] {
  return [...rows].sort((a, b) => (a.start + a.id < b.start + b.id ? -1 : 1));
}

/** The rows that have this commission and another, without it. */
export function jointWithout<T extends { commissionIds: string[] }>(rows: T[], id: string): T[] {
  return rows
    .filter(({ commissionIds }) => commissionIds.length > 1 && commissionIds.includes(id))
    .map((row) => ({ ...row, commissionIds: row.commissionIds.filter((other) => other !== id) }));
}
