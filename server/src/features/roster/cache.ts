import {
  buildSeating,
  byId,
  type Commission,
  type FormerCommission,
  type Member,
  type Membership,
  type Roster,
  type Seating,
} from '@quorate/core';
import { LRUCache } from 'lru-cache';

import { found } from '../../errors';
import type { Repositories } from '../../store/store';
import type { Session } from '../devices/repository';
import type { StoredRoster } from './repository';

/** About 30 MB: a hundred of the largest councils, or a thousand ordinary ones. */
const CACHED_ROWS = 150_000;

/** A roster, indexed for the rules. Many requests share it, so nothing may change it. */
export interface SeatedRoster {
  stamp: string;
  members: ReadonlyMap<string, Member>;
  /** The members whom a notification can reach. */
  reachable: ReadonlySet<string>;
  commissions: ReadonlyMap<string, Commission>;
  formerCommissions: ReadonlyMap<string, FormerCommission>;
  memberships: readonly Membership[];
  seating: Seating;
}

/** The roster that a session saw, or a later one. */
export type RosterCache = (
  session: Pick<Session, 'projectId' | 'rosterStamp'>,
  data: Repositories
) => Promise<SeatedRoster>;

function seated(stored: StoredRoster): SeatedRoster {
  const { membersOf } = buildSeating(stored);
  const commissions = new Map<string, Commission>();
  const formerCommissions = new Map<string, FormerCommission>();
  for (const { deleted, ...commission } of stored.commissions) {
    const { id } = commission;
    if (!deleted) commissions.set(id, commission);
    else formerCommissions.set(id, { ...commission, memberIds: [...(membersOf.get(id) ?? [])] });
  }
  const memberships = stored.memberships.filter((seat) => commissions.has(seat.commissionId));
  return {
    stamp: stored.stamp,
    members: byId(stored.members),
    reachable: new Set(stored.reachableIds),
    commissions,
    formerCommissions,
    memberships,
    seating: buildSeating({ members: stored.members, memberships }),
  };
}

export function createRosterCache(): RosterCache {
  const rosters = new LRUCache<string, SeatedRoster>({ maxSize: CACHED_ROWS });
  return async ({ projectId, rosterStamp }, data) => {
    const cached = rosters.get(projectId);
    if (cached?.stamp === rosterStamp) return cached;
    const stored = found(await data.roster.get());
    const roster = seated(stored);
    const size = stored.members.length + stored.commissions.length + stored.memberships.length;
    rosters.set(projectId, roster, { size });
    return roster;
  };
}

export function listsOf(roster: SeatedRoster): Omit<Roster, 'name'> {
  return {
    members: [...roster.members.values()],
    commissions: [...roster.commissions.values()],
    memberships: [...roster.memberships],
  };
}

/** A deleted commission passes only among `kept`: it may stay where it is, but not be chosen. */
export function requireCommissions(
  roster: SeatedRoster,
  ids: readonly string[],
  kept: readonly string[] = []
): void {
  for (const id of ids) if (!kept.includes(id)) found(roster.commissions.get(id));
}
