import { expect, expectAccessible, seedCouncil, signIn, test } from './fixtures';
import { joiningOn } from './pages/joining';
import { LAUNCH_OPTIONS } from './support/chromium';

test('the camera reads the QR code that Share Code drew, with a decoder from our own server', async ({
  page,
  playwright,
  server,
}, { outputDir }) => {
  const council = await seedCouncil(server.url);
  await signIn(page, council.creator, '/app/share');
  await expect(joiningOn(page).share.qrCode).toBeVisible();
  // A JPEG is a motion JPEG of one frame.
  const film = `${outputDir}/share-code.mjpeg`;
  await page.screenshot({ path: film, type: 'jpeg' });

  const withCamera = await playwright.chromium.launch({
    ...LAUNCH_OPTIONS,
    args: [
      ...LAUNCH_OPTIONS.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ],
  });
  try {
    const guest = joiningOn(await withCamera.newPage({ permissions: ['camera'] }));
    const elsewhere: string[] = [];
    await guest.page.route(
      ({ origin }) => origin !== server.url,
      (route) => {
        elsewhere.push(route.request().url());
        return route.abort();
      }
    );
    await guest.page.goto(`${server.url}/join`);
    await guest.join.scan.click();

    await expect(guest.page.getByText('Town Council · step 1 of 2')).toBeVisible({
      timeout: 60_000,
    });
    expect(elsewhere).toEqual([]);
  } finally {
    await withCamera.close();
  }
});

test('a refused camera leaves typing', async ({ page, context, server }) => {
  const council = await seedCouncil(server.url);
  const { join, names } = joiningOn(page);
  // Whatever is not granted is denied.
  await context.grantPermissions([]);
  await page.goto('/join');

  await join.scan.click();
  await expect(page.getByText('The camera is not available.')).toBeVisible();
  await expectAccessible(page);
  await join.code.fill(council.code);
  await expect(names.heading).toBeVisible();
});
