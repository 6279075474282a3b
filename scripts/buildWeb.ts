import { execSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { generateSW } from 'workbox-build';

import { EXPO_ENV } from './expo';
import { addPublicFiles } from './publicFiles';

const OUT = 'dist/web';

/** Keeps the app itself on the device. The API's answers never pass through it. */
async function addServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(OUT, 'sw.js'),
    globDirectory: OUT,
    globPatterns: ['index.html', 'icons/*', '_expo/**/*.{js,css}'],
    globIgnores: ['**/sentryReporter-*'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/($|\?|join|app\/)/],
    importScripts: ['/notification-click.js'],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const quality = Number(process.env.BROTLI_QUALITY ?? constants.BROTLI_MAX_QUALITY);
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

async function buildWeb(): Promise<void> {
  await addPublicFiles();
  execSync(`expo export --platform web --output-dir ${OUT}`, {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENV },
  });
  await addServiceWorker();
  const files = await readdir(OUT, { recursive: true });
  await Promise.all(
    files
      .filter((file) => /\.(js|css|html|wasm)$/.test(file))
      .map((file) => compress(join(OUT, file)))
  );
}

void buildWeb();
