import { expect, expectAccessible, seedCouncil, signIn, test } from './fixtures';
import { PollDetailPage, PollsPage } from './pages/polls';
import { holdRequests } from './support/network';

const commissions = { Finance: ['Lea', 'Marc'], Urbanism: ['Ines'] };
const options = ['Oak', 'Lime', 'Elm'];

test('a single choice replaces the previous vote, also by keyboard', async ({ server, page }) => {
  const council = await seedCouncil(server.url, { commissions });
  const poll = await council.creator.openPoll({ question: 'Which tree?', options });
  await council.creator.vote(poll, 1);
  await signIn(page, await council.join('Marc'), '/app/polls');
  const card = new PollsPage(page).card('Which tree?');
  await expect(card).toContainText('waiting for your vote');
  await card.click();

  const detail = new PollDetailPage(page);
  await detail.choice('Oak').click();
  await expect(detail.choice('Oak, 1 vote, Marc')).toBeChecked();
  await detail.choice('Lime').press('Space');
  await expect(detail.choice('Lime, 2 votes, Lea, Marc')).toBeChecked();
  await expect(detail.choice('Oak, 0 votes')).not.toBeChecked();

  await detail.button('Back').click();
  await expect(card).toContainText(/2 of 3 voted.*you voted/);
});

test('of quick taps on a slow line, the last choice stands', async ({ server, page }) => {
  const { creator } = await seedCouncil(server.url, { commissions });
  const poll = await creator.openPoll({ options, multiChoice: true });
  await signIn(page, creator, `/app/polls/${poll.id}`);
  const release = await holdRequests(page, '**/votes');

  const detail = new PollDetailPage(page);
  for (const label of ['Oak', 'Lime', 'Elm', 'Oak']) await detail.choice(label).click();
  release();

  await expect(detail.text('Your vote is saved.')).toBeVisible();
  const { votes } = (await creator.snapshot()).polls[0];
  expect(new Set(votes.map(({ optionId }) => optionId))).toEqual(
    new Set([poll.options[1].id, poll.options[2].id])
  );
  await expectAccessible(page);
});

test('a vote that fails is taken back, with the reason', async ({ server, page }) => {
  const { creator } = await seedCouncil(server.url, { commissions });
  const poll = await creator.openPoll({ options });
  await signIn(page, creator, `/app/polls/${poll.id}`);
  await page.route('**/votes', async (route) => {
    await creator.call('POST', `/polls/${poll.id}/close`, {});
    await route.continue();
  });

  const detail = new PollDetailPage(page);
  await detail.choice('Oak').click();

  await expect(page.getByRole('alert')).toContainText('This poll is closed.');
  await expect(detail.results.first()).toContainText('0 votes');
});

test('someone whom a poll does not ask sees only its results', async ({ server, page }) => {
  const council = await seedCouncil(server.url, { commissions });
  const poll = await council.creator.openPoll({ options, commissions: ['Finance'] });
  await signIn(page, await council.join('Ines'), `/app/polls/${poll.id}`);

  const detail = new PollDetailPage(page);
  await expect(detail.text('Only members of the chosen commissions can vote.')).toBeVisible();
  await expect(detail.results).toHaveCount(3);
  await expect(detail.choices).toHaveCount(0);
});

test('offline, polls can be read but not answered or started', async ({ server, page }) => {
  const { creator } = await seedCouncil(server.url, { commissions });
  await creator.openPoll({ question: 'Which tree?', options });
  await signIn(page, creator, '/app/polls');
  const list = new PollsPage(page);
  await expect(list.newPoll).toBeEnabled();

  await page.context().setOffline(true);

  await expect(list.newPoll).toBeDisabled();
  await list.card('Which tree?').click();
  const detail = new PollDetailPage(page);
  await expect(detail.choice('Oak')).toBeDisabled();
  await expect(detail.text('Connect to make changes.')).toBeVisible();
});
