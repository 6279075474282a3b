import type { Page } from '@playwright/test';
import { DAY, HOUR, toSlot } from '@quorate/core';

import { storedAs } from '../../src/stores/keys';
import { expect, expectAccessible, seedCouncil, signIn, test } from './fixtures';
import { AgendaPage } from './pages/agenda';
import { MeetingDetailPage, MeetingEditorPage } from './pages/meetings';
import { startUpgradableServer } from './support/upgradableServer';

const inDays = (days: number) =>
  toSlot({ from: Date.now() + days * DAY, to: Date.now() + days * DAY + HOUR });
const bannerOn = (page: Page) => page.getByRole('main').getByText('Offline — showing saved data');
const appIsKept = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');

async function marcWithSavedAgenda(page: Page, serverUrl: string) {
  const council = await seedCouncil(serverUrl, { commissions: { Finance: ['Lea', 'Marc'] } });
  const schedule = (title: string, days: number) =>
    council.creator.schedule({
      title,
      commissions: ['Finance'],
      notes: 'Bring the figures',
      ...inDays(days),
    });
  await schedule('Budget review', 40);
  await signIn(page, await council.join('Marc'));
  const copyKey = storedAs.copy(council.projectId);
  await expect
    .poll(() => page.evaluate((key) => localStorage.getItem(key), copyKey))
    .toContain('Budget review');
  return { schedule, copyKey, agenda: new AgendaPage(page) };
}

test.describe('with the app kept on the device', () => {
  test.use({ serviceWorkers: 'allow' });

  for (const timezoneId of ['Europe/Paris', 'America/Martinique', 'Pacific/Auckland']) {
    test(`acceptance check 10: Offline (${timezoneId})`, async ({ newDevice, server }) => {
      const page = await newDevice({ timezoneId });
      const { agenda } = await marcWithSavedAgenda(page, server.url);
      await appIsKept(page);

      await page.context().setOffline(true);
      await page.reload();

      await expect(bannerOn(page)).toBeVisible();
      await expect(agenda.meeting('Budget review')).toBeVisible();
      await expect(agenda.newMeeting).toBeDisabled();
      await expectAccessible(page);

      await page.close();
      for (const days of [8, 30]) {
        await test.step(`a cold start after ${days} days offline`, async () => {
          await page.context().clock.setSystemTime(Date.now() + days * DAY);
          const later = await page.context().newPage();
          await later.goto('/');
          await expect(bannerOn(later)).toBeVisible();
          await new AgendaPage(later).meeting('Budget review').click();
          const detail = new MeetingDetailPage(later);
          await expect(detail.text('Bring the figures')).toBeVisible();
          await expect(detail.edit).toBeDisabled();
          await later.close();
        });
      }
    });
  }

  test('the app can be added to the home screen', async ({ page, request }) => {
    await page.goto('/');
    const address = await page.locator('link[rel=manifest]').getAttribute('href');
    const manifest = await (await request.get(address!)).json();
    expect(manifest).toMatchObject({ name: 'Quorate', start_url: '/', display: 'standalone' });
    expect(manifest.icons.map(({ sizes }) => sizes)).toEqual(
      expect.arrayContaining(['192x192', '512x512'])
    );
    for (const { src } of manifest.icons) await expect(await request.get(src)).toBeOK();
  });

  test('a new release is picked up by itself, but never over an open form', async ({
    newDevice,
    server,
  }) => {
    const proxy = await startUpgradableServer(server.url);
    const page = await newDevice({ baseURL: proxy.url });
    const { agenda } = await marcWithSavedAgenda(page, server.url);
    await appIsKept(page);
    await agenda.newMeeting.click();
    const editor = new MeetingEditorPage(page);
    // No commission yet, so no call: one made during the handover puts it off for minutes.
    await editor.fill({ title: 'Audit' });

    proxy.upgrade();
    await page.evaluate(() => {
      document.dispatchEvent(new Event('visibilitychange'));
      return new Promise((arrived) =>
        navigator.serviceWorker.addEventListener('controllerchange', () => arrived(true))
      );
    });

    await expect(editor.title).toHaveValue('Audit');
    await editor.fill({ commissions: ['Finance'] });
    await editor.confirm.click();
    await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
    await expect(new MeetingDetailPage(page).title('Audit')).toBeVisible();
    proxy.stop();
  });
});

test('an open form keeps its text offline, queues nothing, and all refreshes on return', async ({
  page,
  context,
  server,
}) => {
  const { agenda, schedule } = await marcWithSavedAgenda(page, server.url);
  await agenda.newMeeting.click();
  const editor = new MeetingEditorPage(page);
  await editor.fill({ title: 'Audit', commissions: ['Finance'] });

  await context.setOffline(true);
  await expect(bannerOn(page)).toBeVisible();
  await expect(editor.confirm).toBeDisabled();
  await expect(editor.text('Connect to make changes.')).toBeVisible();
  await schedule('Planned meanwhile', 20);

  await context.setOffline(false);
  await expect(editor.confirm).toBeEnabled();
  await expect(editor.title).toHaveValue('Audit');
  await editor.button('Close').click();
  await editor.answer('Discard');
  await expect(agenda.meeting('Planned meanwhile')).toBeVisible();
  await expect(agenda.meeting('Audit')).toHaveCount(0);
  await expect(bannerOn(page)).toBeHidden();
});

const FAILINGS = {
  'cannot be reached': (route) => route.abort(),
  'takes over ten seconds': () => 'no answer',
  'is hidden by a Wi-Fi portal': (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' }),
  'is down behind its proxy': (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }),
};

for (const [failing, answer] of Object.entries(FAILINGS)) {
  test(`the saved agenda shows under the banner while the server ${failing}`, async ({
    page,
    server,
  }) => {
    const { agenda, schedule } = await marcWithSavedAgenda(page, server.url);
    await page.route(/\/(projects|notifications|device|health)\b/, answer);
    await page.reload();

    await expect(agenda.meeting('Budget review')).toBeVisible();
    await expect(bannerOn(page)).toBeVisible({ timeout: 30_000 });
    await expect(agenda.newMeeting).toBeDisabled();

    await schedule('Planned meanwhile', 20);
    await page.unrouteAll();
    await expect(agenda.meeting('Planned meanwhile')).toBeVisible({ timeout: 30_000 });
    await expect(bannerOn(page)).toBeHidden();
  });
}

const DAMAGE = {
  'cut short': (copy) => copy.slice(0, 200),
  'of another shape': (copy) => copy.replace('"members":[', '"people":['),
};

for (const [damaged, damage] of Object.entries(DAMAGE)) {
  test(`a copy that is ${damaged} costs no project, and is fetched again`, async ({
    page,
    server,
  }) => {
    const { agenda, copyKey } = await marcWithSavedAgenda(page, server.url);
    await page.goto('/health');
    const copy = await page.evaluate((key) => localStorage.getItem(key), copyKey);
    await page.evaluate(([key, text]) => localStorage.setItem(key, text), [copyKey, damage(copy)]);

    await page.route('**/snapshot', (route) => route.abort());
    await page.goto('/');
    await expect(page.getByRole('heading', { name: 'Town Council' })).toBeVisible();
    await expect(page.getByText('This project is not saved on this device yet.')).toBeVisible();
    await expectAccessible(page);

    await page.unrouteAll();
    await expect(agenda.meeting('Budget review')).toBeVisible();
  });
}
