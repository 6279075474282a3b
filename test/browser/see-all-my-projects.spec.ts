import { expect, expectAccessible, seedCouncil, test } from './fixtures';
import { AgendaPage } from './pages/agenda';
import { openAgenda, seedTown, slot } from './support/agendaCouncil';

async function seedBoth(url: string) {
  const town = await seedTown(url);
  const club = await seedCouncil(url, {
    name: 'Rowing Club',
    creator: 'Skipper',
    commissions: { Board: ['Skipper'] },
  });
  const budget = await town.add('Budget', 'Finance', slot('01-12', '18:00', '19:30'));
  const regatta = await club.creator.schedule({
    title: 'Regatta',
    commissions: ['Board'],
    ...slot('01-12', '19:05', '20:25'),
  });
  return { ...town, club, budget, regatta, devices: [town.marc, club.creator] };
}

test('one agenda spans my projects, and shows a clash between two', async ({ page, server }) => {
  const { devices, regatta } = await seedBoth(server.url);
  const agenda = new AgendaPage(page);
  await openAgenda(page, devices);

  await expect(agenda.meetings).toHaveText([/Budget/]);
  await agenda.badges.click();
  await expect(agenda.meeting('Regatta', agenda.sheet)).toContainText('Rowing Club');
  await agenda.button('Close').click();

  await agenda.switcher.click();
  await expectAccessible(page);
  await agenda.option('All my projects').click();
  await expect(agenda.meetings).toHaveText([/Town Council.*Budget/, /Rowing Club.*Regatta/]);
  await expect(agenda.badges).toHaveCount(2);

  await agenda.button('1 conflict').click();
  await expect(agenda.sheet).toContainText(/Between projects.*1 conflict/);
  await expectAccessible(page);
  await agenda.meeting('Regatta', agenda.sheet).click();
  await expect(page).toHaveURL(`/app/meetings/${regatta.id}`);
  await agenda.button('Back').click();
  await expect(agenda.meetings).toHaveCount(2);
  await page.reload();
  await expect(agenda.meetings).toHaveCount(2);

  await agenda.switchTo('Town Council');
  await expect(agenda.greeting).toHaveText('Hello, Marc');
  await expect(agenda.meetings).toHaveText([/Budget/]);
});

test('"New meeting" across projects asks in which', async ({ page, server }) => {
  const agenda = new AgendaPage(page);
  await openAgenda(page, (await seedBoth(server.url)).devices);
  await agenda.switchTo('All my projects');

  await agenda.newMeeting.click();
  await expectAccessible(page);
  await agenda.button('Rowing Club').click();
  await expect(page.getByRole('heading', { name: 'New meeting' })).toBeVisible();
  await agenda.button('Close').click();
  await expect(agenda.greeting).toHaveText('Hello, Skipper');
});

test('the editor warns me of my other project, and neither hears of the other', async ({
  page,
  server,
}) => {
  const { council, club, marc, devices, budget, regatta } = await seedBoth(server.url);
  const sent: string[] = [];
  page.on('request', (request) =>
    sent.push(
      JSON.stringify([decodeURIComponent(request.url()), request.headers(), request.postData()])
    )
  );
  const agenda = new AgendaPage(page);
  await openAgenda(page, devices);
  await agenda.switchTo('All my projects');

  for (const [mine, other] of [
    ['Budget', 'Regatta · Rowing Club'],
    ['Regatta', 'Budget · Town Council'],
  ]) {
    await agenda.meeting(mine).click();
    const checked = page.waitForResponse('**/meetings/conflicts');
    await agenda.button('Edit').click();
    await expect(page.getByRole('status').filter({ hasText: 'in another project' })).toContainText(
      other
    );
    await checked;
    await page.goto('/app/agenda');
  }

  const sentAs = (token: string) => sent.filter((request) => request.includes(token)).join();
  const ofClub = [club.projectId, club.creator.token, club.memberId('Skipper'), 'Rowing', regatta];
  const ofTown = [council.projectId, marc.token, council.memberId('Marc'), 'Town', budget];
  for (const [token, secrets] of [
    [marc.token, ofClub],
    [club.creator.token, ofTown],
  ] as const) {
    expect(sentAs(token)).toContain('/meetings/conflicts');
    const words = secrets.flatMap((secret) =>
      typeof secret === 'string'
        ? secret
        : [secret.id, secret.title, secret.start, secret.end, ...secret.commissionIds]
    );
    for (const word of words) expect(sentAs(token)).not.toContain(word);
  }
});
