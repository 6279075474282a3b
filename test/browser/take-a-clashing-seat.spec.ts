import { seedBusyTuesday } from '../server/busyTuesday';
import { expect, expectAccessible, signIn, test } from './fixtures';
import { PickCommissionsPage } from './pages/joining';

test('ticking a commission shows its clashes at once, and Save still takes one tap', async ({
  page,
  server,
}) => {
  const council = await seedBusyTuesday(server.url);
  await council.book('Pool hours', 'Sports', '19:00', '21:00');
  await signIn(page, await council.join('Nadia'), '/app/my-commissions');
  const picker = new PickCommissionsPage(page);
  const notice = page.getByRole('button', { name: /^This gives you 1 conflict/ });

  await picker.commission('Finance').check();
  await expect(notice).toContainText('Budget review and Pool hours');
  await expectAccessible(page);

  await picker.commission('Sports').uncheck();
  await expect(notice).toBeHidden();
  await picker.commission('Sports').check();

  await notice.click();
  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
    /Nadia.*18:00–19:30 · Budget review.*19:00–21:00 · Pool hours/,
  ]);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Close' }).click();

  await picker.save.click();
  await expect
    .poll(async () => (await council.creator.snapshot()).memberships)
    .toContainEqual(council.seat('Nadia', 'Finance'));
});

test('seating someone else shows the clashes that they gain', async ({ page, server }) => {
  const council = await seedBusyTuesday(server.url);
  await council.book('Pool hours', 'Sports', '19:00', '21:00');
  await signIn(page, council.creator, `/app/commissions/${council.commissionId('Sports')}/members`);
  const marc = page.getByRole('checkbox', { name: /^Marc/ });
  const notice = page.getByRole('button', { name: /^1 new conflict for Marc/ });

  await marc.check();
  await expect
    .poll(async () => (await council.creator.snapshot()).memberships)
    .toContainEqual(council.seat('Marc', 'Sports'));
  await expect(notice).toContainText('Budget review and Pool hours');

  await marc.uncheck();
  await expect(notice).toBeHidden();
});
