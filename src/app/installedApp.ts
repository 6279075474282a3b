import { HOUR } from '@quorate/core';

import { gesturesBundle } from './bundles';
import { reloadWhenIdle } from './reloadWhenIdle';

const isDialogOpen = (): boolean => document.querySelector('[role="dialog"]') !== null;

async function install(workers: ServiceWorkerContainer): Promise<void> {
  await workers.register('/sw.js');
  const registration = await workers.ready;
  const lookForRelease = (): void => void registration.update().catch(() => 'offline');
  setInterval(lookForRelease, HOUR);
  document.addEventListener('visibilitychange', lookForRelease);
  addEventListener('online', lookForRelease);
}

/** Keeps the browser app on the device for use offline, and moves it to each new release. */
export function keepAppInstalled(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (!('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;

  let installed = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    if (installed) reloadWhenIdle(() => location.reload(), isDialogOpen);
    installed = true;
  });
  // By then the scripts are in the HTTP cache, so precaching does not download them again.
  gesturesBundle.addLoadListener(
    () => void install(workers).catch(() => 'tried again at the next visit')
  );
}
