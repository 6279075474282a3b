import { seedBusyTuesday, tuesday, urbanismEditor } from '../server/busyTuesday';
import { expect, expectAccessible, signIn, test } from './fixtures';
import { ConfirmDialog, ConflictPanel } from './pages/conflicts';

async function plan(page, council, slot?) {
  await signIn(page, await council.join('Hugo'), urbanismEditor(council, slot));
  await page.getByRole('textbox', { name: 'Title' }).fill('Station plan');
  return new ConfirmDialog(page);
}

const confirmAnyway = (page) => page.getByRole('button', { name: 'Confirm anyway' }).click();
const titlesIn = async ({ creator }) =>
  (await creator.snapshot()).meetings.map(({ title }) => title);
const expectSaved = (page) => expect(page).toHaveURL(/app\/meetings\//);

test('the dialog names who will be double-booked, and only its button saves', async ({
  page,
  server,
}) => {
  const council = await seedBusyTuesday(server.url);
  const dialog = await plan(page, council);

  await confirmAnyway(page);
  await expect(dialog.box).toHaveAccessibleName('Double-book 1 person?');
  await expect(dialog.rows).toHaveText([/^MarcBudget reviewTue 12 Jan.*18:00–\u206019:30$/]);
  await expectAccessible(page);

  await dialog.back.click();
  expect(await titlesIn(council)).toEqual(['Budget review']);

  await confirmAnyway(page);
  await dialog.confirm.click();
  await expectSaved(page);
  expect(await titlesIn(council)).toEqual(['Budget review', 'Station plan']);
});

test('another device books the slot while the dialog is open', async ({ page, server }) => {
  const council = await seedBusyTuesday(server.url);
  const dialog = await plan(page, council);
  await confirmAnyway(page);
  await expect(dialog.rows).toHaveCount(1);

  await council.book('Pool hours', 'Sports', '19:30', '21:00');
  await dialog.confirm.click();
  await expect(dialog.box.getByRole('alert')).toContainText('The conflicts have changed.');
  await expect(dialog.rows).toHaveText([/Ines.*New.*Pool hours/, /^MarcBudget review/]);
  expect(await titlesIn(council)).not.toContain('Station plan');

  await dialog.confirm.click();
  await expectSaved(page);
});

test('a conflict that goes away under the dialog is asked about again', async ({
  page,
  server,
}) => {
  const council = await seedBusyTuesday(server.url);
  const dialog = await plan(page, council);
  await confirmAnyway(page);
  await expect(dialog.rows).toHaveCount(1);

  await council.creator.cancel(council.budget);
  await dialog.confirm.click();
  await expect(dialog.box).toContainText('The conflicts were resolved in the meantime.');
  await expect(dialog.confirm).toHaveText('Confirm');

  await dialog.confirm.click();
  await expectSaved(page);
});

test('a plain Confirm that loses the race opens the dialog instead of saving', async ({
  page,
  server,
}) => {
  const council = await seedBusyTuesday(server.url);
  const dialog = await plan(page, council, tuesday('20:00', '21:00'));
  await page.route(`${server.url}/meetings`, async (route) => {
    await council.book('Pool hours', 'Sports', '19:30', '21:00');
    await route.continue();
  });

  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await expect(dialog.rows).toHaveText([/Ines.*New.*Pool hours/]);
  await dialog.back.click();
  await expect(new ConflictPanel(page).list).toContainText('Ines');
  await expect(page.getByRole('button', { name: 'Confirm anyway' })).toBeEnabled();
  expect(await titlesIn(council)).not.toContain('Station plan');
});
