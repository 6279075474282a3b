import { expect } from './fixtures';
import { MeetingEditorPage } from './pages/meetings';
import { WeekPage } from './pages/week';
import { expectUsable, test } from './support/largeText';
import { at } from './support/planning';
import type { RouteName } from './support/routes';

const OVERLAYS: [routeName: RouteName, openerName: string][] = [
  ['Agenda', 'Filter by commission'],
  ['Agenda', 'Valmont, switch project'],
  ['Agenda', 'Conflict: see what clashes with it'],
  ['MeetingEditor', 'Date, Tue 12 Jan'],
  ['MeetingEditor', 'Pick a time: Start'],
  ['MeetingEditor', 'Confirm anyway'],
  ['MeetingDetail', 'Find a free slot'],
  ['MeetingDetail', 'Cancel meeting'],
  ['MeetingDetail', 'Delete'],
  ['PickName', 'in use'],
  ['PickName', "I'm not listed"],
  ['ProjectSetup', 'Edit Finances'],
  ['ProjectSetup', 'Edit Marc'],
  ['ShareCode', 'Who is missing?'],
  ['Commissions', 'New commission'],
  ['PollDetail', 'Close poll'],
  ['Settings', 'Leave project'],
];

for (const [routeName, openerName] of OVERLAYS) {
  test(`${routeName}: "${openerName}" opens an accessible overlay`, async ({ page, routes }) => {
    const opener = page.getByRole('button', { name: openerName }).first();
    const overlay = page.getByRole('dialog');
    await routes.openRoute(routeName);

    await opener.press('Enter');
    await expect(overlay.locator(':focus')).toBeVisible();
    await expectUsable(page);

    await page.keyboard.press('Escape');
    await expect(overlay).toBeHidden();
    await expect(opener).toBeFocused();
  });
}

test("a tall dialog's buttons are visible without scrolling", async ({ page, routes }) => {
  await routes.openRoute('MeetingEditor');

  await page.getByRole('button', { name: 'Confirm anyway' }).click();

  await expect(page.getByRole('button', { name: 'Go back' })).toBeInViewport({ ratio: 1 });
});

test('a dialog that browser Back opens above a sheet is accessible', async ({ page, routes }) => {
  const editor = new MeetingEditorPage(page);
  await routes.openRoute('Agenda');
  await editor.button('New meeting').click();
  await editor.title.fill('Audit');
  await editor.date.click();
  await expect(editor.dialog).toBeVisible();

  await page.goBack();

  await expect(editor.dialog).toHaveAccessibleName('Discard your changes?');
  await expectUsable(page);
});

test('the week view and its day sheet are accessible', async ({ page, project, routes }) => {
  const week = new WeekPage(page);
  const shortMeeting = {
    title: 'Signing',
    commissions: ['Finances'],
    ...at('11:00', '11:05', '01-07'),
  };
  await project.council.creator.schedule(shortMeeting);
  await routes.openRoute('Agenda');

  await week.show('Week');
  await expect(week.meeting('Signing')).toBeVisible();
  await expectUsable(page);

  await week.button(/^Today, Thursday/).click();
  await expect(week.meeting('Signing', week.sheet)).toBeVisible();
  await expectUsable(page);
});
