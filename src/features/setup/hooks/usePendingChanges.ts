import { useQueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { enterProject, navigationRef } from '@/app/navigation';
import { useProject } from '@/features/project/hooks/useProject';
import { i18n } from '@/i18n/i18n';
import { sessionOf } from '@/stores/sessions';
import { say } from '@/stores/snackbar';

import { createPendingChanges, type PendingChanges } from '../pendingChanges';

/** By token. They outlive the screens, so that going back early loses nothing. */
const stores = new Map<string, StoreApi<PendingChanges>>();

const SHOW_FAILURES = ['ProjectSetup', 'CommissionSeats', 'Commissions', 'CommissionDetail'];

const hasFailure = ({ changes }: PendingChanges): boolean =>
  changes.some(({ state }) => state === 'failed');

/** Tells a user who has moved on, or is closing the tab, that something is not saved. */
function watchOver(store: StoreApi<PendingChanges>, projectId: string): void {
  store.subscribe((now, before) => {
    const inSight = SHOW_FAILURES.includes(navigationRef.getCurrentRoute()?.name ?? '');
    if (inSight || !hasFailure(now) || hasFailure(before) || !sessionOf(projectId)) return;
    say(i18n.t('setup.failed.elsewhere'), {
      label: i18n.t('setup.failed.show'),
      onPress: () => enterProject(projectId, { name: 'ProjectSetup', params: undefined }),
    });
  });
  if (Platform.OS !== 'web') return;
  addEventListener('beforeunload', (event) => {
    const unsaved = store.getState().changes.some(({ state }) => state !== 'saved');
    if (unsaved && sessionOf(projectId)) event.preventDefault();
  });
}

/** The names and ticks of the active project that are on their way to the server, or failed. */
export function usePendingChanges(): PendingChanges {
  const cache = useQueryClient();
  const { id, api, session } = useProject();
  let store = stores.get(session.deviceToken);
  if (!store) {
    store = createPendingChanges(api, cache, id);
    stores.set(session.deviceToken, store);
    watchOver(store, id);
  }
  return useStore(store);
}
