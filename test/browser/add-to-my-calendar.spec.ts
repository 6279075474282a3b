import ICAL from 'ical.js';

import { expect, expectAccessible, signIn, test } from './fixtures';
import { AgendaPage } from './pages/agenda';
import { seedTown, slot } from './support/agendaCouncil';

test('my private address serves my meetings, is kept, and can be revoked', async ({
  page,
  context,
  server,
}) => {
  const { marc, add } = await seedTown(server.url);
  const [title, notes] = ['Voirie, eau; budget', 'Bring the plan\nEND:VEVENT\nand a pen'];
  await marc.schedule({
    title,
    notes,
    commissions: ['Finance'],
    ...slot('01-12', '18:00', '19:30'),
  });
  await add('Festival', 'Culture', slot('01-13', '18:00', '19:30'));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const agenda = new AgendaPage(page);
  await signIn(page, marc);

  await agenda.button('Add to my calendar').click();
  await expect(page.getByText('Calendars refresh at their own pace')).toBeVisible();
  await expectAccessible(page);
  await agenda.button('Create my private address').click();
  await agenda.button('Copy address').click();
  await expect(page.getByText('Address copied')).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());

  const calendar = ICAL.Component.fromString(await (await fetch(url)).text());
  const events = calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
  expect(events.map(({ summary }) => summary)).toEqual([title]);
  expect(events[0].description).toContain(notes);

  await page.reload();
  await expect(page.getByText(url)).toBeVisible();
  await expectAccessible(page);
  await agenda.button('Revoke address').click();
  await expectAccessible(page);
  await agenda.button('Revoke').click();
  await expect(page.getByText('Address revoked')).toBeVisible();
  await expect(page.getByText(url)).toBeHidden();
  expect((await fetch(url)).status).toBe(404);
});

test('an address whose answer never arrived can still be revoked', async ({ page, server }) => {
  const { marc } = await seedTown(server.url);
  const { url } = await marc.call<{ url: string }>('POST', '/feed');
  const agenda = new AgendaPage(page);
  await signIn(page, marc, '/app/calendar');

  await expect(page.getByText('an address that this device cannot show')).toBeVisible();
  await agenda.button('Revoke address').click();
  await agenda.button('Revoke').click();
  await expect(page.getByText('Address revoked')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
