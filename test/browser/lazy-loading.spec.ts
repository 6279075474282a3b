import type { Page } from '@playwright/test';

import { ICON_FONT_PATH } from '../../src/theme/iconNames';
import { expect, seedCouncil, signIn, test } from './fixtures';
import { AgendaPage } from './pages/agenda';

const GESTURES_BUNDLE_URL = '**/gestureComponents-*.js';

async function openAgenda(page: Page, serverUrl: string) {
  const council = await seedCouncil(serverUrl, { commissions: { Finance: ['Lea'] } });
  await signIn(page, council.creator);
  return new AgendaPage(page);
}

test('the subset of the icon font is the only font downloaded', async ({ page, server }) => {
  const fontPaths: string[] = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'font') fontPaths.push(new URL(request.url()).pathname);
  });

  const agenda = await openAgenda(page, server.url);

  await expect(agenda.newMeeting).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toEqual(['loaded']);
  expect([...new Set(fontPaths)]).toEqual([ICON_FONT_PATH]);
});

test('a sheet opens once the failed download of its bundle is retried', async ({
  page,
  server,
}) => {
  await page.route(GESTURES_BUNDLE_URL, (route) => route.abort());
  const failedRequest = page.waitForRequest(GESTURES_BUNDLE_URL);
  const agenda = await openAgenda(page, server.url);
  await agenda.filter.click();
  await failedRequest;

  await page.unroute(GESTURES_BUNDLE_URL);

  await expect(agenda.sheet).toBeVisible();
});
