import type { Meeting } from '@quorate/core';

import { ApiError, failedWith } from '@/services/api/ApiError';
import type { ProjectApi } from '@/services/api/types';

import { send } from './submissions';
import type { Details, Submission } from './types';
import { changedDetails, sameSlot, unlessGone } from './utils';

const sameDetails = (a: Details, b: Details): boolean =>
  Object.keys(changedDetails(a, b)).length === 0;

const idsOf = ({ dates }: Submission): string => dates.map(({ id }) => id).join();

function asksFor(
  { details, dates }: Submission,
  meeting: Details & Pick<Meeting, 'id' | 'start' | 'end'>
): boolean {
  return (
    sameDetails(details, meeting) &&
    dates.some((date) => date.id === meeting.id && sameSlot(date, meeting))
  );
}

function asksTheSame(a: Submission, b: Submission): boolean {
  return idsOf(a) === idsOf(b) && a.dates.every((date) => asksFor(b, { ...a.details, ...date }));
}

/** The meetings of an edit, as they stand once the server has taken it. */
function outcomeOf({ before, details, dates }: Submission): Meeting[] {
  const changes = before[0] && changedDetails(before[0], details);
  return before.map((meeting) => {
    const date = dates.find(({ id }) => id === meeting.id);
    if (!date) return meeting;
    return {
      ...meeting,
      ...changes,
      start: date.start,
      end: date.end,
      version: meeting.version + 1,
    };
  });
}

function ledTo(edit: Submission, stored: Meeting): boolean {
  const expected = outcomeOf(edit).find(({ id }) => id === stored.id);
  return (
    expected?.version === stored.version &&
    expected.status === stored.status &&
    sameDetails(expected, stored) &&
    sameSlot(expected, stored)
  );
}

/** Deletes what a create stored, if it did. The first date goes last, as the sign that some remain. */
async function withdraw(api: ProjectApi, { dates }: Submission): Promise<void> {
  if (!(await unlessGone(api.meeting(dates[0].id)))) return;
  for (const { id } of [...dates].reverse()) await unlessGone(api.deleteMeeting(id));
}

export type Saver = (api: ProjectApi, wanted: Submission) => Promise<void>;

/**
 * Saves for one form. A call that got no answer may have been stored all the same, so it remembers
 * those, and a later try ends with just what the form then holds.
 */
export function createSaver(): Saver {
  const unanswered = new Set<Submission>();

  async function attempt(api: ProjectApi, submission: Submission): Promise<Meeting[]> {
    try {
      return await send(api, submission);
    } catch (error) {
      if (failedWith(error, 'unreachable', 'unavailable', 'internal')) unanswered.add(submission);
      throw error;
    }
  }

  const edit: Saver = async (api, wanted) => {
    try {
      await attempt(api, wanted);
    } catch (error) {
      const stored = failedWith(error, 'stale_version') && error.details.meeting;
      const own = stored && [...unanswered].reverse().find((earlier) => ledTo(earlier, stored));
      if (!own) throw error;
      if (!asksTheSame(own, wanted)) await attempt(api, { ...wanted, before: outcomeOf(own) });
    }
  };

  const create: Saver = async (api, wanted) => {
    // No edit adds dates to a series, or makes one out of a single meeting.
    for (const earlier of unanswered) {
      if (earlier.before.length > 0 || idsOf(earlier) === idsOf(wanted)) continue;
      await withdraw(api, earlier);
      unanswered.delete(earlier);
    }
    const stored = await attempt(api, wanted);
    const tries = [...unanswered];
    if (tries.every((earlier) => asksTheSame(earlier, wanted))) return;
    if (stored.every((meeting) => asksFor(wanted, meeting))) return;
    const meeting = stored.find((one) => !tries.some((earlier) => asksFor(earlier, one)));
    if (meeting) throw new ApiError('stale_version', { meeting });
    await attempt(api, { ...wanted, before: stored });
  };

  return (api, wanted) => (wanted.before.length > 0 ? edit(api, wanted) : create(api, wanted));
}
