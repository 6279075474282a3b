import type { Page } from '@playwright/test';

/** Keeps requests from leaving, as a slow line would, until the returned function is called. */
export async function holdRequests(page: Page, url: string): Promise<() => void> {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.continue()));
  return release;
}

/** The next matching call reaches the server, and its answer is lost on the way back. */
export function loseNextAnswer(page: Page, url: string): Promise<unknown> {
  return page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort('timedout');
    },
    { times: 1 }
  );
}
