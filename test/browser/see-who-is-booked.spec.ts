import { seedBusyTuesday, tuesday, urbanismEditor } from '../server/busyTuesday';
import { expect, expectAccessible, seedCouncil, signIn, test } from './fixtures';
import { ConflictPanel } from './pages/conflicts';
import { chooseCommissions, setSlot } from './pages/fields';

test('the panel follows every change of time and commissions', async ({ page, server }) => {
  const council = await seedBusyTuesday(server.url);
  await council.book('Pool hours', 'Sports', '19:30', '21:00');
  await signIn(page, await council.join('Hugo'), urbanismEditor(council));
  const panel = new ConflictPanel(page);

  await expect(panel.tally).toContainText(/2 already booked.*1 of 3 free/);
  await expect(panel.list).toContainText(/Ines.*Sports.*Pool hours · 19:30–21:00/);
  await expect(panel.list).toContainText(/Marc.*Finance.*Budget review · 18:00–19:30/);
  await expect(panel.list).toHaveAttribute('aria-live', 'polite');
  await expectAccessible(page);

  await chooseCommissions(page, ['Finance', 'Urbanism']);
  await expect(panel.tally).toContainText(/3 already booked.*1 of 4 free/);
  await expect(panel.list.getByText('Marc')).toHaveCount(1);

  await setSlot(page, { start: '17:00', end: '18:00' });
  await expect(panel.tally).toContainText('4 of 4 free');
  await expect(panel.list).toBeEmpty();
  await expect(panel.otherTimes).toBeHidden();
  await expect(panel.drawing).toHaveAccessibleName(/17:00–18:00.*2 other meetings.*Pool hours/);
});

test('other devices change the open panel', async ({ page, server }) => {
  const council = await seedBusyTuesday(server.url);
  await signIn(page, await council.join('Hugo'), urbanismEditor(council));
  const panel = new ConflictPanel(page);
  await expect(panel.list).toContainText('Budget review');

  const moved = await council.creator.edit(council.budget, tuesday('17:00', '19:00'));
  await expect(panel.list).toBeEmpty();

  const longer = await council.creator.edit(moved, tuesday('17:00', '20:00'));
  await expect(panel.list).toContainText('Budget review · 17:00–20:00');

  await council.creator.call('PATCH', '/memberships', { add: [council.seat('Ines', 'Finance')] });
  await expect(panel.tally).toContainText('1 of 3 free');

  await council.creator.cancel(longer);
  await expect(panel.tally).toContainText('3 of 3 free');
});

test('the server corrects a device that missed a change', async ({ page, server }) => {
  const council = await seedBusyTuesday(server.url);
  await page.route('**/events', () => undefined);
  await signIn(page, await council.join('Hugo'), urbanismEditor(council));
  const panel = new ConflictPanel(page);
  await expect(panel.list).toContainText('Budget review');

  await page.route('**/snapshot', (route) => route.fulfill({ status: 304 }));
  await council.book('Pool hours', 'Sports', '20:00', '21:00');
  await setSlot(page, { start: '20:00', end: '21:00' });
  await expect(panel.list).toContainText(/Ines.*Pool hours/);
});

test('a late answer for an earlier time is dropped', async ({ page, server }) => {
  const council = await seedBusyTuesday(server.url);
  const held = [];
  await page.route('**/meetings/conflicts', (route) => void held.push(route));
  await signIn(page, await council.join('Hugo'), urbanismEditor(council));
  const panel = new ConflictPanel(page);
  await expect(panel.list).toContainText('Marc');
  await expect.poll(() => held.length).toBeGreaterThan(0);

  await panel.slot('Tue 12, 19:30').click();
  await expect(panel.list).toBeEmpty();
  await held[0].continue();
  await (await held[0].request().response())?.finished();
  await expect
    .poll(() => held.at(-1).request().postDataJSON())
    .toMatchObject(tuesday('19:30', '20:30'));
  await expect(panel.list).toBeEmpty();
});

test('80 people booked: the first few, then everybody by meeting', async ({ page, server }) => {
  const people = Array.from({ length: 90 }, (_, at) => `Member ${at + 1}`);
  const council = await seedCouncil(server.url, {
    commissions: { Urbanism: people, Finance: people.slice(0, 50), Sports: people.slice(45, 80) },
  });
  await council.creator.schedule({ commissions: ['Finance'], ...tuesday('18:00', '19:30') });
  await council.creator.schedule({ commissions: ['Sports'], ...tuesday('19:30', '21:00') });
  await signIn(page, council.creator, urbanismEditor(council));
  const panel = new ConflictPanel(page);

  await expect(panel.tally).toContainText(/80 already booked.*10 of 90 free/);
  await expect(panel.list.getByText(/^Member/)).toHaveText([
    /^Member 1, .*Member 4 and 46 more$/,
    /^Member 46, .* and 31 more$/,
  ]);

  await panel.list.getByRole('button', { name: 'See all 80 people' }).click();
  const under = (name) => panel.sheet.getByRole('list', { name }).getByRole('listitem');
  await expect(under('Finance')).toHaveText(people.slice(0, 50));
  await expect(under('Sports')).toHaveText(people.slice(45, 80));
  await expectAccessible(page);
});
