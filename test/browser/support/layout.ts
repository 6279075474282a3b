import type { Page } from '@playwright/test';

const DEFAULT_FONT_SIZE = 16;
const MIN_TARGET_SIZE = 44;

/** Changes the browser's default font size setting. Call it before the app loads. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale },
  });
}

/**
 * Returns each text that extends past the left or right edge of an ancestor that clips it.
 * Text in a horizontal scroll view, and text truncated with an ellipsis, is not reported.
 */
export function findClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const clippedTexts: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const textNode = walker.currentNode;
      const parent = textNode.parentElement!;
      if (!parent.checkVisibility({ opacityProperty: true }) || parent.closest('.sr-only'))
        continue;

      const range = document.createRange();
      range.selectNodeContents(textNode);
      let textBounds = range.getBoundingClientRect();
      // A space at the end of a wrapped line counts towards the bounds.
      const tolerance = parseFloat(getComputedStyle(parent).fontSize) / 3;
      for (let element: Element | null = parent; element; element = element.parentElement) {
        const { overflowX, textOverflow } = getComputedStyle(element);
        const bounds = element.getBoundingClientRect();
        if (textOverflow === 'ellipsis') textBounds = bounds;
        if (overflowX === 'visible') continue;
        if (overflowX !== 'hidden') break;
        const overflow = Math.max(bounds.left - textBounds.left, textBounds.right - bounds.right);
        if (overflow > tolerance) {
          clippedTexts.push(textNode.textContent!);
          break;
        }
      }
    }
    return clippedTexts;
  });
}

/** Returns the name of each visible control whose touch target is less than 44 points tall. */
export function findSmallTargets(page: Page): Promise<string[]> {
  const controls = page.locator(
    'button, label, textarea, input:not(label *), [role=radio], [role=checkbox], [role=tab]'
  );
  return controls
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter((element) => Math.round(element.getBoundingClientRect().height) < minSize)
          .map((element) => element.getAttribute('aria-label') ?? element.textContent!),
      MIN_TARGET_SIZE
    );
}
