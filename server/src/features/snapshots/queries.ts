import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../store/tables';
import { selectAbsencesEndingAfter } from '../absences/queries';
import { selectMeetingsEndingAfter } from '../meetings/queries';
import { selectPolls } from '../polls/queries';
import type { SnapshotRepository } from './repository';

function aggregateAsJsonText(query: RawBuilder<unknown>): RawBuilder<string> {
  return sql`array_to_json(array(select item from (${query}) item))::text`;
}

export function createSnapshotRepository(db: Database, projectId: string): SnapshotRepository {
  return {
    readJsonArrays: (since) =>
      db
        .selectNoFrom([
          aggregateAsJsonText(selectMeetingsEndingAfter(projectId, since)).as('meetings'),
          aggregateAsJsonText(selectAbsencesEndingAfter(projectId, since)).as('absences'),
          aggregateAsJsonText(selectPolls(projectId)).as('polls'),
        ])
        .executeTakeFirstOrThrow(),
  };
}
