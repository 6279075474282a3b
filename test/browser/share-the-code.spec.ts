import { expect, expectAccessible, seedCouncil, signIn, test } from './fixtures';
import { joiningOn } from './pages/joining';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('without a share sheet, the invitation is copied, and joins when pasted', async ({
  page,
  newDevice,
  server,
}) => {
  const { creator, code } = await seedCouncil(server.url, { name: 'Assembly' });
  const { share } = joiningOn(page);
  const link = (await creator.snapshot()).project.joinUrl;
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await page.addInitScript('delete Navigator.prototype.share');
  await signIn(page, creator, '/app/share');

  await share.copyCode.click();
  await expect.poll(clipboard).toBe(code);
  await share.copyLink.click();
  await expect.poll(clipboard).toBe(link);
  await share.share.click();
  await expect(page.getByText('Invitation copied.')).toBeVisible();
  const invitation = await clipboard();
  expect(invitation.split('\n')).toEqual([
    expect.stringContaining('Assembly'),
    `Code: ${code}`,
    `${server.url}/join/${code}`,
  ]);

  const guest = joiningOn(await newDevice());
  await guest.page.goto('/join');
  await guest.join.code.fill(invitation);
  await expect(guest.page.getByText('Assembly · step 1 of 2')).toBeVisible();
});

test("a browser's share sheet gets the name, the code and the link", async ({ page, server }) => {
  const { creator, code } = await seedCouncil(server.url);
  await page.addInitScript('navigator.share = async (data) => { window.shared = data }');
  await signIn(page, creator, '/app/share');

  await joiningOn(page).share.share.click();
  await expect
    .poll(() => page.evaluate('window.shared'))
    .toMatchObject({
      text: expect.stringMatching(new RegExp(`Town Council.*${code}`, 's')),
      url: `${server.url}/join/${code}`,
    });
});

test('Share Code counts who has joined, and names who is missing', async ({ page, server }) => {
  const council = await seedCouncil(server.url, { members: ['Zoé', 'Marc', 'Élodie'] });
  const { share, agendaOf } = joiningOn(page);
  await signIn(page, council.creator, '/app/share');
  await expect(page.getByText('1 of 4 joined')).toBeVisible();
  await expect(share.toAgenda).toBeHidden();
  await expectAccessible(page);

  await council.join('Marc');
  await expect(page.getByText('2 of 4 joined')).toBeVisible();
  await share.whoIsMissing.click();
  await expect(share.dialog.getByRole('listitem')).toContainText(['Élodie', 'Zoé']);
  await expectAccessible(page);

  await share.button('Close').click();
  await share.back.click();
  await expect(agendaOf('Lea')).toBeVisible();
});
