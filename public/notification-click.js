/* global self */
// The service worker imports this. It passes a tapped notification's target on to the app.

async function open(target) {
  // The most recently focused window comes first.
  const [appWindow] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!appWindow) return self.clients.openWindow(`/#${new URLSearchParams(target)}`);
  appWindow.postMessage({ open: target });
  return appWindow.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data));
});
