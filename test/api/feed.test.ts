import ICAL from 'ical.js';
import { expect, test } from 'vitest';

import type { Device } from '../server/client';
import { useApi } from './support/api';
import { at, culture, finance, outcome, TOWN } from './support/town';

const api = useApi();

async function subscribe(device: Device): Promise<string> {
  const { url } = await device.call('POST', '/feed');
  expect(new URL(url).origin).toBe(api.server.url);
  return new URL(url).pathname;
}

async function read(path: string) {
  const { body, headers } = await api.send('GET', path);
  expect(headers['content-type']).toBe('text/calendar; charset=utf-8');
  for (const line of body.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
  return new ICAL.Component(ICAL.parse(body)).getAllSubcomponents('vevent').map((component) => {
    const {
      uid,
      sequence,
      summary: title,
      location,
      description: notes,
      startDate,
      endDate,
    } = new ICAL.Event(component);
    const [start, end] = [startDate, endDate].map((time) => time.toJSDate().toISOString());
    return {
      uid,
      sequence,
      title,
      location,
      notes,
      start,
      end,
      status: component.getFirstPropertyValue('status'),
    };
  });
}

test.each([
  {
    title: 'Voirie, eau; budget',
    location: 'Salle "A": 1, rue \\n',
    notes: 'First\nEND:VEVENT\nBEGIN:VEVENT\n\tLast',
  },
  { title: '<b>{{name}} $t(x) & co', location: null, notes: null },
  {
    title: '🙂'.repeat(80),
    location: 'é '.repeat(59) + 'é',
    notes: '会議\u2028 '.repeat(200) + '.',
  },
])('a calendar app reads back $title exactly, in one event', async (text) => {
  const { creator } = await api.council({ ...TOWN, name: 'Town; council, \\ ltd' });
  await creator.schedule({ ...finance('10-31', '01:30', '03:30'), ...text });

  expect(await read(await subscribe(creator))).toMatchObject([
    {
      ...text,
      start: '2027-10-30T23:30:00.000Z',
      end: '2027-10-31T02:30:00.000Z',
      status: 'CONFIRMED',
    },
  ]);
});

test("a feed holds its member's meetings only, each once, and follows their seats", async () => {
  const { creator, join, seat } = await api.council();
  await creator.schedule({ commissions: ['Finance', 'Urbanism'], ...at('03-02') });
  await creator.schedule(culture('03-03'));
  const [his, hers] = [await subscribe(await join('Marc')), await subscribe(await join('Zoé'))];
  const titles = async (path: string) => (await read(path)).map(({ title }) => title);

  expect([await titles(his), await titles(hers)]).toEqual([['Finance and Urbanism'], ['Culture']]);
  await creator.call('PATCH', '/memberships', {
    add: [seat('Marc', 'Culture')],
    remove: [seat('Zoé', 'Culture')],
  });
  expect([await titles(his), await titles(hers)]).toEqual([
    ['Finance and Urbanism', 'Culture'],
    [],
  ]);
});

test("a move, and a cancellation by the commission's deletion, update the same event", async () => {
  const { creator, commissionId } = await api.council();
  const meeting = await creator.schedule(finance('03-02'));
  const path = await subscribe(creator);
  const [{ uid }] = await read(path);

  await creator.edit(meeting, at('03-09'));
  expect(await read(path)).toMatchObject([{ uid, sequence: 1, ...at('03-09') }]);
  await creator.call('DELETE', `/commissions/${commissionId('Finance')}`);
  expect(await read(path)).toMatchObject([{ uid, sequence: 2, status: 'CANCELLED' }]);
});

const ENDINGS = {
  'a new one is made': ({ marc }) => marc.call('POST', '/feed'),
  'it is revoked': ({ marc }) => marc.call('DELETE', '/feed'),
  'the name is taken over': ({ join }) => join('Marc', { takeOver: true }),
  'the device takes another name': ({ marc, memberId }) =>
    marc.call('POST', `/members/${memberId('Zoé')}/claim`),
  'the device leaves': ({ marc, memberId }) =>
    marc.call('DELETE', `/members/${memberId('Marc')}/claim`),
  'the member is deleted': ({ creator, memberId }) =>
    creator.call('DELETE', `/members/${memberId('Marc')}`),
};

test.each(Object.entries(ENDINGS))('a feed ends when %s', async (_, end) => {
  const council = await api.council();
  const marc = await council.join('Marc');
  const path = await subscribe(marc);
  expect((await marc.call('GET', '/device')).hasFeed).toBe(true);
  expect(await read(path)).toEqual([]);

  await end({ ...council, marc });
  expect(await outcome(api.send('GET', path))).toBe('not_found');
});
