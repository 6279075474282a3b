import type * as Core from '@quorate/core';

import type { ApiError } from './ApiError';

export interface Credentials {
  projectId: string;
  memberId: string | null;
  deviceToken: string;
}

export interface TaggedSnapshot extends Core.Snapshot {
  etag: string | null;
}

export type StreamEvent = 'revision' | 'notification';

/** The calls of one device in one project. Each rejects with an `ApiError`. */
export interface ProjectApi {
  /** Gives `known` back when the server has nothing else. */
  snapshot(known?: TaggedSnapshot): Promise<TaggedSnapshot>;
  /** Resolves when the stream ends, for whatever reason. */
  listen(onEvent: (event: StreamEvent) => void, signal: AbortSignal): Promise<void>;
  regenerateCode(): Promise<{ code: string }>;
  deleteProject(): Promise<void>;

  roster(): Promise<Core.Roster>;
  importRoster(roster: Core.RosterImport): Promise<Core.ImportOutcome>;
  addMember(member: Core.NewMember): Promise<Core.Member>;
  renameMember(id: string, member: Core.MemberInput): Promise<Core.Member>;
  deleteMember(id: string): Promise<void>;
  claimName(id: string, claim: Core.ClaimRequest): Promise<{ memberId: string }>;
  /** Lets go of the name and keeps the token. */
  releaseName(id: string): Promise<void>;
  leave(memberId: string): Promise<void>;
  addCommission(commission: Core.NewCommission): Promise<Core.Commission>;
  editCommission(id: string, commission: Core.CommissionInput): Promise<Core.Commission>;
  deleteCommission(id: string): Promise<void>;
  changeSeats(changes: Core.SeatChanges): Promise<void>;

  meeting(id: string): Promise<Core.Meeting>;
  meetingsBetween(range: Core.RangeQuery): Promise<Core.MeetingRange>;
  checkConflicts(query: Core.ConflictQuery): Promise<Core.ConflictReport>;
  addMeeting(meeting: Core.NewMeeting): Promise<Core.Meeting>;
  editMeeting(id: string, meeting: Core.MeetingEdit): Promise<Core.Meeting>;
  cancelMeeting(id: string, version: number): Promise<Core.Meeting>;
  deleteMeeting(id: string): Promise<void>;

  previewSeries(plan: Core.SeriesPlan): Promise<{ occurrences: Core.Occurrence[] }>;
  addSeries(series: Core.NewSeries): Promise<{ meetings: Core.Meeting[] }>;
  previewSeriesMove(
    id: string,
    move: Core.SeriesMove
  ): Promise<{ occurrences: Core.MovedOccurrence[] }>;
  editSeries(id: string, series: Core.SeriesEdit): Promise<{ meetings: Core.Meeting[] }>;
  cancelSeries(id: string, from: Core.SeriesCancel): Promise<{ meetings: Core.Meeting[] }>;

  addAbsence(absence: Core.NewAbsence): Promise<Core.Absence>;
  editAbsence(id: string, slot: Core.Slot): Promise<Core.Absence>;
  deleteAbsence(id: string): Promise<void>;

  addPoll(poll: Core.NewPoll): Promise<Core.Poll>;
  editPoll(id: string, poll: Core.PollInput): Promise<Core.Poll>;
  deletePoll(id: string): Promise<void>;
  vote(pollId: string, optionIds: string[]): Promise<Core.Poll>;
  closePoll(id: string): Promise<Core.Poll>;

  notifications(): Promise<{ notifications: Core.Notice[] }>;
  device(): Promise<Core.DeviceState>;
  setDevice(settings: Core.DeviceSettings): Promise<void>;
  createFeed(): Promise<{ url: string }>;
  revokeFeed(): Promise<void>;
}

export interface CallOutcome {
  /** The method and the route's pattern, such as `PUT /meetings/:id`. */
  route: string;
  credentials: Credentials | null;
  error: ApiError | null;
}

export interface Api {
  health(): Promise<void>;
  createProject(project: Core.NewProject): Promise<Core.CreatedProject>;
  joinProject(request: Core.JoinRequest): Promise<Core.JoinedProject>;
  project(credentials: Credentials): ProjectApi;
  /** Hears how every call ends, before its caller does. Returns the function that stops it. */
  observe(listener: (outcome: CallOutcome) => void): () => void;
}
