import { toInstant } from '@quorate/core';

import type { Database } from '../../store/tables';
import type { AbsenceDirectory, AbsenceRepository } from './repository';

export function absenceQueries(db: Database, projectId: string): AbsenceRepository {
  const absences = () =>
    db
      .selectFrom('absences')
      .select(['id', 'memberId', 'startsAt as start', 'endsAt as end'])
      .where('projectId', '=', projectId);
  const removing = () => db.deleteFrom('absences').where('projectId', '=', projectId);

  return {
    get: (id) => absences().where('id', '=', id).executeTakeFirst(),
    endingAfter(time, memberId) {
      const all = absences()
        .where('endsAt', '>', toInstant(time))
        .orderBy('startsAt')
        .orderBy('id');
      return (memberId ? all.where('memberId', '=', memberId) : all).execute();
    },
    async save({ id, memberId, start: startsAt, end: endsAt }) {
      await db
        .insertInto('absences')
        .values({ projectId, id, memberId, startsAt, endsAt })
        .onConflict((conflict) =>
          conflict.columns(['id', 'projectId']).doUpdateSet({ startsAt, endsAt })
        )
        .execute();
    },
    async remove(id) {
      await removing().where('id', '=', id).execute();
    },
    async removeAllOf(memberId) {
      await removing().where('memberId', '=', memberId).execute();
    },
  };
}

export function createAbsenceDirectory(db: Database): AbsenceDirectory {
  return {
    async deleteEndedBy(instant) {
      await db.deleteFrom('absences').where('endsAt', '<=', instant).execute();
    },
  };
}
