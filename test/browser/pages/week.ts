import type { Locator } from '@playwright/test';

import { AgendaPage } from './agenda';

export class WeekPage extends AgendaPage {
  readonly title = this.days.first();
  readonly grid = this.page.getByRole('region', { name: 'Hours of the week' });
  readonly columns = this.grid.getByRole('group');

  /** By its date, such as "Tuesday 12 January". */
  column(day: string): Locator {
    return this.grid.getByRole('group', { name: day });
  }

  async turn(weeks: number): Promise<void> {
    const button = this.button(weeks > 0 ? 'Next week' : 'Previous week');
    for (let turn = 0; turn < Math.abs(weeks); turn += 1) await button.click();
  }

  /** The hours between which something is drawn, to the nearest quarter. */
  async hoursOf(block: Locator): Promise<number[]> {
    const { y, height } = (await block.boundingBox())!;
    const day = (await this.columns.first().boundingBox())!;
    return [y, y + height].map((edge) =>
      Math.abs(Math.round(((edge - day.y) / day.height) * 96) / 4)
    );
  }

  async tapSlot(day: string, hour: number): Promise<void> {
    const { x, y, width, height } = (await this.column(day).boundingBox())!;
    await this.page.mouse.click(x + width / 2, y + (height * hour) / 24);
  }

  /** Drags a finger from the middle of the grid, on a device with `hasTouch`. */
  async swipe(right: number, down = 0): Promise<void> {
    const { x, y, width, height } = (await this.grid.boundingBox())!;
    const touch = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= 10; step += 1) {
      await touch.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [
          { x: x + width / 2 + (right * step) / 10, y: y + height / 2 + (down * step) / 10 },
        ],
      });
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
