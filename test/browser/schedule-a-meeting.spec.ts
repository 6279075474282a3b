import { expect, expectAccessible, seedCouncil } from './fixtures';
import { at, openAs, storedMeetings, test } from './support/planning';

const NEW = '/app/edit-meeting';
const BUDGET = { title: 'Budget review', commissions: ['Finance'], ...at('18:00', '19:30') };
const STATION = { title: 'Station plan', commissions: ['Urbanism'], date: '2055-01-12' };

test('acceptance check 4: Conflict shown', async ({ page, council, editor, detail }) => {
  await council.creator.schedule(BUDGET);
  await openAs(page, council.creator, NEW);
  await editor.fill({ ...STATION, start: '19:00', end: '20:00' });

  for (const text of ['Marc', 'Budget review', 'Finance', '18:00–19:30'])
    await expect(editor.panel).toContainText(text);
  await expect(editor.panel).not.toContainText(/Lea|Inès/);
  await expectAccessible(page);
  await editor.confirmAnyway.click();
  await expect(editor.dialog).toContainText('Marc');
  expect(await storedMeetings(council)).toHaveLength(1);

  await editor.answer('Confirm anyway');
  await expect(detail.title('Station plan')).toBeVisible();
  await detail.conflicts.getByRole('button', { name: 'Budget review' }).click();
  await expect(detail.title('Budget review')).toBeVisible();
});

test('acceptance check 5: Back-to-back is not a conflict', async ({
  page,
  council,
  editor,
  detail,
}) => {
  await council.creator.schedule(BUDGET);
  await openAs(page, council.creator, NEW);
  await editor.fill({ ...STATION, start: '19:00', end: '20:00' });
  await expect(editor.confirmAnyway).toBeVisible();

  await editor.fill({ start: '19:30', end: '20:30' });
  await expect(editor.panel).toBeEmpty();
  await editor.confirm.click();
  await expect(detail.text('19:30–20:30')).toBeVisible();
});

test('acceptance check 6: Time validation', async ({ page, council, editor }) => {
  await openAs(page, council.creator, NEW);
  await editor.fill({ ...STATION, start: '19:00', end: '18:00' });

  await expect(editor.confirm).toBeDisabled();
  await expect(editor.end).toHaveAccessibleDescription('The end must be after the start.');
  const field = (await editor.end.boundingBox())!;
  const error = (await editor.text('The end must be after the start.').boundingBox())!;
  expect(error.y).toBeGreaterThanOrEqual(field.y + field.height);
  await expectAccessible(page);

  await editor.fill({ end: '19:04' });
  await expect(editor.text('It must last at least 5 minutes.')).toBeVisible();
  await editor.fill({ end: '19:05' });
  await expect(editor.confirm).toBeEnabled();
});

test('a late sitting ends next day, and clashes with what meets then', async ({
  page,
  council,
  editor,
  detail,
}) => {
  await council.creator.schedule({ ...BUDGET, ...at('00:00', '01:00', '01-13') });
  await openAs(page, council.creator, NEW);
  await editor.fill({ ...STATION, start: '21:00', end: '00:30' });
  await expect(editor.confirm).toBeDisabled();

  await editor.nextDay.check();
  await expect(editor.panel).toContainText('Budget review');
  await editor.confirmDespiteConflicts();
  await expect(detail.text('21:00–00:30, ends next day')).toBeVisible();
});

test('a joint meeting invites Marc once, and shows its text as typed', async ({
  page,
  council,
  editor,
  detail,
}) => {
  const title = '<b>{{name}} $t(x) & co';
  await openAs(page, council.creator, NEW);
  await editor.fill({
    title,
    commissions: ['Finance', 'Urbanism'],
    location: 'Annex',
    notes: 'Bring\nthe plans',
  });
  await expect(editor.text('3 of 3 free')).toBeVisible();
  await editor.confirm.click();

  await expect(detail.title(title)).toBeVisible();
  await expect(detail.invited).toHaveText([/Inès/, /Lea/, /Marc/]);
  for (const text of ['Thursday 7 January', '18:00–19:00', 'Annex', 'Bring the plans'])
    await expect(detail.text(text)).toBeVisible();
  await expectAccessible(page);
});

test('what is missing or too long is said beside its field, and nothing is lost', async ({
  page,
  council,
  editor,
}) => {
  await openAs(page, council.creator, NEW);
  await editor.fill({ commissions: [], location: 'x'.repeat(121) });
  await editor.confirm.click();

  await expect(editor.title).toHaveAccessibleDescription('This is required.');
  await expect(editor.text('Choose at least one commission.')).toBeVisible();
  await expect(editor.location).toHaveAccessibleDescription('Use at most 120 characters.');
  await editor.button('Close').click();
  await editor.answer('Keep editing');
  await expect(editor.location).toHaveValue('x'.repeat(121));
  expect(await storedMeetings(council)).toEqual([]);
});

test('a start in the past is allowed with a warning', async ({ page, council, editor, detail }) => {
  await openAs(page, council.creator, NEW);
  await editor.fill(STATION);
  await expect(editor.text('This meeting starts in the past.')).toBeHidden();
  await editor.fill({ date: '2055-01-05' });
  await expect(editor.text('This meeting starts in the past.')).toBeVisible();
  await editor.confirm.click();
  await expect(detail.text('Ended')).toBeVisible();
});

test('a poll for everyone prefills all commissions, and a long question is not cut', async ({
  page,
  council,
  editor,
}) => {
  const question = `When shall we meet about ${'the very long '.repeat(6)}agenda?`;
  const winner = at('09:00', '10:30');
  const poll = await council.creator.openPoll({
    question,
    options: [winner, at('14:00', '15:00')],
  });
  await openAs(
    page,
    council.creator,
    `${NEW}?${new URLSearchParams({ pollId: poll.id, ...winner })}`
  );

  await expect(editor.title).toHaveValue(question);
  await expect(editor.title).toHaveAccessibleDescription('Use at most 80 characters.');
  await expect(editor.commission('Finance')).toBeChecked();
  await expect(editor.commission('Urbanism')).toBeChecked();
  await expect(editor.date).toContainText('Tue 12 Jan');
  await expect(editor.end).toHaveValue('10:30');
});

test('a garbled address opens the form with its defaults', async ({ page, council, editor }) => {
  await openAs(
    page,
    council.creator,
    `${NEW}?start=soon&end=1&end=2&pollId=x&commissionId=y&scope=following`
  );
  await expect(editor.date).toContainText('Thu 7 Jan');
  await expect(editor.start).toHaveValue('18:00');
});

test('a project with no commission says to add one first', async ({ page, server, editor }) => {
  await openAs(page, (await seedCouncil(server.url)).creator, NEW);
  await editor.button('Add commissions').click();
  await expect(page).toHaveURL(/\/app\/setup$/);
});

test('selected commissions beyond the fifth are edited in the sheet', async ({
  page,
  server,
  editor,
}) => {
  const names = ['Budget', 'Culture', 'Health', 'Roads', 'Schools', 'Sports', 'Water'];
  const commissions = Object.fromEntries(names.map((name) => [name, [`${name} chair`]]));
  await openAs(page, (await seedCouncil(server.url, { commissions })).creator, NEW);
  await editor.fill({ commissions: names });
  await editor.button('and 2 more').click();
  await editor.dialog.getByRole('checkbox', { name: 'Water' }).uncheck();
  await editor.answer('Done');
  await expect(editor.text('6 people')).toBeVisible();
});
