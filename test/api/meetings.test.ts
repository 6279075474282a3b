import { MINUTE, toInstant } from '@quorate/core';
import { expect, test } from 'vitest';

import { useApi } from './support/api';
import { at, finance, heard, outcome, tally, times, TODAY } from './support/town';

const api = useApi();

test('a meeting is stored tidied and in UTC, without the keys that are not its to give', async () => {
  const { creator, commissionId, memberId } = await api.council();
  const draft = creator.draft({
    commissions: ['Urbanism', 'Finance'],
    title: '  <b>{{name}}   $t(x) & "co" \\ ',
    start: '2027-03-02T18:00+01:00',
    end: '2027-03-02T14:30:00-04:00',
    location: '  ',
    notes: ' One\r\nTwo\t🙂 ',
  });
  const saved = await creator.call('POST', '/meetings', {
    ...draft,
    status: 'cancelled',
    version: 7,
    extra: 1,
  });

  expect(saved).toEqual({
    id: draft.id,
    title: '<b>{{name}} $t(x) & "co" \\',
    commissionIds: ['Urbanism', 'Finance'].map(commissionId),
    start: '2027-03-02T17:00:00.000Z',
    end: '2027-03-02T18:30:00.000Z',
    timezone: 'Europe/Paris',
    location: null,
    notes: 'One\nTwo\t🙂',
    status: 'scheduled',
    seriesId: null,
    createdByMemberId: memberId('Lea'),
    updatedAt: toInstant(TODAY),
    version: 1,
  });
  expect(await creator.call('GET', `/meetings/${draft.id}`)).toEqual(saved);
});

test.each([
  [at('03-02', '21:00', '00:30'), { end: 'The end must be after the start.' }],
  [at('03-02', '18:00', '18:04'), { end: 'It must last at least 5 minutes.' }],
  [at('03-02', '18:00', '18:01', '03-03'), { end: 'It can last at most 24 hours.' }],
  [{ start: '2027-02-30T18:00:00Z' }, { start: expect.stringContaining('real date') }],
  [{ start: '2027-03-02T18:00:00' }, { start: expect.stringContaining('offset') }],
  [{ start: '1999-12-31T18:00:00Z' }, { start: 'Dates must be in the years 2000–2100.' }],
  [{ timezone: 'Mars/Olympus' }, { timezone: expect.stringContaining('IANA') }],
  [{ title: 'a'.repeat(81) }, { title: 'Use at most 80 characters.' }],
  [{ notes: 'a\u0000' }, { notes: 'This contains a character that cannot be saved.' }],
  [{ commissionIds: [] }, { commissionIds: 'Choose at least 1.' }],
  [{ commissionIds: ['x'] }, { 'commissionIds[0]': 'This must be a UUID.' }],
])('%j is refused with its reason', async (mistake, fields) => {
  const { creator } = await api.council();
  const { error } = await creator.send('POST', '/meetings', {
    ...creator.draft(finance('03-02')),
    ...mistake,
  });
  expect(error).toEqual({ code: 'invalid', message: expect.any(String), fields });
});

test('confirming twice gives one meeting and one notification', async () => {
  const { creator, join } = await api.council();
  const marc = await join('Marc');
  const draft = creator.draft(finance('03-02'));

  expect(await tally(times(2, () => creator.send('POST', '/meetings', draft)))).toEqual({
    200: 1,
    201: 1,
  });
  const before = await creator.snapshot();
  const again = await creator.call('POST', '/meetings', { ...draft, title: 'Changed since' });
  await api.pass(2 * MINUTE);

  expect(before.meetings).toEqual([again]);
  expect(await creator.snapshot()).toEqual(before);
  expect(await heard(marc)).toEqual([['meeting_new', draft.id]]);
});

test('the second of two edits is refused, with the meeting as stored', async () => {
  const { creator, join } = await api.council();
  const marc = await join('Marc');
  const meeting = await creator.schedule({ ...finance('03-02'), notes: 'Bring the file' });
  const his = await marc.edit(meeting, {
    title: 'Budget',
    commissions: ['Culture', 'Urbanism'],
    notes: undefined,
  });
  const stale = {
    code: 'stale_version',
    message: 'This meeting was changed by someone else.',
    meeting: his,
  };

  expect(his).toMatchObject({
    version: 2,
    notes: null,
    createdByMemberId: meeting.createdByMemberId,
  });
  expect((await creator.send('PUT', `/meetings/${meeting.id}`, meeting)).error).toEqual(stale);
  expect((await creator.send('POST', `/meetings/${meeting.id}/cancel`, meeting)).error).toEqual(
    stale
  );
});

test('any member cancels a meeting, and it can then not be changed', async () => {
  const { creator, join } = await api.council();
  const marc = await join('Marc');
  const cancelled = await marc.cancel(await creator.schedule(finance('03-02')));
  const path = `/meetings/${cancelled.id}`;

  expect(await creator.call('GET', path)).toMatchObject({ status: 'cancelled', version: 2 });
  expect(await outcome(creator.send('PUT', path, cancelled))).toBe('meeting_cancelled');
  expect(await outcome(creator.send('POST', `${path}/cancel`, cancelled))).toBe(
    'meeting_cancelled'
  );
});

test('only its creator deletes a meeting', async () => {
  const { creator, join } = await api.council();
  const marc = await join('Marc');
  const path = `/meetings/${(await marc.schedule(finance('03-02'))).id}`;

  expect(await outcome(creator.send('DELETE', path))).toBe('forbidden');
  expect(await outcome(marc.send('DELETE', path))).toBe(204);
  expect(await outcome(marc.send('GET', path))).toBe('not_found');
});
