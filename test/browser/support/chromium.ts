import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
} satisfies LaunchOptions;

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Paris',
  // Only the tests of a cold start offline need the app cached; for the rest it is wasted work.
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;
