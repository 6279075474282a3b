import { expect, expectAccessible } from './fixtures';
import { openAs, test } from './support/planning';

test.beforeEach(({ page, council }) => openAs(page, council.creator, '/app/edit-meeting'));

test('typing a start keeps the length, and text that is no time stays to be put right', async ({
  page,
  editor,
}) => {
  await editor.fill({ end: '19h30' });
  await editor.date.press('Tab');
  await page.keyboard.type('2015');
  await editor.start.blur();
  await expect(editor.start).toHaveValue('20:15');
  await expect(editor.end).toHaveValue('21:45');

  await editor.end.click();
  await page.keyboard.type('21:75');
  await editor.end.blur();
  await expect(editor.end).toHaveAccessibleDescription('Enter a time, such as 18:30.');
  await expect(editor.end).toHaveValue('21:75');
  await expect(editor.confirm).toBeDisabled();
});

test('a time is picked without the keyboard', async ({ page, editor }) => {
  await editor.button('Pick a time: Start').click();
  await editor.dialog.getByRole('radio', { name: '09', exact: true }).click();
  await expectAccessible(page);
  await editor.dialog.getByRole('radio', { name: '09:30' }).click();
  await expect(editor.dialog).toBeHidden();
  await expect(editor.start).toHaveValue('09:30');
  await expect(editor.end).toHaveValue('10:30');
});

test('a day is picked with the keyboard alone', async ({ page, editor }) => {
  await editor.date.press('Enter');
  await expectAccessible(page);
  await editor.button('Next year', editor.dialog).press('Tab');
  await expect(
    editor.button('Thursday 7 January 2055, today, selected', editor.dialog)
  ).toBeFocused();
  for (const key of ['PageDown', 'ArrowDown', 'ArrowRight', 'Enter'])
    await page.keyboard.press(key);
  await expect(editor.date).toContainText('Mon 15 Feb');
  await expect(editor.date).toBeFocused();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('"6:30" is in the evening, and "8" follows it', async ({ editor }) => {
    await editor.fill({ date: '2055-01-12', start: '6:30', end: '8', location: 'Annex' });
    await expect(editor.date).toContainText('Tue, Jan 12');
    await expect(editor.start).toHaveValue('6:30 PM');
    await expect(editor.end).toHaveValue('8:00 PM');
  });
});
