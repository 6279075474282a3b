import { Refusal } from '../errors';

/** Shorter than the ten seconds after which the app gives up, so a late save is not made unseen. */
const LONGEST_WAIT = 5000;

export type InTurn = <T>(key: string, work: () => Promise<T>) => Promise<T>;

/**
 * Runs the work under one key one at a time. Writers wait here rather than in the database, so a
 * busy or locked project holds a single connection of the pool.
 */
export function createTurns(): InTurn {
  const lastInLine = new Map<string, Promise<void>>();
  return (key, work) =>
    new Promise((resolve, reject) => {
      let gaveUp = false;
      const patience = setTimeout(() => {
        gaveUp = true;
        reject(new Refusal('unavailable'));
      }, LONGEST_WAIT);
      const turn: Promise<void> = Promise.resolve(lastInLine.get(key)).then(async () => {
        clearTimeout(patience);
        if (!gaveUp) await work().then(resolve, reject);
        if (lastInLine.get(key) === turn) lastInLine.delete(key);
      });
      lastInLine.set(key, turn);
    });
}
