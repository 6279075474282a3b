import { expect, expectAccessible, test } from './fixtures';
import { joiningOn } from './pages/joining';

test('acceptance check 1: Create a project', async ({ page }) => {
  const { welcome, newProject, share, agendaOf } = joiningOn(page);
  await page.goto('/');
  await expect(welcome.heading).toBeVisible();
  await expect(page.getByText('On this device')).toBeHidden();
  await expectAccessible(page);

  await welcome.create.click();
  await newProject.create('Town Council', 'Lea');
  await share.button('Done').click();

  await expect(share.code).toHaveText(/^[A-HJ-NP-Z2-9]{8}$/);
  await share.toAgenda.click();
  await expect(agendaOf('Lea')).toBeVisible();
});

test('bad input is named beside its field, and nothing typed is lost', async ({ page }) => {
  const { welcome, newProject } = joiningOn(page);
  await page.goto('/');
  await welcome.create.click();
  await newProject.create('T', 'L'.repeat(31));

  await expect(newProject.name).toHaveAccessibleDescription('Use at least 2 characters.');
  await expect(newProject.firstName).toHaveAccessibleDescription('Use at most 30 characters.');
  await expectAccessible(page);

  await newProject.back.click();
  await newProject.button('Keep editing').click();
  await expect(newProject.firstName).toHaveValue('L'.repeat(31));

  await page.route('**/projects', (route) => route.abort(), { times: 1 });
  await newProject.create('Town Council', 'Lea');
  await expect(page.getByRole('alert')).toContainText('The server did not answer.');
  await newProject.submit.click();
  await expect(page).toHaveURL('/app/setup');
});

test('an interrupted setup resumes where it stopped', async ({ page }) => {
  const { welcome, newProject, share, agendaOf } = joiningOn(page);
  await page.goto('/');
  await welcome.create.click();
  await expect(newProject.name).toBeFocused();
  await page.keyboard.type('Rowing Club\n');
  await expect(newProject.firstName).toBeFocused();
  await page.keyboard.type('Lea\n');
  await expect(page).toHaveURL('/app/setup');

  await page.goto('/');
  await share.button('Done').click();
  await expect(share.heading).toBeVisible();

  await page.goto('/');
  await expect(share.heading).toBeVisible();
  await share.back.click();
  await share.button('Done').click();
  await share.toAgenda.click();
  await expect(agendaOf('Lea')).toBeVisible();

  await page.goto('/');
  await expect(agendaOf('Lea')).toBeVisible();
});
