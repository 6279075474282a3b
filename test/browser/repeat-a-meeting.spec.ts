import { expect, expectAccessible, seedCouncil } from './fixtures';
import { at, openAs, storedMeetings, test } from './support/planning';

const NEW = '/app/edit-meeting';
const MONTHLY = { title: 'Finance sitting', date: '2055-01-12', start: '18:30', end: '20:00' };
const MEALS = { title: 'School meals', commissions: ['Urbanism'] };

test('each date shows its conflicts, and is skipped or moved to a free slot', async ({
  page,
  council,
  editor,
  detail,
}) => {
  await council.creator.schedule({ ...MEALS, ...at('18:00', '19:00', '02-09') });
  await council.creator.schedule({ ...MEALS, ...at('18:00', '19:00', '03-09') });
  await openAs(page, council.creator, NEW);
  await editor.fill(MONTHLY);
  await editor.repeat.click();
  await expectAccessible(page);
  await editor.answer('Close');
  await editor.repeatOn('Monthly, 2nd Tuesday', '2055-04-30');
  await editor.review.click();

  await expect(editor.text('4 dates until 13 April')).toBeVisible();
  await expect(editor.seriesDate('Tue 9 Mar')).toContainText(
    /Marc.*School meals · 18:00–\u206019:00/
  );
  await expect(editor.text('2 with a conflict')).toBeVisible();
  await expectAccessible(page);
  await editor.seriesDate('Tue 9 Feb').getByRole('checkbox').uncheck();
  await expect(editor.confirmAnyway).toBeVisible();
  await editor.button('Move to 19:00').click();
  await editor.confirm.click();

  await expect(detail.text('2 more dates, the next on Tue 9 Mar')).toBeVisible();
  expect((await storedMeetings(council)).filter(({ seriesId }) => seriesId)).toMatchObject([
    at('18:30', '20:00'),
    at('19:00', '20:30', '03-09'),
    { start: '2055-04-13T16:30:00.000Z' },
  ]);
});

test("Back, the browser's too, returns to the form and keeps the skipped dates", async ({
  page,
  council,
  editor,
}) => {
  await openAs(page, council.creator, '/app/agenda');
  await page.getByRole('button', { name: 'New meeting' }).click();
  await editor.fill(MONTHLY);
  await editor.repeatOn('Every two weeks');
  await editor.review.click();
  await editor.seriesDate('Tue 26 Jan').getByRole('checkbox').uncheck();
  await editor.button('Back').click();
  await editor.fill({ start: '19:00' });
  await editor.review.click();
  await expect(editor.seriesDate('Tue 26 Jan')).toContainText('Skipped');

  await page.goBack();
  await expect(editor.title).toHaveValue('Finance sitting');
  await expect(editor.dialog).toBeHidden();
});

test('a fifth Tuesday is offered as the last one', async ({ page, council, editor }) => {
  await openAs(page, council.creator, NEW);
  await editor.fill({ ...MONTHLY, date: '2055-03-30' });
  await editor.repeatOn(/^Monthly/, '2055-05-31');
  await expect(editor.repeat).toContainText('Monthly, last Tuesday');
  await editor.review.click();
  await expect(editor.seriesDate('Tue')).toContainText(['30 Mar', '27 Apr', '25 May']);
});

test('too many dates, or an end before the first, are refused by name', async ({
  page,
  council,
  editor,
}) => {
  await openAs(page, council.creator, NEW);
  await editor.fill(MONTHLY);
  await editor.repeatOn('Every Tuesday', '2057-12-31');
  await editor.review.click();
  await expect(editor.text('A series holds at most 120 dates.')).toBeVisible();
  await editor.button('Choose an earlier end').click();

  await editor.fill({ date: '2058-01-08' });
  await expect(editor.text('The series cannot end before its first date.')).toBeVisible();
  await expect(editor.review).toBeDisabled();
});

test('a date booked at the last moment saves none until it is confirmed', async ({
  page,
  council,
  editor,
  detail,
}) => {
  await openAs(page, council.creator, NEW);
  await editor.fill(MONTHLY);
  await editor.repeatOn('Every Tuesday', '2055-01-26');
  await editor.review.click();
  await page.route(
    '/series',
    async (route) => {
      await council.creator.schedule({ ...MEALS, ...at('18:00', '19:00', '01-19') });
      await route.continue();
    },
    { times: 1 }
  );
  await editor.confirm.click();

  await expect(editor.dialog.getByRole('listitem')).toHaveText([
    /Marc.*New.*School meals.*Tue 19 Jan, 18:00–\u206019:00/,
  ]);
  expect(await storedMeetings(council)).toHaveLength(1);
  await editor.answer('Confirm anyway');
  await expect(detail.title('Finance sitting')).toBeVisible();
  expect(await storedMeetings(council)).toHaveLength(4);
});

test("twelve commissions' monthly meetings for a year take under 250 taps", async ({
  page,
  server,
  editor,
  detail,
}) => {
  test.slow();
  const names =
    'Budget Culture Ecology Festivals Health Housing Markets Roads Schools Sports Water Youth'.split(
      ' '
    );
  const council = await seedCouncil(server.url, {
    commissions: Object.fromEntries(names.map((name) => [name, ['Marc', `${name} chair`]])),
  });
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.addInitScript("addEventListener('pointerdown', () => countTap(), true)");
  await openAs(page, council.creator, '/app/agenda');

  const weekdays = [11, 12, 13, 14, 18, 19, 20, 21, 25, 26, 27, 28];
  for (const [position, name] of names.entries()) {
    await page.getByRole('button', { name: 'New meeting' }).click();
    await editor.fill({ commissions: [name], date: `2055-01-${weekdays[position]}` });
    for (const [field, text] of [
      [editor.title, name],
      [editor.start, '1830'],
      [editor.end, '20'],
      [editor.location, 'Annex'],
    ] as const) {
      await field.click();
      await field.fill(text);
    }
    await editor.repeatOn(/^Monthly, \d/);
    await editor.review.click();
    await editor.confirm.click();
    await expect(detail.title(name)).toBeVisible();
    await detail.back.click();
  }

  test.info().annotations.push({ type: 'taps', description: String(taps) });
  expect(await storedMeetings(council)).toHaveLength(144);
  expect(taps).toBeGreaterThan(names.length);
  expect(taps).toBeLessThan(250);
});
