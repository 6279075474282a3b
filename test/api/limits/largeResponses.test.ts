import type { Meeting } from '@quorate/core';
import { beforeAll, describe, expect, test } from 'vitest';

import { type Council, type Device, seedCouncil } from '../../server/client';
import { executeSql } from '../../server/database';
import {
  buildSeriesBody,
  getFutureSlot,
  planFinanceMeeting,
  saveManyMeetings,
} from '../support/futureSlots';
import { useMemoryCappedProcess } from '../support/processes';
import { times, TOWN } from '../support/town';

const server = useMemoryCappedProcess();

const TIMEOUT_MS = 240_000;
const MEMBER_NAMES = ['Lea', ...times(199, (index) => `Member ${index}`)];

/** Inserts copies with SQL, because each save through the API would list all the earlier copies. */
async function copyMeeting({ projectId }: Council, meetingId: string, copyCount: number) {
  await executeSql(
    server.databaseUrl,
    `with new_ids as materialized (select gen_random_uuid() as id from generate_series(1, $3)),
    copies as (
      insert into meetings
      select copy.* from meetings, new_ids, json_populate_record(meetings, to_json(new_ids)) copy
      where meetings.id = $2 returning id)
    insert into meeting_commissions (project_id, meeting_id, commission_id, position)
    select $1, copies.id, commission_id, position from copies, meeting_commissions
    where meeting_id = $2`,
    [projectId, meetingId, copyCount]
  );
}

describe('5,000 meetings with text of maximum length', () => {
  let creator: Device;
  beforeAll(async () => {
    ({ creator } = await seedCouncil(server, TOWN));
    await saveManyMeetings(creator, 5000, {
      title: 'é'.repeat(80),
      location: 'é'.repeat(120),
      notes: 'œ'.repeat(1000),
    });
  }, TIMEOUT_MS);

  test('fit in the snapshot', async () => {
    expect((await creator.snapshot()).meetings).toHaveLength(5000);
  });

  test('fit in a calendar feed', async () => {
    const { pathname } = new URL((await creator.call('POST', '/feed')).url);

    expect((await creator.call('GET', pathname)).match(/BEGIN:VEVENT/g)).toHaveLength(5000);
  });

  test('leave no capacity for another meeting', async () => {
    const { error } = await creator.send(
      'POST',
      '/meetings',
      creator.draft(planFinanceMeeting(5000))
    );

    expect(error).toMatchObject({ code: 'limit_reached', limit: 'snapshotMeetings' });
  });
});

describe('5,000 meetings in one slot, whose commission then gains 200 members', () => {
  let creator: Device;
  let newAttendee: Device;
  let meeting: Meeting;
  beforeAll(async () => {
    const council = await seedCouncil(server, {
      commissions: { Finance: [] },
      members: MEMBER_NAMES,
    });
    creator = council.creator;
    newAttendee = await council.join('Member 0');
    meeting = await creator.schedule(planFinanceMeeting());
    await copyMeeting(council, meeting.id, 4999);
    await creator.call('PATCH', '/memberships', {
      add: MEMBER_NAMES.map((name) => council.seat(name, 'Finance')),
    });
  }, TIMEOUT_MS);

  test('a new attendee gets one conflict notification', async () => {
    expect(await newAttendee.notifications()).toMatchObject([{ type: 'conflict', count: 5000 }]);
  });

  test('a conflict check of the slot names the size limit', async () => {
    expect((await creator.send('POST', '/meetings/conflicts', meeting)).error).toEqual({
      code: 'limit_reached',
      limit: 'conflictMegabytes',
      message: 'The limit is 64 MB of conflicts in one response.',
    });
  });

  test('a meeting can be moved out of the slot', async () => {
    expect(await creator.edit(meeting, getFutureSlot(1))).toMatchObject(getFutureSlot(1));
  });
});

test('the snapshot holds 1,000 polls with 200 votes each', { timeout: TIMEOUT_MS }, async () => {
  const { creator, projectId } = await seedCouncil(server, { members: MEMBER_NAMES });
  for (let index = 0; index < 1000; index++)
    await creator.openPoll({ options: times(10, getFutureSlot) });
  await executeSql(
    server.databaseUrl,
    `insert into poll_votes (project_id, poll_id, option_id, member_id)
    select project_id, poll_id, option.id, members.id
    from poll_options option join members using (project_id)
    where project_id = $1 and option.position = 0`,
    [projectId]
  );

  const { polls } = await creator.snapshot();

  expect(polls.flatMap(({ votes }) => votes)).toHaveLength(200_000);
});

test('a series of 120 dates for 50 commissions lists 200 conflicts per date', async () => {
  const commissions = times(50, (index) => `Commission ${index}`);
  const { creator } = await seedCouncil(server, {
    commissions: Object.fromEntries(commissions.map((name) => [name, MEMBER_NAMES])),
  });
  await creator.call('POST', '/series', buildSeriesBody(creator, 0, 120, { commissions }));

  const { error } = await creator.send(
    'POST',
    '/series',
    buildSeriesBody(creator, 0, 120, { commissions })
  );

  expect(error.occurrences.flatMap(({ conflicts }) => conflicts)).toHaveLength(24_000);
});

test('a range of past meetings stops at 10,000', async () => {
  const council = await seedCouncil(server, TOWN);
  const slot = { start: '2001-01-01T18:00Z', end: '2001-01-01T19:00Z' };
  const path = `/projects/${council.projectId}/meetings?from=${slot.start}&to=${slot.end}`;
  const { id } = await council.creator.schedule({ commissions: ['Finance'], ...slot });

  await copyMeeting(council, id, 9999);
  expect((await council.creator.call('GET', path)).meetings).toHaveLength(10_000);

  await copyMeeting(council, id, 1);
  expect((await council.creator.send('GET', path)).error).toMatchObject({
    code: 'limit_reached',
    limit: 'meetingsPerRequest',
  });
});
