import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function seriousFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`)
    );
}

/** Polls, since text that is still fading in has too little contrast. */
export async function expectAccessible(page: Page): Promise<void> {
  await expect.poll(() => seriousFindings(page), { timeout: 30_000 }).toEqual([]);
}
