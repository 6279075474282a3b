import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { useApi } from './support/api';
import { at, badFields, finance, outcome, urbanism } from './support/town';

const api = useApi();

async function preview(slot, every, until) {
  const { creator } = await api.council();
  return creator.send('POST', '/series/preview', {
    ...creator.draft({ commissions: ['Finance'], ...slot }),
    every,
    until,
  });
}

test.each([
  [
    'weekly keeps its wall time when the clocks change',
    at('10-26', '18:30', '20:00'),
    'week',
    '2027-11-02',
    ['10-26T16:30', '11-02T17:30'],
  ],
  [
    'every two weeks stops before the last day',
    at('03-16', '18:30', '20:00'),
    'twoWeeks',
    '2027-04-12',
    ['03-16T17:30', '03-30T16:30'],
  ],
  [
    'the second Tuesday',
    at('03-09'),
    'nthWeekday',
    '2027-06-30',
    ['03-09T17:00', '04-13T16:00', '05-11T16:00', '06-08T16:00'],
  ],
  [
    'the fourth Thursday, on the 28th',
    at('01-28'),
    'nthWeekday',
    '2027-04-30',
    ['01-28T17:00', '02-25T17:00', '03-25T17:00', '04-22T16:00'],
  ],
  [
    'the last Tuesday, from a fifth',
    at('03-30'),
    'lastWeekday',
    '2027-06-29',
    ['03-30T16:00', '04-27T16:00', '05-25T16:00', '06-29T16:00'],
  ],
  [
    'a skipped wall time moves forward',
    at('03-21', '02:30', '04:00'),
    'week',
    '2027-04-04',
    ['03-21T01:30', '03-28T01:30', '04-04T00:30'],
  ],
  [
    'a repeated wall time takes the first',
    at('10-24', '02:30', '04:00'),
    'week',
    '2027-11-07',
    ['10-24T00:30', '10-31T00:30', '11-07T01:30'],
  ],
  [
    "the last day is the meeting's own, not UTC's",
    at('03-02', '00:30', '02:00'),
    'week',
    '2027-03-08',
    ['03-01T23:30'],
  ],
])('%s', async (_, slot, every, until, starts) => {
  const { occurrences } = (await preview(slot, every, until)).body;

  expect(occurrences.map(({ start }) => start)).toEqual(
    starts.map((start) => `2027-${start}:00.000Z`)
  );
  for (const { start, end } of occurrences)
    expect(Date.parse(end) - Date.parse(start)).toBe(90 * 60_000);
});

test('a rhythm that does not fit its first date is refused', async () => {
  expect(await badFields(preview(at('03-30'), 'nthWeekday', '2027-12-31'))).toEqual(['every']);
  expect(await badFields(preview(at('03-23'), 'lastWeekday', '2027-12-31'))).toEqual(['every']);
  expect(await badFields(preview(at('03-23'), 'week', '2027-03-22'))).toEqual(['until']);
});

test('a series has at most 120 dates', async () => {
  expect((await preview(at('03-02'), 'week', '2029-06-18')).body.occurrences).toHaveLength(120);
  expect((await preview(at('03-02'), 'week', '2029-06-19')).error).toMatchObject({
    code: 'limit_reached',
    limit: 'seriesDates',
  });
});

test('all dates are saved or none, each with its own conflicts, and only once', async () => {
  const { creator } = await api.council();
  await creator.schedule(urbanism('03-09'));
  const occurrences = ['03-02', '03-09', '03-16'].map((day) => ({ id: randomUUID(), ...at(day) }));
  const series = { ...creator.draft(finance('03-02')), occurrences };

  const { error } = await creator.send('POST', '/series', series);
  expect(error).toMatchObject({ code: 'conflicts_changed', occurrences });
  expect(error.occurrences.map(({ conflicts }) => conflicts.length)).toEqual([0, 1, 0]);
  expect((await creator.snapshot()).meetings).toHaveLength(1);

  occurrences[1].acknowledged = error.occurrences[1].fingerprint;
  const saved = await creator.send('POST', '/series', series);
  expect(saved.status).toBe(201);
  expect(saved.body.meetings).toMatchObject(
    occurrences.map(({ id }) => ({ id, seriesId: series.id }))
  );
  expect(await creator.send('POST', '/series', series)).toMatchObject({
    status: 200,
    body: saved.body,
  });
});

test("dates cannot overlap each other, or take another meeting's id", async () => {
  const { creator } = await api.council();
  const other = await creator.schedule(urbanism('04-01'));
  const save = (second) =>
    creator.send('POST', '/series', {
      ...creator.draft(finance('03-02')),
      occurrences: [
        { id: randomUUID(), ...second },
        { id: randomUUID(), ...at('03-02') },
      ],
    });

  expect(await badFields(save(at('03-02', '19:00', '20:00')))).toEqual(['occurrences']);
  expect(await badFields(save({ ...at('03-09'), id: other.id }))).toEqual(['occurrences']);
  expect(await outcome(save(at('03-02', '19:30', '20:00')))).toBe(201);
});
