import pg from 'pg';

import { Refusal } from '../errors';

/**
 * SQLSTATEs of transient errors: rollback, resources, locks, timeouts, a read-only standby, and a
 * table that is missing during a restore.
 */
const TRANSIENT_SQLSTATE = /^(40|53|55|57|58|25006|42P01)/;

/** The session has ended, or a newer release's migration has outdated its prepared statements. */
const FATAL_SQLSTATE = /^(08|57P|25P03|0A000)/;

/** Client-side, for a network partition in which `statement_timeout` errors never arrive. */
export const QUERY_TIMEOUT_MS = 7000;

/** Only multi-row statements have more parameters, and their texts vary too much to be reused. */
const MAX_PREPARED_PARAMETERS = 12;

/** A connection that is checked out of the pool. */
export interface Connection {
  /** Sends the query at once, even while earlier ones are running. They run in the order sent. */
  query(text: string, values: unknown[]): Promise<pg.QueryResult>;
  /** Returns the connection to the pool, or closes it if it is broken. */
  release(): void;
  close(): void;
}

export function throwUnavailable(cause: unknown): never {
  throw new Refusal('unavailable', {}, { cause });
}

const statementNames = new Map<string, string>();

/** A named statement is planned once a connection, and planning is most of a short query's cost. */
function getStatementName(text: string, values: unknown[]): string | undefined {
  if (values.length === 0 || values.length > MAX_PREPARED_PARAMETERS) return undefined;
  if (!statementNames.has(text)) statementNames.set(text, `statement ${statementNames.size}`);
  return statementNames.get(text);
}

/**
 * Replaces pg's promise API and its `query_timeout` option. Both keep each result reachable until a
 * major garbage collection, which adds about 100 MB of dead snapshots to the heap under load.
 */
export function runQuery(client: pg.Client, config: pg.QueryConfig): Promise<pg.QueryResult> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => {
      reject(new Error(`Query timed out after ${QUERY_TIMEOUT_MS} ms.`));
      // In pipeline mode, `client.end()` would wait for this query.
      client.connection.stream.destroy();
    }, QUERY_TIMEOUT_MS);
    client.query(config, (error, result) => {
      clearTimeout(timeout);
      if (error) reject(error);
      else resolve(result);
    });
  });
}

/** Reports every outage of `client` as `unavailable`. */
export function createConnection(client: pg.PoolClient): Connection {
  let fatalError: unknown;
  return {
    async query(text, values) {
      if (fatalError) throwUnavailable(fatalError);
      try {
        return await runQuery(client, { name: getStatementName(text, values), text, values });
      } catch (error) {
        // Replaces the socket reader's stack frames with those of the code that made the query.
        Error.captureStackTrace(error as Error);
        if (!(error instanceof pg.DatabaseError) || FATAL_SQLSTATE.test(error.code ?? ''))
          fatalError = error;
        else if (!TRANSIENT_SQLSTATE.test(error.code ?? '')) throw error;
        return throwUnavailable(error);
      }
    },
    release: () => client.release(Boolean(fatalError)),
    close: () => client.release(true),
  };
}
