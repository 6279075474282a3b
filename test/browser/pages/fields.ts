import { expect, type Locator, type Page } from '@playwright/test';
import dayjs from 'dayjs';

export interface TypedSlot {
  /** YYYY-MM-DD */
  date?: string;
  start?: string;
  end?: string;
}

/** Turns the calendar to a day, given as YYYY-MM-DD, and taps it. */
export async function pickDay(
  page: Page,
  day: string,
  label = 'Date',
  scope: Page | Locator = page
): Promise<void> {
  await scope.getByRole('button', { name: new RegExp(`^${label}, `) }).click();
  const sheet = page.getByRole('dialog', { name: label, exact: true });
  const shown = dayjs(new Date(`1 ${await sheet.getByRole('heading', { level: 3 }).innerText()}`));
  const months = dayjs(day).date(1).diff(shown, 'month');
  const way = months < 0 ? 'Previous' : 'Next';
  for (let left = Math.abs(months); left > 0; left -= left < 12 ? 1 : 12)
    await sheet.getByRole('button', { name: `${way} ${left < 12 ? 'month' : 'year'}` }).click();
  await sheet
    .getByRole('button', { name: new RegExp(dayjs(day).format(' (D MMMM|MMMM D,) YYYY')) })
    .click();
  await expect(sheet).toBeHidden();
}

export async function setSlot(
  page: Page,
  { date, start, end }: TypedSlot,
  scope: Page | Locator = page
): Promise<void> {
  if (date) await pickDay(page, date, 'Date', scope);
  if (start) await scope.getByRole('textbox', { name: 'Start' }).fill(start);
  if (end) await scope.getByRole('textbox', { name: 'End' }).fill(end);
}

/** Leaves exactly these commissions chosen. */
export async function chooseCommissions(page: Page, names: string[]): Promise<void> {
  const field = page.getByRole('group', { name: 'Commissions' });
  await field.waitFor();
  const chosen = field.getByRole('checkbox', { checked: true });
  for (let left = await chosen.count(); left > 0; left--) await chosen.first().click();

  const more = field.getByRole('button', { name: 'Add a commission' });
  const inSheet = await more.isVisible();
  if (inSheet) await more.click();
  const list = inSheet ? page.getByRole('dialog', { name: 'Commissions' }) : field;
  for (const name of names)
    await list
      .getByRole('checkbox', { name: inSheet ? `${name},` : name, exact: !inSheet })
      .check();
  if (inSheet) await list.getByRole('button', { name: 'Done' }).click();
}
