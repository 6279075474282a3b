import {
  CamelCasePlugin,
  createQueryId,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
  PostgresQueryCompiler,
  type QueryCreator,
  type RawBuilder,
} from 'kysely';
import type { QueryResult } from 'pg';

import type { Tables } from './tables';

/** Runs SQL on the pool, or in one transaction. */
export interface QueryRunner {
  query(text: string, values: unknown[]): Promise<QueryResult>;
  /** As `query`, for a statement whose result is not needed. */
  send(text: string, values: unknown[]): Promise<unknown>;
}

/**
 * Kysely's query builders, and two methods for raw SQL. The frequent and the large queries are raw,
 * because the builders and `CamelCasePlugin` cost more CPU than the rest of such a query.
 */
export interface Database extends QueryCreator<Tables> {
  /** The column aliases of `query` must be in camelCase. */
  queryRows<Row>(query: RawBuilder<Row>): Promise<Row[]>;
  /**
   * In a transaction, resolves without a round trip. If `statement` then fails, its error rejects
   * every later query and the transaction.
   */
  sendStatement(statement: RawBuilder<unknown>): Promise<void>;
}

const compiler = new PostgresQueryCompiler();
const plugins = [new CamelCasePlugin()];

function compileSql(query: RawBuilder<unknown>): [text: string, values: unknown[]] {
  const { sql, parameters } = compiler.compileQuery(query.toOperationNode(), createQueryId());
  return [sql, [...parameters]];
}

/** `runner` manages the connections, so Kysely has none to release or close. */
function createKyselyPool(runner: QueryRunner): PostgresPool {
  const client: PostgresPoolClient = {
    // Kysely's other overload of `query` takes a cursor, and the dialect is configured without one.
    query: runner.query as unknown as PostgresPoolClient['query'],
    release: () => undefined,
  };
  return { connect: async () => client, end: async () => undefined };
}

export function createDatabase(runner: QueryRunner): Database {
  async function queryRows<Row>(query: RawBuilder<Row>): Promise<Row[]> {
    return (await runner.query(...compileSql(query))).rows;
  }

  async function sendStatement(statement: RawBuilder<unknown>): Promise<void> {
    await runner.send(...compileSql(statement));
  }

  const dialect = new PostgresDialect({ pool: createKyselyPool(runner) });
  return Object.assign(new Kysely<Tables>({ dialect, plugins }), { queryRows, sendStatement });
}
