import { LIMITS, toInstant } from '@quorate/core';

import type { Context } from '../../context';
import type { Job } from '../../scheduler';
import type { Store } from '../../store/store';
import { toNotice } from '../notifications/delivery';
import { resyncStream, sendNotice, type Stream } from './streamRegistry';

const REPLAY_INTERVAL_MS = 5000;
/** The signal of a more recent notice may still be in transit. */
const SIGNAL_DELAY_MS = 2000;
/** `sentAt` is set before its transaction commits, and possibly by another machine's clock. */
const LOOKBACK_MS = 15_000;

async function replayNotices(store: Store, stream: Stream): Promise<void> {
  // The signal that revoked the device's name may have been lost too.
  await resyncStream(store, stream);
  const { projectId, memberId, noticeCursor } = stream;
  const newestFirst = await store
    .of(projectId)
    .notifications.listSentTo(memberId, noticeCursor, LIMITS.notifications.listed);
  const missed = newestFirst.filter(({ sentAt }) => sentAt > stream.noticeCursor);
  for (const notification of missed.reverse())
    sendNotice(stream, toNotice(projectId, notification));
}

/**
 * A notice's signal is lost if its process exits between the commit and the NOTIFY, or while this
 * process's LISTEN connection is down. This job sends such notices from the notification log.
 */
export function createNoticeReplayJob({ store, clock, streams }: Context): Job {
  let lastSuccessTime = clock.now();

  async function replayLostNotices(): Promise<void> {
    const now = clock.now();
    const recipients = await store.directory.notifications.listRecipients(
      toInstant(lastSuccessTime - LOOKBACK_MS),
      toInstant(now - SIGNAL_DELAY_MS)
    );
    const lastSentTimes = new Map(
      recipients.map(({ projectId, memberId, lastSentAt }) => [projectId + memberId, lastSentAt])
    );
    for (const stream of streams.listStreams()) {
      const lastSentAt = lastSentTimes.get(stream.projectId + stream.memberId);
      if (lastSentAt && lastSentAt > stream.noticeCursor)
        await replayNotices(store, stream).catch(stream.close);
    }
    lastSuccessTime = now;
  }

  return {
    name: 'replay-notices',
    intervalMs: REPLAY_INTERVAL_MS,
    listKeys: async () => ['all-streams'],
    runTask: replayLostNotices,
  };
}
