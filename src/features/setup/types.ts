import type { Commission, Member, Membership } from '@quorate/core';

export type RosterChange =
  | { kind: 'member'; member: Member }
  | { kind: 'commission'; commission: Commission }
  | { kind: 'seat'; seat: Membership; seated: boolean };

/** A change that is on the screen, and not yet in the snapshot. */
export type PendingChange = RosterChange & {
  serial: number;
  state: 'waiting' | 'saved' | 'failed';
  error?: unknown;
};
