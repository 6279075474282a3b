import { expect, expectAccessible, seedCouncil, signIn, test } from './fixtures';
import { ChecklistPage, RosterPage, SetupPage } from './pages/setup';
import { storedNames, storedSeats } from './support/storedRoster';

const commissions = { Finance: ['Lea', 'Marc'], Urbanism: ['Marc'] };
const on = (day: string) => ({ start: `${day}T17:00:00Z`, end: `${day}T18:00:00Z` });

test('the tab counts members, and a commission shows them and its meetings', async ({
  page,
  server,
}) => {
  const council = await seedCouncil(server.url, { commissions, members: ['Inès'] });
  await council.creator.schedule({
    title: 'Budget',
    commissions: ['Finance'],
    ...on('2090-03-07'),
  });
  await council.creator.schedule({
    title: 'Zoning',
    commissions: ['Urbanism'],
    ...on('2090-03-08'),
  });
  const app = new ChecklistPage(page);
  await signIn(page, council.creator, '/app/commissions');
  await expect(app.row('Finance')).toContainText('2 members, including you');
  await expect(app.row('Urbanism')).toContainText('1 member');
  await expectAccessible(page);

  await app.row('Finance').click();
  await expect(app.row('Marc')).toContainText('Also in Urbanism');
  await expect(app.row('Inès')).toBeHidden();
  await expectAccessible(page);
  await app.button('Choose members').click();
  await app.member('Inès').check();
  await app.done.click();
  await expect(app.row('Inès')).toBeVisible();

  await page.getByRole('radio', { name: 'Meetings' }).click();
  await expect(app.row('Budget')).toBeVisible();
  await expect(app.row('Zoning')).toBeHidden();
  await app.button('Back').click();
  await expect(app.row('Finance')).toContainText('3 members');
});

test('commissions and members are added from the tab, and Done comes back', async ({
  page,
  server,
}) => {
  const council = await seedCouncil(server.url);
  const [setup, checklist] = [new SetupPage(page), new ChecklistPage(page)];
  await signIn(page, council.creator, '/app/commissions');
  await expect(setup.text('No commissions yet')).toBeVisible();
  await setup.button('New commission').click();
  await expect(setup.field('Commission name')).toBeFocused();
  await setup.enter('Culture');
  await checklist.selectAll.click();
  await checklist.done.click();

  await setup.row('Members and seats').click();
  await setup.newMember.click();
  await setup.enter('Marc');
  await setup.seat('Marc', 'Culture').check();
  await setup.done.click();
  await expect(setup.text('2 members, including you')).toBeVisible();
  expect(await storedSeats(council)).toEqual({ Culture: ['Lea', 'Marc'] });
});

test('deleting a commission first names the meetings that it cancels', async ({ page, server }) => {
  const council = await seedCouncil(server.url, { commissions });
  const lastWeek = new Date(Date.now() - 7 * 86_400_000).toISOString().slice(0, 10);
  const { creator } = council;
  await creator.schedule({ title: 'Audit', commissions: ['Finance'], ...on(lastWeek) });
  await creator.schedule({ title: 'Budget', commissions: ['Finance'], ...on('2090-03-07') });
  await creator.schedule({
    title: 'Works',
    commissions: ['Finance', 'Urbanism'],
    ...on('2090-03-08'),
  });
  const app = new RosterPage(page);
  await signIn(page, creator, '/app/commissions');
  await app.row('Finance').click();
  await app.button('Edit commission').click();
  await app.inDialog('Delete commission');

  await expect(app.dialog).toContainText(/This meeting will be cancelled:\s*Budget/);
  await expect(app.dialog).toContainText('1 joint meeting will go ahead');
  await expect(app.dialog).not.toContainText(/Audit|Works/);
  await expectAccessible(page);
  await app.inDialog('Delete');

  await expect(app.text('1 commission · 2 members')).toBeVisible();
  expect((await creator.snapshot()).meetings.map(({ title, status }) => [title, status])).toEqual([
    ['Audit', 'scheduled'],
    ['Budget', 'cancelled'],
    ['Works', 'scheduled'],
  ]);
});

test('deleting a member says what goes with them, and spares the creator', async ({
  page,
  server,
}) => {
  const council = await seedCouncil(server.url, { commissions });
  const marc = await council.join('Marc');
  await marc.vote(await council.creator.openPoll({ options: ['Yes', 'No'] }), 0);
  const setup = new SetupPage(page);
  await signIn(page, council.creator, '/app/setup');

  await setup.entry('Lea').click();
  await expect(setup.dialog).toContainText(
    'Lea created the project, so this name cannot be deleted.'
  );
  await expect(setup.button('Delete member')).toBeHidden();
  await setup.inDialog('Cancel');

  await setup.entry('Marc').click();
  await setup.inDialog('Delete member');
  await expect(setup.dialog).toContainText('Their 2 seats: Finance, Urbanism');
  await expect(setup.dialog).toContainText('Their vote in 1 poll');
  await expect(setup.dialog).toContainText('The project will be removed from their device.');
  await expectAccessible(page);
  await setup.inDialog('Delete');
  await expect(setup.text('2 commissions · 1 member')).toBeVisible();
  expect(await storedNames(council)).toEqual(['Lea']);
});

test('a commission that is gone, or never was, says so', async ({ page, server }) => {
  const council = await seedCouncil(server.url, { commissions });
  const id = council.commissionId('Finance');
  const app = new RosterPage(page);
  await signIn(page, council.creator, `/app/commissions/${id}`);
  await expect(app.row('Marc')).toBeVisible();
  await council.creator.call('DELETE', `/commissions/${id}`);
  await expect(app.text('This commission no longer exists.')).toBeVisible();
  await page.goto('/app/commissions/nonsense/members');
  await expect(app.text('This commission no longer exists.')).toBeVisible();
});

test('a long list of commissions can be searched', async ({ page, server }) => {
  const districts = Array.from({ length: 12 }, (_, index) => [`District ${index + 1}`, []]);
  const council = await seedCouncil(server.url, {
    commissions: { ...Object.fromEntries(districts), Écoles: ['Marc'] },
  });
  await signIn(page, council.creator, '/app/commissions');

  await page.getByRole('searchbox', { name: 'Search commissions' }).fill('eco');

  await expect(page.getByRole('button', { name: /\d members?/ })).toHaveText([/Écoles/]);
});
