import pg from 'pg';

import type { DatabaseSettings } from '../settings';
import { type Connection, createConnection, runQuery, throwUnavailable } from './connection';

/**
 * JIT compilation costs more than any query here, and `parseUtcTimestamp` requires the ISO date style
 * and UTC. These are not connection options, because `?options=` in the URL would replace them.
 */
const SESSION_SETTINGS = "set jit = off; set datestyle = 'ISO'; set timezone = 'UTC'";

export interface Pool {
  connect(): Promise<Connection>;
  /** Runs one statement outside any transaction. */
  query: Connection['query'];
  end(): Promise<void>;
}

export function createConnectionConfig(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    application_name: 'quorate',
    keepAlive: true,
    connectionTimeoutMillis: 4000,
    lock_timeout: 3000,
    statement_timeout: 6000,
    idle_in_transaction_session_timeout: 10_000,
  };
}

/** Converts `2027-03-02 17:00:00.25+00` to `2027-03-02T17:00:00.250Z`. The session is in UTC. */
export function parseUtcTimestamp(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** A pool that reports every outage as `unavailable`, and never reuses a broken connection. */
export function createPool({ url, poolSize }: DatabaseSettings): Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseUtcTimestamp);
  // An `error` event with no listener ends the process. The connection's next query reports it.
  const ignoreError = (): void => undefined;
  const pool = new pg.Pool({
    ...createConnectionConfig(url),
    max: poolSize,
    idleTimeoutMillis: 30_000,
    pipeline: true,
    types,
    onConnect(client) {
      client.on('error', ignoreError);
      return runQuery(client as pg.Client, { text: SESSION_SETTINGS });
    },
  });
  pool.on('error', ignoreError);

  function connect(): Promise<Connection> {
    return pool.connect().then(createConnection, throwUnavailable);
  }

  return {
    connect,
    async query(text, values) {
      const connection = await connect();
      try {
        return await connection.query(text, values);
      } finally {
        connection.release();
      }
    },
    end: () => pool.end(),
  };
}
