import type { DevicePlatform, TokenEndReason } from '@quorate/core';

import type { Progress } from '../projects/repository';

/** One token's place in one project. */
export interface Device {
  id: string;
  tokenHash: string;
  /** The id that the client chose for itself. It proves nothing. */
  installationId: string;
  platform: DevicePlatform;
  memberId: string | null;
  /** When it joined, or when `memberId` last changed. */
  claimedAt: string;
  /** Whether it holds no name because another device took it. */
  nameTaken: boolean;
  endReason: TokenEndReason | null;
  notificationsOn: boolean;
  feedHash: string | null;
  lastSeen: string;
}

export type DeviceStatus = Omit<Device, 'id' | 'tokenHash' | 'installationId' | 'platform'>;

/** A device and where its project stands, read at one moment. */
export interface Session extends DeviceStatus, Progress {
  deviceId: string;
  projectId: string;
  projectDeletedAt: string | null;
}

export interface DeviceRepository {
  findSession(deviceId: string): Promise<Session | undefined>;
  /** The id of the device that holds a name. */
  holderOf(memberId: string): Promise<string | undefined>;
  add(device: Device): Promise<void>;
  update(deviceId: string, patch: Partial<DeviceStatus>): Promise<void>;
  endNameless(reason: TokenEndReason): Promise<void>;
  /** Deletes the devices with no `memberId`, except the `keepCount` with the latest `claimedAt`. */
  trimNameless(keepCount: number): Promise<void>;
}

export interface DeviceDirectory {
  findByToken(tokenHash: string): Promise<Session | undefined>;
  findByFeed(feedHash: string): Promise<Session | undefined>;
  /** Deletes the devices with no `memberId` whose `claimedAt` and `lastSeen` precede `instant`. */
  deleteNamelessIdleSince(instant: string): Promise<void>;
}
