import type { RawBuilder } from 'kysely';

import type { Database } from './tables';

/**
 * Runs raw SQL whose column aliases are already in camelCase. The frequent and the large reads use
 * it, because the query builder and CamelCasePlugin cost more CPU than the rest of such a read.
 */
export async function queryRows<Row>(db: Database, query: RawBuilder<Row>): Promise<Row[]> {
  return (await query.execute(db.withoutPlugins())).rows;
}

/** SQL that formats `column` as the API's instants are. Values inside JSON skip the type parser. */
export function formatInstant(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
