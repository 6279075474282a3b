import type { PushGateway, PushPermission, PushTarget } from '@quorate/core';

import { targetIn } from './target';
import { wordingOf } from './wording';

/** Plain-http pages and tabs on iOS have no Notification API at all. */
function permission(): PushPermission {
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Shows notices through the Notification API. See also public/notification-click.js. */
export function createBrowserPush(): PushGateway {
  const workers = 'serviceWorker' in navigator ? navigator.serviceWorker : null;
  let listener: ((target: PushTarget) => void) | null = null;

  // With no window open, the service worker opens one with the target in its address.
  let waiting = targetIn(Object.fromEntries(new URLSearchParams(location.hash.slice(1))));
  if (waiting) history.replaceState(null, '', '/');

  function open(target: PushTarget | null): void {
    if (!listener) waiting = target;
    else if (target) listener(target);
  }
  workers?.addEventListener('message', ({ data }: MessageEvent<{ open?: PushTarget }>) => {
    if (data.open) open(data.open);
  });

  return {
    async register() {
      if (permission() === 'undetermined') await Notification.requestPermission();
    },

    permission: async () => permission(),

    async send(_memberId, type, refId, notice) {
      if (permission() !== 'granted') return;
      const { title, body } = wordingOf(notice);
      const data = { projectId: notice.projectId, type, refId };
      const options = { body, data, tag: notice.id, icon: '/icons/192.png' };
      // Only a service worker's notification outlives its tab, and Chrome on Android allows no other.
      const registration = await workers?.getRegistration();
      if (registration?.active) return registration.showNotification(title, options);

      const notification = new Notification(title, options);
      notification.addEventListener('click', () => {
        notification.close();
        window.focus();
        open(data);
      });
    },

    onOpen(handler) {
      listener = handler;
      open(waiting);
      waiting = null;
      return () => {
        listener = null;
      };
    },
  };
}
