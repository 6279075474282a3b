import { expect, expectAccessible, seedCouncil, signIn, test } from './fixtures';
import { PickCommissionsPage, PickNamePage, ShareCodePage, WelcomePage } from './pages/joining';
import { SettingsPage } from './pages/settings';

const commissions = { Finance: ['Lea', 'Marc'], Urbanism: ['Lea'] };

test('acceptance check 12: Leave project', async ({ server, page, newDevice }) => {
  const council = await seedCouncil(server.url, { commissions });
  const marc = await council.join('Marc');
  await council.creator.openPoll({ options: ['Yes', 'No'] });
  await signIn(page, marc, '/app/settings');
  const names = new PickNamePage(await newDevice());
  await names.page.goto(`/join/${council.code}`);
  await expect(names.name('Marc')).toContainText('in use');

  await new SettingsPage(page).confirm('Leave project');

  const welcome = new WelcomePage(page);
  await expect(welcome.heading).toBeVisible();
  await expect(welcome.project('Town Council')).toBeHidden();
  await expect(welcome.dialog).toBeHidden();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(council.projectId);

  await names.page.reload();
  await expect(names.name('Marc')).not.toContainText('in use');
  await names.name('Marc').click();
  await expect(new PickCommissionsPage(names.page).heading).toBeVisible();
});

test('a member changes their name and their commissions', async ({ server, page }) => {
  const council = await seedCouncil(server.url, { commissions });
  await signIn(page, await council.join('Marc'), '/app/settings');
  const settings = new SettingsPage(page);

  await settings.row('My name').click();
  const name = settings.dialog.getByRole('textbox');
  await name.fill('LÉA');
  await expect(settings.dialog.getByRole('alert')).toContainText('initial');
  await name.fill('Marc D.');
  await name.press('Enter');
  await expect(settings.row('My name')).toContainText('Marc D.');

  await settings.row('My commissions').click();
  const seats = new PickCommissionsPage(page);
  await seats.commission('Urbanism').click();
  await seats.save.click();
  await expect(settings.row('My commissions')).toContainText('Finance, Urbanism');

  await expect(settings.row('Regenerate code')).toBeHidden();
  await expect(settings.row('Delete project')).toBeHidden();
});

test('a member switches to another project', async ({ server, page }) => {
  const town = await seedCouncil(server.url, { commissions });
  const club = await seedCouncil(server.url, { name: 'Rowing Club', creator: 'Marco' });
  await signIn(page, [await town.join('Marc'), club.creator], '/app/settings');
  const settings = new SettingsPage(page);
  await expect(settings.row('Share code')).toContainText(town.code);

  await settings.row('Switch project').click();
  await page.getByRole('radio', { name: 'Rowing Club' }).click();
  await expect(page.getByRole('heading', { name: 'Hello, Marco' })).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await settings.row('Share code').click();

  await expect(new ShareCodePage(page).code).toHaveText(club.code);
});

test('the creator regenerates the code, and those who joined stay', async ({ server, page }) => {
  const council = await seedCouncil(server.url, { commissions });
  const marc = await council.join('Marc');
  await signIn(page, council.creator, '/app/settings');
  const settings = new SettingsPage(page);
  await expect(settings.notifications).toBeEnabled();
  await expectAccessible(page);

  await settings.confirm('Regenerate code');

  const share = new ShareCodePage(page);
  await expect(share.heading).toBeVisible();
  await expect(settings.dialog).toBeHidden();
  const { code } = (await marc.snapshot()).project;
  expect(code).not.toBe(council.code);
  await expect(share.code).toHaveText(code);
});

test('the creator deletes the project, but only after confirming', async ({ server, page }) => {
  const council = await seedCouncil(server.url, { commissions });
  const marc = await council.join('Marc');
  await signIn(page, council.creator, '/app/settings');
  const settings = new SettingsPage(page);

  await settings.row('Delete project').click();
  await expect(settings.dialog).toContainText('Delete Town Council?');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  expect((await marc.send('GET', '/device')).status).toBe(200);

  await settings.confirm('Delete project');
  const welcome = new WelcomePage(page);
  await expect(welcome.heading).toBeVisible();
  await expect(welcome.project('Town Council')).toBeHidden();
  await expect(welcome.dialog).toBeHidden();
  expect((await marc.send('GET', '/device')).status).toBe(410);
});

test('with the toggle off no notification is sent', async ({ server, page }) => {
  const council = await seedCouncil(server.url, { commissions });
  const marc = await council.join('Marc');
  const stored = async () => (await marc.call('GET', '/device')).notificationsOn;
  await signIn(page, marc, '/app/settings');
  const settings = new SettingsPage(page);

  await settings.notifications.click();
  await expect.poll(stored).toBe(false);
  await council.creator.openPoll({ question: 'Unheard', options: ['Yes', 'No'] });
  await page.reload();
  await expect(settings.notifications).not.toBeChecked();

  await settings.notifications.click();
  await expect.poll(stored).toBe(true);
  await council.creator.openPoll({ question: 'Heard', options: ['Yes', 'No'] });
  expect(await marc.notifications()).toMatchObject([{ title: 'Heard' }]);
});

test('Settings says when the system blocks notifications, until it allows them', async ({
  server,
  page,
  context,
}) => {
  const { creator } = await seedCouncil(server.url);
  // Whatever is not on the list is denied.
  await context.grantPermissions([]);
  await signIn(page, creator, '/app/settings');
  const settings = new SettingsPage(page);
  await expect(settings.systemNotice).toBeVisible();

  await context.grantPermissions(['notifications']);

  await expect(settings.systemNotice).toBeHidden();
});
