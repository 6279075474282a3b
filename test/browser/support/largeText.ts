import type { Page } from '@playwright/test';

import { expect, expectAccessible } from '../fixtures';
import {
  findClippedTexts,
  findShortScrollViews,
  findSmallTargets,
  findSplitWords,
  setFontScale,
} from './layout';
import { test as base } from './routes';

/** Runs on the smallest supported screen, with text at 200%. */
export const test = base.extend({
  viewport: { width: 320, height: 568 },
  page: async ({ page }, provide) => {
    await setFontScale(page, 2);
    await provide(page);
  },
});

/** Runs the layout checks on the page's current state, then axe in both colour schemes. */
export async function expectUsable(page: Page): Promise<void> {
  for (const findDefects of [
    findClippedTexts,
    findSplitWords,
    findSmallTargets,
    findShortScrollViews,
  ])
    await expect.poll(() => findDefects(page), findDefects.name).toEqual([]);

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
}
