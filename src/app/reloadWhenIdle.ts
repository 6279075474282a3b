import { navigationRef } from './navigation';

/** Routes without a form, on which a reload discards no input. */
const IDLE_ROUTES = ['Welcome', 'Agenda', 'Polls', 'Settings', 'MeetingDetail', 'Conflicts'];
const RETRY_INTERVAL_MS = 1000;

/** Calls `reload` as soon as the current route has no form and `isEditing` returns false. */
export function reloadWhenIdle(reload: () => void, isEditing: () => boolean): void {
  const routeName = navigationRef.getCurrentRoute()?.name ?? '';
  if (IDLE_ROUTES.includes(routeName) && !isEditing()) reload();
  else setTimeout(() => reloadWhenIdle(reload, isEditing), RETRY_INTERVAL_MS);
}
