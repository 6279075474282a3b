import { DAY, HOUR, LIMITS, toInstant } from '@quorate/core';

import type { Context } from './context';
import { sendWaiting } from './features/notifications/waiting';
import { closeDuePolls } from './features/polls/service';
import { eraseProject, projectsToErase } from './features/projects/retention';

const PAUSE = 1000;

export interface Upkeep {
  /** Does all that the clock has made due, without waiting for the next round. */
  run(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * The work that time brings on. It is all found in the store, so every process does the same and
 * none is missed when one dies.
 */
export function startUpkeep(context: Context): Upkeep {
  const { store, clock, log } = context;
  const { notifications, polls, tallies } = store.directory;
  let tidiedAt = -Infinity;
  let failing = false;

  /** One project's trouble, such as a held lock, must not keep the others from their turn. */
  async function forEach(projectIds: string[], work: (id: string) => Promise<void>): Promise<void> {
    for (const id of projectIds)
      await work(id).catch((err: unknown) => log.warn({ err }, 'Upkeep of a project is put off'));
  }

  async function round(): Promise<void> {
    const now = clock.now();
    await forEach(await notifications.projectsDue(toInstant(now)), (id) =>
      sendWaiting(context, id)
    );
    await forEach(await polls.projectsDue(toInstant(now)), (id) => closeDuePolls(context, id));
    if (Math.abs(now - tidiedAt) < HOUR) return;
    tidiedAt = now;
    await forEach(await projectsToErase(store, now), (id) => eraseProject(store, id));
    await notifications.forgetSentBefore(toInstant(now - LIMITS.notifications.keptDays * DAY));
    await tallies.forgetExpired(toInstant(now));
  }

  async function loggedRound(): Promise<void> {
    try {
      await round();
      if (failing) log.info('Upkeep has resumed');
      failing = false;
    } catch (err) {
      if (!failing) log.error({ err }, 'Upkeep is failing, and is retried every second');
      failing = true;
    }
  }

  let latest = Promise.resolve();
  let unfinished = 0;
  function run(): Promise<void> {
    unfinished += 1;
    return (latest = latest.then(loggedRound).finally(() => (unfinished -= 1)));
  }
  const timer = setInterval(() => unfinished === 0 && run(), PAUSE);

  return {
    run,
    stop() {
      clearInterval(timer);
      return latest;
    },
  };
}
