import {
  byId,
  type Meeting,
  type MovedOccurrence,
  type NewSeries,
  type Occurrence,
  overlappingPairs,
  type SeriesCancel,
  type SeriesEdit,
  type SeriesMove,
  type SeriesPlan,
  toMillis,
  toSlot,
  toSpan,
} from '@quorate/core';

import { type Change, type Creation, type ProjectView, repeated } from '../../changes';
import { found, invalid } from '../../errors';
import type { Repositories } from '../../store/store';
import {
  type Draft,
  draftEdit,
  draftNew,
  requireCurrent,
  requireScheduled,
} from '../meetings/drafts';
import { cancelAll, saveDrafts } from '../meetings/saving';
import { createConflictChecker, loadSchedule } from '../meetings/schedule';
import { requireCommissions } from '../roster/cache';
import { expandSeries, moveAlike } from './dates';

interface Series {
  meetings: Meeting[];
}

/** A date of a series, and the scheduled ones after it. */
async function thisAndFollowing(
  data: Repositories,
  seriesId: string,
  meetingId: string
): Promise<[Meeting, ...Meeting[]]> {
  const dates = await data.meetings.listInSeries(seriesId);
  const position = dates.findIndex(({ id }) => id === meetingId);
  const following = dates.slice(position + 1).filter(({ status }) => status === 'scheduled');
  return [found(dates[position]), ...following];
}

export async function previewSeries(
  { data, roster }: ProjectView,
  { commissionIds, ...plan }: SeriesPlan
): Promise<Occurrence[]> {
  requireCommissions(roster, commissionIds);
  const slots = expandSeries(plan);
  const checkCandidate = createConflictChecker(await loadSchedule(data, roster.seating, slots));
  return slots.map((slot) => ({ ...slot, ...checkCandidate({ ...slot, commissionIds }) }));
}

export async function previewMove(
  { data, roster }: ProjectView,
  seriesId: string,
  { meetingId, commissionIds, ...target }: SeriesMove
): Promise<MovedOccurrence[]> {
  const [edited, ...following] = await thisAndFollowing(data, seriesId, meetingId);
  requireCommissions(roster, commissionIds ?? [], requireScheduled(edited).commissionIds);
  const move = moveAlike(edited, target);
  const moved = [
    { ...edited, ...toSlot(toSpan(target)) },
    ...following.map((date) => ({ ...date, ...move(date) })),
  ];
  const replaces = moved.map(({ id }) => id);
  const checkCandidate = createConflictChecker(await loadSchedule(data, roster.seating, moved));
  return moved.map(({ id, version, start, end, commissionIds: storedIds }) => {
    const candidate = { start, end, commissionIds: commissionIds ?? storedIds, replaces };
    return { id, version, start, end, ...checkCandidate(candidate) };
  });
}

async function saveDates(change: Change, drafts: Draft[]): Promise<Series> {
  const meetings = drafts
    .map(({ meeting }) => meeting)
    .sort((a, b) => toMillis(a.start) - toMillis(b.start));
  if (overlappingPairs(meetings.map(toSpan)).length > 0)
    throw invalid('occurrences', 'The dates of a series cannot overlap each other.');
  await saveDrafts(change, drafts, (occurrences) => ({ occurrences }));
  return { meetings };
}

export async function createSeries(
  change: Change,
  { id: seriesId, occurrences, ...details }: NewSeries
): Promise<Creation<Series>> {
  const stored = await change.data.meetings.listInSeries(seriesId);
  if (stored.length > 0) return repeated(change, { meetings: stored });
  const taken = await change.data.meetings.listByIds(occurrences.map(({ id }) => id));
  if (taken.length > 0) throw invalid('occurrences', 'A date has the id of another meeting.');
  const drafts = occurrences.map((date) => draftNew(change, { ...details, ...date }, seriesId));
  return { thing: await saveDates(change, drafts), isNew: true };
}

export async function editSeries(
  change: Change,
  seriesId: string,
  { occurrences, ...details }: SeriesEdit
): Promise<Series> {
  const stored = byId(await change.data.meetings.listInSeries(seriesId));
  const drafts = occurrences.map((date) => {
    const own = found(stored.get(date.id));
    return draftEdit(change, own, { ...own, ...details, ...date });
  });
  return saveDates(change, drafts);
}

export async function cancelSeries(
  change: Change,
  seriesId: string,
  { meetingId, version }: SeriesCancel
): Promise<Series> {
  const dates = await thisAndFollowing(change.data, seriesId, meetingId);
  requireCurrent(dates[0], version);
  return { meetings: await cancelAll(change, dates) };
}
