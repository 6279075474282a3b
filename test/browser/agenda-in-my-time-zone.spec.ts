import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { AgendaPage } from './pages/agenda';
import { WeekPage } from './pages/week';
import { at, openAgenda, seedTown, slot } from './support/agendaCouncil';

/** Each with the Sundays on which its clocks change. */
const ZONES = {
  'Europe/Paris': ['03-28', '10-31'],
  'America/New_York': ['03-14', '11-07'],
};

const REGIONS = [
  { locale: 'en-FR', time: '18:30', firstDay: 'Monday 11 January', week: 'Week' },
  { locale: 'en-US', time: '6:30 PM', firstDay: 'Sunday, January 10', week: 'Week' },
  { locale: 'fr-FR', time: '18:30', firstDay: 'lundi 11 janvier', week: 'Semaine' },
];

function setVisibility(page: Page, state: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

for (const [zone, clockChanges] of Object.entries(ZONES)) {
  test.describe(zone, () => {
    test.use({ timezoneId: zone });

    test('acceptance check 7: Personal agenda', async ({ page, server }) => {
      const { marc, add } = await seedTown(server.url);
      await add('Station plan', 'Urbanism', slot('01-13', '23:00', '23:45', zone));
      await add('Budget review', 'Finance', slot('01-12', '18:00', '19:30', zone), 'Room 2');
      await add('Festival', 'Culture', slot('01-12', '17:00', '18:30', zone));
      const agenda = new AgendaPage(page);
      await openAgenda(page, marc, at('01-12 16:00', zone));

      await expect(agenda.meetings).toHaveText([
        /18:00.*19:30.*Budget review.*Finance.*Room 2/,
        /23:00.*23:45.*Station plan.*Urbanism/,
      ]);
      await expect(agenda.days).toHaveText([
        'Today Tuesday 12 January',
        'Tomorrow Wednesday 13 January',
      ]);
      await expect(agenda.meetings.getByText('Finance')).toHaveCSS('color', 'rgb(30, 64, 175)');
      await expect(agenda.meetings.getByText('Urbanism')).toHaveCSS('color', 'rgb(17, 94, 89)');
      await expect(agenda.next).toContainText('Budget review');

      await add('Joint sitting', 'Finance, Urbanism', slot('01-14', '09:00', '10:00', zone));
      await expect(agenda.meeting('Joint sitting')).toHaveText([/Finance.*Urbanism/]);
    });

    test('a meeting stays at the top while it is under way', async ({ page, server }) => {
      const { marc, add } = await seedTown(server.url);
      await add('Budget', 'Finance', slot('01-12', '18:00', '19:30', zone));
      await add('Station', 'Urbanism', slot('01-12', '20:00', '21:00', zone));
      const agenda = new AgendaPage(page);
      await openAgenda(page, marc, at('01-12 17:30', zone));
      await expect(agenda.next).toContainText(/Next, in \d+ min/);
      await expect(agenda.meetings.first()).not.toContainText('Under way');

      await page.clock.setSystemTime(at('01-12 18:10', zone));
      await expect(agenda.meetings).toHaveText([/Budget.*Under way/, /Station/]);
      await expect(agenda.next).toContainText('Now, until 19:30');

      await page.clock.setSystemTime(at('01-12 19:30', zone));
      await expect(agenda.meetings).toHaveText([/Station/]);
    });

    test('left on Monday and reopened on Wednesday, it is up to date', async ({ page, server }) => {
      const { marc, add } = await seedTown(server.url);
      const budget = await add('Budget', 'Finance', slot('01-13', '18:00', '19:30', zone));
      const agenda = new AgendaPage(page);
      await openAgenda(page, marc, at('01-11 22:00', zone));
      await expect(agenda.days).toHaveText(['Wednesday 13 January']);

      await setVisibility(page, 'hidden');
      await marc.edit(budget, { title: 'Amended budget' });
      await page.clock.setSystemTime(at('01-13 00:10', zone));
      await setVisibility(page, 'visible');

      await expect(agenda.days).toHaveText(['Today Wednesday 13 January']);
      await expect(agenda.meeting('Amended budget')).toBeVisible();
    });

    for (const sunday of clockChanges) {
      test(`blocks keep their wall time when the clocks change on ${sunday}`, async ({
        page,
        server,
      }) => {
        const { marc, add } = await seedTown(server.url);
        await add('Night watch', 'Finance', slot(sunday, '00:30', '04:00', zone));
        await add('Count', 'Finance', slot(sunday, '22:30', '23:30', zone));
        const week = new WeekPage(page);
        await openAgenda(page, marc, at(`${sunday} 12:00`, zone));
        await week.show('Week');

        await expect(week.columns).toHaveCount(7);
        await expect(week.meeting('Count', week.column('Sunday'))).toBeInViewport();
        expect(await week.hoursOf(week.meeting('Night watch'))).toEqual([0.5, 4]);
        expect(await week.hoursOf(week.meeting('Count'))).toEqual([22.5, 23.5]);
      });
    }

    for (const { locale, time, firstDay, week: weekLabel } of REGIONS) {
      test(`${locale} shows ${time} and begins the week on ${firstDay}`, async ({
        newDevice,
        server,
      }) => {
        const { marc, add } = await seedTown(server.url);
        await add('Budget', 'Finance', slot('01-12', '18:30', '20:00', zone));
        const week = new WeekPage(await newDevice({ locale }));
        await openAgenda(week.page, marc, at('01-12 16:00', zone));

        await expect(week.meeting('Budget')).toContainText(time);
        await week.option(weekLabel).click();
        await expect(week.page.getByRole('group').first()).toHaveAccessibleName(firstDay);
      });
    }
  });
}
