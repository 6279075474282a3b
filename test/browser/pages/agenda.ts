import type { Locator, Page } from '@playwright/test';

const startingWith = (text: string) =>
  new RegExp(`^${text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}`);

export class AgendaPage {
  readonly page: Page;
  readonly greeting: Locator;
  readonly newMeeting: Locator;
  readonly next: Locator;
  readonly conflicts: Locator;
  readonly badges: Locator;
  /** Every meeting that the list or the week has drawn. */
  readonly meetings: Locator;
  readonly days: Locator;
  readonly earlier: Locator;
  readonly filter: Locator;
  readonly switcher: Locator;
  readonly sheet: Locator;

  constructor(page: Page) {
    this.page = page;
    this.greeting = page.getByRole('heading', { name: /^Hello, / });
    this.newMeeting = this.button('New meeting');
    this.next = this.button(/^(Next|Now), /);
    this.conflicts = this.button(/^(No|\d+) conflicts?$/);
    this.badges = this.button(/^Conflict: /);
    // A word joiner follows the dash of a time range that comes after other text.
    this.meetings = this.button(/, \d+:\d\d(\s[AP]M)?–.\d+:\d\d/);
    this.days = page.getByRole('heading', { level: 2 });
    this.earlier = this.button('Earlier meetings');
    this.filter = this.button(/^Filter by commission/);
    this.switcher = this.button(/, switch project$/);
    this.sheet = page.getByRole('dialog');
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  option(name: string): Locator {
    return this.page.getByRole('radio', { name: startingWith(name) });
  }

  meeting(title: string, scope: Page | Locator = this.page): Locator {
    return scope.getByRole('button', { name: startingWith(`${title}, `) });
  }

  async show(...options: ('Mine' | 'Everyone' | 'List' | 'Week')[]): Promise<void> {
    for (const option of options) await this.option(option).click();
  }

  async filterBy(...commissions: string[]): Promise<void> {
    await this.filter.click();
    for (const name of commissions) await this.sheet.getByRole('checkbox', { name }).check();
    await this.button('Done').click();
  }

  async switchTo(project: string): Promise<void> {
    await this.switcher.click();
    await this.option(project).click();
  }
}
