import type { Rhythm, Slot } from '@quorate/core';
import dayjs, { type Dayjs } from 'dayjs';

import { type Council, type Device, type MeetingPlan, seedCouncil } from '../test/server/client';
import {
  DEMO_COUNCIL,
  DEMO_ONE_OFFS,
  DEMO_SITTINGS,
  type DemoMeeting,
  FULL_COUNCIL,
} from './demoCouncil';

const { timeZone: timezone } = Intl.DateTimeFormat().resolvedOptions();

function workingDay(count: number): Dayjs {
  let day = dayjs();
  for (let left = count; left > 0;) {
    day = day.add(1, 'day');
    if (day.day() !== 0 && day.day() !== 6) left -= 1;
  }
  return day;
}

function slotOn(day: Dayjs, [start, end]: DemoMeeting['hours']): Slot {
  const at = (time: string): string => dayjs(`${day.format('YYYY-MM-DD')}T${time}`).toISOString();
  return { start: at(start), end: at(end) };
}

function planOn(day: Dayjs, { hours, ...meeting }: DemoMeeting): MeetingPlan {
  return { ...meeting, ...slotOn(day, hours), timezone };
}

async function seedMeetings(device: Device): Promise<void> {
  const seasonStart = dayjs().subtract(4, 'month').startOf('month');
  const until = dayjs().add(5, 'month').format('YYYY-MM-DD');
  async function repeat(
    meeting: DemoMeeting,
    every: Rhythm,
    weekday: number,
    week: number
  ): Promise<void> {
    const first = seasonStart.add(((weekday - seasonStart.day() + 7) % 7) + 7 * (week - 1), 'day');
    await device.scheduleSeries({ ...planOn(first, meeting), every, until });
  }

  await repeat(FULL_COUNCIL, 'nthWeekday', 1, 4);
  for (const [commission, title, every, weekday, week, hours] of DEMO_SITTINGS) {
    const location = `Town hall, room ${week}`;
    await repeat({ title, commissions: [commission], hours, location }, every, weekday, week);
  }
  for (const { day, cancelled, ...meeting } of DEMO_ONE_OFFS) {
    const saved = await device.schedule(planOn(workingDay(day), meeting));
    if (cancelled) await device.cancel(saved);
  }
}

async function seedPolls(author: Device, nadia: Device, hugo: Device): Promise<void> {
  const lunchtimes = (...days: number[]): Slot[] =>
    days.map((day) => slotOn(workingDay(day), ['12:30', '14:00']));

  const walk = await author.openPoll({
    question: 'When do we walk the river path?',
    options: lunchtimes(15, 16, 17),
  });
  await Promise.all([author.vote(walk, 1), nadia.vote(walk, 1), hugo.vote(walk, 2)]);
  await author.call('POST', `/polls/${walk.id}/close`);

  const square = await nadia.openPoll({
    question: 'What shall we call the new square?',
    options: ['Place du Moulin', 'Place des Tilleuls', 'Place de la Gare'],
  });
  await Promise.all([nadia.vote(square, 0), hugo.vote(square, 1)]);

  const workshop = await author.openPoll({
    question: 'Which day for the budget workshop?',
    commissions: ['Finance'],
    multiChoice: true,
    closesAt: slotOn(workingDay(7), ['17:00', '18:00']).end,
    options: lunchtimes(10, 11, 13),
  });
  await Promise.all([nadia.vote(workshop, 0, 2), hugo.vote(workshop, 2)]);
}

/** Enters the demo council through the API, with a season of meetings around today. */
export async function seedDemo(url: string): Promise<Council> {
  const council = await seedCouncil(url, DEMO_COUNCIL);
  await seedMeetings(council.creator);

  const [nadia, hugo] = [await council.join('Nadia'), await council.join('Hugo')];
  await seedPolls(council.creator, nadia, hugo);
  await nadia.addAbsence(slotOn(workingDay(3), ['17:00', '22:00']));
  await hugo.addAbsence({
    start: workingDay(5).startOf('day').toISOString(),
    end: workingDay(9).startOf('day').toISOString(),
  });

  // Every name is left free for whoever tries the demo.
  const holders = { [DEMO_COUNCIL.creator]: council.creator, Nadia: nadia, Hugo: hugo };
  for (const [name, device] of Object.entries(holders))
    await device.call('DELETE', `/members/${council.memberId(name)}/claim`);
  return council;
}
