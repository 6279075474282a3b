import type { Page } from '@playwright/test';
import type { Slot } from '@quorate/core';

import type { Council, Device } from '../../server/client';
import { seedCouncil, signIn, test as base } from '../fixtures';
import { MeetingDetailPage, MeetingEditorPage } from '../pages/meetings';

/** A Thursday that is still to come for the server. Devices' clocks are set to it. */
const TODAY = '2055-01-07T10:00:00+01:00';

/** In Paris's winter time, on Tuesday 12 January unless another day is given. */
export function at(start: string, end: string, day = '01-12'): Slot {
  const instant = (clock: string) => new Date(`2055-${day}T${clock}:00+01:00`).toISOString();
  return { start: instant(start), end: instant(end) };
}

export async function openAs(page: Page, device: Device, path: string): Promise<void> {
  await page.clock.setSystemTime(TODAY);
  await signIn(page, device, path);
}

export async function storedMeetings(council: Council) {
  return (await council.creator.snapshot()).meetings;
}

interface Planning {
  /** Marc sits on both of its commissions. Lea is its creator. */
  council: Council;
  editor: MeetingEditorPage;
  detail: MeetingDetailPage;
}

export const test = base.extend<Planning>({
  council: async ({ server }, provide) =>
    provide(
      await seedCouncil(server.url, {
        commissions: { Finance: ['Lea', 'Marc'], Urbanism: ['Marc', 'Inès'] },
      })
    ),
  editor: ({ page }, provide) => provide(new MeetingEditorPage(page)),
  detail: ({ page }, provide) => provide(new MeetingDetailPage(page)),
});
