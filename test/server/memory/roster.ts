import type { RosterRepository } from '../../../server/src/features/roster/repository';
import { without } from '../../../server/src/features/roster/seats';
import { patched, type Rows, upserted } from './rows';

export function createMemoryRosterRepository(rows: Rows): RosterRepository {
  const isClaimed = (id: string) => rows.devices.some(({ memberId }) => memberId === id);
  const live = <T>(items: readonly T[]) => items.map((item) => ({ ...item, deleted: false }));
  return {
    get: async () =>
      rows.project && {
        stamp: rows.project.rosterStamp,
        members: rows.members
          .filter(({ deleted }) => !deleted)
          .map(({ id, firstName }) => ({ id, firstName, claimed: isClaimed(id) })),
        reachableIds: rows.devices.flatMap((one) => (one.notificationsOn && one.memberId) || []),
        commissions: rows.commissions,
        memberships: rows.memberships,
      },
    async saveMembers(members) {
      rows.members = upserted(rows.members, live(members));
    },
    async deleteMember(id) {
      rows.members = patched(rows.members, id, { deleted: true });
      rows.memberships = rows.memberships.filter(({ memberId }) => memberId !== id);
    },
    everHadMember: async (ids) => rows.members.some(({ id }) => ids.includes(id)),
    async saveCommissions(commissions) {
      rows.commissions = upserted(rows.commissions, live(commissions));
    },
    async deleteCommission(id) {
      rows.commissions = patched(rows.commissions, id, { deleted: true });
    },
    async addSeats(seats) {
      rows.memberships = [...rows.memberships, ...seats];
    },
    async removeSeats(seats) {
      rows.memberships = without(rows.memberships, seats);
    },
  };
}
