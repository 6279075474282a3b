import { buildSeating, type Roster, sortByName } from '@quorate/core';

import type { Session } from '@/stores/sessions';

import type { ListedName, Ticks } from './types';

export function isHalfJoined({ memberId, resumeAt }: Session): boolean {
  return memberId === null || resumeAt === 'PickCommissions';
}

/** The name that was tapped, for as long as "Save" has not made it final. */
export function provisionalName(session: Session | undefined): string | null {
  return session?.resumeAt === 'PickCommissions' ? session.memberId : null;
}

/** The roster in the reader's order. The device's own name is not "in use". */
export function listNames(roster: Roster, ownId: string | null, language: string): ListedName[] {
  const { commissionsOf } = buildSeating(roster);
  return sortByName(roster.members, ({ firstName }) => firstName, language).map((member) => {
    const seats = new Set(commissionsOf.get(member.id));
    return {
      ...member,
      claimed: member.claimed && member.id !== ownId,
      commissionNames: roster.commissions.filter(({ id }) => seats.has(id)).map(({ name }) => name),
    };
  });
}

export function missingFrom(ids: readonly string[], others: readonly string[]): string[] {
  return others.filter((id) => !ids.includes(id));
}

/** Notes only the boxes that changed, so that the others keep following the server. */
export function withTicks(
  ticks: Ticks,
  before: readonly string[],
  after: readonly string[]
): Ticks {
  const touched = [...missingFrom(before, after), ...missingFrom(after, before)];
  return { ...ticks, ...Object.fromEntries(touched.map((id) => [id, after.includes(id)])) };
}

/** "9:05" */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
