import { randomUUID } from 'node:crypto';

import type {
  Absence,
  ConflictQuery,
  ConflictReport,
  Meeting,
  NewMeeting,
  NewPoll,
  Notice,
  Occurrence,
  Poll,
  SeriesPlan,
  Slot,
  Snapshot,
} from '@quorate/core';

import { type Answer, call, type Endpoint, send } from './http';

/** A meeting whose commissions are given by name. */
export type MeetingPlan = Slot & { commissions: string[] } & Partial<
    Omit<NewMeeting, 'commissionIds'>
  >;

export type PollPlan = Partial<Omit<NewPoll, 'options' | 'commissionIds'>> & {
  /** Labels make a text poll, and slots a date poll. */
  options: string[] | Slot[];
  /** By name. Without any, the poll asks everyone. */
  commissions?: string[];
};

/** One token's view of the API. */
export class Device {
  readonly token: string;
  readonly projectId: string;
  readonly endpoint: Endpoint;
  private readonly commissionId: (name: string) => string;

  constructor(endpoint: Endpoint, projectId: string, commissionId: (name: string) => string) {
    this.token = endpoint.token!;
    this.projectId = projectId;
    this.endpoint = endpoint;
    this.commissionId = commissionId;
  }

  /** The same token at another server's `url`, or with other `headers`. */
  via(endpoint: Partial<Endpoint>): Device {
    return new Device({ ...this.endpoint, ...endpoint }, this.projectId, this.commissionId);
  }

  send<T = unknown>(method: string, path: string, body?: unknown): Promise<Answer<T>> {
    return send<T>(this.endpoint, method, path, body);
  }

  call<T = unknown>(method: string, path: string, body?: unknown): Promise<T> {
    return call<T>(this.endpoint, method, path, body);
  }

  snapshot(): Promise<Snapshot> {
    return this.call('GET', `/projects/${this.projectId}/snapshot`);
  }

  async notifications(): Promise<Notice[]> {
    return (await this.call<{ notifications: Notice[] }>('GET', '/notifications')).notifications;
  }

  /** The body of `POST /meetings`. The title defaults to the commissions' names. */
  draft({ commissions, ...given }: MeetingPlan): NewMeeting {
    const commissionIds = commissions.map(this.commissionId);
    const title = commissions.join(' and ').slice(0, 80);
    return { id: randomUUID(), title, timezone: 'Europe/Paris', commissionIds, ...given };
  }

  check(plan: MeetingPlan & Pick<ConflictQuery, 'meetingId'>): Promise<ConflictReport> {
    return this.call('POST', '/meetings/conflicts', this.draft(plan));
  }

  private async confirm(method: string, path: string, body: object): Promise<Meeting> {
    const { error, body: saved } = await this.send<Meeting>(method, path, body);
    return error ? this.call(method, path, { ...body, acknowledged: error.fingerprint }) : saved;
  }

  /** Saves a meeting, confirming whatever conflicts it has. So do `edit` and `scheduleSeries`. */
  schedule(plan: MeetingPlan): Promise<Meeting> {
    return this.confirm('POST', '/meetings', this.draft(plan));
  }

  edit(meeting: Meeting, { commissions, ...changes }: Partial<MeetingPlan>): Promise<Meeting> {
    const commissionIds = commissions?.map(this.commissionId) ?? meeting.commissionIds;
    return this.confirm('PUT', `/meetings/${meeting.id}`, {
      ...meeting,
      ...changes,
      commissionIds,
    });
  }

  cancel({ id, version }: Meeting): Promise<Meeting> {
    return this.call('POST', `/meetings/${id}/cancel`, { version });
  }

  async scheduleSeries(
    plan: MeetingPlan & Pick<SeriesPlan, 'every' | 'until'>
  ): Promise<Meeting[]> {
    const series = this.draft(plan);
    const preview = await this.call<{ occurrences: Occurrence[] }>(
      'POST',
      '/series/preview',
      series
    );
    const occurrences = preview.occurrences.map(({ start, end, fingerprint }) => ({
      id: randomUUID(),
      start,
      end,
      acknowledged: fingerprint,
    }));
    const body = { ...series, occurrences };
    return (await this.call<{ meetings: Meeting[] }>('POST', '/series', body)).meetings;
  }

  addAbsence(slot: Slot): Promise<Absence> {
    return this.call('POST', '/absences', { id: randomUUID(), ...slot });
  }

  /** The body of `POST /polls`. */
  draftPoll({ options, commissions = [], ...given }: PollPlan): NewPoll {
    return {
      id: randomUUID(),
      question: 'Which one?',
      kind: typeof options[0] === 'string' ? 'text' : 'date',
      multiChoice: false,
      targetAll: commissions.length === 0,
      commissionIds: commissions.map(this.commissionId),
      options: options.map((option) =>
        typeof option === 'string'
          ? { id: randomUUID(), label: option }
          : { id: randomUUID(), slotStart: option.start, slotEnd: option.end }
      ),
      ...given,
    };
  }

  openPoll(plan: PollPlan): Promise<Poll> {
    return this.call('POST', '/polls', this.draftPoll(plan));
  }

  /** Chooses options by their positions. */
  vote(poll: Poll, ...positions: number[]): Promise<Poll> {
    const optionIds = positions.map((position) => poll.options[position]!.id);
    return this.call('POST', `/polls/${poll.id}/votes`, { optionIds });
  }
}
