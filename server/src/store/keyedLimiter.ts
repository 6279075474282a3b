import { Refusal } from '../errors';

/** Below the app's 10 s request timeout, so a write never starts after its client has aborted. */
const QUEUE_TIMEOUT_MS = 5000;

export type KeyedLimiter = <T>(key: string, task: () => Promise<T>) => Promise<T>;

interface Queue {
  runningCount: number;
  /** Callbacks that resume the queued tasks, in FIFO order. */
  waiters: Set<() => void>;
}

function waitInQueue({ waiters }: Queue): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => {
      waiters.delete(resumeTask);
      reject(new Refusal('unavailable'));
    }, QUEUE_TIMEOUT_MS);

    function resumeTask(): void {
      waiters.delete(resumeTask);
      clearTimeout(timeout);
      resolve();
    }
    waiters.add(resumeTask);
  });
}

/**
 * Runs at most `concurrency` tasks per key. Requests queue here instead of in the database, so a
 * busy or locked project holds at most `concurrency` connections of the pool.
 */
export function createKeyedLimiter(concurrency: number): KeyedLimiter {
  let queues = new Map<string, Queue>();

  function releasePermit(key: string, queue: Queue): void {
    const [resumeNextTask] = queue.waiters;
    // The permit passes directly to the next task, so `runningCount` does not change.
    if (resumeNextTask) return resumeNextTask();
    queue.runningCount -= 1;
    if (queue.runningCount === 0) queues.delete(key);
    // A Map in the heap's old generation leaves garbage there at each deletion. A new one is young.
    if (queues.size === 0) queues = new Map();
  }

  return async (key, task) => {
    const queue = queues.get(key) ?? { runningCount: 0, waiters: new Set() };
    queues.set(key, queue);
    if (queue.runningCount < concurrency) queue.runningCount += 1;
    else await waitInQueue(queue);
    try {
      return await task();
    } finally {
      releasePermit(key, queue);
    }
  };
}
