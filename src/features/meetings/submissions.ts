import type { Conflict, ErrorDetails, Meeting } from '@quorate/core';

import type { ProjectApi } from '@/services/api/types';

import type { CheckedDate, Submission } from './types';
import { changedDetails } from './utils';

export function conflictsOf({ dates }: Submission): Conflict[] {
  return dates.flatMap(({ conflicts }) => conflicts);
}

/** The same submission, with the conflicts that the server found when it refused. */
export function rechecked(submission: Submission, refusal: ErrorDetails): Submission {
  function update(date: CheckedDate): CheckedDate {
    const found = refusal.occurrences?.find(({ id }) => id === date.id) ?? refusal;
    const { conflicts = date.conflicts, fingerprint = date.fingerprint } = found;
    return { ...date, conflicts, fingerprint };
  }
  const [first, ...rest] = submission.dates;
  return { ...submission, dates: [update(first), ...rest.map(update)] };
}

const acknowledge = ({ start, end, fingerprint }: CheckedDate) => ({
  start,
  end,
  acknowledged: fingerprint,
});

/** Makes the one call that a submission stands for. */
export async function send(
  api: ProjectApi,
  { seriesId, details, dates, before }: Submission
): Promise<Meeting[]> {
  const [edited] = before;
  if (!seriesId) {
    const meeting = { ...details, ...acknowledge(dates[0]) };
    return [
      edited
        ? await api.editMeeting(edited.id, { ...meeting, version: edited.version })
        : await api.addMeeting({ ...meeting, id: dates[0].id }),
    ];
  }

  const occurrences = dates.map((date) => ({ id: date.id, ...acknowledge(date) }));
  if (!edited) return (await api.addSeries({ id: seriesId, ...details, occurrences })).meetings;
  // A date that the user never saw has no version to quote, so the server refuses it as stale.
  const versionOf = (id: string): number => before.find((one) => one.id === id)?.version ?? 0;
  const { meetings } = await api.editSeries(seriesId, {
    ...changedDetails(edited, details),
    occurrences: occurrences.map((date) => ({ ...date, version: versionOf(date.id) })),
  });
  return meetings;
}
