import type { Page } from '@playwright/test';
import { Temporal } from 'temporal-polyfill';

import { type Device, seedCouncil } from '../../server/client';
import { signIn } from './signIn';

/** Far enough ahead for the server's real clock not to matter. Its calendar is that of 2027. */
const YEAR = 2083;

/** The instant of a wall time such as "01-12 18:00". */
export function at(dayAndTime: string, zone = 'Europe/Paris'): string {
  return Temporal.PlainDateTime.from(`${YEAR}-${dayAndTime}`)
    .toZonedDateTime(zone)
    .toInstant()
    .toString();
}

export function slot(day: string, start: string, end: string, zone?: string) {
  return { start: at(`${day} ${start}`, zone), end: at(`${day} ${end}`, zone) };
}

/** Marc sits on Finance and Urbanism, and not on Culture. Lea, the creator, sits on none. */
export async function seedTown(url: string) {
  const council = await seedCouncil(url, {
    commissions: { Finance: ['Marc'], Urbanism: ['Marc', 'Inès'], Culture: ['Inès'] },
  });
  const marc = await council.join('Marc');
  // Marc schedules, so that no notification covers his screen.
  const add = (
    title: string,
    commissions: string,
    when: { start: string; end: string },
    location?: string
  ) => marc.schedule({ title, commissions: commissions.split(', '), location, ...when });
  return { council, marc, add };
}

/** Opens the agenda with the device's clock at `now`: Tuesday 12 January at 16:00, unless given. */
export async function openAgenda(
  page: Page,
  as: Device | Device[],
  now = at('01-12 16:00')
): Promise<void> {
  await page.clock.install({ time: now });
  await signIn(page, as, '/app/agenda');
}
