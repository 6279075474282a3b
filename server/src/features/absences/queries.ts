import { type Absence, toInstant } from '@quorate/core';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../store/database';
import { formatInstant } from '../../store/sqlHelpers';
import type { AbsenceDirectory, AbsenceRepository } from './repository';

const COLUMNS = sql.raw(`id, member_id as "memberId",
  ${formatInstant('starts_at')} as start, ${formatInstant('ends_at')} as "end"`);

function selectAbsences(projectId: string, condition: RawBuilder<boolean>): RawBuilder<Absence> {
  return sql`select ${COLUMNS} from absences
    where project_id = ${projectId} and ${condition} order by starts_at, id`;
}

export function selectAbsencesEndingAfter(projectId: string, time: number): RawBuilder<Absence> {
  return selectAbsences(projectId, sql`ends_at > ${toInstant(time)}`);
}

export function createAbsenceRepository(db: Database, projectId: string): AbsenceRepository {
  const deleteAbsences = () => db.deleteFrom('absences').where('projectId', '=', projectId);

  return {
    get: async (id) => (await db.queryRows(selectAbsences(projectId, sql`id = ${id}`)))[0],
    listEndingAfter: (time, memberId) =>
      db.queryRows(
        selectAbsences(projectId, sql`member_id = ${memberId} and ends_at > ${toInstant(time)}`)
      ),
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
      await deleteAbsences().where('id', '=', id).execute();
    },
    async removeAllOf(memberId) {
      await deleteAbsences().where('memberId', '=', memberId).execute();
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
