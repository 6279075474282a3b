import { expect, expectAccessible, seedCouncil, signIn, test } from './fixtures';
import { ChecklistPage, PasteListPage, SetupPage } from './pages/setup';
import { holdRequests } from './support/network';
import { storedSeats } from './support/storedRoster';

const numbered = (word: string, count: number) =>
  Array.from({ length: count }, (_, at) => `${word} ${at + 1}`);

async function councilWithOverlap(url: string) {
  const council = await seedCouncil(url, {
    commissions: { Finance: ['Marc'], Urbanism: ['Inès'] },
  });
  for (const name of ['Finance', 'Urbanism'])
    await council.creator.schedule({
      commissions: [name],
      start: '2090-03-07T17:00:00Z',
      end: '2090-03-07T18:00:00Z',
    });
  return council;
}

test('two people ticking at once both keep their ticks', async ({ page, server, newDevice }) => {
  const council = await seedCouncil(server.url, {
    commissions: { Finance: ['Hugo'] },
    members: ['Marc', 'Inès'],
  });
  const [mine, theirs] = [new SetupPage(page), new SetupPage(await newDevice())];
  await signIn(page, council.creator, '/app/setup');
  await signIn(theirs.page, await council.join('Marc'), '/app/setup');
  await expect(theirs.heading).toBeVisible();

  const release = await holdRequests(page, '**/memberships');
  await mine.seat('Inès', 'Finance').check();
  await mine.seat('Lea', 'Finance').check();
  await mine.seat('Inès', 'Finance').uncheck();
  await theirs.seat('Marc', 'Finance').check();
  await theirs.seat('Hugo', 'Finance').uncheck();
  await expect(mine.seat('Hugo', 'Finance')).not.toBeChecked();
  await expect(mine.seat('Lea', 'Finance')).toBeChecked();
  release();

  await expect.poll(() => storedSeats(council)).toEqual({ Finance: ['Lea', 'Marc'] });
  await expect(theirs.seat('Lea', 'Finance')).toBeChecked();
  await expect(mine.seat('Marc', 'Finance')).toBeChecked();
});

test('200 by 50 keeps its names in view on a small phone', async ({ page, server }) => {
  const council = await seedCouncil(server.url, {
    members: numbered('Member', 199),
    commissions: Object.fromEntries(numbered('Group', 50).map((name) => [name, []])),
  });
  const setup = new SetupPage(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page, council.creator, '/app/setup');
  await setup.newMember.click();
  await setup.enter('Zoé');
  await expect(page.getByRole('alert')).toHaveText('A project holds at most 200 members.');

  await setup.button('Next commissions').click();
  await expect(setup.column('Group 1')).not.toBeInViewport();
  await setup.entry('Member 1').hover();
  await page.mouse.wheel(10_000, 0);
  await expect(setup.column('Group 50')).toBeInViewport({ ratio: 0.9 });
  await page.mouse.move(150, 300);
  await page.mouse.wheel(0, 20_000);
  const corner = setup.seat('Member 199', 'Group 50');
  await expect(corner).toBeInViewport();
  await expect(setup.entry('Member 199')).toBeInViewport({ ratio: 0.9 });
  await expect(setup.column('Group 50')).toBeInViewport({ ratio: 0.9 });
  expect(await page.getByRole('checkbox').count()).toBeLessThan(500);

  await corner.check();
  await expect.poll(() => storedSeats(council)).toMatchObject({ 'Group 50': ['Member 199'] });
});

test('the keyboard reaches every seat of a row, then the next row', async ({ page, server }) => {
  const groups = numbered('Group', 20);
  const council = await seedCouncil(server.url, {
    members: ['Marc'],
    commissions: Object.fromEntries(groups.map((name) => [name, []])),
  });
  const setup = new SetupPage(page);
  await signIn(page, council.creator, '/app/setup');
  await setup.entry('Lea').focus();
  const stops = [
    ...groups.map((group) => setup.seat('Lea', group)),
    setup.entry('Marc'),
    setup.seat('Marc', 'Group 1'),
    setup.seat('Marc', 'Group 2'),
  ];
  for (const stop of stops) {
    await expect(stop).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(stop).toBeFocused();
  }
  await page.keyboard.press('Space');
  await expect.poll(() => storedSeats(council)).toMatchObject({ 'Group 2': ['Marc'] });
});

test('a commission opens as one checklist with "Select all"', async ({ page, server }) => {
  const council = await seedCouncil(server.url, {
    commissions: { Plenary: ['Marc'] },
    members: ['Élodie', ...numbered('Member', 12)],
  });
  const [setup, checklist] = [new SetupPage(page), new ChecklistPage(page)];
  await signIn(page, council.creator, '/app/setup');
  await setup.column('Plenary').click();
  await checklist.selectAll.click();
  await expect(checklist.text('15 of 15 members')).toBeVisible();
  await expectAccessible(page);
  await checklist.button('Undo').click();
  await expect(checklist.text('1 of 15 members')).toBeVisible();
  await expect(checklist.member('Marc')).toBeChecked();

  await checklist.selectAll.click();
  await page.getByRole('searchbox').fill('elo');
  await checklist.member('Élodie').uncheck();
  await checklist.done.click();
  await expect(setup.seat('Lea', 'Plenary')).toBeChecked();
  const { Plenary } = await storedSeats(council);
  expect(Plenary).toHaveLength(14);
  expect(Plenary).not.toContain('Élodie');
});

test('a new seat shows its clash at the tick, and nothing moves', async ({ page, server }) => {
  const council = await councilWithOverlap(server.url);
  const [setup, checklist] = [new SetupPage(page), new ChecklistPage(page)];
  const notice = page.getByRole('alert');
  await signIn(page, council.creator, '/app/setup');

  const seat = setup.seat('Marc', 'Urbanism');
  const place = await seat.boundingBox();
  const release = await holdRequests(page, '**/memberships');
  await seat.check();
  await expect(notice).toContainText('1 new conflict for Marc');
  release();
  expect(await seat.boundingBox()).toEqual(place);
  await expectAccessible(page);
  await setup.seat('Marc', 'Finance').uncheck();
  await expect(notice).toBeHidden();

  await setup.column('Finance').click();
  const row = await checklist.member('Inès').boundingBox();
  await checklist.member('Inès').check();
  await expect(notice).toContainText('1 new conflict for Inès');
  expect(await checklist.member('Inès').boundingBox()).toEqual(row);
  await checklist.button('Hide this notice').click();
  await expect(notice).toBeHidden();
  await expect(checklist.button('Hide this notice')).toBeHidden();
  await expect
    .poll(() => storedSeats(council))
    .toEqual({ Finance: ['Inès'], Urbanism: ['Inès', 'Marc'] });
});

test('seats from a pasted list show their clashes too', async ({ page, server }) => {
  const council = await councilWithOverlap(server.url);
  const paste = new PasteListPage(page);
  await signIn(page, council.creator, '/app/setup');
  await new SetupPage(page).pasteList.click();
  await paste.list.fill('Finance: Hugo\nUrbanism: Marc, Hugo');
  await expect(page.getByRole('alert')).toContainText('1 new conflict for Marc');
  await paste.import.click();
  await expect(paste.text('1 new conflict for Hugo, Marc')).toBeVisible();
});
