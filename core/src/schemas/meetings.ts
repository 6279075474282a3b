import type { InferType } from 'yup';

import { LIMITS } from '../limits';
import { RHYTHMS } from '../model';
import {
  choice,
  distinctIds,
  id,
  line,
  list,
  optionalLine,
  optionalLines,
  record,
  wholeNumber,
} from './fields';
import { calendarDate, endOf, instant, judgeMeetingSlot, timezone, upToDays } from './timeFields';

const commissionIds = list(id(), 1, LIMITS.commissions).test(distinctIds);
const slot = { start: instant(), end: endOf('start', judgeMeetingSlot) };
const confirmedSlot = { ...slot, acknowledged: optionalLine(64) };
const details = {
  title: line(LIMITS.title),
  commissionIds,
  timezone: timezone(),
  location: optionalLine(LIMITS.location),
  notes: optionalLines(LIMITS.notes),
};

export const conflictQuerySchema = record({
  commissionIds,
  ...slot,
  meetingId: id().notRequired(),
});
export type ConflictQuery = InferType<typeof conflictQuerySchema>;

export const meetingSchema = record({ ...details, ...confirmedSlot });
export type MeetingInput = InferType<typeof meetingSchema>;

export const newMeetingSchema = meetingSchema.shape({ id: id() });
export type NewMeeting = InferType<typeof newMeetingSchema>;

export const meetingEditSchema = meetingSchema.shape({ version: wholeNumber() });
export type MeetingEdit = InferType<typeof meetingEditSchema>;

export const cancelSchema = record({ version: wholeNumber() });

export const rangeSchema = record({
  from: instant(),
  to: endOf('from', upToDays(LIMITS.rangeDays)),
});
export type RangeQuery = InferType<typeof rangeSchema>;

export const seriesPlanSchema = record({
  commissionIds,
  ...slot,
  timezone: timezone(),
  every: choice(RHYTHMS),
  until: calendarDate(),
});
export type SeriesPlan = InferType<typeof seriesPlanSchema>;

const occurrence = record({ id: id(), ...confirmedSlot });

export const newSeriesSchema = record({
  id: id(),
  ...details,
  occurrences: list(occurrence, 1, LIMITS.seriesDates).test(distinctIds),
});
export type NewSeries = InferType<typeof newSeriesSchema>;

/** Where `meetingId` is to go; the dates that follow it in its series move alike. */
export const seriesMoveSchema = record({
  meetingId: id(),
  commissionIds: commissionIds.optional(),
  ...slot,
});
export type SeriesMove = InferType<typeof seriesMoveSchema>;

/** Whatever detail is left out, each date keeps its own. */
export const seriesEditSchema = record({
  ...details,
  title: details.title.optional(),
  commissionIds: commissionIds.optional(),
  timezone: details.timezone.optional(),
  occurrences: list(occurrence.shape({ version: wholeNumber() }), 1, LIMITS.seriesDates).test(
    distinctIds
  ),
});
export type SeriesEdit = InferType<typeof seriesEditSchema>;

export const seriesCancelSchema = cancelSchema.shape({ meetingId: id() });
export type SeriesCancel = InferType<typeof seriesCancelSchema>;
