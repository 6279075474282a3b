import { checkConflicts, type Meeting, type Schedule, type Slot } from '@quorate/core';

import type { Recurrence } from './rhythms';
import type { CheckedDate, DateChoices, Details, ReviewedDate, SeriesRequest } from './types';
import { changedDetails, sameSlot } from './utils';

/** Null when the form is about one meeting only. */
export function seriesRequestOf(
  details: Details,
  slot: Slot,
  recurrence: Recurrence | null,
  [edited, ...following]: readonly Meeting[]
): SeriesRequest | null {
  if (edited?.seriesId && following.length > 0) {
    const { commissionIds } = changedDetails(edited, details);
    return { seriesId: edited.seriesId, move: { meetingId: edited.id, commissionIds, ...slot } };
  }
  const { commissionIds, timezone } = details;
  return recurrence && { plan: { commissionIds, timezone, ...slot, ...recurrence } };
}

export type PlannedDate = CheckedDate & Pick<ReviewedDate, 'commissionIds'>;

interface Review {
  dates: ReviewedDate[];
  /** The stored meetings that saving would move or replace. */
  replaces: string[];
}

/**
 * The server's dates with the user's skips and moves. Its conflicts stand for as long as it judged
 * what will be saved; otherwise the device works them out, and the save checks them.
 */
export function reviewDates(
  schedule: Schedule,
  planned: readonly PlannedDate[],
  choices: DateChoices,
  stored: { editedIds: readonly string[]; createdIds: readonly string[] }
): Review {
  const edited = stored.editedIds.filter((id) => !choices[id]?.skipped);
  const replaces = [...edited, ...stored.createdIds];
  const judged = edited.length === stored.editedIds.length && stored.createdIds.length === 0;

  const dates = planned.map((date) => {
    const { skipped = false, move } = choices[date.id] ?? {};
    // A move was chosen for one time, and lapses if the form has changed that since.
    const moved = move !== undefined && sameSlot(move.from, date);
    const { start, end } = moved ? move.to : date;
    const report =
      judged && !moved ? date : checkConflicts(schedule, { ...date, start, end, replaces });
    return {
      ...date,
      ...report,
      start,
      end,
      planned: { start: date.start, end: date.end },
      moved,
      skipped,
    };
  });
  return { dates, replaces };
}
