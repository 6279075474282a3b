import { expect, expectAccessible } from './fixtures';
import { at, openAs, storedMeetings, test } from './support/planning';

const BUDGET = { title: 'Budget review', commissions: ['Finance'], ...at('18:00', '19:30') };

test("another device's changes show without a refresh", async ({ page, council, detail }) => {
  const meeting = await council.creator.schedule(BUDGET);
  await openAs(page, await council.join('Marc'), `/app/meetings/${meeting.id}`);
  await expect(detail.text('18:00–19:30')).toBeVisible();

  await council.creator.edit(meeting, at('20:00', '21:00'));
  await expect(detail.text('20:00–21:00')).toBeVisible();
  await council.creator.schedule({
    title: 'Site visit',
    commissions: ['Urbanism'],
    ...at('20:30', '22:00'),
  });
  await expect(detail.conflicts).toContainText('Site visit');
  await council.creator.call('DELETE', `/meetings/${meeting.id}`);
  await expect(detail.text('This meeting was deleted.')).toBeVisible();
  await expectAccessible(page);
});

test('any member cancels a meeting, after being asked, and cannot delete it', async ({
  page,
  council,
  detail,
}) => {
  const { id } = await council.creator.schedule(BUDGET);
  await openAs(page, await council.join('Inès'), `/app/meetings/${id}`);
  await detail.cancel.click();
  await expectAccessible(page);
  await detail.answer('Keep it');
  await expect(detail.delete).toBeHidden();
  expect(await storedMeetings(council)).toMatchObject([{ status: 'scheduled' }]);

  await detail.cancel.click();
  await detail.answer('Cancel meeting');
  await expect(detail.text('This meeting was cancelled.')).toBeVisible();
  await expect(detail.edit).toBeHidden();
  expect(await storedMeetings(council)).toMatchObject([{ status: 'cancelled' }]);
});

test('cancelling a meeting that has just moved says so and asks again', async ({
  page,
  council,
  detail,
}) => {
  const meeting = await council.creator.schedule(BUDGET);
  await openAs(page, await council.join('Inès'), `/app/meetings/${meeting.id}`);
  await detail.cancel.click();
  await council.creator.edit(meeting, at('20:00', '21:00'));
  await detail.answer('Cancel meeting');

  await expect(detail.dialog).toContainText('This meeting was changed by someone else.');
  await expect(detail.dialog).toContainText(/20:00–\u206021:00/);
  await detail.answer('Cancel meeting');
  await expect(detail.text('This meeting was cancelled.')).toBeVisible();
});

test('its creator deletes a meeting, after being asked', async ({ page, council, detail }) => {
  const { id } = await council.creator.schedule(BUDGET);
  await openAs(page, council.creator, `/app/meetings/${id}`);
  await detail.delete.click();
  await expectAccessible(page);
  await detail.answer('Delete');
  await expect(page).toHaveURL(/\/app\/agenda$/);
  expect(await storedMeetings(council)).toEqual([]);
});

test('a meeting from years ago opens, and again when the server is out of reach', async ({
  page,
  council,
  detail,
}) => {
  const { id } = await council.creator.schedule({
    ...BUDGET,
    start: '2020-03-03T17:00:00Z',
    end: '2020-03-03T18:00:00Z',
  });
  await openAs(page, council.creator, `/app/meetings/${id}`);
  await expect(detail.text('Tuesday 3 March 2020')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Budget review');

  await page.route(/:\d+\/(projects|meetings)\//, (route) => route.abort());
  await page.reload();
  await expect(detail.text('Offline — showing saved data')).toBeVisible();
  await expect(detail.title('Budget review')).toBeVisible();
  await expect(detail.edit).toBeDisabled();
});

test('an address that names no meeting leads back to the agenda', async ({
  page,
  council,
  detail,
}) => {
  await openAs(page, council.creator, '/app/meetings/nonsense');
  await detail.button('Go to the agenda').click();
  await expect(page).toHaveURL(/\/app\/agenda$/);
});

test.describe('on a phone in Martinique', () => {
  test.use({ timezoneId: 'America/Martinique' });
  const july = { start: '2055-07-06T16:00:00.000Z', end: '2055-07-06T17:00:00.000Z' };

  test('a Paris meeting shows both times, and a new title changes neither', async ({
    page,
    council,
    editor,
    detail,
  }) => {
    const { id } = await council.creator.schedule({ ...BUDGET, ...july });
    await openAs(page, council.creator, `/app/meetings/${id}`);
    await expect(detail.text('12:00–13:00')).toBeVisible();
    await expect(detail.text('18:00–19:00 in Europe/Paris, where it was scheduled')).toBeVisible();

    await detail.edit.click();
    await editor.fill({ title: 'Budget vote' });
    await editor.confirm.click();
    await expect(detail.title('Budget vote')).toBeVisible();
    expect(await storedMeetings(council)).toMatchObject([{ ...july, timezone: 'Europe/Paris' }]);
  });

  test('a prefilled slot keeps its instant', async ({ page, council, editor, detail }) => {
    await openAs(page, council.creator, `/app/edit-meeting?${new URLSearchParams(july)}`);
    await editor.fill({ title: 'Summer sitting' });
    await editor.confirm.click();
    await expect(detail.text('12:00–13:00')).toBeVisible();
    expect(await storedMeetings(council)).toMatchObject([july]);
  });
});
