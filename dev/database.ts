import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

const role = (): string => process.env.PGUSER || userInfo().username;

/** The address that psql would use: the PG* variables, else the local socket, else localhost. */
function addressOf(database: string): string {
  const { PGHOST, PGPORT, PGPASSWORD } = process.env;
  const port = PGPORT || '5432';
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`));
  const host = PGHOST || socket || 'localhost';
  const login = [role(), ...(PGPASSWORD ? [PGPASSWORD] : [])].map(encodeURIComponent).join(':');
  return /[/:]/.test(host)
    ? `postgres://${login}@localhost:${port}/${database}?host=${encodeURIComponent(host)}`
    : `postgres://${login}@${host}:${port}/${database}`;
}

function adviceFor({ code = '', message }: NodeJS.ErrnoException): string {
  if (code.startsWith('E'))
    return 'PostgreSQL is not answering: install and start it, or set PGHOST and PGPORT to where it runs.';
  if (code === '28P01' || /password/i.test(message))
    return `PostgreSQL wants the password of "${role()}": set PGPASSWORD, and PGUSER for another role.`;
  if (code === '28000')
    return `PostgreSQL does not let "${role()}" in: run "sudo -u postgres createuser --createdb ${role()}", or set PGUSER.`;
  if (code === '42501')
    return `The role "${role()}" may not create databases: grant it CREATEDB, or set PGUSER.`;
  return `PostgreSQL refused: ${message}`;
}

async function administer(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: addressOf(process.env.PGDATABASE || 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await work(client);
  } catch (cause) {
    throw new Error(adviceFor(cause as NodeJS.ErrnoException), { cause });
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await administer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`
    );
  });
  return addressOf(name);
}

export function dropDatabase(name: string): Promise<void> {
  return administer((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`)
  );
}
