import { randomUUID } from 'node:crypto';

import {
  type Colour,
  type CreatedProject,
  type JoinedProject,
  type Membership,
  nameKey,
  nextColour,
  type Roster,
} from '@quorate/core';

import { Device } from './device';
import { call, type Endpoint } from './http';

export { Device, type MeetingPlan, type PollPlan } from './device';
export { type Answer, call, type Endpoint, send } from './http';

export interface CouncilPlan {
  name?: string;
  creator?: string;
  /** Each commission's name, with the first names of its members. */
  commissions?: Record<string, string[]>;
  /** Members who need not sit on any commission. */
  members?: string[];
}

export interface Council {
  projectId: string;
  code: string;
  creator: Device;
  memberId(firstName: string): string;
  commissionId(name: string): string;
  seat(firstName: string, commission: string): Membership;
  /** A new device that has entered the code and, given a name of the plan, claimed it. */
  join(firstName?: string, options?: { takeOver?: boolean }): Promise<Device>;
}

export const newDevice = () => ({ deviceId: randomUUID(), platform: 'web' }) as const;

function lookUp(entries: [name: string, id: string][]): (name: string) => string {
  const ids = new Map(entries.map(([name, id]) => [nameKey(name), id]));
  return (name) => {
    const id = ids.get(nameKey(name));
    if (!id) throw new Error(`The council was seeded without "${name}".`);
    return id;
  };
}

/** Creates a project with its commissions, members and seats, through the API. */
export async function seedCouncil(
  server: string | Endpoint,
  { name = 'Town Council', creator = 'Lea', commissions = {}, members = [] }: CouncilPlan = {}
): Promise<Council> {
  const endpoint = typeof server === 'string' ? { url: server } : server;
  const project = { name, firstName: creator, ...newDevice() };
  const { projectId, code, deviceToken } = await call<CreatedProject>(
    endpoint,
    'POST',
    '/projects',
    project
  );
  const asCreator = { ...endpoint, token: deviceToken };

  const seats = Object.values(commissions);
  const colours: Colour[] = [];
  while (colours.length < seats.length) colours.push(nextColour(colours));
  await call(asCreator, 'POST', '/roster/import', {
    commissions: Object.keys(commissions).map((name, at) => ({
      id: randomUUID(),
      name,
      colour: colours[at],
    })),
    members: [...new Set([...members, ...seats.flat()])].map((firstName) => ({
      id: randomUUID(),
      firstName,
      commissions: seats.flatMap((names, position) => (names.includes(firstName) ? position : [])),
    })),
  });

  const roster = await call<Roster>(asCreator, 'GET', `/projects/${projectId}/roster`);
  const memberId = lookUp(roster.members.map((member) => [member.firstName, member.id]));
  const commissionId = lookUp(roster.commissions.map((one) => [one.name, one.id]));
  return {
    projectId,
    code,
    creator: new Device(asCreator, projectId, commissionId),
    memberId,
    commissionId,
    seat: (who, where) => ({ memberId: memberId(who), commissionId: commissionId(where) }),
    async join(firstName, options = {}) {
      const joined = await call<JoinedProject>(endpoint, 'POST', '/projects/join', {
        code,
        ...newDevice(),
      });
      const device = new Device(
        { ...endpoint, token: joined.deviceToken },
        projectId,
        commissionId
      );
      if (firstName) await device.call('POST', `/members/${memberId(firstName)}/claim`, options);
      return device;
    },
  };
}
