import type { Locator, Page } from '@playwright/test';

const MAX_TAB_PRESSES = 60;

/** Presses Tab until `target` has the focus. */
export async function tabTo(target: Locator): Promise<void> {
  const element = (await target.elementHandle())!;
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await element.evaluate((node) => node === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`${target} did not receive the focus within ${MAX_TAB_PRESSES} Tab presses.`);
}

export async function tabAndPress(target: Locator, key: 'Enter' | 'Space'): Promise<void> {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

export async function tabAndType(target: Locator, text: string): Promise<void> {
  await tabTo(target);
  await target.page().keyboard.type(text);
}

/** Compares screenshots of the focused element with and without the focus, then restores it. */
export async function hasVisibleFocus(page: Page): Promise<boolean> {
  const element = (await page.locator(':focus').elementHandle())!;
  // The focus ring of a checkbox or switch is drawn on its enclosing label.
  const clip = (await page.locator('label:has(:focus), :focus').first().boundingBox())!;
  const focusedImage = await page.screenshot({ clip });
  await element.evaluate((node) => node.blur());
  const blurredImage = await page.screenshot({ clip });
  await element.focus();
  return !focusedImage.equals(blurredImage);
}
