import { randomUUID } from 'node:crypto';

import type { Council } from '../server/client';
import { expect, expectAccessible, seedCouncil, signIn, test } from './fixtures';
import { joiningOn } from './pages/joining';

const PLAN = { commissions: { Finance: ['Lea', 'Marc'], Urbanism: ['Inès'] } };

async function namesInUse(council: Council) {
  const { members } = await council.creator.snapshot();
  return members.flatMap(({ claimed, firstName }) => (claimed ? firstName : [])).sort();
}

test('200 names are sorted, and searched without accents', async ({ page, server }) => {
  const others = Array.from({ length: 197 }, (_, at) => `Zyta ${at + 1}`);
  const members = ['Fabien', 'Élodie', ...others];
  const council = await seedCouncil(server.url, { creator: 'Zoé', members });
  const { names } = joiningOn(page);
  await page.goto(`/join/${council.code}`);

  await expect(names.search).toHaveAccessibleName('Search 200 names');
  await expect(page.getByText(/^(Zoé|Élodie|Fabien)$/)).toHaveText(['Élodie', 'Fabien', 'Zoé']);
  await expect(names.name('Zyta 197')).toHaveCount(0);
  await expectAccessible(page);

  await names.search.fill('elo');
  await expect(names.name('Élodie')).toBeVisible();
  await expect(names.name('Fabien')).toBeHidden();

  await names.search.fill('hugo');
  await names.notListed.click();
  await expect(names.firstName).toHaveValue('Hugo');
  await names.addMe.click();
  await expect(names.dialog).toContainText('A project holds at most 200 members.');
});

test('a clashing name is caught, with the advice to add an initial', async ({ page, server }) => {
  const twins = {
    Léa: 'LEA',
    Lætitia: 'Laetitia',
    Groß: 'GROSS',
    'Jean-Luc': 'Jean Luc',
    'N’Golo': "N'Golo",
  };
  const council = await seedCouncil(server.url, { creator: 'Hugo', members: Object.keys(twins) });
  const { names, commissions } = joiningOn(page);
  await page.goto(`/join/${council.code}`);
  await names.notListed.click();
  await expect(names.firstName).toBeFocused();

  for (const [listed, typed] of Object.entries(twins)) {
    await names.firstName.fill(typed);
    await names.firstName.press('Enter');
    await expect(names.firstName).toHaveAccessibleDescription(
      `${listed} is already on the list. Add an initial to yours, as in “${listed} B.”`
    );
  }
  await expectAccessible(page);

  await names.button('I am that N’Golo').click();
  await expect(commissions.heading).toBeVisible();
  expect(await namesInUse(council)).toEqual(['Hugo', 'N’Golo']);
});

test('marks make another name in other scripts, and Back takes an added name off the list', async ({
  page,
  server,
}) => {
  const council = await seedCouncil(server.url, { members: ['राम', 'ケン'] });
  const { names, commissions } = joiningOn(page);
  await page.goto(`/join/${council.code}`);

  for (const name of ['रमा', 'ゲン']) {
    await names.add(name);
    await expect(page.getByText(`Hello, ${name}`)).toBeVisible();
    await commissions.back.click();
    await expect.poll(async () => (await council.creator.snapshot()).members).toHaveLength(3);
    await expect(names.search).toHaveAccessibleName('Search 3 names');
  }
  await expect(names.dialog).toBeHidden();
});

test('"This is me" takes a name, and the other device is told at once', async ({
  page,
  newDevice,
  server,
}) => {
  const council = await seedCouncil(server.url, PLAN);
  const old = joiningOn(await newDevice());
  await signIn(old.page, await council.join('Marc'));
  await expect(old.agendaOf('Marc')).toBeVisible();

  const { names, commissions } = joiningOn(page);
  await page.goto(`/join/${council.code}`);
  await names.name('Marc').click();
  await expectAccessible(page);
  await names.thisIsMe.click();
  await expect(commissions.commission('Finance')).toBeChecked();

  await expect(old.names.dialog).toContainText('Your name was taken on another device');
  await old.names.button('OK').click();
  await expect(old.names.name('Marc')).toContainText('in use');
});

test('of two devices after one name, one gets it and the other is told', async ({
  page,
  server,
}) => {
  const council = await seedCouncil(server.url, PLAN);
  const { names } = joiningOn(page);
  await page.route('**/claim', (route) => council.join('Marc').then(() => route.continue()));
  await page.goto(`/join/${council.code}`);
  await names.name('Marc').click();

  await expect(names.dialog).toContainText('Marc was just picked on another device');
  await names.button('Pick another name').click();
  await expect(names.name('Marc')).toContainText('in use');
});

test('the list follows what others do while it is open', async ({ page, server }) => {
  const council = await seedCouncil(server.url, PLAN);
  const { names } = joiningOn(page);
  await page.goto(`/join/${council.code}`);
  await expect(names.name('Inès')).toHaveAccessibleName('Inès Urbanism');

  await council.join('Inès');
  await council.creator.call('POST', '/members', { id: randomUUID(), firstName: 'Hugo' });
  await expect(names.name('Inès')).toContainText('in use');
  await expect(names.name('Hugo')).toBeVisible();
});

test('every kind of Back undoes a wrong tap', async ({ page, server }) => {
  const council = await seedCouncil(server.url, PLAN);
  const { names, commissions, agendaOf } = joiningOn(page);
  const reload = () => page.reload().then(() => commissions.heading.waitFor());
  await page.goto(`/join/${council.code}`);

  for (const goBack of [
    () => commissions.back.click(),
    () => page.goBack(),
    () => reload().then(() => page.goBack()),
    () => reload().then(() => commissions.back.click()),
  ]) {
    await names.name('Inès').click();
    await expect(page).toHaveURL('/app/my-commissions');
    expect(await namesInUse(council)).toEqual(['Inès', 'Lea']);
    await goBack();
    await expect.poll(() => namesInUse(council)).toEqual(['Lea']);
    await expect(names.name('Inès')).not.toContainText('in use');
  }

  await names.name('Marc').click();
  await commissions.save.click();
  await expect(agendaOf('Marc')).toBeVisible();
  expect(await namesInUse(council)).toEqual(['Lea', 'Marc']);
});

test('a Back taken offline frees the name once the connection returns', async ({
  page,
  context,
  server,
}) => {
  const council = await seedCouncil(server.url, PLAN);
  const { names, commissions } = joiningOn(page);
  await page.goto(`/join/${council.code}`);
  await names.name('Inès').click();
  await expect(commissions.heading).toBeVisible();

  await context.setOffline(true);
  await commissions.back.click();
  await expect(page.getByText('Connect to join.')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => namesInUse(council)).toEqual(['Lea']);
});

test('a claim whose answer was lost is found again', async ({ page, server }) => {
  const council = await seedCouncil(server.url, PLAN);
  const { names, commissions, agendaOf } = joiningOn(page);
  await page.route('**/claim', (route) => route.fetch().then(() => route.abort()));
  await page.goto(`/join/${council.code}`);

  await names.name('Marc').click();
  await commissions.save.click();
  await expect(agendaOf('Marc')).toBeVisible();
});

test('a failure to load the names is shown until the server recovers', async ({ page, server }) => {
  const council = await seedCouncil(server.url, PLAN);
  const { names } = joiningOn(page);
  await page.goto(`/join/${council.code}`);
  await expect(names.search).toBeVisible();
  const error = { code: 'internal', message: 'Internal error' };
  await page.route('**/roster', (route) => route.fulfill({ status: 500, json: { error } }));
  await page.reload();
  await expect(page.getByText('The list of names could not be loaded.')).toBeVisible();

  await page.unroute('**/roster');

  await expect(names.name('Marc')).toBeVisible();
});
