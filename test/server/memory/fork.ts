import { fork } from 'node:child_process';
import { resolve } from 'node:path';

import {
  createLocalPushGateway,
  type LocalPushGateway,
  type RecordedSend,
} from '../../../dev/localPush';

export interface ForkedServer {
  url: string;
  /** Receives every send of the server. Hand it to the app too, and `open` what it has `sent`. */
  push: LocalPushGateway;
  stop(): Promise<void>;
}

/** The in-memory server in a process of its own, for tests whose globals are a phone's. */
export async function forkMemoryServer(push = createLocalPushGateway()): Promise<ForkedServer> {
  const child = fork(resolve('test/server/memory/entry.ts'), { execArgv: ['--import', 'tsx'] });
  const exited = new Promise<void>((done) => child.once('exit', () => done()));
  const url = await new Promise<string>((started, failed) => {
    child.on('message', ({ url, send }: { url?: string; send?: RecordedSend }) => {
      if (url) started(url);
      if (send) void push.send(send.memberId, send.type, send.refId, send.notice);
    });
    void exited.then(() => failed(new Error('The in-memory server did not start.')));
  });
  return {
    url,
    push,
    stop() {
      child.kill();
      return exited;
    },
  };
}
