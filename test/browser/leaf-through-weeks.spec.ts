import { DAY, HOUR, toSlot } from '@quorate/core';

import { expect, expectAccessible, test } from './fixtures';
import { WeekPage } from './pages/week';
import { at, openAgenda, seedTown, slot } from './support/agendaCouncil';

test.use({ hasTouch: true });

test('the grid shows overlaps side by side, late meetings, my absences and now', async ({
  page,
  server,
}) => {
  const { council, marc, add } = await seedTown(server.url);
  await add('Budget', 'Finance', slot('01-12', '18:00', '19:30'));
  await add('Station', 'Urbanism', slot('01-12', '19:00', '20:00'));
  await add('Count', 'Finance', { start: at('01-15 21:00'), end: at('01-16 00:30') });
  await marc.addAbsence(slot('01-14', '13:00', '19:00'));
  await council.creator.addAbsence(slot('01-13', '09:00', '10:00'));
  const week = new WeekPage(page);
  await openAgenda(page, marc);
  await week.show('Week');

  await expect(week.meeting('Budget')).toBeInViewport();
  await expect(week.meeting('Budget')).toHaveAccessibleName(/Conflict/);
  const left = (await week.meeting('Budget').boundingBox())!;
  const right = (await week.meeting('Station').boundingBox())!;
  expect(left.x + left.width).toBeLessThanOrEqual(right.x);
  expect(await week.hoursOf(week.meeting('Count', week.column('Friday')))).toEqual([21, 24]);
  const visibleBox = week.meeting('Count', week.column('Saturday')).locator('> div');
  expect(await week.hoursOf(visibleBox)).toEqual([0, 0.5]);
  expect(await week.hoursOf(page.getByRole('img', { name: /^Unavailable/ }))).toEqual([13, 19]);
  await expect(week.column('Tuesday').getByRole('img', { name: /^Now, 16:/ })).toBeAttached();
  await expectAccessible(page);

  await week.meeting('Station').tap();
  await expect(page).toHaveURL(/\/app\/meetings\//);
});

test('swipes and buttons change the week, and "Today" comes back', async ({ page, server }) => {
  const { marc, add } = await seedTown(server.url);
  await add('Budget', 'Finance', slot('01-16', '20:00', '22:00'));
  await add('Market', 'Finance', slot('01-19', '05:00', '06:00'));
  const week = new WeekPage(page);
  await openAgenda(page, marc);
  await week.show('Week');
  await expect(week.meeting('Budget')).toBeInViewport();

  await week.swipe(-150);
  await expect(week.title).toHaveText('18–24 January');
  await expect(week.meeting('Market')).toBeInViewport();
  await week.swipe(150);
  await expect(week.title).toHaveText('11–17 January');
  await week.turn(-2);
  await expect(week.title).toHaveText('28 Dec – 3 Jan');
  await week.button('Today').click();
  await expect(week.title).toHaveText('11–17 January');

  await week.meeting('Budget').hover();
  await page.mouse.down();
  await page.mouse.move(60, (await week.meeting('Budget').boundingBox())!.y + 50, { steps: 10 });
  await page.mouse.up();
  await expect(week.title).toHaveText('18–24 January');
  await expect(week.meeting('Market')).toBeInViewport();

  await week.swipe(0, -200);
  await expect(week.meeting('Market')).not.toBeInViewport();
  await expect(week.title).toHaveText('18–24 January');
});

test('a tap on an empty slot starts a meeting there, unless offline', async ({ page, server }) => {
  const { marc } = await seedTown(server.url);
  const week = new WeekPage(page);
  await openAgenda(page, marc);
  await week.show('Week');

  await page.context().setOffline(true);
  await expect(week.newMeeting).toBeDisabled();
  await week.tapSlot('Wednesday', 15.75);
  await expect(page.getByText('Connect to make changes.')).toHaveCount(2);
  await page.context().setOffline(false);
  await expect(week.newMeeting).toBeEnabled();

  await week.tapSlot('Thursday', 15.75);
  await expect(page).toHaveURL(
    (url) => url.searchParams.get('start') === '2083-01-14T14:30:00.000Z'
  );
});

test('a crowd folds into a count on a phone, and spreads out on a wide window', async ({
  page,
  server,
}) => {
  const { marc, add } = await seedTown(server.url);
  const titles = ['Audit', 'Budget', 'Contracts', 'Debt', 'Energy', 'Fees'];
  for (const title of titles) await add(title, 'Finance', slot('01-13', '18:00', '20:00'));
  const week = new WeekPage(page);
  await openAgenda(page, marc);
  await week.show('Week');

  await week.button(/^\d more meetings, Conflict/).click();
  for (const title of titles) await expect(week.meeting(title, week.sheet)).toBeVisible();
  await expectAccessible(page);
  await week.button('Close').click();

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(week.meetings).toHaveCount(6);
});

test('a week from before the saved copy is fetched', async ({ page, server }) => {
  const { marc, add } = await seedTown(server.url);
  const from = Date.parse('2021-03-31T10:00:00Z');
  await add('Last of March', 'Finance', toSlot({ from, to: from + HOUR }));
  await add('First of April', 'Finance', toSlot({ from: from + DAY, to: from + DAY + HOUR }));
  const week = new WeekPage(page);
  await openAgenda(page, marc, '2021-04-13T10:00:00Z');
  await week.show('Week');

  await week.turn(-2);
  await expect(week.meeting('Last of March')).toBeInViewport();
  await expect(week.meeting('First of April')).toBeInViewport();
});

test('the way back from a meeting leads to the same week and hours', async ({ page, server }) => {
  const { marc, add } = await seedTown(server.url);
  await add('Count', 'Finance', slot('01-19', '21:00', '22:00'));
  const week = new WeekPage(page);
  await openAgenda(page, marc);
  await week.show('Week');
  await week.turn(1);

  await week.meeting('Count').click();
  await week.button('Back').click();
  await expect(week.meeting('Count')).toBeInViewport();
});
