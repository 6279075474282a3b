import { expect, seedCouncil, signIn, test } from './fixtures';
import { PollDetailPage } from './pages/polls';

test.use({ serviceWorkers: 'allow', permissions: ['notifications'] });

/** Signs Marc in, has a poll announced to him, and returns the service worker that shows it. */
async function notified(server, page) {
  const council = await seedCouncil(server.url, { members: ['Marc'] });
  const started = page.context().waitForEvent('serviceworker');
  await signIn(page, await council.join('Marc'));
  const worker = await started;
  await page.evaluate(() => navigator.serviceWorker.ready);
  await council.creator.openPoll({ question: 'Which tree?', options: ['Oak', 'Lime'] });
  const titles = async () => (await self.registration.getNotifications()).map(({ title }) => title);
  await expect.poll(() => worker.evaluate(titles)).toEqual(['New poll: Which tree?']);
  return worker;
}

/** Only a real tap may focus or open a window, so this gives the address that one would open. */
function tap(worker): Promise<string | undefined> {
  return worker.evaluate(async () => {
    self.clients.openWindow = async (address) => address;
    self.WindowClient.prototype.focus = async () => undefined;
    const [notification] = await self.registration.getNotifications();
    return new Promise((waitUntil) => {
      const event = new self.NotificationEvent('notificationclick', { notification });
      self.dispatchEvent(Object.assign(event, { waitUntil }));
    });
  });
}

test('a tap on the service worker’s notification reaches the open app', async ({
  server,
  page,
}) => {
  const worker = await notified(server, page);

  expect(await tap(worker)).toBeUndefined();

  await expect(new PollDetailPage(page).question('Which tree?')).toBeVisible();
});

test('a tap after the tab was closed starts the app at the poll', async ({ server, page }) => {
  const worker = await notified(server, page);
  await page.goto('about:blank');
  await expect.poll(() => worker.evaluate(() => self.clients.matchAll())).toHaveLength(0);

  await page.goto(await tap(worker));

  const detail = new PollDetailPage(page);
  await expect(detail.question('Which tree?')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/polls\/[\w-]+$/);
  await detail.button('Back').click();
  await expect(page.getByRole('heading', { name: 'Hello, Marc' })).toBeVisible();
});
