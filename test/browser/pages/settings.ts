import type { Locator } from '@playwright/test';

import { ScreenPage } from './screen';

export class SettingsPage extends ScreenPage {
  get notifications(): Locator {
    return this.page.getByRole('switch', { name: 'Notifications' });
  }

  get systemNotice(): Locator {
    return this.page.getByText('Notifications are off in system settings', { exact: true });
  }

  override row(name: string): Locator {
    return this.page.getByRole('main').getByRole('button', { name });
  }

  async confirm(name: 'Leave project' | 'Regenerate code' | 'Delete project'): Promise<void> {
    await this.row(name).click();
    await this.dialog.getByRole('button', { name }).click();
  }
}
