import { HOUR } from '@quorate/core';

import { navigationRef } from './navigation';
import { whenLaterScreensLoad } from './onDemand';

/** Screens that hold nothing typed, so that a reload loses nothing. */
const AT_REST = ['Welcome', 'Agenda', 'Polls', 'Settings', 'MeetingDetail', 'Conflicts'];

function reloadAtRest(): void {
  const atRest = AT_REST.includes(navigationRef.getCurrentRoute()?.name ?? '');
  if (atRest && !document.querySelector('[role="dialog"]')) location.reload();
  else setTimeout(reloadAtRest, 1000);
}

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
    if (installed) reloadAtRest();
    installed = true;
  });
  // By then the browser holds the scripts, so a slow line does not carry them twice.
  whenLaterScreensLoad(() => void install(workers).catch(() => 'tried again at the next visit'));
}
