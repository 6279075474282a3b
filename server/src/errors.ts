import {
  type CountLimit,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
  LIMITS,
} from '@quorate/core';

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  invalid: 'Some fields are not valid.',
  unknown_token: 'This device is not in the project.',
  name_required: 'Pick your name first.',
  forbidden: 'You may not do this.',
  not_found: 'This does not exist, or no longer does.',
  conflicts_changed: 'The conflicts are not the ones that were confirmed.',
  stale_version: 'This meeting was changed by someone else.',
  name_exists: 'This name is already in the project.',
  name_in_use: 'This name is in use on another device.',
  poll_closed: 'This poll is closed.',
  meeting_cancelled: 'This meeting is cancelled.',
  limit_reached: 'A limit is reached.',
  project_deleted: 'This project was deleted.',
  too_large: `A request can hold at most ${LIMITS.bodyBytes / 1024} KB.`,
  too_many_attempts: 'Too many attempts. Try again later.',
  internal: 'Something went wrong on the server.',
  unavailable: 'The server cannot answer right now. Try again shortly.',
};

/** An answer that the API gives on purpose, in place of the one asked for. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails & { message?: string } = {},
    options?: ErrorOptions
  ) {
    super(details.message ?? ERROR_MESSAGES[code], options);
  }

  get body(): ErrorBody {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

export function invalid(field: string, reason: string): Refusal {
  return new Refusal('invalid', { fields: { [field]: reason } });
}

export function found<T>(thing: T | undefined): T {
  if (thing === undefined) throw new Refusal('not_found');
  return thing;
}

/** What each limit counts, as the end of the sentence "The limit is N …". */
export const LIMIT_UNITS: Record<CountLimit, string> = {
  members: 'members in a project',
  commissions: 'commissions in a project',
  snapshotMeetings: `meetings to come or in the last ${LIMITS.snapshotPastDays} days`,
  seriesDates: 'dates in a series',
  polls: 'polls in a project',
  upcomingAbsences: 'upcoming absences for a member',
  snapshotAbsences: `absences to come or in the last ${LIMITS.snapshotPastDays} days for a member`,
  storedCommissions: 'commissions in a project, deleted ones included',
  meetingsPerRequest: 'meetings in the time that one request covers',
  conflictMegabytes: 'MB of conflicts in one response',
};

export function createLimitError(limit: CountLimit): Refusal {
  const message = `The limit is ${LIMITS[limit]} ${LIMIT_UNITS[limit]}.`;
  return new Refusal('limit_reached', { limit, message });
}

export function requireWithinLimit(limit: CountLimit, count: number): void {
  if (count > LIMITS[limit]) throw createLimitError(limit);
}
