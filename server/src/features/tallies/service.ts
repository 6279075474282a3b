import { DAY, HOUR, LIMITS, MINUTE, toInstant, toMillis } from '@quorate/core';

import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { digest } from '../../secrets';
import type { ProjectRecord } from '../projects/repository';
import type { Tally, TallyRepository } from './repository';

const { perAddress, perDevice, blockMinutes } = LIMITS.wrongCodes;
const BLOCK = blockMinutes * MINUTE;

interface Allowance {
  key: string;
  limit: number;
  /** How long a count lasts from its first entry. */
  period: number;
}

type Standing = Tally & { limit: number };

async function standing(
  tallies: TallyRepository,
  { key, limit, period }: Allowance,
  now: number
): Promise<Standing> {
  const stored = await tallies.get(key);
  return stored && toMillis(stored.expiresAt) > now
    ? { ...stored, limit }
    : { key, count: 0, expiresAt: toInstant(now + period), limit };
}

function blockOf(standings: Standing[], now: number, message: string): Refusal | undefined {
  const ends = standings
    .filter(({ count, limit }) => count >= limit)
    .map(({ expiresAt }) => toMillis(expiresAt));
  if (ends.length === 0) return undefined;
  const retryAfter = Math.ceil((Math.max(...ends) - now) / 1000);
  return new Refusal('too_many_attempts', { retryAfter, message });
}

export function countNewProject(
  { store, clock, settings }: Context,
  address: string
): Promise<void> {
  const key = digest(`projects from ${address}`);
  const limit = settings.projectsPerHour;
  return store.count([key], async ({ tallies }) => {
    const now = clock.now();
    const tally = await standing(tallies, { key, limit, period: HOUR }, now);
    const block = blockOf([tally], now, `The limit is ${limit} new projects an hour.`);
    if (block) throw block;
    await tallies.save({ key, count: tally.count + 1, expiresAt: tally.expiresAt });
  });
}

/** Looks a code up and counts it if it is wrong, in one step, so that a burst gains no guesses. */
export async function tryCode(
  { store, clock }: Context,
  code: string,
  from: { address: string; deviceId: string }
): Promise<ProjectRecord | undefined> {
  const address = { key: digest(`codes from ${from.address}`), limit: perAddress, period: BLOCK };
  const device = { key: digest(`codes by ${from.deviceId}`), limit: perDevice, period: DAY };
  const message = `Too many wrong codes block code entry for ${blockMinutes} minutes.`;

  // The refusal is returned, not thrown: throwing would undo the count that caused it.
  const outcome = await store.count([address.key, device.key], async ({ tallies, projects }) => {
    const now = clock.now();
    const standings = [await standing(tallies, address, now), await standing(tallies, device, now)];
    const answer = blockOf(standings, now, message) ?? (await projects.openWithCode(code));
    if (answer) return answer;
    for (const tally of standings) {
      tally.count += 1;
      if (tally.count >= tally.limit) tally.expiresAt = toInstant(now + BLOCK);
      await tallies.save({ key: tally.key, count: tally.count, expiresAt: tally.expiresAt });
    }
    return blockOf(standings, now, message);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
