import { expect, expectAccessible, seedCouncil, signIn, test } from './fixtures';
import { chooseCommissions, setSlot } from './pages/fields';
import { MeetingEditorPage } from './pages/meetings';
import { PollDetailPage, PollEditorPage, PollsPage } from './pages/polls';

const commissions = { Finance: ['Lea', 'Marc', 'Hugo'], Urbanism: ['Marc', 'Ines'] };
const YEAR = new Date().getFullYear() + 1;
/** 18:00 to 19:30 in Paris. */
const july = (day: string) => ({
  start: `${YEAR}-07-${day}T16:00:00.000Z`,
  end: `${YEAR}-07-${day}T17:30:00.000Z`,
});

test('acceptance check 11: Date poll to meeting', async ({ server, page, newDevice }) => {
  const council = await seedCouncil(server.url, { commissions });
  const marcsPhone = await newDevice();
  await signIn(marcsPhone, await council.join('Marc'), '/app/polls');
  await signIn(page, council.creator, '/app/polls');

  await new PollsPage(page).newPoll.click();
  const editor = new PollEditorPage(page);
  await editor.question.fill('Budget workshop');
  await editor.dates.click();
  await editor.addOption.click();
  await setSlot(page, { start: '09:00', end: '10:00' }, editor.slot(1));
  await setSlot(page, { date: `${YEAR}-07-06`, start: '18:00', end: '19:30' }, editor.slot(2));
  await setSlot(page, { start: '20:00', end: '21:00' }, editor.slot(3));
  await editor.someCommissions.click();
  await chooseCommissions(page, ['Finance']);
  await editor.multipleChoice.click();
  await expectAccessible(page);
  await editor.create.click();

  const leas = new PollDetailPage(page);
  await leas.choice('09:00').click();
  await leas.choice('18:00').click();
  await new PollsPage(marcsPhone).card('Budget workshop').click();
  const marcs = new PollDetailPage(marcsPhone);
  await marcs.choice('18:00').click();
  await expect(marcs.button('Close poll')).toBeHidden();
  await expect(leas.text('2 of 3 voted')).toBeVisible();
  await expect(marcs.text('2 votes · Lea, Marc')).toBeVisible();

  await leas.confirm('Close poll');
  for (const detail of [leas, marcs]) {
    await expect(detail.results).toHaveText([
      /09:00–\u206010:00.*1 vote · Lea/,
      /18:00–\u206019:30.*Winner.*2 votes · Lea, Marc/,
      /20:00–\u206021:00.*0 votes/,
    ]);
  }
  await expectAccessible(page);

  await leas.fromWinner.click();
  const meeting = new MeetingEditorPage(page);
  await expect(meeting.title).toHaveValue('Budget workshop');
  await expect(meeting.date).toContainText(`6 Jul ${YEAR}`);
  await expect(meeting.start).toHaveValue('18:00');
  await expect(meeting.end).toHaveValue('19:30');
  await expect(meeting.commission('Finance')).toBeChecked();
  await expect(meeting.commission('Urbanism')).not.toBeChecked();
});

test('a winner at 18:00 in Paris becomes a meeting at 12:00 in Martinique', async ({
  server,
  newDevice,
}) => {
  const { creator } = await seedCouncil(server.url, { commissions });
  const poll = await creator.openPoll({
    options: [july('05'), july('06')],
    commissions: ['Finance'],
  });
  await creator.vote(poll, 1);
  await creator.call('POST', `/polls/${poll.id}/close`, {});
  const page = await newDevice({ timezoneId: 'America/Martinique' });
  await signIn(page, creator, `/app/polls/${poll.id}`);

  const detail = new PollDetailPage(page);
  await expect(detail.results.last()).toContainText(new RegExp(`6 Jul ${YEAR}, 12:00–\u206013:30`));
  await detail.fromWinner.click();
  const meeting = new MeetingEditorPage(page);
  await expect(meeting.start).toHaveValue('12:00');
  await meeting.confirm.click();

  await expect.poll(async () => (await creator.snapshot()).meetings).toMatchObject([july('06')]);
});

test('a slot counts only the people asked who already have a meeting', async ({ server, page }) => {
  const { creator } = await seedCouncil(server.url, { commissions });
  await creator.schedule({ commissions: ['Urbanism'], ...july('05') });
  await creator.cancel(await creator.schedule({ commissions: ['Finance'], ...july('06') }));
  const options = [july('05'), july('06')];
  const ofFinance = await creator.openPoll({ options, commissions: ['Finance'] });
  const ofAll = await creator.openPoll({ options });
  const detail = new PollDetailPage(page);

  await signIn(page, creator, `/app/polls/${ofFinance.id}`);
  await expect(detail.choices).toHaveText([/1 already has a meeting/, /Nobody has a meeting/]);
  await expectAccessible(page);

  await page.goto(`/app/polls/${ofAll.id}`);
  await expect(detail.choices).toHaveText([/2 already have a meeting/, /Nobody has a meeting/]);
});

test('a tie lets the user choose among the winners', async ({ server, page }) => {
  const { creator } = await seedCouncil(server.url, { commissions });
  const options = [july('05'), july('06'), july('07')];
  const poll = await creator.openPoll({ options, multiChoice: true });
  await creator.vote(poll, 0, 2);
  await creator.call('POST', `/polls/${poll.id}/close`, {});
  await signIn(page, creator, `/app/polls/${poll.id}`);

  const detail = new PollDetailPage(page);
  await detail.fromWinner.click();
  const offered = detail.dialog.getByRole('button', { name: 'Jul' });
  await expect(offered).toHaveText([/ 5 Jul/, / 7 Jul/]);
  await expectAccessible(page);
  await offered.last().click();
  await expect(new MeetingEditorPage(page).date).toContainText(' 7 Jul');
});

test('a poll closes by the device’s clock, and without a vote has no winner', async ({
  server,
  page,
}) => {
  const { creator } = await seedCouncil(server.url, { commissions });
  const closesAt = july('01').start;
  const poll = await creator.openPoll({ options: [july('05'), july('06')], closesAt });
  await page.clock.install();
  await signIn(page, creator, `/app/polls/${poll.id}`);
  const detail = new PollDetailPage(page);
  await expect(detail.text(`1 Jul ${YEAR}, 18:00`)).toBeVisible();
  await expect(detail.choices).toHaveCount(2);

  await page.clock.setSystemTime(closesAt);

  await expect(detail.text('Nobody voted, so there is no winner.')).toBeVisible();
  await expect(detail.choices).toHaveCount(0);
  await expect(detail.fromWinner).toBeHidden();
});
