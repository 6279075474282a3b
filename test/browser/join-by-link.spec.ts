import { expect, expectAccessible, seedCouncil, signIn, test } from './fixtures';
import { joiningOn } from './pages/joining';

const PLAN = { commissions: { Finance: ['Lea', 'Marc'], Urbanism: ['Inès'] } };

test('a link leads to the agenda in two taps, with the notification prompt unanswered', async ({
  page,
  server,
}) => {
  const council = await seedCouncil(server.url, PLAN);
  const { names, commissions, agendaOf } = joiningOn(page);
  const seen: string[] = [];
  await page.exposeFunction('note', (what: string) => seen.push(what));
  await page.addInitScript(`
    addEventListener('pointerdown', () => note('tap'), true);
    Object.defineProperty(Notification, 'permission', { value: 'default' });
    Notification.requestPermission = () => new Promise(() => note('prompt'));
  `);

  await page.goto(`/join/${council.code}?utm_source=chat`);
  await names.name('Marc').click();
  await expect(commissions.commission('Finance')).toBeChecked();
  await expect(commissions.commission('Urbanism')).not.toBeChecked();
  await expectAccessible(page);
  await commissions.save.click();

  await expect(agendaOf('Marc')).toBeVisible();
  expect(seen).toEqual(['tap', 'tap', 'prompt']);
});

test('a device that has joined opens its agenda, without the server', async ({ page, server }) => {
  const council = await seedCouncil(server.url, PLAN);
  const { agendaOf } = joiningOn(page);
  await signIn(page, await council.join('Marc'));
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith('.copy')));

  await page.route('**/projects/**', (route) => route.abort());
  await page.goto(`/join/${council.code.toLowerCase()}`);
  await expect(agendaOf('Marc')).toBeVisible();
  await expect(page).toHaveURL('/app/agenda');
});

test('a code that the device does not know yet keeps its name', async ({ page, server }) => {
  const council = await seedCouncil(server.url, PLAN);
  await signIn(page, await council.join('Marc'), '/health');
  const path = `/projects/${council.projectId}/code`;
  const { code } = await council.creator.call<{ code: string }>('POST', path, {});

  await page.goto(`/join/${code}`);
  await expect(joiningOn(page).agendaOf('Marc')).toBeVisible();
});

test('an interrupted join resumes where it stopped', async ({ page, server }) => {
  const council = await seedCouncil(server.url, PLAN);
  const { names, commissions, agendaOf } = joiningOn(page);
  await page.goto(`/join/${council.code}`);
  await expect(names.heading).toBeVisible();

  await page.goto('/');
  await names.name('Marc').click();
  await expect(page).toHaveURL('/app/my-commissions');

  await page.reload();
  await expect(commissions.heading).toBeVisible();
  await page.goto(`/join/${council.code}`);
  await commissions.save.click();
  await expect(agendaOf('Marc')).toBeVisible();

  await page.goto('/app/my-name');
  await expect(agendaOf('Marc')).toBeVisible();
});

test('a code that changes before a name is picked leads out, and says why', async ({
  page,
  server,
}) => {
  const council = await seedCouncil(server.url, PLAN);
  const { welcome, names } = joiningOn(page);
  await page.goto(`/join/${council.code}`);
  await expect(names.name('Marc')).toBeVisible();

  await council.creator.call('POST', `/projects/${council.projectId}/code`, {});
  await expect(welcome.dialog).toContainText('The code changed');
  await welcome.button('OK').click();
  await expect(welcome.heading).toBeVisible();
});
