import type { Notice } from '@quorate/core';

import type { Store } from '../../store/store';
import { admit } from '../devices/access';
import type { Signal, SignalListener } from './repository';

/** One device's open server-sent event connection. */
export interface Stream {
  projectId: string;
  deviceId: string;
  memberId: string;
  /** `sentAt` of the newest notice written to the stream, initially the time at which it opened. */
  noticeCursor: string;
  sendEvent(event: Signal['kind'], data: object): void;
  close(): void;
}

/** The open streams of this process. */
export interface StreamRegistry extends SignalListener {
  /** Registers `stream` and sends it the current revision. Rejects as `resyncStream` does. */
  addStream(stream: Stream): Promise<void>;
  removeStream(stream: Stream): void;
  listStreams(): Stream[];
}

export function sendNotice(stream: Stream, notice: Notice): void {
  if (notice.sentAt > stream.noticeCursor) stream.noticeCursor = notice.sentAt;
  stream.sendEvent('notification', notice);
}

/**
 * Replaces any revision signal that `stream` missed. Rejects if its device holds no name, and closes
 * it if the device holds a name other than `stream.memberId`.
 */
export async function resyncStream(store: Store, stream: Stream): Promise<void> {
  const session = await store.of(stream.projectId).devices.findSession(stream.deviceId);
  const { memberId, revision } = admit(session, 'member');
  stream.sendEvent('revision', { revision });
  if (memberId !== stream.memberId) stream.close();
}

function forwardSignal(signal: Signal, stream: Stream): void {
  if (signal.kind === 'notification') {
    if (signal.memberId === stream.memberId) sendNotice(stream, signal.notice);
  } else if (signal.endedStreams === 'all' || signal.endedStreams.includes(stream.deviceId)) {
    stream.close();
  } else {
    stream.sendEvent('revision', { revision: signal.revision });
  }
}

export function createStreamRegistry(store: Store): StreamRegistry {
  const streamsByProject = new Map<string, Set<Stream>>();

  function listStreams(): Stream[] {
    return [...streamsByProject.values()].flatMap((streams) => [...streams]);
  }

  return {
    listStreams,
    addStream(stream) {
      // Register before reading the revision, so that no change falls between the two steps.
      const streams = streamsByProject.get(stream.projectId) ?? new Set();
      streamsByProject.set(stream.projectId, streams.add(stream));
      return resyncStream(store, stream);
    },
    removeStream(stream) {
      const streams = streamsByProject.get(stream.projectId);
      streams?.delete(stream);
      if (streams?.size === 0) streamsByProject.delete(stream.projectId);
    },
    onSignal(signal) {
      for (const stream of streamsByProject.get(signal.projectId) ?? [])
        forwardSignal(signal, stream);
    },
    async onReconnect() {
      for (const stream of listStreams()) await resyncStream(store, stream).catch(stream.close);
    },
  };
}
