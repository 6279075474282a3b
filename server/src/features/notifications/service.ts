import { randomUUID } from 'node:crypto';

import { MINUTE, toInstant, toMillis } from '@quorate/core';

import type { Change } from '../../changes';
import { merged, mergeNewsByMember, type News } from './news';
import type { Notification, SentNotification } from './repository';

const keyOf = ({ memberId, refId }: News): string => memberId + refId;

/** `latest` is what waits for this person and meeting, or else was sent within the last minute. */
function logEntry(news: News, latest: Notification | undefined, now: string): Notification {
  if (!latest) return { id: randomUUID(), dueAt: now, sentAt: now, ...news };
  if (latest.sentAt === null) return merged(latest, news);
  const dueAt = toInstant(toMillis(latest.sentAt) + MINUTE);
  return { id: randomUUID(), dueAt, sentAt: null, ...news };
}

/** The actor is never told, and neither is anyone without a device that wants notifications. */
export function wouldHear({ caller, roster }: Change, memberId: string): boolean {
  return memberId !== caller.memberId && roster.reachable.has(memberId);
}

/** Logs, with the change itself, all that it has to tell. Call it once a change. */
export async function notify(change: Change, news: readonly News[]): Promise<void> {
  const { data, now } = change;
  const owed = mergeNewsByMember(news.filter(({ memberId }) => wouldHear(change, memberId)));
  if (owed.length === 0) return;

  const refIds = [...new Set(owed.map(({ refId }) => refId))];
  const latest = new Map<string, Notification>();
  for (const entry of await data.notifications.listRecent(refIds, toInstant(now - MINUTE)))
    if (entry.sentAt === null || !latest.has(keyOf(entry))) latest.set(keyOf(entry), entry);

  const instant = toInstant(now);
  const entries = owed.map((piece) => logEntry(piece, latest.get(keyOf(piece)), instant));
  await data.notifications.save(entries);
  change.outgoing.push(
    ...entries.filter((entry): entry is SentNotification => entry.sentAt !== null)
  );
}
