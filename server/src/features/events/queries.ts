import { sql } from 'kysely';
import pg from 'pg';

import { QUERY_TIMEOUT_MS } from '../../store/connection';
import type { Database } from '../../store/database';
import { createConnectionConfig } from '../../store/pool';
import type { Signal, SignalBus, SignalListener } from './repository';

export const CHANNEL = 'quorate';
const RETRY_AFTER = 500;
/** A connection that only listens would never find out that its peer has vanished. */
const PROBE_EVERY = 10_000;

async function listen(url: string, listener: SignalListener): Promise<() => Promise<void>> {
  let current: pg.Client | null = null;
  let timer: NodeJS.Timeout | undefined;

  function replace(client: pg.Client): void {
    if (current !== client) return;
    current = null;
    clearTimeout(timer);
    void client.end();
    timer = setTimeout(() => {
      const next = createClient();
      subscribe(next).then(listener.onReconnect, () => replace(next));
    }, RETRY_AFTER);
  }

  function createClient(): pg.Client {
    const client = new pg.Client({
      ...createConnectionConfig(url),
      application_name: 'quorate listener',
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', () => replace(client));
    client.on('notification', ({ payload }) => {
      if (payload) listener.onSignal(JSON.parse(payload) as Signal);
    });
    return (current = client);
  }

  function probeLater(client: pg.Client): void {
    if (current !== client) return;
    timer = setTimeout(() => {
      client.query('select 1').then(
        () => probeLater(client),
        () => replace(client)
      );
    }, PROBE_EVERY);
  }

  async function subscribe(client: pg.Client): Promise<void> {
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    probeLater(client);
  }

  async function stop(): Promise<void> {
    const last = current;
    current = null;
    clearTimeout(timer);
    await last?.end();
  }

  await subscribe(createClient());
  return stop;
}

export function createSignalBus(db: Database, url: string): SignalBus {
  return {
    async publish(signals) {
      const payloads = signals.map((signal) => JSON.stringify(signal));
      await db.sendStatement(sql`select pg_notify(${CHANNEL}, unnest(${payloads}::text[]))`);
    },
    listen: (listener) => listen(url, listener),
  };
}
