import { openPostgresStore } from '../../server/src/store/postgres';
import { startMemoryServer } from './memory/server';

/** Holds VERSION.sql, a dump made by that release, and VERSION.json, its `FixtureManifest`. */
export const FIXTURE_DIRECTORY = 'test/fixtures/database';

export interface RecordedRead {
  name: string;
  token?: string;
  path: string;
  status: number;
  body: object;
}

export interface FixtureManifest {
  /** The server's clock when the dump was made. */
  dumpTime: string;
  code: string;
  creatorToken: string;
  /** The token of a member who has a delayed notification about `cancelledMeetingId`. */
  attendeeToken: string;
  cancelledMeetingId: string;
  editableMeetingId: string;
  feed: { path: string; eventUids: string[] };
  deletedProject: { id: string; token: string };
  /** A device that is blocked for entering wrong codes. */
  blockedDeviceId: string;
  reads: RecordedRead[];
}

/** Migrates and serves a database on a clock that stays at `clock.time`, so no row ever expires. */
export async function startFixtureServer(databaseUrl: string, startTime: string) {
  const clock = { time: Date.parse(startTime), now: () => clock.time };
  const store = await openPostgresStore({ url: databaseUrl, poolSize: 3 });
  const server = await startMemoryServer({
    store,
    clock,
    env: { PUBLIC_URL: 'https://plan.example' },
  });
  return { ...server, store, clock };
}

export function listEventUids(calendarText: string): string[] {
  return calendarText.replaceAll('\r\n ', '').match(/(?<=^UID:)\S+/gm) ?? [];
}
