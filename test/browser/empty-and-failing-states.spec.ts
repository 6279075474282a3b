import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, seedCouncil, signIn } from './fixtures';
import { MeetingEditorPage } from './pages/meetings';
import { SetupPage } from './pages/setup';
import { expectUsable, test } from './support/largeText';
import { openAs } from './support/planning';
import type { RouteName } from './support/routes';

const EMPTY_STATES: [path: string, message: string][] = [
  ['agenda', 'No meetings yet — schedule the first one.'],
  ['conflicts', 'Nobody is double-booked.'],
  ['edit-meeting', 'Add a commission first'],
  ['unavailable', 'No absences coming up.'],
  ['commissions', 'No commissions yet'],
  ['my-commissions', 'This project has no commissions yet.'],
  ['polls', 'No polls.'],
  [`meetings/${randomUUID()}`, 'This meeting was deleted.'],
];

const OFFLINE_ROUTES: RouteName[] = [
  'Agenda',
  'MeetingEditor',
  'ProjectSetup',
  'CommissionSeats',
  'Absences',
  'PollDetail',
];

const SERVER_ERROR_MESSAGE = 'Something went wrong. Try again.';

async function failRequests(page: Page, url: string): Promise<void> {
  const error = { code: 'internal', message: 'Injected failure' };
  await page.route(url, (route) => route.fulfill({ status: 500, json: { error } }));
}

for (const [path, message] of EMPTY_STATES) {
  test(`the empty state "${message}" is accessible`, async ({ page, server }) => {
    const council = await seedCouncil(server.url);
    await signIn(page, council.creator, `/app/${path}`);

    await expect(page.getByText(message)).toBeVisible();
    await expectUsable(page);
  });
}

for (const routeName of OFFLINE_ROUTES) {
  test(`${routeName} is accessible offline`, async ({ page, context, routes }) => {
    await routes.openRoute(routeName);

    await context.setOffline(true);

    await expect(page.getByText('Offline — showing saved data').last()).toBeVisible();
    await expectUsable(page);
  });
}

test('a project that fails to load is accessible', async ({ page, project }) => {
  await failRequests(page, '**/snapshot');

  await signIn(page, project.council.creator);

  await expect(page.getByText(SERVER_ERROR_MESSAGE)).toBeVisible();
  await expectUsable(page);
});

test('a failed change in Project Setup is accessible', async ({ page, routes }) => {
  const setup = new SetupPage(page);
  await routes.openRoute('ProjectSetup');
  await failRequests(page, '**/members');

  await setup.newMember.focus();
  await setup.enter('Odile');

  await expect(setup.failure).toBeVisible();
  await expectUsable(page);
});

test.describe('in the meeting editor', () => {
  test.beforeEach(async ({ page, project }) => {
    await openAs(page, project.council.creator, '/app/edit-meeting');
    await new MeetingEditorPage(page).fill({ title: 'Audit', commissions: ['Finances'] });
  });

  test('a failed series preview can be retried', async ({ page }) => {
    const editor = new MeetingEditorPage(page);
    await failRequests(page, '**/series/preview');
    await editor.repeatOn('Every Thursday');
    await editor.review.click();
    await expect(page.getByText(SERVER_ERROR_MESSAGE)).toBeVisible();
    await expectUsable(page);

    await page.unrouteAll();
    await editor.button('Try again').click();

    await expect(editor.seriesDate('Thu 7 Jan')).toBeVisible();
    await expectUsable(page);
  });

  test("a failed save's error is not repeated in the series review", async ({ page }) => {
    const editor = new MeetingEditorPage(page);
    await failRequests(page, '**/meetings');
    await editor.confirm.click();
    await expect(page.getByText(SERVER_ERROR_MESSAGE)).toBeVisible();

    await editor.repeatOn('Every Thursday');
    await editor.review.click();

    await expect(editor.seriesDate('Thu 7 Jan')).toBeVisible();
    await expect(page.getByText(SERVER_ERROR_MESSAGE)).toBeHidden();
  });
});
