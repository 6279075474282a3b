import type { Locator, Page } from '@playwright/test';

/** Base class of the page objects. */
export class ScreenPage {
  constructor(readonly page: Page) {}

  button(name: string, scope: Page | Locator = this.page): Locator {
    return scope.getByRole('button', { name, exact: true });
  }

  row(title: string): Locator {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(title, { exact: true }) });
  }

  get dialog(): Locator {
    return this.page.getByRole('dialog');
  }
}
