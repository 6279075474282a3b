import type { Store } from '../../store/store';
import { admit, type Caller } from '../devices/access';
import type { Signal, SignalListener } from './repository';

/** One device's open connection. */
export interface Stream extends Pick<Caller, 'projectId' | 'deviceId' | 'memberId'> {
  send(event: Signal['kind'], data: object): void;
  end(): void;
}

/** This process's open streams. */
export interface Hub extends SignalListener {
  /** Greets the stream with the present revision, or rejects if it has just lost its name. */
  add(stream: Stream): Promise<void>;
  remove(stream: Stream): void;
  endAll(): void;
}

function relay(signal: Signal, stream: Stream): void {
  if (signal.kind === 'notification') {
    if (signal.memberId === stream.memberId) stream.send('notification', signal.notice);
  } else if (signal.endedStreams === 'all' || signal.endedStreams.includes(stream.deviceId)) {
    stream.end();
  } else {
    stream.send('revision', { revision: signal.revision });
  }
}

export function createHub(store: Store): Hub {
  const byProject = new Map<string, Set<Stream>>();
  const all = (): Stream[] => [...byProject.values()].flatMap((streams) => [...streams]);

  /** Stands in for whatever signals the stream did not hear. */
  async function resync(stream: Stream): Promise<void> {
    const session = await store.of(stream.projectId).devices.session(stream.deviceId);
    const { memberId, revision } = admit(session, 'member');
    stream.send('revision', { revision });
    if (memberId !== stream.memberId) stream.end();
  }

  return {
    add(stream) {
      // Listed first and read second, so that no change can fall between the two.
      byProject.set(stream.projectId, (byProject.get(stream.projectId) ?? new Set()).add(stream));
      return resync(stream);
    },
    remove(stream) {
      const streams = byProject.get(stream.projectId);
      if (streams?.delete(stream) && streams.size === 0) byProject.delete(stream.projectId);
    },
    hear: (signal) => byProject.get(signal.projectId)?.forEach((stream) => relay(signal, stream)),
    async catchUp() {
      for (const stream of all()) await resync(stream).catch(stream.end);
    },
    endAll: () => all().forEach((stream) => stream.end()),
  };
}
