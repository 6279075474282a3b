import { expect, expectAccessible } from './fixtures';
import { findSmallTargets } from './support/layout';
import { ROUTE_NAMES, test } from './support/routes';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no serious violation on any route in ${colorScheme} mode`, async ({
    page,
    routes,
  }) => {
    await page.emulateMedia({ colorScheme });
    await routes.checkRoutes(ROUTE_NAMES, () => expectAccessible(page));
  });
}

test('every touch target is at least 44 points tall', async ({ page, routes }) => {
  await routes.checkRoutes(ROUTE_NAMES, async () => {
    await expect.poll(() => findSmallTargets(page)).toEqual([]);
  });
});

test('the document title follows the route', async ({ page, routes }) => {
  await routes.openRoute('Polls');
  await expect(page).toHaveTitle('Polls · Quorate');
  await page.getByRole('button', { name: 'New poll' }).click();
  await expect(page).toHaveTitle('Poll · Quorate');
});
