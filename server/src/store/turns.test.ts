import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createTurns } from './turns';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const lasting = (millis: number) => () => new Promise((done) => setTimeout(done, millis));

test('work waits for its own key only, and goes on after a failure', async () => {
  const inTurn = createTurns();
  const done: string[] = [];
  void inTurn('busy', lasting(100));
  inTurn('busy', () => Promise.reject(new Error())).catch(() => done.push('failed'));
  void inTurn('busy', async () => done.push('next'));
  void inTurn('quiet', async () => done.push('quiet'));

  await vi.advanceTimersByTimeAsync(100);
  expect(done).toEqual(['quiet', 'failed', 'next']);
});

test('work that has waited five seconds is refused, and never done', async () => {
  const inTurn = createTurns();
  const late = vi.fn(lasting(0));
  void inTurn('busy', lasting(6000));
  const refusal = inTurn('busy', late).catch((error) => error.code);

  await vi.advanceTimersByTimeAsync(5000);
  expect(await refusal).toBe('unavailable');
  await vi.runAllTimersAsync();
  expect(late).not.toHaveBeenCalled();
});
