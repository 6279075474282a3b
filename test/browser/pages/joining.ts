import type { Locator, Page } from '@playwright/test';

import { ScreenPage } from './screen';

class JoiningPage extends ScreenPage {
  get back(): Locator {
    return this.button('Back');
  }

  protected title(name: string): Locator {
    return this.page.getByRole('heading', { name, level: 1, exact: true });
  }

  protected field(name: string): Locator {
    return this.page.getByRole('textbox', { name });
  }
}

export class WelcomePage extends JoiningPage {
  readonly heading = this.title('Quorate');
  readonly join = this.button('Join with a code');
  readonly create = this.button('Create a project');

  project(name: string): Locator {
    return this.row(name);
  }
}

export class CreateProjectPage extends JoiningPage {
  readonly heading = this.title('Create a project');
  readonly name = this.field('Project name');
  readonly firstName = this.field('Your first name');
  readonly submit = this.button('Create');

  async create(name: string, firstName: string): Promise<void> {
    await this.name.fill(name);
    await this.firstName.fill(firstName);
    await this.submit.click();
  }
}

export class JoinPage extends JoiningPage {
  readonly heading = this.title('Join a project');
  /** Has the focus on opening, and goes on by itself once it holds a code. */
  readonly code = this.field('Project code');
  readonly submit = this.button('Join');
  readonly scan = this.button('Scan the QR code');
  readonly error = this.page.getByRole('alert');
  readonly countdown = this.page.getByRole('timer');
}

export class PickNamePage extends JoiningPage {
  readonly heading = this.title('Who are you?');
  readonly search = this.page.getByRole('searchbox');
  readonly notListed = this.button("I'm not listed");
  readonly firstName = this.field('Your first name');
  readonly addMe = this.button('Add me');
  readonly thisIsMe = this.button('This is me');

  name(firstName: string): Locator {
    return this.row(firstName);
  }

  async add(firstName: string): Promise<void> {
    await this.notListed.click();
    await this.firstName.fill(firstName);
    await this.addMe.click();
  }
}

export class PickCommissionsPage extends JoiningPage {
  readonly heading = this.title('Your commissions');
  readonly save = this.button('Save');

  commission(name: string): Locator {
    return this.page.getByRole('checkbox', { name: `${name},` });
  }
}

export class ShareCodePage extends JoiningPage {
  readonly heading = this.title('Invite your members');
  readonly code = this.page.getByText(/^[A-Z\d]{8}$/).filter({ visible: true });
  readonly qrCode = this.page.getByRole('img', { name: 'QR code of the join link' });
  readonly share = this.button('Share invitation');
  readonly copyLink = this.button('Copy link');
  readonly copyCode = this.button('Copy code');
  readonly whoIsMissing = this.button('Who is missing?');
  readonly toAgenda = this.button('Go to my agenda');
}

/** The screens between a first visit and the agenda, on one device. */
export function joiningOn(page: Page) {
  return {
    page,
    welcome: new WelcomePage(page),
    newProject: new CreateProjectPage(page),
    join: new JoinPage(page),
    names: new PickNamePage(page),
    commissions: new PickCommissionsPage(page),
    share: new ShareCodePage(page),
    agendaOf: (firstName: string) => page.getByRole('heading', { name: `Hello, ${firstName}` }),
  };
}
