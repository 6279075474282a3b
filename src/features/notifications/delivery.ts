import type { Notice } from '@quorate/core';
import { create } from 'zustand';

import type { Services } from '@/services/services';
import type { NamedSession } from '@/stores/sessions';

import { takeUnshownNotices } from './shownNotices';

/** Whether the system refused the latest notifications that it was handed. */
export const useDelivery = create(() => ({ failed: false }));

let lastTurn: Promise<unknown> = Promise.resolve();

/** One at a time: among a browser's tabs, or between the app and its background task. */
async function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const locks = globalThis.navigator?.locks as LockManager | undefined;
  if (locks) return locks.request('quorate.notices', work);
  const turn = lastTurn.then(work, work);
  lastTurn = turn;
  return turn;
}

/**
 * Hands the gateway each of a project's notices that this device has not shown yet. Resolves to
 * those that need a banner in the app, newest first.
 */
export function deliver(
  { push, platform }: Services,
  { projectId, memberId }: NamedSession,
  notices: readonly Notice[],
  { inView }: { inView: boolean }
): Promise<Notice[]> {
  return inTurn(async () => {
    const allowed = (await push.permission()) === 'granted';
    // Nobody would see them now, so they wait for the app to be opened.
    if (!allowed && !inView) return [];
    const fresh = await takeUnshownNotices(projectId, notices);
    if (fresh.length === 0) return [];

    let failed = false;
    for (const notice of [...fresh].reverse())
      await push.send(memberId, notice.type, notice.refId, notice).catch(() => (failed = true));
    useDelivery.setState({ failed });
    return platform === 'web' || !allowed || failed ? fresh : [];
  });
}
