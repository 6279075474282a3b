import { expect, expectAccessible } from './fixtures';
import { MeetingDetailPage, MeetingEditorPage } from './pages/meetings';
import { at, openAs, storedMeetings, test } from './support/planning';

const NEW = `/app/edit-meeting?${new URLSearchParams({ ...at('18:00', '19:00') })}`;
const BUDGET = { title: 'Budget review', commissions: ['Finance'], ...at('18:00', '19:30') };
const STATION = { title: 'Station plan', commissions: ['Urbanism'] };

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

test('a slot booked while the dialog is open is marked as new, and asked about again', async ({
  page,
  newDevice,
  council,
  editor,
  detail,
}) => {
  await council.creator.schedule(BUDGET);
  await openAs(page, council.creator, NEW);
  await editor.fill(STATION);
  await editor.confirmAnyway.click();

  const second = new MeetingEditorPage(await newDevice());
  await openAs(second.page, await council.join('Inès'), NEW);
  await second.fill({ title: 'Site visit' });
  await second.confirmDespiteConflicts();
  await expect(new MeetingDetailPage(second.page).title('Site visit')).toBeVisible();

  await editor.answer('Confirm anyway');
  await expect(editor.dialog.getByRole('listitem')).toHaveText([
    /^Inès, Marc.*New.*Site visit/,
    /^MarcBudget review/,
  ]);
  expect(await storedMeetings(council)).toHaveLength(2);
  await editor.answer('Confirm anyway');
  await expect(detail.title('Station plan')).toBeVisible();
});

test('of two devices that book Marc at the same instant, the later must confirm again', async ({
  page,
  council,
  editor,
}) => {
  await openAs(page, council.creator, NEW);
  await editor.fill(STATION);
  const rival = await council.join('Marc');
  await page.route('/meetings', async (route) => {
    await rival.schedule(BUDGET);
    await route.continue();
  });
  await editor.confirm.click();

  await expect(editor.dialog).toContainText('The conflicts have changed.');
  await editor.answer('Go back');
  await expect(editor.panel).toContainText('Marc');
  await expect(editor.confirmAnyway).toBeEnabled();
  expect(await storedMeetings(council)).toMatchObject([{ title: 'Budget review' }]);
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
