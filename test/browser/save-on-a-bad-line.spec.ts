import { expect } from './fixtures';
import { loseNextAnswer } from './support/network';
import { at, openAs, storedMeetings, test } from './support/planning';

const NO_ANSWER = 'The server did not answer. Check your connection and try again.';

test.describe('a new meeting', () => {
  test.beforeEach(async ({ page, council, editor }) => {
    await openAs(page, council.creator, '/app/edit-meeting');
    await editor.fill({ title: 'Budget review' });
  });

  test('confirmed twice is one meeting and one notification', async ({
    council,
    editor,
    detail,
  }) => {
    const marc = await council.join('Marc');
    await editor.confirm.dblclick();
    await expect(detail.title('Budget review')).toBeVisible();
    expect(await storedMeetings(council)).toMatchObject([{ version: 1 }]);
    await expect.poll(() => marc.notifications()).toMatchObject([{ type: 'meeting_new' }]);
  });

  test('changed after a lost answer is saved as an edit, and does not clash with itself', async ({
    page,
    council,
    editor,
    detail,
  }) => {
    await loseNextAnswer(page, '/meetings');
    await editor.confirm.click();
    await expect(editor.text(NO_ANSWER)).toBeVisible();

    await editor.fill({ location: 'Room 2' });
    await editor.confirm.click();
    await expect(detail.text('Room 2')).toBeVisible();
    expect(await storedMeetings(council)).toMatchObject([{ version: 2 }]);
  });

  test('that repeats is one series after a lost answer', async ({
    page,
    council,
    editor,
    detail,
  }) => {
    await editor.repeatOn('Every Thursday', '2055-01-21');
    await editor.review.click();
    await loseNextAnswer(page, '/series');
    await editor.confirm.click();
    await expect(editor.text(NO_ANSWER)).toBeVisible();

    await editor.confirm.click();
    await expect(detail.text('Part of a series')).toBeVisible();
    expect(await storedMeetings(council)).toHaveLength(3);
  });

  test('keeps its text offline, and is saved once the line is back', async ({
    context,
    council,
    editor,
    detail,
  }) => {
    await context.setOffline(true);
    await editor.fill({ start: '19:00', notes: 'Typed in the basement' });
    await expect(editor.text('Connect to make changes.')).toBeVisible();
    await expect(editor.confirm).toBeDisabled();

    await context.setOffline(false);
    await expect(editor.confirm).toBeEnabled();
    expect(await storedMeetings(council)).toEqual([]);
    await editor.confirm.click();
    await expect(detail.title('Budget review')).toBeVisible();
    await expect(detail.text('Typed in the basement')).toBeVisible();
  });
});

test('an edit whose answer was lost is found stored, not blamed on someone else', async ({
  page,
  council,
  editor,
  detail,
}) => {
  const { id } = await council.creator.schedule({
    commissions: ['Finance'],
    ...at('18:00', '19:00'),
  });
  await openAs(page, council.creator, `/app/edit-meeting/${id}`);
  await editor.fill({ title: 'Budget vote' });
  await loseNextAnswer(page, `/meetings/${id}`);
  await editor.confirm.click();
  await expect(editor.text(NO_ANSWER)).toBeVisible();

  await editor.confirm.click();
  await expect(detail.title('Budget vote')).toBeVisible();
  expect(await storedMeetings(council)).toMatchObject([{ version: 2 }]);
});
