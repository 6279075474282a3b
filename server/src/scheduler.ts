import { setTimeout as sleep } from 'node:timers/promises';

import type { Context } from './context';

const TICK_INTERVAL_MS = 1000;
/** A task that takes longer, for example on a locked project, continues in the background. */
const TASK_WAIT_MS = 250;

export interface Job {
  name: string;
  /** Minimum time between two runs. With 0, the job runs on every tick. */
  intervalMs: number;
  /** Returns one key, usually a project id, for each task that is due at `now`. */
  listKeys(now: number): Promise<string[]>;
  runTask(key: string): Promise<void>;
}

export interface Scheduler {
  /** Runs a tick immediately, and resolves when all of its tasks have ended. */
  runDueJobs(): Promise<void>;
  stop(): Promise<void>;
}

export function startScheduler(jobs: Job[], { clock, log }: Context): Scheduler {
  const lastRunTimes = new Map<Job, number>();
  const runningTasks = new Map<string, Promise<void>>();
  let currentTick: Promise<void> | undefined;
  let isFailing = false;

  async function startTask(job: Job, key: string): Promise<void> {
    const taskId = `${job.name} ${key}`;
    if (runningTasks.has(taskId)) return;
    const task = job
      .runTask(key)
      .catch((err: unknown) => log.warn({ err, job: job.name }, 'Task failed and will be retried'))
      .finally(() => runningTasks.delete(taskId));
    runningTasks.set(taskId, task);
    await Promise.race([task, sleep(TASK_WAIT_MS)]);
  }

  async function runJobIfDue(job: Job): Promise<void> {
    const now = clock.now();
    // The absolute value keeps a job running after the system clock is set back.
    if (Math.abs(now - (lastRunTimes.get(job) ?? -Infinity)) < job.intervalMs) return;
    for (const key of await job.listKeys(now)) await startTask(job, key);
    lastRunTimes.set(job, now);
  }

  async function runTick(): Promise<void> {
    try {
      for (const job of jobs) await runJobIfDue(job);
      if (isFailing) log.info('Scheduled jobs have resumed');
      isFailing = false;
    } catch (err) {
      if (!isFailing) log.error({ err }, 'Scheduled jobs failed and are retried every second');
      isFailing = true;
    }
  }

  function startTickIfIdle(): void {
    currentTick ??= runTick().finally(() => (currentTick = undefined));
  }

  async function waitUntilIdle(): Promise<void> {
    await currentTick;
    await Promise.all(runningTasks.values());
  }

  const timer = setInterval(startTickIfIdle, TICK_INTERVAL_MS);
  return {
    async runDueJobs() {
      await waitUntilIdle();
      startTickIfIdle();
      await waitUntilIdle();
    },
    stop() {
      clearInterval(timer);
      return waitUntilIdle();
    },
  };
}
