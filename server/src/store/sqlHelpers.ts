import { type RawBuilder, sql } from 'kysely';

/** A list of ids as one parameter, which may be empty. */
export function uuids(ids: readonly string[]): RawBuilder<string[]> {
  return sql`${ids}::uuid[]`;
}

/** Hides the length of `array` from the planner, which would otherwise plan each call anew. */
export function hideLength<T>(array: RawBuilder<T>): RawBuilder<T> {
  return sql`(select ${array})`;
}

export function anyOf(ids: readonly string[]): RawBuilder<string> {
  return sql`any(${uuids(ids)})`;
}

/** SQL that formats `column` as the API's instants are. Values inside JSON skip the type parser. */
export function formatInstant(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
