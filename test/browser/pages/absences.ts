import type { Locator, Page } from '@playwright/test';

export class AbsencesPage {
  readonly page: Page;
  readonly add: Locator;
  readonly none: Locator;
  readonly hours: Locator;
  readonly start: Locator;
  readonly end: Locator;
  readonly save: Locator;

  constructor(page: Page) {
    this.page = page;
    this.add = page.getByRole('button', { name: 'Add an absence' });
    this.none = page.getByText('No absences coming up.');
    this.hours = page.getByRole('radio', { name: 'Hours' });
    this.start = page.getByRole('textbox', { name: 'Start' });
    this.end = page.getByRole('textbox', { name: 'End' });
    this.save = page.getByRole('button', { name: 'Save' });
  }

  change(when: string): Locator {
    return this.page.getByRole('button', { name: `Change ${when}` });
  }

  remove(when: string): Locator {
    return this.page.getByRole('button', { name: `Remove ${when}` });
  }
}
