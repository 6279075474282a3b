import { Refusal } from '../../errors';
import type { Repositories } from '../../store/store';
import type { Session } from './repository';

/** Who may call a route: anyone at all, any live token, or a token that holds a name. */
export type Access = 'anyone' | 'token' | 'member';

export interface Caller extends Session {
  /** What the route asked of the token, so that a write can ask it again under the lock. */
  access: Access;
}

/** The id of the member whose name a device holds. */
export function memberOf({ memberId, nameTaken }: Session): string {
  if (memberId !== null) return memberId;
  throw new Refusal(
    'name_required',
    nameTaken ? { reason: 'name_taken', message: 'Your name was taken on another device.' } : {}
  );
}

export function admit(session: Session | undefined, access: Access): Caller {
  if (!session) throw new Refusal('unknown_token');
  if (session.endReason) throw new Refusal('unknown_token', { reason: session.endReason });
  if (session.projectDeletedAt) throw new Refusal('project_deleted');
  if (access === 'member') memberOf(session);
  return { access, ...session };
}

/** Asks again, of the device as it is now, what was asked when its request arrived. */
export async function readmit(
  data: Repositories,
  { deviceId, access }: Pick<Caller, 'deviceId' | 'access'>
): Promise<Caller> {
  return admit(await data.devices.findSession(deviceId), access);
}
