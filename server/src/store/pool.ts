import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

import { Refusal } from '../errors';
import type { DatabaseSettings } from '../settings';

/**
 * SQLSTATEs that blame the moment and not the query: rollback, resources, locks, timeouts, a
 * read-only standby, and a table gone during a restore.
 */
const PASSING_TROUBLE = /^(40|53|55|57|58|25006|42P01)/;

/** The session has ended, or a newer release's migration has outdated its prepared statements. */
const CONNECTION_SPENT = /^(08|57P|25P03|0A000)/;

/**
 * JIT compilation costs more than any query here, and `parseUtcTimestamp` requires the ISO date style
 * and UTC. These are not connection options, because `?options=` in the URL would replace them.
 */
const SESSION_SETTINGS = "set jit = off; set datestyle = 'ISO'; set timezone = 'UTC'";

/** Client-side, for a network partition in which `statement_timeout` errors never arrive. */
export const QUERY_TIMEOUT_MS = 7000;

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

function unavailable(cause: unknown): never {
  throw new Refusal('unavailable', {}, { cause });
}

/** Only statements of many rows have more, and their texts are too varied to be worth keeping. */
const MOST_PREPARED_VALUES = 12;
const statementNames = new Map<string, string>();

/** A named statement is planned once a connection, and planning is most of a short query's cost. */
function nameOf(text: string, values: unknown[]): string | undefined {
  if (values.length === 0 || values.length > MOST_PREPARED_VALUES) return undefined;
  if (!statementNames.has(text)) statementNames.set(text, `statement ${statementNames.size}`);
  return statementNames.get(text);
}

/**
 * Replaces pg's promise API and its `query_timeout` option. Both keep each result reachable until a
 * major garbage collection, which adds about 100 MB of dead snapshots to the heap under load.
 */
function runQuery(client: pg.ClientBase, config: pg.QueryConfig): Promise<pg.QueryResult> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`Query timed out after ${QUERY_TIMEOUT_MS} ms.`)),
      QUERY_TIMEOUT_MS
    );
    client.query(config, (error, result) => {
      clearTimeout(timeout);
      if (error) reject(error);
      else resolve(result);
    });
  });
}

function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  let connectionError: unknown;
  async function executeQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
    if (connectionError) unavailable(connectionError);
    try {
      return await runQuery(client, { name: nameOf(text, values), text, values });
    } catch (error) {
      // Replaces the socket reader's stack frames with those of the code that made the query.
      Error.captureStackTrace(error as Error);
      if (!(error instanceof pg.DatabaseError) || CONNECTION_SPENT.test(error.code ?? ''))
        connectionError = error;
      else if (!PASSING_TROUBLE.test(error.code ?? '')) throw error;
      return unavailable(error);
    }
  }
  // Kysely's other overload of `query` takes a cursor, and the dialect is configured without one.
  return {
    query: executeQuery as unknown as PostgresPoolClient['query'],
    release: (destroy) => client.release(destroy || Boolean(connectionError)),
  };
}

/** A pool that reports every outage as `unavailable`, and never reuses a broken connection. */
export function createPool({ url, poolSize }: DatabaseSettings): PostgresPool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseUtcTimestamp);
  // An `error` event with no listener ends the process. The connection's next query reports it.
  const ignoreError = (): void => undefined;
  const pool = new pg.Pool({
    ...createConnectionConfig(url),
    max: poolSize,
    idleTimeoutMillis: 30_000,
    types,
    onConnect(client) {
      client.on('error', ignoreError);
      return runQuery(client, { text: SESSION_SETTINGS });
    },
  });
  pool.on('error', ignoreError);
  return { connect: () => pool.connect().then(wrapClient, unavailable), end: () => pool.end() };
}
