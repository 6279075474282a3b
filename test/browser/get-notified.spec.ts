import { expect, expectAccessible, seedCouncil, signIn, test } from './fixtures';
import { AbsencesPage } from './pages/absences';
import { MeetingDetailPage, MeetingEditorPage } from './pages/meetings';
import { NoticeBanner, SystemTray } from './pages/notifications';
import { PollDetailPage } from './pages/polls';
import { SettingsPage } from './pages/settings';
import { holdRequests } from './support/network';

const commissions = { Finance: ['Marc'], Urbanism: ['Lea', 'Marc'] };
const YEAR = new Date().getFullYear() + 1;
/** 18:00 to 19:30 in Paris. */
const july = (day: string) => ({
  start: `${YEAR}-07-${day}T16:00:00Z`,
  end: `${YEAR}-07-${day}T17:30:00Z`,
});
const ask = ({ creator }, question) => creator.openPoll({ question, options: ['Yes', 'No'] });
const greeting = (page) => page.getByRole('heading', { name: 'Hello, Marc' });

test('acceptance check 8: Conflict notification', async ({ server, page, newDevice }) => {
  const council = await seedCouncil(server.url, { commissions });
  await council.creator.schedule({ commissions: ['Finance'], ...july('06') });
  const tray = await SystemTray.allow(page);
  await signIn(page, await council.join('Marc'));
  await expect(greeting(page)).toBeVisible();

  const leas = await newDevice();
  const leasTray = await SystemTray.allow(leas);
  await signIn(leas, council.creator, '/app/edit-meeting');
  const editor = new MeetingEditorPage(leas);
  const slot = { date: `${YEAR}-07-06`, start: '19:00', end: '20:00' };
  await editor.fill({ title: 'Station plan', commissions: ['Urbanism'], ...slot });
  await editor.confirmDespiteConflicts();

  await expect.poll(tray.read).toEqual([
    {
      title: 'Conflict: Station plan',
      body: expect.stringMatching(`^You are booked twice on \\w+ 6 July ${YEAR} at 19:00$`),
    },
  ]);
  await tray.tapLatest();
  const detail = new MeetingDetailPage(page);
  await expect(detail.title('Station plan')).toBeVisible();
  await expect(detail.conflicts).toContainText('Finance');
  expect(await leasTray.read()).toEqual([]);
});

test('a title shows exactly as typed, in the reader’s language and time', async ({
  server,
  newDevice,
}) => {
  const title = '<b>{{name}} $t(x) & co';
  const council = await seedCouncil(server.url, { commissions });
  const marc = await council.join('Marc');
  await council.creator.schedule({ title, commissions: ['Finance'], ...july('06') });
  const page = await newDevice({ locale: 'fr-FR', timezoneId: 'America/Martinique' });
  const tray = await SystemTray.allow(page);

  await signIn(page, marc);

  await expect(page.getByText(`Nouvelle réunion : ${title} · `)).toBeVisible();
  expect(await tray.read()).toEqual([
    {
      title: `Nouvelle réunion\u00a0: ${title}`,
      body: expect.stringContaining(` 6 juillet ${YEAR} à 12:00`),
    },
  ]);
});

test('what was missed shows once on opening, but not what the name heard before', async ({
  server,
  page,
}) => {
  const council = await seedCouncil(server.url, { commissions });
  const { creator } = council;
  const plan = (title, day) => ({ title, commissions: ['Finance'], ...july(day) });
  const audit = await creator.schedule(plan('Audit', '01'));
  const budget = await creator.schedule(plan('Budget', '02'));
  await council.join('Marc');
  await ask(council, 'On the old phone');
  const marc = await council.join('Marc', { takeOver: true });
  await creator.cancel(audit);
  await creator.edit(budget, july('03'));
  await creator.scheduleSeries({ ...plan('Weekly', '05'), every: 'week', until: `${YEAR}-07-19` });
  const tray = await SystemTray.allow(page);

  await signIn(page, marc);
  await new NoticeBanner(page).seeAll(3).click();
  const rows = page.getByRole('dialog').getByRole('button', { name: 'July' });
  await expect(rows).toHaveText([
    /New meeting: Weekly.* 5 July .*\(\+2 other meetings\)/,
    /Meeting changed: Budget.* 3 July/,
    /Meeting cancelled: Audit.* 1 July/,
  ]);
  expect(await tray.read()).toHaveLength(3);
  await expectAccessible(page);
  await rows.nth(1).click();
  await expect(page).toHaveURL(`/app/meetings/${budget.id}`);

  await page.reload();
  await ask(council, 'Later');
  await expect.poll(tray.titles).toEqual(['New poll: Later']);
});

test('two tabs show each notification once between them', async ({ server, page, context }) => {
  const council = await seedCouncil(server.url, { commissions });
  const second = await context.newPage();
  const trays = [await SystemTray.allow(page), await SystemTray.allow(second)];
  const shown = async () => (await Promise.all(trays.map((tray) => tray.titles()))).flat().sort();
  await signIn(page, await council.join('Marc'));
  await second.goto('/');
  for (const tab of [page, second]) await expect(greeting(tab)).toBeVisible();

  const questions = [...'ABCDEFGH'];
  for (const question of questions) {
    await ask(council, question);
    await expect.poll(shown).toContain(`New poll: ${question}`);
  }

  expect(await shown()).toEqual(questions.map((question) => `New poll: ${question}`));
});

test('a tap opens the right project, or says that its subject was deleted', async ({
  server,
  page,
}) => {
  const town = await seedCouncil(server.url, { commissions });
  const club = await seedCouncil(server.url, { name: 'Rowing Club', members: ['Marco'] });
  const tray = await SystemTray.allow(page);
  await signIn(page, [await town.join('Marc'), await club.join('Marco')]);
  await expect(greeting(page)).toBeVisible();

  await ask(club, 'New boat?');
  await expect.poll(tray.titles).toHaveLength(1);
  await tray.tapLatest();
  await expect(new PollDetailPage(page).question('New boat?')).toBeVisible();

  const poll = await ask(town, 'By mistake');
  await expect.poll(tray.titles).toHaveLength(2);
  await town.creator.call('DELETE', `/polls/${poll.id}`);
  await tray.tapLatest();
  await expect(page.getByText('This poll was deleted.')).toBeVisible();

  const meeting = await town.creator.schedule({ commissions: ['Finance'], ...july('06') });
  await expect.poll(tray.titles).toHaveLength(3);
  await town.creator.call('DELETE', `/meetings/${meeting.id}`);
  await tray.tapLatest();
  await expect(page.getByText('This meeting was deleted')).toBeVisible();
});

const HINDRANCES = {
  'has no Notification API': () => delete window.Notification,
  'refuses to show one': () => {
    window.Notification = new Proxy(Notification, {
      construct() {
        throw new TypeError('Illegal constructor');
      },
    });
  },
};

for (const [hindrance, script] of Object.entries(HINDRANCES)) {
  test(`a browser that ${hindrance} gets a banner, and a notice in Settings`, async ({
    server,
    page,
    context,
  }) => {
    const council = await seedCouncil(server.url, { commissions });
    await context.grantPermissions(['notifications']);
    await page.addInitScript(script);
    await signIn(page, await council.join('Marc'), '/app/settings');

    await ask(council, 'Which tree?');

    const banner = new NoticeBanner(page);
    await expect(banner.text).toHaveText('New poll: Which tree? · Voting is open');
    await expect(new SettingsPage(page).systemNotice).toBeVisible();
    await banner.open.click();
    await expect(new PollDetailPage(page).question('Which tree?')).toBeVisible();
  });
}

test('a save that finishes behind an opened notification leaves it open', async ({
  server,
  page,
}) => {
  const council = await seedCouncil(server.url, { commissions });
  const tray = await SystemTray.allow(page);
  const absences = new AbsencesPage(page);
  const pollDetail = new PollDetailPage(page);
  const releaseSave = await holdRequests(page, '**/absences');
  await signIn(page, await council.join('Marc'), '/app/unavailable');
  await absences.add.click();
  await absences.save.click();
  await ask(council, 'Which tree?');
  await expect.poll(tray.titles).toHaveLength(1);
  await tray.tapLatest();

  releaseSave();
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);

  await expect(pollDetail.question('Which tree?')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(absences.add).toBeVisible();
});
