import type { Locator, Page } from '@playwright/test';

/** The banner inside the app. */
export class NoticeBanner {
  constructor(readonly page: Page) {}

  get text(): Locator {
    return this.page.getByText(/^(New meeting|Meeting \w+|Conflict|New poll): .* · /);
  }

  get open(): Locator {
    return this.page.getByRole('button', { name: 'Open', exact: true });
  }

  seeAll(count: number): Locator {
    return this.page.getByRole('button', { name: `See all ${count}` });
  }
}

/** The notifications that a page without a service worker has handed to the system. */
export class SystemTray {
  private constructor(readonly page: Page) {}

  /** Call it before the page opens the app. */
  static async allow(page: Page): Promise<SystemTray> {
    await page.context().grantPermissions(['notifications']);
    await page.addInitScript(() => {
      window.tray = [];
      window.Notification = class extends Notification {
        constructor(title, options) {
          super(title, options);
          window.tray.push(this);
        }
      };
    });
    return new SystemTray(page);
  }

  read = (): Promise<{ title: string; body: string }[]> =>
    this.page.evaluate(() => window.tray.map(({ title, body }) => ({ title, body })));

  titles = async (): Promise<string[]> => (await this.read()).map(({ title }) => title);

  async tapLatest(): Promise<void> {
    await this.page.evaluate(() => window.tray.at(-1).dispatchEvent(new Event('click')));
  }
}
