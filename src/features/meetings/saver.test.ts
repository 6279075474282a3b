import { randomUUID } from 'node:crypto';

import { type Meeting, NO_CONFLICTS } from '@quorate/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { ApiError } from '@/services/api/ApiError';
import { createHttpApi } from '@/services/api/httpApi';

import { seedCouncil } from '../../../test/server/client';
import { type RunningServer, startMemoryServer } from '../../../test/server/memory/server';
import { createSaver } from './saver';
import type { Submission } from './types';

let server: RunningServer;
beforeAll(async () => {
  server = await startMemoryServer();
});
afterAll(() => server.stop());

const slotOn = (day: number) => ({
  start: `2055-01-${day}T17:00:00.000Z`,
  end: `2055-01-${day}T18:00:00.000Z`,
});

async function openForm() {
  const council = await seedCouncil(server.url, { commissions: { Finance: ['Lea'] } });
  const { projectId, creator } = council;
  const api = createHttpApi(server.url).project({
    projectId,
    memberId: council.memberId('Lea'),
    deviceToken: creator.token,
  });
  const losingAnswers = { ...api };
  for (const name of ['addMeeting', 'editMeeting', 'addSeries', 'editSeries'])
    losingAnswers[name] = (...args) =>
      api[name](...args).then(() => Promise.reject(new ApiError('unreachable')));

  const saver = createSaver();
  const ids = Array.from({ length: 32 }, () => randomUUID());
  const clear = { conflicts: [], fingerprint: NO_CONFLICTS };
  const details = {
    commissionIds: [council.commissionId('Finance')],
    timezone: 'Europe/Paris',
    location: null,
    notes: null,
  };
  return {
    other: creator,
    save: (wanted: Submission) => saver(api, wanted),
    saveUnanswered: (wanted: Submission) =>
      expect(saver(losingAnswers, wanted)).rejects.toThrow('unreachable'),
    creation: (title: string, days = [12]) => ({
      seriesId: days.length > 1 ? ids[0] : null,
      details: { ...details, title },
      dates: days.map((day) => ({ id: ids[day], ...slotOn(day), ...clear })),
      before: [],
    }),
    edit: (title: string, before: Meeting[]) => ({
      seriesId: before[0].seriesId,
      details: { ...details, title },
      dates: before.map(({ id, start, end }) => ({ id, start, end, ...clear })),
      before,
    }),
    stored: async () =>
      (await creator.snapshot()).meetings.map(
        ({ title, start, version }) => `${title} ${start.slice(8, 10)} v${version}`
      ),
  };
}

test.each([
  ['the same meeting', [12], 'Budget', [12], ['Budget 12 v1']],
  ['another title', [12], 'Vote', [12], ['Vote 12 v2']],
  ['a series with another title', [12, 19], 'Vote', [12, 19], ['Vote 12 v2', 'Vote 19 v2']],
  ['a series in place of a meeting', [12], 'Budget', [12, 19], ['Budget 12 v1', 'Budget 19 v1']],
  ['a meeting in place of a series', [12, 19], 'Budget', [12], ['Budget 12 v1']],
  ['other dates', [12, 19], 'Budget', [19, 26], ['Budget 19 v1', 'Budget 26 v1']],
])(
  'after a create with no answer, saving %s stores just that',
  async (_, days, title, daysThen, stored) => {
    const form = await openForm();
    await form.saveUnanswered(form.creation('Budget', days));
    await form.save(form.creation(title, daysThen));
    expect(await form.stored()).toEqual(stored);
  }
);

test("a retried create does not overwrite someone else's edit", async () => {
  const form = await openForm();
  await form.saveUnanswered(form.creation('Budget'));
  await form.other.edit((await form.other.snapshot()).meetings[0], { title: 'Theirs' });
  await expect(form.save(form.creation('Vote'))).rejects.toThrow('stale_version');
  expect(await form.stored()).toEqual(['Theirs 12 v2']);
});

test('an edit of a series goes on from its own tries, however many had no answer', async () => {
  const form = await openForm();
  const dates = await form.other.scheduleSeries({
    commissions: ['Finance'],
    ...slotOn(12),
    every: 'week',
    until: '2055-01-19',
  });
  await form.saveUnanswered(form.edit('First', dates));
  await form.saveUnanswered(form.edit('Second', dates));
  await form.save(form.edit('Finance', dates));
  expect(await form.stored()).toEqual(['Finance 12 v4', 'Finance 19 v4']);
});

test("a retried edit is stale once someone else's has followed it", async () => {
  const form = await openForm();
  const meeting = await form.other.schedule({ commissions: ['Finance'], ...slotOn(12) });
  await form.saveUnanswered(form.edit('Mine', [meeting]));
  await form.other.edit({ ...meeting, version: 2 }, { title: 'Theirs' });
  await expect(form.save(form.edit('Mine', [meeting]))).rejects.toThrow('stale_version');
  expect(await form.stored()).toEqual(['Theirs 12 v3']);
});
