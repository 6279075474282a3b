import { randomUUID } from 'node:crypto';

import {
  type CreatedProject,
  type JoinedProject,
  type JoinRequest,
  LIMITS,
  type NewProject,
  parseJoinCode,
  tidyLine,
  toInstant,
} from '@quorate/core';

import type { Change } from '../../changes';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { newCode } from '../../secrets';
import { issueToken } from '../devices/service';
import { countNewProject, tryCode } from '../tallies/service';

export async function createProject(
  context: Context,
  input: NewProject,
  address: string
): Promise<CreatedProject> {
  await countNewProject(context, address);
  const [projectId, memberId, stamp] = [randomUUID(), randomUUID(), randomUUID()];
  const code = newCode();
  const now = context.clock.now();
  return context.store.write(projectId, async (data) => {
    await data.project.add({
      name: tidyLine(input.name),
      code,
      creatorMemberId: memberId,
      revision: 1,
      stamp,
      rosterStamp: stamp,
      createdAt: toInstant(now),
      deletedAt: null,
      freeMeetingCapacity: 0,
    });
    await data.roster.saveMembers([{ id: memberId, firstName: tidyLine(input.firstName) }]);
    return { projectId, memberId, deviceToken: await issueToken(data, input, memberId, now), code };
  });
}

const unknownCode = (): Refusal =>
  new Refusal('not_found', { message: 'No project with this code.' });

export async function joinProject(
  context: Context,
  input: JoinRequest,
  address: string
): Promise<JoinedProject> {
  const { code = '' } = parseJoinCode(input.code);
  const match = await tryCode(context, code, { address, deviceId: input.deviceId });
  if (!match) throw unknownCode();
  return context.store.write(match.id, async (data) => {
    // A token issued just after the code was regenerated would escape the ending of such tokens.
    const project = await data.project.lock();
    if (project?.code !== code || project.deletedAt) throw unknownCode();
    await data.devices.trimNameless(LIMITS.namelessTokens.perProject - 1);
    const deviceToken = await issueToken(data, input, null, context.clock.now());
    return { projectId: project.id, memberId: null, deviceToken, name: project.name };
  });
}

function requireCreator({ caller, project }: Change): void {
  if (caller.memberId !== project.creatorMemberId)
    throw new Refusal('forbidden', { message: 'Only the creator of the project may do this.' });
}

export async function regenerateCode(change: Change): Promise<{ code: string }> {
  requireCreator(change);
  const code = newCode();
  await change.data.project.update({ code });
  await change.data.devices.endNameless('code_regenerated');
  return { code };
}

export async function deleteProject(change: Change): Promise<void> {
  requireCreator(change);
  await change.data.project.update({ deletedAt: toInstant(change.now) });
  change.endedStreams = 'all';
}
