import type { Page } from '@playwright/test';

const DEFAULT_FONT_SIZE = 16;
const MIN_TARGET_SIZE = 44;
const MIN_SCROLL_VIEW_HEIGHT = 160;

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
      if (
        !parent.checkVisibility({ opacityProperty: true }) ||
        parent.closest('.sr-only, textarea')
      )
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

/** Returns each time range, and each word of up to 12 letters, that is split across lines. */
export function findSplitWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const splitWords: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const textNode = walker.currentNode;
      for (const match of textNode.textContent!.matchAll(/\d\d:\d\d–\D?\d\d:\d\d|\p{L}+/gu)) {
        const [word] = match;
        const range = document.createRange();
        range.setStart(textNode, match.index);
        range.setEnd(textNode, match.index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (word.length <= 12 && lineTops.size > 1) splitWords.push(word);
      }
    }
    return splitWords;
  });
}

/** Returns the height of each vertical scroll view that pinned content has left too little room. */
export function findShortScrollViews(page: Page): Promise<number[]> {
  return page.locator('div').evaluateAll(
    (elements, minHeight) =>
      elements
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .filter(
          ({ clientHeight, scrollHeight }) => clientHeight < Math.min(scrollHeight - 1, minHeight)
        )
        .map(({ clientHeight }) => clientHeight),
    MIN_SCROLL_VIEW_HEIGHT
  );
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
