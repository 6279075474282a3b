import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const runCommand = promisify(execFile);

/** Runs the backup command of docs/hosting.md, and returns the archive. */
export async function dumpDatabase(databaseUrl: string): Promise<Buffer> {
  const args = ['--format=custom', `--dbname=${databaseUrl}`];
  return (await runCommand('pg_dump', args, { encoding: 'buffer' })).stdout;
}

/** Replaces the tables of the database with those of `archive`, in one transaction. */
export async function restoreDatabase(databaseUrl: string, archive: Buffer): Promise<void> {
  const args = ['--clean', '--single-transaction', '--no-owner', `--dbname=${databaseUrl}`];
  const command = runCommand('pg_restore', args);
  command.child.stdin!.end(archive);
  await command;
}

/** Runs `npm run restore-project -- ...args`, and returns its standard output. */
export async function runRestoreProject(databaseUrl: string, ...args: string[]): Promise<string> {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return (await runCommand(process.execPath, ['server/dist/restore.js', ...args], { env })).stdout;
}
