import { randomUUID } from 'node:crypto';

import { expect, expectAccessible, seedCouncil, signIn, test } from './fixtures';
import { CreateProjectPage, ShareCodePage, WelcomePage } from './pages/joining';
import { PasteListPage, SetupPage } from './pages/setup';
import { holdRequests } from './support/network';
import { storedNames, storedSeats } from './support/storedRoster';

const PEOPLE =
  `Léa Marc Inès Hugo Nadia Fabien Amina Élodie Zoé Bruno Camille David Emma Farid Gaëlle
  Henri Iris Jules Karim Louise Mathis Nora Olivier Pauline Quentin Rose Samir Thérèse Ugo Valérie
  William Yasmine Xavier`.split(/\s+/);
const COMMISSIONS = `Finance Urbanism Culture Schools Sports Roads Housing Youth Environment Markets
  Tourism Safety`.split(/\s+/);

test('a clerk sets up 33 members on 12 commissions in at most 8 taps', async ({ page }) => {
  const list = COMMISSIONS.map((name, column) => {
    const seated = PEOPLE.filter((_, row) => row % 12 === column || (row + 5) % 12 === column);
    return `${name}: ${seated.join(', ')}`;
  }).join('\n');
  let taps = 0;
  await page.exposeFunction('countTap', () => (taps += 1));
  await page.addInitScript('addEventListener("pointerdown", () => countTap(), true)');
  const [create, setup, paste] = [
    new CreateProjectPage(page),
    new SetupPage(page),
    new PasteListPage(page),
  ];

  await page.goto('/');
  await new WelcomePage(page).create.click();
  await create.name.click();
  await page.keyboard.type('Town Council');
  await create.firstName.click();
  await page.keyboard.type('Lea');
  await create.submit.click();
  await setup.pasteList.click();
  await expect(paste.list).toBeFocused();
  await page.keyboard.insertText(list);
  await expect(paste.text('Adds 32 members, 12 commissions and 66 seats')).toBeVisible();
  await paste.import.click();
  await expect(setup.text('12 commissions · 33 members')).toBeVisible();
  await setup.done.click();

  await expect(new ShareCodePage(page).code).toBeVisible();
  await expect(setup.text('1 of 33 joined')).toBeVisible();
  expect(taps).toBe(7);
});

test('type, Enter, type, Enter loses nothing on a slow line', async ({ page, server }) => {
  const council = await seedCouncil(server.url);
  const setup = new SetupPage(page);
  await signIn(page, council.creator, '/app/setup');
  await expect(setup.heading).toBeVisible();
  await expectAccessible(page);

  await setup.newCommission.click();
  await setup.enter('Finance', 'Urbanism');
  await expect(setup.newCommission).toBeFocused();
  await setup.newMember.click();
  const release = await holdRequests(page, '**/members');
  await setup.enter('Marc', 'Inès');
  await setup.seat('Inès', 'Urbanism').check();
  await setup.newMember.fill('Hugo');
  await setup.done.click();
  await expect(setup.entry('Hugo')).toBeVisible();
  expect(await storedNames(council)).toEqual(['Lea']);

  release();
  await expect(setup.heading).toBeHidden();
  expect(await storedNames(council)).toEqual(['Hugo', 'Inès', 'Lea', 'Marc']);
  expect(await storedSeats(council)).toEqual({ Finance: [], Urbanism: ['Inès'] });
  const { commissions } = await council.creator.snapshot();
  expect(commissions.map(({ colour }) => colour).sort()).toEqual(['blue', 'teal']);
});

test('names that fail stay, with the reason and a retry', async ({ page, server }) => {
  const council = await seedCouncil(server.url);
  const setup = new SetupPage(page);
  await signIn(page, council.creator, '/app/setup');
  await page.route('**/members', (route) => route.abort());
  await setup.newMember.click();
  await setup.enter('Marc', 'Inès', 'Hugo');

  await expect(setup.failure).toContainText('Not saved: Hugo, Inès, Marc');
  await expect(setup.failure).toContainText('The server did not answer.');
  await expect(setup.entry('Marc')).toBeVisible();
  await expectAccessible(page);

  await page.unroute('**/members');
  await setup.button('Try again').click();
  await expect.poll(() => storedNames(council)).toEqual(['Hugo', 'Inès', 'Lea', 'Marc']);
  await expect(setup.done).toBeVisible();
});

test('a clashing or overlong name stays in the field with its reason', async ({ page, server }) => {
  const council = await seedCouncil(server.url, { members: ['Jean-Luc'] });
  const setup = new SetupPage(page);
  await signIn(page, council.creator, '/app/setup');
  await setup.newMember.click();
  await setup.enter('jean luc');
  await expect(page.getByRole('alert')).toContainText(
    'Jean-Luc is already a member. Add an initial'
  );
  await setup.enter(' B.', 'M'.repeat(31));
  await expect(page.getByRole('alert')).toHaveText('Use at most 30 characters.');
  await setup.done.click();
  await expect(setup.newMember).toHaveValue('M'.repeat(31));
  await expect.poll(() => storedNames(council)).toEqual(['Jean-Luc', 'Lea', 'jean luc B.']);
});

test('a list put into an add field is read as a list', async ({ page, server }) => {
  const council = await seedCouncil(server.url);
  const [setup, paste] = [new SetupPage(page), new PasteListPage(page)];
  await signIn(page, council.creator, '/app/setup');
  await setup.newMember.click();
  await page.keyboard.insertText('Marc\nInès\n');
  await paste.import.click();

  await setup.newCommission.click();
  await setup.enter('Parks, Roads and Water');
  await setup.button('One commission').click();
  await setup.newCommission.click();
  await setup.enter('Regatta, Clubhouse');
  await setup.button('Several').click();
  await expect(paste.text('Read as a list of commissions')).toBeVisible();
  await paste.import.click();

  await expect(setup.text('3 commissions · 3 members')).toBeVisible();
  expect(await storedNames(council)).toEqual(['Inès', 'Lea', 'Marc']);
  expect(await storedSeats(council)).toEqual({
    'Parks, Roads and Water': [],
    Regatta: [],
    Clubhouse: [],
  });
});

test('a member and a commission are renamed, and recoloured', async ({ page, server }) => {
  const council = await seedCouncil(server.url, { commissions: { Finanse: ['Mark'], Sports: [] } });
  const setup = new SetupPage(page);
  await signIn(page, council.creator, '/app/setup');

  await setup.entry('Finanse').click();
  await expect(setup.dialog.getByRole('radio')).toHaveCount(8);
  await expectAccessible(page);
  await setup.field('Commission name').fill('SPORTS');
  await expect(setup.dialog).toContainText('There is already a commission named Sports.');
  await setup.field('Commission name').fill('Finance');
  await page.getByRole('radio', { name: 'Pink' }).click();
  await setup.inDialog('Cancel');
  await setup.inDialog('Keep editing');
  await setup.inDialog('Save');
  await expect(setup.dialog).toBeHidden();

  await setup.entry('Mark').click();
  await setup.field('First name').fill('Léa');
  await expect(setup.dialog).toContainText('Add an initial');
  await expectAccessible(page);
  await setup.field('First name').fill('Marc');
  await page.keyboard.press('Enter');

  await expect(setup.seat('Marc', 'Finance')).toBeChecked();
  expect((await council.creator.snapshot()).commissions).toContainEqual(
    expect.objectContaining({ name: 'Finance', colour: 'pink' })
  );
});

test('a new colour keeps the name that someone else gave meanwhile', async ({ page, server }) => {
  const council = await seedCouncil(server.url, { commissions: { Finance: [] } });
  const id = council.commissionId('Finance');
  const setup = new SetupPage(page);
  await signIn(page, council.creator, '/app/setup');
  await setup.entry('Finance').click();
  await page.getByRole('radio', { name: 'Green' }).click();
  await council.creator.call('PUT', `/commissions/${id}`, { name: 'Budget', colour: 'blue' });
  await expect(setup.field('Commission name')).toHaveValue('Budget');
  await setup.inDialog('Save');
  await expect(setup.dialog).toBeHidden();
  expect((await council.creator.snapshot()).commissions).toEqual([
    { id, name: 'Budget', colour: 'green' },
  ]);
});

test('a name that another device adds first is refused with advice', async ({ page, server }) => {
  const council = await seedCouncil(server.url);
  const setup = new SetupPage(page);
  await signIn(page, council.creator, '/app/setup');
  await setup.newMember.click();
  const release = await holdRequests(page, '**/members');
  await setup.enter('Marc', 'Hugo');
  await council.creator.call('POST', '/members', { id: randomUUID(), firstName: 'MARC' });
  release();

  await expect(setup.failure).toContainText('Marc is already a member. Add an initial');
  await setup.button('Discard').click();
  await expect(setup.entry('Marc')).toBeHidden();
  await expect.poll(() => storedNames(council)).toEqual(['Hugo', 'Lea', 'MARC']);
});

test('offline, the grid can be read and not changed', async ({ page, server, context }) => {
  const council = await seedCouncil(server.url, { commissions: { Finance: ['Marc'] } });
  const setup = new SetupPage(page);
  await signIn(page, council.creator, '/app/setup');
  await expect(setup.seat('Marc', 'Finance')).toBeEnabled();
  await context.setOffline(true);
  await expect(setup.text('Connect to make changes.')).toBeVisible();
  await expect(setup.seat('Marc', 'Finance')).toBeChecked();
  await expect(setup.seat('Marc', 'Finance')).toBeDisabled();
  await expect(setup.newMember).not.toBeEditable();
});
