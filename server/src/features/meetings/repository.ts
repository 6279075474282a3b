import type { Meeting, MeetingSummary, Span } from '@quorate/core';

type SummaryWithStatus = MeetingSummary & Pick<Meeting, 'status'>;

export interface SerialisedMeeting extends Span {
  id: string;
  /** The whole `Meeting`. */
  json: string;
}

/** Every list comes by start and then id, and holds cancelled meetings too. */
export interface MeetingRepository {
  get(id: string): Promise<Meeting | undefined>;
  listByIds(ids: readonly string[]): Promise<Meeting[]>;
  listInSeries(seriesId: string): Promise<Meeting[]>;
  /** The first `maxCount` meetings that overlap any of `spans`. */
  listOverlapping(spans: readonly Span[], maxCount: number): Promise<Meeting[]>;
  /** As `listOverlapping`, with only the fields that a conflict check reads. */
  listOverlappingSummaries(spans: readonly Span[], maxCount: number): Promise<SummaryWithStatus[]>;
  /** The meetings of any of `commissionIds` that end after `time`. */
  listEndingAfter(time: number, commissionIds: readonly string[]): Promise<Meeting[]>;
  listSerialisedEndingAfter(time: number): Promise<SerialisedMeeting[]>;
  countEndingAfter(time: number): Promise<number>;
  /** The latest start among the meetings that have ended by then. */
  latestStartEndedBy(time: number): Promise<string | null>;
  /** Adds or replaces. */
  save(meetings: readonly Meeting[]): Promise<void>;
  /** Takes a commission off the meetings that have another, as a new version of each. */
  dropFromJoint(commissionId: string, updatedAt: string): Promise<void>;
  remove(id: string): Promise<void>;
}
