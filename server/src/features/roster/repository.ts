import type { Commission, Member, Membership } from '@quorate/core';

export interface StoredRoster {
  /** The project's roster stamp at the moment of reading. */
  stamp: string;
  /** Those not deleted, in the order in which they were added. */
  members: Member[];
  /** The members whose name is held by a device with notifications on. */
  reachableIds: string[];
  commissions: (Commission & { deleted: boolean })[];
  /** Those of deleted commissions too. */
  memberships: Membership[];
}

export interface RosterRepository {
  get(): Promise<StoredRoster | undefined>;
  saveMembers(members: readonly Omit<Member, 'claimed'>[]): Promise<void>;
  /** Marks the member as deleted and removes their seats. */
  deleteMember(id: string): Promise<void>;
  /** Whether any of the ids belongs to a member, deleted or not. */
  everHadMember(ids: readonly string[]): Promise<boolean>;
  saveCommissions(commissions: readonly Commission[]): Promise<void>;
  /** Marks the commission as deleted and keeps its seats. */
  deleteCommission(id: string): Promise<void>;
  addSeats(seats: readonly Membership[]): Promise<void>;
  removeSeats(seats: readonly Membership[]): Promise<void>;
}
