import {
  COLOURS,
  ERROR_STATUS,
  type Meeting,
  type Notice,
  NOTIFICATION_TYPES,
  type Poll,
  POLL_KINDS,
  type Snapshot,
} from '@quorate/core';
import {
  array,
  boolean,
  type ISchema,
  mixed,
  number,
  object,
  type ObjectSchema,
  string,
} from 'yup';

// The shapes of the API's answers. They type the routes, describe them in OpenAPI, and tests hold
// real answers against them; the running server does not spend time checking its own output.

const text = string().defined();
const id = text.matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const instant = text.matches(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);
const count = number().integer().defined();
const flag = boolean().defined();
const list = <T>(item: ISchema<T>) => array(item).defined();
const slot = { start: instant, end: instant };

export const nothing = { 204: mixed() };
export const unchanged = { 304: mixed() };
/** 201 with the new thing, or 200 with the stored one when its id is repeated. */
export const creation = <S>(thing: S): { 200: S; 201: S } => ({ 200: thing, 201: thing });

export const document = string();
export const health = object({ ok: flag });
export const code = object({ code: text });
export const claim = object({ memberId: id });
export const feed = object({ url: text });
export const createdProject = code.shape({ projectId: id, memberId: id, deviceToken: text });
export const joinedProject = object({
  projectId: id,
  memberId: id.nullable(),
  deviceToken: text,
  name: text,
});
export const deviceState = object({
  memberId: id.nullable(),
  notificationsOn: flag,
  hasFeed: flag,
});

export const member = object({ id, firstName: text, claimed: flag });
export const commission = object({ id, name: text, colour: text.oneOf(COLOURS) });
const rosterLists = {
  members: list(member),
  commissions: list(commission),
  memberships: list(object({ memberId: id, commissionId: id })),
};
export const roster = object({ name: text, ...rosterLists });
export const importOutcome = object({ members: count, commissions: count, memberships: count });

const meetingSummary = object({ id, title: text, commissionIds: list(id), ...slot });
export const meeting: ObjectSchema<Meeting> = meetingSummary.shape({
  timezone: text,
  location: text.nullable(),
  notes: text.nullable(),
  status: text.oneOf(['scheduled', 'cancelled'] as const),
  seriesId: id.nullable(),
  createdByMemberId: id,
  updatedAt: instant,
  version: count,
});
export const meetings = object({ meetings: list(meeting) });
export const meetingRange = meetings.shape({ earlier: instant.nullable() });

export const conflict = object({ memberId: id, firstName: text, meetings: list(meetingSummary) });
const conflicts = list(conflict);
export const conflictReport = object({ conflicts, fingerprint: text });
const occurrence = conflictReport.shape(slot);
export const occurrences = object({ occurrences: list(occurrence) });
export const movedOccurrences = object({
  occurrences: list(occurrence.shape({ id, version: count })),
});

export const absence = object({ id, memberId: id, ...slot });

export const poll: ObjectSchema<Poll> = object({
  id,
  authorMemberId: id,
  question: text,
  kind: text.oneOf(POLL_KINDS),
  multiChoice: flag,
  targetAll: flag,
  commissionIds: list(id),
  closesAt: instant.nullable(),
  status: text.oneOf(['open', 'closed'] as const),
  createdAt: instant,
  options: list(
    object({
      id,
      label: text.nullable(),
      slotStart: instant.nullable(),
      slotEnd: instant.nullable(),
    })
  ),
  votes: list(object({ optionId: id, memberId: id })),
});

export const notice: ObjectSchema<Notice> = object({
  id,
  projectId: id,
  type: text.oneOf(NOTIFICATION_TYPES),
  refId: id,
  sentAt: instant,
  title: text,
  at: instant.nullable(),
  count,
});
export const notifications = object({ notifications: list(notice) });

export const snapshot: ObjectSchema<Snapshot> = object({
  revision: count,
  project: code
    .shape({ id, name: text, joinUrl: text, createdAt: instant, creatorMemberId: id })
    .defined(),
  ...rosterLists,
  formerCommissions: list(commission.shape({ memberIds: list(id) })),
  meetings: list(meeting),
  absences: list(absence),
  polls: list(poll),
  since: instant,
  earlier: instant.nullable(),
});

export const failure = object({
  error: object({
    code: text.oneOf(Object.keys(ERROR_STATUS)),
    message: text,
    fields: object().default(undefined),
    reason: string(),
    limit: string(),
    retryAfter: count.optional(),
    conflicts: conflicts.optional(),
    fingerprint: string(),
    occurrences: array(occurrence.shape({ id })),
    meeting: meeting.optional().default(undefined),
  }).defined(),
});
