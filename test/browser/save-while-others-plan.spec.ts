import { expect, expectAccessible } from './fixtures';
import { MeetingDetailPage, MeetingEditorPage } from './pages/meetings';
import { at, openAs, storedMeetings, test } from './support/planning';

const NEW = `/app/edit-meeting?${new URLSearchParams({ ...at('18:00', '19:00') })}`;
const BUDGET = { title: 'Budget review', commissions: ['Finance'], ...at('18:00', '19:30') };

test('acceptance check 9: Stale edit', async ({ page, newDevice, council, editor, detail }) => {
  const { id } = await council.creator.schedule(BUDGET);
  const first = new MeetingEditorPage(await newDevice());
  await openAs(first.page, await council.join('Marc'), `/app/edit-meeting/${id}`);
  await openAs(page, council.creator, `/app/edit-meeting/${id}`);
  await editor.fill({ title: 'Budget vote', notes: 'Bring the figures' });
  await first.fill({ title: 'Budget debate', location: 'Room 2', start: '17:00' });
  await first.confirm.click();
  await expect(new MeetingDetailPage(first.page).title('Budget debate')).toBeVisible();

  await editor.confirm.click();
  await expect(editor.text('This meeting was changed by someone else.')).toBeInViewport();
  await expect(editor.title).toHaveValue('Budget debate');
  await expect(editor.start).toHaveValue('17:00');
  await expect(editor.notes).toHaveValue('');
  await expectAccessible(page);

  await editor.button('Put my changes back').click();
  await editor.confirm.click();
  await expect(detail.title('Budget vote')).toBeVisible();
  expect(await storedMeetings(council)).toMatchObject([
    { location: 'Room 2', notes: 'Bring the figures', ...at('17:00', '18:30') },
  ]);
});

for (const fate of ['cancelled', 'deleted']) {
  test(`an edit of a meeting that is ${fate} meanwhile can go on as a new one`, async ({
    page,
    council,
    editor,
    detail,
  }) => {
    const meeting = await council.creator.schedule(BUDGET);
    await openAs(page, await council.join('Inès'), `/app/edit-meeting/${meeting.id}`);
    await editor.fill({ notes: 'Bring the figures' });
    if (fate === 'cancelled') await council.creator.cancel(meeting);
    else await council.creator.call('DELETE', `/meetings/${meeting.id}`);

    await expect(editor.text(`This meeting was ${fate}.`)).toBeInViewport();
    await expect(editor.confirm).toBeDisabled();
    await editor.button('Continue as a new meeting').click();
    await editor.confirm.click();
    await expect(detail.text('Scheduled by Inès')).toBeVisible();
    await expect(detail.text('Bring the figures')).toBeVisible();
  });
}

test('a commission deleted under the form is named and left out', async ({
  page,
  council,
  editor,
  detail,
}) => {
  await openAs(page, council.creator, NEW);
  await editor.fill({ title: 'Joint sitting', commissions: ['Finance', 'Urbanism'] });
  await council.creator.call('DELETE', `/commissions/${council.commissionId('Urbanism')}`);

  await expect(
    editor.text('The commission Urbanism was deleted, so it is no longer invited.')
  ).toBeVisible();
  await editor.confirm.click();
  await expect(detail.invited).toHaveText([/Lea/, /Marc/]);
});
