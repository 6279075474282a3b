import type { Page } from '@playwright/test';

import type { Device } from '../../server/device';
import { vaultEntries } from '../../server/session';

/** Opens `path` on a device that has already joined, in one project or in several. */
export async function signIn(page: Page, as: Device | Device[], path = '/'): Promise<void> {
  await page.goto('/health');
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    await vaultEntries([as].flat())
  );
  await page.goto(path);
}
