import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createKeyedLimiter } from './keyedLimiter';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createTask(durationMs: number) {
  return vi.fn(() => new Promise((resolve) => setTimeout(resolve, durationMs)));
}

test('a task over the concurrency starts when a running task ends', async () => {
  const runLimited = createKeyedLimiter(2);
  const queuedTask = createTask(0);
  void runLimited('key', createTask(100));
  void runLimited('key', createTask(200));
  void runLimited('key', queuedTask);

  await vi.advanceTimersByTimeAsync(99);
  expect(queuedTask).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(queuedTask).toHaveBeenCalled();
});

test('a task does not wait for the tasks of another key', () => {
  const runLimited = createKeyedLimiter(1);
  const task = createTask(0);
  void runLimited('busy', createTask(100));
  void runLimited('idle', task);

  expect(task).toHaveBeenCalled();
});

test('the queue continues after a task rejects', async () => {
  const runLimited = createKeyedLimiter(1);
  const first = runLimited('key', () => Promise.reject(new Error('Task failed')));
  const second = runLimited('key', async () => 'result');

  await expect(first).rejects.toThrow('Task failed');
  expect(await second).toBe('result');
});

test('a task queued for five seconds is rejected and never runs', async () => {
  const runLimited = createKeyedLimiter(1);
  const queuedTask = createTask(0);
  void runLimited('key', createTask(6000));
  const errorCode = runLimited('key', queuedTask).catch((error) => error.code);

  await vi.advanceTimersByTimeAsync(5000);
  expect(await errorCode).toBe('unavailable');
  await vi.runAllTimersAsync();
  expect(queuedTask).not.toHaveBeenCalled();
});
