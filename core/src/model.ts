export const COLOURS = [
  'violet',
  'blue',
  'teal',
  'green',
  'amber',
  'orange',
  'pink',
  'slate',
] as const;
export type Colour = (typeof COLOURS)[number];

export const PLATFORMS = ['ios', 'android', 'web'] as const;
export type DevicePlatform = (typeof PLATFORMS)[number];

export const RHYTHMS = ['week', 'twoWeeks', 'nthWeekday', 'lastWeekday'] as const;
export type Rhythm = (typeof RHYTHMS)[number];

export const POLL_KINDS = ['text', 'date'] as const;
export type PollKind = (typeof POLL_KINDS)[number];

export const NOTIFICATION_TYPES = [
  'meeting_new',
  'meeting_changed',
  'meeting_cancelled',
  'conflict',
  'poll_new',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** A stretch of time between two ISO 8601 instants. The end is not part of it. */
export interface Slot {
  start: string;
  end: string;
}

export interface Project {
  id: string;
  name: string;
  code: string;
  joinUrl: string;
  createdAt: string;
  creatorMemberId: string;
}

export interface Member {
  id: string;
  firstName: string;
  claimed: boolean;
}

export interface Commission {
  id: string;
  name: string;
  colour: Colour;
}

/** A deleted commission and its last members, whose agendas keep its held and cancelled meetings. */
export interface FormerCommission extends Commission {
  memberIds: string[];
}

export interface Membership {
  memberId: string;
  commissionId: string;
}

export interface Meeting extends Slot {
  id: string;
  title: string;
  commissionIds: string[];
  timezone: string;
  location: string | null;
  notes: string | null;
  status: 'scheduled' | 'cancelled';
  seriesId: string | null;
  createdByMemberId: string;
  updatedAt: string;
  version: number;
}

/** Time in which a member is booked outside the project. It holds no reason. */
export interface Absence extends Slot {
  id: string;
  memberId: string;
}

export interface PollOption {
  id: string;
  label: string | null;
  slotStart: string | null;
  slotEnd: string | null;
}

export interface Poll {
  id: string;
  authorMemberId: string;
  question: string;
  kind: PollKind;
  multiChoice: boolean;
  targetAll: boolean;
  commissionIds: string[];
  closesAt: string | null;
  status: 'open' | 'closed';
  createdAt: string;
  options: PollOption[];
  votes: { optionId: string; memberId: string }[];
}

/** An entry of the notification log. It carries its own wording facts, so it outlives a deletion. */
export interface Notice {
  id: string;
  projectId: string;
  type: NotificationType;
  refId: string;
  sentAt: string;
  /** The meeting's title or the poll's question. */
  title: string;
  /** When the meeting starts, or when the poll closes. */
  at: string | null;
  /** How many of the reader's meetings the action touched. */
  count: number;
}

export interface Roster {
  name: string;
  members: Member[];
  commissions: Commission[];
  memberships: Membership[];
}

export interface Snapshot {
  revision: number;
  project: Project;
  members: Member[];
  commissions: Commission[];
  formerCommissions: FormerCommission[];
  memberships: Membership[];
  /** Every meeting that ends after `since`, by start. */
  meetings: Meeting[];
  absences: Absence[];
  /** Newest first. */
  polls: Poll[];
  since: string;
  /** The start of the latest meeting that is too old for the snapshot, if there is one. */
  earlier: string | null;
}
