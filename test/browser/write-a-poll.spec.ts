import { expect, expectAccessible, seedCouncil, signIn, test } from './fixtures';
import { chooseCommissions, pickDay } from './pages/fields';
import { PollDetailPage, PollEditorPage, PollsPage } from './pages/polls';
import { loseNextAnswer } from './support/network';

const commissions = { Finance: ['Lea', 'Marc'] };
const YEAR = new Date().getFullYear() + 1;

async function fillIn(editor: PollEditorPage, question: string) {
  await editor.question.fill(question);
  await editor.option(1).fill('Oak');
  await editor.option(2).fill('Lime');
}

test('a new poll heads the list, with its text exactly as typed', async ({ server, page }) => {
  const question = '<b>{{name}} $t(x) & co';
  const { creator } = await seedCouncil(server.url, { commissions });
  await signIn(page, creator, '/app/polls');
  const list = new PollsPage(page);
  await expect(list.text('No polls.')).toBeVisible();
  await creator.openPoll({ question: 'Earlier', options: ['Yes', 'No'] });

  await list.newPoll.click();
  const editor = new PollEditorPage(page);
  await fillIn(editor, question);
  await editor.closing.click();
  await pickDay(page, `${YEAR}-07-01`, 'Closes on');
  await editor.closingTime.fill('12:30');
  await expectAccessible(page);
  await editor.create.click();

  await expect(new PollDetailPage(page).question(question)).toBeVisible();
  await list.button('Back').click();
  await expect(list.cards).toContainText([question, 'Earlier']);
  expect((await creator.snapshot()).polls[0].closesAt).toBe(`${YEAR}-07-01T10:30:00.000Z`);
  await expectAccessible(page);
});

test('the editor names what is wrong, and takes two to ten options', async ({ server, page }) => {
  const { creator } = await seedCouncil(server.url, { commissions });
  await signIn(page, creator, '/app/edit-poll');
  const editor = new PollEditorPage(page);

  await editor.question.fill('x'.repeat(141));
  await editor.option(1).fill('Oak');
  await editor.someCommissions.click();
  await editor.closing.click();
  await editor.closingTime.fill('soon');
  await editor.create.click();
  await expect(editor.errors).toHaveText([
    'Use at most 140 characters.',
    'This is required.',
    'Choose at least one commission.',
    'Enter a time, such as 18:30.',
  ]);

  await editor.question.fill('x'.repeat(140));
  await page.getByRole('radio', { name: 'All members' }).click();
  await editor.closing.click();
  await editor.option(2).fill(' oak');
  await expect(editor.errors).toHaveText(['The same one appears twice.']);
  await editor.option(1).fill('Lime');
  await expect(editor.errors).toHaveCount(0);

  await expect(editor.button('Remove option 1')).toBeHidden();
  for (let number = 3; number <= 10; number++) {
    await editor.addOption.click();
    await editor.option(number).fill(`Tree ${number}`);
  }
  await expect(editor.addOption).toBeHidden();
  await editor.button('Remove option 2').click();
  await expect(editor.option(2)).toHaveValue('Tree 3');
  await editor.create.click();
  await expect(new PollDetailPage(page).choices).toHaveCount(9);
});

test('a closing date that has passed is refused', async ({ server, page }) => {
  const { creator } = await seedCouncil(server.url);
  await page.clock.install({ time: `${YEAR}-07-01T10:00:00Z` });
  await signIn(page, creator, '/app/edit-poll');
  const editor = new PollEditorPage(page);
  await fillIn(editor, 'Which tree?');
  await editor.closing.click();
  await pickDay(page, `${YEAR}-07-01`, 'Closes on');
  await editor.closingTime.fill('11:00');
  await editor.create.click();
  await expect(editor.errors).toHaveText(['The closing date must be in the future.']);

  await editor.button('Close').click();
  await editor.button('Keep editing').click();
  await expect(editor.question).toHaveValue('Which tree?');
});

test('a second try after a lost answer makes one poll, as last typed', async ({ server, page }) => {
  const { creator } = await seedCouncil(server.url);
  await signIn(page, creator, '/app/edit-poll');
  await loseNextAnswer(page, '/polls');
  const editor = new PollEditorPage(page);
  await fillIn(editor, 'Which tre?');
  await editor.create.click();
  await expect(editor.errors).toContainText('The server did not answer.');

  await editor.question.fill('Which tree?');
  await editor.create.click();

  await expect(new PollDetailPage(page).question('Which tree?')).toBeVisible();
  expect((await creator.snapshot()).polls).toHaveLength(1);
});

test('a commission that is deleted meanwhile drops out of the form', async ({ server, page }) => {
  const council = await seedCouncil(server.url, { commissions: { ...commissions, Sports: [] } });
  await signIn(page, council.creator, '/app/edit-poll');
  const editor = new PollEditorPage(page);
  await fillIn(editor, 'Which tree?');
  await editor.someCommissions.click();
  await chooseCommissions(page, ['Finance', 'Sports']);

  await council.creator.call('DELETE', `/commissions/${council.commissionId('Sports')}`);
  await expect(editor.text('Sports')).toBeHidden();
  await editor.create.click();

  await expect(new PollDetailPage(page).question('Which tree?')).toBeVisible();
});

test('the first vote freezes the options, even while they are being edited', async ({
  server,
  page,
}) => {
  const council = await seedCouncil(server.url, { commissions });
  const poll = await council.creator.openPoll({ options: ['Oak', 'Lime'], multiChoice: true });
  await signIn(page, await council.join('Marc'), `/app/polls/${poll.id}`);
  const detail = new PollDetailPage(page);
  const editor = new PollEditorPage(page);

  await detail.edit.click();
  await editor.option(2).fill('Elm');
  await editor.save.click();
  await expect(detail.choice('Elm')).toBeVisible();

  await detail.edit.click();
  await editor.question.fill('Which tree?');
  await editor.option(2).fill('Ash');
  await council.creator.vote(poll, 0, 1);
  await expect(editor.text('the options can no longer change')).toBeVisible();
  await expect(editor.multipleChoice).toBeDisabled();
  await editor.save.click();
  await expect(detail.question('Which tree?')).toBeVisible();
  await expect(detail.choice('Elm, 1 vote, Lea')).toBeVisible();
});

test('a deleted poll leaves the list, and says so where it is open', async ({
  server,
  page,
  newDevice,
}) => {
  const council = await seedCouncil(server.url, { commissions });
  const poll = await council.creator.openPoll({ options: ['Oak', 'Lime'] });
  const leasPhone = await newDevice();
  await signIn(leasPhone, council.creator, `/app/polls/${poll.id}`);
  await expect(new PollDetailPage(leasPhone).choices).toHaveCount(2);
  await signIn(page, await council.join('Marc'), `/app/polls/${poll.id}`);

  await new PollDetailPage(page).confirm('Delete poll');

  await expect(page.getByText('No polls.')).toBeVisible();
  await expect(leasPhone.getByText('This poll was deleted.')).toBeVisible();
});
