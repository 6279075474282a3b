import type { Page } from '@playwright/test';

import { expect, expectAccessible, seedCouncil, test } from './fixtures';
import { joiningOn } from './pages/joining';

function codesSentBy(page: Page): string[] {
  const codes: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/projects/join')) codes.push(request.postDataJSON().code);
  });
  return codes;
}

test('acceptance check 2: Join with a code', async ({ page, server }) => {
  const council = await seedCouncil(server.url, { commissions: { Finance: [], Urbanism: [] } });
  const { welcome, join, names, commissions } = joiningOn(page);
  await page.goto('/');
  await welcome.join.click();
  await expect(join.code).toBeFocused();
  await page.keyboard.type(council.code.toLowerCase());

  await expect(names.name('Lea')).toContainText('in use');
  await names.name('Lea').click();
  await names.button('Pick another name').click();
  await names.add('Marc');
  await commissions.commission('Finance').check();
  await commissions.save.click();

  await expect(page.getByText('No meetings yet — schedule the first one.')).toBeVisible();
  const { members, memberships } = await council.creator.snapshot();
  const marc = members.find(({ firstName }) => firstName === 'Marc')!;
  expect(marc.claimed).toBe(true);
  expect(memberships).toEqual([
    { memberId: marc.id, commissionId: council.commissionId('Finance') },
  ]);
});

test('acceptance check 3: Bad code', async ({ page, server }) => {
  const council = await seedCouncil(server.url);
  const { join } = joiningOn(page);
  const now = Date.now();
  await page.clock.setFixedTime(now);
  await page.goto('/join');

  for (const last of 'ABCDEFGHJ') {
    await join.code.fill(`ZZZZ999${last}`);
    await expect(join.error).toHaveText('No project with this code.');
  }
  await expectAccessible(page);
  await join.code.fill('ZZZZ999K');
  await expect(join.countdown).toHaveText('Try again in 10:00.');
  await expect(join.code).not.toBeEditable();

  await page.clock.setFixedTime(now + 65_000);
  await page.reload();
  await expect(join.countdown).toHaveText('Try again in 8:55.');
  await expect(join.submit).toBeDisabled();

  await page.clock.setFixedTime(now + 600_000);
  await expect(join.code).toBeEditable();

  // Only the device's clock has moved, so the server still refuses, the right code included.
  await join.code.fill(council.code);
  await expect(join.countdown).toBeVisible();
});

test('a code is understood however it is typed or pasted', async ({ page, server }) => {
  const { join } = joiningOn(page);
  const link = `${server.url}/join/K7MP4XRD`;
  const typed = ['k7mp4xrd', 'K7MP 4XRD', ' k7mp-4xrd. ', 'Code : k7mp 4xrd'];
  const pasted = [
    `${link}?utm_source=chat`,
    `Join Assembly on Quorate.\nCode: K7MP4XRD\n${link}\nLea`,
  ];
  const sent = codesSentBy(page);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  for (const text of [...typed, ...pasted]) {
    await page.goto('/join');
    if (typed.includes(text)) await join.code.pressSequentially(text);
    else {
      await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
      await join.code.press('ControlOrMeta+V');
    }
    await expect(join.error).toHaveText('No project with this code.');
    expect(sent.splice(0), text).toEqual(['K7MP4XRD']);
  }
});

test('what cannot be a code is explained, and costs no attempt', async ({ page }) => {
  const { join } = joiningOn(page);
  const sent = codesSentBy(page);
  await page.goto('/join/K7MP4');
  await expect(join.error).toHaveText('A code has 8 characters. Some are missing.');

  await join.code.fill('K7MP4XR');
  await expect(join.error).toBeHidden();
  await join.code.press('0');
  await expect(join.error).toContainText('Codes have no 0, O, 1 or I.');
  await join.submit.click();
  await join.code.fill('K7MP4XRD or B3NQ5YSE');
  await expect(join.error).toContainText('several codes');
  expect(sent).toEqual([]);
});

test('offline, joining waits for the connection', async ({ page, context, server }) => {
  const council = await seedCouncil(server.url);
  const { join, names } = joiningOn(page);
  await page.goto('/join');
  await expect(join.heading).toBeVisible();

  await context.setOffline(true);
  await join.code.fill(council.code);
  await expect(page.getByText('Connect to join.')).toBeVisible();
  await expect(join.submit).toBeDisabled();

  await context.setOffline(false);
  await expect(names.name('Lea')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText('Connect to join.')).toBeVisible();
  await expect(names.notListed).toBeDisabled();
});
