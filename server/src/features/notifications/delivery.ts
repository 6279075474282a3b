import type { Notice } from '@quorate/core';

import type { Context } from '../../context';
import type { SentNotification } from './repository';

export function toNotice(projectId: string, entry: SentNotification): Notice {
  const { id, type, refId, sentAt, title, at, count } = entry;
  return { id, projectId, type, refId, sentAt, title, at, count };
}

/** Nobody waits for the gateway: what it fails to deliver, the app still finds in the log. */
export function deliver(
  { push, log }: Context,
  projectId: string,
  entries: readonly SentNotification[]
): void {
  entries.forEach(async (entry) => {
    try {
      await push.send(entry.memberId, entry.type, entry.refId, toNotice(projectId, entry));
    } catch (err) {
      log.warn({ err }, 'A notification was not delivered');
    }
  });
}
