import type { Locator, Page } from '@playwright/test';

import { chooseCommissions, pickDay, setSlot, type TypedSlot } from './fields';
import { ScreenPage } from './screen';

class MeetingPage extends ScreenPage {
  override button(name: string, scope: Page | Locator = this.page.getByRole('main')): Locator {
    return scope.getByRole('button', { name, exact: true });
  }

  text(text: string): Locator {
    return this.page.getByRole('main').getByText(text, { exact: true });
  }

  /** Taps one of the open dialog's buttons. */
  answer(name: string): Promise<void> {
    return this.button(name, this.dialog).click();
  }
}

interface TypedMeeting extends TypedSlot {
  title?: string;
  commissions?: string[];
  location?: string;
  notes?: string;
}

export class MeetingEditorPage extends MeetingPage {
  readonly heading = this.page.getByRole('heading', { name: /^(New|Edit) meeting$/ });
  readonly title = this.page.getByRole('textbox', { name: 'Title' });
  readonly date = this.page.getByRole('button', { name: /^Date, / });
  readonly start = this.page.getByRole('textbox', { name: 'Start' });
  readonly end = this.page.getByRole('textbox', { name: 'End' });
  readonly nextDay = this.page.getByRole('checkbox', { name: 'Ends next day' });
  readonly location = this.page.getByRole('textbox', { name: 'Location' });
  readonly notes = this.page.getByRole('textbox', { name: 'Notes' });
  readonly panel = this.page.getByRole('region', { name: 'Conflicts' });
  readonly repeat = this.page.getByRole('button', { name: /^Repeat, / });
  readonly review = this.button('Review dates');
  readonly confirm = this.button('Confirm');
  readonly confirmAnyway = this.button('Confirm anyway');

  commission(name: string): Locator {
    return this.page.getByRole('checkbox', { name, exact: true });
  }

  async fill({ title, commissions, location, notes, ...slot }: TypedMeeting): Promise<void> {
    if (title !== undefined) await this.title.fill(title);
    if (commissions) await chooseCommissions(this.page, commissions);
    await setSlot(this.page, slot);
    if (location !== undefined) await this.location.fill(location);
    if (notes !== undefined) await this.notes.fill(notes);
  }

  async confirmDespiteConflicts(): Promise<void> {
    await this.confirmAnyway.click();
    await this.answer('Confirm anyway');
  }

  async repeatOn(rhythm: string | RegExp, until?: string): Promise<void> {
    await this.repeat.click();
    await this.dialog.getByRole('radio', { name: rhythm }).click();
    if (until) await pickDay(this.page, until, 'Until');
  }

  /** A row of the review of a series, by its day: "Tue 9 Mar". */
  seriesDate(day: string): Locator {
    return this.page.getByRole('group', { name: day });
  }
}

export class MeetingDetailPage extends MeetingPage {
  readonly heading = this.page.getByRole('heading', { name: 'Meeting', level: 1, exact: true });
  readonly conflicts = this.page.getByRole('region', { name: 'Conflicts' });
  readonly invited = this.page.getByRole('region', { name: 'Invited' }).getByRole('listitem');
  readonly back = this.button('Back');
  readonly edit = this.button('Edit');
  readonly cancel = this.button('Cancel meeting');
  readonly delete = this.button('Delete');

  title(name: string): Locator {
    return this.page.getByRole('heading', { name, level: 2, exact: true });
  }
}
