import type { DeviceState } from '@quorate/core';

import { storedAs } from '../../src/stores/keys';
import type { Session } from '../../src/stores/sessions';
import type { Device } from './device';

async function sessionOf(device: Device): Promise<Session> {
  const { memberId } = await device.call<DeviceState>('GET', '/device');
  const { id: projectId, name: projectName, code } = (await device.snapshot()).project;
  return { projectId, memberId, deviceToken: device.token, projectName, code, resumeAt: null };
}

/** What an app's vault holds after joining as each of these. The first is the active project. */
export async function vaultEntries(devices: Device[]): Promise<[string, string][]> {
  const sessions = await Promise.all(devices.map(sessionOf));
  const projectIds = sessions.map(({ projectId }) => projectId);
  return [
    ...sessions.map((session): [string, string] => [
      storedAs.session(session.projectId),
      JSON.stringify(session),
    ]),
    [storedAs.projectIds, projectIds.join()],
    [storedAs.activeProjectId, projectIds[0] ?? ''],
  ];
}
