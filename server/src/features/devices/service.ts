import { randomUUID } from 'node:crypto';

import { type JoinRequest, toInstant } from '@quorate/core';

import type { Change } from '../../changes';
import { found, Refusal } from '../../errors';
import { digest, newSecret } from '../../secrets';
import type { Repositories } from '../../store/store';
import type { DeviceStatus } from './repository';

type RevocationReason = Partial<Pick<DeviceStatus, 'nameTaken' | 'endReason'>>;

export async function issueToken(
  data: Repositories,
  { deviceId, platform }: Pick<JoinRequest, 'deviceId' | 'platform'>,
  memberId: string | null,
  now: number
): Promise<string> {
  const token = newSecret();
  await data.devices.add({
    id: randomUUID(),
    tokenHash: digest(token),
    installationId: deviceId,
    platform,
    memberId,
    claimedAt: toInstant(now),
    nameTaken: false,
    endReason: null,
    notificationsOn: true,
    feedHash: null,
    lastSeen: toInstant(now),
  });
  return token;
}

/** Clears a device's `memberId`, revokes its calendar feed and closes its event stream. */
export async function revokeName(
  change: Change,
  deviceId: string,
  reason: RevocationReason = {}
): Promise<void> {
  const claimedAt = toInstant(change.now);
  await change.data.devices.update(deviceId, {
    memberId: null,
    feedHash: null,
    claimedAt,
    ...reason,
  });
  if (change.endedStreams !== 'all') change.endedStreams.push(deviceId);
}

export async function claimName(change: Change, memberId: string, takeOver = false): Promise<void> {
  const { data, caller } = change;
  if (caller.memberId === memberId) {
    change.reach = 'nobody';
    return;
  }
  const holder = await data.devices.holderOf(memberId);
  if (holder && !takeOver) throw new Refusal('name_in_use');
  if (holder) await revokeName(change, holder, { nameTaken: true });
  if (caller.memberId) await revokeName(change, caller.deviceId);
  const claimedAt = toInstant(change.now);
  await data.devices.update(caller.deviceId, { memberId, claimedAt, nameTaken: false });
}

export async function giveUpName(
  change: Change,
  memberId: string,
  why?: RevocationReason
): Promise<void> {
  if (found(change.roster.members.get(memberId)).id !== change.caller.memberId)
    throw new Refusal('forbidden', { message: 'This device does not hold that name.' });
  await revokeName(change, change.caller.deviceId, why);
}

export async function setNotifications({ data, caller }: Change, on: boolean): Promise<void> {
  await data.devices.update(caller.deviceId, { notificationsOn: on });
  // No other device sees this, but every process's cached roster says who can be reached.
  await data.project.update({ rosterStamp: randomUUID() });
}
