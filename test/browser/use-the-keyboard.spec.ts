import type { Locator, Page } from '@playwright/test';

import { expect } from './fixtures';
import { AgendaPage } from './pages/agenda';
import { ConfirmDialog } from './pages/conflicts';
import { joiningOn } from './pages/joining';
import { MeetingDetailPage, MeetingEditorPage } from './pages/meetings';
import { SettingsPage } from './pages/settings';
import { SetupPage } from './pages/setup';
import { hasVisibleFocus, tabAndPress, tabAndType, tabTo } from './support/keyboard';
import { type RouteName, test } from './support/routes';

test('a project is created and set up by keyboard', async ({ page }) => {
  const { welcome, newProject, share } = joiningOn(page);
  const setup = new SetupPage(page);
  await page.goto('/');

  await tabAndPress(welcome.create, 'Enter');
  await tabAndType(newProject.name, 'Town Council');
  await tabAndType(newProject.firstName, 'Lea\n');
  await tabAndType(setup.newCommission, 'Finance\n');
  await tabAndPress(setup.seat('Lea', 'Finance'), 'Space');
  await expect(setup.seat('Lea', 'Finance')).toBeChecked();
  await tabAndPress(setup.done, 'Enter');

  await expect(share.code).toBeVisible();
});

test('arrow keys move through the seat grid', async ({ page, routes }) => {
  const setup = new SetupPage(page);
  await routes.openRoute('ProjectSetup');
  await tabTo(setup.entry('Lea'));

  for (const key of ['ArrowRight', 'ArrowDown']) await page.keyboard.press(key);

  await expect(setup.seat('Marc', 'Finances')).toBeFocused();
});

test('Escape leaves the seat grid', async ({ page, routes }) => {
  const setup = new SetupPage(page);
  await routes.openRoute('ProjectSetup');
  await tabTo(setup.seat('Lea', 'Finances'));

  for (const key of ['Escape', 'Tab']) await page.keyboard.press(key);

  await expect(setup.done).toBeFocused();
});

test('the seat grid can be skipped', async ({ page, routes }) => {
  await routes.openRoute('ProjectSetup');

  await tabAndPress(page.getByRole('button', { name: 'Skip the grid' }), 'Enter');
  await page.keyboard.press('Tab');

  await expect(new SetupPage(page).done).toBeFocused();
});

test('a member joins by keyboard', async ({ page, project }) => {
  const { welcome, join, names, commissions, agendaOf } = joiningOn(page);
  await page.goto('/');

  await tabAndPress(welcome.join, 'Enter');
  await tabAndType(join.code, project.council.code);
  await tabAndPress(names.name('Marc'), 'Enter');
  await tabAndPress(commissions.save, 'Enter');

  await expect(agendaOf('Marc')).toBeVisible();
});

test('a conflicting meeting is scheduled by keyboard', async ({ page, routes }) => {
  const editor = new MeetingEditorPage(page);
  await routes.openRoute('Agenda');

  await tabAndPress(new AgendaPage(page).newMeeting, 'Enter');
  await tabAndType(editor.title, 'Audit');
  await tabAndPress(editor.commission('Finances'), 'Space');
  await tabAndPress(editor.date, 'Enter');
  await tabTo(editor.dialog.getByRole('button', { name: /selected$/ }));
  // From Thursday 7 January to Tuesday 12 January, which has a meeting at 18:00.
  for (const key of ['ArrowDown', 'ArrowLeft', 'ArrowLeft', 'Enter'])
    await page.keyboard.press(key);
  await tabAndType(editor.start, '1830');
  await tabAndPress(editor.confirmAnyway, 'Enter');
  await tabAndPress(new ConfirmDialog(page).confirm, 'Enter');

  await expect(new MeetingDetailPage(page).title('Audit')).toBeVisible();
});

test('a dialog does not open with the focus on its destructive button', async ({
  page,
  routes,
}) => {
  const settings = new SettingsPage(page);
  await routes.openRoute('Settings');

  await tabAndPress(settings.row('Delete project'), 'Enter');

  await expect(settings.dialog.locator(':focus')).toContainText('Delete Valmont?');
});

test('the floating button never covers the focused row', async ({ page, routes }) => {
  const agenda = new AgendaPage(page);
  await page.setViewportSize({ width: 390, height: 640 });
  await routes.openRoute('Agenda');

  await tabTo(agenda.badges.last());

  const badge = (await agenda.badges.last().boundingBox())!;
  expect(badge.y + badge.height).toBeLessThan((await agenda.newMeeting.boundingBox())!.y);
});

test("Tab moves from a dialog's last button back to its text", async ({ page, routes }) => {
  const settings = new SettingsPage(page);
  await routes.openRoute('Settings');
  await tabAndPress(settings.row('Leave project'), 'Enter');
  await tabTo(settings.dialog.getByRole('button', { name: 'Cancel' }));

  await page.keyboard.press('Tab');

  await expect(settings.dialog.locator(':focus')).toContainText('Leave Valmont?');
});

const CONTROLS: [control: string, routeName: RouteName, locate: (page: Page) => Locator][] = [
  ['filled button', 'MeetingEditor', (page) => new MeetingEditorPage(page).confirmAnyway],
  ['text field', 'MeetingEditor', (page) => new MeetingEditorPage(page).title],
  ['time field', 'MeetingEditor', (page) => new MeetingEditorPage(page).start],
  ['floating button', 'Agenda', (page) => new AgendaPage(page).newMeeting],
  ['header button', 'Agenda', (page) => new AgendaPage(page).switcher],
  ['checkbox', 'ProjectSetup', (page) => new SetupPage(page).seat('Marie-Bernadette', 'Finances')],
  ['switch', 'Settings', (page) => new SettingsPage(page).notifications],
];

for (const [control, routeName, locate] of CONTROLS) {
  test(`a ${control} shows that it has the focus`, async ({ page, routes }) => {
    await routes.openRoute(routeName);

    await tabTo(locate(page));

    expect(await hasVisibleFocus(page)).toBe(true);
  });
}
