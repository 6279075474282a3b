import type { ConflictReport } from './conflicts';
import type { Meeting, Slot } from './model';

export interface CreatedProject {
  projectId: string;
  memberId: string;
  deviceToken: string;
  code: string;
}

export interface JoinedProject {
  projectId: string;
  memberId: null;
  deviceToken: string;
  name: string;
}

export interface DeviceState {
  memberId: string | null;
  notificationsOn: boolean;
  hasFeed: boolean;
}

export interface MeetingRange {
  meetings: Meeting[];
  /** The start of the latest meeting that ended by the range's beginning, if there is one. */
  earlier: string | null;
}

export type Occurrence = Slot & ConflictReport;

/** A stored date of a series, at the time that an edit of "this and following" would give it. */
export interface MovedOccurrence extends Occurrence {
  id: string;
  version: number;
}

/** How many of each an import added. */
export interface ImportOutcome {
  members: number;
  commissions: number;
  memberships: number;
}

export const ERROR_STATUS = {
  invalid: 400,
  unknown_token: 401,
  name_required: 403,
  forbidden: 403,
  not_found: 404,
  conflicts_changed: 409,
  stale_version: 409,
  name_exists: 409,
  name_in_use: 409,
  poll_closed: 409,
  meeting_cancelled: 409,
  limit_reached: 409,
  project_deleted: 410,
  too_large: 413,
  too_many_attempts: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export type TokenEndReason = 'left' | 'member_deleted' | 'code_regenerated';

/** The counts in `LIMITS` that `limit_reached` can name. */
export type CountLimit =
  | 'members'
  | 'commissions'
  | 'snapshotMeetings'
  | 'seriesDates'
  | 'polls'
  | 'upcomingAbsences'
  | 'snapshotAbsences'
  | 'meetingsPerRequest'
  | 'conflictMegabytes'
  | 'storedCommissions';

/** What an error holds besides its code and message. */
export interface ErrorDetails extends Partial<ConflictReport> {
  fields?: Record<string, string>;
  /** Why a token ended or, with `name_required`, that its name was taken. */
  reason?: TokenEndReason | 'name_taken';
  occurrences?: (Occurrence & { id: string })[];
  meeting?: Meeting;
  limit?: CountLimit;
  retryAfter?: number;
}

export interface ErrorBody {
  error: { code: ErrorCode; message: string } & ErrorDetails;
}
