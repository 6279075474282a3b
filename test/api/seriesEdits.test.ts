import { expect, test } from 'vitest';

import { useApi } from './support/api';
import { at, culture, finance, outcome, urbanism } from './support/town';

const api = useApi();

/** Five Tuesdays from 16 March, across the clock change: the fourth is moved, the fifth cancelled. */
async function season() {
  const { creator } = await api.council();
  const dates = await creator.scheduleSeries({
    ...finance('03-16'),
    every: 'week',
    until: '2027-04-13',
  });
  dates[3] = await creator.edit(dates[3], at('04-07', '20:00', '21:00'));
  dates[4] = await creator.cancel(dates[4]);
  const [, second] = dates;
  const path = `/series/${second.seriesId}`;
  const move = async (slot) =>
    (await creator.call('POST', `${path}/preview`, { ...second, meetingId: second.id, ...slot }))
      .occurrences;
  const save = (occurrences) =>
    creator.send('PUT', path, { ...second, title: 'Budget', occurrences });
  return { creator, dates, path, move, save };
}

test.each([
  ['nothing', at('03-23'), [at('03-30'), at('04-07', '20:00', '21:00')]],
  ['the day', at('03-25'), [at('04-01'), at('04-09', '20:00', '21:00')]],
  [
    'the day, back over the clock change',
    at('03-19'),
    [at('03-26'), at('04-03', '20:00', '21:00')],
  ],
  [
    'the time',
    at('03-23', '09:00', '10:30'),
    [at('03-30', '09:00', '10:30'), at('04-07', '09:00', '10:00')],
  ],
  [
    'the length',
    at('03-23', '18:00', '20:00'),
    [at('03-30', '18:00', '20:00'), at('04-07', '20:00', '22:00')],
  ],
])('when an edit changes %s, the following dates keep the rest', async (_, slot, following) => {
  const { move, dates } = await season();
  const moved = await move(slot);

  expect(moved).toMatchObject([slot, ...following]);
  expect(moved).toMatchObject(dates.slice(1, 4).map(({ id, version }) => ({ id, version })));
});

test('dates that move together do not clash with their old selves', async () => {
  const { creator, move, save, dates } = await season();
  const { body } = await save(await move(at('03-30')));

  expect(body.meetings).toMatchObject([at('03-30'), at('04-06'), at('04-14', '20:00', '21:00')]);
  const { meetings } = await creator.snapshot();
  expect(meetings.filter(({ title }) => title === 'Budget')).toEqual(body.meetings);
  expect(meetings.filter(({ title }) => title !== 'Budget')).toEqual([dates[0], dates[4]]);
});

test('one unseen conflict, stale date or stranger refuses the whole edit', async () => {
  const { creator, move, save, dates } = await season();
  const moved = await move(at('03-24'));
  const rival = await creator.schedule(urbanism('03-31'));

  const { error } = await save(moved);
  expect(error.occurrences.map(({ id, conflicts }) => [id, conflicts.length])).toEqual([
    [dates[1].id, 0],
    [dates[2].id, 1],
    [dates[3].id, 0],
  ]);
  expect(await outcome(save([moved[0], rival]))).toBe('not_found');
  expect(await outcome(save([moved[0], dates[4]]))).toBe('meeting_cancelled');
  const edited = await creator.edit(dates[3], { notes: 'New' });
  expect((await save(moved)).error).toMatchObject({ code: 'stale_version', meeting: edited });

  expect(await creator.call('GET', `/meetings/${dates[1].id}`)).toEqual(dates[1]);
});

test('cancelling this and following leaves the earlier dates', async () => {
  const { creator, path, dates } = await season();
  const cancel = (version: number) =>
    creator.send('POST', `${path}/cancel`, { meetingId: dates[2].id, version });

  expect(await outcome(cancel(2))).toBe('stale_version');
  expect((await cancel(1)).body.meetings.map(({ id }) => id)).toEqual([dates[2].id, dates[3].id]);
  expect(
    (await creator.snapshot()).meetings.map(({ status, version }) => `${status} ${version}`)
  ).toEqual(['scheduled 1', 'scheduled 1', 'cancelled 2', 'cancelled 3', 'cancelled 2']);
});

test('a detail that the edit leaves out stays as each date has it, and null clears it', async () => {
  const { creator, path, dates } = await season();
  const own = { title: 'Hearing', notes: 'Bring the file', location: 'Library' };
  const special = await creator.edit(dates[2], { ...own, commissions: ['Culture'] });
  await creator.schedule(culture('03-30', '09:00', '10:00'));

  const move = { meetingId: dates[1].id, ...at('03-23', '09:00', '10:30') };
  const preview = await creator.call('POST', `${path}/preview`, move);
  expect(preview.occurrences[1].conflicts).toMatchObject([{ firstName: 'Zoé' }]);

  const occurrences = preview.occurrences.map((date) => ({
    ...date,
    acknowledged: date.fingerprint,
  }));
  const { meetings } = await creator.call('PUT', path, { occurrences, location: null });
  expect(meetings[0]).toMatchObject({ title: 'Finance', notes: null });
  expect(meetings[1]).toMatchObject({
    ...own,
    commissionIds: special.commissionIds,
    location: null,
  });
});
