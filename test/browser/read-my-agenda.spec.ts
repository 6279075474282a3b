import { expect, expectAccessible, seedCouncil, signIn, test } from './fixtures';
import { AgendaPage } from './pages/agenda';
import { openAgenda, seedTown, slot } from './support/agendaCouncil';

test('the badge opens what a meeting clashes with, until that is cancelled', async ({
  page,
  server,
}) => {
  const { marc, add } = await seedTown(server.url);
  await add('Budget', 'Finance', slot('01-12', '18:00', '19:30'));
  const station = await add('Station', 'Urbanism', slot('01-12', '19:00', '20:00'));
  await add('Straight after', 'Finance', slot('01-12', '20:00', '21:00'));
  await add('Festival', 'Culture', slot('01-12', '19:30', '20:30'));
  const agenda = new AgendaPage(page);
  await openAgenda(page, marc);

  await expect(agenda.conflicts).toHaveAccessibleName('1 conflict');
  await agenda.show('Everyone');
  await expect(agenda.meetings).toHaveCount(4);
  await expect(agenda.badges).toHaveCount(2);
  await expectAccessible(page);

  await agenda.badges.first().click();
  await expect(agenda.meeting('Station', agenda.sheet)).toBeVisible();
  await expect(agenda.sheet).not.toContainText('Straight after');
  await expectAccessible(page);

  await marc.cancel(station);
  await expect(agenda.sheet).toBeHidden();
  await expect(agenda.badges).toHaveCount(0);
  await expect(agenda.conflicts).toHaveAccessibleName('No conflicts');
  await expect(agenda.meeting('Station')).toContainText('Cancelled');
  await expect(agenda.meeting('Station').getByText('Station')).toHaveCSS(
    'text-decoration-line',
    'line-through'
  );
});

test('a clerk on no commission is led to everyone’s meetings and conflicts', async ({
  page,
  server,
}) => {
  const { council, add } = await seedTown(server.url);
  const agenda = new AgendaPage(page);
  await openAgenda(page, council.creator);
  await expect(page.getByText('No meetings yet — schedule the first one.')).toBeVisible();

  await add('Budget', 'Finance', slot('01-12', '18:00', '19:30'));
  await add('Station', 'Urbanism', slot('01-12', '19:00', '20:00'));
  await expect(page.getByText('Others have 2 meetings.')).toBeVisible();
  await agenda.button("Show everyone's meetings").click();
  await expect(agenda.meetings).toContainText(['Budget', 'Station']);

  await agenda.conflicts.click();
  await expect(page).toHaveURL(/conflicts\?whose=everyone/);
});

test('the view and the filter are remembered', async ({ page, server }) => {
  const { council, marc, add } = await seedTown(server.url);
  await add('Budget', 'Finance', slot('01-12', '18:00', '19:30'));
  await add('Festival', 'Culture', slot('01-13', '18:00', '19:30'));
  const agenda = new AgendaPage(page);
  await openAgenda(page, marc);

  await agenda.filter.click();
  await expectAccessible(page);
  await agenda.button('Done').click();
  await agenda.show('Everyone', 'Week');
  await agenda.filterBy('Culture');
  await page.reload();

  await expect(agenda.option('Everyone')).toBeChecked();
  await expect(agenda.option('Week')).toBeChecked();
  await expect(agenda.button('Remove Culture from the filter')).toBeVisible();
  await expect(agenda.meetings).toHaveText([/Festival/]);

  await marc.call('DELETE', `/commissions/${council.commissionId('Culture')}`);
  await expect(agenda.meeting('Budget')).toBeVisible();
});

test('a remembered view that cannot be read gives way to the default', async ({ page, server }) => {
  const { marc } = await seedTown(server.url);
  await page.addInitScript(() => localStorage.setItem('quorate.agenda', '{"state":{"lay'));
  await openAgenda(page, marc);
  await expect(new AgendaPage(page).option('List')).toBeChecked();
});

test.describe('meetings older than the snapshot', () => {
  test.beforeEach(async ({ page, server }) => {
    const { council, marc, add } = await seedTown(server.url);
    const createSlot = (day: string) => ({ start: `${day}T17:00:00Z`, end: `${day}T18:00:00Z` });
    await add('Founding', 'Finance', createSlot('2003-05-06'));
    await add('Not mine', 'Culture', createSlot('2012-02-01'));
    await add('Ring road', 'Urbanism', createSlot('2020-11-03'));
    await add('New year', 'Finance', {
      start: '2020-12-31T22:00:00Z',
      end: '2021-01-01T02:00:00Z',
    });
    await add('Audit', 'Finance', createSlot('2021-02-02'));
    await marc.call('DELETE', `/commissions/${council.commissionId('Urbanism')}`);
    await signIn(page, marc);
  });

  test('are one tap away, even those of a deleted commission', async ({ page }) => {
    const agenda = new AgendaPage(page);
    await agenda.earlier.click();
    await expect(agenda.meetings).toHaveText([
      /Audit/,
      /New year/,
      /Ring road.*Urbanism/,
      /Founding/,
    ]);
    await expect(agenda.days.last()).toHaveText('Tuesday 6 May 2003');
    await expect(page.getByText('There is nothing earlier.')).toBeVisible();
  });

  test('stay readable offline once fetched', async ({ page }) => {
    const agenda = new AgendaPage(page);
    await agenda.earlier.click();
    await expect(page.getByText('There is nothing earlier.')).toBeVisible();
    await agenda.button('Upcoming').click();
    await expect(page.getByText('No upcoming meetings.')).toBeVisible();

    await page.context().setOffline(true);
    await expect(agenda.newMeeting).toBeDisabled();
    await agenda.earlier.click();
    await expect(agenda.meetings).toHaveCount(4);
  });
});

test('a title that looks like markup or a template is shown as typed', async ({ page, server }) => {
  const title = '<b>{{name}} $t(x) & co';
  const { marc, add } = await seedTown(server.url);
  await add(title, 'Finance', slot('01-12', '18:00', '19:30'));
  const agenda = new AgendaPage(page);
  await openAgenda(page, marc);

  await expect(agenda.meeting(title)).toContainText(title);
  await expect(agenda.next).toContainText(title);
  await agenda.show('Week');
  await expect(agenda.meeting(title)).toContainText('{{name}}');
});

test('a meeting of six commissions shows four chips and counts the rest', async ({
  page,
  server,
}) => {
  const names = ['Budget', 'Culture', 'Health', 'Roads', 'Schools', 'Sports'];
  const commissions = Object.fromEntries(names.map((name) => [name, ['Lea']]));
  const { creator } = await seedCouncil(server.url, { commissions });
  await creator.schedule({
    title: 'Plenary',
    commissions: names,
    ...slot('01-12', '18:00', '20:00'),
  });

  await openAgenda(page, creator);

  await expect(new AgendaPage(page).meeting('Plenary')).toHaveText(/BudgetCultureHealthRoads\+2$/);
});
