import { LONGEST_MEETING, type Meeting, type Span, toInstant } from '@quorate/core';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../store/database';
import { anyOf, formatInstant, hideLength } from '../../store/sqlHelpers';
import type { MeetingRepository, SerialisedMeeting } from './repository';

const LINKS = `meeting_commissions link
  where link.meeting_id = meetings.id and link.project_id = meetings.project_id`;

const SUMMARY_COLUMNS = sql.raw(`id, title,
  to_json(array(select commission_id from ${LINKS} order by position)) as "commissionIds",
  ${formatInstant('starts_at')} as start, ${formatInstant('ends_at')} as "end", status`);

const COLUMNS = sql`${SUMMARY_COLUMNS}, timezone, location, notes, series_id as "seriesId",
  created_by_member_id as "createdByMemberId",
  ${sql.raw(formatInstant('updated_at'))} as "updatedAt", version`;

/** No meeting outlasts a day, so the bound on the start keeps the index out of the history. */
function endsAfter(time: number): RawBuilder<boolean> {
  return sql`starts_at > ${toInstant(time - LONGEST_MEETING)} and ends_at > ${toInstant(time)}`;
}

function toTimestampArray(times: number[]): RawBuilder<unknown> {
  return hideLength(sql`${times.map(toInstant)}::timestamptz[]`);
}

/** One index probe a span, however far apart they lie. `offset 0` holds the planner to that. */
function overlapsAny(projectId: string, spans: readonly Span[]): RawBuilder<boolean> {
  const floors = toTimestampArray(spans.map(({ from }) => from - LONGEST_MEETING));
  const starts = toTimestampArray(spans.map(({ from }) => from));
  const ends = toTimestampArray(spans.map(({ to }) => to));
  return sql`id = any(array(
    select hit.id
    from unnest(${floors}, ${starts}, ${ends}) as span (floor, starts, ends),
    lateral (
      select id from meetings where project_id = ${projectId}
      and starts_at > span.floor and starts_at < span.ends and ends_at > span.starts offset 0
    ) hit))`;
}

/** Upserts any number of meetings, and replaces their commission links, in one statement. */
function upsertMeetings(projectId: string, meetings: readonly Meeting[]): RawBuilder<unknown> {
  return sql`
    with input as (
      select * from json_to_recordset(${JSON.stringify(meetings)}) as input (
        id uuid, title text, "commissionIds" uuid[], start timestamptz, "end" timestamptz,
        timezone text, location text, notes text, status text, "seriesId" uuid,
        "createdByMemberId" uuid, "updatedAt" timestamptz, version integer)
    ), saved as (
      insert into meetings (project_id, id, title, starts_at, ends_at, timezone, location, notes,
        status, series_id, created_by_member_id, updated_at, version)
      select ${projectId}, id, title, start, "end", timezone, location, notes,
        status, "seriesId", "createdByMemberId", "updatedAt", version from input
      on conflict (id, project_id) do update set
        title = excluded.title, starts_at = excluded.starts_at, ends_at = excluded.ends_at,
        timezone = excluded.timezone, location = excluded.location, notes = excluded.notes,
        status = excluded.status, updated_at = excluded.updated_at, version = excluded.version
    ), unlinked as (
      delete from meeting_commissions
      where project_id = ${projectId}
      and meeting_id = any(array(select id from input where version > 1))
      and (meeting_id, commission_id) not in (select id, unnest("commissionIds") from input)
    )
    insert into meeting_commissions (project_id, meeting_id, commission_id, position)
    select ${projectId}, input.id, link.id, link.position
    from input, unnest("commissionIds") with ordinality as link (id, position)
    on conflict (meeting_id, project_id, commission_id) do update set position = excluded.position`;
}

function selectMeetings(projectId: string, condition: RawBuilder<boolean>): RawBuilder<Meeting> {
  return sql`select ${COLUMNS} from meetings
    where project_id = ${projectId} and ${condition} order by starts_at, id`;
}

export function createMeetingRepository(db: Database, projectId: string): MeetingRepository {
  function queryOverlapping<Row>(
    columns: RawBuilder<unknown>,
    spans: readonly Span[],
    maxCount: number
  ): Promise<Row[]> {
    const [firstSpan] = spans;
    const condition =
      firstSpan && spans.length === 1
        ? sql`${endsAfter(firstSpan.from)} and starts_at < ${toInstant(firstSpan.to)}`
        : overlapsAny(projectId, spans);
    // With a parameter as the limit, PostgreSQL would not reuse the generic plan.
    const query = sql<Row>`select ${columns} from meetings
      where project_id = ${projectId} and ${condition}
      order by starts_at, id limit ${sql.lit(maxCount)}`;
    return db.queryRows(query);
  }

  return {
    get: async (id) => (await db.queryRows(selectMeetings(projectId, sql`id = ${id}`)))[0],
    listByIds: (ids) => db.queryRows(selectMeetings(projectId, sql`id = ${anyOf(ids)}`)),
    listInSeries: (seriesId) =>
      db.queryRows(selectMeetings(projectId, sql`series_id = ${seriesId}`)),
    listOverlapping: (spans, maxCount) => queryOverlapping(COLUMNS, spans, maxCount),

    listOverlappingSummaries: (spans, maxCount) =>
      queryOverlapping(SUMMARY_COLUMNS, spans, maxCount),

    listEndingAfter(time, commissionIds) {
      const condition = sql<boolean>`${endsAfter(time)} and exists (
        select from ${sql.raw(LINKS)} and commission_id = ${anyOf(commissionIds)} offset 0)`;
      return db.queryRows(selectMeetings(projectId, condition));
    },
    listSerialisedEndingAfter: (time) =>
      db.queryRows(sql<SerialisedMeeting>`
        select id, (extract(epoch from starts_at) * 1000)::float8 as "from",
          (extract(epoch from ends_at) * 1000)::float8 as "to",
          (select to_json(item) from (select ${COLUMNS}) item)::text as "json"
        from meetings where project_id = ${projectId} and ${endsAfter(time)}
        order by starts_at, id`),
    async countEndingAfter(time) {
      const [row] = await db.queryRows(sql<{ count: number }>`
        select count(*)::integer from meetings
        where project_id = ${projectId} and ${endsAfter(time)}`);
      return row?.count ?? 0;
    },
    async latestStartEndedBy(time) {
      const instant = toInstant(time);
      const [row] = await db.queryRows(sql<{ start: string }>`
        select starts_at as start from meetings
        where project_id = ${projectId} and starts_at < ${instant} and ends_at <= ${instant}
        order by starts_at desc limit 1`);
      return row?.start ?? null;
    },
    async save(meetings) {
      await db.sendStatement(upsertMeetings(projectId, meetings));
    },
    async dropFromJoint(commissionId, updatedAt) {
      await db.sendStatement(sql`
        with dropped as (
          delete from meeting_commissions link
          where project_id = ${projectId} and commission_id = ${commissionId} and exists (
            select from meeting_commissions other
            where other.meeting_id = link.meeting_id and other.project_id = link.project_id
            and other.commission_id <> link.commission_id offset 0)
          returning meeting_id
        )
        update meetings set version = version + 1, updated_at = ${updatedAt}
        where project_id = ${projectId} and id = any(array(table dropped))`);
    },
    remove: (id) =>
      db.sendStatement(sql`delete from meetings where project_id = ${projectId} and id = ${id}`),
  };
}
