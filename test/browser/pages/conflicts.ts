import type { Locator, Page } from '@playwright/test';

/** The part of the meeting editor that tells who is free. */
export class ConflictPanel {
  readonly tally: Locator;
  readonly drawing: Locator;
  readonly list: Locator;
  readonly otherTimes: Locator;
  readonly slots: Locator;
  readonly sheet: Locator;

  constructor(page: Page) {
    this.tally = page.getByRole('status').filter({ hasText: /\d of \d+ free/ });
    this.drawing = page.getByRole('img', { name: /^This meeting/ });
    this.list = page.getByRole('region', { name: 'Conflicts' });
    this.otherTimes = page.getByRole('group', { name: 'Other times' });
    this.slots = this.otherTimes.getByRole('button');
    this.sheet = page.getByRole('dialog', { name: /already booked$/ });
  }

  slot(name: string): Locator {
    return this.otherTimes.getByRole('button', { name, exact: true });
  }
}

export class ConfirmDialog {
  readonly box: Locator;
  readonly rows: Locator;
  readonly confirm: Locator;
  readonly back: Locator;

  constructor(page: Page) {
    this.box = page.getByRole('dialog');
    this.rows = this.box.getByRole('listitem');
    this.confirm = this.box.getByRole('button', { name: /^Confirm/ });
    this.back = this.box.getByRole('button', { name: 'Go back' });
  }
}

export class ConflictsPage {
  readonly pairs: Locator;
  readonly mine: Locator;
  readonly everyone: Locator;
  readonly sheet: Locator;

  constructor(page: Page) {
    this.pairs = page.getByRole('group', { name: / and / });
    this.mine = page.getByRole('radio', { name: 'Mine' });
    this.everyone = page.getByRole('radio', { name: 'Everyone' });
    this.sheet = page.getByRole('dialog', { name: 'Move this meeting' });
  }

  meeting(title: string): Locator {
    return this.pairs.getByRole('button').filter({ hasText: title });
  }

  move(title: string): Locator {
    return this.pairs.getByRole('button', { name: `Move ${title}` });
  }

  choice(name: string): Locator {
    return this.sheet.getByRole('button', { name, exact: true });
  }
}
