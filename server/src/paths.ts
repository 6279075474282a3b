import { fileURLToPath } from 'node:url';

// This file and the bundle both lie one folder below the package.
export const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_BUILD = fileURLToPath(new URL('../../dist/web', import.meta.url));
