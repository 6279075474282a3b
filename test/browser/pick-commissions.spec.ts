import { expect, seedCouncil, signIn, test } from './fixtures';
import { joiningOn } from './pages/joining';

const PLAN = { commissions: { Finance: ['Marc'], Urbanism: [], Roads: [] } };

test('saving sends only what was ticked and unticked', async ({ page, server }) => {
  const council = await seedCouncil(server.url, PLAN);
  const { names, commissions, agendaOf } = joiningOn(page);
  await page.goto(`/join/${council.code}`);
  await names.name('Marc').click();
  await commissions.commission('Finance').uncheck();
  await commissions.commission('Urbanism').check();

  await council.creator.call('PATCH', '/memberships', { add: [council.seat('Marc', 'Roads')] });
  await expect(commissions.commission('Roads')).toBeChecked();

  const saving = page.waitForRequest('**/memberships');
  await commissions.save.click();
  expect((await saving).postDataJSON()).toEqual({
    add: [council.seat('Marc', 'Urbanism')],
    remove: [council.seat('Marc', 'Finance')],
  });
  await expect(agendaOf('Marc')).toBeVisible();
});

test('a seat that brings a conflict says so at the tick, and adds no tap', async ({
  page,
  server,
}) => {
  const council = await seedCouncil(server.url, PLAN);
  const slot = { start: '2099-03-03T17:00:00Z', end: '2099-03-03T18:00:00Z' };
  for (const name of ['Finance', 'Urbanism'])
    await council.creator.schedule({ commissions: [name], ...slot });
  const { names, commissions, agendaOf } = joiningOn(page);
  await page.goto(`/join/${council.code}`);
  await names.name('Marc').click();

  await commissions.commission('Urbanism').check();
  await expect(page.getByText('This gives you 1 conflict')).toBeVisible();
  await commissions.save.click();
  await expect(agendaOf('Marc')).toBeVisible();
});

test('a member changes commissions from Settings, and a failed save keeps the ticks', async ({
  page,
  server,
}) => {
  const council = await seedCouncil(server.url, PLAN);
  const { commissions } = joiningOn(page);
  await signIn(page, await council.join('Marc'), '/app/settings');
  await page.getByRole('button', { name: 'My commissions' }).click();
  await commissions.commission('Roads').check();
  await expect(page.getByText('step 2 of 2')).toBeHidden();

  await commissions.back.click();
  await commissions.button('Keep editing').click();
  await page.route('**/memberships', (route) => route.abort(), { times: 1 });
  await commissions.save.click();
  await expect(page.getByRole('alert')).toContainText('The server did not answer.');

  await commissions.save.click();
  await expect(page).toHaveURL('/app/settings');
  const { memberships } = await council.creator.snapshot();
  expect(memberships).toContainEqual(council.seat('Marc', 'Roads'));
});
