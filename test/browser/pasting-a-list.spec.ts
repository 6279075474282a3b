import type { Council } from '../server/client';
import { expect, expectAccessible, seedCouncil, signIn, test as base } from './fixtures';
import { PasteListPage, SetupPage } from './pages/setup';
import { storedNames, storedSeats } from './support/storedRoster';

const test = base.extend<{ council: Council; paste: PasteListPage }>({
  council: async ({ server }, provide) =>
    provide(await seedCouncil(server.url, { creator: 'Léa' })),
  paste: async ({ page, council }, provide) => {
    await signIn(page, council.creator, '/app/setup');
    await new SetupPage(page).pasteList.click();
    await provide(new PasteListPage(page));
  },
});

async function importList(paste: PasteListPage) {
  await paste.import.click();
  await expect(new SetupPage(paste.page).heading).toBeVisible();
}

const SEATS = { Finance: ['Léa', 'Marc'], Urbanism: ['Inès', 'Marc'] };
const BY_COMMISSION = 'Finance: Léa, Marc\nUrbanism : marc; Inès';
const FORMS = [
  ['a line per commission', BY_COMMISSION, /a commission on each line/],
  [
    'a grid of marks',
    '\tFinance\tUrbanism\nLéa\tx\t\nMarc\tX\toui\nInès\t0\t✓',
    /a grid with a row for each person/,
  ],
] as const;

for (const [form, text, reading] of FORMS)
  test(`${form} is previewed, then imported`, async ({ paste, council }) => {
    await paste.list.fill(text);
    await expect(paste.text(reading)).toBeVisible();
    await expect(paste.row('Léa')).toContainText('Already here');
    await expect(paste.row('Marc')).toContainText(/Finance · Urbanism.*New/);
    expect(await storedNames(council)).toEqual(['Léa']);
    await importList(paste);
    expect(await storedSeats(council)).toEqual(SEATS);
  });

test('pasting twice adds nothing', async ({ page, context, paste, council }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), BY_COMMISSION);
  await expectAccessible(page);
  await paste.button('Paste what I copied').click();
  await importList(paste);
  const { revision } = await council.creator.snapshot();

  await new SetupPage(page).pasteList.click();
  await paste.list.fill(BY_COMMISSION.toUpperCase());
  await expect(paste.text('Everything in this list is already in the project.')).toBeVisible();
  await paste.button('Done').click();
  await expect(paste.text('2 commissions · 3 members')).toBeVisible();
  expect(await council.creator.snapshot()).toMatchObject({ revision });
});

test('plain names become members with no commission', async ({ paste, council }) => {
  await paste.list.fill('1. Léa\n2. Marc');
  await expect(paste.text('Adds 1 member')).toBeVisible();
  await paste.list.fill('Léa, Marc, Inès');
  await expect(paste.text('Adds 2 members')).toBeVisible();
  await importList(paste);
  expect(await storedNames(council)).toEqual(['Inès', 'Léa', 'Marc']);
  expect(await storedSeats(council)).toEqual({});
});

test('an ambiguous list asks how to read it', async ({ paste, council }) => {
  await paste.list.fill('Léa, Marc, Inès\nHugo, Nadia, Fabien');
  await expect(paste.row('Each line is a person, then their commissions')).toBeVisible();
  await expect(paste.import).toBeDisabled();
  await paste.row('These are all people').click();
  await importList(paste);
  expect(await storedNames(council)).toHaveLength(6);
  expect(await storedSeats(council)).toEqual({});
});

test('names written surname first import as one person each', async ({ paste, council }) => {
  await paste.list.fill('Finance: Martin, Léa; Gil, Marc\nUrbanism: Gil, Marc; Roy, Inès');
  await paste.button('One person', paste.problemOn(1)).click();
  await importList(paste);
  expect(await storedSeats(council)).toEqual(SEATS);
});

test('one tap swaps people and commissions', async ({ paste, council }) => {
  await paste.list.fill('Marc: Finance, Urbanism');
  await expect(paste.text(/a commission on each line/)).toBeVisible();
  await paste.swap.click();
  await expect(paste.text(/a person on each line/)).toBeVisible();
  await importList(paste);
  expect(await storedSeats(council)).toEqual({ Finance: ['Marc'], Urbanism: ['Marc'] });
});

test('a long name is marked on its row and shortened there', async ({ page, paste, council }) => {
  const long = 'Economic Development, Tourism and Emerging Technologies';
  await paste.list.fill(`Finance: Léa\n${long}: Marc`);
  await expect(paste.problemOn(2)).toContainText('at most 40 characters');
  await expect(paste.field('Commission name')).toHaveValue(long);
  await expect(paste.import).toBeDisabled();
  await expectAccessible(page);

  await paste.field('Commission name').fill('finance');
  await paste.button('Use this name').click();
  await expect(paste.problemOn(2)).toContainText('There is already a commission named Finance.');
  await paste.field('Commission name').fill('Economy');
  await paste.button('Use this name').click();
  await paste.list.fill(`Finance: Léa\n${long}: Marc, Hugo`);
  await importList(paste);
  expect(await storedSeats(council)).toEqual({ Finance: ['Léa'], Economy: ['Hugo', 'Marc'] });
});

test('a name that appears twice is merged or given an initial', async ({ paste, council }) => {
  await paste.list.fill('Marc\nLéa\nMarc');
  await expect(paste.problemOn(3)).toContainText('Marc appears twice');
  await paste.button('Same person').click();
  await expect(paste.text('Adds 1 member')).toBeVisible();
  await paste.button('Undo my corrections').click();
  await paste.field('Name on line 3').fill('Marc D.');
  await paste.button('Use this name').click();
  await importList(paste);
  expect(await storedNames(council)).toEqual(['Léa', 'Marc', 'Marc D.']);
});

test('the creator is recognised, and any name corrected or left out', async ({
  page,
  paste,
  council,
}) => {
  await paste.list.fill('Finance: Léa Martin, Mrac, Hugo');
  await paste.button('Same person', paste.problemOn(1)).click();
  await paste.row('Mrac').click();
  await paste.field('First name').fill('Marc');
  await expectAccessible(page);
  await paste.inDialog('Use this name');
  await paste.row('Hugo').click();
  await paste.inDialog('Leave out');
  await importList(paste);
  expect(await storedNames(council)).toEqual(['Léa', 'Marc']);
  expect(await storedSeats(council)).toEqual({ Finance: ['Léa', 'Marc'] });
});

test('201 people name the limit, and nothing is imported', async ({ paste }) => {
  const letter = (at: number) => String.fromCharCode(97 + Math.floor(at % 26));
  const others = Array.from({ length: 200 }, (_, at) => `Mar${letter(at / 26)}${letter(at)}o`);
  await paste.list.fill(['Léa', ...others].join('\n'));
  await expect(paste.text(/at most 200 members, and this list would make 201/)).toBeVisible();
  await expect(paste.import).toBeDisabled();
});

test('a failed import keeps the list, and leaving asks first', async ({ page, paste, council }) => {
  await page.route('**/roster/import', (route) => route.abort(), { times: 1 });
  await paste.list.fill(BY_COMMISSION);
  await paste.import.click();
  await expect(page.getByRole('alert')).toContainText('The server did not answer.');
  expect(await storedNames(council)).toEqual(['Léa']);
  await paste.button('Close').click();
  await paste.inDialog('Keep editing');
  await importList(paste);
  expect(await storedSeats(council)).toEqual(SEATS);
});
