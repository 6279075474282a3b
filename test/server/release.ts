import { spawn } from 'node:child_process';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { freePort, isListening } from './port';

export interface Release {
  url: string;
  port: number;
  pid: number;
  /** All that it has printed so far. */
  output(): string;
  /** Resolves to the exit code, which is null when the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface ReleaseOptions {
  databaseUrl: string;
  /** Settings over the defaults. `PORT` brings a stopped server back at its old address. */
  env?: Record<string, string>;
}

/** Runs what `npm run build:server` made. The working folder must be the repository's root. */
export async function startRelease({ databaseUrl, env }: ReleaseOptions): Promise<Release> {
  const port = Number(env?.PORT ?? (await freePort()));
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [resolve('server/dist/main.js')], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '4',
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      PROJECTS_PER_HOUR: '1000000',
      ...env,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));

  let running = true;
  const abandon = (): void => void child.kill('SIGKILL');
  process.once('exit', abandon);
  const closed = new Promise<number | null>((done) => child.once('close', done)).finally(() => {
    running = false;
    process.off('exit', abandon);
  });

  const deadline = Date.now() + 60_000;
  while (!(await isListening(port))) {
    if (!running || Date.now() > deadline) {
      abandon();
      throw new Error(`The server did not start. Has "npm run build:server" run?\n${output}`);
    }
    await sleep(50);
  }
  return {
    url,
    port,
    pid: child.pid!,
    output: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return closed;
    },
  };
}
