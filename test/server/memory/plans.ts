import { isPollClosed, overlaps, toMillis, toSpan } from '@quorate/core';

import type { AbsenceRepository } from '../../../server/src/features/absences/repository';
import { serialiseMeeting } from '../../../server/src/features/meetings/meetingIndex';
import type { MeetingRepository } from '../../../server/src/features/meetings/repository';
import type { PollRepository } from '../../../server/src/features/polls/repository';
import { byStart, jointWithout, patched, type Rows, upserted } from './rows';

export function createMemoryMeetingRepository(rows: Rows): MeetingRepository {
  const listEndingAfter = (time: number) => rows.meetings.filter(({ end }) => toMillis(end) > time);
  const listOverlapping: MeetingRepository['listOverlapping'] = async (spans, maxCount) =>
    rows.meetings
      .filter((meeting) => {
        const meetingSpan = toSpan(meeting);
        return spans.some((span) => overlaps(span, meetingSpan));
      })
      .slice(0, maxCount);
  return {
    get: async (id) => rows.meetings.find((meeting) => meeting.id === id),
    listByIds: async (ids) => rows.meetings.filter(({ id }) => ids.includes(id)),
    listInSeries: async (id) => rows.meetings.filter(({ seriesId }) => seriesId === id),
    listOverlapping,
    listOverlappingSummaries: listOverlapping,
    listEndingAfter: async (time, commissionIds) =>
      listEndingAfter(time).filter((meeting) =>
        meeting.commissionIds.some((id) => commissionIds.includes(id))
      ),
    listSerialisedEndingAfter: async (time) => listEndingAfter(time).map(serialiseMeeting),
    countEndingAfter: async (time) => listEndingAfter(time).length,
    latestStartEndedBy: async (time) =>
      rows.meetings.findLast(({ end }) => toMillis(end) <= time)?.start ?? null,
    async save(meetings) {
      rows.meetings = byStart(upserted(rows.meetings, meetings));
    },
    async dropFromJoint(commissionId, updatedAt) {
      const joint = jointWithout(rows.meetings, commissionId);
      const revised = joint.map((one) => ({ ...one, updatedAt, version: one.version + 1 }));
      rows.meetings = upserted(rows.meetings, revised);
    },
    async remove(id) {
      rows.meetings = rows.meetings.filter((meeting) => meeting.id !== id);
    },
  };
}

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

export const duePolls = ({ polls }: Rows, now: string) =>
  polls.filter((poll) => poll.status === 'open' && isPollClosed(poll, toMillis(now)));

export function createMemoryPollRepository(rows: Rows): PollRepository {
  const find = (id: string) => rows.polls.find((poll) => poll.id === id);
  function replaceVotes(id: string, memberId: string, optionIds: readonly string[]) {
    const others = find(id)!.votes.filter((vote) => vote.memberId !== memberId);
    const votes = [...others, ...[...optionIds].sort().map((optionId) => ({ optionId, memberId }))];
    rows.polls = patched(rows.polls, id, { votes });
  }
  return {
    get: async (id) => find(id),
    count: async () => rows.polls.length,
    async save(poll) {
      const { options = [], votes = [] } = find(poll.id) ?? {};
      rows.polls = upserted(rows.polls, [{ ...poll, options, votes }]);
    },
    async replaceOptions(id, options) {
      rows.polls = patched(rows.polls, id, { options: [...options], votes: [] });
    },
    replaceVotes: async (...choice) => replaceVotes(...choice),
    async closeDue(now) {
      const due = duePolls(rows, now);
      for (const { id } of due) rows.polls = patched(rows.polls, id, { status: 'closed' });
      return due.length;
    },
    async dropFromJoint(commissionId) {
      rows.polls = upserted(rows.polls, jointWithout(rows.polls, commissionId));
    },
    async remove(id) {
      rows.polls = rows.polls.filter((poll) => poll.id !== id);
    },
    async removeVotesOf(memberId) {
      for (const { id } of rows.polls) replaceVotes(id, memberId, []);
    },
  };
}
