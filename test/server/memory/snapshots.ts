import { type Slot, toMillis } from '@quorate/core';

import type { SnapshotRepository } from '../../../server/src/features/snapshots/repository';
import type { Rows } from './rows';

export function createMemorySnapshotRepository(rows: Rows): SnapshotRepository {
  return {
    async readJsonArrays(since) {
      const isInWindow = ({ end }: Slot) => toMillis(end) > since;
      return {
        absences: JSON.stringify(rows.absences.filter(isInWindow)),
        polls: JSON.stringify([...rows.polls].reverse()),
      };
    },
  };
}
