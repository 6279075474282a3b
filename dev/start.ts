import { cp } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';
import { toString as drawQrCode } from 'qrcode';

import { EXPO_ENV } from '../scripts/expo';
import { addPublicFiles } from '../scripts/publicFiles';
import { ensureDatabase } from './database';

// A phone reaches the server over the local network, so it listens there too.
const { HOST = '0.0.0.0', PORT = '3000', APP_PORT = '8081' } = process.env;

async function printAddresses(appUrl: string): Promise<void> {
  console.log(`\nIn a browser: ${appUrl}`);
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!networkInterface)
    return console.log('In Expo Go: connect this computer to your phone’s network first.\n');
  const expoUrl = `exp://${networkInterface.address}:${APP_PORT}`;
  console.log(`In Expo Go, on a phone on the same network: ${expoUrl}`);
  console.log(
    'An iPhone needs an Expo account: "npx expo login", then "EXPO_OFFLINE=0 npm run dev".'
  );
  console.log(await drawQrCode(expoUrl, { type: 'terminal', small: true }));
}

async function startDevServers(): Promise<void> {
  const DATABASE_URL = process.env.DATABASE_URL ?? (await ensureDatabase('quorate_dev'));
  const APP_URL = `http://localhost:${APP_PORT}`;
  await addPublicFiles();
  // Expo serves a public folder only from inside the project that it runs.
  await cp('public', 'dev/public', { recursive: true });
  await printAddresses(APP_URL);

  const { result } = concurrently(
    [
      { name: 'server', command: 'tsx dev/server.ts', env: { DATABASE_URL, HOST, PORT, APP_URL } },
      {
        name: 'app',
        command: `expo start dev --port ${APP_PORT}`,
        env: { ...EXPO_ENV, ...process.env, EXPO_PUBLIC_SERVER_PORT: PORT },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['magenta', 'cyan'] }
  );
  await result.catch(() => (process.exitCode = 1));
}

startDevServers().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
