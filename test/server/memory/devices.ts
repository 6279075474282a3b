import type {
  Device,
  DeviceRepository,
  Session,
} from '../../../server/src/features/devices/repository';
import { patched, type Rows } from './rows';

export function findSessionIn(
  rows: Rows,
  matches: (device: Device) => boolean
): Session | undefined {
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
    findSession: async (deviceId) => findSessionIn(rows, ({ id }) => id === deviceId),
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
