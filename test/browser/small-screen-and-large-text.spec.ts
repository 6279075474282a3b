import { expect, seedCouncil, signIn } from './fixtures';
import { MeetingEditorPage } from './pages/meetings';
import { findClippedTexts, findShortScrollViews, setFontScale } from './support/layout';
import { ROUTE_NAMES, test } from './support/routes';

test.use({ viewport: { width: 320, height: 568 } });

// French has the longest labels, and United States English has the longest times.
const CONFIGURATIONS = [
  { locale: 'fr-FR', fontScale: 1 },
  { locale: 'fr-FR', fontScale: 2 },
  { locale: 'en-US', fontScale: 2 },
];

for (const { locale, fontScale } of CONFIGURATIONS) {
  test.describe(`${locale}, text at ${fontScale * 100}%`, () => {
    test.use({ locale });

    test('no route has clipped text or too little room to scroll', async ({ page, routes }) => {
      await setFontScale(page, fontScale);
      await routes.checkRoutes(ROUTE_NAMES, async () => {
        await expect.poll(() => findClippedTexts(page)).toEqual([]);
        expect(await findShortScrollViews(page)).toEqual([]);
      });
    });
  });
}

test("input text follows the browser's font size", async ({ page, routes }) => {
  const editor = new MeetingEditorPage(page);
  await setFontScale(page, 2);
  await routes.openRoute('MeetingEditor');

  await expect(editor.title).toHaveCSS('font-size', '32px');
  await expect(editor.start).toHaveCSS('font-size', '32px');
});

test('the header title grows by at most half', async ({ page, routes }) => {
  await page.setViewportSize({ width: 1280, height: 1200 });
  await setFontScale(page, 2);
  await routes.openRoute('Agenda');

  await expect(routes.getHeading('Agenda')).toHaveCSS('font-size', '33px');
});

test("the header is hidden while a phone browser's keyboard is open", async ({ page, routes }) => {
  const editor = new MeetingEditorPage(page);
  await routes.openRoute('MeetingEditor');
  await editor.notes.focus();

  await page.setViewportSize({ width: 320, height: 260 });
  await expect(editor.heading).toBeHidden();

  await page.setViewportSize({ width: 320, height: 568 });
  await expect(editor.heading).toBeVisible();
});

test('a commission name without spaces wraps inside its chip', async ({ page, server }) => {
  const name = 'W'.repeat(40);
  const council = await seedCouncil(server.url, { commissions: { [name]: ['Lea'] } });
  await signIn(page, council.creator, '/app/edit-meeting');
  await expect(new MeetingEditorPage(page).commission(name)).toBeVisible();

  expect(await findClippedTexts(page)).toEqual([]);
});
