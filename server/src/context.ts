import type { PushGateway } from '@quorate/core';
import type { FastifyBaseLogger } from 'fastify';

import type { StreamRegistry } from './features/events/streamRegistry';
import type { MeetingCache } from './features/meetings/cache';
import type { RosterCache } from './features/roster/cache';
import type { Settings } from './settings';
import type { Store } from './store/store';

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

/** What an entry point hands to the server. */
export interface Dependencies {
  settings: Settings;
  store: Store;
  clock: Clock;
  push: Pick<PushGateway, 'send'>;
}

/** What routes and services work with. */
export interface Context extends Dependencies {
  log: FastifyBaseLogger;
  meetingCache: MeetingCache;
  rosterOf: RosterCache;
  streams: StreamRegistry;
}
