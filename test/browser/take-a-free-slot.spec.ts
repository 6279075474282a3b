import { seedBusyTuesday, tuesday, urbanismEditor } from '../server/busyTuesday';
import { expect, seedCouncil, signIn, test } from './fixtures';
import { ConflictPanel } from './pages/conflicts';

test('one tap on a free slot ends the conflict', async ({ page, server }) => {
  const council = await seedBusyTuesday(server.url);
  await signIn(page, await council.join('Hugo'), urbanismEditor(council));
  const panel = new ConflictPanel(page);
  await expect(panel.otherTimes).toContainText('Everyone is free');
  await expect(panel.slots).toHaveText([/Tue 12.*19:30/, /Wed 13.*19:00/, /Tue 19.*19:00/]);

  await panel.slot('Tue 19, 19:00').click();
  await expect(panel.list).toBeEmpty();
  await page.getByRole('textbox', { name: 'Title' }).fill('Station plan');
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await expect(page).toHaveURL(/app\/meetings\//);
  expect((await council.creator.snapshot()).meetings[1]).toMatchObject({
    start: '2083-01-19T18:00:00.000Z',
    end: '2083-01-19T19:00:00.000Z',
  });
});

test('free slots keep clear of my meetings in another project', async ({ page, server }) => {
  const council = await seedBusyTuesday(server.url);
  const club = await seedCouncil(server.url, {
    name: 'Tennis Club',
    creator: 'Hugo',
    commissions: { Board: ['Hugo'] },
  });
  await club.creator.schedule({ commissions: ['Board'], ...tuesday('20:00', '22:00') });
  await signIn(page, [await council.join('Hugo'), club.creator], urbanismEditor(council));

  await expect(new ConflictPanel(page).slots.first()).toHaveAccessibleName('Tue 12, 17:00');
});

test('with nothing free in four weeks, each slot says how many are missing', async ({
  page,
  server,
}) => {
  const council = await seedBusyTuesday(server.url);
  const ines = await council.join('Ines');
  await ines.addAbsence({ start: '2082-12-01T00:00:00Z', end: '2083-03-01T00:00:00Z' });
  await signIn(page, await council.join('Hugo'), urbanismEditor(council));
  const panel = new ConflictPanel(page);

  await expect(panel.otherTimes).toContainText('No time suits everyone within four weeks.');
  await expect(panel.slots).toHaveText(Array(3).fill(/1 unavailable$/));
  await panel.slot('Tue 12, 19:30, 1 unavailable').click();
  await expect(panel.tally).toContainText(/No conflict.*2 of 3 free/);
});
