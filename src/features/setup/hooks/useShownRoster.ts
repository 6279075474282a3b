import {
  buildSeating,
  type Commission,
  type Member,
  type Membership,
  type Seating,
  type Snapshot,
  sortByName,
} from '@quorate/core';

import { useProject } from '@/features/project/hooks/useProject';
import { habits } from '@/i18n/habits';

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

function build(snapshot: Snapshot, changes: readonly PendingChange[]): ShownRoster {
  const lists = applyChanges(snapshot, changes);
  const seating = buildSeating(lists);
  return {
    members: sortByName(lists.members, ({ firstName }) => firstName, habits.language),
    commissions: sortByName(lists.commissions, ({ name }) => name, habits.language),
    seating,
    isSeated: ({ memberId, commissionId }) =>
      seating.commissionsOf.get(memberId)?.includes(commissionId) ?? false,
    unsaved: new Map(
      changes.flatMap((one) => (one.state === 'saved' ? [] : [[subjectOf(one), one.state]]))
    ),
  };
}

const built = new WeakMap<Snapshot, { changes: PendingChange[]; roster: ShownRoster }>();

/** The roster with this device's own changes in it at once. Built once, however many ask. */
export function useShownRoster(): ShownRoster {
  const { snapshot } = useProject();
  const { changes } = usePendingChanges();
  const known = built.get(snapshot);
  if (known?.changes === changes) return known.roster;
  const roster = build(snapshot, changes);
  built.set(snapshot, { changes, roster });
  return roster;
}
