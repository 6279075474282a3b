import type {
  Device,
  DeviceRepository,
  Session,
} from '../../../server/src/features/devices/repository';
import type { ProjectRepository } from '../../../server/src/features/projects/repository';
import type { RosterRepository } from '../../../server/src/features/roster/repository';
import { without } from '../../../server/src/features/roster/seats';
import { patched, type Rows, upserted } from './rows';

export function projectIn(rows: Rows, id: string): ProjectRepository {
  return {
    get: async () => rows.project,
    lock: async () => rows.project,
    async add(project) {
      rows.project = { ...project, id };
    },
    async update(patch) {
      rows.project = { ...rows.project!, ...patch };
    },
    async publishRevision(progress, signal) {
      rows.project = { ...rows.project!, ...progress };
      rows.signals = [...rows.signals, signal];
    },
    async erase() {
      rows.project = undefined;
    },
  };
}

export function sessionIn(rows: Rows, matches: (device: Device) => boolean): Session | undefined {
  const device = rows.devices.find(matches);
  if (!device) return undefined;
  const {
    id: projectId,
    deletedAt: projectDeletedAt,
    revision,
    stamp,
    rosterStamp,
  } = rows.project!;
  return {
    ...device,
    deviceId: device.id,
    projectId,
    projectDeletedAt,
    revision,
    stamp,
    rosterStamp,
  };
}

export function createMemoryDeviceRepository(rows: Rows): DeviceRepository {
  return {
    findSession: async (deviceId) => sessionIn(rows, ({ id }) => id === deviceId),
    holderOf: async (memberId) => rows.devices.find((device) => device.memberId === memberId)?.id,
    async add(device) {
      rows.devices = [...rows.devices, device];
    },
    async update(id, patch) {
      rows.devices = patched(rows.devices, id, patch);
    },
    async endNameless(endReason) {
      rows.devices = rows.devices.map((device) =>
        device.memberId || device.endReason ? device : { ...device, endReason }
      );
    },
    async trimNameless(keepCount) {
      const excess = rows.devices
        .filter(({ memberId }) => memberId === null)
        .sort((a, b) => b.claimedAt.localeCompare(a.claimedAt))
        .slice(keepCount);
      rows.devices = rows.devices.filter((device) => !excess.includes(device));
    },
  };
}

export function rosterIn(rows: Rows): RosterRepository {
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
