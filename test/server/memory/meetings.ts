import { overlaps, toMillis, toSpan } from '@quorate/core';

import { serialiseMeeting } from '../../../server/src/features/meetings/meetingIndex';
import type { MeetingRepository } from '../../../server/src/features/meetings/repository';
import { byStart, jointWithout, type Rows, upserted } from './rows';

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
