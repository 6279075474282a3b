import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import { AgendaPage } from './pages/agenda';
import { MeetingDetailPage, MeetingEditorPage } from './pages/meetings';
import { SettingsPage } from './pages/settings';
import { SetupPage } from './pages/setup';
import { ROUTE_NAMES, type RouteName, test } from './support/routes';

const ROUTES_WITHOUT_BACK_BUTTON: RouteName[] = ['Agenda', 'Commissions', 'Polls', 'Settings'];

/** Each form with free text: its tab, the buttons that open it, and one of its fields. */
const FORMS = [
  { tab: 'Agenda', buttons: ['New meeting'], field: 'Title' },
  { tab: 'Polls', buttons: ['New poll'], field: 'Question' },
  {
    tab: 'Settings',
    buttons: ['Switch project', 'Create or join', 'Create a project'],
    field: 'Project name',
  },
  { tab: 'Commissions', buttons: ['Members and seats'], field: 'Add a member by first name' },
  { tab: 'Commissions', buttons: ['Members and seats', 'Paste a list'], field: 'Your list' },
  { tab: 'Commissions', buttons: ['Members and seats', 'Edit Marc'], field: 'First name' },
];

async function openForm(page: Page, tab: string, buttons: string[]): Promise<void> {
  await page.getByRole('tab', { name: tab }).click();
  for (const name of buttons) await page.getByRole('button', { name }).click();
}

test('a reload stays on the same screen on every route', async ({ page, routes }) => {
  await routes.checkRoutes(ROUTE_NAMES, async (routeName) => {
    await page.reload();
    await expect(routes.getHeading(routeName)).toBeVisible();
  });
});

test('the back button of a screen opened by its URL leads home', async ({ page, routes }) => {
  const routeNames = ROUTE_NAMES.filter((name) => !ROUTES_WITHOUT_BACK_BUTTON.includes(name));
  await routes.checkRoutes(routeNames, async (routeName) => {
    await page.getByRole('button', { name: /^(Back|Close)$/ }).click();
    await expect(routes.getHeading(routeName === 'PickName' ? 'Welcome' : 'Agenda')).toBeVisible();
  });
});

test('browser Back and Forward retrace screens and tabs', async ({ page, routes }) => {
  await routes.openRoute('Agenda');
  await page.getByRole('tab', { name: 'Polls' }).click();
  await page.getByRole('button', { name: 'Quel jour' }).click();
  await expect(routes.getHeading('PollDetail')).toBeVisible();

  await page.goBack();
  await expect(routes.getHeading('Polls')).toBeVisible();
  await page.goBack();
  await expect(routes.getHeading('Agenda')).toBeVisible();
  await page.goForward();
  await expect(routes.getHeading('Polls')).toBeVisible();
});

test('browser Back after saving a meeting skips the editor', async ({ page, routes }) => {
  const editor = new MeetingEditorPage(page);
  await routes.openRoute('Agenda');
  await new AgendaPage(page).newMeeting.click();
  await editor.fill({ title: 'Audit', commissions: ['Finances'] });
  await editor.confirm.click();
  await expect(new MeetingDetailPage(page).title('Audit')).toBeVisible();

  await page.goBack();

  await expect(routes.getHeading('Agenda')).toBeVisible();
});

test("browser Back to another tab closes the first tab's dialog", async ({ page, routes }) => {
  const settings = new SettingsPage(page);
  await routes.openRoute('Agenda');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await settings.row('Leave project').click();
  await expect(settings.dialog).toBeVisible();

  await page.goBack();

  await expect(settings.dialog).toBeHidden();
});

test('"Discard" after browser Back leaves the form', async ({ page, routes }) => {
  const setup = new SetupPage(page);
  await routes.openRoute('Agenda');
  await openForm(page, 'Commissions', ['Members and seats']);
  await setup.newMember.fill('Nadia');

  await page.goBack();
  await setup.inDialog('Discard');

  await expect(routes.getHeading('Commissions')).toBeVisible();
  await expect(page).toHaveURL('/app/commissions');
});

for (const { tab, buttons, field } of FORMS) {
  test.describe(`with unsaved text in "${field}"`, () => {
    const getField = (page: Page) => page.getByRole('textbox', { name: field, exact: true });

    test.beforeEach(async ({ page, routes }) => {
      await routes.openRoute('Agenda');
      await openForm(page, tab, buttons);
      await getField(page).fill('Nadia');
    });

    test('browser Back asks first, and "Keep editing" stays on the form', async ({ page }) => {
      const formUrl = page.url();

      await page.goBack();
      await page.getByRole('button', { name: 'Keep editing' }).click();

      await expect(getField(page)).toHaveValue('Nadia');
      await expect(page).toHaveURL(formUrl);
    });

    test('a reload asks first', async ({ page }) => {
      const dialogPromise = page.waitForEvent('dialog');

      await page.evaluate(() => void setTimeout(() => location.reload()));

      const dialog = await dialogPromise;
      await dialog.dismiss();
      expect(dialog.type()).toBe('beforeunload');
    });
  });
}
