import { seedBusyTuesday, tuesday } from '../server/busyTuesday';
import { expect, expectAccessible, signIn, test } from './fixtures';
import { ConflictsPage } from './pages/conflicts';

/** Marc is caught between the budget and the station, and Ines between the station and the pool. */
async function seedClashes(url) {
  const council = await seedBusyTuesday(url);
  const station = await council.book('Station plan', 'Urbanism', '19:00', '20:00');
  await council.book('Pool hours', 'Sports', '19:30', '21:15');
  const stored = async ({ id }) => council.creator.call('GET', `/meetings/${id}`);
  return { ...council, station, stored };
}

test('clashes are listed by pair, mine or everyone’s', async ({ page, server }) => {
  const council = await seedClashes(server.url);
  await signIn(page, await council.join('Marc'), '/app/conflicts?whose=nonsense');
  const conflicts = new ConflictsPage(page);

  await expect(conflicts.mine).toBeChecked();
  await expect(conflicts.pairs).toHaveText([/You.*Budget review.*Finance.*Station plan.*Urbanism/]);
  await conflicts.everyone.click();
  await expect(conflicts.pairs).toHaveText([/You.*Budget/, /Ines.*Station plan.*Pool hours/]);
  await expectAccessible(page);

  await council.creator.cancel(council.budget);
  await conflicts.mine.click();
  await expect(page.getByText('You are not double-booked.')).toBeVisible();
  await page.getByRole('button', { name: 'See everyone’s (1)' }).click();
  await expect(conflicts.pairs).toHaveCount(1);

  await page.context().setOffline(true);
  await expect(conflicts.move('Pool hours')).toBeDisabled();
});

test('two taps move either meeting to a free slot, and one takes it back', async ({
  page,
  server,
}) => {
  const council = await seedClashes(server.url);
  await signIn(page, council.creator, '/app/conflicts');
  const conflicts = new ConflictsPage(page);

  await conflicts.move('Pool hours').click();
  await expect(conflicts.sheet).toBeVisible();
  await expectAccessible(page);
  await conflicts.choice('Tue 12, 20:00').click();
  await expect(conflicts.pairs).toHaveCount(1);

  await conflicts.move('Budget review').click();
  await conflicts.choice('Tue 12, 17:30').click();
  await expect(page.getByText('Nobody is double-booked.')).toBeVisible();
  expect(await council.stored(council.budget)).toMatchObject(tuesday('17:30', '19:00'));

  await expect(page.getByText(/^Moved to .*17:30–\u206019:00/)).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(conflicts.pairs).toHaveText([/Marc.*Budget review18:00–19:30/]);
});

test('a slot taken at the last moment is refused, and others are offered', async ({
  page,
  server,
}) => {
  const council = await seedClashes(server.url);
  await signIn(page, council.creator, '/app/conflicts');
  const conflicts = new ConflictsPage(page);
  await page.route(`${server.url}/meetings/${council.budget.id}`, async (route) => {
    await council.book('Audit', 'Finance', '17:00', '18:00');
    await route.continue();
  });

  await conflicts.move('Budget review').click();
  await conflicts.choice('Tue 12, 17:30').click();
  await expect(conflicts.sheet.getByRole('alert')).toContainText('has just been taken');
  await expect(conflicts.choice('Tue 12, 20:00')).toBeEnabled();
  expect(await council.stored(council.budget)).toEqual(council.budget);
});

test('a meeting shows its current conflicts and leads to the other meeting', async ({
  page,
  server,
}) => {
  const council = await seedClashes(server.url);
  await signIn(page, council.creator, '/app/conflicts');
  const conflicts = new ConflictsPage(page);
  const section = page.getByRole('region', { name: 'Conflicts' });

  await conflicts.meeting('Budget review').click();
  await section.getByRole('button', { name: /^Station plan.*Marc/ }).click();
  await expect(page).toHaveURL(new RegExp(council.station.id));
  await expect(section).toContainText(/2 double-booked.*Budget review.*Marc.*Pool hours.*Ines/);
  await expectAccessible(page);

  await section.getByRole('button', { name: 'Find a free slot' }).click();
  await conflicts.choice('Tue 12, 17:00').click();
  await expect(page.getByText(/^Moved to .*17:00–\u206018:00/)).toBeVisible();
  await expect(section).toBeHidden();
});
