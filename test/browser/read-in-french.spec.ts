import type { Page } from '@playwright/test';
import frenchDates from 'dayjs/locale/fr';

import { fr } from '../../src/i18n/fr';
import { expect } from './fixtures';
import { ROUTE_NAMES, test } from './support/routes';

test.use({ locale: 'fr-FR' });

/** Returns the lowercase words of three or more letters in all strings nested in `value`. */
function extractWords(value: unknown): string[] {
  if (typeof value === 'object' && value !== null)
    return Object.values(value).flatMap(extractWords);
  if (typeof value !== 'string') return [];
  const textWithoutPlaceholders = value.replace(/\{\{.*?\}\}/g, ' ');
  return textWithoutPlaceholders.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
}

/** Returns the visible text of the page and its labels for screen readers. */
function readPageTexts(page: Page): Promise<(string | null)[]> {
  return page.evaluate(() => [
    document.body.innerText,
    ...Array.from(document.querySelectorAll('[aria-label]'), (element) => element.ariaLabel),
  ]);
}

test("every word on every route is French or the project's own data", async ({
  page,
  project,
  routes,
}) => {
  const snapshot = await project.council.creator.snapshot();
  const expectedWords = new Set(extractWords([fr, frenchDates, snapshot]));

  await routes.checkRoutes(ROUTE_NAMES, async () => {
    const pageWords = extractWords(await readPageTexts(page));
    expect(pageWords.filter((word) => !expectedWords.has(word))).toEqual([]);
  });
});

test('the document declares its language for screen readers', async ({ page }) => {
  await page.goto('/');

  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});

test('a validation error is in French', async ({ page }) => {
  await page.goto('/app/create');
  await page.getByRole('textbox', { name: 'Nom du projet' }).fill('A');
  await page.getByRole('button', { name: 'Créer' }).click();

  await expect(page.getByRole('alert')).toHaveText([
    'Saisissez au moins 2 caractères.',
    'Ce champ est obligatoire.',
  ]);
});

test('a server error is in French', async ({ page }) => {
  await page.goto('/join/ZZZZ2222');

  await expect(page.getByRole('alert')).toHaveText('Aucun projet ne porte ce code.');
});
