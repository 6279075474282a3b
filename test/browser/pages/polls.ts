import type { Locator } from '@playwright/test';

import { ScreenPage } from './screen';

class PollScreen extends ScreenPage {
  /** Screens further back in the stack hold the same texts, hidden. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }
}

export class PollsPage extends PollScreen {
  readonly newPoll = this.button('New poll');
  readonly cards = this.page.getByRole('button', { name: /\d+ of \d+ voted/ });

  card(question: string): Locator {
    return this.cards.filter({ hasText: question });
  }
}

export class PollEditorPage extends PollScreen {
  readonly question = this.page.getByRole('textbox', { name: 'Question' });
  readonly dates = this.page.getByRole('radio', { name: 'Dates' });
  readonly someCommissions = this.page.getByRole('radio', { name: 'Commissions' });
  readonly addOption = this.button('Add an option');
  readonly multipleChoice = this.page.getByRole('switch', { name: 'Multiple choice' });
  readonly closing = this.page.getByRole('switch', { name: 'Closing date' });
  readonly closingTime = this.page.getByRole('textbox', { name: 'Time' });
  readonly create = this.button('Create poll');
  readonly save = this.button('Save');
  readonly errors = this.page.getByRole('alert');

  option(number: number): Locator {
    return this.page.getByRole('textbox', { name: `Option ${number}`, exact: true });
  }

  slot(number: number): Locator {
    return this.page.getByRole('group', { name: `Option ${number}`, exact: true });
  }
}

export class PollDetailPage extends PollScreen {
  readonly edit = this.button('Edit poll');
  readonly fromWinner = this.button('Create meeting from winner');
  readonly choices = this.choice(/, \d+ votes?/);
  /** The options, for someone who cannot vote. */
  readonly results = this.page.getByRole('group', { name: /, \d+ votes?/ });

  question(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  choice(name: string | RegExp): Locator {
    return this.page.getByRole('radio', { name }).or(this.page.getByRole('checkbox', { name }));
  }

  async confirm(name: 'Close poll' | 'Delete poll'): Promise<void> {
    await this.button(name).click();
    await this.dialog.getByRole('button', { name }).click();
  }
}
