import { seedBusyTuesday, tuesday, urbanismEditor } from '../server/busyTuesday';
import { expect, expectAccessible, signIn, test } from './fixtures';
import { AbsencesPage } from './pages/absences';
import { ConflictPanel } from './pages/conflicts';
import { pickDay } from './pages/fields';

async function openAbsences(page, device) {
  await page.clock.install({ time: '2083-01-11T09:00:00Z' });
  await signIn(page, device, '/app/unavailable');
  return new AbsencesPage(page);
}

test('days away show to others as a notice that blocks nothing and steers the free slots', async ({
  page,
  newDevice,
  server,
}) => {
  const council = await seedBusyTuesday(server.url);
  const planner = await newDevice();
  await signIn(planner, council.creator, urbanismEditor(council, tuesday('20:00', '21:00')));
  const panel = new ConflictPanel(planner);
  await expect(panel.tally).toContainText('3 of 3 free');

  const absences = await openAbsences(page, await council.join('Marc'));
  await absences.add.click();
  await pickDay(page, '2083-01-12', 'From');
  await pickDay(page, '2083-01-14', 'Until');
  await expect(page.getByRole('status')).toContainText(/Overlaps 1 of your meetings.*Budget/);
  await expectAccessible(page);
  await absences.save.click();
  await expect(absences.change('Tue 12 Jan – Thu 14 Jan, 3 days')).toBeVisible();
  await expectAccessible(page);

  await expect(planner.getByText('Marc is unavailable at this time.')).toBeVisible();
  await expect(panel.tally).toContainText('2 of 3 free');
  await expect(panel.list).toBeEmpty();
  await expect(planner.getByRole('button', { name: 'Confirm', exact: true })).toBeVisible();
  await expect(panel.slots).toHaveText([/^Mon 11/, /^Fri 15/, /^Tue 19/]);
});

test('hours can be changed, removed and put back', async ({ page, server }) => {
  const council = await seedBusyTuesday(server.url);
  const marc = await council.join('Marc');
  await marc.addAbsence(tuesday('14:00', '16:00'));
  await council.creator.addAbsence(tuesday('09:00', '10:00'));
  const absences = await openAbsences(page, marc);

  await absences.change('Tuesday 12 January, 14:00–16:00').click();
  await absences.end.fill('13:00');
  await expect(page.getByText('The end must be after the start.')).toBeVisible();
  await expect(absences.save).toBeDisabled();
  await absences.end.fill('17h30');
  await absences.save.click();

  const changed = absences.remove('Tuesday 12 January, 14:00–17:30');
  await changed.click();
  await expect(absences.none).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(changed).toBeVisible();
  expect((await marc.snapshot()).absences).toHaveLength(2);
});

test('offline, the form keeps what was entered and asks before losing it', async ({
  page,
  server,
}) => {
  const council = await seedBusyTuesday(server.url);
  const absences = await openAbsences(page, council.creator);
  await absences.add.click();
  await absences.hours.click();
  await absences.start.fill('15:00');

  await page.context().setOffline(true);
  await expect(absences.save).toBeDisabled();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await page.context().setOffline(false);
  await absences.save.click();
  await expect(absences.change('Monday 11 January, 15:00–22:00')).toBeVisible();
});

test('a link to someone else’s absence opens no form', async ({ page, server }) => {
  const council = await seedBusyTuesday(server.url);
  const { id } = await council.creator.addAbsence(tuesday('09:00', '10:00'));
  await signIn(page, await council.join('Marc'), `/app/edit-absence/${id}`);
  await expect(page.getByText('This absence no longer exists.')).toBeVisible();
});
