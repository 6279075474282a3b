import type { Meeting } from '@quorate/core';

import { expect, expectAccessible } from './fixtures';
import { at, openAs, storedMeetings, test as base } from './support/planning';

const USUAL = ['18:30', '20:00'] as const;

/** Four Tuesdays from 12 January, with the second open on Lea's device. */
const test = base.extend<{ dates: Meeting[] }>({
  dates: [
    async ({ page, council }, provide) => {
      const dates = await council.creator.scheduleSeries({
        title: 'Finance sitting',
        commissions: ['Finance'],
        ...at(...USUAL),
        every: 'week',
        until: '2055-02-02',
      });
      await openAs(page, council.creator, `/app/meetings/${dates[1]!.id}`);
      await provide(dates);
    },
    { auto: true },
  ],
});

test('editing "this one" leaves the other dates alone', async ({
  page,
  council,
  editor,
  detail,
}) => {
  await detail.edit.click();
  await expectAccessible(page);
  await detail.dialog.getByRole('button', { name: 'This one' }).click();
  await editor.fill({ location: 'Annex' });
  await editor.confirm.click();

  await expect(detail.text('Annex')).toBeVisible();
  expect((await storedMeetings(council)).map(({ location }) => location)).toEqual([
    null,
    'Annex',
    null,
    null,
  ]);
});

test('moving "this and following" checks each date, and keeps what is particular to it', async ({
  council,
  dates,
  editor,
  detail,
}) => {
  const joint = await council.creator.edit(dates[2]!, {
    notes: 'Budget vote',
    commissions: ['Finance', 'Urbanism'],
  });
  await council.creator.schedule({
    title: 'Site visit',
    commissions: ['Urbanism'],
    ...at('20:00', '21:00', '01-26'),
  });
  await council.creator.edit(dates[1]!, { location: 'Annex' });
  await expect(detail.text('Annex')).toBeVisible();
  await detail.edit.click();
  await detail.dialog.getByRole('button', { name: 'This and following' }).click();
  await editor.fill({ title: 'Late sitting', start: '19:00' });
  await editor.review.click();

  await expect(editor.text('3 dates until 2 February')).toBeVisible();
  await expect(editor.seriesDate('Tue 26 Jan')).toContainText(/Inès, Marc.*Site visit/);
  await editor.confirmDespiteConflicts();
  await expect(detail.title('Late sitting')).toBeVisible();
  expect((await storedMeetings(council)).filter(({ seriesId }) => seriesId)).toMatchObject([
    { title: 'Finance sitting', ...at(...USUAL) },
    { title: 'Late sitting', location: 'Annex', ...at('19:00', '20:30', '01-19') },
    {
      notes: 'Budget vote',
      commissionIds: expect.arrayContaining(joint.commissionIds),
      ...at('19:00', '20:30', '01-26'),
    },
    { title: 'Late sitting', location: null, ...at('19:00', '20:30', '02-02') },
  ]);
});

test('a following date that someone else changed meanwhile stops the whole edit', async ({
  council,
  dates,
  editor,
  detail,
}) => {
  await detail.edit.click();
  await detail.dialog.getByRole('button', { name: 'This and following' }).click();
  await editor.fill({ location: 'Annex' });
  await (await council.join('Marc')).edit(dates[3]!, { location: 'Library' });
  await editor.review.click();
  await editor.confirm.click();

  const places = async () => (await storedMeetings(council)).map(({ location }) => location);
  await expect(editor.text('This meeting was changed by someone else.')).toBeVisible();
  expect(await places()).toEqual([null, null, null, 'Library']);
  await editor.button('Put my changes back').click();
  await editor.review.click();
  await editor.seriesDate('Tue 2 Feb').getByRole('checkbox').uncheck();
  await editor.confirm.click();
  await expect(detail.text('Annex')).toBeVisible();
  expect(await places()).toEqual([null, 'Annex', 'Annex', 'Library']);
});

for (const [scope, button, cancelled] of [
  ['This one', 'Cancel meeting', [false, true, false, false]],
  ['This and following', 'Cancel 3 meetings', [false, true, true, true]],
] as const) {
  test(`cancelling "${scope.toLowerCase()}"`, async ({ council, detail }) => {
    await detail.cancel.click();
    await detail.dialog.getByRole('radio', { name: scope }).click();
    await detail.answer(button);
    await expect(detail.text('This meeting was cancelled.')).toBeVisible();
    expect((await storedMeetings(council)).map(({ status }) => status === 'cancelled')).toEqual(
      cancelled
    );
  });
}
