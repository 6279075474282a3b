import { expect, expectAccessible, seedCouncil, signIn, test } from './fixtures';
import { AgendaPage } from './pages/agenda';
import { joiningOn } from './pages/joining';

const TOWN = { commissions: { Finance: ['Marc'] } };
const CLUB = { name: 'Rowing Club', members: ['Marc D.'] };

test('Welcome lists each project with its next meeting, and opens it', async ({ page, server }) => {
  const town = await seedCouncil(server.url, TOWN);
  const club = await seedCouncil(server.url, CLUB);
  const slot = { start: '2099-03-03T17:00:00Z', end: '2099-03-03T18:00:00Z' };
  await town.creator.schedule({ commissions: ['Finance'], ...slot });
  const { welcome, join, names, commissions, agendaOf } = joiningOn(page);
  await page.clock.install({ time: '2099-03-03T09:00:00Z' });
  await signIn(page, await town.join('Marc'), '/app/welcome');

  await welcome.join.click();
  await join.code.fill(club.code);
  await names.name('Marc D.').click();
  await commissions.save.click();
  await expect(agendaOf('Marc D.')).toBeVisible();
  await expect(page).toHaveURL('/app/agenda');

  await page.goto('/app/welcome');
  await expect(welcome.project('Town Council')).toContainText('Marc · next: today, 18:00');
  await expect(welcome.project('Rowing Club')).toContainText('Marc D. · no upcoming meetings');
  await welcome.back.click();
  await expect(welcome.button('Rowing Club, switch project')).toBeVisible();

  await page.goto('/app/welcome');
  await welcome.project('Town Council').click();
  await expect(welcome.button('Town Council, switch project')).toBeVisible();
});

test('two tabs join two projects, and the device keeps both', async ({ page, context, server }) => {
  const town = await seedCouncil(server.url, TOWN);
  const club = await seedCouncil(server.url, CLUB);
  const first = joiningOn(page);
  const second = joiningOn(await context.newPage());
  await first.page.goto(`/join/${town.code}`);
  await expect(first.names.heading).toBeVisible();
  await second.page.goto(`/join/${club.code}`);

  await second.names.name('Marc D.').click();
  await first.names.name('Marc').click();
  await second.commissions.save.click();
  await first.commissions.save.click();
  await expect(first.welcome.button('Town Council, switch project')).toBeVisible();
  await expect(second.welcome.button('Rowing Club, switch project')).toBeVisible();

  const third = joiningOn(await context.newPage());
  await third.page.goto('/app/welcome');
  await expect(third.welcome.project('Town Council')).toContainText('Marc ·');
  await expect(third.welcome.project('Rowing Club')).toContainText('Marc D. ·');
});

test('a link opened in two tabs is one join', async ({ page, context, server }) => {
  const town = await seedCouncil(server.url, TOWN);
  const tabs = [joiningOn(page), joiningOn(await context.newPage())] as const;
  for (const tab of tabs) {
    await tab.page.goto(`/join/${town.code}`);
    await expect(tab.names.name('Marc')).toBeVisible();
  }

  await tabs[1].names.name('Marc').click();
  for (const tab of tabs) await expect(tab.commissions.heading).toBeVisible();
  for (const tab of tabs) {
    await tab.commissions.save.click();
    await expect(tab.agendaOf('Marc')).toBeVisible();
  }
});

test('a half-joined project is removed from Welcome, and its name is freed', async ({
  page,
  server,
}) => {
  const town = await seedCouncil(server.url, TOWN);
  const club = await seedCouncil(server.url, CLUB);
  const { welcome, names, commissions } = joiningOn(page);
  await page.goto(`/join/${town.code}`);
  await names.name('Marc').click();
  await expect(commissions.heading).toBeVisible();
  await page.goto(`/join/${club.code}`);
  await expect(names.heading).toBeVisible();
  await names.back.click();

  for (const name of ['Rowing Club', 'Town Council']) {
    await expect(welcome.project(name)).toContainText('Finish joining');
    await welcome.button(`Remove ${name}`).click();
    await expectAccessible(page);
    await welcome.button('Remove').click();
    await expect(page.getByText(name, { exact: true })).toBeHidden();
  }
  const { members } = await town.creator.snapshot();
  expect(members).toContainEqual({ id: town.memberId('Marc'), firstName: 'Marc', claimed: false });
});

test('a reloaded tab keeps its project after another tab switches', async ({
  page,
  context,
  server,
}) => {
  const town = await seedCouncil(server.url, TOWN);
  const club = await seedCouncil(server.url, CLUB);
  const firstTab = new AgendaPage(page);
  const secondTab = new AgendaPage(await context.newPage());
  await signIn(page, [town.creator, club.creator]);
  await expect(firstTab.switcher).toContainText('Town Council');
  await secondTab.page.goto('/');
  await secondTab.switchTo('Rowing Club');
  await expect(secondTab.switcher).toContainText('Rowing Club');

  await page.reload();

  await expect(firstTab.switcher).toContainText('Town Council');
});
