import { randomUUID } from 'node:crypto';

import { type Slot, toInstant } from '@quorate/core';
import { expect } from 'vitest';

import type { Device } from '../../server/client';
import { type Model, overlap, pairsOf, type Planned } from './model';
import { TODAY } from './town';

export interface Turn {
  device: Device;
  model: Model;
  candidate: Slot & { commissionIds: string[] };
  pick<T>(items: T[]): T | undefined;
}

const FRESH = { status: 'scheduled', version: 1 } as const;

/** Saves first as if no conflict had been seen: the warning must be the model's conflicts. */
async function saveWarned({ device, model }: Turn, method: string, path: string, meeting: Planned) {
  const body = { ...meeting, title: 'Meeting', timezone: 'Europe/Paris' };
  const { error } = await device.send(method, path, body);
  expect(pairsOf(error?.conflicts ?? [])).toEqual(
    model.conflicts({ ...meeting, replaces: [meeting.id] })
  );
  if (error) await device.call(method, path, { ...body, acknowledged: error.fingerprint });
}

async function previewed(
  { device, model, candidate }: Turn,
  path: string,
  plan: object,
  replaces: string[] = []
) {
  const { occurrences } = await device.call('POST', path, { ...candidate, ...plan });
  return occurrences.map(({ conflicts, fingerprint, ...date }) => {
    expect(pairsOf(conflicts)).toEqual(model.conflicts({ ...candidate, ...date, replaces }));
    return { id: randomUUID(), ...candidate, ...date, acknowledged: fingerprint };
  });
}

const seriesDate = ({ model, pick }: Turn) =>
  pick(model.scheduled().filter(({ seriesId }) => seriesId));

/** Each makes one change through the API, and the same change in the model. */
export const MOVES: Record<string, (turn: Turn) => Promise<void>> = {
  async save(turn) {
    const meeting = { id: randomUUID(), ...turn.candidate, ...FRESH, seriesId: null };
    await saveWarned(turn, 'POST', '/meetings', meeting);
    turn.model.meetings.push(meeting);
  },
  async move(turn) {
    const meeting = turn.pick(turn.model.scheduled());
    if (!meeting) return;
    await saveWarned(turn, 'PUT', `/meetings/${meeting.id}`, { ...meeting, ...turn.candidate });
    turn.model.revise(meeting, turn.candidate);
  },
  async cancel({ device, model, pick }) {
    const meeting = pick(model.scheduled());
    if (!meeting) return;
    await device.call('POST', `/meetings/${meeting.id}/cancel`, meeting);
    model.revise(meeting, { status: 'cancelled' });
  },
  async deleteMeeting({ device, model, pick }) {
    const meeting = pick(model.meetings);
    if (!meeting) return;
    await device.call('DELETE', `/meetings/${meeting.id}`);
    model.meetings = model.meetings.filter((other) => other !== meeting);
  },
  async saveSeries(turn) {
    const series = {
      ...turn.candidate,
      id: randomUUID(),
      title: 'Series',
      timezone: 'Europe/Paris',
    };
    const occurrences = await previewed(turn, '/series/preview', {
      ...series,
      every: 'week',
      until: '2027-04-04',
    });
    await turn.device.call('POST', '/series', { ...series, occurrences });
    for (const date of occurrences)
      turn.model.meetings.push({ ...date, ...FRESH, seriesId: series.id });
  },
  async moveSeries(turn) {
    const first = seriesDate(turn);
    if (!first) return;
    const path = `/series/${first.seriesId}`;
    const dates = turn.model.thisAndFollowing(first);
    const occurrences = await previewed(
      turn,
      `${path}/preview`,
      { meetingId: first.id },
      dates.map(({ id }) => id)
    );
    const answer = await turn.device.send('PUT', path, { ...turn.candidate, occurrences });
    const collide = occurrences.some((a) => occurrences.some((b) => a !== b && overlap(a, b)));
    expect(answer.status).toBe(collide ? 400 : 200);
    if (collide) return;
    for (const date of dates)
      turn.model.revise(
        date,
        occurrences.find(({ id }) => id === date.id)
      );
  },
  async cancelSeries(turn) {
    const first = seriesDate(turn);
    if (!first) return;
    await turn.device.call('POST', `/series/${first.seriesId}/cancel`, {
      ...first,
      meetingId: first.id,
    });
    for (const date of turn.model.thisAndFollowing(first))
      turn.model.revise(date, { status: 'cancelled' });
  },
  async toggleSeat({ device, model, candidate, pick }) {
    const seat = { memberId: pick(model.members), commissionId: candidate.commissionIds[0] };
    const key = `${seat.memberId} ${seat.commissionId}`;
    const held = model.seats.delete(key);
    if (!held) model.seats.add(key);
    await device.call('PATCH', '/memberships', { [held ? 'remove' : 'add']: [seat] });
  },
  async deleteMember({ device, model, pick }) {
    const [, ...allButCreator] = model.members;
    const id = pick(allButCreator);
    if (!id) return;
    await device.call('DELETE', `/members/${id}`);
    model.members = model.members.filter((other) => other !== id);
  },
  async deleteCommission({ device, model, pick }) {
    const id = pick(model.commissions.slice(1));
    if (!id) return;
    await device.call('DELETE', `/commissions/${id}`);
    model.deleteCommission(id, toInstant(TODAY));
  },
};
