import type { Locator } from '@playwright/test';

import { ScreenPage } from './screen';

export class RosterPage extends ScreenPage {
  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async inDialog(name: string): Promise<void> {
    await this.button(name, this.dialog).click();
  }
}

export class SetupPage extends RosterPage {
  readonly heading = this.page.getByRole('heading', { name: /^Set up /, level: 1 });
  readonly pasteList = this.row('Paste a list');
  readonly newMember = this.field('Add a member by first name');
  readonly newCommission = this.field('Add a commission');
  readonly failure = this.page.getByRole('alert').filter({ hasText: 'Not saved' });
  readonly done = this.button('Done');

  seat(firstName: string, commission: string): Locator {
    return this.page.getByRole('checkbox', { name: `${firstName}, ${commission}`, exact: true });
  }

  /** A member's name in the grid, or a commission's chip. */
  entry(name: string): Locator {
    return this.button(`Edit ${name}`);
  }

  column(commission: string): Locator {
    return this.button(`Members of ${commission}`);
  }

  /** Types into whatever has the focus. */
  async enter(...names: string[]): Promise<void> {
    for (const name of names) {
      await this.page.keyboard.type(name);
      await this.page.keyboard.press('Enter');
    }
  }
}

export class ChecklistPage extends RosterPage {
  readonly selectAll = this.button('Select all');
  readonly done = this.button('Done');

  member(name: string): Locator {
    return this.page.getByRole('checkbox', { name, exact: true });
  }
}

export class PasteListPage extends RosterPage {
  readonly list = this.field('Your list');
  readonly import = this.button('Import');
  readonly swap = this.button('Swap people and commissions');

  problemOn(line: number): Locator {
    return this.page.getByRole('group', { name: `Line ${line}`, exact: true });
  }
}
