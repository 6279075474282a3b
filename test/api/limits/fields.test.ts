import { randomUUID } from 'node:crypto';

import { DAY, HOUR, MINUTE, toInstant } from '@quorate/core';
import { beforeEach, expect, test } from 'vitest';

import { type Device, newDevice, seedCouncil } from '../../server/client';
import { getFutureSlot, planFinanceMeeting } from '../support/futureSlots';
import { useMemoryCappedProcess } from '../support/processes';
import { badFields, outcome, times, TOWN } from '../support/town';

const server = useMemoryCappedProcess();
let creator: Device;
beforeEach(async () => {
  ({ creator } = await seedCouncil(server, TOWN));
});

/** Each character takes two UTF-16 code units, and must count as one. */
function buildText(length: number): string {
  return '𠮷'.repeat(length);
}

function buildSlot(durationMs: number) {
  const { start } = getFutureSlot(0);
  return { start, end: toInstant(Date.parse(start) + durationMs) };
}

function postProject(fields: object) {
  return creator.send('POST', '/projects', {
    name: 'Club',
    firstName: 'Lea',
    ...newDevice(),
    ...fields,
  });
}

function postCommission(name: string) {
  return creator.send('POST', '/commissions', { id: randomUUID(), name, colour: 'teal' });
}

function postMeeting(fields: object) {
  return creator.send('POST', '/meetings', creator.draft({ ...planFinanceMeeting(), ...fields }));
}

function postPoll(fields: object) {
  return creator.send('POST', '/polls', creator.draftPoll({ options: ['Yes', 'No'], ...fields }));
}

function postAbsence(dayCount: number) {
  return creator.send('POST', '/absences', { id: randomUUID(), ...buildSlot(dayCount * DAY) });
}

function getRange(dayCount: number) {
  const { start, end } = buildSlot(dayCount * DAY);
  return creator.send('GET', `/projects/${creator.projectId}/meetings?from=${start}&to=${end}`);
}

test.each([
  ['project name length', 60, 61, (length) => postProject({ name: buildText(length) })],
  ['project name length', 2, 1, (length) => postProject({ name: buildText(length) })],
  ['first name length', 30, 31, (length) => postProject({ firstName: buildText(length) })],
  ['commission name length', 40, 41, (length) => postCommission(buildText(length))],
  ['title length', 80, 81, (length) => postMeeting({ title: buildText(length) })],
  ['location length', 120, 121, (length) => postMeeting({ location: buildText(length) })],
  ['notes length', 1000, 1001, (length) => postMeeting({ notes: buildText(length) })],
  ['question length', 140, 141, (length) => postPoll({ question: buildText(length) })],
  ['option length', 80, 81, (length) => postPoll({ options: ['No', buildText(length)] })],
  ['option count', 10, 11, (count) => postPoll({ options: times(count, getFutureSlot) })],
  ['option count', 2, 1, (count) => postPoll({ options: times(count, getFutureSlot) })],
  ['meeting minutes', 5, 4, (minutes) => postMeeting(buildSlot(minutes * MINUTE))],
  ['meeting hours', 24, 24.01, (hours) => postMeeting(buildSlot(hours * HOUR))],
  [
    'year',
    2000,
    1999,
    (year) => postMeeting({ start: `${year}-01-01T00:00Z`, end: `${year}-01-01T01:00Z` }),
  ],
  [
    'year',
    2100,
    2101,
    (year) => postMeeting({ start: `${year}-12-31T23:00Z`, end: `${year}-12-31T23:59Z` }),
  ],
  ['absence days', 366, 367, postAbsence],
  ['range days', 400, 401, getRange],
])(
  '%s: %d is accepted, and the error for %d names it',
  async (_name, limit, pastLimit, sendValue) => {
    const { error } = await sendValue(pastLimit);

    expect(Object.values(error.fields)[0]).toContain(String(limit));
    expect((await sendValue(limit)).error).toBeUndefined();
  }
);

test('body size: 256 KB is accepted, and the error for one more byte names it', async () => {
  const body = JSON.stringify({ id: randomUUID(), firstName: 'Hugo' });

  expect((await creator.send('POST', '/members', body.padEnd(256 * 1024 + 1))).error).toEqual({
    code: 'too_large',
    message: expect.stringContaining('256 KB'),
  });
  expect(await outcome(creator.send('POST', '/members', body.padEnd(256 * 1024)))).toBe(201);
});

const OVERSIZED_ARRAY = times(80_000, () => -1);

test.each([
  ['add', () => creator.send('PATCH', '/memberships', { add: OVERSIZED_ARRAY })],
  [
    'options',
    () =>
      creator.send('POST', '/polls', {
        ...creator.draftPoll({ options: [] }),
        options: OVERSIZED_ARRAY,
      }),
  ],
  [
    'members[0].commissions',
    () =>
      creator.send('POST', '/roster/import', {
        commissions: [],
        members: [{ id: randomUUID(), firstName: 'Hugo', commissions: OVERSIZED_ARRAY }],
      }),
  ],
])('an oversized %s array is rejected without validating its items', async (field, sendArray) => {
  expect(await badFields(sendArray())).toEqual([field]);
});

const MANY_COMBINING_MARKS = `a${'\u0301'.repeat(60_000)}${'\u0316'.repeat(60_000)}`;

test.each([
  ['a project name', () => postProject({ name: MANY_COMBINING_MARKS })],
  ['notes', () => postMeeting({ notes: MANY_COMBINING_MARKS })],
  ['a poll option', () => postPoll({ options: [MANY_COMBINING_MARKS, 'No'] })],
])('120,000 combining marks in %s are rejected before normalisation', async (_name, sendText) => {
  const { error } = await sendText();

  expect(Object.values(error.fields)).toEqual(['This contains a character that cannot be saved.']);
});
