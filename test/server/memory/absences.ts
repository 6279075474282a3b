import { toMillis } from '@quorate/core';

import type { AbsenceRepository } from '../../../server/src/features/absences/repository';
import { byStart, type Rows, upserted } from './rows';

export function createMemoryAbsenceRepository(rows: Rows): AbsenceRepository {
  return {
    get: async (id) => rows.absences.find((absence) => absence.id === id),
    listEndingAfter: async (time, memberId) =>
      rows.absences.filter(
        (absence) => toMillis(absence.end) > time && absence.memberId === memberId
      ),
    async save(absence) {
      rows.absences = byStart(upserted(rows.absences, [absence]));
    },
    async remove(id) {
      rows.absences = rows.absences.filter((absence) => absence.id !== id);
    },
    async removeAllOf(memberId) {
      rows.absences = rows.absences.filter((absence) => absence.memberId !== memberId);
    },
  };
}
