import {
  buildSeating,
  type Commission,
  type Member,
  type Membership,
  type Seating,
  type Snapshot,
} from '@quorate/core';
import { replaceEqualDeep } from '@tanstack/react-query';

import { useProject } from '@/features/project/hooks/useProject';
import { sortCommissions, sortMembers } from '@/services/cache/snapshotIndex';

import { applyChanges, subjectOf } from '../changes';
import type { PendingChange } from '../types';
import { usePendingChanges } from './usePendingChanges';

export interface ShownRoster {
  members: Member[];
  commissions: Commission[];
  seating: Seating;
  isSeated(seat: Membership): boolean;
  /** The state of each member and commission, by id, that the server does not have yet. */
  unsaved: ReadonlyMap<string, PendingChange['state']>;
}

function buildRoster(snapshot: Snapshot, changes: readonly PendingChange[]): ShownRoster {
  // Unchanged arrays keep their reference, so that a checkbox does not re-render every column.
  const lists = replaceEqualDeep(snapshot, applyChanges(snapshot, changes));
  const seating = buildSeating(lists);
  return {
    members: sortMembers(lists.members),
    commissions: sortCommissions(lists.commissions),
    seating,
    isSeated: ({ memberId, commissionId }) =>
      seating.commissionsOf.get(memberId)?.includes(commissionId) ?? false,
    unsaved: new Map(
      changes.flatMap((change) =>
        change.state === 'saved' ? [] : [[subjectOf(change), change.state]]
      )
    ),
  };
}

const rosterCache = new WeakMap<Snapshot, { changes: PendingChange[]; roster: ShownRoster }>();

/** Returns the roster with this device's pending changes applied. All callers share one object. */
export function useShownRoster(): ShownRoster {
  const { snapshot } = useProject();
  const { changes } = usePendingChanges();
  const cached = rosterCache.get(snapshot);
  if (cached?.changes === changes) return cached.roster;
  const roster = buildRoster(snapshot, changes);
  rosterCache.set(snapshot, { changes, roster });
  return roster;
}
