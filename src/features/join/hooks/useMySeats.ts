import type { Commission, Membership } from '@quorate/core';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useProject } from '@/features/project/hooks/useProject';
import { useProjectWrite } from '@/features/project/hooks/useProjectWrite';

import type { Ticks } from '../types';
import { missingFrom, withTicks } from '../utils';

interface MySeats {
  /** Those that were the member's on opening come first, and no row moves under a finger. */
  commissions: Commission[];
  chosenIds: string[];
  added: Membership[];
  dropped: Membership[];
  changed: boolean;
  choose(ids: string[]): void;
  save: UseMutationResult<void, Error, void>;
}

/** The member's commissions while they are being ticked. What others change meanwhile is kept. */
export function useMySeats(): MySeats {
  const { me, commissions, myCommissionIds } = useProject();
  const [ticks, setTicks] = useState<Ticks>({});
  const [firstIds] = useState(myCommissionIds);
  const rank = ({ id }: Commission): number => (firstIds.includes(id) ? 0 : 1);
  const chosenIds = commissions
    .map(({ id }) => id)
    .filter((id) => ticks[id] ?? myCommissionIds.includes(id));

  const seatOn = (commissionId: string): Membership => ({ memberId: me.id, commissionId });
  const add = missingFrom(myCommissionIds, chosenIds).map(seatOn);
  const remove = missingFrom(chosenIds, myCommissionIds).map(seatOn);

  return {
    commissions: [...commissions].sort((a, b) => rank(a) - rank(b)),
    chosenIds,
    added: add,
    dropped: remove,
    changed: add.length + remove.length > 0,
    choose: (ids) => setTicks(withTicks(ticks, chosenIds, ids)),
    save: useProjectWrite((api) => api.changeSeats({ add, remove })),
  };
}
