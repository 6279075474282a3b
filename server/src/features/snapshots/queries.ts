import { type RawBuilder, sql } from 'kysely';

import { found } from '../../errors';
import type { Database } from '../../store/database';
import { selectAbsencesEndingAfter } from '../absences/queries';
import { selectPolls } from '../polls/queries';
import type { SnapshotRepository } from './repository';

function aggregateAsJsonText(query: RawBuilder<unknown>): RawBuilder<string> {
  return sql`array_to_json(array(select item from (${query}) item))::text`;
}

export function createSnapshotRepository(db: Database, projectId: string): SnapshotRepository {
  return {
    async readJsonArrays(since) {
      const query = sql<Record<'absences' | 'polls', string>>`select
        ${aggregateAsJsonText(selectAbsencesEndingAfter(projectId, since))} as absences,
        ${aggregateAsJsonText(selectPolls(projectId))} as polls`;
      return found((await db.queryRows(query))[0]);
    },
  };
}
